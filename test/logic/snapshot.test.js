import { readFileSync } from 'node:fs';
import path from 'node:path';
import fc from 'fast-check';
import { commandSchema } from '../../src/domain/entities/command';
import { selectCurrentPaycheck } from '../../src/store/selectors/paycheckSelectors';
import { completedShiftsArbitrary, payRulesArbitrary, PROPERTY_OPTIONS } from '../arbitraries';
import { buildTemplate, buildTestShift, HOUR, NIGHT_RULES, parseLocalTime } from '../builders';
import { createTestDevice, launchStore, startTestStore } from '../startTestStore';

const NINE_PM = '2027-01-14 21:00';
const runningShift = buildTestShift(NINE_PM, null, { id: 'running-shift' });
const nextShift = buildTestShift('2027-01-15 18:00', '2027-01-16 02:00', { state: 'scheduled' });

function readNativeFixture(fileName) {
  return JSON.parse(readFileSync(path.join(__dirname, '../fixtures/native', fileName), 'utf8'));
}

async function getSnapshot(now, data) {
  const app = await startTestStore({ now, data: { payRules: NIGHT_RULES, ...data } });
  return app.systemBridge.getSnapshot();
}

describe('the fixtures that the Swift and Kotlin tests decode', () => {
  const breaks = [{ start: runningShift.start + 2 * HOUR, end: null }];

  test.each([
    ['snapshotNeedsRate.json', NINE_PM, { payRates: [] }],
    ['snapshotIdle.json', NINE_PM, { shifts: [nextShift] }],
    ['snapshotRunning.json', NINE_PM, { shifts: [runningShift, nextShift] }],
    [
      'snapshotOnBreak.json',
      '2027-01-14 23:00',
      { shifts: [{ ...runningShift, breaks }, nextShift], taxSettings: { displayMode: 'net' } },
    ],
  ])('%s is what the app publishes', async (fileName, now, data) => {
    const snapshot = await getSnapshot(now, data);
    expect(snapshot).toEqual(readNativeFixture(fileName));
  });

  test('commands.json holds commands that the app accepts', () => {
    const commands = readNativeFixture('commands.json');
    expect(commands.map(command => commandSchema.parse(command))).toEqual(commands);
  });
});

test('$20 an hour from 21:00, with $2 more from 22:00, is $42.00 at 23:00', async () => {
  const { shift } = await getSnapshot(NINE_PM, { shifts: [runningShift] });
  expect(shift.steps.find(step => step.at === parseLocalTime('2027-01-14 23:00'))).toMatchObject({
    grossCents: 4200,
    hourlyRateCents: 2200,
    segmentType: 'night',
  });
});

test('a clock set back by years still gives one day of steps', async () => {
  const { shift } = await getSnapshot('2020-01-01 00:00', { shifts: [runningShift] });
  expect(shift.steps).toHaveLength(289);
});

test("each step equals the app's live figures at its instant", async () => {
  await fc.assert(
    fc.asyncProperty(completedShiftsArbitrary, payRulesArbitrary, async (shifts, payRules) => {
      const start = shifts.at(-1).end + HOUR;
      const device = createTestDevice({
        data: { shifts: [...shifts, buildTestShift(start, null)], payRules },
      });
      device.clock.setNow(start + 77);
      const app = await launchStore(device);
      const { steps } = app.systemBridge.getSnapshot().shift;

      const liveSteps = steps.map(({ at }) => {
        const { runningPay, totals, earnedNetCents } = selectCurrentPaycheck(app.getState(), at);
        return {
          at,
          grossCents: runningPay.grossCents,
          netCents: runningPay.netCents,
          periodGrossCents: totals.grossCents,
          periodNetCents: earnedNetCents,
          hourlyRateCents: runningPay.currentHourlyRateCents,
          segmentType: runningPay.currentType,
        };
      });
      expect(steps).toEqual(liveSteps);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 15 },
  );
});

test('every state-changing action republishes', async () => {
  const template = buildTemplate();
  const app = await startTestStore({ data: { templates: [template] } });
  const { actions } = app;
  const start = parseLocalTime('2027-01-13 09:00');
  const values = {};
  const calls = {
    startShift: () => [],
    startBreak: () => [],
    endBreak: () => [],
    endShift: () => [],
    reopenShift: () => [values.endShift.id],
    handleCommand: () => [{ commandId: 'end', type: 'endShift', requestedAt: app.clock.getNow() }],
    discardShift: () => [values.endShift.id],
    createShift: () => [{ state: 'completed', start, end: start + HOUR }],
    updateShift: () => [values.createShift.id, { breakMinutes: 10 }],
    deleteShift: () => [values.createShift.id],
    restoreShift: () => [values.deleteShift],
    savePayRates: () => [[{ hourlyRate: 2100, effectiveFrom: '2027-01-01' }]],
    deletePayRate: () => [values.savePayRates[0].id],
    generateShifts: () => [template.id],
    saveTemplate: () => [{ ...template, startTime: '08:00' }, 'update'],
    deleteTemplate: () => [template.id, 'remove'],
    updatePayRules: () => [{ frequency: 'weekly' }],
    updateTaxSettings: () => [{ displayMode: 'net' }],
    updatePreferences: () => [{ defaultReminderLeadMinutes: 30 }],
    savePreTaxDeduction: () => [{ name: 'Health', amountPerCheck: 100, reducesFica: true }],
    deletePreTaxDeduction: () => [values.savePreTaxDeduction.id],
    restoreBackup: () => [
      { createdAt: start, data: app.repository.getStoredData(), recoveredValues: {} },
    ],
    refreshDeviceState: () => [],
    eraseAllData: () => [],
  };

  const republishingNames = [];
  for (const [name, getArguments] of Object.entries(calls)) {
    const publishCount = app.systemBridge.getPublishCount();
    values[name] = (await actions[name](...getArguments()))?.value;
    await app.waitForSynchronization();
    if (app.systemBridge.getPublishCount() > publishCount) {
      republishingNames.push(name);
    }
  }

  expect(republishingNames).toEqual(Object.keys(calls));
});

test('a failed publish does not undo a saved shift', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const app = await startTestStore();
  app.systemBridge.publishSnapshot = () => Promise.reject(new Error('Simulated failure'));
  await app.actions.startShift();
  await app.waitForSynchronization();
  expect(app.repository.getStoredData().shiftsByMonth['2027-01']).toHaveLength(1);
});

test('unreadable data does not replace the last snapshot', async () => {
  const app = await startTestStore({ now: NINE_PM, data: { shifts: [runningShift] } });
  app.repository.setUnreadableEntities(['shiftsByMonth']);
  await launchStore(app);
  expect(app.systemBridge.getSnapshot().state).toBe('running');
});
