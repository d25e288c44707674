import { screen } from '@testing-library/react-native';
import { buildAppData, buildPayRate, buildTestShift, HOUR, NIGHT_RULES } from '../builders';
import { fillField, openTab, pressButton, renderApp } from './renderApp';
import {
  enterShiftTimes,
  expectNoText,
  expectText,
  getRow,
  listStoredShifts,
  logPastShift,
  openPath,
} from './steps';

const dayShift = buildTestShift('2027-01-13 09:00', '2027-01-13 17:00');

async function openDayShift(data) {
  const app = await renderApp({ data: buildAppData({ shifts: [dayShift], ...data }) });
  await openPath('Shifts', 'Wed, Jan 13');
  return app;
}

function expectTotal(text) {
  expect(screen.getByTestId('shift-total')).toHaveTextContent(text);
}

test.each([false, true])(
  '12:30 AM to 1:15 PM is $255.00 (24-hour clock: %s)',
  async uses24HourClock => {
    const app = await renderApp({ data: buildAppData(), uses24HourClock });
    await openPath('Shifts', 'Add shift', 'Log past shift');
    await enterShiftTimes(app, '2027-01-12', '00:30', '13:15');
    expectText('Total for 12h 45m');
    expectTotal('$255.00');
  },
);

test.each([
  ['note', () => fillField('Note', 'Clocks went back')],
  ['end', app => app.pickValue('End time', '09:00')],
])('editing the %s keeps a start at the second 01:30', async (_name, editField) => {
  const start = Date.parse('2026-11-01T08:30:17Z') / 1000;
  const shift = buildTestShift(start, start + 6 * HOUR);
  const app = await renderApp({ data: buildAppData({ shifts: [shift] }) });
  await openPath('Shifts', 'Sun, Nov 1');

  await editField(app);
  await pressButton('Save');

  const [storedShift] = listStoredShifts(app);
  expect(storedShift.updatedAt).not.toBe(shift.updatedAt);
  expect(storedShift.start).toBe(start);
});

test('a $176.00 night shift is still $176.00 after the phone moves to New York', async () => {
  const app = await renderApp({ data: buildAppData({ payRules: NIGHT_RULES }) });
  await logPastShift(app, '2027-01-12', '22:00', '06:00');
  expect(getRow('Tue, Jan 12')).toHaveTextContent(/\$176\.00/);

  app.services.clock.setTimeZone('America/New_York');
  await app.relaunch();
  await openPath('Shifts', 'Wed, Jan 13');

  expectTotal('$176.00');
  expectText(/America\/Denver/);
});

test('the breakdown follows the break and the rate as they are typed', async () => {
  await openDayShift();
  await fillField('Unpaid break', '30');
  await fillField('Different rate', '$18,50');
  expectTotal('$138.75');
});

test('a break longer than the shift gets a message and is not saved', async () => {
  const app = await openDayShift();
  await fillField('Unpaid break', '481');
  await pressButton('Save');
  expectText('The break can’t be longer than the shift.');
  expect(listStoredShifts(app)).toEqual([dayShift]);
});

test('a shift before every rate says which rate it uses', async () => {
  await openDayShift({ payRates: [buildPayRate(2000, '2027-01-14')] });
  expectText(/before your earliest rate/);
});

test('leaving with edits asks, and "Keep editing" keeps them', async () => {
  await openDayShift();
  await fillField('Note', 'Unsaved');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
});

test('a failed save is shown and keeps the edits', async () => {
  const app = await openDayShift();
  await fillField('Note', 'Unsaved');
  app.repository.setWriteFailure(true);
  await pressButton('Save');
  expectText(/^Couldn’t save/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering the delete confirmation with %s leaves %i shifts', async (answer, expectedCount) => {
  const app = await openDayShift();
  await pressButton('Delete shift');
  await pressButton(answer);
  expect(listStoredShifts(app)).toHaveLength(expectedCount);
});

test.each([
  ['Save as worked', 'completed'],
  ['Schedule instead', 'scheduled'],
])('a logged shift that ends in the future: "%s" stores it as %s', async (answer, state) => {
  const app = await renderApp({ data: buildAppData() });
  await logPastShift(app, '2027-01-14', '08:00', '16:00');
  await pressButton(answer);
  expect(listStoredShifts(app)).toMatchObject([{ state }]);
});

test('an edited shift shows its new pay in the list', async () => {
  const app = await openDayShift();
  await app.pickValue('End time', '18:00');
  await pressButton('Save');
  await openTab('Shifts');
  expectNoText('Edit shift');
  expect(getRow('Wed, Jan 13')).toHaveTextContent(/\$180\.00/);
});
