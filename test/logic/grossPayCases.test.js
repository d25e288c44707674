import { sortPayRates } from '../../src/domain/entities/payRate';
import {
  selectCompletedShiftPay,
  selectCompletedShiftsByPeriod,
  selectPeriodPay,
} from '../../src/store/selectors/periodSelectors';
import { buildAppData, buildTestShift } from '../builders';
import grossPayCases from '../fixtures/grossPayCases.json';

test.each(grossPayCases.map(testCase => [testCase.name, testCase]))('%s', (_name, testCase) => {
  const shifts = testCase.shifts.map(({ start, end, ...fields }) =>
    buildTestShift(Date.parse(start) / 1000, Date.parse(end) / 1000, fields),
  );
  const { payRules, payRates, expected } = testCase;
  const data = buildAppData({ shifts, payRules, payRates: sortPayRates(payRates) });

  const periods = selectCompletedShiftsByPeriod(data)
    .map(({ period }) => ({
      ...period,
      grossCents: selectPeriodPay(data, period).totals.grossCents,
    }))
    .reverse();

  expect(shifts.map(shift => selectCompletedShiftPay(data, shift))).toMatchObject(expected.shifts);
  expect(periods).toEqual(expected.periods);
});
