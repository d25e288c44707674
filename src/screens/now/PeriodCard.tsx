import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../domain/money/moneyText';
import { formatDuration } from '../../domain/time/durationText';
import { formatDateRange } from '../../domain/time/timeText';
import { usePaycheck } from '../../hooks/usePaycheck';
import { Card, Icon, spacing, StatisticRow, Text, Touchable } from '../../ui';

/** The current period's totals. It opens the Pay tab. */
export function PeriodCard() {
  const navigation = useNavigation();
  const { paycheck, today, isTakeHome } = usePaycheck();
  const { totals, estimate } = paycheck;
  const worked = { value: formatDuration(totals.paidSeconds), label: 'Worked' };
  const statistics = isTakeHome
    ? [
        { value: formatMoney(paycheck.earnedNetCents), label: 'Net estimate' },
        worked,
        { value: formatMoney(estimate.netCents), label: 'Projected estimate' },
      ]
    : [
        { value: formatMoney(totals.grossCents), label: 'Gross so far' },
        worked,
        { value: formatMoney(estimate.grossCents), label: 'Projected' },
      ];

  const title = `This pay period · ${formatDateRange(paycheck.period, today)}`;
  const figuresText = statistics.map(({ value, label }) => `${label}: ${value}`).join('. ');

  return (
    <Touchable
      aria-label={`${title}. ${figuresText}`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Pay' })}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
          <Icon icon={ChevronRight} color="mutedText" size={18} />
        </View>
        <StatisticRow statistics={statistics} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
