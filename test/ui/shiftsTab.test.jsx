import { act } from '@testing-library/react-native';
import { buildAppData, buildTemplate, buildTestShift } from '../builders';
import { fillField, openTab, pressButton, renderApp, runTimers } from './renderApp';
import {
  expectNoText,
  expectText,
  getRow,
  listStoredShifts,
  openPath,
  pressRow,
  runRowAction,
  selectOption,
  toggleSwitch,
} from './steps';

const scheduled = { state: 'scheduled' };
const tomorrowShift = buildTestShift('2027-01-15 09:00', '2027-01-15 17:00', scheduled);
const passedShift = buildTestShift('2027-01-13 09:00', '2027-01-13 17:00', scheduled);
const runningShift = buildTestShift('2027-01-14 07:00', null);

async function openUpcoming(shifts, options) {
  const app = await renderApp({ data: buildAppData({ shifts }), ...options });
  await openTab('Shifts');
  await selectOption('Upcoming');
  return app;
}

function listStates(app) {
  return listStoredShifts(app).map(shift => shift.state);
}

describe('completed shifts', () => {
  const shifts = [
    buildTestShift('2026-12-30 09:00', '2026-12-30 13:00'),
    buildTestShift('2027-01-12 09:00', '2027-01-12 17:00'),
    buildTestShift('2027-01-13 09:00', '2027-01-13 19:00'),
  ];

  async function openCompleted() {
    const app = await renderApp({ data: buildAppData({ shifts, payRules: { otDailyHours: 8 } }) });
    await openTab('Shifts');
    return app;
  }

  test('have an empty state', async () => {
    await renderApp();
    await openTab('Shifts');
    expectText('No shifts yet. Tap Start on the Now tab.');
  });

  test('are grouped by period with its totals', async () => {
    await openCompleted();
    expectText('18h · $380.00');
    expectText('4h · $80.00');
  });

  test('are marked when they have overtime', async () => {
    await openCompleted();
    expect(getRow('Wed, Jan 13')).toHaveTextContent(/Overtime/);
    expect(getRow('Tue, Jan 12')).not.toHaveTextContent(/Overtime/);
  });

  test('two quick deletes are both undone', async () => {
    const app = await openCompleted();
    await runRowAction('Wed, Jan 13', 'delete');
    await runRowAction('Tue, Jan 12', 'delete');
    expectText('2 shifts deleted');
    await pressButton('Undo');
    expect(listStoredShifts(app)).toHaveLength(3);
  });

  test('are exported from the menu', async () => {
    const app = await openCompleted();
    await pressButton('Shifts menu');
    await pressRow('Export CSV');
    expect(app.services.files.getCachedFiles()).toMatchObject([{ mimeType: 'text/csv' }]);
  });
});

describe('scheduled shifts', () => {
  test('show their expected gross', async () => {
    await openUpcoming([tomorrowShift]);
    expect(getRow('Fri, Jan 15')).toHaveTextContent(/\$160\.00/);
  });

  test('can be skipped and put back', async () => {
    const app = await openUpcoming([tomorrowShift]);
    await pressRow('Fri, Jan 15');
    await pressButton('Skip');
    expect(listStates(app)).toEqual(['skipped']);
    await pressRow('Fri, Jan 15');
    await pressButton('Put back on my schedule');
    expect(listStates(app)).toEqual(['scheduled']);
  });

  test('"Start now" starts one and shows the Now tab', async () => {
    await openUpcoming([tomorrowShift]);
    await pressRow('Fri, Jan 15');
    await pressButton('Start now');
    expectText('On the clock');
  });

  test('starting one while another runs asks "End current shift?"', async () => {
    const app = await openUpcoming([runningShift, tomorrowShift]);
    await pressRow('Fri, Jan 15');
    await pressButton('Start now');
    expectText('End current shift?');
    await pressButton('End it and start this one');
    expect(listStates(app)).toEqual(['completed', 'running']);
  });

  test('starting one from its notification while another runs asks too', async () => {
    const app = await openUpcoming([runningShift, tomorrowShift]);
    await act(() => app.services.notifications.pressStartShift(tomorrowShift.id));
    await runTimers();
    expectText('End current shift?');
  });

  test.each([
    ['Worked', 'completed'],
    ['Skipped', 'skipped'],
  ])('a passed one answered with %s becomes %s', async (answer, expectedState) => {
    const app = await openUpcoming([passedShift]);
    expectText('Did you work this shift?');
    await pressButton(answer);
    expect(listStates(app)).toEqual([expectedState]);
  });

  test('a double tap on Worked answers one shift only', async () => {
    const earlierShift = buildTestShift('2027-01-12 09:00', '2027-01-12 17:00', scheduled);
    const app = await openUpcoming([earlierShift, passedShift]);
    await pressRow('Worked');
    await pressRow('Worked');
    expect(listStates(app)).toEqual(['completed', 'scheduled']);
  });

  test('deletes in both lists are undone together', async () => {
    const app = await openUpcoming([{ ...passedShift, state: 'completed' }, tomorrowShift]);
    await runRowAction('Fri, Jan 15', 'delete');
    await selectOption('Completed');
    await runRowAction('Wed, Jan 13', 'delete');
    await pressButton('Undo');
    expect(listStates(app)).toEqual(['completed', 'scheduled']);
  });

  test('a passed one can be corrected and saved as worked', async () => {
    const app = await openUpcoming([passedShift]);
    await pressButton('Edit');
    await fillField('Unpaid break', '45');
    await pressButton('Save as worked');
    expect(listStoredShifts(app)).toMatchObject([{ state: 'completed', breakMinutes: 45 }]);
  });
});

