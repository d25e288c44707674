import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShiftRow } from '../../../components/ShiftRow';
import { formatMoney } from '../../../domain/money/moneyText';
import { groupByWorkweek } from '../../../domain/pay/periodPay';
import { formatDuration } from '../../../domain/time/durationText';
import { formatDateRange } from '../../../domain/time/timeText';
import { usePaycheck } from '../../../hooks/usePaycheck';
import type { RootScreenProps } from '../../../navigation/routes';
import {
  DetailScreen,
  EmptyState,
  ListCard,
  SectionHeader,
  spacing,
  StatisticRow,
} from '../../../ui';
import { PaycheckCard } from '../PaycheckCard';

export function PeriodDetailsScreen({ route, navigation }: RootScreenProps<'PeriodDetails'>) {
  const { date } = route.params;
  const { state, today, paycheck } = usePaycheck(date);
  const workweeks = groupByWorkweek(paycheck.shiftPays, paycheck.period, state.payRules);

  return (
    <DetailScreen title="Pay period">
      <PaycheckCard date={date} />
      {workweeks.map(workweek => (
        <Fragment key={workweek.startDate}>
          <SectionHeader title={`Week · ${formatDateRange(workweek, today)}`} />
          <ListCard>
            <View style={styles.subtotals}>
              <StatisticRow
                statistics={[
                  { value: formatDuration(workweek.totals.paidSeconds), label: 'Hours' },
                  { value: formatDuration(workweek.totals.overtimeSeconds), label: 'Overtime' },
                  { value: formatMoney(workweek.totals.grossCents), label: 'Week gross' },
                ]}
              />
            </View>
            {workweek.shiftPays.map(shiftPay => (
              <ShiftRow
                key={shiftPay.shift.id}
                shiftPay={shiftPay}
                display={state}
                onPress={() => navigation.navigate('ShiftEdit', { shiftId: shiftPay.shift.id })}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {workweeks.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title="No shifts in this period"
          message="If you worked, log those shifts from the Shifts tab."
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  subtotals: { paddingVertical: spacing.md },
});
