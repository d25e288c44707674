import { z } from 'zod';
import type { CalendarDate } from '../time/calendarDate';
import { instantSchema, type Instant } from '../time/instant';
import { getLocalDate, isKnownTimeZone } from '../time/zonedTime';
import { idSchema, MAX_NOTE_LENGTH, MAX_SHIFT_SECONDS, minutesSchema, rateSchema } from './limits';

const recordedBreakSchema = z.object({ start: instantSchema, end: instantSchema.nullable() });

const shiftDefinition = z
  .object({
    id: idSchema,
    state: z.enum(['scheduled', 'running', 'completed', 'skipped']),
    start: instantSchema,
    end: instantSchema.nullable(),
    /** The length of one centered break or, when `breaks` is not empty, their rounded total. */
    breakMinutes: minutesSchema,
    /** Breaks taken with the break button, oldest first. One in progress has no end. */
    breaks: z.array(recordedBreakSchema).default([]),
    rateOverrideCents: rateSchema.nullable(),
    templateId: idSchema.nullable(),
    note: z.string().max(MAX_NOTE_LENGTH),
    reminderAt: instantSchema.nullable(),
    /** The zone in which pay is evaluated, so that travel never changes past pay. */
    timeZone: z.string(),
    /** The schedule that Start took over or, until then, the one that a template generated. */
    plannedStart: instantSchema.nullable(),
    plannedEnd: instantSchema.nullable(),
    plannedBreakMinutes: minutesSchema.nullable(),
    updatedAt: instantSchema,
  })
  .refine(shift => isKnownTimeZone(shift.timeZone), 'timeZone must be an IANA zone')
  .refine(
    ({ state, start, end }) =>
      state === 'running'
        ? end === null
        : end !== null && end > start && end - start <= MAX_SHIFT_SECONDS,
    'end must be null while running, and otherwise within 24 h after start',
  );

/** Compiled, because every launch validates every shift. */
export const shiftSchema = z.compile(shiftDefinition);

export type Shift = z.infer<typeof shiftSchema>;
export type ShiftState = Shift['state'];
export type RecordedBreak = z.infer<typeof recordedBreakSchema>;

type RequiredShiftFields = Pick<Shift, 'id' | 'state' | 'start' | 'end' | 'timeZone' | 'updatedAt'>;

export function buildShift(fields: RequiredShiftFields & Partial<Shift>): Shift {
  return {
    breakMinutes: 0,
    breaks: [],
    rateOverrideCents: null,
    templateId: null,
    note: '',
    reminderAt: null,
    plannedStart: null,
    plannedEnd: null,
    plannedBreakMinutes: null,
    ...fields,
  };
}

/** The date that selects the shift's rate, pay period and daily overtime. */
export function getShiftDate(shift: Shift): CalendarDate {
  return getLocalDate(shift.start, shift.timeZone);
}

/** The shift's end; for the running shift, `now` limited to the 24 h after its start. */
export function getEffectiveEnd(shift: Shift, now: Instant): Instant {
  return shift.end ?? Math.min(Math.max(now, shift.start), shift.start + MAX_SHIFT_SECONDS);
}

export function isEarningShift(shift: Shift): boolean {
  return shift.state === 'completed' || shift.state === 'running';
}

export function hasPassed(shift: Shift, now: Instant): boolean {
  return shift.end !== null && shift.end <= now;
}
