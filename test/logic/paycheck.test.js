import { findPayPeriod } from '../../src/domain/pay/payPeriod';
import { calculateDraftPay } from '../../src/domain/pay/draftPay';
import { groupByWorkweek } from '../../src/domain/pay/periodPay';
import {
  selectAllTimeTotals,
  selectCurrentPaycheck,
  selectPaycheck,
  selectPaycheckContext,
  selectPeriodsAwaitingPayday,
} from '../../src/store/selectors/paycheckSelectors';
import {
  buildAppData,
  buildPayRate,
  buildTestShift,
  DENVER,
  HOUR,
  parseLocalTime,
} from '../builders';

function buildState(data) {
  return { ...buildAppData(data), timeZone: DENVER };
}

function getPaycheck(data, now) {
  return selectCurrentPaycheck(buildState(data), parseLocalTime(now));
}

function buildDayShifts(dates, endTime = '17:00', fields = {}) {
  return dates.map(date => buildTestShift(`${date} 09:00`, `${date} ${endTime}`, fields));
}

const FIRST_WEEK = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07', '2027-01-08'];

describe('projection', () => {
  test('at the start of a period it is the projected hours at the current rate', () => {
    expect(getPaycheck({}, '2027-01-04 00:00')).toMatchObject({
      expectedSeconds: 80 * HOUR,
      estimate: { grossCents: 160_000 },
      earnedNetCents: 0,
    });
  });

  test('in the middle it adds the missing hours, at the raised rate, to the gross so far', () => {
    const payRates = [buildPayRate(2000), buildPayRate(2200, '2027-01-11')];
    const paycheck = getPaycheck(
      { shifts: buildDayShifts(FIRST_WEEK), payRates },
      '2027-01-11 08:00',
    );
    expect(paycheck.estimate.grossCents).toBe(80_000 + 40 * 2200);
  });

  test('in the last minute it expects half of that minute', () => {
    expect(getPaycheck({ shifts: buildDayShifts(FIRST_WEEK) }, '2027-01-17 23:59')).toMatchObject({
      expectedSeconds: 30,
      estimate: { grossCents: 80_017 },
    });
  });

  test('a closed period expects nothing more', () => {
    const state = buildState({ shifts: buildDayShifts(FIRST_WEEK) });
    const period = findPayPeriod(state.payRules, '2027-01-04');
    expect(selectPaycheck(state, period, parseLocalTime('2027-01-18 00:00'))).toMatchObject({
      isOpen: false,
      estimate: { grossCents: 80_000 },
    });
  });
});

test('take-home rises from the first second despite a fixed deduction', () => {
  const data = {
    shifts: [buildTestShift('2027-01-04 09:00', null)],
    preTaxDeductions: [{ id: 'health', name: 'Health', amountPerCheck: 9000, reducesFica: true }],
  };
  expect(getPaycheck(data, '2027-01-04 09:00:01').runningPay.netCents).toBe(1);
});

test('a period stays open and current while a shift that started in it runs', () => {
  const data = { shifts: [buildTestShift('2027-01-17 22:00', null)] };
  expect(getPaycheck(data, '2027-01-18 02:00')).toMatchObject({
    period: { startDate: '2027-01-04' },
    isOpen: true,
    totals: { grossCents: 8000 },
  });
});

test('earnings stop at 24 h', () => {
  const data = { shifts: [buildTestShift('2027-01-11 09:00', null)] };
  expect(getPaycheck(data, '2027-01-13 09:00').runningPay.grossCents).toBe(48_000);
});

test('earnings are zero while the clock is before the start', () => {
  const data = { shifts: [buildTestShift('2027-01-11 09:00', null)] };
  expect(getPaycheck(data, '2027-01-11 07:00').runningPay.grossCents).toBe(0);
});

test('all-time totals include the running shift', () => {
  const shifts = [...buildDayShifts(['2025-06-02']), buildTestShift('2027-01-11 09:00', null)];
  expect(
    selectAllTimeTotals(buildState({ shifts }), parseLocalTime('2027-01-11 10:00')),
  ).toMatchObject({ grossCents: 18_000, paidSeconds: 9 * HOUR });
});

describe('tax year', () => {
  const december = { startDate: '2026-12-14', endDate: '2026-12-27' };
  function getTaxContext(paydayOffsetDays) {
    const state = buildState({
      shifts: buildDayShifts(['2026-12-01']),
      payRules: { anchorDate: december.startDate, paydayOffsetDays },
    });
    return selectPaycheckContext(state, december).taxContext;
  }

  test('a December period paid in January uses the new year and starts its year-to-date', () => {
    expect(getTaxContext(5)).toMatchObject({
      taxTable: { year: 2027 },
      yearToDateFicaWagesCents: 0,
    });
  });

  test('without a payday it is the year of the last day', () => {
    expect(getTaxContext(null)).toMatchObject({
      taxTable: { year: 2026 },
      yearToDateFicaWagesCents: 16_000,
    });
  });
});

test.each([
  ['2027-01-22 23:00', ['2027-01-04']],
  ['2027-01-23 00:00', []],
])('on %s the periods awaiting a payday of Jan 22 are %j', (now, expectedStartDates) => {
  const state = buildState({
    shifts: buildDayShifts(FIRST_WEEK),
    payRules: { paydayOffsetDays: 5 },
  });
  const periods = selectPeriodsAwaitingPayday(state, parseLocalTime(now));
  expect(periods.map(period => period.startDate)).toEqual(expectedStartDates);
});

test('weekly subtotals are cut to the period', () => {
  const payRules = { workweekStartDay: 0 };
  const shifts = buildDayShifts([...FIRST_WEEK, '2027-01-17'], '18:00');
  const { shiftPays, period } = getPaycheck({ shifts, payRules }, '2027-01-17 20:00');
  expect(groupByWorkweek(shiftPays, period, payRules)).toMatchObject([
    { startDate: '2027-01-04', endDate: '2027-01-09', totals: { grossCents: 95_000 } },
    { startDate: '2027-01-17', endDate: '2027-01-17', totals: { grossCents: 18_000 } },
  ]);
});

test("a scheduled shift's expected gross counts the week's earlier scheduled shifts", () => {
  const shifts = buildDayShifts(FIRST_WEEK, '18:00', { state: 'scheduled' });
  const now = parseLocalTime('2027-01-03 12:00');
  expect(calculateDraftPay(shifts[4], buildAppData({ shifts }), now).grossCents).toBe(23_000);
});
