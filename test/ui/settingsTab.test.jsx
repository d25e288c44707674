import { screen, within } from '@testing-library/react-native';
import { buildAppData, buildTestShift, NIGHT_RULES } from '../builders';
import { advanceTime, fillField, pressButton, pressElement, renderApp } from './renderApp';
import {
  toggleSwitch,
  expectNoText,
  expectText,
  getRow,
  openPath,
  pressRow,
  selectOption,
} from './steps';

const longShift = buildTestShift('2027-01-13 08:00', '2027-01-13 18:00');

async function openSettings(rowText, data, options) {
  const app = await renderApp({ data: buildAppData(data), ...options });
  await openPath('Settings', rowText);
  return app;
}

function expectSummaryNet(text) {
  expect(screen.getByTestId('summary-net')).toHaveTextContent(text);
}

describe('Pay Rules', () => {
  const getPayRules = app => app.repository.getStoredData().payRules;

  test('the frequency changes the preview, and the hint on the Settings tab', async () => {
    await openSettings('Pay Rules');
    await pressRow('I’m paid');
    await selectOption('Twice a month');
    ['Jan 1 – 15', 'Jan 16 – 31', 'Feb 1 – 15'].forEach(expectText);
    await pressButton('Back');
    expect(getRow('Pay Rules')).toHaveTextContent(/Twice a month/);
  });

  test('confirming the schedule removes the prompt from the Now tab', async () => {
    await renderApp({ data: buildAppData({ preferences: { isPayScheduleConfirmed: false } }) });
    await pressButton('Check');
    await pressButton('This is my pay schedule');
    expectNoText(/^When are you paid\?/);
  });

  test('a change to past gross is shown, and can be undone', async () => {
    const app = await openSettings('Pay Rules', { shifts: [longShift] });
    await fillField('Daily threshold', '8');
    await advanceTime(1);
    expectText(/Your past gross went up by \$20\.00/);

    await pressButton('Undo');

    expect(getPayRules(app).otDailyHours).toBeNull();
    expect(screen.getByLabelText('Daily threshold')).toHaveDisplayValue('');
  });

  test('a value typed past its limit is kept with a message, and no part of it is saved', async () => {
    const app = await openSettings('Pay Rules');
    for (const text of ['2', '20', '200']) {
      await fillField('Weekly threshold', text);
    }
    expectText(/^Enter a number from 0\.01 to 168/);
    expect(screen.getByLabelText('Weekly threshold')).toHaveDisplayValue('200');
    expect(getPayRules(app).otWeeklyHours).toBe(40);
  });

  test.each([
    [false, '930', '21:30'],
    [false, '1115', '23:15'],
    [true, '2130', '21:30'],
  ])(
    'with a 24-hour clock %s, a night start of "%s" is %s',
    async (uses24HourClock, text, expected) => {
      const app = await openSettings('Pay Rules', { payRules: NIGHT_RULES }, { uses24HourClock });
      await fillField('Night starts', text);
      expect(getPayRules(app).nightStart).toBe(expected);
    },
  );

  test('AM and PM can be switched', async () => {
    const app = await openSettings('Pay Rules', { payRules: NIGHT_RULES });
    const meridiem = within(screen.getByLabelText('Night ends, AM or PM'));
    await pressElement(meridiem.getByRole('radio', { name: 'PM' }));
    expect(getPayRules(app).nightEnd).toBe('18:00');
  });

  test('night cannot start and end at the same time', async () => {
    await openSettings('Pay Rules', { payRules: NIGHT_RULES }, { uses24HourClock: true });
    await fillField('Night ends', '2200');
    expectText('Night must start and end at different times.');
  });

  test('a refused night start is saved once the end makes it valid', async () => {
    const app = await openSettings(
      'Pay Rules',
      { payRules: NIGHT_RULES },
      { uses24HourClock: true },
    );
    await fillField('Night starts', '0600');
    await fillField('Night ends', '0900');
    expect(getPayRules(app)).toMatchObject({ nightStart: '06:00', nightEnd: '09:00' });
  });

  test('switching night pay and its mode back restores their values', async () => {
    const payRules = { nightStart: '19:00', nightEnd: '07:00', nightValue: 450 };
    const app = await openSettings('Pay Rules', { payRules });
    await selectOption('Percentage');
    await selectOption('Flat amount');
    await toggleSwitch('Night pay');
    await toggleSwitch('Night pay');
    expect(getPayRules(app)).toMatchObject(payRules);
  });

  test('a flat $2.00 does not become 200%', async () => {
    const app = await openSettings('Pay Rules', { payRules: NIGHT_RULES });
    await selectOption('Percentage');
    expect(getPayRules(app)).toMatchObject({ nightMode: 'percent', nightValue: 0 });
  });
});

