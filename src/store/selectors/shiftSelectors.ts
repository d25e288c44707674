import { weakMapMemoize } from 'reselect';
import type { AppData } from '../../domain/entities/appData';
import { hasPassed, type Shift, type ShiftState } from '../../domain/entities/shift';
import { findLastShift, type ShiftsByMonth } from '../../domain/shifts/shiftsByMonth';
import { compareByStart, type Instant } from '../../domain/time/instant';

type ShiftData = Pick<AppData, 'shiftsByMonth'>;

const omitCompletedShifts = weakMapMemoize((month: readonly Shift[]) =>
  month.filter(shift => shift.state !== 'completed'),
);

const listUncompletedShifts = weakMapMemoize((shiftsByMonth: ShiftsByMonth) =>
  Object.values(shiftsByMonth)
    .flatMap(month => omitCompletedShifts(month))
    .sort(compareByStart),
);

const listShiftsByState = weakMapMemoize(
  (shiftsByMonth: ShiftsByMonth, state: Exclude<ShiftState, 'completed'>) =>
    listUncompletedShifts(shiftsByMonth).filter(shift => shift.state === state),
);

const findShiftById = weakMapMemoize((shiftsByMonth: ShiftsByMonth, shiftId: string) =>
  findLastShift(shiftsByMonth, shift => shift.id === shiftId),
);

export function selectRunningShift({ shiftsByMonth }: ShiftData): Shift | undefined {
  return listShiftsByState(shiftsByMonth, 'running').at(-1);
}

/** Oldest first, including those that have passed. */
export function selectScheduledShifts({ shiftsByMonth }: ShiftData): Shift[] {
  return listShiftsByState(shiftsByMonth, 'scheduled');
}

/** Oldest first. */
export function selectSkippedShifts({ shiftsByMonth }: ShiftData): Shift[] {
  return listShiftsByState(shiftsByMonth, 'skipped');
}

export function selectNextShift(data: ShiftData, now: Instant): Shift | undefined {
  return selectScheduledShifts(data).find(shift => !hasPassed(shift, now));
}

/** The template's scheduled shifts that have not started yet. */
export function selectUpcomingTemplateShifts(
  data: ShiftData,
  templateId: string,
  now: Instant,
): Shift[] {
  return selectScheduledShifts(data).filter(
    shift => shift.templateId === templateId && shift.start > now,
  );
}

export function selectShiftById({ shiftsByMonth }: ShiftData, shiftId: string): Shift | undefined {
  return findShiftById(shiftsByMonth, shiftId);
}

export function selectHasReminders(data: ShiftData): boolean {
  return selectScheduledShifts(data).some(shift => shift.reminderAt !== null);
}

/** The only rate cannot be deleted while shifts exist. Skipped ones, which earn nothing, do not count. */
export function selectCanDeletePayRate(data: ShiftData & Pick<AppData, 'payRates'>): boolean {
  return (
    data.payRates.length > 1 ||
    !findLastShift(data.shiftsByMonth, ({ state }) => state !== 'skipped')
  );
}
