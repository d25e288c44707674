import { readdirSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { findTaxTable, TAX_TABLES } from './taxTables';

const STATUSES = ['single', 'married_joint', 'head_household'];

const cents = z.int().nonnegative();
const basisPoints = z.int().min(0).max(5000);
const status = z.enum(STATUSES);
const bracket = { threshold: cents, rate: basisPoints };

const taxTableSchema = z.strictObject({
  year: z.int(),
  federalBrackets: z.array(z.strictObject({ ...bracket, status })),
  federalStep2Brackets: z.array(z.strictObject({ ...bracket, status, baseTax: cents })),
  standardDeduction: z.record(status, cents),
  ssRate: basisPoints,
  ssWageBase: cents,
  medicareRate: basisPoints,
  coBrackets: z.array(z.strictObject(bracket)).min(1),
  coDefaultAllowance: z.record(status, cents),
  coFamliRate: basisPoints,
});

function filterByStatus(brackets, filingStatus) {
  return brackets.filter(row => row.status === filingStatus);
}

test('every file in assets/taxTables is imported', () => {
  const fileNames = readdirSync(path.join(__dirname, '../../../assets/taxTables'));
  expect(TAX_TABLES.map(table => `${table.year}.json`)).toEqual(fileNames.sort());
});

test.each([
  [2019, TAX_TABLES[0].year],
  [2026, 2026],
  [2100, TAX_TABLES.at(-1).year],
])('tax year %i uses the table of %i', (taxYear, expectedYear) => {
  expect(findTaxTable(taxYear).year).toBe(expectedYear);
});

describe.each(TAX_TABLES)('the $year table', table => {
  test('has every field, in cents and basis points', () => {
    expect(taxTableSchema.safeParse(table).error).toBeUndefined();
  });

  test('has brackets that ascend from 0', () => {
    const schedules = STATUSES.flatMap(filingStatus => [
      filterByStatus(table.federalBrackets, filingStatus),
      filterByStatus(table.federalStep2Brackets, filingStatus),
    ]);
    for (const brackets of [...schedules, table.coBrackets]) {
      const thresholds = brackets.map(row => row.threshold);
      expect(thresholds[0]).toBe(0);
      expect(thresholds).toEqual([...new Set(thresholds)].sort((first, second) => first - second));
    }
  });

  test.each(STATUSES)(
    'halves the standard schedule for %s with step 2, within $1',
    filingStatus => {
      const step2Rows = filterByStatus(table.federalStep2Brackets, filingStatus).slice(1);
      filterByStatus(table.federalBrackets, filingStatus).forEach((row, index) => {
        const halvedThreshold = (row.threshold + table.standardDeduction[filingStatus]) / 2;
        expect(step2Rows[index].rate).toBe(row.rate);
        expect(Math.abs(step2Rows[index].threshold - halvedThreshold)).toBeLessThanOrEqual(100);
      });
    },
  );
});
