import { createEmptyAppData } from '../src/domain/entities/appData';
import { buildShift } from '../src/domain/entities/shift';
import { listOccurrences } from '../src/domain/schedule/templateShifts';
import { groupShiftsByMonth } from '../src/domain/shifts/shiftsByMonth';
import { addDays, getWeekday, getWeekStart } from '../src/domain/time/calendarDate';
import { getLocalDate, toInstant } from '../src/domain/time/zonedTime';

const DAYS_PER_MONTH = 30.44;

/** Seven patterns over five-day weeks, so that weeks differ and some reach overtime. */
const SHIFT_PATTERNS = [
  { startTime: '09:00', minutes: 510, breakMinutes: 30 },
  { startTime: '09:00', minutes: 510, breakMinutes: 30, note: 'Covered the register' },
  { startTime: '08:30', minutes: 645, breakMinutes: 45 },
  { startTime: '18:00', minutes: 510, breakMinutes: 30 },
  { startTime: '12:00', minutes: 335, breakMinutes: 0 },
  { startTime: '07:00', minutes: 600, breakMinutes: 30, note: 'Inventory day' },
  { startTime: '14:30', minutes: 522, breakMinutes: 30 },
];

const TEMPLATE = {
  id: 'demo-template',
  name: 'Opening',
  weekdays: [1, 3, 5],
  startTime: '07:00',
  durationMinutes: 510,
  breakMinutes: 30,
  reminderLeadMinutes: 60,
  active: true,
};

/** One shift on each of the `shiftCount` weekdays before yesterday, oldest first. */
function createCompletedShifts(shiftCount, today, timeZone) {
  const shifts = [];
  for (let date = addDays(today, -2); shifts.length < shiftCount; date = addDays(date, -1)) {
    if (![0, 6].includes(getWeekday(date))) {
      const { startTime, minutes, ...fields } = SHIFT_PATTERNS[shifts.length % 7];
      const start = toInstant(date, startTime, timeZone);
      const end = start + minutes * 60;
      const id = `demo-shift-${date}`;
      shifts.push(
        buildShift({ id, state: 'completed', start, end, timeZone, updatedAt: end, ...fields }),
      );
    }
  }
  return shifts.reverse();
}

/** A raise every year, up to $20.00 from 100 days ago; oldest first. */
function createPayRates(firstDate, today, now) {
  const payRates = [];
  let effectiveFrom = addDays(today, -100);
  do {
    const hourlyRate = Math.round(2000 * 0.97 ** payRates.length);
    payRates.unshift({
      id: `demo-rate-${effectiveFrom}`,
      hourlyRate,
      effectiveFrom,
      createdAt: now,
    });
    effectiveFrom = addDays(effectiveFrom, -365);
  } while (payRates[0].effectiveFrom > firstDate);
  return payRates;
}

/** A history with overtime, night pay and raises. Give either `monthCount` or `shiftCount`. */
export function createDemoData({
  monthCount,
  shiftCount = Math.round((monthCount * DAYS_PER_MONTH * 5) / 7),
  now,
  timeZone,
}) {
  const today = getLocalDate(now, timeZone);
  const empty = createEmptyAppData(today);
  const completedShifts = createCompletedShifts(shiftCount, today, timeZone);
  let scheduledCount = 0;
  const createId = () => `demo-scheduled-${(scheduledCount += 1)}`;
  const scheduledShifts = listOccurrences(TEMPLATE, { now, timeZone, createId });

  return {
    ...empty,
    payRates: createPayRates(getLocalDate(completedShifts[0].start, timeZone), today, now),
    shiftsByMonth: groupShiftsByMonth([...completedShifts, ...scheduledShifts]),
    templates: [TEMPLATE],
    payRules: {
      ...empty.payRules,
      anchorDate: addDays(getWeekStart(today, 1), -7),
      paydayOffsetDays: 5,
      nightStart: '22:00',
      nightEnd: '06:00',
      nightValue: 200,
    },
    taxSettings: { ...empty.taxSettings, coloradoOn: true },
    preTaxDeductions: [
      { id: 'demo-deduction', name: 'Health insurance', amountPerCheck: 6500, reducesFica: true },
    ],
    preferences: { ...empty.preferences, isPayScheduleConfirmed: true },
  };
}
