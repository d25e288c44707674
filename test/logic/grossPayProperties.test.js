import fc from 'fast-check';
import moment from 'moment-timezone';
import { calculateShiftPays } from '../../src/domain/pay/periodPay';
import { sumBy } from '../../src/domain/sumBy';
import { selectCurrentPaycheck } from '../../src/store/selectors/paycheckSelectors';
import {
  selectCompletedShiftPay,
  selectCompletedTotals,
} from '../../src/store/selectors/periodSelectors';
import { completedShiftsArbitrary, payRulesArbitrary, PROPERTY_OPTIONS } from '../arbitraries';
import { buildAppData, buildTestShift, DENVER, HOUR } from '../builders';

const historyArbitrary = fc.record({
  shifts: completedShiftsArbitrary,
  payRules: payRulesArbitrary,
});

function calculateAll({ shifts, payRules }) {
  return calculateShiftPays(shifts, 0, buildAppData({ payRules }));
}

/** The history with its last shift running instead of completed. */
function buildRunningState({ shifts, payRules }) {
  const runningShift = { ...shifts.at(-1), state: 'running', end: null, breakMinutes: 0 };
  const data = buildAppData({ shifts: [...shifts.slice(0, -1), runningShift], payRules });
  return { ...data, timeZone: DENVER };
}

function getLiveGross(state, now) {
  return selectCurrentPaycheck(state, now).runningPay.grossCents;
}

test('segment amounts sum to the exact pay, rounded once', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      const { otMultiplier, nightMode, nightValue } = history.payRules;
      for (const pay of calculateAll(history)) {
        const differential = nightMode === 'flat' ? nightValue : (pay.rateCents * nightValue) / 100;
        const weightedSeconds = pay.paidSeconds + pay.overtimeSeconds * (otMultiplier - 1);
        const exactCents =
          (pay.rateCents * weightedSeconds + differential * pay.nightSeconds) / HOUR;

        expect(sumBy(pay.segments, segment => segment.amountCents)).toBe(pay.grossCents);
        expect(Math.abs(pay.grossCents - exactCents)).toBeLessThanOrEqual(0.500001);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('segment seconds sum to the duration less the break', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      for (const { shift, segments } of calculateAll(history)) {
        const expectedSeconds = shift.end - shift.start - shift.breakMinutes * 60;
        expect(sumBy(segments, segment => segment.seconds)).toBe(expectedSeconds);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('the order of the input shifts is irrelevant', () => {
  const shuffledHistoryArbitrary = historyArbitrary.chain(history =>
    fc.tuple(
      fc.constant(history),
      fc.shuffledSubarray(history.shifts, { minLength: history.shifts.length }),
    ),
  );
  fc.assert(
    fc.property(shuffledHistoryArbitrary, ([history, shifts]) => {
      expect(calculateAll({ ...history, shifts })).toEqual(calculateAll(history));
    }),
    PROPERTY_OPTIONS,
  );
});

test('totals calculated period by period equal those of one pass over the history', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      const expectedCents = sumBy(calculateAll(history), pay => pay.grossCents);
      expect(selectCompletedTotals(buildAppData(history)).grossCents).toBe(expectedCents);
    }),
    PROPERTY_OPTIONS,
  );
});

test('live earnings never decrease', () => {
  const offset = fc.integer({ min: -HOUR, max: 26 * HOUR });
  fc.assert(
    fc.property(historyArbitrary, offset, fc.nat(HOUR), (history, offsetSeconds, stepSeconds) => {
      const state = buildRunningState(history);
      const now = history.shifts.at(-1).start + offsetSeconds;
      expect(getLiveGross(state, now + stepSeconds)).toBeGreaterThanOrEqual(
        getLiveGross(state, now),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the last live figure equals the completed one when there is no break', () => {
  fc.assert(
    fc.property(historyArbitrary, ({ shifts, payRules }) => {
      const lastShift = { ...shifts.at(-1), breakMinutes: 0 };
      const data = buildAppData({ shifts: [...shifts.slice(0, -1), lastShift], payRules });

      expect(getLiveGross(buildRunningState({ shifts, payRules }), lastShift.end)).toBe(
        selectCompletedShiftPay(data, lastShift).grossCents,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('night time across DST equals a count of the quarter hours on the wall clock', () => {
  const QUARTER_HOUR = 900;
  const startArbitrary = fc
    .tuple(fc.constantFrom('2026-03-07 12:00', '2026-10-31 12:00'), fc.nat(70))
    .map(([time, index]) => moment.tz(time, DENVER).unix() + index * QUARTER_HOUR);
  const rulesArbitrary = payRulesArbitrary.filter(rules => rules.nightStart !== null);
  fc.assert(
    fc.property(startArbitrary, rulesArbitrary, (start, payRules) => {
      const { nightStart, nightEnd } = payRules;
      const nightTimes = Array.from({ length: 64 }, (_, index) =>
        moment.tz((start + index * QUARTER_HOUR) * 1000, DENVER).format('HH:mm'),
      ).filter(time =>
        nightStart < nightEnd
          ? time >= nightStart && time < nightEnd
          : time >= nightStart || time < nightEnd,
      );

      const [pay] = calculateAll({ shifts: [buildTestShift(start, start + 16 * HOUR)], payRules });

      expect(pay.nightSeconds).toBe(nightTimes.length * QUARTER_HOUR);
    }),
    PROPERTY_OPTIONS,
  );
});
