import { z } from 'zod';
import type { AppData, EntityName } from '../domain/entities/appData';
import { deviceStateSchema } from '../domain/entities/deviceState';
import { payRateSchema } from '../domain/entities/payRate';
import { payRulesSchema } from '../domain/entities/payRules';
import { preferencesSchema } from '../domain/entities/preferences';
import { preTaxDeductionSchema } from '../domain/entities/preTaxDeduction';
import { shiftSchema, type Shift } from '../domain/entities/shift';
import { taxSettingsSchema } from '../domain/entities/taxSettings';
import { templateSchema } from '../domain/entities/template';
import { getMonthKey, type MonthKey } from '../domain/shifts/shiftsByMonth';

export const FORMAT_VERSION = 1;
export const FORMAT_VERSION_KEY = 'formatVersion';
export const SHIFTS_KEY_PREFIX = 'shifts:';
/** With an entity's name, marks a repaired corruption that the user has not been told about. */
export const NOTICE_KEY_PREFIX = 'notice:';

/** An empty value stands for a deleted one, because a `setMany` transaction cannot delete. */
export const DELETED_VALUE = '';

/** An entity that is stored whole, under its own name. */
type SingleKeyEntityName = Exclude<EntityName, 'shiftsByMonth'>;

export interface Decoded<Value> {
  /** The valid part of the stored text; undefined when none of it is usable. */
  value: Value | undefined;
  isCorrupt: boolean;
}

export type Decoder<Value> = (text: string) => Decoded<Value>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function createValueDecoder<Value>(schema: z.ZodType<Value>): Decoder<Value> {
  return text => {
    const parsed = schema.safeParse(parseJson(text));
    return { value: parsed.data, isCorrupt: !parsed.success };
  };
}

/** Keeps the valid records beside an invalid one. */
function createListDecoder<Item>(itemSchema: z.ZodType<Item>): Decoder<Item[]> {
  return text => {
    const records = parseJson(text);
    if (!Array.isArray(records)) {
      return { value: undefined, isCorrupt: true };
    }
    const items = records
      .map(record => itemSchema.safeParse(record).data)
      .filter(item => item !== undefined);
    return { value: items, isCorrupt: items.length < records.length };
  };
}

export const decodeFormatVersion = createValueDecoder(z.int().positive());

export const ENTITY_DECODERS: { [Name in SingleKeyEntityName]: Decoder<AppData[Name]> } = {
  payRates: createListDecoder(payRateSchema),
  templates: createListDecoder(templateSchema),
  payRules: createValueDecoder(payRulesSchema),
  taxSettings: createValueDecoder(taxSettingsSchema),
  preTaxDeductions: createListDecoder(preTaxDeductionSchema),
  preferences: createValueDecoder(preferencesSchema),
  deviceState: createValueDecoder(deviceStateSchema),
};

export const SINGLE_KEY_ENTITY_NAMES = Object.keys(ENTITY_DECODERS) as SingleKeyEntityName[];

const decodeShifts = createListDecoder(shiftSchema);

/** A shift under another month's key is invalid, because no edit could find it there. */
export function decodeMonth(text: string, monthKey: MonthKey): Decoded<Shift[]> {
  const { value, isCorrupt } = decodeShifts(text);
  const shifts = value?.filter(shift => getMonthKey(shift.start) === monthKey);
  return { value: shifts, isCorrupt: isCorrupt || shifts?.length !== value?.length };
}

/** The storage entries for `changes`, with the format version. */
export function encodeEntries(changes: Partial<AppData>): Record<string, string> {
  const { shiftsByMonth = {}, ...singleKeyEntities } = changes;
  const entries = [
    [FORMAT_VERSION_KEY, FORMAT_VERSION],
    ...Object.entries(singleKeyEntities),
    ...Object.entries(shiftsByMonth).map(([monthKey, month]) => [
      SHIFTS_KEY_PREFIX + monthKey,
      month,
    ]),
  ];
  return Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}
