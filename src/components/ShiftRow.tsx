import { formatMoney } from '../domain/money/moneyText';
import type { ShiftPay } from '../domain/pay/shiftPay';
import { formatDuration, formatSpokenDuration } from '../domain/time/durationText';
import {
  formatDateOfInstant,
  formatTime,
  formatTimeRange,
  type TimeDisplay,
} from '../domain/time/timeText';
import { getLocalDate } from '../domain/time/zonedTime';
import { Row, Span, type ColorName } from '../ui';
import { DateBadge } from './DateBadge';

interface ShiftRowProps {
  shiftPay: ShiftPay;
  display: TimeDisplay;
  /** Shown in place of a missing note. */
  templateName?: string;
  onPress?: () => void;
}

function listTags({ shift, overtimeSeconds, nightSeconds }: ShiftPay) {
  const tags: { label: string; color: ColorName }[] = [];
  if (shift.state === 'skipped') {
    return [{ label: 'Skipped', color: 'mutedText' }] satisfies typeof tags;
  }
  if (overtimeSeconds > 0) {
    tags.push({ label: 'Overtime', color: 'overtimeText' });
  }
  if (nightSeconds > 0) {
    tags.push({ label: 'Night', color: 'nightText' });
  }
  return tags;
}

function formatTimes({ shift: { start, end } }: ShiftPay, display: TimeDisplay): string {
  return end === null
    ? `${formatTime(start, display)} – now`
    : formatTimeRange({ start, end }, display);
}

/** Undefined for a shift that earns nothing because it is skipped or has no rate yet. */
function formatGross({ shift, rateCents, grossCents }: ShiftPay): string | undefined {
  return shift.state === 'skipped' || rateCents === 0 ? undefined : formatMoney(grossCents);
}

/** The row's content as screen readers say it. */
export function describeShiftRow(shiftPay: ShiftPay, display: TimeDisplay): string {
  return [
    formatDateOfInstant(shiftPay.shift.start, display),
    formatTimes(shiftPay, display),
    formatSpokenDuration(shiftPay.paidSeconds),
    ...listTags(shiftPay).map(tag => tag.label),
    formatGross(shiftPay),
    shiftPay.shift.note,
  ]
    .filter(Boolean)
    .join(', ');
}

export function ShiftRow({ shiftPay, display, templateName, onPress }: ShiftRowProps) {
  const { shift } = shiftPay;
  const description = shift.note.replace(/\s+/g, ' ').trim() || templateName;
  return (
    <Row
      aria-label={onPress && describeShiftRow(shiftPay, display)}
      leading={<DateBadge date={getLocalDate(shift.start, display.timeZone)} />}
      // No-break spaces let a narrow row wrap only between the two times.
      title={formatTimes(shiftPay, display).replace(/ (?=[AP]M)/g, '\u00A0')}
      titleColor={shift.state === 'skipped' ? 'mutedText' : undefined}
      hint={
        <>
          {formatDuration(shiftPay.paidSeconds)}
          {listTags(shiftPay).map(({ label, color }) => (
            <Span key={label}>
              {' · '}
              <Span weight="bold" color={color}>
                {label}
              </Span>
            </Span>
          ))}
          {description ? ` · ${description}` : null}
        </>
      }
      hintLineCount={1}
      value={formatGross(shiftPay)}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
