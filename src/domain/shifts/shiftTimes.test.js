import { DENVER, HOUR, parseLocalTime } from '../../../test/builders';
import { changeEndDate, changeEndTime, changeStartDate, changeStartTime } from './shiftTimes';

const SECOND_0130 = Date.parse('2026-11-01T08:30:00Z') / 1000;

function buildTimes(start, end) {
  return { start: parseLocalTime(start), end: parseLocalTime(end), isEndDatePicked: false };
}

const dayShift = buildTimes('2027-01-14 09:00', '2027-01-14 17:00');

test('an end time before the start time moves the end to the next day', () => {
  expect(changeEndTime(dayShift, '02:00', DENVER).end).toBe(parseLocalTime('2027-01-15 02:00'));
});

test('an end time equal to the start time moves the end to the next day', () => {
  expect(changeEndTime(dayShift, '09:00', DENVER).end).toBe(parseLocalTime('2027-01-15 09:00'));
});

test('an earlier start time moves a derived end back to the start date', () => {
  const nightShift = buildTimes('2027-01-14 22:00', '2027-01-15 13:15');
  expect(changeStartTime(nightShift, '00:30', DENVER)).toEqual(
    buildTimes('2027-01-14 00:30', '2027-01-14 13:15'),
  );
});

test('a picked end date is no longer derived', () => {
  const times = changeEndDate(dayShift, '2027-01-14', DENVER);
  expect(changeEndTime(times, '02:00', DENVER).end).toBe(parseLocalTime('2027-01-14 02:00'));
});

test('changing the start date moves the end date with it, at the same wall-clock time', () => {
  const nightShift = buildTimes('2026-03-01 22:00', '2026-03-02 06:00');
  expect(changeStartDate(nightShift, '2026-03-07', DENVER)).toEqual(
    buildTimes('2026-03-07 22:00', '2026-03-08 06:00'),
  );
});

test('changing the start time keeps the seconds of the end', () => {
  const times = buildTimes('2027-01-14 09:00:12', '2027-01-14 17:00:47');
  expect(changeStartTime(times, '08:00', DENVER).end).toBe(times.end);
});

test('confirming the same start time keeps its DST occurrence', () => {
  const times = { start: SECOND_0130, end: SECOND_0130 + HOUR, isEndDatePicked: false };
  expect(changeStartTime(times, '01:30', DENVER)).toEqual(times);
});

test('an end within the repeated hour follows a start in its second occurrence', () => {
  const times = { start: SECOND_0130, end: SECOND_0130 + HOUR, isEndDatePicked: false };
  expect(changeEndTime(times, '01:45', DENVER).end).toBe(SECOND_0130 + 15 * 60);
});
