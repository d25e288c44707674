import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo } from 'react';
import { formatMoney } from '../../domain/money/moneyText';
import { formatDuration } from '../../domain/time/durationText';
import { formatDateRange } from '../../domain/time/timeText';
import { useServices } from '../../hooks/useServices';
import type { AppState } from '../../store/appState';
import { selectToday } from '../../store/selectors/paycheckSelectors';
import {
  selectCompletedShiftPay,
  selectCompletedShiftsByPeriod,
  selectPeriodPay,
} from '../../store/selectors/periodSelectors';
import { EmptyState, SectionHeader } from '../../ui';
import { ShiftList } from './ShiftList';
import { SwipeableShiftRow } from './SwipeableShiftRow';

interface CompletedListProps {
  state: AppState;
  onDelete: (shiftId: string) => Promise<void>;
}

export function CompletedList({ state, onDelete }: CompletedListProps) {
  const navigation = useNavigation();
  const today = selectToday(state, useServices().clock.getNow());
  const shiftsByPeriod = selectCompletedShiftsByPeriod(state);
  const sections = useMemo(
    () =>
      shiftsByPeriod.map(({ period, shifts }) => ({
        key: period.startDate,
        period,
        shifts: [...shifts].reverse(),
      })),
    [shiftsByPeriod],
  );

  return (
    <ShiftList
      sections={sections}
      renderHeader={({ period }) => {
        const { paidSeconds, grossCents } = selectPeriodPay(state, period).totals;
        return (
          <SectionHeader
            title={formatDateRange(period, today)}
            trailingText={`${formatDuration(paidSeconds)} · ${formatMoney(grossCents)}`}
          />
        );
      }}
      renderShift={(shift, { period }) => {
        const shiftPay = selectCompletedShiftPay(state, shift, period);
        return (
          shiftPay && <SwipeableShiftRow shiftPay={shiftPay} state={state} onDelete={onDelete} />
        );
      }}
      emptyState={
        <EmptyState
          icon={Timer}
          title="No shifts yet. Tap Start on the Now tab."
          message="Already worked this pay period? Add those shifts to see your full paycheck."
          action={{
            label: 'Log a past shift',
            onPress: () => navigation.navigate('ShiftEdit', { newState: 'completed' }),
          }}
        />
      }
    />
  );
}
