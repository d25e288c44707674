import { screen } from '@testing-library/react-native';
import { buildAppData, buildPayRate, buildTestShift, HOUR, MINUTE } from '../builders';
import { advanceTime, fillField, openTab, pressButton, pressElement, renderApp } from './renderApp';
import {
  expectLabel,
  expectNoText,
  expectText,
  getRow,
  listStoredShifts,
  logPastShift,
  openPath,
  pressRow,
  queryRows,
  runRowAction,
  setFirstRate,
  toggleSwitch,
} from './steps';

const dayShift = buildTestShift('2027-01-13 09:00', '2027-01-13 17:00');

/** One 10 h shift in the closed period of Jan 4 to 17, as seen on Jan 20. */
function renderClosedPeriod(grossCents, taxSettings) {
  const shift = buildTestShift('2027-01-13 08:00', '2027-01-13 18:00');
  const data = buildAppData({
    shifts: [shift],
    payRates: [buildPayRate(grossCents / 10)],
    taxSettings,
  });
  return renderApp({ data, now: '2027-01-20 09:00' });
}

test('acceptance 1: Start is unavailable until a rate is saved', async () => {
  await renderApp();
  expectText('Set your pay rate first');
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();

  await setFirstRate('20');

  expectNoText('Set your pay rate first');
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('acceptance 2: three minutes at $20 an hour show $1.00', async () => {
  await renderApp({ data: buildAppData() });

  await pressButton('Start');
  await advanceTime(3 * MINUTE);

  expect(screen.getByTestId('live-amount')).toHaveTextContent('$1.00');
});

test('acceptance 3: a running shift survives a force-quit of 10 minutes', async () => {
  const app = await renderApp({ data: buildAppData() });
  await pressButton('Start');
  const shifts = listStoredShifts(app);

  await app.relaunch({ afterSeconds: 10 * MINUTE });

  expectText('0:10:00');
  expect(listStoredShifts(app)).toEqual(shifts);
});

test('acceptance 4: five 9 h shifts in a week pay $950', async () => {
  const app = await renderApp({ data: buildAppData() });

  for (const day of ['04', '05', '06', '07', '08']) {
    await logPastShift(app, `2027-01-${day}`, '08:00', '17:00');
  }

  await openPath('Pay', 'Jan 4 – 17');
  expectLabel('$950.00, Week gross');
});

test('acceptance 5: 20:00 to 02:00 with +$2 from 22:00 pays 6 x $20 + 4 x $2', async () => {
  const app = await renderApp({ data: buildAppData() });
  await openPath('Settings', 'Pay Rules');
  await toggleSwitch('Night pay');
  await fillField('Extra per hour', '2');
  await pressButton('Back');

  await logPastShift(app, '2027-01-12', '20:00', '02:00');

  expect(getRow('Tue, Jan 12')).toHaveTextContent(/\$128\.00/);
});

test('acceptance 6: a shift uses the rate in effect on its date', async () => {
  const data = buildAppData({
    payRates: [buildPayRate(2000, '2027-01-01')],
    shifts: [buildTestShift('2027-02-28 09:00', '2027-02-28 17:00')],
  });
  const app = await renderApp({ data, now: '2027-03-05 09:00' });
  await openPath('Pay', 'Add rate');
  await fillField('Hourly rate', '22');
  await app.pickValue('Effective from', '2027-03-01');
  await pressButton('Save');

  await openPath('Shifts', 'Sun, Feb 28');
  expectText('8h × $20.00');

  await app.pickValue('Start date', '2027-03-02');
  expectText('8h × $22.00');
});

test('acceptance 7: an overlapping shift gets an error and is not saved', async () => {
  const app = await renderApp({ data: buildAppData({ shifts: [dayShift] }) });

  await logPastShift(app, '2027-01-13', '16:00', '18:00');

  expectText('This overlaps your shift on Wed, Jan 13, 9:00 AM – 5:00 PM.');
  expect(listStoredShifts(app)).toEqual([dayShift]);
});

test('acceptance 8: turning Social Security off adds $62 to a $1,000 paycheck', async () => {
  await renderClosedPeriod(100_000);
  await openPath('Pay', 'Jan 4 – 17', '$887.35, Net estimate');

  await pressButton('Tax settings');
  await toggleSwitch('Social Security');
  expectText('SS off');

  await pressButton('Back');
  expect(screen.getByTestId('breakdown-net')).toHaveTextContent('$949.35');
});

test('acceptance 9: Colorado rounding turns $23.46 into $23.00', async () => {
  await renderClosedPeriod(84_560, { coloradoOn: true });
  await openPath('Pay', 'Jan 4 – 17', 'Paycheck');
  expectLabel(/^Colorado, −\$23\.46/);

  await pressButton('Tax settings');
  await toggleSwitch('Round to whole dollars');
  await pressButton('Back');

  expectLabel(/^Colorado, −\$23\.00/);
});

test('acceptance 10: generating a Mon/Wed/Fri template twice gives 12 shifts', async () => {
  const app = await renderApp({ data: buildAppData() });
  await openPath('Shifts', 'Shifts menu', 'Templates', 'Add template');
  await fillField('Name', 'Opening');
  for (const name of ['Monday', 'Wednesday', 'Friday']) {
    await pressElement(screen.getByRole('checkbox', { name }));
  }

  await pressButton('Generate');
  expectText('Added 12 shifts.');
  await pressButton('Generate');

  expectText('No new shifts. 12 already existed.');
  expect(listStoredShifts(app).map(shift => shift.state)).toEqual(Array(12).fill('scheduled'));
});

test('acceptance 11: undo restores a deleted shift and the totals', async () => {
  await renderApp({ data: buildAppData({ shifts: [dayShift] }) });
  await openTab('Shifts');

  await runRowAction('Wed, Jan 13', 'delete');
  expect(queryRows('Wed, Jan 13')).toHaveLength(0);
  await pressButton('Undo');

  expect(queryRows('Wed, Jan 13')).toHaveLength(1);
  await openTab('Pay');
  expectLabel('$160.00, All-time gross');
});

test('acceptance 12: with notifications denied, a shift saves and a banner explains', async () => {
  const app = await renderApp({ data: buildAppData(), notifications: { permission: 'denied' } });

  await openPath('Shifts', 'Add shift', 'Schedule shift');
  await pressRow('Save');

  const [shift] = listStoredShifts(app);
  expect(shift).toMatchObject({ state: 'scheduled', reminderAt: shift.start - HOUR });
  expectText(/^Reminders are off\./);
});
