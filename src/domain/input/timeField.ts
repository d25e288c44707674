import { z } from 'zod';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../time/instant';
import { toTimeOfDay, type TimeOfDay } from '../time/timeOfDay';
import type { FieldSchema } from './fieldSchemas';

const TIME_PATTERN = /^(\d{1,2})(?::([0-5]\d))?(?: (AM|PM))?$/;

function parseTime(text: string): TimeOfDay | null {
  const [, hourText, minuteText = '0', meridiem] = TIME_PATTERN.exec(text.trim()) ?? [];
  const typedHour = Number(hourText);
  if (hourText === undefined || typedHour > 23) {
    return null;
  }
  // An hour that exists only on a 24-hour clock is unambiguous, whatever AM or PM says.
  const usesMeridiem = meridiem !== undefined && typedHour >= 1 && typedHour <= 12;
  const hour = usesMeridiem ? (typedHour % 12) + (meridiem === 'PM' ? 12 : 0) : typedHour;
  return toTimeOfDay(hour * SECONDS_PER_HOUR + Number(minuteText) * SECONDS_PER_MINUTE);
}

/** Reads "22:00", "6", "6:30" or "10:00 PM". */
export const timeField: FieldSchema<TimeOfDay> = z
  .string()
  .transform(parseTime)
  .pipe(z.string('Enter a time like 10:00.'));
