import { buildAppData, buildPayRate, buildTestShift, parseLocalTime } from '../../../test/builders';
import {
  buildDemoData,
  chainSteps,
  createNavigationSteps,
  LONG_NOTE,
  NOTIFICATIONS_ON,
} from '../sceneData';

const data = buildDemoData();
const notificationsOff = { notificationPermission: 'denied' };
const nightShift = buildTestShift('2027-01-13 18:00', '2027-01-14 02:30', { breakMinutes: 30 });
const largeData = buildDemoData({
  payRates: [buildPayRate(150_000)],
  shifts: [{ ...nightShift, note: LONG_NOTE, timeZone: 'America/New_York' }],
});

const openUpcoming = chainSteps(createNavigationSteps('Shifts'), app =>
  app.page.getByRole('radio', { name: 'Upcoming' }).click(),
);
const openTemplates = createNavigationSteps('Shifts', 'Shifts menu', 'Templates');

export default [
  { name: 'shifts-empty', steps: createNavigationSteps('Shifts') },
  { name: 'shifts-completed', data, steps: createNavigationSteps('Shifts') },
  { name: 'shifts-large-amount', data: largeData, steps: createNavigationSteps('Shifts') },
  {
    name: 'shifts-deleted',
    data,
    steps: chainSteps(createNavigationSteps('Shifts'), app => app.swipeLeft(/^Mon, Jan 11/)),
  },
  { name: 'shifts-add-menu', data, steps: createNavigationSteps('Shifts', 'Add shift') },
  { name: 'shifts-upcoming-empty', steps: openUpcoming },
  {
    name: 'shifts-upcoming',
    data,
    now: parseLocalTime('2027-01-16 09:41'),
    settings: notificationsOff,
    steps: openUpcoming,
  },
  {
    name: 'shift-edit',
    data: buildDemoData({ shifts: [nightShift] }),
    steps: createNavigationSteps('Shifts', 'Wed, Jan 13'),
  },
  {
    name: 'shift-edit-long-note',
    data: largeData,
    steps: createNavigationSteps('Shifts', 'Wed, Jan 13'),
  },
  {
    name: 'shift-edit-invalid',
    data,
    steps: chainSteps(createNavigationSteps('Shifts', 'Add shift', 'Log past shift'), async app => {
      await app.pickValue('Start date', '2027-01-12');
      await app.fillField('Different rate', '20000');
    }),
  },
  {
    name: 'shift-edit-running',
    data: buildAppData({ shifts: [buildTestShift('2027-01-14 07:00', null)] }),
    steps: createNavigationSteps('Now', 'Started'),
  },
  {
    name: 'shift-edit-scheduled',
    data,
    settings: NOTIFICATIONS_ON,
    steps: chainSteps(openUpcoming, createNavigationSteps('Shifts', 'Fri, Jan 15')),
  },
  {
    name: 'shift-edit-reminder-prompt',
    data: buildAppData(),
    steps: createNavigationSteps('Shifts', 'Add shift', 'Schedule shift', 'Save'),
  },
  { name: 'templates-empty', steps: openTemplates },
  { name: 'templates', data, steps: openTemplates },
  {
    name: 'template-edit',
    data,
    settings: notificationsOff,
    steps: createNavigationSteps('Shifts', 'Shifts menu', 'Templates', 'Opening'),
  },
  {
    name: 'template-edit-invalid',
    settings: NOTIFICATIONS_ON,
    steps: createNavigationSteps('Shifts', 'Shifts menu', 'Templates', 'Add template', 'Save'),
  },
];
