import fc from 'fast-check';
import { createEmptyAppData } from '../../src/domain/entities/appData';
import { sumPayTotals } from '../../src/domain/pay/payTotals';
import { calculateShiftPays } from '../../src/domain/pay/periodPay';
import { doShiftsOverlap } from '../../src/domain/shifts/overlap';
import { listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { createAsyncStorageRepository } from '../../src/storage/asyncStorageRepository';
import { selectCurrentPaycheck } from '../../src/store/selectors/paycheckSelectors';
import { selectCompletedTotals } from '../../src/store/selectors/periodSelectors';
import { PROPERTY_OPTIONS } from '../arbitraries';
import { buildAppData, NIGHT_RULES } from '../builders';
import { createFaultyStorage } from '../fakes/createFaultyStorage';
import { createTestDevice, launchStore } from '../startTestStore';
import { stepArbitrary } from './storeModelSteps';

const ENTITY_NAMES = Object.keys(createEmptyAppData('2027-01-04'));

/** What a healthy device would load from `storage` now. */
async function readStoredData(storage) {
  const copy = createFaultyStorage();
  await copy.setMany(await storage.readEntries());
  const { data, corruptEntities } = await createAsyncStorageRepository(copy).load();
  expect(corruptEntities).toEqual([]);
  return data;
}

function checkShiftInvariants(shifts, now) {
  const completedShifts = shifts.filter(({ state }) => state === 'completed');
  const overlappingShifts = completedShifts.filter(shift =>
    completedShifts.some(other => other !== shift && doShiftsOverlap(shift, other, now)),
  );
  expect(shifts.filter(({ state }) => state === 'running').length).toBeLessThanOrEqual(1);
  expect(overlappingShifts).toEqual([]);
  expect(new Set(shifts.map(({ id }) => id)).size).toBe(shifts.length);
}

/** The state holds exactly the acknowledged writes, so storage must equal it. */
function checkDurability(state, storedData) {
  const expectedData = {
    ...createEmptyAppData('2027-01-04'),
    payRules: state.payRules,
    ...storedData,
  };
  for (const name of ENTITY_NAMES.filter(entity => !state.unreadableEntities.includes(entity))) {
    const normalize = name === 'shiftsByMonth' ? listAllShifts : value => value;
    expect(normalize(state[name])).toEqual(normalize(expectedData[name]));
  }
}

function checkTotals(state, now) {
  const calculateFromScratch = (...states) =>
    calculateShiftPays(
      listAllShifts(state.shiftsByMonth).filter(shift => states.includes(shift.state)),
      now,
      state,
    );
  const { period, totals, runningPay } = selectCurrentPaycheck(state, now);
  const periodPays = calculateFromScratch('completed', runningPay && 'running').filter(
    ({ date }) => date >= period.startDate && date <= period.endDate,
  );
  expect(selectCompletedTotals(state)).toEqual(sumPayTotals(calculateFromScratch('completed')));
  expect(totals).toEqual(sumPayTotals(periodPays));
}

test('random actions, restarts, clock changes and storage faults keep the invariants', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 25, maxLength: 50 }), async steps => {
      const storage = createFaultyStorage();
      const repository = createAsyncStorageRepository(storage);
      await repository.save(buildAppData({ payRules: { ...NIGHT_RULES, otWeeklyHours: 12 } }));
      const device = createTestDevice({ now: '2026-10-29 09:00', repository });
      const model = { app: await launchStore(device), storage, deletedShifts: [], backup: null };

      for (const step of steps) {
        const entriesBefore = await storage.readEntries();
        const result = await step.run(model);
        await model.app.waitForSynchronization();

        const state = model.app.getState();
        const storedData = await readStoredData(storage);
        checkShiftInvariants(listAllShifts(storedData.shiftsByMonth), device.clock.getNow());
        checkDurability(state, storedData);
        checkTotals(state, device.clock.getNow());
        if (result?.ok === false && step.name !== 'resolveStaleCommand') {
          expect(await storage.readEntries()).toEqual(entriesBefore);
        }
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 40 },
  );
});
