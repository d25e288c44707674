import { serializeBackup } from '../../../src/domain/transfer/backup';
import { buildAppData, parseLocalTime } from '../../../test/builders';
import { buildDemoData, chainSteps, createNavigationSteps, NOTIFICATIONS_ON } from '../sceneData';

const data = buildDemoData();
const backupText = serializeBackup({
  createdAt: parseLocalTime('2027-01-14 08:00'),
  data,
  recoveredValues: {},
});

const openPayRules = createNavigationSteps('Settings', 'Pay Rules');
const openTakeHome = createNavigationSteps('Settings', 'Take-Home Estimate');
const openReminders = createNavigationSteps('Settings', 'Reminders & Shortcuts');

export default [
  { name: 'settings', data, settings: NOTIFICATIONS_ON, steps: createNavigationSteps('Settings') },
  {
    name: 'settings-pay-rules-unconfirmed',
    data: buildAppData({ preferences: { isPayScheduleConfirmed: false } }),
    steps: openPayRules,
  },
  {
    name: 'settings-pay-rules-changed',
    data,
    steps: chainSteps(openPayRules, async app => {
      await app.fillField('Daily threshold', '8');
      await app.fillField('Multiplier', '9');
    }),
  },
  { name: 'settings-take-home', data, steps: openTakeHome },
  {
    name: 'settings-take-home-invalid',
    data: buildAppData({ taxSettings: { extraFederalPerCheck: -1462 } }),
    steps: chainSteps(openTakeHome, app => app.fillField('Other income', '1.234')),
  },
  {
    name: 'settings-filing-status',
    data,
    steps: createNavigationSteps('Settings', 'Take-Home Estimate', 'Filing status'),
  },
  {
    name: 'settings-deduction',
    data,
    steps: createNavigationSteps('Settings', 'Take-Home Estimate', 'Health insurance'),
  },
  { name: 'settings-reminders', data, steps: openReminders },
  {
    name: 'settings-reminders-denied',
    data: buildAppData(),
    settings: { notificationPermission: 'denied' },
    steps: openReminders,
  },
  {
    name: 'settings-erase',
    data,
    steps: createNavigationSteps('Settings', 'Reminders & Shortcuts', 'Erase all data'),
  },
  { name: 'settings-backup', data, steps: createNavigationSteps('Settings', 'Backup & Restore') },
  { name: 'settings-restore', steps: app => app.chooseFile('Restore from a backup', backupText) },
  {
    name: 'settings-restore-refused',
    steps: app => app.chooseFile('Restore from a backup', backupText.slice(0, 900)),
  },
];
