import { listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { createAsyncStorageRepository } from '../../src/storage/asyncStorageRepository';
import { selectAllTimeTotals } from '../../src/store/selectors/paycheckSelectors';
import { DAY } from '../builders';
import { createFaultyStorage } from '../fakes/createFaultyStorage';
import storedEntries from '../fixtures/storedFormatVersion1.json';
import { createTestDevice, launchStore } from '../startTestStore';

const JANUARY_KEY = 'shifts:2027-01';
const januaryShifts = JSON.parse(storedEntries[JANUARY_KEY]);

async function launchOnEntries(entries, faults) {
  const storage = createFaultyStorage();
  await storage.setMany(entries);
  Object.assign(storage.faults, faults);
  const repository = createAsyncStorageRepository(storage);
  return { storage, app: await launchStore(createTestDevice({ repository })) };
}

function launchWithChangedEntries(changedEntries, faults) {
  return launchOnEntries({ ...storedEntries, ...changedEntries }, faults);
}

test('the version 1 fixture opens whole, and opening it writes nothing', async () => {
  const { app, storage } = await launchWithChangedEntries({});
  expect(app.getState().storageNotice).toBeNull();
  expect(listAllShifts(app.getState().shiftsByMonth)).toHaveLength(5);
  expect(selectAllTimeTotals(app.getState(), app.clock.getNow()).grossCents).toBe(36_900);
  expect(await storage.readEntries()).toEqual(storedEntries);
});

test('records without the optional fields take their defaults', async () => {
  const omitOptionalFields = text =>
    JSON.stringify(JSON.parse(text), (key, value) =>
      ['breaks', 'coFamliOn', 'otherStatePercent', 'afterTaxPerCheck'].includes(key)
        ? undefined
        : value,
    );
  const { app } = await launchWithChangedEntries({
    [JANUARY_KEY]: omitOptionalFields(storedEntries[JANUARY_KEY]),
    taxSettings: omitOptionalFields(storedEntries.taxSettings),
  });
  expect(app.getState()).toMatchObject({ storageNotice: null, taxSettings: { coFamliOn: false } });
});

test('the default anchor is stored at first use and does not drift', async () => {
  const { app } = await launchOnEntries({});
  app.clock.advance(8 * DAY);
  expect((await launchStore(app)).getState().payRules.anchorDate).toBe('2027-01-11');
});

test('erasing clears every key', async () => {
  const { app, storage } = await launchWithChangedEntries({});
  await app.actions.eraseAllData();
  await app.waitForSynchronization();
  expect(await storage.readEntries()).toEqual({});
});

describe('corrupt data', () => {
  const liveKeys = Object.keys(storedEntries).filter(key => !key.startsWith('recovery:'));
  const corruptions = liveKeys.flatMap(key => [
    [key, 'truncated', storedEntries[key].slice(0, storedEntries[key].length / 2)],
    [key, 'garbled', `\u0000${storedEntries[key]}`],
    [key, 'of the wrong type', '{"unexpected":true}'],
  ]);

  test.each(corruptions)('%s %s: the app opens and other keys are intact', async (key, _, text) => {
    const { app, storage } = await launchWithChangedEntries({ [key]: text });
    const { [key]: _corruptEntry, ...otherEntries } = storedEntries;
    expect(app.getState().status).toBe('ready');
    expect(await storage.readEntries()).toMatchObject(otherEntries);
  });

  test('valid shifts beside an invalid one load', async () => {
    const { app } = await launchWithChangedEntries({
      [JANUARY_KEY]: JSON.stringify([{ id: 7 }, ...januaryShifts]),
    });
    expect(app.getState().shiftsByMonth['2027-01']).toEqual(januaryShifts);
  });

  test('its text is kept under a recovery key, and goes into the backup', async () => {
    const { app } = await launchWithChangedEntries({ templates: '[{"id":' });
    await app.actions.shareBackup();
    const { recoveredValues } = JSON.parse(app.files.getCachedFiles()[0].contents);
    expect(Object.values(recoveredValues)).toContain('[{"id":');
  });

  test('it is reported on each launch until the user has seen the notice', async () => {
    const { app: windowlessApp } = await launchWithChangedEntries({ templates: '[{"id":' });
    const app = await launchStore(windowlessApp);
    expect(app.getState().storageNotice.corruptEntities).toEqual(['templates']);

    await app.actions.clearStorageNotice();

    expect((await launchStore(app)).getState().storageNotice).toBeNull();
  });

  test('it stays in place when its recovery copy cannot be written', async () => {
    const { app, storage } = await launchWithChangedEntries(
      { templates: '[{"id":' },
      { isWriteFailing: true },
    );
    expect(app.getState().unreadableEntities).toEqual(['templates']);
    expect((await storage.readEntries()).templates).toBe('[{"id":');
  });
});

describe('a failed read', () => {
  const newRate = { hourlyRate: 3000, effectiveFrom: '2027-06-01' };

  test('starts the entity empty, with a notice', async () => {
    const { app } = await launchWithChangedEntries({}, { unreadableKeyPrefix: 'payRates' });
    expect(app.getState()).toMatchObject({
      payRates: [],
      storageNotice: { unreadableEntities: ['payRates'] },
    });
  });

  test('is never overwritten', async () => {
    const { app, storage } = await launchWithChangedEntries(
      {},
      { unreadableKeyPrefix: 'payRates' },
    );
    expect((await app.actions.savePayRates([newRate])).error.code).toBe('readFailed');
    expect(await storage.readEntries()).toEqual(storedEntries);
  });

  test('is retried before a write, which then keeps the stored records', async () => {
    const { app, storage } = await launchWithChangedEntries(
      {},
      { unreadableKeyPrefix: 'payRates' },
    );
    storage.faults.unreadableKeyPrefix = null;
    await app.actions.savePayRates([newRate]);
    expect(app.getState().payRates.map(rate => rate.hourlyRate)).toEqual([1850, 2000, 3000]);
  });

  test('of the pay rules does not store the defaults over them', async () => {
    const { app, storage } = await launchWithChangedEntries(
      {},
      { unreadableKeyPrefix: 'payRules' },
    );
    await app.actions.savePayRates([newRate]);
    expect((await storage.readEntries()).payRules).toBe(storedEntries.payRules);
  });
});

test('a failed write leaves the state unchanged', async () => {
  const { app } = await launchWithChangedEntries({}, { isWriteFailing: true });
  const state = app.getState();
  expect((await app.actions.endShift()).error.code).toBe('writeFailed');
  expect(app.getState()).toBe(state);
});

test('data from a newer version is left untouched', async () => {
  const newerEntries = { formatVersion: '2', payRates: '{"new":"shape"}' };
  const { app, storage } = await launchOnEntries(newerEntries);
  expect((await app.actions.startShift()).error.code).toBe('newerVersion');
  expect(await storage.readEntries()).toEqual(newerEntries);
});
