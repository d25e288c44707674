import type { TaxSettings } from '../entities/taxSettings';
import { BASIS_POINT_SCALE, CENTS_PER_DOLLAR, scaleCents, type Cents } from '../money/cents';
import type { TaxBracket, TaxTable } from './taxTables';

interface IncomeTaxInput {
  annualWagesCents: Cents;
  periodsPerYear: number;
  taxSettings: TaxSettings;
  taxTable: TaxTable;
}

/** One paycheck's tax, and the annual amount that was taxed. */
interface IncomeTax {
  taxCents: Cents;
  annualTaxableCents: Cents;
}

/** `scaledTax` is the exact annual tax, in ten-thousandths of a cent. */
interface AnnualTax {
  scaledTax: number;
  annualTaxableCents: Cents;
}

function applyBrackets(annualTaxableCents: Cents, brackets: readonly TaxBracket[]): AnnualTax {
  let scaledTax = 0;
  brackets.forEach(({ threshold, rate }, index) => {
    const ceiling = Math.min(annualTaxableCents, brackets[index + 1]?.threshold ?? Infinity);
    scaledTax += Math.max(0, ceiling - threshold) * rate;
  });
  return { scaledTax, annualTaxableCents };
}

function applyStandardSchedule(incomeCents: Cents, input: IncomeTaxInput): AnnualTax {
  const { filingStatus } = input.taxSettings;
  const { federalBrackets, standardDeduction } = input.taxTable;
  return applyBrackets(
    Math.max(0, incomeCents - standardDeduction[filingStatus]),
    federalBrackets.filter(({ status }) => status === filingStatus),
  );
}

/** Uses each row's published `baseTax`, which the rounded thresholds do not reproduce exactly. */
function applyStep2Schedule(incomeCents: Cents, input: IncomeTaxInput): AnnualTax {
  const { filingStatus } = input.taxSettings;
  const { federalStep2Brackets, standardDeduction } = input.taxTable;
  const row = federalStep2Brackets.findLast(
    ({ status, threshold }) => status === filingStatus && threshold <= incomeCents,
  );
  return {
    scaledTax: row ? row.baseTax * BASIS_POINT_SCALE + row.rate * (incomeCents - row.threshold) : 0,
    annualTaxableCents: Math.max(0, incomeCents - Math.round(standardDeduction[filingStatus] / 2)),
  };
}

export function calculateFederalTax(input: IncomeTaxInput): IncomeTax {
  const { step2Checked, otherIncome, extraDeductions, dependentsAmount } = input.taxSettings;
  const incomeCents = input.annualWagesCents + otherIncome - extraDeductions;
  const applySchedule = step2Checked ? applyStep2Schedule : applyStandardSchedule;
  const { scaledTax, annualTaxableCents } = applySchedule(incomeCents, input);
  const scaledTaxAfterCredits = Math.max(0, scaledTax - dependentsAmount * BASIS_POINT_SCALE);
  return {
    taxCents: scaleCents(scaledTaxAfterCredits, 1, BASIS_POINT_SCALE * input.periodsPerYear),
    annualTaxableCents,
  };
}

export function calculateColoradoTax(input: IncomeTaxInput): IncomeTax {
  const { coloradoOn, coDr0004Allowance, coRoundWhole, filingStatus } = input.taxSettings;
  if (!coloradoOn) {
    return { taxCents: 0, annualTaxableCents: 0 };
  }
  const allowanceCents = coDr0004Allowance ?? input.taxTable.coDefaultAllowance[filingStatus];
  const { scaledTax, annualTaxableCents } = applyBrackets(
    Math.max(0, input.annualWagesCents - allowanceCents),
    input.taxTable.coBrackets,
  );
  const unitCents = coRoundWhole ? CENTS_PER_DOLLAR : 1;
  const unitCount = scaleCents(scaledTax, 1, BASIS_POINT_SCALE * input.periodsPerYear * unitCents);
  return { taxCents: unitCount * unitCents, annualTaxableCents };
}
