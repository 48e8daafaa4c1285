import { MAX_SUGGESTED_VALUES } from '@homeroll/common/limits';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, SkeletonGroup } from '@/components/atoms';
import {
  EmptyState,
  ErrorState,
  SectionHeading,
  usePullToRefresh,
} from '@/components/molecules';
import { useSearchSuggestionsQuery } from '@/services';
import { FACET_KEYS } from '../facets';
import { useStyles } from './styles';
import { SuggestionTile, SuggestionTileSkeleton } from './SuggestionTile';

const SUGGESTED_FILTER_NAMES = ['person', 'place', 'year'];

function SuggestionRow({ filterName, suggestions, onChoose, onSeeAll }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const title = t(`suggestions.${filterName}`);

  return (
    <View>
      <SectionHeading
        title={title}
        style={styles.heading}
        action={
          suggestions?.length === MAX_SUGGESTED_VALUES && (
            <Button
              variant="link"
              label={t('suggestions.seeAll')}
              accessibilityLabel={t('suggestions.seeAllLabel', { title })}
              onPress={() => onSeeAll(filterName)}
            />
          )
        }
      />
      {suggestions ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.tiles}
        >
          {suggestions.map((suggestion, index) => (
            <SuggestionTile
              key={suggestion.value}
              {...suggestion}
              index={index}
              onPress={() => onChoose(filterName, suggestion.value)}
            />
          ))}
        </ScrollView>
      ) : (
        <SkeletonGroup style={[styles.tiles, styles.skeletonTiles]}>
          {Array.from({ length: MAX_SUGGESTED_VALUES }, (_, index) => (
            <SuggestionTileSkeleton key={index} />
          ))}
        </SkeletonGroup>
      )}
    </View>
  );
}

/** The people, places and years to tap before there is a search. */
export function Suggestions({ onChoose, onSeeAll }) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const { data, error, isFetching, refetch } = useSearchSuggestionsQuery();
  const refreshControl = usePullToRefresh(refetch);

  if (!data && error) {
    return (
      <ErrorState error={error} isRetrying={isFetching} onRetry={refetch} />
    );
  }

  const rows = SUGGESTED_FILTER_NAMES.map(filterName => ({
    filterName,
    suggestions: data?.[FACET_KEYS[filterName]],
  })).filter(({ suggestions }) => suggestions?.length !== 0);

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
