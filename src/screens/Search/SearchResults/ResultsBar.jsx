import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Skeleton } from '@/components/atoms';
import { CountRow, SelectionBar } from '@/components/template';
import { useStyles } from './styles';

/** Counts the results, or in selection mode the selected ones. */
export const ResultsBar = observer(function ResultsBar({ query, selection }) {
  const { t } = useTranslation('selection');
  const styles = useStyles();

  if (query.isPending) {
    return (
      <View style={styles.bar}>
        <Skeleton style={styles.countSkeleton} />
      </View>
    );
  }
  if (!query.data?.photos.length) {
    return null;
  }
  const { photos, totalCount } = query.data;
  if (selection.isActive) {
    return (
      <SelectionBar
        selection={selection}
        query={query}
        totalCount={totalCount}
      />
    );
  }
  // The total of a search with several pages arrives after its first page.
  const countLabel =
    totalCount === undefined
      ? t('search:partialCount', { loadedCount: photos.length })
      : t('common:photoCount', { count: totalCount });
  return (
    <View style={styles.bar}>
      <CountRow label={countLabel}>
        <Button
          variant="link"
          label={t('select')}
          onPress={selection.startSelection}
        />
      </CountRow>
    </View>
  );
});
