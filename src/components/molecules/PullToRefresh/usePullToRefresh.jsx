import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { useTheme } from '@/theme';
import { getErrorMessage } from '@/utils/errors';
import { OverlayActionsContext } from '../OverlayHost/overlayContexts';

/**
 * Returns a list's `refreshControl` for a query's `refetch`. It spins only for
 * the user's pull, not for background refetches, and reports a failure in a toast.
 */
export function usePullToRefresh(refetch) {
  const { t } = useTranslation('common');
  const { colors } = useTheme();
  const { showToast } = useContext(OverlayActionsContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshQuery() {
    setIsRefreshing(true);
    const { error } = await refetch();
    setIsRefreshing(false);
    if (error) {
      showToast(getErrorMessage(t, error), { isError: true });
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshQuery}
      tintColor={colors.text}
      colors={[colors.onPrimary]}
      progressBackgroundColor={colors.primary}
    />
  );
}
