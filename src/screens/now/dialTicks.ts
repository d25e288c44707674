import { TIMELINE_COLORS } from '../../components/segmentViews';
import type { RunningPay } from '../../domain/pay/runningPay';
import { getDialSpanSeconds } from '../../domain/shifts/lifecycle';
import type { Instant } from '../../domain/time/instant';
import type { ColorName } from '../../ui';

export const TICK_COUNT = 72;

/** The color of each elapsed tick: its segment's, or null if a break began or lasted during it. */
export function listTickColors(runningPay: RunningPay, now: Instant): (ColorName | null)[] {
  const { shift, timeline, currentType } = runningPay;
  const tickSeconds = getDialSpanSeconds(shift, now) / TICK_COUNT;
  const elapsedTickCount = Math.floor(Math.max(0, now - shift.start) / tickSeconds) + 1;

  return Array.from({ length: Math.min(elapsedTickCount, TICK_COUNT) }, (_, index) => {
    const tickStart = shift.start + index * tickSeconds;
    const types = timeline
      .filter(({ start, end }) => end > tickStart && start < tickStart + tickSeconds)
      .map(interval => interval.type);
    return types.includes('break') ? null : TIMELINE_COLORS[types[0] ?? currentType];
  });
}
