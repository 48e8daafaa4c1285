import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/atoms';
import { DateField } from '@/components/molecules';
import { countDaysUntil, END_DATE_PRESETS, getPresetDate } from './linkExpiry';
import { useStyles } from './styles';

export function EndDateField({ value, onChange, error }) {
  const { t } = useTranslation('share');
  const styles = useStyles();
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
              style={styles.action}
            />
          );
        })}
      </View>
    </View>
  );
}
