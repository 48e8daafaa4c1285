import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';
import { useStyles } from './styles';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;

function formatDate(date, options) {
  return date.toLocaleDateString(navigator.language, options);
}

function getStartOfDay(date) {
  return new Date(date).setHours(0, 0, 0, 0);
}

function getMonthStart(date, monthOffset) {
  return new Date(date.getFullYear(), date.getMonth() + monthOffset, 1);
}

/** Lists six weeks, from the Monday on or before `monthStart`. */
function listGridDates(monthStart) {
  const leadingDayCount = (monthStart.getDay() + 6) % DAYS_PER_WEEK;
  return Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) => {
    const date = new Date(monthStart);
    date.setDate(1 + index - leadingDayCount);
    return date;
  });
}

export function DatePicker({ value, minimumDate, maximumDate, onChange }) {
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(value, 0));
  const dates = listGridDates(monthStart);

  function renderMonthButton(label, Icon, monthOffset) {
    return (
      <Pressable
        role="button"
        aria-label={label}
        style={styles.monthButton}
        onPress={() => setMonthStart(getMonthStart(monthStart, monthOffset))}
      >
        <Icon color={styles.title.color} strokeWidth={2.4} />
      </Pressable>
    );
  }

  function renderDay(date) {
    const time = date.getTime();
    if (date.getMonth() !== monthStart.getMonth()) {
      return <View key={time} style={styles.cell} />;
    }
    const isSelected = time === getStartOfDay(value);
    const isDisabled =
      time < getStartOfDay(minimumDate ?? date) ||
      time > getStartOfDay(maximumDate ?? date);
    return (
      <Pressable
        key={time}
        role="button"
        aria-label={formatDate(date, { dateStyle: 'long' })}
        disabled={isDisabled}
        style={[
          styles.cell,
          isSelected && styles.selectedCell,
          isDisabled && styles.disabledCell,
        ]}
        onPress={() => onChange(date)}
      >
        <Text
          maxFontSizeMultiplier={1.4}
          style={[styles.day, isSelected && styles.selectedDay]}
        >
          {date.getDate()}
        </Text>
      </Pressable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        {renderMonthButton('Previous month', ChevronLeft, -1)}
        <Text maxFontSizeMultiplier={1.4} style={styles.title}>
          {formatDate(monthStart, { month: 'long', year: 'numeric' })}
        </Text>
        {renderMonthButton('Next month', ChevronRight, 1)}
      </View>
      <View style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map(date => (
          <View key={date.getDay()} style={styles.cell}>
            <Text allowFontScaling={false} style={styles.weekday}>
              {formatDate(date, { weekday: 'short' })}
            </Text>
          </View>
        ))}
        {dates.map(renderDay)}
      </View>
    </View>
  );
}

DatePicker.isInline = true;
