import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { formatMoney } from '../../domain/money/moneyText';
import { formatDateRange, formatRelativeDate } from '../../domain/time/timeText';
import { useNow } from '../../hooks/useNow';
import { useScreenState } from '../../hooks/useScreenState';
import {
  selectIsTakeHome,
  selectPaycheck,
  selectPeriodsAwaitingPayday,
  selectToday,
} from '../../store/selectors/paycheckSelectors';
import { ListCard, Row } from '../../ui';

/** Closed periods that have not been paid yet. Renders nothing when there is none. */
export function AwaitingPaydayCard() {
  const navigation = useNavigation();
  const state = useScreenState();
  const now = useNow();
  const today = selectToday(state, now);
  const isTakeHome = selectIsTakeHome(state);
  const paychecks = selectPeriodsAwaitingPayday(state, now).map(period =>
    selectPaycheck(state, period, now),
  );
  if (paychecks.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {paychecks.map(({ period, payday, estimate }) => (
        <Row
          key={period.startDate}
          icon={CalendarCheck}
          title={`Payday ${formatRelativeDate(payday ?? period.endDate, today)}`}
          hint={`${formatDateRange(period, today)} · ${isTakeHome ? 'Net estimate' : 'Gross'}`}
          value={formatMoney(isTakeHome ? estimate.netCents : estimate.grossCents)}
          onPress={() =>
            navigation.navigate(isTakeHome ? 'EstimateBreakdown' : 'PeriodDetails', {
              date: period.startDate,
            })
          }
        />
      ))}
    </ListCard>
  );
}
