import { buildAppData, buildTestShift, DENVER, parseLocalTime } from '../../../test/builders';
import { suggestShift } from './suggestShift';

const nightShift = buildTestShift('2027-01-02 22:00:31', '2027-01-03 06:00:09', {
  breakMinutes: 30,
  rateOverrideCents: 3000,
  note: 'Holiday',
});

function suggestTestShift(state, shifts) {
  const data = { ...buildAppData({ shifts }), timeZone: DENVER };
  return suggestShift(state, data, parseLocalTime('2027-01-14 05:00'));
}

function buildTimes(start, end) {
  return { start: parseLocalTime(start), end: parseLocalTime(end) };
}

test("a past shift takes the latest finished occurrence of the last shift's times", () => {
  expect(suggestTestShift('completed', [nightShift])).toMatchObject(
    buildTimes('2027-01-12 22:00', '2027-01-13 06:00'),
  );
});

test('a scheduled shift takes their next occurrence', () => {
  expect(suggestTestShift('scheduled', [nightShift])).toMatchObject(
    buildTimes('2027-01-14 22:00', '2027-01-15 06:00'),
  );
});

test('nothing but the times is copied', () => {
  expect(suggestTestShift('completed', [nightShift])).toMatchObject({
    breakMinutes: 0,
    rateOverrideCents: null,
    note: '',
  });
});

test('a date that already has the shift is passed over', () => {
  const shifts = [buildTestShift('2027-01-13 08:00', '2027-01-13 16:00')];
  expect(suggestTestShift('completed', shifts)).toMatchObject(
    buildTimes('2027-01-12 08:00', '2027-01-12 16:00'),
  );
});

test('without a last shift the times are 9 to 5', () => {
  expect(suggestTestShift('scheduled', [])).toMatchObject(
    buildTimes('2027-01-14 09:00', '2027-01-14 17:00'),
  );
});
