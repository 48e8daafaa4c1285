import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/atoms';
import { HighlightedText } from '@/components/atoms/HighlightedText/HighlightedText';
import { ListRow, Sheet } from '@/components/molecules';
import { SearchableList } from '@/components/molecules/SearchableList/SearchableList';
import { useFacetsQuery } from '@/services';
import { containsText } from '@/utils/textMatch';
import { useFormatters } from '@/utils/useFormatters';
import { FACET_KEYS } from '../facets';

/** Lists the values of `filterName` among the photos that match `filters`. */
export function FilterSheet({ filterName, filters, onChoose, onClose }) {
  const { t } = useTranslation('search');
  const { formatNumber } = useFormatters();
  const facetKey = FACET_KEYS[filterName];
  const query = useFacetsQuery(filters, facetKey);
  const [text, setText] = useState('');
  const facetValues = query.data?.[facetKey];

  function renderValue({ value, photoCount }) {
    return (
      <ListRow
        title={<HighlightedText text={String(value)} query={text} />}
        accessibilityLabel={`${value}, ${t('common:photoCount', { count: photoCount })}`}
        trailing={<Text color="textMuted">{formatNumber(photoCount)}</Text>}
        onPress={() => onChoose(value)}
      />
    );
  }

  return (
    <Sheet
      isScrollable={false}
      title={t(`filters.${filterName}`)}
      onClose={onClose}
    >
      <SearchableList
        fieldProps={{
          label: t(`find.${filterName}`),
          value: text,
          inputMode: filterName === 'year' ? 'numeric' : 'text',
          onChangeText: setText,
        }}
        query={query}
        items={facetValues?.filter(({ value }) =>
          containsText(String(value), text),
        )}
        getKey={({ value }) => String(value)}
        renderRow={renderValue}
        emptyMessage={t(
          facetValues?.length ? 'noResults' : `noValues.${filterName}`,
        )}
      />
    </Sheet>
  );
}
