import { screen } from '@testing-library/react-native';
import { buildAppData, buildPayRate, buildTestShift } from '../builders';
import { fillField, openTab, pressButton, renderApp } from './renderApp';
import { expectLabel, expectNoText, expectText, openPath, pressRow, selectOption } from './steps';

/** $1,000 in the closed period of Dec 21 to Jan 3, and $160 in the open one. */
const shifts = [
  buildTestShift('2026-12-22 08:00', '2026-12-22 18:00', { rateOverrideCents: 10_000 }),
  buildTestShift('2027-01-04 09:00', '2027-01-04 17:00'),
];

async function openPay(data, ...rowTexts) {
  const app = await renderApp({ data: buildAppData({ shifts, ...data }), now: '2027-01-05 09:00' });
  await openPath('Pay', ...rowTexts);
  return app;
}

test('the current period, the projection and the all-time totals are in one place', async () => {
  await openPay();
  expectLabel('Projected paycheck, $1,600.00, Gross');
  expectLabel('$160.00, Gross so far');
  expectLabel('$1,160.00, All-time gross');
  expectLabel('18h, All-time hours');
});

test('Take-home changes the projection and the chart at once', async () => {
  await openPay();
  await selectOption('Take-home');
  expectLabel('Projected paycheck, $1,372.06, Take-home estimate');
  expectLabel('Dec 21 – Jan 3, $887.35 net estimate');
});

test('a closed period is shown until its payday', async () => {
  await openPay({ payRules: { paydayOffsetDays: 5 } });
  expectText('Payday Fri, Jan 8');
});

test('a previous period opens from the list', async () => {
  await openPay({}, 'See all', 'Dec 21 – Jan 3');
  expectLabel('$1,000.00, Week gross');
});

describe('the breakdown', () => {
  test('of an open period has the expected hours and the take-home so far', async () => {
    await openPay({}, '$137.21, Net estimate');
    expectText('8h worked + 72h expected');
    expectText('$137.21 of it earned so far');
  });

  test('has lines that sum to the net, with every option in use', async () => {
    const taxSettings = {
      coloradoOn: true,
      coFamliOn: true,
      otherStatePercent: 1,
      afterTaxPerCheck: 1200,
      extraFederalPerCheck: -500,
    };
    const preTaxDeductions = [
      { id: 'health', name: 'Health', amountPerCheck: 6500, reducesFica: true },
    ];
    await openPay({ taxSettings, preTaxDeductions }, 'Projected paycheck');

    const lineCents = screen
      .getAllByLabelText(/, [−+]\$/)
      .map(line => /([−+])\$([\d.]+)/.exec(line.props['aria-label']))
      .map(([, sign, amount]) => Math.round(amount * (sign === '−' ? -100 : 100)));
    const netCents = lineCents.reduce((sum, cents) => sum + cents, 160_000);

    expect(lineCents).toHaveLength(9);
    expect(screen.getByTestId('breakdown-net')).toHaveTextContent(
      (netCents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' }),
    );
  });

  test('says when state tax is not included, and names the tax table', async () => {
    await openPay({}, 'Projected paycheck');
    expectText('State tax is not included.');
    expectText('Estimate from 2027 tax tables');
  });
});

describe('pay rates', () => {
  test('the only rate cannot be deleted while shifts exist', async () => {
    const app = await openPay({}, '$20.00 an hour', 'Delete rate');
    expectText(/^Your shifts need a pay rate/);
    expect(app.repository.getStoredData().payRates).toHaveLength(1);
  });

  test('one of two rates can be deleted', async () => {
    const payRates = [buildPayRate(2000), buildPayRate(2200, '2027-01-01')];
    await openPay({ payRates }, '$22.00 an hour', 'Delete rate');
    await pressButton('Delete');
    expectNoText('$22.00 an hour');
  });

  test.each([
    ['Yes, add a new rate', '$1,160.00'],
    ['No, correct this one', '$1,176.00'],
  ])(
    'a new amount for the current rate, answered "%s", gives %s all-time',
    async (answer, total) => {
      await openPay(
        { payRates: [buildPayRate(2000), buildPayRate(2500, '2027-06-01')] },
        '$20.00 an hour',
      );
      await fillField('Hourly rate', '22');
      await pressButton('Save');
      await pressButton(answer);
      expectLabel(`${total}, All-time gross`);
    },
  );

  test('a raise dated before the first rate was entered can become the current rate', async () => {
    const app = await openPay({ payRates: [buildPayRate(2000, '2027-01-05')] }, 'Add rate');
    await fillField('Hourly rate', '22');
    await app.pickValue('Effective from', '2027-01-01');
    await pressButton('Save');
    await pressButton('$22.00 an hour');
    expect(app.repository.getStoredData().payRates).toMatchObject([
      { hourlyRate: 2000, effectiveFrom: '2026-12-31' },
      { hourlyRate: 2200, effectiveFrom: '2027-01-01' },
    ]);
  });

  test('a second rate on one date gets a message beside the date', async () => {
    await openPay({ payRates: [buildPayRate(2000, '2027-01-05')] }, 'Add rate');
    await fillField('Hourly rate', '22');
    await pressButton('Save');
    expectText(/^Another rate already starts on this date/);
  });
});

describe('Match my paystub', () => {
  const openPaystub = data => openPay(data, 'Projected paycheck', 'Match my paystub');
  const getTaxSettings = app => app.repository.getStoredData().taxSettings;

  test('compares with the last closed period', async () => {
    await openPaystub();
    await fillField('Federal tax', '40');
    expectText(/Estimate \$36\.15\s+Paystub is \$3\.85 more/);
  });

  test('applying makes the estimate match, and leaves nothing to apply', async () => {
    const app = await openPaystub();
    await fillField('Federal tax', '30');
    await pressButton('Apply adjustments');
    expect(getTaxSettings(app).extraFederalPerCheck).toBe(-615);
    expectText('The estimate matches your paystub.');
    expect(screen.getByRole('button', { name: 'Apply adjustments' })).toBeDisabled();
  });

  test('applying can be undone', async () => {
    const app = await openPaystub({ taxSettings: { extraFederalPerCheck: 100 } });
    await fillField('Federal tax', '30');
    await pressButton('Apply adjustments');
    await pressButton('Undo');
    expect(getTaxSettings(app).extraFederalPerCheck).toBe(100);
  });

  test('offers the setting that explains a difference', async () => {
    const app = await openPaystub();
    await fillField('Social Security', '0');
    await pressButton('Turn it off');
    expect(getTaxSettings(app).socialSecurityOn).toBe(false);
  });

  test('warns of a gross below the tracked gross, in dollars and hours', async () => {
    await openPaystub();
    await fillField('Gross pay', '950');
    expectText(/\$50\.00 below what you tracked, about 2 hours and 30 minutes/);
  });

  test('another period can be picked', async () => {
    await openPaystub();
    await pressRow('Pay period');
    await selectOption('Jan 4 – 17');
    expectText('Tracked $160.00');
  });
});

test('a shift logged on another tab is in the totals on return', async () => {
  const app = await openPay();
  await openTab('Now');
  await app.sendCommand({ type: 'startShift', requestedAt: app.services.clock.getNow() - 180 });
  await openTab('Pay');
  expectLabel('$1,161.00, All-time gross');
});
