import type { CalendarDate } from '../domain/time/calendarDate';
import { formatDate, formatDateWithYear } from '../domain/time/timeText';
import { useServices } from '../hooks/useServices';
import { ValuePill } from '../ui';

interface DateFieldProps {
  /** The field's name for screen readers, and the picker's title. */
  label: string;
  value: CalendarDate;
  onChange: (value: CalendarDate) => void;
  /** Shows "Jan 14, 2027" instead of "Thu, Jan 14". */
  showsYear?: boolean;
  isInvalid?: boolean;
}

export function DateField({ label, value, onChange, showsYear, ...props }: DateFieldProps) {
  const { dateTimePicker } = useServices();

  async function pickDate() {
    const date = await dateTimePicker.pickValue({ mode: 'date', title: label, value });
    if (date !== null && date !== value) {
      onChange(date);
    }
  }

  const text = showsYear ? formatDateWithYear(value) : formatDate(value);
  return <ValuePill label={label} value={text} onPress={pickDate} {...props} />;
}
