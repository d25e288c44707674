import type { AppData } from '../entities/appData';
import { findPayRate } from '../entities/payRate';
import { getShiftDate, type Shift } from '../entities/shift';
import type { Cents } from '../money/cents';
import { listBreakIntervals } from '../shifts/breaks';
import { sumBy } from '../sumBy';
import type { CalendarDate } from '../time/calendarDate';
import type { Instant, Interval } from '../time/instant';
import { getZone } from '../time/zonedTime';
import { findClockSpan } from './clockSpan';
import type { OvertimeCounter } from './overtimeCounter';
import type { PayTotals } from './payTotals';
import {
  isOvertime,
  priceSegments,
  toSegmentType,
  type Segment,
  type SegmentType,
} from './segments';

export type PaySettings = Pick<AppData, 'payRules' | 'payRates'>;

export interface TimelineInterval extends Interval {
  type: SegmentType | 'break';
}

export interface ShiftPay extends PayTotals {
  shift: Shift;
  /** The local start date, in the shift's own zone. */
  date: CalendarDate;
  /** The base hourly rate. */
  rateCents: Cents;
  segments: Segment[];
  /** The shift from start to end, without gaps. Neighbors differ in type. */
  timeline: TimelineInterval[];
}

function appendInterval(timeline: TimelineInterval[], interval: TimelineInterval): void {
  if (interval.start === interval.end) {
    return;
  }
  const previous = timeline.at(-1);
  if (previous?.type === interval.type) {
    previous.end = interval.end;
  } else {
    timeline.push(interval);
  }
}

function buildTimeline(
  shift: Shift,
  date: CalendarDate,
  end: Instant,
  { payRules }: PaySettings,
  counter: OvertimeCounter,
): TimelineInterval[] {
  const zone = getZone(shift.timeZone);
  const timeline: TimelineInterval[] = [];
  let cursor = shift.start;

  function appendPaidTimeUntil(paidEnd: Instant): void {
    while (cursor < paidEnd) {
      const span = findClockSpan({ start: cursor, end: paidEnd }, zone, payRules);
      const overtimeStart =
        cursor + counter.addPaidTime(date, span.workweekIndex, span.end - cursor);
      const regularType = toSegmentType(false, span.isInNightWindow);
      const overtimeType = toSegmentType(true, span.isInNightWindow);
      appendInterval(timeline, { type: regularType, start: cursor, end: overtimeStart });
      appendInterval(timeline, { type: overtimeType, start: overtimeStart, end: span.end });
      cursor = span.end;
    }
  }

  for (const breakInterval of listBreakIntervals(shift, end)) {
    appendPaidTimeUntil(breakInterval.start);
    appendInterval(timeline, { type: 'break', start: cursor, end: breakInterval.end });
    cursor = breakInterval.end;
  }
  appendPaidTimeUntil(end);
  return timeline;
}

/**
 * The gross pay of `shift` from its start to `end`. `counter` must hold every earlier shift of the
 * workweek, and receives this one.
 */
export function calculateShiftPay(
  shift: Shift,
  end: Instant,
  settings: PaySettings,
  counter: OvertimeCounter,
): ShiftPay {
  const date = getShiftDate(shift);
  const rateCents =
    shift.rateOverrideCents ?? findPayRate(settings.payRates, date)?.hourlyRate ?? 0;
  const timeline = buildTimeline(shift, date, end, settings, counter);

  const seconds = { base: 0, night: 0, overtime: 0, nightOvertime: 0, break: 0 };
  for (const interval of timeline) {
    seconds[interval.type] += interval.end - interval.start;
  }
  const segments = priceSegments(seconds, rateCents, settings.payRules);

  return {
    shift,
    date,
    rateCents,
    segments,
    timeline,
    grossCents: sumBy(segments, segment => segment.amountCents),
    overtimeCents: sumBy(segments, segment => (isOvertime(segment.type) ? segment.amountCents : 0)),
    paidSeconds: end - shift.start - seconds.break,
    overtimeSeconds: seconds.overtime + seconds.nightOvertime,
    nightSeconds: seconds.night + seconds.nightOvertime,
  };
}
