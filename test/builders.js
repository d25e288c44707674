import moment from 'moment-timezone';
import { createEmptyAppData } from '../src/domain/entities/appData';
import { buildShift } from '../src/domain/entities/shift';
import { DEFAULT_TAX_SETTINGS } from '../src/domain/entities/taxSettings';
import { groupShiftsByMonth } from '../src/domain/shifts/shiftsByMonth';
import { findTaxTable } from '../src/domain/tax/taxTables';

export const DENVER = 'America/Denver';
export const MINUTE = 60;
export const HOUR = 3600;
export const DAY = 86400;

/** 22:00 to 06:00, $2 more an hour. */
export const NIGHT_RULES = { nightStart: '22:00', nightEnd: '06:00', nightValue: 200 };

/** The instant of a local time such as '2027-01-14 09:00'. */
export function parseLocalTime(text, timeZone = DENVER) {
  return moment.tz(text, timeZone).unix();
}

/** `start` and `end` are local times or instants. The shift is running when `end` is null. */
export function buildTestShift(start, end, fields = {}) {
  const timeZone = fields.timeZone ?? DENVER;
  const toInstant = time => (typeof time === 'string' ? parseLocalTime(time, timeZone) : time);
  return buildShift({
    id: `shift-${toInstant(start)}`,
    state: end === null ? 'running' : 'completed',
    start: toInstant(start),
    end: toInstant(end),
    timeZone,
    updatedAt: toInstant(start),
    ...fields,
  });
}

export function buildPayRate(hourlyRate, effectiveFrom = '2020-01-01') {
  return { id: `rate-${effectiveFrom}`, hourlyRate, effectiveFrom, createdAt: 0 };
}

/** Monday, Wednesday and Friday, 07:00 to 15:30 with a 30-minute break. */
export function buildTemplate(fields = {}) {
  return {
    id: 'template-1',
    name: 'Opening',
    weekdays: [1, 3, 5],
    startTime: '07:00',
    durationMinutes: 510,
    breakMinutes: 30,
    reminderLeadMinutes: 60,
    active: true,
    ...fields,
  };
}

/**
 * A whole `AppData`: $20 an hour, biweekly from Monday 2027-01-04, schedule confirmed. `shifts` is a
 * list, and each single-row entity takes only the fields that differ.
 */
export function buildAppData({
  shifts = [],
  payRules,
  taxSettings,
  preferences,
  deviceState,
  ...lists
} = {}) {
  const empty = createEmptyAppData('2027-01-04');
  return {
    ...empty,
    payRates: [buildPayRate(2000)],
    shiftsByMonth: groupShiftsByMonth(shifts),
    payRules: { ...empty.payRules, ...payRules },
    taxSettings: { ...empty.taxSettings, ...taxSettings },
    preferences: { ...empty.preferences, isPayScheduleConfirmed: true, ...preferences },
    deviceState: { ...empty.deviceState, ...deviceState },
    ...lists,
  };
}

/** The first biweekly paycheck of 2027, with no pre-tax deductions. */
export function buildTaxContext(taxSettings = {}) {
  return {
    taxSettings: { ...DEFAULT_TAX_SETTINGS, ...taxSettings },
    preTaxDeductions: [],
    taxTable: findTaxTable(2027),
    periodsPerYear: 26,
    yearToDateFicaWagesCents: 0,
  };
}
