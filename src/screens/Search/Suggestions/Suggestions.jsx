import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/atoms';
import {
  EmptyState,
  ErrorState,
  SectionHeading,
  usePullToRefresh,
} from '@/components/molecules';
import { useFacetsQuery } from '@/services';
import { FACET_KEYS } from '../facets';
import { useStyles } from './styles';
import { SuggestionTile, SuggestionTileSkeleton } from './SuggestionTile';

const SUGGESTED_FILTER_NAMES = ['person', 'place', 'year'];
const MAX_TILE_COUNT = 8;

function SuggestionRow({ filterName, facetValues, onChoose, onSeeAll }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const title = t(`suggestions.${filterName}`);

  return (
    <View>
      <SectionHeading
        title={title}
        style={styles.heading}
        action={
          facetValues?.length > MAX_TILE_COUNT && (
            <Button
              variant="link"
              label={t('suggestions.seeAll')}
              accessibilityLabel={t('suggestions.seeAllLabel', { title })}
              onPress={() => onSeeAll(filterName)}
            />
          )
        }
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      >
        {facetValues
          ? facetValues
              .slice(0, MAX_TILE_COUNT)
              .map(({ value, photoCount }, index) => (
                <SuggestionTile
                  key={value}
                  index={index}
                  filterName={filterName}
                  value={value}
                  photoCount={photoCount}
                  onPress={() => onChoose(filterName, value)}
                />
              ))
          : Array.from({ length: MAX_TILE_COUNT }, (_, index) => (
              <SuggestionTileSkeleton key={index} />
            ))}
      </ScrollView>
    </View>
  );
}

/** The people, places and years to tap before there is a search. */
export function Suggestions({ onChoose, onSeeAll }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const { data: facets, error, isFetching, refetch } = useFacetsQuery({});
  const refreshControl = usePullToRefresh(refetch);

  if (!facets && error) {
    return (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    );
  }

  const rows = SUGGESTED_FILTER_NAMES.map(filterName => ({
    filterName,
    facetValues: facets?.[FACET_KEYS[filterName]],
  })).filter(({ facetValues }) => facetValues?.length !== 0);

  if (rows.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={t('suggestions.emptyTitle')}
        message={t('suggestions.emptyMessage')}
        refreshControl={refreshControl}
      />
    );
  }
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      {rows.map(row => (
        <SuggestionRow
          key={row.filterName}
          {...row}
          onChoose={onChoose}
          onSeeAll={onSeeAll}
        />
      ))}
    </ScrollView>
  );
}
