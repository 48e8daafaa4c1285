import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/molecules';
import { PhotoGrid, useSelection } from '@/components/template';
import { usePhotosQuery } from '@/services';
import { useAnnouncement } from '@/utils/useAnnouncement';
import { ResultsBar } from './ResultsBar';

export function SearchResults({ filters, onClear }) {
  const { t } = useTranslation('search');
  const source = useMemo(() => ({ filters }), [filters]);
  const query = usePhotosQuery(source);
  const selection = useSelection();
  const isEmpty = query.data?.photos.length === 0;
  // ResultsBar announces any other count.
  useAnnouncement(useIsFocused() && isEmpty && t('noResults'));

  return (
    <>
      <ResultsBar query={query} selection={selection} />
      <PhotoGrid
        source={source}
        query={query}
        selection={selection}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={t('noResults')}
            message={t('noResultsMessage')}
            action={{ label: t('clear'), onPress: onClear }}
          />
        }
      />
    </>
  );
}
