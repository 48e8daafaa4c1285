import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/atoms/IconButton/IconButton';
import { CountRow } from './CountRow';
import { SelectAllButton } from './SelectAllButton';
import { useStyles } from './styles';

/**
 * Counts the selected photos against `totalCount`, loaded or not, which is
 * undefined until the server has counted them.
 */
export const SelectionBar = observer(function SelectionBar({
  selection,
  query,
  totalCount,
  style,
}) {
  const { t } = useTranslation('selection');
  const styles = useStyles();
  const selectedPhotos = selection.filterSelected(query.data?.photos ?? []);
  const labelKey =
    totalCount === undefined ? 'selectedCountWithoutTotal' : 'selectedCount';

  return (
    <View style={[styles.bar, style]}>
      <IconButton
        icon={X}
        size={24}
        accessibilityLabel={t('end')}
        onPress={selection.endSelection}
      />
      <CountRow
        label={t(labelKey, {
          selectedCount: selectedPhotos.length,
          totalCount,
        })}
      >
        <SelectAllButton selection={selection} query={query} />
      </CountRow>
    </View>
  );
});
