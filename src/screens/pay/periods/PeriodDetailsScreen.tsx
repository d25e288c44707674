import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { ShiftRow } from '../../../components/ShiftRow';
import { formatMoney } from '../../../domain/money/moneyText';
import { groupByWorkweek } from '../../../domain/pay/periodPay';
import type { ShiftPay } from '../../../domain/pay/shiftPay';
import { formatDuration } from '../../../domain/time/durationText';
import { formatDateRange } from '../../../domain/time/timeText';
import { usePaycheck } from '../../../hooks/usePaycheck';
import type { RootScreenProps } from '../../../navigation/routes';
import type { AppState } from '../../../store/appState';
import {
  DetailScreen,
  EmptyState,
  ListCard,
  SectionHeader,
  spacing,
  StatisticRow,
} from '../../../ui';
import { PaycheckCard } from '../PaycheckCard';

export function PeriodDetailsScreen({ route }: RootScreenProps<'PeriodDetails'>) {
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
              <PeriodShiftRow key={shiftPay.shift.id} shiftPay={shiftPay} state={state} />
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

/** Memoized, so that a tick renders only the running shift's row. */
const PeriodShiftRow = memo(function PeriodShiftRowContent(props: {
  shiftPay: ShiftPay;
  state: AppState;
}) {
  const navigation = useNavigation();
  const shiftId = props.shiftPay.shift.id;
  return (
    <ShiftRow
      shiftPay={props.shiftPay}
      display={props.state}
      onPress={() => navigation.navigate('ShiftEdit', { shiftId })}
    />
  );
});

const styles = StyleSheet.create({
  subtotals: { paddingVertical: spacing.md },
});
