import { MAX_YEAR, MIN_YEAR } from '@homeroll/common/limits';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components/atoms';
import {
  DateField,
  PressableField,
  Sheet,
  SheetPresence,
} from '@/components/molecules';
import { parseCalendarDate, toCalendarDate } from '@/utils/calendarDate';
import { useFormatters } from '@/utils/useFormatters';
import { useSetFields } from '../useSetFields';

const MINIMUM_DATE = parseCalendarDate(`${MIN_YEAR}-01-01`);
const MAXIMUM_DATE = parseCalendarDate(`${MAX_YEAR}-12-31`);

/** The calendar opens on `defaultStartDate` while no date is set. */
export function DatesField({ defaultStartDate }) {
  const { t } = useTranslation('albumForm');
  const { formatDateRange } = useFormatters();
  const [startDate, endDate] = useWatch({ name: ['startDate', 'endDate'] });
  const setFields = useSetFields();
  const [isOpen, setIsOpen] = useState(false);
  const firstDay = startDate && parseCalendarDate(startDate);

  function setFirstDay(date) {
    const newStartDate = toCalendarDate(date);
    const isEndValid = endDate !== null && endDate >= newStartDate;
    setFields({
      startDate: newStartDate,
      endDate: isEndValid ? endDate : null,
    });
  }

  function clearDates() {
    setFields({ startDate: null, endDate: null });
  }

  return (
    <>
      <PressableField
        label={t('dates.label')}
        icon={Calendar}
        value={formatDateRange(startDate, endDate)}
        placeholder={t('dates.automatic')}
        onPress={() => setIsOpen(true)}
        onClear={clearDates}
      />
      <SheetPresence>
        {isOpen && (
          <Sheet
            title={t('dates.label')}
            onClose={() => setIsOpen(false)}
            footer={
              <Button
                variant="primary"
                label={t('common:done')}
                onPress={() => setIsOpen(false)}
              />
            }
          >
            <Text color="textMuted">{t('dates.hint')}</Text>
            <DateField
              label={t('dates.start')}
              placeholder={t('dates.automatic')}
              value={firstDay}
              defaultDate={
                defaultStartDate && parseCalendarDate(defaultStartDate)
              }
              minimumDate={MINIMUM_DATE}
              maximumDate={MAXIMUM_DATE}
              onChange={setFirstDay}
              onClear={clearDates}
            />
            <DateField
              label={t('dates.end')}
              placeholder={t(firstDay ? 'dates.sameDay' : 'dates.automatic')}
              value={endDate && parseCalendarDate(endDate)}
              defaultDate={firstDay}
              minimumDate={firstDay ?? MINIMUM_DATE}
              maximumDate={MAXIMUM_DATE}
              isDisabled={!firstDay}
              onChange={date => setFields({ endDate: toCalendarDate(date) })}
              onClear={() => setFields({ endDate: null })}
            />
          </Sheet>
        )}
      </SheetPresence>
    </>
  );
}
