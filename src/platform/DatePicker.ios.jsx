import DateTimePicker from '@react-native-community/datetimepicker';

import { useTheme } from '@/theme';

export function DatePicker({ value, minimumDate, maximumDate, onChange }) {
  const { colors } = useTheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accentColor={colors.text}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

DatePicker.isInline = true;
