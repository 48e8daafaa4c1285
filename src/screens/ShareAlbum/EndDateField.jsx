import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/atoms';
import { DateField } from '@/components/molecules';
import { useWindowLayout } from '@/theme';
import { countDaysUntil, END_DATE_PRESETS, getPresetDate } from './linkExpiry';
import { useStyles } from './styles';

// The narrowest window that fits the four presets in one row, at fontScale 1.
const SINGLE_ROW_MIN_WIDTH = 320;

export function EndDateField({ value, onChange, error }) {
  const { t } = useTranslation('share');
  const styles = useStyles();
  const { width, fontScale } = useWindowLayout();
  const hasTwoRows = width < SINGLE_ROW_MIN_WIDTH * fontScale;
  const now = new Date();

  return (
    <View style={styles.endDate}>
      <DateField
        label={t('ends')}
        value={value}
        onChange={onChange}
        error={error}
        minimumDate={getPresetDate({ dayCount: 0 }, now)}
        maximumDate={getPresetDate(END_DATE_PRESETS.year, now)}
      />
      <View style={styles.presets}>
        {Object.entries(END_DATE_PRESETS).map(([name, preset]) => {
          const date = getPresetDate(preset, now);
          return (
            <Chip
              key={name}
              label={t(`presets.${name}`)}
              isActive={countDaysUntil(date, value) === 0}
              onPress={() => onChange(date)}
              style={[styles.action, hasTwoRows && styles.halfRow]}
            />
          );
        })}
      </View>
    </View>
  );
}
