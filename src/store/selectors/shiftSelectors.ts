import { weakMapMemoize } from 'reselect';
import type { AppData } from '../../domain/entities/appData';
import { hasPassed, type Shift, type ShiftState } from '../../domain/entities/shift';
import { findLastShift, listMonths, type ShiftsByMonth } from '../../domain/shifts/shiftsByMonth';
import type { Instant } from '../../domain/time/instant';

type ShiftData = Pick<AppData, 'shiftsByMonth'>;

const filterMonthByState = weakMapMemoize((month: readonly Shift[], state: ShiftState) =>
  month.filter(shift => shift.state === state),
);

const listSortedMonths = weakMapMemoize(listMonths);

const listShiftsByState = weakMapMemoize((shiftsByMonth: ShiftsByMonth, state: ShiftState) =>
  listSortedMonths(shiftsByMonth).flatMap(month => filterMonthByState(month, state)),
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

export function selectLastCompletedShift({ shiftsByMonth }: ShiftData): Shift | undefined {
  return findLastShift(shiftsByMonth, shift => shift.state === 'completed');
}

export function selectHasShifts({ shiftsByMonth }: ShiftData): boolean {
  return listSortedMonths(shiftsByMonth).some(month => month.length > 0);
}
