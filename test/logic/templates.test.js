import { listOccurrences } from '../../src/domain/schedule/templateShifts';
import { getLocalDate, getLocalTime } from '../../src/domain/time/zonedTime';
import { selectScheduledShifts } from '../../src/store/selectors/shiftSelectors';
import { buildTemplate, DAY, DENVER, HOUR, parseLocalTime } from '../builders';
import { startTestStore } from '../startTestStore';

const template = buildTemplate();

async function startWithGeneratedShifts(now) {
  const app = await startTestStore({ now, data: { templates: [template] } });
  await app.actions.generateShifts(template.id);
  return app;
}

function listScheduled(app) {
  return selectScheduledShifts(app.getState());
}

test.each(['2026-03-02', '2026-10-26', '2027-01-11'])(
  'Mon/Wed/Fri has 12 occurrences at every hour of the week of %s',
  date => {
    const counts = Array.from({ length: 7 * 24 }, (_, hourIndex) => {
      const now = parseLocalTime(date) + hourIndex * HOUR;
      return listOccurrences(template, { now, timeZone: DENVER, createId: () => 'id' }).length;
    });
    expect(new Set(counts)).toEqual(new Set([12]));
  },
);

test('a 07:00 template keeps its wall-clock time across DST', async () => {
  const app = await startWithGeneratedShifts('2026-03-02 12:00');
  const starts = listScheduled(app).map(shift => new Date(shift.start * 1000).toISOString());
  expect(starts.slice(1, 3)).toEqual(['2026-03-06T14:00:00.000Z', '2026-03-09T13:00:00.000Z']);
});

test('generating a week later adds only the new dates', async () => {
  const app = await startWithGeneratedShifts();
  app.clock.advance(7 * DAY);
  expect((await app.actions.generateShifts(template.id)).value).toEqual({
    addedCount: 3,
    existingCount: 9,
  });
});

test('a skipped shift is not generated again', async () => {
  const app = await startWithGeneratedShifts();
  await app.actions.updateShift(listScheduled(app)[0].id, { state: 'skipped' });
  expect((await app.actions.generateShifts(template.id)).value.addedCount).toBe(0);
});

test('a shift moved to another day is not generated again', async () => {
  const app = await startWithGeneratedShifts();
  const { id, start, end } = listScheduled(app)[0];
  await app.actions.updateShift(id, { start: start + DAY, end: end + DAY });
  expect((await app.actions.generateShifts(template.id)).value.addedCount).toBe(0);
});

test('a paused template generates nothing', async () => {
  const app = await startTestStore({ data: { templates: [{ ...template, active: false }] } });
  expect((await app.actions.generateShifts(template.id)).value.addedCount).toBe(0);
});

test('updating moves upcoming shifts and leaves passed ones', async () => {
  const app = await startWithGeneratedShifts();
  app.clock.advance(2 * DAY);
  await app.actions.saveTemplate({ ...template, startTime: '08:00' }, 'update');
  const startTimes = listScheduled(app).map(shift => getLocalTime(shift.start, DENVER));
  expect(startTimes).toEqual(['07:00', ...Array(11).fill('08:00')]);
});

test('updating follows a change of weekdays', async () => {
  const app = await startWithGeneratedShifts();
  await app.actions.saveTemplate({ ...template, weekdays: [2] }, 'update');
  expect(listScheduled(app).map(shift => getLocalDate(shift.start, DENVER))).toEqual([
    '2027-01-19',
    '2027-01-26',
    '2027-02-02',
    '2027-02-09',
  ]);
});

test.each([
  ['keep', 12],
  ['remove', 1],
])('deleting with the policy "%s" leaves %i shifts', async (policy, expectedCount) => {
  const app = await startWithGeneratedShifts();
  app.clock.advance(2 * DAY);
  await app.actions.deleteTemplate(template.id, policy);
  expect(listScheduled(app)).toHaveLength(expectedCount);
});

test('updating leaves a shift that the user moved', async () => {
  const app = await startWithGeneratedShifts();
  const { id, start, end } = listScheduled(app)[0];
  await app.actions.updateShift(id, { start: start + DAY, end: end + DAY });
  await app.actions.saveTemplate({ ...template, startTime: '08:00' }, 'update');
  expect(listScheduled(app)[0]).toMatchObject({ id, start: start + DAY });
});

test('updating moves no shift into the past', async () => {
  const app = await startWithGeneratedShifts('2027-01-15 06:30');
  await app.actions.saveTemplate({ ...template, startTime: '06:00' }, 'update');
  expect(listScheduled(app)[0].start).toBe(parseLocalTime('2027-01-15 07:00'));
});
