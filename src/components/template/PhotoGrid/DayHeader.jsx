import { useTranslation } from 'react-i18next';
import { Text } from '@/components/atoms/Text/Text';
import { useFormatters } from '@/utils/useFormatters';
import { useStyles } from './styles';

/** Omits the year of `day` when it is `impliedYear`. */
export function DayHeader({ day, placeNames, impliedYear }) {
  const { t } = useTranslation('selection');
  const styles = useStyles();
  const { formatDay, formatDayWithYear } = useFormatters();

  function formatTitle() {
    if (day === null) {
      return t('grid.undated');
    }
    return day.slice(0, 4) === impliedYear
      ? formatDay(day)
      : formatDayWithYear(day);
  }

  return (
    <Text role="heading" variant="label" style={styles.dayHeader}>
      {formatTitle()}
      {placeNames.length > 0 && (
        <Text variant="label" color="textMuted">
          {` · ${placeNames.join(', ')}`}
        </Text>
      )}
    </Text>
  );
}
