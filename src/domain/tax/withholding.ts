import type { PreTaxDeduction } from '../entities/preTaxDeduction';
import type { TaxSettings } from '../entities/taxSettings';
import { BASIS_POINT_SCALE, scaleCents, type Cents } from '../money/cents';
import { sumBy } from '../sumBy';
import { calculateColoradoTax, calculateFederalTax } from './incomeTax';
import type { TaxTable } from './taxTables';

export interface TaxContext {
  taxSettings: TaxSettings;
  preTaxDeductions: readonly PreTaxDeduction[];
  taxTable: TaxTable;
  periodsPerYear: number;
  /** The FICA wages of the earlier periods of the same tax year. */
  yearToDateFicaWagesCents: Cents;
}

/** What comes off a paycheck. The taxes exclude the adjustments, which may be negative. */
export type Deductions = Record<
  | 'federal'
  | 'socialSecurity'
  | 'medicare'
  | 'colorado'
  | 'coFamli'
  | 'otherState'
  | 'preTax'
  | 'afterTax'
  | 'federalAdjustment'
  | 'stateAdjustment',
  Cents
>;

export interface Estimate {
  grossCents: Cents;
  /** `grossCents` less all deductions, floored at 0. */
  netCents: Cents;
  deductions: Deductions;
  /** The amounts that the taxes were computed from. */
  bases: {
    federalAnnualTaxableCents: Cents;
    coloradoAnnualTaxableCents: Cents;
    /** Gross less all pre-tax deductions. */
    taxableWagesCents: Cents;
    ficaWagesCents: Cents;
    /** The FICA wages below the year's Social Security wage base. */
    cappedFicaWagesCents: Cents;
  };
}

export function sumPreTaxDeductions(preTaxDeductions: readonly PreTaxDeduction[]): Cents {
  return sumBy(preTaxDeductions, deduction => deduction.amountPerCheck);
}

export function getFicaWages(
  grossCents: Cents,
  preTaxDeductions: readonly PreTaxDeduction[],
): Cents {
  const exemptDeductions = preTaxDeductions.filter(deduction => deduction.reducesFica);
  return Math.max(0, grossCents - sumPreTaxDeductions(exemptDeductions));
}

export function sumDeductions(deductions: Deductions): Cents {
  return sumBy(Object.values(deductions), cents => cents);
}

function applyRate(cents: Cents, basisPoints: number): Cents {
  return scaleCents(cents, basisPoints, BASIS_POINT_SCALE);
}

/** The part of `adjustmentCents` that takes effect: a tax plus its adjustment is never negative. */
function clampAdjustment(taxCents: Cents, adjustmentCents: Cents): Cents {
  return Math.max(0, taxCents + adjustmentCents) - taxCents;
}

/** Removes every setting that would put an amount on a paycheck with no gross. */
function withoutFixedAmounts(context: TaxContext): TaxContext {
  return {
    ...context,
    preTaxDeductions: [],
    taxSettings: {
      ...context.taxSettings,
      otherIncome: 0,
      afterTaxPerCheck: 0,
      extraFederalPerCheck: 0,
      extraStatePerCheck: 0,
    },
  };
}

export function estimateWithholding(grossCents: Cents, context: TaxContext): Estimate {
  const { taxSettings, preTaxDeductions, taxTable, periodsPerYear, yearToDateFicaWagesCents } =
    grossCents === 0 ? withoutFixedAmounts(context) : context;

  const preTaxCents = sumPreTaxDeductions(preTaxDeductions);
  const taxableWagesCents = Math.max(0, grossCents - preTaxCents);
  const annualWagesCents = taxableWagesCents * periodsPerYear;
  const incomeTaxInput = { annualWagesCents, periodsPerYear, taxSettings, taxTable };
  const federal = calculateFederalTax(incomeTaxInput);
  const colorado = calculateColoradoTax(incomeTaxInput);
  const otherStateCents = applyRate(
    taxableWagesCents,
    Math.round(taxSettings.otherStatePercent * 100),
  );

  const ficaWagesCents = getFicaWages(grossCents, preTaxDeductions);
  const remainingWageBaseCents = Math.max(0, taxTable.ssWageBase - yearToDateFicaWagesCents);
  const cappedFicaWagesCents = Math.min(ficaWagesCents, remainingWageBaseCents);

  const deductions: Deductions = {
    federal: federal.taxCents,
    socialSecurity: taxSettings.socialSecurityOn
      ? applyRate(cappedFicaWagesCents, taxTable.ssRate)
      : 0,
    medicare: applyRate(ficaWagesCents, taxTable.medicareRate),
    colorado: colorado.taxCents,
    coFamli: taxSettings.coFamliOn ? applyRate(cappedFicaWagesCents, taxTable.coFamliRate) : 0,
    otherState: otherStateCents,
    preTax: preTaxCents,
    afterTax: taxSettings.afterTaxPerCheck,
    federalAdjustment: clampAdjustment(federal.taxCents, taxSettings.extraFederalPerCheck),
    stateAdjustment: clampAdjustment(
      colorado.taxCents + otherStateCents,
      taxSettings.extraStatePerCheck,
    ),
  };

  return {
    grossCents,
    netCents: Math.max(0, grossCents - sumDeductions(deductions)),
    deductions,
    bases: {
      federalAnnualTaxableCents: federal.annualTaxableCents,
      coloradoAnnualTaxableCents: colorado.annualTaxableCents,
      taxableWagesCents,
      ficaWagesCents,
      cappedFicaWagesCents,
    },
  };
}
