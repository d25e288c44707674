import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { formatMoney, splitMoney } from '../../domain/money/moneyText';
import type { Paycheck } from '../../domain/pay/paycheck';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { formatDuration } from '../../domain/time/durationText';
import { formatDateRange, formatRelativeDate } from '../../domain/time/timeText';
import { usePaycheck } from '../../hooks/usePaycheck';
import {
  Amount,
  Chip,
  HeroCard,
  SegmentedBar,
  spacing,
  StatisticRow,
  Text,
  Touchable,
} from '../../ui';

function describeAmount({ isOpen, payday }: Paycheck, isTakeHome: boolean, today: CalendarDate) {
  const kind = isTakeHome ? 'Take-home estimate' : 'Gross';
  if (payday === null) {
    return kind;
  }
  const isPaid = !isOpen && payday < today;
  return `${kind} · ${isPaid ? 'Paid' : 'Payday'} ${formatRelativeDate(payday, today)}`;
}

/** The paycheck of the period that contains `date`, or of the current period. */
export function PaycheckCard({ date }: { date?: CalendarDate }) {
  const navigation = useNavigation();
  const { paycheck, today, isTakeHome } = usePaycheck(date);
  const { period, isOpen, totals, estimate } = paycheck;
  const title = isOpen ? 'Projected paycheck' : 'Paycheck';
  const cents = isTakeHome ? estimate.netCents : estimate.grossCents;
  const description = describeAmount(paycheck, isTakeHome, today);
  const openBreakdown = () => navigation.navigate('EstimateBreakdown', { date: period.startDate });

  return (
    <HeroCard>
      <View style={styles.header}>
        <Text variant="label">{title}</Text>
        <Chip label={formatDateRange(period, today)} />
      </View>
      <Touchable
        aria-label={`${title}, ${formatMoney(cents)}, ${description}`}
        accessibilityHint="Opens the estimate breakdown"
        onPress={openBreakdown}
        style={styles.amount}
      >
        <Amount {...splitMoney(cents)} align="left" />
        <Text variant="hint">{description}</Text>
      </Touchable>
      {isOpen && (
        <SegmentedBar
          segments={[
            { value: totals.grossCents, color: 'base' },
            { value: estimate.grossCents - totals.grossCents, color: 'track' },
          ]}
        />
      )}
      <StatisticRow
        statistics={[
          { value: formatMoney(totals.grossCents), label: isOpen ? 'Gross so far' : 'Gross' },
          { value: formatDuration(totals.paidSeconds), label: 'Worked' },
          {
            value: formatMoney(paycheck.earnedNetCents),
            label: 'Net estimate',
            onPress: openBreakdown,
          },
        ]}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  amount: { marginTop: -spacing.sm },
});
