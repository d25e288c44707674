import { selectRunningShift } from '../../src/store/selectors/shiftSelectors';
import { buildTestShift, DAY, HOUR, parseLocalTime } from '../builders';
import { startTestStore } from '../startTestStore';

function buildScheduledShift(start) {
  return buildTestShift(start, start + 8 * HOUR, { state: 'scheduled', reminderAt: start - HOUR });
}

const shift = buildScheduledShift(parseLocalTime('2027-01-14 11:00'));

function startWithReminder(notifications) {
  return startTestStore({ data: { shifts: [shift] }, notifications });
}

async function getTriggers(app) {
  await app.waitForSynchronization();
  return app.notifications.getScheduled();
}

test('a scheduled shift has a trigger at reminderAt', async () => {
  expect(await getTriggers(await startWithReminder())).toEqual([
    {
      id: `reminder-${shift.id}`,
      triggerAt: shift.reminderAt,
      title: 'Your shift starts today at 11:00 AM',
      body: '11:00 AM – 7:00 PM',
      startShiftId: shift.id,
    },
  ]);
});

test('moving the shift moves its trigger under the same id', async () => {
  const app = await startWithReminder();
  await app.actions.updateShift(shift.id, { start: shift.start + HOUR });
  expect(await getTriggers(app)).toMatchObject([
    { id: `reminder-${shift.id}`, triggerAt: shift.reminderAt + HOUR },
  ]);
});

test.each([
  ['deleting', actions => actions.deleteShift(shift.id)],
  ['skipping', actions => actions.updateShift(shift.id, { state: 'skipped' })],
  ['turning off', actions => actions.updateShift(shift.id, { reminderLeadMinutes: null })],
  [
    'moving it into the past',
    actions => actions.updateShift(shift.id, { reminderLeadMinutes: 180 }),
  ],
  ['erasing all data', actions => actions.eraseAllData()],
])('%s cancels the trigger', async (_name, runAction) => {
  const app = await startWithReminder();
  await runAction(app.actions);
  expect(await getTriggers(app)).toEqual([]);
});

test('undoing a delete restores the trigger', async () => {
  const app = await startWithReminder();
  await app.actions.deleteShift(shift.id);
  await app.waitForSynchronization();
  await app.actions.restoreShift(shift);
  expect(await getTriggers(app)).toMatchObject([{ triggerAt: shift.reminderAt }]);
});

test.each([
  ['a tap', app => app.actions.startShift()],
  ['a voice command', app => app.systemBridge.sendCommand({ type: 'startShift' })],
  ['the reminder', app => app.notifications.pressStartShift(shift.id)],
])('Start by %s replaces the reminder with "Still working?" at 16 h', async (_name, start) => {
  const app = await startWithReminder();
  await start(app);
  expect(await getTriggers(app)).toMatchObject([
    { title: 'Still working?', triggerAt: app.clock.getNow() + 16 * HOUR },
  ]);
});

test('End cancels "Still working?"', async () => {
  const app = await startTestStore();
  await app.actions.startShift();
  await app.waitForSynchronization();
  await app.actions.endShift();
  expect(await getTriggers(app)).toEqual([]);
});

test('only the nearest 40 reminders are pending, and later ones follow on foreground', async () => {
  const shifts = Array.from({ length: 70 }, (_, index) =>
    buildScheduledShift(shift.start + index * DAY),
  );
  const app = await startTestStore({ data: { shifts } });
  app.clock.advance(10 * DAY);
  await app.actions.refreshDeviceState();
  const triggerInstants = (await getTriggers(app)).map(trigger => trigger.triggerAt);
  expect(triggerInstants).toEqual(shifts.slice(10, 50).map(({ reminderAt }) => reminderAt));
});

test('a zone change rewords the reminder', async () => {
  const app = await startWithReminder();
  app.clock.setTimeZone('America/New_York');
  await app.actions.refreshDeviceState();
  expect(await getTriggers(app)).toMatchObject([{ title: 'Your shift starts today at 1:00 PM' }]);
});

test('granting permission in the system settings schedules the reminder', async () => {
  const app = await startWithReminder({ permission: 'denied' });
  app.notifications.setStatus({ permission: 'granted' });
  await app.actions.refreshDeviceState();
  expect(await getTriggers(app)).toHaveLength(1);
});

test('a notification service that never answers does not block Start or End', async () => {
  const app = await startTestStore();
  app.notifications.getScheduledIds = () => new Promise(() => {});
  await app.actions.startShift();
  await app.actions.endShift();
  expect(selectRunningShift(app.getState())).toBeUndefined();
});
