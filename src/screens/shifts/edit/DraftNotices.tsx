import { useNavigation } from '@react-navigation/native';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import Globe from 'lucide-react-native/icons/globe';
import { getShiftDate, type Shift } from '../../../domain/entities/shift';
import { describeShift } from '../../../domain/errorText';
import { formatMoney } from '../../../domain/money/moneyText';
import { listOverlappingShifts } from '../../../domain/shifts/overlap';
import { findLengthError } from '../../../domain/shifts/validateShift';
import type { Instant } from '../../../domain/time/instant';
import { formatDateWithYear, formatTime } from '../../../domain/time/timeText';
import type { AppState } from '../../../store/appState';
import { Banner } from '../../../ui';

interface DraftNoticesProps {
  draft: Shift;
  state: AppState;
  now: Instant;
}

/** What the user should know about the shift being edited, although it may be saved as it is. */
export function DraftNotices(props: DraftNoticesProps) {
  return (
    <>
      <ScheduleOverlapNotice {...props} />
      <RateNotice {...props} />
      <TimeZoneNotice {...props} />
    </>
  );
}

function ScheduleOverlapNotice({ draft, state, now }: DraftNoticesProps) {
  if (draft.state !== 'scheduled' || findLengthError(draft)) {
    return null;
  }
  const otherShift = listOverlappingShifts(draft, state.shiftsByMonth, now).find(
    shift => shift.state !== 'skipped',
  );
  return otherShift ? (
    <Banner
      tone="warning"
      message={`This overlaps ${describeShift(otherShift, state)}. You can still save it.`}
    />
  ) : null;
}

function RateNotice({ draft, state }: DraftNoticesProps) {
  const navigation = useNavigation();
  const [earliestRate] = state.payRates;
  if (!earliestRate) {
    return (
      <Banner
        tone="warning"
        icon={CircleDollarSign}
        message="Paydial needs your pay rate to count this shift."
        action={{ label: 'Set rate', onPress: () => navigation.navigate('PayRateEdit') }}
      />
    );
  }
  return draft.rateOverrideCents === null && getShiftDate(draft) < earliestRate.effectiveFrom ? (
    <Banner
      icon={CircleDollarSign}
      message={`This shift is before your earliest rate (${formatDateWithYear(earliestRate.effectiveFrom)}), so it uses that rate: ${formatMoney(earliestRate.hourlyRate)} an hour.`}
    />
  ) : null;
}

function TimeZoneNotice({ draft, state }: DraftNoticesProps) {
  const { timeZone } = draft;
  const localStart = formatTime(draft.start, { timeZone, uses24HourClock: state.uses24HourClock });
  return timeZone === state.timeZone ? null : (
    <Banner
      icon={Globe}
      message={`Pay for this shift follows ${timeZone.replace(/_/g, ' ')} time, where it starts at ${localStart}. The times above are in your phone’s zone.`}
    />
  );
}
