import { weakMapMemoize } from 'reselect';
import type { AppData } from '../../domain/entities/appData';
import type { PayRate } from '../../domain/entities/payRate';
import type { PayRules } from '../../domain/entities/payRules';
import { getShiftDate, type Shift } from '../../domain/entities/shift';
import { findPayPeriod, isDateInPeriod, type PayPeriod } from '../../domain/pay/payPeriod';
import { sumPayTotals, type PayTotals } from '../../domain/pay/payTotals';
import { calculatePeriodPay, getOvertimeContext, type PeriodPay } from '../../domain/pay/periodPay';
import type { ShiftPay } from '../../domain/pay/shiftPay';
import {
  getMonth,
  listMonthKeys,
  listMonths,
  type ShiftsByMonth,
} from '../../domain/shifts/shiftsByMonth';
import type { CalendarDate } from '../../domain/time/calendarDate';

export type PayData = Pick<AppData, 'payRules' | 'payRates' | 'shiftsByMonth'>;

export interface PeriodShifts {
  period: PayPeriod;
  /** Oldest first. */
  shifts: Shift[];
}

const getSharedPeriod = weakMapMemoize(
  (_payRules: PayRules, startDate: CalendarDate, endDate: CalendarDate): PayPeriod => ({
    startDate,
    endDate,
  }),
);

/** Every date of a period gives the same object, so a period can be a memoization key. */
export const getPeriodOfDate = weakMapMemoize((payRules: PayRules, date: CalendarDate) => {
  const { startDate, endDate } = findPayPeriod(payRules, date);
  return getSharedPeriod(payRules, startDate, endDate);
});

const listContextMonthKeys = weakMapMemoize((payRules: PayRules, period: PayPeriod) =>
  listMonthKeys(getOvertimeContext(payRules, period)),
);

const calculatePeriodPayOfMonths = weakMapMemoize(
  (payRules: PayRules, payRates: PayRate[], period: PayPeriod, ...months: (readonly Shift[])[]) =>
    calculatePeriodPay(months.flat(), period, { payRules, payRates }),
);

/** The pay of the period's completed shifts, recalculated only when one of its months changes. */
export function selectPeriodPay(data: PayData, period: PayPeriod): PeriodPay {
  const { payRules, payRates, shiftsByMonth } = data;
  const months = listContextMonthKeys(payRules, period).map(key => getMonth(shiftsByMonth, key));
  return calculatePeriodPayOfMonths(payRules, payRates, period, ...months);
}

export function selectPeriodOfShift({ payRules }: PayData, shift: Shift): PayPeriod {
  return getPeriodOfDate(payRules, getShiftDate(shift));
}

/** Undefined unless `shift` is stored and completed. */
export function selectCompletedShiftPay(
  data: PayData,
  shift: Shift,
  period = selectPeriodOfShift(data, shift),
): ShiftPay | undefined {
  return selectPeriodPay(data, period).shiftPays.find(shiftPay => shiftPay.shift.id === shift.id);
}

const groupMonthByPeriod = weakMapMemoize((payRules: PayRules, month: readonly Shift[]) => {
  const groups: PeriodShifts[] = [];
  for (const shift of month.filter(({ state }) => state === 'completed')) {
    const date = getShiftDate(shift);
    const group = groups.find(({ period }) => isDateInPeriod(date, period));
    if (group) {
      group.shifts.push(shift);
    } else {
      groups.push({ period: getPeriodOfDate(payRules, date), shifts: [shift] });
    }
  }
  return groups;
});

const groupByPeriod = weakMapMemoize((payRules: PayRules, shiftsByMonth: ShiftsByMonth) => {
  const shiftsByPeriod = new Map<PayPeriod, Shift[]>();
  for (const month of listMonths(shiftsByMonth)) {
    for (const { period, shifts } of groupMonthByPeriod(payRules, month)) {
      shiftsByPeriod.set(period, shiftsByPeriod.get(period)?.concat(shifts) ?? shifts);
    }
  }
  return Array.from(shiftsByPeriod, ([period, shifts]): PeriodShifts => ({ period, shifts })).sort(
    (first, second) => (first.period.startDate < second.period.startDate ? 1 : -1),
  );
});

/** The periods that have a completed shift, newest first. No pay is calculated. */
export function selectCompletedShiftsByPeriod(data: PayData): PeriodShifts[] {
  return groupByPeriod(data.payRules, data.shiftsByMonth);
}

const sumCompletedPay = weakMapMemoize(
  (payRules: PayRules, payRates: PayRate[], shiftsByMonth: ShiftsByMonth) =>
    sumPayTotals(
      groupByPeriod(payRules, shiftsByMonth).map(
        ({ period }) => selectPeriodPay({ payRules, payRates, shiftsByMonth }, period).totals,
      ),
    ),
);

/** The totals of every completed shift. From cold, this calculates the whole history. */
export function selectCompletedTotals({ payRules, payRates, shiftsByMonth }: PayData): PayTotals {
  return sumCompletedPay(payRules, payRates, shiftsByMonth);
}
