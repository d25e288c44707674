import type { AppData } from '../entities/appData';
import { buildShift, hasPassed, isEarningShift, type Shift } from '../entities/shift';
import { addDays, type CalendarDate } from '../time/calendarDate';
import { SECONDS_PER_MINUTE, type Instant } from '../time/instant';
import { getLocalDate, getLocalTime, toInstant } from '../time/zonedTime';
import { listOverlappingShifts } from './overlap';
import { getReminderAt } from './shiftChanges';
import { findLastShift, type ShiftsByMonth } from './shiftsByMonth';
import { deriveEnd } from './shiftTimes';

const MAX_SEARCH_DAY_COUNT = 31;

/** The local times of the last completed shift that lasted more than a minute, or 9 to 5. */
function getUsualTimes(shiftsByMonth: ShiftsByMonth, timeZone: string) {
  const lastShift = findLastShift(
    shiftsByMonth,
    ({ state, start, end }) => state === 'completed' && (end ?? start) - start > SECONDS_PER_MINUTE,
  );
  return lastShift?.end
    ? {
        startTime: getLocalTime(lastShift.start, timeZone),
        endTime: getLocalTime(lastShift.end, timeZone),
      }
    : { startTime: '09:00', endTime: '17:00' };
}

/**
 * The prefilled values of a new shift: the last shift's times, on the nearest free date that is in
 * the future for a scheduled shift, and in the past for a completed one.
 */
export function suggestShift(
  state: 'scheduled' | 'completed',
  data: Pick<AppData, 'shiftsByMonth' | 'preferences'> & { timeZone: string },
  now: Instant,
): Shift {
  const { shiftsByMonth, timeZone } = data;
  const { startTime, endTime } = getUsualTimes(shiftsByMonth, timeZone);
  const isScheduled = state === 'scheduled';
  const leadMinutes = isScheduled ? data.preferences.defaultReminderLeadMinutes : null;

  function buildShiftOn(date: CalendarDate): Shift {
    const times = {
      start: toInstant(date, startTime, timeZone),
      end: toInstant(date, endTime, timeZone),
      isEndDatePicked: false,
    };
    const { start, end } = deriveEnd(times, timeZone);
    const reminderAt = getReminderAt(start, leadMinutes);
    return buildShift({ id: 'draft', state, start, end, reminderAt, timeZone, updatedAt: now });
  }

  function isSuitable(shift: Shift): boolean {
    const hasOverlap = listOverlappingShifts(shift, shiftsByMonth, now).some(
      other => isEarningShift(other) || other.state === state,
    );
    return !hasOverlap && (isScheduled ? shift.start > now : hasPassed(shift, now));
  }

  const today = getLocalDate(now, timeZone);
  for (let dayCount = 0; dayCount < MAX_SEARCH_DAY_COUNT; dayCount += 1) {
    const shift = buildShiftOn(addDays(today, isScheduled ? dayCount : -dayCount));
    if (isSuitable(shift)) {
      return shift;
    }
  }
  return buildShiftOn(today);
}
