import type { ShiftsByMonth } from '../shifts/shiftsByMonth';
import type { CalendarDate } from '../time/calendarDate';
import { DEFAULT_DEVICE_STATE, type DeviceState } from './deviceState';
import type { PayRate } from './payRate';
import { createDefaultPayRules, type PayRules } from './payRules';
import { DEFAULT_PREFERENCES, type Preferences } from './preferences';
import type { PreTaxDeduction } from './preTaxDeduction';
import { DEFAULT_TAX_SETTINGS, type TaxSettings } from './taxSettings';
import type { Template } from './template';

/** Everything that the app stores. */
export interface AppData {
  /** Oldest first. */
  payRates: PayRate[];
  shiftsByMonth: ShiftsByMonth;
  templates: Template[];
  payRules: PayRules;
  taxSettings: TaxSettings;
  preTaxDeductions: PreTaxDeduction[];
  preferences: Preferences;
  deviceState: DeviceState;
}

export type EntityName = keyof AppData;

/** Stored text that failed validation, by the recovery key that preserves it. */
export type RecoveredValues = Record<string, string>;

export const RECOVERY_KEY_PREFIX = 'recovery:';

export function createEmptyAppData(today: CalendarDate): AppData {
  return {
    payRates: [],
    shiftsByMonth: {},
    templates: [],
    payRules: createDefaultPayRules(today),
    taxSettings: DEFAULT_TAX_SETTINGS,
    preTaxDeductions: [],
    preferences: DEFAULT_PREFERENCES,
    deviceState: DEFAULT_DEVICE_STATE,
  };
}