describe('Take-Home Estimate', () => {
  const openTakeHome = data => openSettings('Take-Home Estimate', data);
  const getTaxSettings = app => app.repository.getStoredData().taxSettings;

  test('has the five groups in order', async () => {
    await openTakeHome();
    expect(screen.getAllByRole('heading').map(heading => heading.props.children)).toEqual([
      'Take-Home Estimate',
      'Filing',
      'Income Projection',
      'Payroll Rules',
      'Pre-Tax Deductions',
      'Paystub Calibration',
    ]);
  });

  test('shows an example paycheck for an empty period, which follows the fields', async () => {
    await openTakeHome();
    expectText('Example estimate');
    expectSummaryNet('$1,372.06');
    await fillField('Dependents amount', '2,600');
    expectSummaryNet('$1,472.06');
  });

  test('invalid text gets a message and changes nothing', async () => {
    await openTakeHome();
    await fillField('Other income', '12.3.4');
    expectText('Enter an amount like 18.50.');
    expectSummaryNet('$1,372.06');
  });

  test('a failed save is shown beside the field, which keeps its text', async () => {
    const app = await openTakeHome();
    app.repository.setWriteFailure(true);
    await fillField('Other income', '500');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Other income')).toHaveDisplayValue('500');
  });

  test('a blank allowance shows the default, and 0 is stored as 0', async () => {
    const app = await openTakeHome({ taxSettings: { coloradoOn: true } });
    expect(screen.getByPlaceholderText('$5,500.00')).toBeOnTheScreen();
    await fillField('DR 0004 allowance', '0');
    expect(getTaxSettings(app).coDr0004Allowance).toBe(0);
  });

  test.each([
    ['before', () => pressButton('Make extra federal negative'), () => {}],
    ['after', () => {}, () => pressButton('Make extra federal negative')],
  ])('the sign button makes an adjustment negative %s typing', async (_name, before, after) => {
    const app = await openTakeHome();
    await before();
    await fillField('Extra federal', '14.62');
    await after();
    expect(getTaxSettings(app).extraFederalPerCheck).toBe(-1462);
  });

  test('a deduction can be added', async () => {
    await openTakeHome();
    await pressRow('Add a deduction');
    await fillField('Name', '401(k)');
    await fillField('Amount per paycheck', '90');
    await pressButton('Save');
    expectText('$90.00 pre-tax');
  });

  describe('a stored deduction', () => {
    const preTaxDeductions = [
      { id: 'health', name: 'Health', amountPerCheck: 6500, reducesFica: true },
    ];

    test('can be edited', async () => {
      await openTakeHome({ preTaxDeductions });
      await pressRow('Health');
      await fillField('Amount per paycheck', '70');
      await pressButton('Save');
      expectText('$70.00 pre-tax');
    });

    test('can be deleted', async () => {
      await openTakeHome({ preTaxDeductions });
      await pressRow('Health');
      await pressButton('Delete deduction');
      await pressButton('Delete');
      expectText('$0.00 pre-tax');
    });
  });
});

describe('Reminders & Shortcuts', () => {
  test('the default lead time applies to a new shift', async () => {
    await openSettings('Reminders & Shortcuts');
    await pressRow('Default reminder');
    await selectOption('30 minutes before');
    await pressButton('Back');
    await openPath('Shifts', 'Add shift', 'Schedule shift');
    expect(getRow('Reminder, 30 minutes before')).toBeOnTheScreen();
  });

  test('without exact alarms, it offers their settings page', async () => {
    const notifications = { allowsExactAlarms: false };
    const app = await openSettings('Reminders & Shortcuts', {}, { notifications });
    await pressButton('Allow');
    expect(app.services.notifications.getOpenedSettings()).toEqual(['alarms']);
  });
});
