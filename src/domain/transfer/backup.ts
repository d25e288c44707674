import { z } from 'zod';
import { RECOVERY_KEY_PREFIX, type AppData, type RecoveredValues } from '../entities/appData';
import { payRateSchema, sortPayRates } from '../entities/payRate';
import { payRulesSchema } from '../entities/payRules';
import { preferencesSchema } from '../entities/preferences';
import { preTaxDeductionSchema } from '../entities/preTaxDeduction';
import { shiftSchema, type Shift } from '../entities/shift';
import { taxSettingsSchema } from '../entities/taxSettings';
import { templateSchema } from '../entities/template';
import { fail, succeed, type Result } from '../result';
import { doShiftsOverlap } from '../shifts/overlap';
import { groupShiftsByMonth, listAllShifts } from '../shifts/shiftsByMonth';
import { findLengthError } from '../shifts/validateShift';
import { compareByStart, instantSchema, type Instant } from '../time/instant';

const BACKUP_FORMAT = 'paydial-backup';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

export interface Backup {
  createdAt: Instant;
  data: Omit<AppData, 'deviceState'>;
  recoveredValues: RecoveredValues;
}

function isUnique(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

function createListSchema<Item extends { id: string }>(itemSchema: z.ZodType<Item>) {
  return z.array(itemSchema).refine(items => isUnique(items.map(({ id }) => id)), 'duplicate id');
}

function hasOverlappingShifts(shifts: readonly Shift[]): boolean {
  const completedShifts = shifts.filter(({ state }) => state === 'completed').sort(compareByStart);
  return completedShifts.some((shift, index) => {
    const nextShift = completedShifts[index + 1];
    return nextShift !== undefined && doShiftsOverlap(shift, nextShift, shift.start);
  });
}

function hasValidBreaks(shift: Shift): boolean {
  const areInOrder = shift.breaks.every(
    ({ start }, index) => index === 0 || (shift.breaks[index - 1]?.end ?? Infinity) <= start,
  );
  return areInOrder && findLengthError(shift) === null;
}

/** A refinement's message is written for users; zod's own messages are not. */
function describeIssue({ code, path, message }: z.core.$ZodIssue): string {
  const pathText = z.core.toDotPath(path);
  return code === 'custom' ? `${pathText}: ${message}` : `${pathText} is missing or wrong`;
}

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

const backupSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  createdAt: instantSchema,
  payRates: createListSchema(payRateSchema).refine(
    payRates => isUnique(payRates.map(({ effectiveFrom }) => effectiveFrom)),
    'two rates start on the same date',
  ),
  shifts: createListSchema(shiftSchema)
    .refine(shifts => shifts.every(hasValidBreaks), 'a break does not fit its shift')
    .refine(
      shifts => shifts.filter(({ state }) => state === 'running').length <= 1,
      'more than one shift is running',
    )
    .refine(shifts => !hasOverlappingShifts(shifts), 'two completed shifts overlap'),
  templates: createListSchema(templateSchema),
  payRules: payRulesSchema,
  taxSettings: taxSettingsSchema,
  preTaxDeductions: createListSchema(preTaxDeductionSchema),
  preferences: preferencesSchema,
  recoveredValues: z.record(z.string().startsWith(RECOVERY_KEY_PREFIX), z.string()),
});

export function serializeBackup({ createdAt, data, recoveredValues }: Backup): string {
  const file: z.input<typeof backupSchema> = {
    version: BACKUP_VERSION,
    createdAt,
    payRates: data.payRates,
    templates: data.templates,
    payRules: data.payRules,
    taxSettings: data.taxSettings,
    preTaxDeductions: data.preTaxDeductions,
    preferences: data.preferences,
    shifts: listAllShifts(data.shiftsByMonth),
    recoveredValues,
  };
  return JSON.stringify({ format: BACKUP_FORMAT, ...file });
}

/** Validates the whole file before any of it is used. */
export function parseBackup(text: string): Result<Backup> {
  let json: unknown;
  try {
    // `trim` also removes the byte order mark that some editors add.
    json = JSON.parse(text.trim());
  } catch {
    return fail(text.includes(BACKUP_FORMAT) ? 'backupTruncated' : 'backupForeign');
  }

  const header = headerSchema.safeParse(json);
  if (!header.success) {
    return fail('backupForeign');
  }
  if (header.data.version > BACKUP_VERSION) {
    return fail('backupNewerVersion');
  }

  const parsed = backupSchema.safeParse(json);
  if (!parsed.success) {
    const [detail = ''] = parsed.error.issues.map(describeIssue);
    return fail({ code: 'backupInvalid', detail });
  }
  const file = parsed.data;
  return succeed({
    createdAt: file.createdAt,
    recoveredValues: file.recoveredValues,
    data: {
      payRates: sortPayRates(file.payRates),
      shiftsByMonth: groupShiftsByMonth(file.shifts),
      templates: file.templates,
      payRules: file.payRules,
      taxSettings: file.taxSettings,
      preTaxDeductions: file.preTaxDeductions,
      preferences: file.preferences,
    },
  });
}
