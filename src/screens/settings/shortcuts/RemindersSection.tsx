import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import { ReminderRow } from '../../../components/ReminderRow';
import { RemindersOffBanner } from '../../../components/RemindersOffBanner';
import { useActions } from '../../../hooks/useActions';
import { useReportError } from '../../../hooks/useReportError';
import { useScreenState } from '../../../hooks/useScreenState';
import { useServices } from '../../../hooks/useServices';
import { selectNotificationPermission } from '../../../store/selectors/notificationSelectors';
import { Banner, Chip, LinkButton, ListCard, Row, SectionHeader } from '../../../ui';

export function RemindersSection() {
  const state = useScreenState();
  const { requestNotificationPermission, updatePreferences } = useActions();
  const { notifications } = useServices();
  const reportError = useReportError();
  const permission = selectNotificationPermission(state);
  const statusByPermission = {
    granted: <Chip label="On" tone="primary" />,
    denied: <Chip label="Off" tone="overtime" />,
    undetermined: <LinkButton label="Turn on" onPress={() => requestNotificationPermission()} />,
  };

  return (
    <>
      <SectionHeader title="Reminders" />
      {permission === 'denied' && <RemindersOffBanner />}
      {permission === 'granted' && !state.notificationStatus.allowsExactAlarms && (
        <Banner
          icon={AlarmClock}
          title="Reminders may arrive late."
          message="Allow “Alarms & reminders” for exact timing."
          action={{ label: 'Allow', onPress: () => notifications.openAlarmSettings() }}
        />
      )}
      <ListCard>
        <Row
          icon={Bell}
          title="Notifications"
          hint="Before a shift, and if you forget to end one"
          trailing={statusByPermission[permission]}
        />
        <ReminderRow
          icon={Clock}
          title="Default reminder"
          hint="For new shifts"
          value={state.preferences.defaultReminderLeadMinutes}
          onChange={async defaultReminderLeadMinutes =>
            reportError(await updatePreferences({ defaultReminderLeadMinutes }))
          }
        />
      </ListCard>
    </>
  );
}
