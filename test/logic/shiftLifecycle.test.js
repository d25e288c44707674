import { listAllShifts } from '../../src/domain/shifts/shiftsByMonth';
import { selectRunningShift } from '../../src/store/selectors/shiftSelectors';
import { buildTestShift, DAY, HOUR, MINUTE, parseLocalTime } from '../builders';
import { launchStore, startTestStore } from '../startTestStore';

const scheduledShift = buildTestShift('2027-01-14 10:00', '2027-01-14 18:00', {
  state: 'scheduled',
  breakMinutes: 30,
  note: 'Closing',
  rateOverrideCents: 2500,
  reminderAt: parseLocalTime('2027-01-14 09:30'),
});

function listShifts(app) {
  return listAllShifts(app.getState().shiftsByMonth);
}

async function runShiftFor(app, seconds) {
  await app.actions.startShift();
  app.clock.advance(seconds);
  return app.actions.endShift();
}

describe('Start', () => {
  test('needs a pay rate', async () => {
    const app = await startTestStore({ data: { payRates: [] } });
    expect((await app.actions.startShift()).error).toEqual({ code: 'noPayRate' });
  });

  test('takes effect once when requested twice at once', async () => {
    const app = await startTestStore();
    const results = await Promise.all([app.actions.startShift(), app.actions.startShift()]);
    expect(results.map(result => result.error?.code)).toEqual([undefined, 'alreadyRunning']);
    expect(listShifts(app)).toHaveLength(1);
  });

  test('survives a relaunch', async () => {
    const app = await startTestStore();
    const { value: shift } = await app.actions.startShift();
    expect(selectRunningShift((await launchStore(app)).getState())).toEqual(shift);
  });

  test.each([
    ['2027-01-14 07:59', false],
    ['2027-01-14 08:00', true],
    ['2027-01-14 17:59', true],
    ['2027-01-14 18:00', false],
  ])('at %s takes over a 10:00 to 18:00 shift: %s', async (now, isTakenOver) => {
    const app = await startTestStore({ now, data: { shifts: [scheduledShift] } });
    const { value: shift } = await app.actions.startShift();
    expect(shift.id === scheduledShift.id).toBe(isTakenOver);
  });

  test('takes over the nearest of two scheduled shifts', async () => {
    const earlierShift = buildTestShift('2027-01-14 06:00', '2027-01-14 09:30', {
      state: 'scheduled',
    });
    const app = await startTestStore({ data: { shifts: [earlierShift, scheduledShift] } });
    expect((await app.actions.startShift()).value.id).toBe(scheduledShift.id);
  });

  test("keeps a scheduled shift's note and rate, and defers its break", async () => {
    const app = await startTestStore({ data: { shifts: [scheduledShift] } });
    expect((await app.actions.startShift()).value).toMatchObject({
      note: 'Closing',
      rateOverrideCents: 2500,
      breakMinutes: 0,
      plannedBreakMinutes: 30,
    });
  });

  test('inside a completed shift names that shift', async () => {
    const completedShift = buildTestShift('2027-01-14 09:00', '2027-01-14 17:00');
    const app = await startTestStore({ data: { shifts: [completedShift] } });
    expect((await app.actions.startShift()).error).toEqual({
      code: 'overlap',
      conflictingShift: completedShift,
    });
  });

  test('is allowed in the minute in which the last shift ended', async () => {
    const app = await startTestStore();
    await runShiftFor(app, HOUR + 20);
    expect((await app.actions.startShift()).ok).toBe(true);
  });
});

describe('End', () => {
  test('in the second of Start saves one second', async () => {
    const { value: shift } = await runShiftFor(await startTestStore(), 0);
    expect(shift.end - shift.start).toBe(1);
  });

  test('takes effect once when requested twice at once', async () => {
    const app = await startTestStore();
    await app.actions.startShift();
    const results = await Promise.all([app.actions.endShift(), app.actions.endShift()]);
    expect(results.map(result => result.error?.code)).toEqual([undefined, 'notRunning']);
  });

  test.each([
    [4 * HOUR, 0],
    [4 * HOUR + 1, 30],
  ])('after %i s of an 8 h plan applies a break of %i minutes', async (seconds, breakMinutes) => {
    const app = await startTestStore({ data: { shifts: [scheduledShift] } });
    expect((await runShiftFor(app, seconds)).value.breakMinutes).toBe(breakMinutes);
  });

  test.each([DAY + 1, -1])('%i s after the start asks for the finish time', async seconds => {
    const app = await startTestStore();
    expect((await runShiftFor(app, seconds)).error).toEqual({ code: 'needsFinishTime' });
    expect(selectRunningShift(app.getState())).toBeDefined();
  });

  test('that would overlap a completed shift leaves the shift running', async () => {
    const laterShift = buildTestShift('2027-01-14 12:00', '2027-01-14 13:00');
    const app = await startTestStore({ data: { shifts: [laterShift] } });
    expect((await runShiftFor(app, 5 * HOUR)).error.code).toBe('overlap');
    expect(selectRunningShift(app.getState())).toBeDefined();
  });
});

describe('undoing', () => {
  test('Discard removes an unscheduled shift', async () => {
    const app = await startTestStore();
    await app.actions.discardShift((await runShiftFor(app, 20)).value.id);
    expect(listShifts(app)).toEqual([]);
  });

  test('Discard returns a scheduled shift to its schedule', async () => {
    const app = await startTestStore({ data: { shifts: [scheduledShift] } });
    await app.actions.discardShift((await runShiftFor(app, 20)).value.id);
    const { state, start, end, breakMinutes, reminderAt } = scheduledShift;
    expect(listShifts(app)).toMatchObject([{ state, start, end, breakMinutes, reminderAt }]);
  });

  test('Discard refuses a shift longer than a minute', async () => {
    const app = await startTestStore();
    const { value: shift } = await runShiftFor(app, MINUTE + 1);
    expect((await app.actions.discardShift(shift.id)).ok).toBe(false);
  });

  test('"Still working" removes the applied planned break', async () => {
    const app = await startTestStore({ data: { shifts: [scheduledShift] } });
    const { value: shift } = await runShiftFor(app, 8 * HOUR);
    expect((await app.actions.reopenShift(shift.id)).value).toMatchObject({
      state: 'running',
      end: null,
      breakMinutes: 0,
    });
  });

  test('restoring a deleted shift checks for overlaps', async () => {
    const shift = buildTestShift('2027-01-13 09:00', '2027-01-13 17:00');
    const app = await startTestStore({ data: { shifts: [shift] } });
    await app.actions.deleteShift(shift.id);
    await app.actions.createShift({ state: 'completed', start: shift.start, end: shift.end });
    expect((await app.actions.restoreShift(shift)).error.code).toBe('overlap');
  });
});
