import { groupShiftsByMonth, listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { createAsyncStorageRepository } from '../../src/storage/asyncStorageRepository';
import { buildAppData, buildPayRate, buildTemplate, buildTestShift } from '../builders';
import { createFakeRepository } from '../fakes/createFakeRepository';
import { createFaultyStorage } from '../fakes/createFaultyStorage';

const januaryShift = buildTestShift('2027-01-13 09:00', '2027-01-13 17:00', { note: 'Café 🎉\n' });
const marchShift = buildTestShift('2027-03-13 09:00', null);
const data = buildAppData({ shifts: [januaryShift, marchShift], templates: [buildTemplate()] });

function setUpAsyncStorage() {
  const storage = createFaultyStorage();
  return {
    repository: createAsyncStorageRepository(storage),
    failWrites: () => Object.assign(storage.faults, { isWriteFailing: true }),
    failReadsOf: name => Object.assign(storage.faults, { unreadableKeyPrefix: name }),
  };
}

function setUpFake() {
  const repository = createFakeRepository();
  return {
    repository,
    failWrites: () => repository.setWriteFailure(true),
    failReadsOf: name => repository.setUnreadableEntities([name]),
  };
}

describe.each([
  ['AsyncStorage repository', setUpAsyncStorage],
  ['in-memory repository', setUpFake],
])('%s', (_name, setUp) => {
  async function setUpWithData() {
    const context = setUp();
    await context.repository.save(data);
    return context;
  }

  test('starts without entities or problems', async () => {
    expect(await setUp().repository.load()).toEqual({
      status: 'loaded',
      data: { shiftsByMonth: {} },
      corruptEntities: [],
      unreadableEntities: [],
    });
  });

  test('loads what was saved', async () => {
    const { repository } = await setUpWithData();
    expect((await repository.load()).data).toEqual(data);
  });

  test('saving one entity keeps the others', async () => {
    const { repository } = await setUpWithData();
    const payRates = [buildPayRate(2500)];
    await repository.save({ payRates });
    expect((await repository.load()).data).toEqual({ ...data, payRates });
  });

  test('saving one month keeps the others', async () => {
    const { repository } = await setUpWithData();
    await repository.save({ shiftsByMonth: { '2027-03': [] } });
    expect(listAllShifts((await repository.load()).data.shiftsByMonth)).toEqual([januaryShift]);
  });

  test('replaceAll drops the months that the new data lacks', async () => {
    const { repository } = await setUpWithData();
    const newData = { ...data, shiftsByMonth: groupShiftsByMonth([marchShift]) };
    await repository.replaceAll(newData, {});
    expect((await repository.load()).data).toEqual(newData);
  });

  test('replaceAll adds to the recovered values', async () => {
    const { repository } = setUp();
    await repository.replaceAll(data, { 'recovery:a': '{' });
    await repository.replaceAll(data, { 'recovery:b': '[' });
    expect(await repository.readRecoveredValues()).toEqual({
      'recovery:a': '{',
      'recovery:b': '[',
    });
  });

  test('eraseAll leaves nothing', async () => {
    const { repository } = setUp();
    await repository.replaceAll(data, { 'recovery:a': '{' });
    await repository.eraseAll();
    expect((await repository.load()).data).toEqual({ shiftsByMonth: {} });
    expect(await repository.readRecoveredValues()).toEqual({});
  });

  test('a failed write rejects and changes nothing', async () => {
    const { repository, failWrites } = await setUpWithData();
    failWrites();
    await expect(repository.save({ payRates: [], templates: [] })).rejects.toThrow();
    expect((await repository.load()).data).toEqual(data);
  });

  test('a failed read names its entity and loads the others', async () => {
    const { repository, failReadsOf } = await setUpWithData();
    failReadsOf('templates');
    const result = await repository.load();
    expect(result.unreadableEntities).toEqual(['templates']);
    expect(result.data).toEqual({ ...data, templates: undefined });
  });
});
