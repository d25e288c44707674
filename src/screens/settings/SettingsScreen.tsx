import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Landmark from 'lucide-react-native/icons/landmark';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { version } from '../../../package.json';
import { UnreadableDataBanner } from '../../components/unreadableData';
import { findPayRate } from '../../domain/entities/payRate';
import { formatMoney } from '../../domain/money/moneyText';
import { useNow } from '../../hooks/useNow';
import { useScreenState } from '../../hooks/useScreenState';
import { selectToday } from '../../store/selectors/paycheckSelectors';
import { Banner, ListCard, Row, SectionHeader, TabScreen, Text } from '../../ui';
import {
  describeLastBackup,
  describePayRules,
  describeReminders,
  describeTaxSettings,
} from './settingsHints';

export function SettingsScreen() {
  const navigation = useNavigation();
  const state = useScreenState();
  const payRate = findPayRate(state.payRates, selectToday(state, useNow()));

  return (
    <TabScreen title="Settings">
      <UnreadableDataBanner />
      <SectionHeader title="Your pay" />
      <ListCard>
        <Row
          icon={CircleDollarSign}
          title="Pay rate"
          hint={payRate ? `${formatMoney(payRate.hourlyRate)} an hour` : 'Not set'}
          onPress={() => navigation.navigate('PayRateEdit', payRate && { payRateId: payRate.id })}
        />
        <Row
          icon={CalendarDays}
          title="Pay Rules"
          hint={describePayRules(state)}
          onPress={() => navigation.navigate('PayRules')}
        />
        <Row
          icon={Landmark}
          title="Take-Home Estimate"
          hint={describeTaxSettings(state)}
          onPress={() => navigation.navigate('TakeHomeEstimate')}
        />
      </ListCard>
      <SectionHeader title="This phone" />
      <ListCard>
        <Row
          icon={Bell}
          title="Reminders & Shortcuts"
          hint={describeReminders(state)}
          onPress={() => navigation.navigate('RemindersAndShortcuts')}
        />
        <Row
          icon={DatabaseBackup}
          title="Backup & Restore"
          hint={describeLastBackup(state)}
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
      <Banner
        icon={ShieldCheck}
        title="Your data stays on this phone."
        message="Paydial has no account, no ads and no tracking, and never connects to the internet. Nothing leaves unless you export or back it up."
      />
      <Text variant="hint" align="center">
        Paydial {version}
      </Text>
    </TabScreen>
  );
}
