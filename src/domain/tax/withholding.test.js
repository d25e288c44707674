import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../../../test/arbitraries';
import { buildTaxContext } from '../../../test/builders';
import { TAX_TABLES } from './taxTables';
import { estimateWithholding, sumDeductions } from './withholding';

const amount = fc.oneof(fc.constant(0), fc.nat(50_000), fc.nat(999_999_999));
const signedAmount = fc.integer({ min: -50_000, max: 50_000 });

const contextArbitrary = fc.record({
  taxSettings: fc.record({
    filingStatus: fc.constantFrom('single', 'married_joint', 'head_household'),
    step2Checked: fc.boolean(),
    dependentsAmount: amount,
    otherIncome: amount,
    extraDeductions: amount,
    socialSecurityOn: fc.boolean(),
    coloradoOn: fc.boolean(),
    coDr0004Allowance: fc.option(amount),
    coRoundWhole: fc.boolean(),
    coFamliOn: fc.boolean(),
    otherStatePercent: fc.constantFrom(0, 3.07, 100),
    afterTaxPerCheck: amount,
    extraFederalPerCheck: signedAmount,
    extraStatePerCheck: signedAmount,
  }),
  preTaxDeductions: fc.array(
    fc.record({ amountPerCheck: fc.nat(30_000), reducesFica: fc.boolean() }),
    { maxLength: 3 },
  ),
  taxTable: fc.constantFrom(...TAX_TABLES),
  periodsPerYear: fc.constantFrom(52, 26, 24, 12),
  yearToDateFicaWagesCents: fc.nat(25_000_000),
});

test('net is between 0 and gross', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), contextArbitrary, (grossCents, context) => {
      const { netCents } = estimateWithholding(grossCents, context);
      expect(netCents).toBeGreaterThanOrEqual(0);
      expect(netCents).toBeLessThanOrEqual(grossCents);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the lines sum to the net unless it is floored', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), contextArbitrary, (grossCents, context) => {
      const { netCents, deductions } = estimateWithholding(grossCents, context);
      expect(Object.values(deductions).every(Number.isInteger)).toBe(true);
      expect(netCents).toBe(Math.max(0, grossCents - sumDeductions(deductions)));
    }),
    PROPERTY_OPTIONS,
  );
});

test('zero gross has zero on every line', () => {
  fc.assert(
    fc.property(contextArbitrary, context => {
      expect(new Set(Object.values(estimateWithholding(0, context).deductions))).toEqual(
        new Set([0]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('FAMLI is 0.43% of FICA wages in 2027', () => {
  const context = buildTaxContext({ coFamliOn: true });
  expect(estimateWithholding(160_000, context).deductions.coFamli).toBe(688);
});

test('FAMLI stops at the Social Security wage base', () => {
  const context = { ...buildTaxContext({ coFamliOn: true }), yearToDateFicaWagesCents: 19_130_000 };
  expect(estimateWithholding(160_000, context).deductions.coFamli).toBe(430);
});

test("another state's tax is a percentage of gross less pre-tax deductions", () => {
  const context = {
    ...buildTaxContext({ otherStatePercent: 3.07 }),
    preTaxDeductions: [{ amountPerCheck: 10_000, reducesFica: false }],
  };
  expect(estimateWithholding(160_000, context).deductions.otherState).toBe(4605);
});

test('after-tax deductions lower the net and no tax', () => {
  const context = buildTaxContext({ afterTaxPerCheck: 2500 });
  expect(estimateWithholding(100_000, context).netCents).toBe(88_735 - 2500);
});

test('the state adjustment applies with Colorado off', () => {
  const context = buildTaxContext({ extraStatePerCheck: 1000 });
  expect(estimateWithholding(100_000, context).netCents).toBe(88_735 - 1000);
});
