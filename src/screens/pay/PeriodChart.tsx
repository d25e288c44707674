import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useScreenState } from '../../hooks/useScreenState';
import {
  selectIsTakeHome,
  listPeriodsBefore,
  selectCurrentPeriod,
  selectPaycheck,
  selectToday,
} from '../../store/selectors/paycheckSelectors';
import { Card, Dot, SectionHeader, spacing, Text, type ColorName } from '../../ui';
import { getBarAmounts, PeriodBar } from './PeriodBar';

const PREVIOUS_PERIOD_COUNT = 5;

const LEGEND: { label: string; color: ColorName }[] = [
  { label: 'Regular', color: 'base' },
  { label: 'Overtime', color: 'overtime' },
  { label: 'Expected', color: 'track' },
];

export function PeriodChart() {
  const navigation = useNavigation();
  const state = useScreenState();
  const now = useNow();
  const isTakeHome = selectIsTakeHome(state);
  const currentPeriod = selectCurrentPeriod(state, now);

  const periods = [
    ...listPeriodsBefore(
      state.payRules,
      currentPeriod,
      (_, index) => index < PREVIOUS_PERIOD_COUNT,
    ).reverse(),
    currentPeriod,
  ];
  const bars = periods.map(period => ({
    period,
    amounts: getBarAmounts(selectPaycheck(state, period, now), isTakeHome),
  }));
  const maxCents = Math.max(...bars.map(({ amounts }) => amounts.totalCents));

  return (
    <Card>
      <SectionHeader
        isInsideCard
        title={isTakeHome ? 'Net estimate by period' : 'Gross by period'}
        action={{ label: 'See all', onPress: () => navigation.navigate('Periods') }}
      />
      <View style={styles.bars}>
        {bars.map(bar => (
          <PeriodBar
            key={bar.period.startDate}
            {...bar}
            maxCents={maxCents}
            today={selectToday(state, now)}
            isTakeHome={isTakeHome}
            onPress={() => navigation.navigate('PeriodDetails', { date: bar.period.startDate })}
          />
        ))}
      </View>
      {maxCents > 0 ? (
        <Legend />
      ) : (
        <Text variant="hint" align="center">
          Each pay period you work gets a bar here.
        </Text>
      )}
    </Card>
  );
}

function Legend() {
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND.map(({ label, color }) => (
        <View key={label} style={styles.legendItem}>
          <Dot color={color} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    flexDirection: 'row',
    marginHorizontal: -spacing.inline,
    marginTop: spacing.xs,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.inline },
});
