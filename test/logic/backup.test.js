import fc from 'fast-check';
import { listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { parseBackup } from '../../src/domain/transfer/backup';
import { selectAllTimeTotals } from '../../src/store/selectors/paycheckSelectors';
import { completedShiftsArbitrary, payRulesArbitrary, PROPERTY_OPTIONS } from '../arbitraries';
import { buildAppData, buildTemplate, buildTestShift } from '../builders';
import backupFile from '../fixtures/backupVersion1.json';
import { launchStore, startTestStore } from '../startTestStore';

const backupText = JSON.stringify(backupFile);

async function restoreText(app, text) {
  app.files.setPickedFile(text);
  const picked = await app.actions.pickBackup();
  return picked.ok ? app.actions.restoreBackup(picked.value) : picked;
}

async function createBackupText(app) {
  await app.actions.shareBackup();
  return app.files.getCachedFiles().at(-1).contents;
}

function getUserData(app) {
  const { deviceState: _deviceState, ...userData } = app.repository.getStoredData();
  return { ...userData, totals: selectAllTimeTotals(app.getState(), app.clock.getNow()) };
}

function reverseKeys(_key, value) {
  const isObject = value !== null && typeof value === 'object' && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

test('back up, erase and restore gives identical data and totals', async () => {
  await fc.assert(
    fc.asyncProperty(completedShiftsArbitrary, payRulesArbitrary, async (shifts, payRules) => {
      const runningShift = buildTestShift('2027-03-14 06:00', null, { note: 'Line 1\nLine 2 🎉' });
      const data = { shifts: [...shifts, runningShift], payRules, templates: [buildTemplate()] };
      const app = await startTestStore({ now: '2027-03-14 09:00', data });
      const expectedData = getUserData(app);

      const text = await createBackupText(app);
      await app.actions.eraseAllData();
      await restoreText(app, text);

      expect(getUserData(await launchStore(app))).toEqual(expectedData);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 20 },
  );
});

test('the version 1 fixture opens whole', async () => {
  const app = await startTestStore();
  await restoreText(app, backupText);
  expect(JSON.parse(await createBackupText(app))).toMatchObject({
    ...backupFile,
    createdAt: app.clock.getNow(),
  });
});

test('a restore rebuilds the reminders and the snapshot', async () => {
  const app = await startTestStore();
  await restoreText(app, backupText);
  await app.waitForSynchronization();
  expect(app.systemBridge.getSnapshot().state).toBe('running');
  expect(app.notifications.getScheduled()).toHaveLength(2);
});

test.each([
  ['a byte order mark', `\uFEFF${backupText}`],
  ['CRLF and indentation', JSON.stringify(backupFile, null, '\t').replaceAll('\n', '\r\n')],
  ['reordered keys', JSON.stringify(backupFile, reverseKeys)],
  ['reordered shifts', JSON.stringify({ ...backupFile, shifts: backupFile.shifts.toReversed() })],
])('a backup re-saved with %s restores identically', (_name, text) => {
  expect(parseBackup(text)).toEqual({ ok: true, value: parseBackup(backupText).value });
});

describe('a refused file changes nothing', () => {
  const [firstShift] = backupFile.shifts;
  const withShifts = (...shifts) => JSON.stringify({ ...backupFile, shifts });
  const running = { state: 'running', end: null };

  test.each([
    ['truncated', backupText.slice(0, 500), { code: 'backupTruncated' }],
    ['empty', '', { code: 'backupForeign' }],
    ['CSV', 'Start date,Gross\n2027-01-13,160.00', { code: 'backupForeign' }],
    ['foreign JSON', '{"version":1,"shifts":[]}', { code: 'backupForeign' }],
    ['newer', JSON.stringify({ ...backupFile, version: 2 }), { code: 'backupNewerVersion' }],
    [
      'bad field',
      withShifts({ ...firstShift, note: 7 }),
      { detail: expect.stringMatching(/^shifts\[0]\.note/) },
    ],
    [
      'long break',
      withShifts({ ...firstShift, breakMinutes: 600 }),
      { detail: 'shifts: a break does not fit its shift' },
    ],
    ['duplicate', withShifts(firstShift, firstShift), { detail: 'shifts: duplicate id' }],
    [
      'overlap',
      withShifts(firstShift, { ...firstShift, id: 'b' }),
      { detail: 'shifts: two completed shifts overlap' },
    ],
    [
      'two running',
      withShifts({ ...firstShift, ...running }, { ...firstShift, ...running, id: 'b' }),
      { detail: 'shifts: more than one shift is running' },
    ],
    [
      'recovery key of live data',
      JSON.stringify({ ...backupFile, recoveredValues: { payRates: '[]' } }),
      { code: 'backupInvalid' },
    ],
  ])('%s', async (_name, text, expectedError) => {
    const app = await startTestStore();
    expect((await restoreText(app, text)).error).toMatchObject(expectedError);
    expect(app.repository.getStoredData()).toEqual(buildAppData());
  });
});

test('a file above 50 MB is refused without being read', async () => {
  const app = await startTestStore();
  const readText = jest.fn();
  app.files.pickFile = async () => ({ sizeBytes: 50 * 1024 * 1024 + 1, readText });
  expect((await app.actions.pickBackup()).error.code).toBe('backupTooLarge');
  expect(readText).not.toHaveBeenCalled();
});

test('a failed restore keeps the current data', async () => {
  const shift = buildTestShift('2027-01-13 09:00', '2027-01-13 17:00');
  const app = await startTestStore({ data: { shifts: [shift] } });
  app.repository.setWriteFailure(true);
  expect((await restoreText(app, backupText)).error.code).toBe('writeFailed');
  expect(listAllShifts(app.getState().shiftsByMonth)).toEqual([shift]);
});

test.each([
  ['shared', true],
  ['cancelled', false],
  ['failed', false],
])('a %s backup records its date: %s', async (outcome, isRecorded) => {
  const app = await startTestStore();
  app.files.setShareOutcome(outcome);
  await app.actions.shareBackup();
  expect(app.getState().deviceState.lastBackupAt).toBe(isRecorded ? app.clock.getNow() : null);
});

test('no backup is made while part of the data is unreadable', async () => {
  const firstLaunch = await startTestStore();
  firstLaunch.repository.setUnreadableEntities(['templates']);
  const app = await launchStore(firstLaunch);
  expect((await app.actions.shareBackup()).error.code).toBe('readFailed');
});
