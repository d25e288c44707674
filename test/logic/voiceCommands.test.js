import { listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { selectRunningShift } from '../../src/store/selectors/shiftSelectors';
import { buildTestShift, DAY, HOUR, MINUTE, parseLocalTime } from '../builders';
import { createTestDevice, launchStore, startTestStore } from '../startTestStore';

// No test advances these timers: JavaScript timers do not fire while the app is closed.
jest.useFakeTimers();

const completedShift = buildTestShift('2027-01-13 09:00', '2027-01-13 17:00');
const runningShift = buildTestShift('2027-01-14 06:30', null);
const shiftOnBreak = { ...runningShift, breaks: [{ start: runningShift.start + HOUR, end: null }] };
const forgottenShift = buildTestShift('2027-01-12 06:30', null);
const overlappingShift = buildTestShift('2027-01-14 08:00', '2027-01-14 12:00');
const takeHome = { displayMode: 'net' };

function listShifts(app) {
  return listAllShifts(app.getState().shiftsByMonth);
}

describe('replies at 9:00 AM', () => {
  test.each([
    ['startShift', {}, 'Shift started at 9:00 AM.'],
    ['startShift', { shifts: [runningShift] }, 'A shift is already running'],
    [
      'startShift',
      { shifts: [shiftOnBreak] },
      'A shift is already running, and you’re on a break. Open Paydial to end the break.',
    ],
    ['startShift', { payRates: [] }, 'Open Paydial and set your pay rate first.'],
    [
      'startShift',
      { shifts: [overlappingShift] },
      'You already logged a shift for this time. Open Paydial to check it.',
    ],
    [
      'endShift',
      { shifts: [runningShift] },
      'Shift ended. You worked 2 hours and 30 minutes. You’ve earned $50.00.',
    ],
    [
      'endShift',
      { shifts: [runningShift], taxSettings: takeHome },
      'Shift ended. You worked 2 hours and 30 minutes. Your take-home estimate is $44.65.',
    ],
    [
      'endShift',
      { shifts: [shiftOnBreak] },
      'Shift ended. You worked 1 hour, not counting breaks. You’ve earned $20.00.',
    ],
    ['endShift', {}, 'No shift is running.'],
    [
      'endShift',
      { shifts: [forgottenShift] },
      'Your shift has been running for more than 24 hours. Open Paydial to say when you finished.',
    ],
    [
      'endShift',
      { shifts: [buildTestShift('2027-01-14 10:00', null)] },
      'Your phone’s clock is earlier than the start of your shift. Open Paydial to say when you finished.',
    ],
    [
      'endShift',
      { shifts: [runningShift, overlappingShift] },
      'This shift overlaps another one, so it’s still running. Open Paydial to fix the times.',
    ],
    ['getEarnings', { shifts: [completedShift] }, 'You’ve earned $160.00 so far this pay period.'],
    [
      'getEarnings',
      { shifts: [completedShift], taxSettings: takeHome },
      'Your take-home estimate is $141.68 so far this pay period.',
    ],
    [
      'getEarnings',
      { shifts: [completedShift, runningShift] },
      'You’ve earned $50.00 this shift, and $210.00 this pay period.',
    ],
    [
      'getEarnings',
      { shifts: [shiftOnBreak] },
      'You’re on a break. You’ve earned $20.00 this shift, and $20.00 this pay period.',
    ],
    ['takeVacation', {}, 'Paydial can’t do that. Try updating the app.'],
  ])('%# %s', async (type, data, expectedReply) => {
    const app = await startTestStore({ data });
    expect(await app.systemBridge.sendCommand({ type })).toBe(expectedReply);
  });
});

test("the reply uses the device's zone and clock format at the time of the command", async () => {
  const app = await startTestStore();
  app.clock.setTimeZone('Europe/Berlin');
  app.clock.setUses24HourClock(true);
  expect(await app.systemBridge.sendCommand({ type: 'startShift' })).toBe(
    'Shift started at 17:00.',
  );
});

test('a cold start stamps the shift with the time of the request', async () => {
  const device = createTestDevice();
  const reply = device.systemBridge.sendCommand({ type: 'startShift' });
  device.clock.advance(6);
  const app = await launchStore(device);
  await reply;
  expect(selectRunningShift(app.getState()).start).toBe(parseLocalTime('2027-01-14 09:00'));
});

test('the snapshot and the 16 h notice are in place before the reply', async () => {
  const app = await startTestStore();
  await app.systemBridge.sendCommand({ type: 'startShift' });
  expect(app.systemBridge.getSnapshot().state).toBe('running');
  expect(app.notifications.getScheduled()).toHaveLength(1);
});

test('a command replayed after a relaunch has no effect', async () => {
  const command = { commandId: 'replayed', type: 'startShift' };
  const firstLaunch = await startTestStore();
  await firstLaunch.systemBridge.sendCommand(command);
  await firstLaunch.actions.endShift();
  const app = await launchStore(firstLaunch);
  expect(await app.systemBridge.sendCommand(command)).toBe('Paydial already handled that request.');
  expect(listShifts(app)).toMatchObject([{ state: 'completed' }]);
});

test('a voice command and a tap at once start one shift', async () => {
  const app = await startTestStore();
  await Promise.all([
    app.systemBridge.sendCommand({ type: 'startShift' }),
    app.actions.startShift(),
  ]);
  expect(listShifts(app)).toHaveLength(1);
});

test('an End from a stale widget does not end a different shift', async () => {
  const app = await startTestStore({ data: { shifts: [runningShift] } });
  await app.systemBridge.sendCommand({
    type: 'endShift',
    source: 'widget',
    expectedShiftId: 'old',
  });
  expect(selectRunningShift(app.getState())).toEqual(runningShift);
});

test('a failed write is reported and starts nothing', async () => {
  const app = await startTestStore();
  app.repository.setWriteFailure(true);
  expect(await app.systemBridge.sendCommand({ type: 'startShift' })).toMatch(/couldn’t save/);
  expect(listShifts(app)).toEqual([]);
});

test('unreadable shifts are reported instead of $0.00', async () => {
  const device = createTestDevice({ data: { shifts: [completedShift] } });
  device.repository.setUnreadableEntities(['shiftsByMonth']);
  const app = await launchStore(device);
  expect(await app.systemBridge.sendCommand({ type: 'getEarnings' })).toMatch(/couldn’t read/);
});

test('a command that throws is answered, and the next one is processed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const app = await startTestStore();
  jest.spyOn(app.clock, 'getTimeZone').mockImplementationOnce(() => {
    throw new Error('Simulated defect');
  });
  expect(await app.systemBridge.sendCommand({ type: 'startShift' })).toMatch(/couldn’t save/);
  expect(await app.systemBridge.sendCommand({ type: 'startShift' })).toMatch(/Shift started/);
});

