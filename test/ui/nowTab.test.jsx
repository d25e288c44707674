import { screen } from '@testing-library/react-native';
import {
  buildAppData,
  buildTestShift,
  DAY,
  HOUR,
  MINUTE,
  NIGHT_RULES,
  parseLocalTime,
} from '../builders';
import { advanceTime, fillField, openTab, pressButton, renderApp } from './renderApp';
import {
  expectLabel,
  expectNoText,
  expectText,
  listStoredShifts,
  pressRow,
  selectOption,
  setFirstRate,
} from './steps';

const runningShift = buildTestShift('2027-01-14 07:00', null);

function renderRunning({ now, ...data } = {}) {
  return renderApp({ data: buildAppData({ shifts: [runningShift], ...data }), now });
}

function expectLiveAmount(text) {
  expect(screen.getByTestId('live-amount')).toHaveTextContent(text);
}

test('an invalid first rate gets a message and keeps the typed text', async () => {
  await renderApp();
  await setFirstRate('20000');
  expectText('Enter an amount from $0.01 to $9,999.99.');
  expect(screen.getByLabelText('Hourly rate')).toHaveDisplayValue('20000');
});

test('Start and End give haptic feedback', async () => {
  const app = await renderApp({ data: buildAppData() });
  await pressButton('Start');
  await pressButton('End shift');
  expect(app.services.haptics.getTriggered()).toEqual(['impact', 'success']);
});

test('a failed Start says so and stays idle', async () => {
  const app = await renderApp({ data: buildAppData() });
  app.repository.setWriteFailure(true);
  await pressButton('Start');
  expectText(/^Couldn’t save/);
  expectNoText('On the clock');
});

test('the next scheduled shift is shown while idle', async () => {
  const shift = buildTestShift('2027-01-14 09:25', '2027-01-14 17:00', { state: 'scheduled' });
  await renderApp({ data: buildAppData({ shifts: [shift] }) });
  expectText('Next shift in 25m');
});

test('the prompt to check the pay schedule stays dismissed', async () => {
  const app = await renderApp({
    data: buildAppData({ preferences: { isPayScheduleConfirmed: false } }),
  });
  await pressButton('Dismiss');
  await app.relaunch();
  expectNoText(/^When are you paid\?/);
});

test('notifications turned on during a shift schedule "Still working?"', async () => {
  const app = await renderApp({
    data: buildAppData(),
    notifications: { permission: 'undetermined' },
  });
  await pressButton('Start');
  await pressButton('Turn on');
  expect(app.services.notifications.getScheduled()).toMatchObject([{ title: 'Still working?' }]);
});

