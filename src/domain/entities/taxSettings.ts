import { z } from 'zod';
import { amountSchema, MAX_PERCENT, MAX_WEEKLY_HOURS, signedAmountSchema } from './limits';

export const taxSettingsSchema = z.object({
  filingStatus: z.enum(['single', 'married_joint', 'head_household']),
  step2Checked: z.boolean(),
  dependentsAmount: amountSchema,
  otherIncome: amountSchema,
  extraDeductions: amountSchema,
  projectedWeeklyHours: z.number().min(0).max(MAX_WEEKLY_HOURS),
  socialSecurityOn: z.boolean(),
  coloradoOn: z.boolean(),
  /** Null means the tax table's default allowance for the filing status. */
  coDr0004Allowance: amountSchema.nullable(),
  coRoundWhole: z.boolean(),
  coFamliOn: z.boolean().default(false),
  /** Another state's tax, as a percentage (4.25) of gross less pre-tax deductions. */
  otherStatePercent: z.number().min(0).max(MAX_PERCENT).default(0),
  afterTaxPerCheck: amountSchema.default(0),
  extraFederalPerCheck: signedAmountSchema,
  extraStatePerCheck: signedAmountSchema,
  displayMode: z.enum(['gross', 'net']),
});

export type TaxSettings = z.infer<typeof taxSettingsSchema>;
export type FilingStatus = TaxSettings['filingStatus'];
export type DisplayMode = TaxSettings['displayMode'];

export const DEFAULT_TAX_SETTINGS: TaxSettings = {
  filingStatus: 'single',
  step2Checked: false,
  dependentsAmount: 0,
  otherIncome: 0,
  extraDeductions: 0,
  projectedWeeklyHours: 40,
  socialSecurityOn: true,
  coloradoOn: false,
  coDr0004Allowance: null,
  coRoundWhole: false,
  coFamliOn: false,
  otherStatePercent: 0,
  afterTaxPerCheck: 0,
  extraFederalPerCheck: 0,
  extraStatePerCheck: 0,
  displayMode: 'gross',
};
