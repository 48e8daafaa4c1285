import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { ListRow } from '@/components/molecules';
import { useConfirm, useErrorToast } from '@/components/template';
import { useCacheSizeQuery, useClearCacheMutation } from '@/services';
import { useFormatters } from '@/utils/useFormatters';
import { useRefetchOnFocus } from '../useRefetchOnFocus';

export function CacheRow({ style }) {
  const { t } = useTranslation('settings');
  const { formatFileSize } = useFormatters();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();
  const { data: sizeBytes, refetch } = useCacheSizeQuery();
  const clearCache = useClearCacheMutation();
  useRefetchOnFocus(refetch);

  async function confirmAndClear() {
    const isConfirmed = await confirm({
      title: t('cache.confirmTitle'),
      message: t('cache.confirmMessage'),
      confirmLabel: t('common:clear'),
    });
    if (isConfirmed) {
      clearCache.mutate(undefined, { onError: showErrorToast });
    }
  }

  function describeSize() {
    return sizeBytes === 0 ? t('cache.empty') : formatFileSize(sizeBytes);
  }

  return (
    <ListRow
      title={t('cache.title')}
      subtitle={sizeBytes !== undefined && describeSize()}
      trailing={
        <Button
          isCompact
          label={t('common:clear')}
          accessibilityLabel={t('cache.clearLabel')}
          isBusy={clearCache.isPending}
          onPress={confirmAndClear}
        />
      }
      style={style}
    />
  );
}
