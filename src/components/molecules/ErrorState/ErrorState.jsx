import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '@/store';
import { getErrorMessage } from '@/utils/errors';
import { EmptyState } from '../EmptyState/EmptyState';

/** Replaces content that failed to load and is not in the cache. */
export function ErrorState({
  error,
  title,
  onRetry,
  isRetrying = false,
  retryVariant = 'primary',
  isArtworkOptional,
}) {
  const { t } = useTranslation('common');
  const isOffline = useIsOffline();
  const action = {
    label: t('retry'),
    icon: RotateCw,
    variant: retryVariant,
    onPress: () => onRetry(),
    isBusy: isRetrying,
  };

  if (isOffline) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('offline.notSavedTitle')}
        message={t('offline.notSavedMessage')}
        action={action}
        isArtworkOptional={isArtworkOptional}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlert}
      iconColor="danger"
      title={title ?? t('loadFailed')}
      message={getErrorMessage(t, error)}
      action={action}
      isArtworkOptional={isArtworkOptional}
    />
  );
}
