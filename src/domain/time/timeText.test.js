import { formatDuration, formatSpokenDuration, formatTimer } from './durationText';
import { formatDateRange, formatTimeOfDay } from './timeText';
import { resolveTimeZone, isKnownTimeZone } from './zonedTime';

test.each([
  ['00:30', '12:30 AM'],
  ['12:00', '12:00 PM'],
  ['13:15', '1:15 PM'],
])('%s is %s on a 12-hour clock', (time, expectedText) => {
  expect(formatTimeOfDay(time, false)).toBe(expectedText);
});

test.each([
  ['2027-01-04', '2027-01-17', 'Jan 4 – 17'],
  ['2026-12-21', '2027-01-03', 'Dec 21 – Jan 3'],
  ['2026-12-07', '2026-12-20', 'Dec 7 – 20, 2026'],
])('%s to %s is "%s" in 2027', (startDate, endDate, expectedText) => {
  expect(formatDateRange({ startDate, endDate }, '2027-01-14')).toBe(expectedText);
});

test.each([
  [0, '0h', '0:00:00', 'less than a minute'],
  [12, '12s', '0:00:12', 'less than a minute'],
  [3660, '1h 1m', '1:01:00', '1 hour and 1 minute'],
  [1904 * 3600, '1,904h', '1904:00:00', '1,904 hours'],
])('%i seconds are "%s", "%s" and "%s"', (seconds, ...expectedTexts) => {
  expect([formatDuration(seconds), formatTimer(seconds), formatSpokenDuration(seconds)]).toEqual(
    expectedTexts,
  );
});

test('a device zone that the zone data lacks resolves to a known zone', () => {
  expect(isKnownTimeZone(resolveTimeZone('GMT+05:00'))).toBe(true);
});
