import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/atoms/Button/Button';
import { Text } from '@/components/atoms/Text/Text';
import { GridSkeleton } from './GridSkeleton';
import { useStyles } from './styles';

/** Stands for the pages of `query` that are not loaded. */
export function GridFooter({ query }) {
  const { t } = useTranslation('selection');
  const styles = useStyles();

  if (!query.hasNextPage) {
    return null;
  }
  if (!query.isFetchNextPageError || query.isFetching) {
    return <GridSkeleton rowCount={1} />;
  }
  return (
    <View style={styles.pageError}>
      <Text color="textMuted" isCentered>
        {t('grid.pageFailed')}
      </Text>
      <Button
        isCompact
        icon={RotateCw}
        label={t('common:retry')}
        onPress={query.loadNextPage}
      />
    </View>
  );
}
