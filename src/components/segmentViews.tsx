import { formatMoney } from '../domain/money/moneyText';
import { SEGMENT_LABELS, type Segment } from '../domain/pay/segments';
import type { TimelineInterval } from '../domain/pay/shiftPay';
import { formatDuration } from '../domain/time/durationText';
import { Dot, Row, SegmentedBar, type ColorName } from '../ui';

export const TIMELINE_COLORS: Record<TimelineInterval['type'], ColorName> = {
  base: 'base',
  night: 'night',
  overtime: 'overtime',
  nightOvertime: 'chartPink',
  break: 'track',
};

export function TimelineBar({ timeline }: { timeline: TimelineInterval[] }) {
  return (
    <SegmentedBar
      segments={timeline.map(({ type, start, end }) => ({
        value: end - start,
        color: TIMELINE_COLORS[type],
      }))}
    />
  );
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
