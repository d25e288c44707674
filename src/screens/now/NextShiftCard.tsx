import { useNavigation } from '@react-navigation/native';
import { DateBadge } from '../../components/DateBadge';
import { getEffectiveEnd, type Shift } from '../../domain/entities/shift';
import { formatDuration } from '../../domain/time/durationText';
import { floorToMinute, SECONDS_PER_HOUR, type Instant } from '../../domain/time/instant';
import { formatRelativeDateOfInstant, formatTimeRange } from '../../domain/time/timeText';
import { getLocalDate } from '../../domain/time/zonedTime';
import type { AppState } from '../../store/appState';
import { ListCard, Row } from '../../ui';

const COUNTDOWN_SECONDS = 12 * SECONDS_PER_HOUR;

function describeStart(start: Instant, now: Instant, timeZone: string): string {
  const secondsUntilStart = floorToMinute(start) - floorToMinute(now);
  if (secondsUntilStart <= 0) {
    return 'Your shift is due now';
  }
  return secondsUntilStart < COUNTDOWN_SECONDS
    ? `Next shift in ${formatDuration(secondsUntilStart)}`
    : `Next shift ${formatRelativeDateOfInstant(start, now, timeZone)}`;
}

export function NextShiftCard(props: { shift: Shift; state: AppState; now: Instant }) {
  const { shift, state, now } = props;
  const navigation = useNavigation();
  const timeRange = formatTimeRange(
    { start: shift.start, end: getEffectiveEnd(shift, now) },
    state,
  );
  const description = shift.note || state.templates.find(({ id }) => id === shift.templateId)?.name;
  return (
    <ListCard>
      <Row
        leading={<DateBadge date={getLocalDate(shift.start, state.timeZone)} />}
        title={describeStart(shift.start, now, state.timeZone)}
        hint={description ? `${timeRange} · ${description}` : timeRange}
        hintLineCount={2}
        onPress={() => navigation.navigate('ShiftEdit', { shiftId: shift.id })}
      />
    </ListCard>
  );
}
