import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';
import { hasPassed, type Shift } from '../../domain/entities/shift';
import { formatMoney } from '../../domain/money/moneyText';
import { calculateDraftPay } from '../../domain/pay/draftPay';
import type { PayPeriod } from '../../domain/pay/payPeriod';
import { sumPayTotals } from '../../domain/pay/payTotals';
import { formatDuration } from '../../domain/time/durationText';
import { compareByStart, type Instant } from '../../domain/time/instant';
import { formatDateRange } from '../../domain/time/timeText';
import { useNow } from '../../hooks/useNow';
import type { AppState } from '../../store/appState';
import { selectToday } from '../../store/selectors/paycheckSelectors';
import { selectPeriodOfShift } from '../../store/selectors/periodSelectors';
import { selectScheduledShifts, selectSkippedShifts } from '../../store/selectors/shiftSelectors';
import { EmptyState, SectionHeader } from '../../ui';
import { PassedShiftQuestion } from './PassedShiftQuestion';
import { ShiftList } from './ShiftList';
import { SwipeableShiftRow } from './SwipeableShiftRow';
import { useMarkShift } from './useMarkShift';

interface UpcomingSection {
  key: string;
  period: PayPeriod;
  shifts: Shift[];
}

/** Scheduled shifts by period, oldest first. A skipped shift stays until its end, to be restored. */
function listSections(state: AppState, now: Instant): UpcomingSection[] {
  const skippedShifts = selectSkippedShifts(state).filter(shift => !hasPassed(shift, now));
  const sectionsByPeriod = new Map<PayPeriod, UpcomingSection>();
  for (const shift of [...selectScheduledShifts(state), ...skippedShifts].sort(compareByStart)) {
    const period = selectPeriodOfShift(state, shift);
    const section = sectionsByPeriod.get(period) ?? { key: period.startDate, period, shifts: [] };
    section.shifts.push(shift);
    sectionsByPeriod.set(period, section);
  }
  return [...sectionsByPeriod.values()];
}

function describeExpectedPay(shifts: Shift[], state: AppState, now: Instant): string | undefined {
  const { paidSeconds, grossCents } = sumPayTotals(
    shifts
      .filter(shift => shift.state === 'scheduled' && !hasPassed(shift, now))
      .map(shift => calculateDraftPay(shift, state, now)),
  );
  return grossCents > 0
    ? `${formatDuration(paidSeconds)} · ${formatMoney(grossCents)} expected`
    : undefined;
}

interface UpcomingListProps {
  state: AppState;
  banner?: ReactElement;
  onDelete: (shiftId: string) => Promise<void>;
}

export function UpcomingList({ state, banner, onDelete }: UpcomingListProps) {
  const markShift = useMarkShift();
  const navigation = useNavigation();
  const now = useNow();
  return (
    <ShiftList
      sections={listSections(state, now)}
      banner={banner}
      renderHeader={({ period, shifts }) => (
        <SectionHeader
          title={formatDateRange(period, selectToday(state, now))}
          trailingText={describeExpectedPay(shifts, state, now)}
        />
      )}
      renderShift={shift => (
        <>
          <SwipeableShiftRow
            shiftPay={calculateDraftPay(shift, state, now)}
            state={state}
            onDelete={onDelete}
          />
          {hasPassed(shift, now) && <PassedShiftQuestion shiftId={shift.id} onAnswer={markShift} />}
        </>
      )}
      emptyState={
        <EmptyState
          icon={CalendarPlus}
          title="Nothing scheduled"
          message="Plan a shift to see what it will pay, and get a reminder before it starts."
          action={{
            label: 'Schedule a shift',
            onPress: () => navigation.navigate('ShiftEdit', { newState: 'scheduled' }),
          }}
        />
      }
    />
  );
}