describe('while running', () => {
  test('the segment and its rate change at the night window', async () => {
    await renderRunning({ now: '2027-01-14 21:59:59', payRules: NIGHT_RULES });
    expectText('Base · $20.00/h');
    await advanceTime(1);
    expectText('Night · $22.00/h');
  });

  test('the figures are right on return from the background, past midnight', async () => {
    const app = await renderRunning();
    await app.setAppState('background');
    jest.setSystemTime(parseLocalTime('2027-01-15 01:00') * 1000);
    await app.setAppState('active');
    expectLiveAmount('$360.00');
    expectText('Started yesterday, 7:00 AM');
  });

  test('the figures do not tick in the background', async () => {
    const app = await renderRunning();
    await app.setAppState('background');
    await advanceTime(HOUR);
    expectLiveAmount('$40.00');
  });

  test('Take-home changes the live figure and says "estimate"', async () => {
    await renderRunning();
    await selectOption('Take-home');
    expectLabel('Take-home estimate: $35.75 after 2 hours');
    expectLabel('$35.75, Net estimate');
  });

  test('the switch is shared with the Pay tab and survives a relaunch', async () => {
    const app = await renderRunning();
    await selectOption('Take-home');
    await app.relaunch();
    await openTab('Pay');
    expect(screen.getByRole('radio', { name: 'Take-home' })).toBeChecked();
  });

  test('the start can be corrected', async () => {
    const app = await renderRunning();
    await pressRow('Started');
    await app.pickValue('Start time', '06:00');
    await pressButton('Save');
    expectLiveAmount('$60.00');
  });

  test('a start corrected to a later time of day means last night', async () => {
    const app = await renderRunning({ shifts: [buildTestShift('2027-01-14 00:10', null)] });
    await pressRow('Started');
    await app.pickValue('Start time', '23:00');
    await pressButton('Save');
    expectText('Started yesterday, 11:00 PM');
  });

  test('after 16 h, "I finished earlier" ends the shift at the chosen time', async () => {
    await renderRunning({ now: '2027-01-15 06:55' });
    await pressButton('I finished earlier');
    await pressButton('End shift');
    expect(screen.getByTestId('summary-amount')).toHaveTextContent('$160.00');
  });

  test('a planned break is announced', async () => {
    await renderRunning({ shifts: [{ ...runningShift, plannedBreakMinutes: 30 }] });
    expectText('Your planned 30 min break comes off at the end.');
  });

  test('a break pauses earnings and shows its timer', async () => {
    await renderRunning();
    await pressButton('Take a break');
    await advanceTime(15 * MINUTE);
    expectLiveAmount('$40.00');
    expectText('Unpaid break · 0:15:00');
  });

  test('earnings resume after a break', async () => {
    await renderRunning();
    await pressButton('Take a break');
    await advanceTime(15 * MINUTE);
    await pressButton('End break');
    await advanceTime(30 * MINUTE);
    expectLiveAmount('$50.00');
  });

  test('a clock before the start is explained', async () => {
    await renderRunning({ now: '2027-01-14 06:00' });
    expectText(/^Your phone’s clock is before/);
    expectLiveAmount('$0.00');
  });
});

describe('End', () => {
  test('opens the summary with the amount and segments', async () => {
    await renderRunning();
    await pressButton('End shift');
    expect(screen.getByTestId('summary-amount')).toHaveTextContent('$40.00');
    expectText('2h × $20.00');
  });

  test('"Add note" stores the note', async () => {
    const app = await renderRunning();
    await pressButton('End shift');
    await pressButton('Add note');
    await fillField('Note', 'Busy morning');
    await pressButton('Save note');
    expect(listStoredShifts(app)).toMatchObject([{ note: 'Busy morning' }]);
  });

  test('closing a typed note asks first', async () => {
    const app = await renderRunning();
    await pressButton('End shift');
    await pressButton('Add note');
    await fillField('Note', 'Busy morning');
    await app.pressBack();
    expectText('Discard your changes?');
  });

  test('"Still working" resumes the shift', async () => {
    await renderRunning();
    await pressButton('End shift');
    await pressButton('Still working');
    expectText('On the clock');
  });

  test('"Discard" removes a shift of under a minute', async () => {
    const app = await renderRunning({ now: '2027-01-14 07:00:30' });
    await pressButton('End shift');
    await pressButton('Discard');
    expect(listStoredShifts(app)).toEqual([]);
  });

  test('on Wednesday, for a shift of Monday 09:00, asks for the finish time', async () => {
    const app = await renderApp({ data: buildAppData(), now: '2027-01-11 09:00' });
    await pressButton('Start');
    await app.relaunch({ afterSeconds: 2 * DAY });

    await pressButton('End shift');
    expectText('When did you finish?');
    expectLabel('Finish time, 5:00 PM');
    await pressButton('End shift');

    expect(screen.getByTestId('summary-amount')).toHaveTextContent('$160.00');
  });

  test('that would overlap opens Shift Edit, where an earlier end completes the shift', async () => {
    const laterShift = buildTestShift('2027-01-14 08:30', '2027-01-14 12:00');
    const app = await renderRunning({ shifts: [runningShift, laterShift] });

    await pressButton('End shift');
    expectText('This overlaps your shift on Thu, Jan 14, 8:30 AM – 12:00 PM.');
    await app.pickValue('End time', '08:30');
    await pressButton('Save');

    expect(listStoredShifts(app)[0]).toMatchObject({ state: 'completed', end: laterShift.start });
  });
});
