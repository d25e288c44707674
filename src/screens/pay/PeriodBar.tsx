import { StyleSheet, View } from 'react-native';
import type { Cents } from '../../domain/money/cents';
import { formatCompactDollars, formatMoney } from '../../domain/money/moneyText';
import { prorateNet, type Paycheck } from '../../domain/pay/paycheck';
import type { PayPeriod } from '../../domain/pay/payPeriod';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { formatDateRange, formatMonthAndDay } from '../../domain/time/timeText';
import { spacing, Text, Touchable, useTheme } from '../../ui';

const MAX_BAR_HEIGHT = 84;
const MIN_PART_HEIGHT = 3;
const LABEL_HEIGHT = 24;

interface BarAmounts {
  earnedCents: Cents;
  overtimeCents: Cents;
  /** The earned amount plus, for an open period, the expected rest. */
  totalCents: Cents;
}

export function getBarAmounts({ totals, estimate }: Paycheck, isTakeHome: boolean): BarAmounts {
  const convert = (grossCents: Cents) =>
    isTakeHome ? prorateNet(grossCents, estimate) : grossCents;
  return {
    earnedCents: convert(totals.grossCents),
    overtimeCents: convert(totals.overtimeCents),
    totalCents: convert(estimate.grossCents),
  };
}

interface PeriodBarProps {
  period: PayPeriod;
  amounts: BarAmounts;
  maxCents: Cents;
  today: CalendarDate;
  isTakeHome: boolean;
  onPress: () => void;
}

export function PeriodBar({
  period,
  amounts,
  maxCents,
  today,
  isTakeHome,
  onPress,
}: PeriodBarProps) {
  const { colors } = useTheme();
  const { earnedCents, overtimeCents, totalCents } = amounts;
  const parts = [
    { cents: totalCents - earnedCents, color: colors.track },
    { cents: overtimeCents, color: colors.overtime },
    { cents: earnedCents - overtimeCents, color: colors.base },
  ].filter(part => part.cents > 0);
  const kind = isTakeHome ? 'net estimate' : 'gross';
  const projectionText = totalCents > earnedCents ? 'projected ' : '';

  return (
    <Touchable
      aria-label={`${formatDateRange(period, today)}, ${formatMoney(totalCents)} ${projectionText}${kind}`}
      onPress={onPress}
      style={styles.column}
    >
      <View style={[styles.plot, maxCents > 0 && styles.fullHeight]}>
        {totalCents > 0 && (
          <Text
            variant="caption"
            weight="semiBold"
            align="center"
            allowFontScaling={false}
            style={styles.text}
          >
            {formatCompactDollars(totalCents)}
          </Text>
        )}
        <View style={styles.bar}>
          {parts.map(({ cents, color }) => (
            <View
              key={color}
              style={{
                height: Math.max(MIN_PART_HEIGHT, (MAX_BAR_HEIGHT * cents) / maxCents),
                backgroundColor: color,
              }}
            />
          ))}
          {parts.length === 0 && (
            <View style={{ height: MIN_PART_HEIGHT, backgroundColor: colors.track }} />
          )}
        </View>
      </View>
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.3} style={styles.text}>
        {formatMonthAndDay(period.startDate)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: spacing.xs },
  plot: { minHeight: LABEL_HEIGHT, justifyContent: 'flex-end', gap: spacing.xxs },
  fullHeight: { height: MAX_BAR_HEIGHT + LABEL_HEIGHT },
  bar: {
    gap: spacing.xxs,
    marginHorizontal: spacing.inline,
    borderRadius: spacing.sm,
    overflow: 'hidden',
  },
  text: { fontSize: 11 },
});
