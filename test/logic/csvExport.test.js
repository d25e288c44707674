import fc from 'fast-check';
import Papa from 'papaparse';
import { sumBy } from '../../src/domain/sumBy';
import { selectAllTimeTotals } from '../../src/store/selectors/paycheckSelectors';
import { completedShiftsArbitrary, payRulesArbitrary, PROPERTY_OPTIONS } from '../arbitraries';
import { buildTestShift, NIGHT_RULES } from '../builders';
import { startTestStore } from '../startTestStore';

async function exportShifts(data) {
  const app = await startTestStore({ now: '2027-03-14 09:00', data });
  await app.actions.exportCsv();
  const [file] = app.files.getCachedFiles();
  return { app, file, rows: Papa.parse(file.contents, { header: true }).data };
}

async function exportNote(note) {
  const shift = buildTestShift('2027-01-13 09:00', '2027-01-13 17:00', { note });
  return (await exportShifts({ shifts: [shift] })).rows[0].Note;
}

test("a row has the shift's local times, hours, rate and gross", async () => {
  const fields = { timeZone: 'America/New_York', breakMinutes: 30 };
  const { rows } = await exportShifts({
    shifts: [buildTestShift('2027-01-12 18:00', '2027-01-13 03:30', fields)],
    payRules: { ...NIGHT_RULES, otDailyHours: 8 },
  });
  expect(rows).toEqual([
    {
      'Start date': '2027-01-12',
      'Start time': '18:00',
      'End date': '2027-01-13',
      'End time': '03:30',
      'Time zone': 'America/New_York',
      'Break minutes': '30',
      'Paid hours': '9.0000',
      'Overtime hours': '1.0000',
      'Night hours': '5.0000',
      'Hourly rate': '20.00',
      Gross: '200.00',
      Note: '',
    },
  ]);
});

test('the file starts with the byte order mark that Excel needs for UTF-8', async () => {
  expect((await exportShifts({})).file.contents).toMatch(/^\uFEFFStart date,/);
});

test('commas, quotes, line breaks, accents and emoji survive', async () => {
  const note = 'Café, "rush"\nthen 🎉';
  expect(await exportNote(note)).toBe(note);
});

test.each(['=1+1', '+1', '-5 min', '@boss', ' =1+1', '=SUM(A1)\nsecond line'])(
  'the note %j stays text',
  async note => {
    expect(await exportNote(note)).toBe(`'${note}`);
  },
);

test('scheduled shifts are left out', async () => {
  const shift = buildTestShift('2027-01-13 09:00', '2027-01-13 17:00', { state: 'scheduled' });
  expect((await exportShifts({ shifts: [shift] })).rows).toEqual([]);
});

test('the gross column sums to the all-time gross, with a shift running', async () => {
  await fc.assert(
    fc.asyncProperty(completedShiftsArbitrary, payRulesArbitrary, async (shifts, payRules) => {
      const runningShift = buildTestShift('2027-03-14 06:00', null);
      const { app, rows } = await exportShifts({ shifts: [...shifts, runningShift], payRules });
      expect(sumBy(rows, row => Math.round(row.Gross * 100))).toBe(
        selectAllTimeTotals(app.getState(), app.clock.getNow()).grossCents,
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 20 },
  );
});
