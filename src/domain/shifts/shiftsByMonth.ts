import moment from 'moment';
import type { Shift } from '../entities/shift';
import { compareByStart, type Instant, type Interval } from '../time/instant';

/** `YYYY-MM` of a shift's start, in UTC. */
export type MonthKey = string;

/**
 * Shifts by month, each month oldest first. A change replaces only the months that it touches, so
 * neither a write nor a recalculation grows with the history.
 */
export type ShiftsByMonth = Record<MonthKey, readonly Shift[]>;

export interface ShiftUpdate {
  /** Stored shifts to take out, including the previous version of an edited shift. */
  removed?: readonly Shift[];
  added?: readonly Shift[];
}

const NO_SHIFTS: readonly Shift[] = [];

export function getMonthKey(instant: Instant): MonthKey {
  return new Date(instant * 1000).toISOString().slice(0, 7);
}

export function getMonth(shiftsByMonth: ShiftsByMonth, monthKey: MonthKey): readonly Shift[] {
  return shiftsByMonth[monthKey] ?? NO_SHIFTS;
}

/** The keys of the months that `interval` touches, oldest first. */
export function listMonthKeys({ start, end }: Interval): MonthKey[] {
  const monthKeys: MonthKey[] = [];
  const month = moment.utc(start * 1000).startOf('month');
  while (month.unix() < end) {
    monthKeys.push(getMonthKey(month.unix()));
    month.add(1, 'month');
  }
  return monthKeys;
}

/** Every month's shifts, oldest month first. */
export function listMonths(shiftsByMonth: ShiftsByMonth): (readonly Shift[])[] {
  return Object.keys(shiftsByMonth)
    .sort()
    .map(monthKey => getMonth(shiftsByMonth, monthKey));
}

export function listAllShifts(shiftsByMonth: ShiftsByMonth): Shift[] {
  return listMonths(shiftsByMonth).flat();
}

export function listShiftsStartingIn(shiftsByMonth: ShiftsByMonth, interval: Interval): Shift[] {
  return listMonthKeys(interval)
    .flatMap(monthKey => getMonth(shiftsByMonth, monthKey))
    .filter(shift => shift.start >= interval.start && shift.start < interval.end);
}

/** The latest shift that satisfies `predicate`. */
export function findLastShift(
  shiftsByMonth: ShiftsByMonth,
  predicate: (shift: Shift) => boolean,
): Shift | undefined {
  return listMonths(shiftsByMonth)
    .findLast(month => month.some(predicate))
    ?.findLast(predicate);
}

/** The new contents of only those months that `update` touches. */
export function getChangedMonths(
  shiftsByMonth: ShiftsByMonth,
  { removed = [], added = [] }: ShiftUpdate,
): ShiftsByMonth {
  const removedIds = new Set(removed.map(shift => shift.id));
  const changedMonths: Record<MonthKey, Shift[]> = {};
  const getChangedMonth = (shift: Shift) => {
    const monthKey = getMonthKey(shift.start);
    changedMonths[monthKey] ??= getMonth(shiftsByMonth, monthKey).filter(
      ({ id }) => !removedIds.has(id),
    );
    return changedMonths[monthKey];
  };
  removed.forEach(getChangedMonth);
  added.forEach(shift => getChangedMonth(shift).push(shift));
  Object.values(changedMonths).forEach(month => month.sort(compareByStart));
  return changedMonths;
}

export function groupShiftsByMonth(shifts: readonly Shift[]): ShiftsByMonth {
  return getChangedMonths({}, { added: shifts });
}
