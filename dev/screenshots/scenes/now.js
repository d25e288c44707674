import { buildAppData, buildPayRate, buildTestShift, parseLocalTime } from '../../../test/builders';
import { buildDemoData, NOTIFICATIONS_ON } from '../sceneData';

const plan = {
  plannedStart: parseLocalTime('2027-01-14 18:00'),
  plannedEnd: parseLocalTime('2027-01-15 02:30'),
  plannedBreakMinutes: 0,
};
const eveningShift = buildTestShift('2027-01-14 18:00', null, plan);
const dayShift = buildTestShift('2027-01-14 09:00', null);
const breaks = [
  { start: parseLocalTime('2027-01-14 11:00'), end: parseLocalTime('2027-01-14 11:20') },
  { start: parseLocalTime('2027-01-14 13:30'), end: null },
];

function buildScene(name, localTime, data, steps) {
  return { name, now: parseLocalTime(localTime), data, settings: NOTIFICATIONS_ON, steps };
}

const endShift = app => app.pressButton('End shift');

export default [
  { name: 'now-no-rate' },
  {
    name: 'now-first-shift',
    data: buildAppData({ preferences: { isPayScheduleConfirmed: false } }),
    steps: app => app.pressButton('Start'),
  },
  buildScene(
    'now-idle',
    '2027-01-14 17:35',
    buildDemoData({
      shifts: [
        buildTestShift('2027-01-14 18:00', '2027-01-15 02:30', {
          state: 'scheduled',
          note: 'Closing',
        }),
      ],
    }),
  ),
  buildScene(
    'now-idle-prompts',
    '2027-01-16 09:41',
    buildDemoData({
      taxSettings: { displayMode: 'net' },
      preferences: { defaultReminderLeadMinutes: 60, isPayScheduleConfirmed: false },
    }),
  ),
  buildScene('now-running-night', '2027-01-14 23:24:12', buildDemoData({ shifts: [eveningShift] })),
  buildScene(
    'now-running-take-home',
    '2027-01-14 17:48:30',
    buildDemoData({
      shifts: [dayShift],
      payRules: { otDailyHours: 8 },
      taxSettings: { displayMode: 'net' },
    }),
  ),
  buildScene(
    'now-on-break',
    '2027-01-14 13:42',
    buildDemoData({ shifts: [{ ...dayShift, breaks }] }),
  ),
  buildScene(
    'now-large-amount',
    '2027-01-14 23:24',
    buildDemoData({
      shifts: [dayShift],
      payRules: { otDailyHours: 8 },
      payRates: [buildPayRate(70_135)],
    }),
  ),
  buildScene('now-overdue', '2027-01-15 06:00', buildDemoData({ shifts: [dayShift] })),
  buildScene('now-past-limit', '2027-01-15 16:00', buildDemoData({ shifts: [dayShift] })),
  buildScene('now-clock-set-back', '2027-01-14 07:00', buildDemoData({ shifts: [dayShift] })),
  buildScene(
    'now-finish-time',
    '2027-01-15 16:00',
    buildDemoData({ shifts: [dayShift] }),
    endShift,
  ),
  buildScene(
    'now-summary',
    '2027-01-15 02:30',
    buildDemoData({ shifts: [{ ...eveningShift, plannedBreakMinutes: 30 }] }),
    endShift,
  ),
  buildScene(
    'now-summary-discard',
    '2027-01-14 09:00:20',
    buildAppData({ shifts: [dayShift] }),
    endShift,
  ),
  buildScene('now-note', '2027-01-14 17:00', buildAppData({ shifts: [dayShift] }), async app => {
    await endShift(app);
    await app.pressButton('Add note');
  }),
];
