import { isEarningShift, type RecordedBreak, type Shift, type ShiftState } from '../entities/shift';
import { SECONDS_PER_DAY, SECONDS_PER_MINUTE, type Instant, type Interval } from '../time/instant';
import { closeRecordedBreaks } from './breaks';
import { completeShift } from './lifecycle';
import { addLocalDays } from './shiftTimes';

/** An edit. A field that is absent keeps its stored value. */
export interface ShiftChanges {
  state?: Exclude<ShiftState, 'running'>;
  start?: Instant;
  end?: Instant;
  /** Replaces any recorded breaks with one centered break. */
  breakMinutes?: number;
  rateOverrideCents?: number | null;
  note?: string;
  reminderLeadMinutes?: number | null;
}

export function getReminderAt(start: Instant, leadMinutes: number | null): Instant | null {
  return leadMinutes === null ? null : start - leadMinutes * SECONDS_PER_MINUTE;
}

export function getReminderLeadMinutes({ start, reminderAt }: Shift): number | null {
  return reminderAt === null ? null : Math.round((start - reminderAt) / SECONDS_PER_MINUTE);
}

/** A running shift takes an end or a break only together with the state `completed`. */
export function canApplyChanges(shift: Shift, { state, end, breakMinutes }: ShiftChanges): boolean {
  if (shift.state !== 'running') {
    return true;
  }
  return end === undefined
    ? state === undefined && breakMinutes === undefined
    : state === 'completed';
}

/** Recorded breaks follow a shift that moves as a whole to another date. */
function moveBreaks(shift: Shift, { start, end }: Interval): RecordedBreak[] {
  const isMoved = start !== shift.start && end !== shift.end;
  const dayCount = isMoved ? Math.round((start - shift.start) / SECONDS_PER_DAY) : 0;
  const moveInstant = (instant: Instant) => addLocalDays(instant, dayCount, shift.timeZone);
  return shift.breaks.map(recorded => ({
    start: moveInstant(recorded.start),
    end: recorded.end === null ? null : moveInstant(recorded.end),
  }));
}

function applyTimes(shift: Shift, changes: ShiftChanges): Shift {
  const { start = shift.start, end = shift.end } = changes;
  if (end === null) {
    return { ...shift, start };
  }
  if (shift.end === null) {
    return completeShift({ ...shift, start }, end);
  }
  return closeRecordedBreaks(
    { ...shift, start, end, breaks: moveBreaks(shift, { start, end }) },
    end,
  );
}

export function applyShiftChanges(shift: Shift, changes: ShiftChanges): Shift {
  const {
    state = shift.state,
    breakMinutes,
    rateOverrideCents = shift.rateOverrideCents,
    note = shift.note,
    reminderLeadMinutes = getReminderLeadMinutes(shift),
  } = changes;
  const editedShift = { ...applyTimes(shift, changes), state, rateOverrideCents, note };
  // Once a shift has run, reminderAt still refers to its schedule, which Discard can restore.
  const isPlanned = !isEarningShift(editedShift);
  return {
    ...editedShift,
    ...(breakMinutes !== undefined && { breakMinutes, breaks: [] }),
    ...(isPlanned && { reminderAt: getReminderAt(editedShift.start, reminderLeadMinutes) }),
  };
}
