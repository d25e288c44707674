import { DEFAULT_TAX_SETTINGS } from '../../src/domain/entities/taxSettings';
import { PERIODS_PER_YEAR } from '../../src/domain/pay/payPeriod';
import { findTaxTable } from '../../src/domain/tax/taxTables';
import { estimateWithholding } from '../../src/domain/tax/withholding';
import withholdingCases from '../fixtures/withholdingCases.json';

test.each(withholdingCases.map(testCase => [testCase.name, testCase]))('%s', (_name, testCase) => {
  const { deductions, netCents } = estimateWithholding(testCase.grossCents, {
    taxSettings: { ...DEFAULT_TAX_SETTINGS, ...testCase.taxSettings },
    preTaxDeductions: testCase.preTaxDeductions,
    taxTable: findTaxTable(testCase.taxYear),
    periodsPerYear: PERIODS_PER_YEAR[testCase.frequency],
    yearToDateFicaWagesCents: testCase.yearToDateFicaWagesCents,
  });

  expect({
    federalCents: deductions.federal + deductions.federalAdjustment,
    socialSecurityCents: deductions.socialSecurity,
    medicareCents: deductions.medicare,
    coloradoCents: deductions.colorado + deductions.stateAdjustment,
    netCents,
  }).toEqual(testCase.expected);
});
