import { buildAppData, buildPayRate, parseLocalTime } from '../../../test/builders';
import { buildDemoData, chainSteps, createNavigationSteps } from '../sceneData';

const data = buildDemoData();
const largeData = buildDemoData({ payRates: [buildPayRate(15_432)] });
const openBreakdown = createNavigationSteps('Pay', 'Projected paycheck');
const openPaystub = createNavigationSteps('Pay', 'Projected paycheck', 'Match my paystub');

export default [
  { name: 'pay-empty', steps: createNavigationSteps('Pay') },
  { name: 'pay', data, steps: createNavigationSteps('Pay') },
  {
    name: 'pay-take-home-awaiting-payday',
    data: buildDemoData({ taxSettings: { displayMode: 'net' } }),
    now: parseLocalTime('2027-01-19 09:41'),
    steps: createNavigationSteps('Pay'),
  },
  { name: 'pay-large-amount', data: largeData, steps: createNavigationSteps('Pay') },
  { name: 'pay-periods', data, steps: createNavigationSteps('Pay', 'See all') },
  {
    name: 'pay-periods-empty',
    data: buildAppData(),
    steps: createNavigationSteps('Pay', 'See all'),
  },
  { name: 'pay-period-details', data, steps: createNavigationSteps('Pay', 'Dec 21') },
  {
    name: 'pay-period-details-empty',
    data: buildAppData(),
    steps: createNavigationSteps('Pay', 'Dec 21'),
  },
  { name: 'pay-breakdown', data, steps: openBreakdown },
  { name: 'pay-breakdown-no-state', data: buildAppData(), steps: openBreakdown },
  {
    name: 'pay-breakdown-every-line',
    data: {
      ...largeData,
      taxSettings: {
        ...largeData.taxSettings,
        step2Checked: true,
        dependentsAmount: 220_000,
        coFamliOn: true,
        otherStatePercent: 1.25,
        afterTaxPerCheck: 2500,
        extraFederalPerCheck: -1462,
      },
    },
    steps: openBreakdown,
  },
  { name: 'pay-paystub-blank', data, steps: openPaystub },
  {
    name: 'pay-paystub-filled',
    data,
    steps: chainSteps(openPaystub, async app => {
      await app.fillField('Gross pay', '1600');
      await app.fillField('Federal tax', '112.36');
      await app.fillField('State tax', '51');
      await app.fillField('Medicare', '22.26');
      await app.fillField('Net pay', '1247.61');
    }),
  },
  { name: 'pay-rate-first', steps: createNavigationSteps('Now', 'Set your pay rate first') },
  { name: 'pay-rate-edit', data, steps: createNavigationSteps('Pay', '\\$20.00 an hour') },
  {
    name: 'pay-rate-invalid',
    steps: createNavigationSteps('Now', 'Set your pay rate first', 'Save'),
  },
];
