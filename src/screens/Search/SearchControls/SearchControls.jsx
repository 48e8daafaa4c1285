import { MAX_SEARCH_QUERY_LENGTH } from '@homeroll/common/limits';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/atoms';
import { TextField } from '@/components/molecules';
import { useSideInsetStyle, useWindowLayout } from '@/theme';
import { FACET_KEYS } from '../facets';
import { useStyles } from './styles';

export function SearchControls({
  text,
  filters,
  onChangeFilter,
  onOpenFilter,
}) {
  const { t } = useTranslation('search');
  const styles = useStyles();
  const sideInsetStyle = useSideInsetStyle();
  const { isLandscape, isTablet } = useWindowLayout();
  const isWide = isLandscape || isTablet;
  const isActive = name => filters[name] !== undefined;
  // Active chips come first, so that a narrow screen never hides one.
  const filterNames = Object.keys(FACET_KEYS).sort(
    (first, second) => isActive(second) - isActive(first),
  );

  function renderChip(name) {
    const filterName = t(`filters.${name}`);
    const value = filters[name];
    return value === undefined ? (
      <Chip
        key={name}
        label={filterName}
        trailingIcon={ChevronDown}
        onPress={() => onOpenFilter(name)}
      />
    ) : (
      <Chip
        key={name}
        isActive
        label={String(value)}
        accessibilityLabel={t('removeFilter', { filterName, value })}
        trailingIcon={X}
        onPress={() => onChangeFilter(name, undefined)}
      />
    );
  }

  return (
    <View style={[styles.controls, isWide && styles.oneRow, sideInsetStyle]}>
      <TextField
        isLabelHidden
        isClearable
        icon={Search}
        label={t('field')}
        placeholder={t('placeholder')}
        value={text}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        onChangeText={newText => onChangeFilter('q', newText)}
        style={isWide ? styles.fieldInRow : styles.field}
      />
      <ScrollView
        // Scrolls back to the start when a chip moves there.
        key={filterNames.join()}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {filterNames.map(renderChip)}
      </ScrollView>
    </View>
  );
}