test.each([
  ['shortcut', true],
  ['widget', false],
])('a command from a %s sets hasUsedShortcut to %s', async (source, expectedValue) => {
  const app = await startTestStore();
  await app.systemBridge.sendCommand({ type: 'startShift', source });
  expect(app.getState().deviceState.hasUsedShortcut).toBe(expectedValue);
});

describe('a Start older than 5 minutes', () => {
  const requestedAt = parseLocalTime('2027-01-14 09:00') - 5 * MINUTE - 1;

  async function startWithStaleStart() {
    const app = await startTestStore();
    await app.systemBridge.sendCommand({ commandId: 'stale', type: 'startShift', requestedAt });
    return launchStore(app);
  }

  test('is kept for the app to ask about, not applied', async () => {
    const app = await startWithStaleStart();
    expect(app.getState().deviceState.staleCommands).toMatchObject([{ commandId: 'stale' }]);
    expect(listShifts(app)).toEqual([]);
  });

  test('starts the shift at the time of the request once confirmed', async () => {
    const app = await startWithStaleStart();
    await app.actions.resolveStaleCommand('stale', true);
    expect(listShifts(app)).toMatchObject([{ state: 'running', start: requestedAt }]);
  });

  test('is dropped when declined', async () => {
    const app = await startWithStaleStart();
    await app.actions.resolveStaleCommand('stale', false);
    expect([app.getState().deviceState.staleCommands, listShifts(app)]).toEqual([[], []]);
  });

  test('keeps a later End waiting, so that both can be confirmed days later', async () => {
    const app = await startWithStaleStart();
    app.clock.setNow(requestedAt + 8 * HOUR);
    await app.systemBridge.sendCommand({ commandId: 'end', type: 'endShift' });
    app.clock.advance(3 * DAY);
    await app.actions.resolveStaleCommand('stale', true);
    await app.actions.resolveStaleCommand('end', true);
    expect(listShifts(app)).toMatchObject([{ start: requestedAt, end: requestedAt + 8 * HOUR }]);
  });
});
