import { getEffectiveEnd, type RecordedBreak, type Shift } from '../entities/shift';
import { sumBy } from '../sumBy';
import { SECONDS_PER_MINUTE, type Instant, type Interval } from '../time/instant';

export function findActiveBreak(shift: Shift): RecordedBreak | undefined {
  return shift.breaks.find(({ end }) => end === null);
}

/** The shift's unpaid intervals up to `end`, oldest first. */
export function listBreakIntervals(shift: Shift, end: Instant): Interval[] {
  if (shift.breaks.length > 0) {
    return shift.breaks
      .map(recorded => ({
        start: Math.max(recorded.start, shift.start),
        end: Math.min(recorded.end ?? end, end),
      }))
      .filter(interval => interval.start < interval.end);
  }
  const durationSeconds = end - shift.start;
  const breakSeconds = Math.min(shift.breakMinutes * SECONDS_PER_MINUTE, durationSeconds);
  const start = shift.start + Math.floor((durationSeconds - breakSeconds) / 2);
  return breakSeconds > 0 ? [{ start, end: start + breakSeconds }] : [];
}

/** Ends the break in progress at `end`, clips the recorded breaks to the shift and totals them. */
export function closeRecordedBreaks(shift: Shift, end: Instant): Shift {
  if (shift.breaks.length === 0) {
    return shift;
  }
  const breaks = listBreakIntervals(shift, end);
  const breakSeconds = sumBy(breaks, interval => interval.end - interval.start);
  return { ...shift, breaks, breakMinutes: Math.round(breakSeconds / SECONDS_PER_MINUTE) };
}

export function beginBreak(shift: Shift, now: Instant): Shift {
  if (findActiveBreak(shift)) {
    return shift;
  }
  // Breaks stay in order even when the clock was set back after the previous one.
  const start = Math.max(getEffectiveEnd(shift, now), shift.breaks.at(-1)?.end ?? shift.start);
  return { ...shift, breaks: [...shift.breaks, { start, end: null }] };
}

export function finishBreak(shift: Shift, now: Instant): Shift {
  const activeBreak = findActiveBreak(shift);
  return activeBreak
    ? closeRecordedBreaks(shift, Math.max(getEffectiveEnd(shift, now), activeBreak.start))
    : shift;
}
