import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getEffectiveEnd } from '../../domain/entities/shift';
import { formatMoney, splitMoney } from '../../domain/money/moneyText';
import type { RunningPay } from '../../domain/pay/runningPay';
import { SEGMENT_LABELS, type SegmentType } from '../../domain/pay/segments';
import { findActiveBreak } from '../../domain/shifts/breaks';
import { formatSpokenDuration, formatTimer } from '../../domain/time/durationText';
import type { Instant } from '../../domain/time/instant';
import { usePaycheck } from '../../hooks/usePaycheck';
import { Amount, Chip, spacing, Text, type IconComponent } from '../../ui';
import { Dial, useDialSize } from './Dial';
import { listTickColors } from './dialTicks';

const MAX_DIAL_SIZE = 330;
const RESERVED_HEIGHT = 548;
const CONTENT_TO_DIAL_RATIO = 0.74;
/** In a smaller dial, or with larger text, the rate chip moves below the dial. */
const MIN_SIZE_WITH_CHIP = 280;
const MAX_FONT_SCALE = 1.2;

const SEGMENT_ICONS: Record<SegmentType, IconComponent> = {
  base: Clock,
  night: Moon,
  overtime: Zap,
  nightOvertime: Zap,
};

/** The running shift's dial and figures. Screen readers read them on focus, not on each tick. */
export function LiveDial() {
  const { paycheck, now, isTakeHome } = usePaycheck();
  const { fontScale } = useWindowDimensions();
  const size = useDialSize(MAX_DIAL_SIZE, RESERVED_HEIGHT);
  const { runningPay } = paycheck;
  if (runningPay === null) {
    return null;
  }

  const { shift } = runningPay;
  const label = isTakeHome ? 'Take-home estimate' : 'This shift';
  const cents = isTakeHome ? runningPay.netCents : runningPay.grossCents;
  const elapsedSeconds = Math.max(0, now - shift.start);
  const chip = <RateChip runningPay={runningPay} now={getEffectiveEnd(shift, now)} />;
  const isChipInside = size >= MIN_SIZE_WITH_CHIP && fontScale <= 1;

  return (
    <View style={styles.container}>
      <Dial size={size} tickColors={listTickColors(runningPay, now)}>
        <View
          accessible
          role="group"
          aria-label={`${label}: ${formatMoney(cents)} after ${formatSpokenDuration(elapsedSeconds)}`}
          style={[styles.figures, { width: size * CONTENT_TO_DIAL_RATIO }]}
        >
          <Text variant="label" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </Text>
          <Amount {...splitMoney(cents)} testID="live-amount" />
          <Text
            variant="statistic"
            weight="semiBold"
            tabular
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatTimer(elapsedSeconds)}
          </Text>
        </View>
        {isChipInside && <View style={styles.insideChip}>{chip}</View>}
      </Dial>
      {!isChipInside && chip}
    </View>
  );
}

function RateChip({ runningPay, now }: { runningPay: RunningPay; now: Instant }) {
  const { shift, currentType, currentHourlyRateCents } = runningPay;
  const activeBreak = findActiveBreak(shift);
  return activeBreak ? (
    <Chip
      tone="overtime"
      icon={Coffee}
      label={`Unpaid break · ${formatTimer(Math.max(0, now - activeBreak.start))}`}
    />
  ) : (
    <Chip
      icon={SEGMENT_ICONS[currentType]}
      label={`${SEGMENT_LABELS[currentType]} · ${formatMoney(currentHourlyRateCents)}/h`}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  figures: { alignItems: 'center', gap: spacing.xxs },
  insideChip: { marginTop: spacing.sm },
});
