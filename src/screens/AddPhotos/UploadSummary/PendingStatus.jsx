import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/atoms';
import { useConfirm } from '@/components/template';
import { useCancelUploads } from '@/services';
import { useIsOffline, useStores } from '@/store';
import { useStyles } from './styles';

export const PendingStatus = observer(function PendingStatus() {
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
