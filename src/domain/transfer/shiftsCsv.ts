import Papa from 'papaparse';
import { formatPlainMoney } from '../money/moneyText';
import type { ShiftPay } from '../pay/shiftPay';
import { SECONDS_PER_HOUR } from '../time/instant';
import { getLocalDate, getLocalTime } from '../time/zonedTime';

/** Excel reads a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** papaparse's default pattern misses a formula that continues on a second line. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

function formatHours(seconds: number): string {
  return (seconds / SECONDS_PER_HOUR).toFixed(4);
}

const COLUMNS: Record<string, (shiftPay: ShiftPay) => string> = {
  'Start date': ({ date }) => date,
  'Start time': ({ shift }) => getLocalTime(shift.start, shift.timeZone),
  'End date': ({ shift }) => (shift.end === null ? '' : getLocalDate(shift.end, shift.timeZone)),
  'End time': ({ shift }) => (shift.end === null ? '' : getLocalTime(shift.end, shift.timeZone)),
  'Time zone': ({ shift }) => shift.timeZone,
  'Break minutes': ({ shift }) => String(shift.breakMinutes),
  'Paid hours': ({ paidSeconds }) => formatHours(paidSeconds),
  'Overtime hours': ({ overtimeSeconds }) => formatHours(overtimeSeconds),
  'Night hours': ({ nightSeconds }) => formatHours(nightSeconds),
  'Hourly rate': ({ rateCents }) => formatPlainMoney(rateCents),
  Gross: ({ grossCents }) => formatPlainMoney(grossCents),
  Note: ({ shift }) => shift.note,
};

/** One row per shift, with times in the shift's own zone. A running shift has no end. */
export function buildShiftsCsv(shiftPays: readonly ShiftPay[]): string {
  const cellFormatters = Object.values(COLUMNS);
  const rows = shiftPays.map(shiftPay => cellFormatters.map(formatCell => formatCell(shiftPay)));
  const csv = Papa.unparse([Object.keys(COLUMNS), ...rows], { escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
}
