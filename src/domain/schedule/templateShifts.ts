import { buildShift, type Shift } from '../entities/shift';
import type { Template } from '../entities/template';
import { getReminderAt } from '../shifts/shiftChanges';
import { addDays, getWeekday, type CalendarDate } from '../time/calendarDate';
import { SECONDS_PER_MINUTE, type Instant } from '../time/instant';
import { getLocalDate, toInstant } from '../time/zonedTime';

const GENERATED_DAY_COUNT = 28;

export interface GenerationContext {
  now: Instant;
  timeZone: string;
  createId(): string;
}

function getScheduleOn(date: CalendarDate, template: Template, timeZone: string) {
  const start = toInstant(date, template.startTime, timeZone);
  const end = start + template.durationMinutes * SECONDS_PER_MINUTE;
  return {
    start,
    end,
    breakMinutes: template.breakMinutes,
    reminderAt: getReminderAt(start, template.reminderLeadMinutes),
    plannedStart: start,
    plannedEnd: end,
    plannedBreakMinutes: template.breakMinutes,
  };
}

/** The date for which the template generated `shift`, even if the shift has moved since. */
function getPlannedDate(shift: Shift): CalendarDate {
  return getLocalDate(shift.plannedStart ?? shift.start, shift.timeZone);
}

/** The template's occurrences that start after now and within the next 28 local days. */
export function listOccurrences(template: Template, context: GenerationContext): Shift[] {
  const { now, timeZone } = context;
  const today = getLocalDate(now, timeZone);
  const firstDayIndex = toInstant(today, template.startTime, timeZone) > now ? 0 : 1;
  return Array.from({ length: GENERATED_DAY_COUNT }, (_, index) =>
    addDays(today, firstDayIndex + index),
  )
    .filter(date => template.weekdays.includes(getWeekday(date)))
    .map(date =>
      buildShift({
        id: context.createId(),
        state: 'scheduled',
        templateId: template.id,
        timeZone,
        updatedAt: now,
        ...getScheduleOn(date, template, timeZone),
      }),
    );
}

/** The occurrences whose date has none of `templateShifts` yet, and the number of the others. */
export function planGeneration(
  template: Template,
  templateShifts: readonly Shift[],
  context: GenerationContext,
): { newShifts: Shift[]; existingCount: number } {
  const occurrences = template.active ? listOccurrences(template, context) : [];
  const usedDates = new Set(templateShifts.map(getPlannedDate));
  const newShifts = occurrences.filter(shift => !usedDates.has(getPlannedDate(shift)));
  return { newShifts, existingCount: occurrences.length - newShifts.length };
}

/**
 * `upcomingShifts` at the template's new times, without those on a weekday that it dropped. A shift
 * stays as it is if the user changed its times, or if the new start has already passed.
 */
export function rescheduleShifts(
  upcomingShifts: readonly Shift[],
  template: Template,
  now: Instant,
): Shift[] {
  return upcomingShifts.flatMap(shift => {
    if (shift.start !== shift.plannedStart || shift.end !== shift.plannedEnd) {
      return [shift];
    }
    const date = getPlannedDate(shift);
    if (!template.weekdays.includes(getWeekday(date))) {
      return [];
    }
    const schedule = getScheduleOn(date, template, shift.timeZone);
    return [schedule.start > now ? { ...shift, ...schedule } : shift];
  });
}
