import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

/** Opens the system dialog on mount. A re-render leaves the dialog as it is. */
export function DatePicker(props) {
  const propsRef = useRef(props);

  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const { value, minimumDate, maximumDate } = propsRef.current;
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => propsRef.current.onChange(date),
      onDismiss: () => propsRef.current.onDismiss(),
      onError: () => propsRef.current.onDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}

DatePicker.isInline = false;
