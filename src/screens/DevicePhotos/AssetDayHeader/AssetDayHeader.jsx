import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '@/components/atoms';
import { useFormatters } from '@/utils/useFormatters';
import { useStyles } from './styles';

export const AssetDayHeader = observer(function AssetDayHeader({
  day,
  assets,
  selection,
  onSelect,
  onDeselect,
}) {
  const { t } = useTranslation('uploads');
  const styles = useStyles();
  const title = useFormatters().formatDayWithYear(day);
  const isSelected = assets.every(({ id }) => selection.isSelected(id));
  const labelKey = isSelected ? 'library.deselectDay' : 'library.selectDay';

  return (
    <View style={styles.row}>
      <Text role="heading" variant="label">
        {title}
      </Text>
      <Button
        variant="link"
        label={t(labelKey)}
        accessibilityLabel={t(`${labelKey}Label`, { day: title })}
        onPress={() => (isSelected ? onDeselect : onSelect)(assets)}
      />
    </View>
  );
});
