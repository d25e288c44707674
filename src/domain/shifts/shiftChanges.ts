import type { Shift, ShiftState } from '../entities/shift';
import { SECONDS_PER_MINUTE, type Instant } from '../time/instant';
import { closeRecordedBreaks } from './breaks';
import { completeShift } from './lifecycle';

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

/** A running shift takes an end only together with the state `completed`, and no other state. */
export function canApplyChanges(shift: Shift, { state, end }: ShiftChanges): boolean {
  if (shift.state !== 'running') {
    return true;
  }
  return end === undefined ? state === undefined : state === 'completed';
}

function applyTimes(shift: Shift, { start = shift.start, end }: ShiftChanges): Shift {
  if (shift.end === null) {
    return end === undefined ? { ...shift, start } : completeShift({ ...shift, start }, end);
  }
  return closeRecordedBreaks({ ...shift, start, end: end ?? shift.end }, end ?? shift.end);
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
  const isPlanned = state === 'scheduled' || state === 'skipped';
  return {
    ...editedShift,
    ...(breakMinutes !== undefined && { breakMinutes, breaks: [] }),
    ...(isPlanned && { reminderAt: getReminderAt(editedShift.start, reminderLeadMinutes) }),
  };
}
