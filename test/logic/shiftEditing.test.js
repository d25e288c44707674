import { listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { selectCurrentPaycheck } from '../../src/store/selectors/paycheckSelectors';
import { selectCompletedShiftPay } from '../../src/store/selectors/periodSelectors';
import {
  DAY,
  buildPayRate,
  buildTestShift,
  HOUR,
  MINUTE,
  NIGHT_RULES,
  parseLocalTime,
} from '../builders';
import { launchStore, startTestStore } from '../startTestStore';

const storedShift = buildTestShift('2027-01-13 09:00:40', '2027-01-13 17:00:40');

function logShift(app, start, end, fields) {
  const times = { start: parseLocalTime(start), end: parseLocalTime(end) };
  return app.actions.createShift({ state: 'completed', ...times, ...fields });
}

describe('validation', () => {
  test.each([
    ['2027-01-12 09:00', '2027-01-12 09:00', 0, 'endNotAfterStart'],
    ['2027-01-11 09:00', '2027-01-12 09:01', 0, 'shiftTooLong'],
    ['2027-01-12 09:00', '2027-01-12 10:00', 61, 'breakTooLong'],
    ['2027-01-13 16:00', '2027-01-13 18:00', 0, 'overlap'],
    ['2027-01-13 17:00', '2027-01-13 18:00', 0, undefined],
    ['2027-01-14 08:00', '2027-01-14 10:00', 0, 'endsInFuture'],
    ['1899-01-14 08:00', '1899-01-14 10:00', 0, 'invalidInput'],
  ])('%s to %s with a break of %i gives %s', async (start, end, breakMinutes, expectedCode) => {
    const app = await startTestStore({ data: { shifts: [storedShift] } });
    expect((await logShift(app, start, end, { breakMinutes })).error?.code).toBe(expectedCode);
  });

  test('the running shift counts as an overlap', async () => {
    const app = await startTestStore({
      data: { shifts: [buildTestShift('2027-01-14 06:00', null)] },
    });
    expect((await logShift(app, '2027-01-14 05:00', '2027-01-14 07:00')).error.code).toBe(
      'overlap',
    );
  });

  test('a scheduled shift may overlap', async () => {
    const app = await startTestStore({ data: { shifts: [storedShift] } });
    const result = await logShift(app, '2027-01-13 16:00', '2027-01-13 18:00', {
      state: 'scheduled',
    });
    expect(result.ok).toBe(true);
  });

  test('marking a scheduled shift as worked checks for overlaps', async () => {
    const shift = buildTestShift('2027-01-13 16:00', '2027-01-13 18:00', { state: 'scheduled' });
    const app = await startTestStore({ data: { shifts: [storedShift, shift] } });
    const result = await app.actions.updateShift(shift.id, { state: 'completed' });
    expect(result.error.code).toBe('overlap');
  });

  test('a running shift cannot start in the future', async () => {
    const app = await startTestStore();
    const { value: shift } = await app.actions.startShift();
    const result = await app.actions.updateShift(shift.id, { start: shift.start + MINUTE });
    expect(result.error.code).toBe('startsInFuture');
  });
});

test('a note edited while a voice End arrives does not revive the shift', async () => {
  const app = await startTestStore();
  const { value: shift } = await app.actions.startShift();
  await app.systemBridge.sendCommand({ type: 'endShift' });
  const { value } = await app.actions.updateShift(shift.id, { note: 'Busy' });
  expect(value).toMatchObject({ state: 'completed', note: 'Busy' });
});

test('a shift moved to another month is stored once', async () => {
  const app = await startTestStore({ data: { shifts: [storedShift] } });
  const start = parseLocalTime('2026-11-13 09:00');
  await app.actions.updateShift(storedShift.id, { start, end: start + HOUR });
  const { shiftsByMonth } = (await launchStore(app)).getState();
  expect(listAllShifts(shiftsByMonth)).toMatchObject([{ id: storedShift.id, start }]);
});

describe('pay rates', () => {
  test('a date has one rate', async () => {
    const app = await startTestStore();
    const result = await app.actions.savePayRates([
      { hourlyRate: 2100, effectiveFrom: '2020-01-01' },
    ]);
    expect(result.error.code).toBe('duplicateRateDate');
  });

  test('the only rate cannot be deleted while shifts exist', async () => {
    const app = await startTestStore({ data: { shifts: [storedShift] } });
    expect((await app.actions.deletePayRate(buildPayRate(2000).id)).error.code).toBe('onlyPayRate');
  });
});

describe('recorded breaks', () => {
  const plannedShift = buildTestShift('2027-01-14 20:00', '2027-01-15 02:00', {
    state: 'scheduled',
    breakMinutes: 45,
  });

  /** Runs from 20:00, and has been on a break since 20:30; it is now 21:30. */
  async function startBreakBeforeNight() {
    const data = { payRules: NIGHT_RULES, shifts: [plannedShift] };
    const app = await startTestStore({ now: '2027-01-14 20:00', data });
    await app.actions.startShift();
    app.clock.advance(30 * MINUTE);
    await app.actions.startBreak();
    app.clock.advance(HOUR);
    return app;
  }

  async function finishAtTwo(app) {
    await app.actions.endBreak();
    app.clock.setNow(plannedShift.end);
    return (await app.actions.endShift()).value;
  }

  test('earnings stay paused across a relaunch', async () => {
    const app = await launchStore(await startBreakBeforeNight());
    const { runningPay } = selectCurrentPaycheck(app.getState(), app.clock.getNow());
    expect(runningPay.grossCents).toBe(1000);
  });

  test('End during a break ends the break too', async () => {
    const app = await startBreakBeforeNight();
    const { value: shift } = await app.actions.endShift();
    expect(shift.breaks).toEqual([{ start: shift.start + 30 * MINUTE, end: shift.end }]);
  });

  test('their total replaces the planned break', async () => {
    expect((await finishAtTwo(await startBreakBeforeNight())).breakMinutes).toBe(60);
  });

  test('they keep their position for night pay', async () => {
    const app = await startBreakBeforeNight();
    const shift = await finishAtTwo(app);
    expect(selectCompletedShiftPay(app.getState(), shift).nightSeconds).toBe(4 * HOUR);
  });

  test('typed break minutes return to one centered break', async () => {
    const app = await startBreakBeforeNight();
    const { id } = await finishAtTwo(app);
    const { value: shift } = await app.actions.updateShift(id, { breakMinutes: 60 });
    expect(selectCompletedShiftPay(app.getState(), shift).nightSeconds).toBe(3 * HOUR);
  });

  test('they move with the shift to another date', async () => {
    const app = await startBreakBeforeNight();
    const { id, start, end, breaks } = await finishAtTwo(app);
    const { value: shift } = await app.actions.updateShift(id, {
      start: start - DAY,
      end: end - DAY,
    });
    expect(shift.breaks).toEqual([{ start: breaks[0].start - DAY, end: breaks[0].end - DAY }]);
  });

  test('one of a few seconds does not replace the planned break', async () => {
    const app = await startTestStore({ now: '2027-01-14 20:00', data: { shifts: [plannedShift] } });
    await app.actions.startShift();
    await app.actions.startBreak();
    app.clock.advance(2);
    expect(await finishAtTwo(app)).toMatchObject({ breakMinutes: 45, breaks: [] });
  });

  test('a later start cuts a break and its total', async () => {
    const app = await startBreakBeforeNight();
    const { id, start } = await finishAtTwo(app);
    const { value: shift } = await app.actions.updateShift(id, { start: start + HOUR });
    expect(shift.breakMinutes).toBe(30);
  });
});
