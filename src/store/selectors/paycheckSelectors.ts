import { lruMemoize, weakMapMemoize } from 'reselect';
import type { PayRules } from '../../domain/entities/payRules';
import { calculatePaycheck, type Paycheck, type PaycheckContext } from '../../domain/pay/paycheck';
import {
  countPeriodDays,
  getPayday,
  getTaxYear,
  PERIODS_PER_YEAR,
  type PayPeriod,
} from '../../domain/pay/payPeriod';
import { addPayDifference, type PayTotals } from '../../domain/pay/payTotals';
import { getOvertimeContext } from '../../domain/pay/periodPay';
import { createRunningContext, type RunningContext } from '../../domain/pay/runningPay';
import type { ShiftPay } from '../../domain/pay/shiftPay';
import { listShiftsStartingIn } from '../../domain/shifts/shiftsByMonth';
import { sumBy } from '../../domain/sumBy';
import { findTaxTable } from '../../domain/tax/taxTables';
import { getFicaWages, type TaxContext } from '../../domain/tax/withholding';
import { addDays, type CalendarDate } from '../../domain/time/calendarDate';
import { compareByStart, type Instant } from '../../domain/time/instant';
import { getLocalDate, getStartOfDay } from '../../domain/time/zonedTime';
import type { AppState } from '../appState';
import {
  getPeriodOfDate,
  selectCompletedShiftsByPeriod,
  selectCompletedTotals,
  selectPeriodOfShift,
  selectPeriodPay,
} from './periodSelectors';
import { selectRunningShift } from './shiftSelectors';

export function selectToday({ timeZone }: AppState, now: Instant): CalendarDate {
  return getLocalDate(now, timeZone);
}

/** The period in which the running shift started or, when none runs, today's period. */
export function selectCurrentPeriod(state: AppState, now: Instant): PayPeriod {
  const runningShift = selectRunningShift(state);
  return runningShift
    ? selectPeriodOfShift(state, runningShift)
    : getPeriodOfDate(state.payRules, selectToday(state, now));
}

const getPeriodBefore = weakMapMemoize((payRules: PayRules, period: PayPeriod) =>
  getPeriodOfDate(payRules, addDays(period.startDate, -1)),
);

/** The periods before `period`, newest first, for as long as `shouldInclude` holds. */
export function listPeriodsBefore(
  payRules: PayRules,
  period: PayPeriod,
  shouldInclude: (earlierPeriod: PayPeriod, index: number) => boolean,
): PayPeriod[] {
  const periods: PayPeriod[] = [];
  let earlierPeriod = getPeriodBefore(payRules, period);
  while (shouldInclude(earlierPeriod, periods.length)) {
    periods.push(earlierPeriod);
    earlierPeriod = getPeriodBefore(payRules, earlierPeriod);
  }
  return periods;
}

const listEarlierPeriodsOfTaxYear = weakMapMemoize((payRules: PayRules, period: PayPeriod) => {
  const taxYear = getTaxYear(payRules, period);
  return listPeriodsBefore(payRules, period, earlier => getTaxYear(payRules, earlier) === taxYear);
});

function buildTaxContext(state: AppState, period: PayPeriod): TaxContext {
  const { payRules, taxSettings, preTaxDeductions } = state;
  return {
    taxSettings,
    preTaxDeductions,
    taxTable: findTaxTable(getTaxYear(payRules, period)),
    periodsPerYear: PERIODS_PER_YEAR[payRules.frequency],
    yearToDateFicaWagesCents: sumBy(listEarlierPeriodsOfTaxYear(payRules, period), earlier =>
      getFicaWages(selectPeriodPay(state, earlier).totals.grossCents, preTaxDeductions),
    ),
  };
}

function buildRunningContext(state: AppState, period: PayPeriod): RunningContext | null {
  const runningShift = selectRunningShift(state);
  if (!runningShift || selectPeriodOfShift(state, runningShift).startDate !== period.startDate) {
    return null;
  }
  const completedShifts = listShiftsStartingIn(
    state.shiftsByMonth,
    getOvertimeContext(state.payRules, period),
  ).filter(shift => shift.state === 'completed');
  return createRunningContext(runningShift, period, completedShifts, state);
}

/** Built once per state, so that a tick calculates only the running shift and its period's sums. */
export const selectPaycheckContext = weakMapMemoize(
  (state: AppState, period: PayPeriod): PaycheckContext => ({
    period,
    periodDayCount: countPeriodDays(period),
    periodEnd: getStartOfDay(addDays(period.endDate, 1), state.timeZone),
    payday: getPayday(state.payRules, period),
    timeZone: state.timeZone,
    paySettings: { payRules: state.payRules, payRates: state.payRates },
    taxContext: buildTaxContext(state, period),
    completedPay: selectPeriodPay(state, period),
    runningContext: buildRunningContext(state, period),
  }),
);

const getPaycheckCalculator = weakMapMemoize((context: PaycheckContext) =>
  // Two entries serve the screens that update every second beside those that update every minute.
  lruMemoize((now: Instant) => calculatePaycheck(context, now), { maxSize: 2 }),
);

export function selectPaycheck(state: AppState, period: PayPeriod, now: Instant): Paycheck {
  return getPaycheckCalculator(selectPaycheckContext(state, period))(now);
}

export function selectCurrentPaycheck(state: AppState, now: Instant): Paycheck {
  return selectPaycheck(state, selectCurrentPeriod(state, now), now);
}

/** The closed periods with earnings whose payday is today or later, newest first. */
export function selectPeriodsAwaitingPayday(state: AppState, now: Instant): PayPeriod[] {
  const today = selectToday(state, now);
  return listPeriodsBefore(state.payRules, selectCurrentPeriod(state, now), period => {
    const payday = getPayday(state.payRules, period);
    return payday !== null && payday >= today;
  }).filter(period => selectPeriodPay(state, period).totals.grossCents > 0);
}

/** Every completed shift and the running one. */
export function selectAllTimeTotals(state: AppState, now: Instant): PayTotals {
  const { period, totals } = selectCurrentPaycheck(state, now);
  return addPayDifference(
    selectCompletedTotals(state),
    totals,
    selectPeriodPay(state, period).totals,
  );
}

/** The shifts that `selectAllTimeTotals` sums, oldest first. */
export function selectAllShiftPays(state: AppState, now: Instant): ShiftPay[] {
  const currentPaycheck = selectCurrentPaycheck(state, now);
  return selectCompletedShiftsByPeriod(state)
    .filter(({ period }) => period !== currentPaycheck.period)
    .flatMap(({ period }) => selectPeriodPay(state, period).shiftPays)
    .concat(currentPaycheck.shiftPays)
    .sort((first, second) => compareByStart(first.shift, second.shift));
}

/** The periods before the current one that have a completed shift, newest first. */
export function selectPreviousPeriods(state: AppState, now: Instant): PayPeriod[] {
  const { startDate } = selectCurrentPeriod(state, now);
  return selectCompletedShiftsByPeriod(state)
    .map(({ period }) => period)
    .filter(period => period.startDate < startDate);
}

export function selectIsTakeHome({ taxSettings }: AppState): boolean {
  return taxSettings.displayMode === 'net';
}
