import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { hasPassed } from '../../domain/entities/shift';
import { formatCount } from '../../domain/numberText';
import type { Instant } from '../../domain/time/instant';
import { useActions } from '../../hooks/useActions';
import { useAppState } from '../../hooks/useAppState';
import { useReportError } from '../../hooks/useReportError';
import type { AppState } from '../../store/appState';
import { selectShouldOfferNotifications } from '../../store/selectors/notificationSelectors';
import { selectScheduledShifts } from '../../store/selectors/shiftSelectors';
import { Banner } from '../../ui';

export function PayScheduleBanner() {
  const isConfirmed = useAppState(state => state.preferences.isPayScheduleConfirmed);
  const navigation = useNavigation();
  const { updatePreferences } = useActions();
  const reportError = useReportError();
  return isConfirmed ? null : (
    <Banner
      icon={CalendarCheck}
      title="When are you paid?"
      message="Your totals depend on it."
      action={{ label: 'Check', onPress: () => navigation.navigate('PayRules') }}
      onDismiss={async () => reportError(await updatePreferences({ isPayScheduleConfirmed: true }))}
    />
  );
}

export function PassedShiftBanner({ state, now }: { state: AppState; now: Instant }) {
  const navigation = useNavigation();
  const passedCount = selectScheduledShifts(state).filter(shift => hasPassed(shift, now)).length;
  return passedCount > 0 ? (
    <Banner
      tone="warning"
      icon={CalendarClock}
      title={`${formatCount(passedCount, 'scheduled shift')} passed.`}
      message="Only worked shifts count toward your pay."
      action={{
        label: 'Review',
        onPress: () =>
          navigation.navigate('Tabs', { screen: 'Shifts', params: { listName: 'upcoming' } }),
      }}
    />
  ) : null;
}

/** A banner rather than a prompt at Start, which stays one tap. */
export function NotificationOfferBanner() {
  const shouldOffer = useAppState(selectShouldOfferNotifications);
  const { requestNotificationPermission, postponeNotifications } = useActions();
  const reportError = useReportError();
  return shouldOffer ? (
    <Banner
      icon={Bell}
      message="Get a notification if you forget to end a shift."
      action={{ label: 'Turn on', onPress: () => requestNotificationPermission() }}
      onDismiss={async () => reportError(await postponeNotifications())}
    />
  ) : null;
}
