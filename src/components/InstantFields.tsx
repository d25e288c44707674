import { getYear, type CalendarDate } from '../domain/time/calendarDate';
import type { Instant } from '../domain/time/instant';
import type { TimeOfDay } from '../domain/time/timeOfDay';
import { getLocalDate, getLocalTime } from '../domain/time/zonedTime';
import { useAppState } from '../hooks/useAppState';
import { useServices } from '../hooks/useServices';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

interface InstantFieldsProps {
  /** "Start" names the fields "Start date" and "Start time". */
  label: string;
  value: Instant;
  onDateChange: (date: CalendarDate) => void;
  onTimeChange: (time: TimeOfDay) => void;
  isInvalid?: boolean;
}

/** An instant's date and time, in the device's zone. */
export function InstantFields(props: InstantFieldsProps) {
  const { label, value, isInvalid } = props;
  const timeZone = useAppState(state => state.timeZone);
  const today = getLocalDate(useServices().clock.getNow(), timeZone);
  const date = getLocalDate(value, timeZone);
  return (
    <>
      <DateField
        label={`${label} date`}
        value={date}
        showsYear={getYear(date) !== getYear(today)}
        isInvalid={isInvalid}
        onChange={props.onDateChange}
      />
      <TimeField
        label={`${label} time`}
        value={getLocalTime(value, timeZone)}
        isInvalid={isInvalid}
        onChange={props.onTimeChange}
      />
    </>
  );
}
