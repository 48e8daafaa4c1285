import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/atoms/Button/Button';
import { usePlatform } from '@/store';
import { useFormatters } from '@/utils/useFormatters';
import { PressableField } from '../PressableField/PressableField';
import { Sheet } from '../Sheet/Sheet';
import { SheetPresence } from '../SheetPresence/SheetPresence';

function clampDate(date, minimumDate, maximumDate) {
  if (minimumDate && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate && date > maximumDate ? maximumDate : date;
}

/**
 * Without a `value`, the picker opens on `defaultDate`, or else today. Props not
 * named here go to PressableField.
 */
export function DateField({
  label,
  value,
  onChange,
  defaultDate,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const { t } = useTranslation('common');
  const { DatePicker } = usePlatform();
  const { formatLongDate } = useFormatters();
  // Null while the picker is closed.
  const [draftDate, setDraftDate] = useState(null);

  function openPicker() {
    Keyboard.dismiss();
    setDraftDate(
      clampDate(value ?? defaultDate ?? new Date(), minimumDate, maximumDate),
    );
  }

  function closePicker() {
    setDraftDate(null);
  }

  function commitDate(date) {
    closePicker();
    onChange(date);
  }

  const picker = draftDate && (
    <DatePicker
      value={draftDate}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      onChange={DatePicker.isInline ? setDraftDate : commitDate}
      onDismiss={closePicker}
    />
  );

  return (
    <>
      <PressableField
        label={label}
        icon={Calendar}
        value={value ? formatLongDate(value) : ''}
        onPress={openPicker}
        {...fieldProps}
      />
      {DatePicker.isInline ? (
        <SheetPresence>
          {picker && (
            <Sheet
              title={label}
              onClose={closePicker}
              footer={
                <Button
                  variant="primary"
                  label={t('done')}
                  onPress={() => commitDate(draftDate)}
                />
              }
            >
              {picker}
            </Sheet>
          )}
        </SheetPresence>
      ) : (
        picker
      )}
    </>
  );
}
