import { formatMoney } from '../domain/money/moneyText';
import { SEGMENT_LABELS, type Segment } from '../domain/pay/segments';
import type { TimelineInterval } from '../domain/pay/shiftPay';
import { sumBy } from '../domain/sumBy';
import { formatDuration } from '../domain/time/durationText';
import { Dot, Row, SegmentedBar, type ColorName } from '../ui';

export const TIMELINE_COLORS: Record<TimelineInterval['type'], ColorName> = {
  base: 'base',
  night: 'night',
  overtime: 'overtime',
  nightOvertime: 'chartPink',
  break: 'track',
};

/** An interval below this share of the shift would be drawn far wider than it is. */
const MIN_VISIBLE_SHARE = 0.002;

export function TimelineBar({ timeline }: { timeline: TimelineInterval[] }) {
  const segments = timeline.map(({ type, start, end }) => ({
    value: end - start,
    color: TIMELINE_COLORS[type],
  }));
  const minSeconds = sumBy(segments, segment => segment.value) * MIN_VISIBLE_SHARE;
  return <SegmentedBar segments={segments.filter(segment => segment.value >= minSeconds)} />;
}

export function SegmentRow({ segment }: { segment: Segment }) {
  return (
    <Row
      leading={<Dot color={TIMELINE_COLORS[segment.type]} />}
      title={SEGMENT_LABELS[segment.type]}
      hint={`${formatDuration(segment.seconds)} × ${formatMoney(segment.hourlyRateCents)}`}
      value={formatMoney(segment.amountCents)}
    />
  );
}
