import type { Template } from '../../../domain/entities/template';
import { formatCount } from '../../../domain/numberText';
import { DAYS_PER_WEEK, listWeekdays } from '../../../domain/time/calendarDate';
import { SECONDS_PER_MINUTE } from '../../../domain/time/instant';
import { toSecondOfDay, toTimeOfDay } from '../../../domain/time/timeOfDay';
import { formatTimeOfDay, formatWeekday } from '../../../domain/time/timeText';
import type { GenerationCounts } from '../../../store/actions/templateActions';

export function formatEndTime(
  { startTime, durationMinutes }: Pick<Template, 'startTime' | 'durationMinutes'>,
  uses24HourClock: boolean,
): string {
  const endTime = toTimeOfDay(toSecondOfDay(startTime) + durationMinutes * SECONDS_PER_MINUTE);
  return formatTimeOfDay(endTime, uses24HourClock);
}

/** "Mon, Wed, Fri" */
export function formatWeekdays(weekdays: number[], weekStartDay: number): string {
  return weekdays.length === DAYS_PER_WEEK
    ? 'Every day'
    : listWeekdays(weekStartDay)
        .filter(weekday => weekdays.includes(weekday))
        .map(weekday => formatWeekday(weekday, 'short'))
        .join(', ');
}

export function describeGeneration({ addedCount, existingCount }: GenerationCounts): string {
  const addedText =
    addedCount > 0 ? `Added ${formatCount(addedCount, 'shift')}.` : 'No new shifts.';
  return existingCount > 0 ? `${addedText} ${existingCount} already existed.` : addedText;
}
