import { buildAppData, buildPayRate, buildTestShift, parseLocalTime } from '../../../test/builders';
import { buildDemoData, chainSteps, createNavigationSteps, NOTIFICATIONS_ON } from '../sceneData';

const data = buildDemoData();
const openTemplate = createNavigationSteps('Shifts', 'Shifts menu', 'Templates', 'Opening');
const skippedShift = buildTestShift('2027-01-16 09:00', '2027-01-16 17:00', { state: 'skipped' });

const openUpcoming = chainSteps(createNavigationSteps('Shifts'), app =>
  app.page.getByRole('radio', { name: 'Upcoming' }).click(),
);

export default [
  {
    name: 'question-raise',
    data,
    steps: chainSteps(createNavigationSteps('Settings', 'Pay rate'), async app => {
      await app.fillField('Hourly rate', '22');
      await app.pressButton('Save');
    }),
  },
  {
    name: 'question-current-rate',
    data: buildAppData({ payRates: [buildPayRate(2000, '2027-01-14')] }),
    steps: chainSteps(createNavigationSteps('Pay', 'Add rate'), async app => {
      await app.fillField('Hourly rate', '22');
      await app.pickValue('Effective from', '2027-01-11');
      await app.pressButton('Save');
    }),
  },
  {
    name: 'question-future-end',
    data,
    steps: chainSteps(createNavigationSteps('Shifts', 'Add shift', 'Log past shift'), async app => {
      await app.pickValue('Start date', '2027-01-14');
      await app.pressButton('Save');
    }),
  },
  {
    name: 'question-end-current-shift',
    data: buildDemoData({ shifts: [buildTestShift('2027-01-14 09:00', null)] }),
    now: parseLocalTime('2027-01-15 06:50'),
    settings: NOTIFICATIONS_ON,
    steps: chainSteps(openUpcoming, createNavigationSteps('Shifts', 'Fri, Jan 15', 'Start now')),
  },
  {
    name: 'question-template-update',
    data,
    steps: chainSteps(openTemplate, async app => {
      await app.fillField('Unpaid break', '45');
      await app.pressButton('Save');
    }),
  },
  {
    name: 'question-discard',
    data,
    steps: chainSteps(openTemplate, async app => {
      await app.fillField('Name', 'Closing');
      await app.pressButton('Back');
    }),
  },
  {
    name: 'question-restore-skipped-shift',
    data: buildDemoData({ shifts: [skippedShift] }),
    steps: chainSteps(openUpcoming, createNavigationSteps('Shifts', 'Sat, Jan 16')),
  },
];
