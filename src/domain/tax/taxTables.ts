import table2024 from '../../../assets/taxTables/2024.json';
import table2025 from '../../../assets/taxTables/2025.json';
import table2026 from '../../../assets/taxTables/2026.json';
import table2027 from '../../../assets/taxTables/2027.json';
import type { FilingStatus } from '../entities/taxSettings';
import type { Cents } from '../money/cents';

/** `rate` applies to the annual amount above `threshold`. */
export interface TaxBracket {
  threshold: Cents;
  rate: number;
}

/** Amounts are cents, rates are basis points, and each status's brackets ascend. */
export interface TaxTable {
  year: number;
  federalBrackets: (TaxBracket & { status: string })[];
  /** The IRS schedule for a checked W-4 step 2. Its 0% row is the halved standard deduction. */
  federalStep2Brackets: (TaxBracket & { status: string; baseTax: Cents })[];
  standardDeduction: Record<FilingStatus, Cents>;
  ssRate: number;
  ssWageBase: Cents;
  medicareRate: number;
  coBrackets: TaxBracket[];
  coDefaultAllowance: Record<FilingStatus, Cents>;
  coFamliRate: number;
}

export const TAX_TABLES: readonly TaxTable[] = [table2024, table2025, table2026, table2027];

/** The table of `taxYear`, or of the nearest year that has one. */
export function findTaxTable(taxYear: number): TaxTable {
  return TAX_TABLES.reduce((nearest, table) =>
    Math.abs(table.year - taxYear) < Math.abs(nearest.year - taxYear) ? table : nearest,
  );
}
