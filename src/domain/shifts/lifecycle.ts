import { LONG_SHIFT_SECONDS, MAX_SHIFT_SECONDS } from '../entities/limits';
import { hasPassed, type Shift } from '../entities/shift';
import { SECONDS_PER_HOUR, SECONDS_PER_MINUTE, type Instant } from '../time/instant';
import { closeRecordedBreaks } from './breaks';

const EARLY_START_SECONDS = 2 * SECONDS_PER_HOUR;
const OVERDUE_SECONDS = 2 * SECONDS_PER_HOUR;
const TYPICAL_SHIFT_SECONDS = 8 * SECONDS_PER_HOUR;

/** The scheduled shift that a Start at `at` takes over: the nearest of those due within 2 h. */
export function findShiftToTakeOver(
  scheduledShifts: readonly Shift[],
  at: Instant,
): Shift | undefined {
  return scheduledShifts
    .filter(shift => shift.start - EARLY_START_SECONDS <= at && !hasPassed(shift, at))
    .sort((first, second) => Math.abs(first.start - at) - Math.abs(second.start - at))[0];
}

export function takeOverShift(scheduledShift: Shift, at: Instant, timeZone: string): Shift {
  return {
    ...scheduledShift,
    state: 'running',
    start: at,
    end: null,
    breakMinutes: 0,
    breaks: [],
    timeZone,
    plannedStart: scheduledShift.start,
    plannedEnd: scheduledShift.end,
    plannedBreakMinutes: scheduledShift.breakMinutes,
  };
}

/** Why End cannot use `now` as the running shift's end, if it cannot. */
export function findClockProblem(
  runningShift: Shift,
  now: Instant,
): 'beforeStart' | 'pastLimit' | null {
  if (now < runningShift.start) {
    return 'beforeStart';
  }
  return now - runningShift.start > MAX_SHIFT_SECONDS ? 'pastLimit' : null;
}

/** Whether the running shift has outlasted its plan, or any usual shift, by enough to ask about it. */
export function isEndOverdue({ start, plannedEnd }: Shift, now: Instant): boolean {
  const hasOutlastedPlan = plannedEnd !== null && now >= plannedEnd + OVERDUE_SECONDS;
  return hasOutlastedPlan || now - start >= LONG_SHIFT_SECONDS;
}

/** The prefilled answer to "When did you finish?". */
export function suggestFinishTime({ start, plannedEnd }: Shift): Instant {
  const isPlanUsable =
    plannedEnd !== null && plannedEnd > start && plannedEnd - start <= MAX_SHIFT_SECONDS;
  return isPlanUsable ? plannedEnd : start + TYPICAL_SHIFT_SECONDS;
}

/** The planned break applies once the shift has outlasted both half its plan and the break. */
function getApplicableBreakMinutes(shift: Shift, end: Instant): number {
  const { plannedStart, plannedEnd, plannedBreakMinutes } = shift;
  if (plannedStart === null || plannedEnd === null || plannedBreakMinutes === null) {
    return 0;
  }
  const durationSeconds = end - shift.start;
  const isLongEnough =
    durationSeconds > (plannedEnd - plannedStart) / 2 &&
    durationSeconds > plannedBreakMinutes * SECONDS_PER_MINUTE;
  return isLongEnough ? plannedBreakMinutes : 0;
}

export function completeShift(runningShift: Shift, end: Instant): Shift {
  const shift = closeRecordedBreaks({ ...runningShift, state: 'completed', end }, end);
  const plannedBreakMinutes = getApplicableBreakMinutes(shift, end);
  // A recorded break that rounds to 0 minutes is accidental, and does not replace the planned one.
  return shift.breakMinutes === 0 && plannedBreakMinutes > 0
    ? { ...shift, breakMinutes: plannedBreakMinutes, breaks: [] }
    : shift;
}

/** Makes a completed shift run again. Recorded breaks stay; an applied planned break does not. */
export function resumeShift(completedShift: Shift): Shift {
  const breakMinutes = completedShift.breaks.length > 0 ? completedShift.breakMinutes : 0;
  return { ...completedShift, state: 'running', end: null, breakMinutes };
}

export function isDiscardable({ state, start, end }: Shift): boolean {
  return state === 'completed' && end !== null && end - start <= SECONDS_PER_MINUTE;
}

/** The shift as it was scheduled before Start took it over; null if it was never scheduled. */
export function returnToSchedule(shift: Shift): Shift | null {
  if (shift.plannedStart === null || shift.plannedEnd === null) {
    return null;
  }
  return {
    ...shift,
    state: 'scheduled',
    start: shift.plannedStart,
    end: shift.plannedEnd,
    breakMinutes: shift.plannedBreakMinutes ?? 0,
    breaks: [],
  };
}

/** The time that the dial and the widgets' progress bars span, from the shift's start. */
export function getDialSpanSeconds({ start, plannedEnd }: Shift, now: Instant): number {
  const spanSeconds =
    plannedEnd !== null && plannedEnd > start ? plannedEnd - start : 12 * SECONDS_PER_HOUR;
  return now - start > spanSeconds ? MAX_SHIFT_SECONDS : Math.min(spanSeconds, MAX_SHIFT_SECONDS);
}
