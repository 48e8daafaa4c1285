import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar, Text } from '@/components/atoms';
import { Notice } from '@/components/molecules';
import { useAlbumsQuery } from '@/services';
import { usePlatform, useStores } from '@/store';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useFormatters } from '@/utils/useFormatters';
import { FailedStatus } from './FailedStatus';
import { PendingStatus } from './PendingStatus';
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