describe('the notification permission', () => {
  async function scheduleShift(notifications) {
    const app = await renderApp({ data: buildAppData(), notifications });
    await openPath('Shifts', 'Add shift', 'Schedule shift', 'Save');
    return app;
  }

  test('is asked for, with the reason, at the first reminder', async () => {
    const app = await scheduleShift({ permission: 'undetermined' });
    expectText(/remind you before a shift/);
    await pressButton('Turn on reminders');
    expect(app.services.notifications.getScheduled()).toHaveLength(1);
  });

  test('is not asked for again after "Not now"', async () => {
    await scheduleShift({ permission: 'undetermined' });
    await pressButton('Not now');
    await openPath('Shifts', 'Add shift', 'Schedule shift', 'Save');
    expectNoText('Get shift reminders?');
  });

  test('once denied, has a banner that opens the settings and goes when granted', async () => {
    const app = await scheduleShift({ permission: 'undetermined', promptAnswer: 'denied' });
    await pressButton('Turn on reminders');
    await pressRow('Settings');
    expect(app.services.notifications.getOpenedSettings()).toEqual(['notifications']);

    app.services.notifications.setStatus({ permission: 'granted' });
    await app.setAppState('active');
    await runTimers();
    expectNoText(/^Reminders are off\./);
  });
});

describe('templates', () => {
  async function openGeneratedTemplate() {
    const app = await renderApp({ data: buildAppData({ templates: [buildTemplate()] }) });
    await openPath('Shifts', 'Shifts menu', 'Templates', 'Generate', 'Opening');
    return app;
  }

  test('need a name and a weekday', async () => {
    await renderApp();
    await openPath('Shifts', 'Shifts menu', 'Templates', 'Add template', 'Save');
    expectText('Enter a name.');
    expectText('Pick at least one day.');
  });

  test('cannot be longer than 24 h', async () => {
    await openGeneratedTemplate();
    await fillField('Length in hours', '24');
    expectText('A shift can last 24 hours at most.');
  });

  test('a corrected length clears its message', async () => {
    await openGeneratedTemplate();
    await fillField('Length in hours', '24');
    await fillField('Length in minutes', '0');
    expectNoText('A shift can last 24 hours at most.');
  });

  test('a change offers to update the upcoming shifts', async () => {
    const app = await openGeneratedTemplate();
    await fillField('Unpaid break', '60');
    await pressButton('Save');
    await pressButton('Update them');
    expect(new Set(listStoredShifts(app).map(shift => shift.breakMinutes))).toEqual(new Set([60]));
  });

  test('a paused one has no Generate', async () => {
    await openGeneratedTemplate();
    await toggleSwitch('Paused');
    await pressButton('Save');
    await pressButton('Keep them as they are');
    expectText('Paused');
    expectNoText('Generate');
  });

  test('deleting one offers to remove its upcoming shifts', async () => {
    const app = await openGeneratedTemplate();
    await pressButton('Delete template');
    await pressButton('Delete and remove them');
    expectText('No templates yet');
    expect(listStoredShifts(app)).toEqual([]);
  });
});
