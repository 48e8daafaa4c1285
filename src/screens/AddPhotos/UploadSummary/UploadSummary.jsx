import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ProgressBar, Text } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useConfirm } from '@/components/template';
import { useAlbumsQuery, useCancelUploads } from '@/services';
import { useIsOffline, usePlatform, useStores } from '@/store';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useFormatters } from '@/utils/useFormatters';
import { useStyles } from './styles';

export const UploadSummary = observer(function UploadSummary() {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { formatNumber } = useFormatters();
  const { permissions } = usePlatform();
  const { items, itemsByState, pendingCount } = useStores().uploadQueue;
  const { data: albums } = useAlbumsQuery();
  const albumId = items[0]?.albumId;
  const album =
    items.every(item => item.albumId === albumId) &&
    albums?.find(({ id }) => id === albumId);
  const doneCount = itemsByState.done.length;
  const result = t('result', { doneCount, totalCount: items.length });
  useAnnouncement(pendingCount === 0 && result);

  return (
    <View style={styles.summary}>
      <View accessible style={styles.countRow}>
        <Text variant="display" style={styles.count}>
          {`${formatNumber(doneCount)} / ${formatNumber(items.length)}`}
        </Text>
        <Text color="textMuted" numberOfLines={2} style={styles.destination}>
          {album ? t('addedTo', { title: album.title }) : t('added')}
        </Text>
      </View>
      <OverallProgress />
      <View style={styles.statuses}>
        {pendingCount > 0 && <PendingStatus />}
        {itemsByState.failed.length > 0 && <FailedStatus />}
      </View>
      {items.some(item => item.isLocationWithheld) && (
        <Notice
          icon={MapPinOff}
          title={t('locationWithheld.title')}
          message={t('locationWithheld.message')}
          action={{
            label: t('locationWithheld.openSettings'),
            onPress: () => permissions.openSettings(),
          }}
          style={styles.notice}
        />
      )}
    </View>
  );
});

// Its own component, so that a progress event renders nothing else here.
const OverallProgress = observer(function OverallProgress() {
  const { t } = useTranslation('uploads');
  const { progress } = useStores().uploadQueue;
  return (
    <ProgressBar
      isLarge
      progress={progress}
      accessibilityLabel={t('overallProgress')}
    />
  );
});

const PendingStatus = observer(function PendingStatus() {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { uploadQueue } = useStores();
  const isOffline = useIsOffline();
  const confirm = useConfirm();
  const cancelUploads = useCancelUploads();

  async function cancelPendingItems() {
    const isConfirmed = await confirm({
      title: t('cancelAll.title', { count: uploadQueue.pendingCount }),
      message: t('cancelAll.message'),
      confirmLabel: t('cancelAll.label'),
      cancelLabel: t('cancelAll.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      const { queued, uploading } = uploadQueue.itemsByState;
      await cancelUploads([...uploading, ...queued]);
    }
  }

  return (
    <View style={styles.statusRow}>
      <Text variant="caption" color="textMuted" style={styles.status}>
        {t(isOffline ? 'offline' : 'keepOpen')}
      </Text>
      <Button
        variant="link"
        label={t('cancelAll.label')}
        onPress={cancelPendingItems}
      />
    </View>
  );
});

const FailedStatus = observer(function FailedStatus() {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const { uploadQueue } = useStores();
  const cancelUploads = useCancelUploads();
  const { failed } = uploadQueue.itemsByState;
  const retryableItems = failed.filter(item => item.canRetry);
  const status = t('failedCount', { count: failed.length });
  // Without pending items, UploadSummary announces the result instead.
  useAnnouncement(uploadQueue.pendingCount > 0 && status);

  // The failed rows follow directly, so only Retry all is worth a second line.
  if (uploadQueue.pendingCount > 0 && retryableItems.length < 2) {
    return null;
  }
  return (
    <View style={styles.statusRow}>
      <Text variant="captionBold" color="danger" style={styles.status}>
        {status}
      </Text>
      {retryableItems.length > 1 && (
        <Button
          variant="link"
          label={t('retryAll')}
          onPress={() => uploadQueue.retryItems(retryableItems)}
        />
      )}
      {failed.length > 1 && (
        <Button
          variant="link"
          label={t('dismissAll')}
          onPress={() => cancelUploads(failed)}
        />
      )}
    </View>
  );
});
