import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/atoms';
import { useCancelUploads } from '@/services';
import { useStores } from '@/store';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { useStyles } from './styles';

export const FailedStatus = observer(function FailedStatus() {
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
      <Text variant="captionBold" color="danger" style={styles.failedCount}>
        {status}
      </Text>
      <View style={styles.statusActions}>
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
    </View>
  );
});
