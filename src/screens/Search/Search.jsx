import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SheetPresence } from '@/components/molecules';
import { Header, Screen } from '@/components/template';
import { useWindowLayout } from '@/theme';
import { FilterSheet } from './FilterSheet/FilterSheet';
import { SearchControls } from './SearchControls/SearchControls';
import { SearchResults } from './SearchResults/SearchResults';
import { Suggestions } from './Suggestions/Suggestions';
import { useSearchFilters } from './useSearchFilters';

// In a shorter window, the title and the keyboard would hide the results.
const TITLE_MIN_WINDOW_HEIGHT = 600;

export function SearchScreen({ route }) {
  const { t } = useTranslation('search');
  const { height } = useWindowLayout();
  const { text, filters, setFilter, clearSearch } = useSearchFilters(
    route.params?.filters,
  );
  const [openFilterName, setOpenFilterName] = useState(null);

  function openFilter(filterName) {
    Keyboard.dismiss();
    setOpenFilterName(filterName);
  }

  function chooseValue(filterName, value) {
    Keyboard.dismiss();
    setFilter(filterName, value);
    setOpenFilterName(null);
  }

  return (
    <Screen
      header={
        <>
          {height >= TITLE_MIN_WINDOW_HEIGHT && <Header title={t('title')} />}
          <SearchControls
            text={text}
            filters={filters}
            onChangeFilter={setFilter}
            onOpenFilter={openFilter}
          />
        </>
      }
    >
      {Object.keys(filters).length > 0 ? (
        <SearchResults
          // Each search starts at the top, with nothing selected.
          key={JSON.stringify(filters)}
          filters={filters}
          onClear={clearSearch}
        />
      ) : (
        <Suggestions onChoose={chooseValue} onSeeAll={openFilter} />
      )}
      <SheetPresence>
        {openFilterName && (
          <FilterSheet
            filterName={openFilterName}
            filters={filters}
            onChoose={value => chooseValue(openFilterName, value)}
            onClose={() => setOpenFilterName(null)}
          />
        )}
      </SheetPresence>
    </Screen>
  );
}
