import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/atoms/Text/Text';
import { RetryButton } from '@/components/molecules/RetryButton/RetryButton';
import { GridSkeleton } from './GridSkeleton';
import { useStyles } from './styles';

// FlashList does not report its end twice for the same rows, so a page that
// failed is requested here once a refetch, as on reconnecting, has succeeded.
function useResumePaging({ isFetchNextPageError, isSuccess, loadNextPage }) {
  const hasFailedRef = useRef(false);
  const resumePaging = useEffectEvent(loadNextPage);

  useEffect(() => {
    if (isFetchNextPageError) {
      hasFailedRef.current = true;
    } else if (isSuccess && hasFailedRef.current) {
      hasFailedRef.current = false;
      resumePaging();
    }
  }, [isFetchNextPageError, isSuccess]);
}

/** Stands for the pages of `query` that are not loaded. */
export function GridFooter({ query }) {
  const { t } = useTranslation('selection');
  const styles = useStyles();
  useResumePaging(query);

  if (!query.hasNextPage) {
    return null;
  }
  if (!query.isError || query.isFetching) {
    return <GridSkeleton rowCount={1} />;
  }
  return (
    <View style={styles.pageError}>
      <Text color="textMuted" isCentered>
        {t('grid.pageFailed')}
      </Text>
      <RetryButton isCompact onPress={query.loadNextPage} />
    </View>
  );
}
