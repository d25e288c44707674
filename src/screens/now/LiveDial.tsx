import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Moon from 'lucide-react-native/icons/moon';
import Pause from 'lucide-react-native/icons/pause';
import Zap from 'lucide-react-native/icons/zap';
import type { ComponentProps } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatMoney, splitMoney } from '../../domain/money/moneyText';
import type { RunningPay } from '../../domain/pay/runningPay';
import { SEGMENT_LABELS, type SegmentType } from '../../domain/pay/segments';
import { findActiveBreak } from '../../domain/shifts/breaks';
import { findClockProblem } from '../../domain/shifts/lifecycle';
import { formatSpokenDuration, formatTimer } from '../../domain/time/durationText';
import type { Instant } from '../../domain/time/instant';
import { usePaycheck } from '../../hooks/usePaycheck';
import { Amount, Chip, spacing, Text, type IconComponent } from '../../ui';
import { Dial, useDialSize } from './Dial';
import { listTickColors } from './dialTicks';

/** The dial grows only on a window that is tall enough to show the period's totals as well. */
const MAX_DIAL_SIZES = { regular: 296, tall: 330 };
const TALL_WINDOW_HEIGHT = 880;
const RESERVED_HEIGHT = 364;
const CONTENT_TO_DIAL_RATIO = 0.74;
/** The rate chip moves below a small dial, and below one that is too narrow for its label. */
const SMALL_DIAL_SIZE = 270;
const CHIP_LETTER_WIDTH = 6.4;
const CHIP_PADDING = 44;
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
  const { height, fontScale } = useWindowDimensions();
  const maxSize = height >= TALL_WINDOW_HEIGHT ? MAX_DIAL_SIZES.tall : MAX_DIAL_SIZES.regular;
  const size = useDialSize(maxSize, RESERVED_HEIGHT);
  const { runningPay } = paycheck;
  if (runningPay === null) {
    return null;
  }

  const { shift } = runningPay;
  const isSmall = size < SMALL_DIAL_SIZE;
  const takeHomeLabel = isSmall ? 'Net estimate' : 'Take-home estimate';
  const label = isTakeHome ? takeHomeLabel : 'This shift';
  const cents = isTakeHome ? runningPay.netCents : runningPay.grossCents;
  const elapsedSeconds = Math.max(0, now - shift.start);
  const chipProps = getChipProps(runningPay, now);
  const chip = <Chip {...chipProps} />;
  const chipWidth = chipProps.label.length * CHIP_LETTER_WIDTH * fontScale + CHIP_PADDING;
  const isChipInside = !isSmall && chipWidth <= size * CONTENT_TO_DIAL_RATIO;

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

function getChipProps(runningPay: RunningPay, now: Instant): ComponentProps<typeof Chip> {
  const { shift, currentType, currentHourlyRateCents } = runningPay;
  if (findClockProblem(shift, now)) {
    return { icon: Pause, label: 'Not counting' };
  }
  const activeBreak = findActiveBreak(shift);
  if (activeBreak) {
    const timerText = formatTimer(Math.max(0, now - activeBreak.start));
    return { icon: Coffee, label: `Unpaid break · ${timerText}`, tone: 'overtime' };
  }
  const rateText = `${formatMoney(currentHourlyRateCents)}/h`;
  return {
    icon: SEGMENT_ICONS[currentType],
    label: `${SEGMENT_LABELS[currentType]} · ${rateText}`,
  };
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm },
  figures: { alignItems: 'center', gap: spacing.xxs },
  insideChip: { marginTop: spacing.sm },
});
