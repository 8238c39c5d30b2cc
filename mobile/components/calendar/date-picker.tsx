import { localDay, monthOf } from '@pachinko-ledger/core/rules/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import MonthCalendar from '@/components/calendar/month-calendar';
import { Button } from '@/components/ui/button';
import type { FieldProps } from '@/components/ui/field';
import { PickerField } from '@/components/ui/picker-field';
import { ScrollBody } from '@/components/ui/scroll-body';
import { Sheet } from '@/components/ui/sheet';

import { useFormats } from '@/i18n/formats';

interface DatePickerProps extends FieldProps {
  value: string;
  onChange: (day: string) => void;
  /** For a narrow field: no icon, and either the weekday or, if not this one, the year. */
  isCompact?: boolean;
  testID?: string;
}

const DatePicker = ({
  value,
  onChange,
  isCompact = false,
  ...field
}: DatePickerProps): ReactElement => {
  const { t } = useTranslation();
  const formats = useFormats();
  const [shownMonth, setShownMonth] = useState<string>();

  const isThisYear = value.startsWith(String(new Date().getFullYear()));
  const compactDate = isThisYear ? formats.shortDate(value) : value.replaceAll('-', '/');

  const handleSelect = (day: string): void => {
    setShownMonth(undefined);
    onChange(day);
  };

  return (
    <>
      <PickerField
        {...field}
        icon={isCompact ? undefined : 'calendar-outline'}
        value={isCompact ? compactDate : formats.date(value)}
        onPress={() => setShownMonth(monthOf(value))}
      />
      {shownMonth && (
        <Sheet
          title={field.label ?? t('common.date')}
          onClose={() => setShownMonth(undefined)}
          footer={
            <Button
              variant="soft"
              label={t('common.today')}
              onPress={() => handleSelect(localDay(new Date()))}
            />
          }>
          <ScrollBody isFlush>
            <MonthCalendar
              month={shownMonth}
              onMonthChange={setShownMonth}
              selectedDay={value}
              onSelectDay={handleSelect}
            />
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
};

export default DatePicker;
