import { buildTaxContext } from '../../../test/builders';
import { comparePaystub, getShortfallSeconds } from './paystub';

const BLANK_PAYSTUB = {
  gross: null,
  federal: null,
  state: null,
  socialSecurity: null,
  medicare: null,
  net: null,
};

/** $1,000 gross: federal $36.15, Social Security $62.00, Medicare $14.50, net $887.35. */
function compareTestPaystub(paystub, taxSettings) {
  return comparePaystub({ ...BLANK_PAYSTUB, ...paystub }, 100_000, buildTaxContext(taxSettings));
}

test('a blank paystub has no difference and nothing to apply', () => {
  expect(compareTestPaystub({})).toMatchObject({ differences: BLANK_PAYSTUB, suggestions: [] });
  expect(compareTestPaystub({}).adjustments).toEqual({});
});

test("the estimate is for the paystub's gross", () => {
  expect(compareTestPaystub({ gross: 84_560 }).estimated.federal).toBe(2071);
});

test('a gross below the tracked gross is a negative difference', () => {
  expect(compareTestPaystub({ gross: 94_000 }).differences.gross).toBe(-6000);
});

test('a $60 shortfall at $20 an hour is 3 hours', () => {
  expect(getShortfallSeconds(6000, 2000)).toBe(3 * 3600);
});

test('adjustments are signed and ignore the stored adjustments', () => {
  const taxSettings = { coloradoOn: true, extraFederalPerCheck: 900, extraStatePerCheck: 900 };
  expect(compareTestPaystub({ federal: 5000, state: 2817 }, taxSettings).adjustments).toEqual({
    extraFederalPerCheck: 1385,
    extraStatePerCheck: -100,
  });
});

test('applied adjustments leave nothing to apply', () => {
  const paystub = { federal: 1200, state: 4000 };
  const { adjustments } = compareTestPaystub(paystub);
  expect(compareTestPaystub(paystub, adjustments).adjustments).toEqual({});
});

test('no Social Security on the paystub suggests turning it off', () => {
  expect(compareTestPaystub({ socialSecurity: 0 }).suggestions).toEqual([
    { reason: 'socialSecurityOff', changes: { socialSecurityOn: false } },
  ]);
});

test('a whole-dollar Colorado amount suggests rounding instead of an adjustment', () => {
  const { suggestions, adjustments } = compareTestPaystub({ state: 2900 }, { coloradoOn: true });
  expect(suggestions.map(({ reason }) => reason)).toEqual(['coRoundWhole']);
  expect(adjustments).toEqual({});
});

test('state tax with no state configured suggests its percentage', () => {
  expect(compareTestPaystub({ state: 3070 }).suggestions[0].changes.otherStatePercent).toBe(3.07);
});

test('a FAMLI-sized remainder suggests FAMLI', () => {
  expect(compareTestPaystub({ net: 88_735 - 430 }).suggestions).toEqual([
    { reason: 'coFamli', changes: { coFamliOn: true } },
  ]);
});

test('another remainder suggests after-tax deductions, net of the tax differences', () => {
  expect(compareTestPaystub({ federal: 4615, net: 88_735 - 1000 - 2500 }).suggestions).toEqual([
    { reason: 'afterTax', changes: { afterTaxPerCheck: 2500 } },
  ]);
});

test('a remainder is not attributed to deductions while the federal line is blank', () => {
  expect(compareTestPaystub({ net: 80_000 }).suggestions).toEqual([]);
});

test("Colorado's own figure suggests Colorado rather than a percentage", () => {
  expect(compareTestPaystub({ state: 2917 }).suggestions).toMatchObject([{ reason: 'coloradoOn' }]);
});

test('lower FICA taxes name the deduction that reduces FICA, and no remainder is guessed', () => {
  const dental = { name: 'Dental', amountPerCheck: 4250, reducesFica: false };
  const paystub = { ...BLANK_PAYSTUB, federal: 3190, medicare: 1388, net: 80_000 };
  const context = { ...buildTaxContext(), preTaxDeductions: [dental] };
  expect(comparePaystub(paystub, 100_000, context)).toMatchObject({
    misflaggedDeduction: dental,
    suggestions: [],
  });
});
