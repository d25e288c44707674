import fc from 'fast-check';
import { buildTestShift, HOUR, parseLocalTime } from './builders';

export const PROPERTY_OPTIONS = { seed: 20270114, numRuns: 100 };

const timeOfDay = fc.constantFrom('00:00', '01:30', '02:30', '06:00', '18:15', '22:00');

/** The fields of `PayRules` that affect gross pay, and the frequency. */
export const payRulesArbitrary = fc
  .record({
    frequency: fc.constantFrom('weekly', 'biweekly', 'semimonthly', 'monthly'),
    workweekStartDay: fc.integer({ min: 0, max: 6 }),
    otDailyHours: fc.constantFrom(null, 4, 8, 10.25),
    otWeeklyHours: fc.constantFrom(12, 37.5, 40),
    otMultiplier: fc.constantFrom(1, 1.33, 1.5, 2),
    nightStart: timeOfDay,
    nightEnd: timeOfDay,
    nightMode: fc.constantFrom('flat', 'percent'),
    nightValue: fc.constantFrom(0, 7, 75),
  })
  .map(rules =>
    rules.nightStart === rules.nightEnd ? { ...rules, nightStart: null, nightEnd: null } : rules,
  );

/** A few days before each of 2026's DST transitions, and before a new year. */
const firstStartArbitrary = fc
  .constantFrom('2026-03-04 00:00', '2026-10-28 00:00', '2026-12-28 00:00')
  .map(localTime => parseLocalTime(localTime));

const shiftShapeArbitrary = fc.record({
  gapSeconds: fc.integer({ min: 60, max: 30 * HOUR }),
  durationSeconds: fc.integer({ min: HOUR, max: 24 * HOUR }),
  breakMinutes: fc.constantFrom(0, 15, 60),
  rateOverrideCents: fc.option(fc.integer({ min: 1, max: 999_999 })),
  note: fc.oneof(fc.string({ unit: 'grapheme' }), fc.constant('Café ☕️\r\n"late", =1+1')),
});

/** Completed shifts that do not overlap, oldest first. */
export const completedShiftsArbitrary = fc
  .tuple(firstStartArbitrary, fc.array(shiftShapeArbitrary, { minLength: 1, maxLength: 10 }))
  .map(([firstStart, shapes]) => {
    let end = firstStart;
    return shapes.map(({ gapSeconds, durationSeconds, ...fields }) => {
      const start = end + gapSeconds;
      end = start + durationSeconds;
      return buildTestShift(start, end, fields);
    });
  });
