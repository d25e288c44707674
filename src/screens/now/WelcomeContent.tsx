import { useNavigation } from '@react-navigation/native';
import CircleDollarSign from 'lucide-react-native/icons/circle-dollar-sign';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRestoreBackup } from '../../hooks/useRestoreBackup';
import { Button, HeroCard, Icon, ListCard, Row, Text } from '../../ui';
import { DialButton } from './DialButton';

/** The Now tab until there is a pay rate. */
export function WelcomeContent() {
  const navigation = useNavigation();
  const restoreBackup = useRestoreBackup();
  return (
    <>
      <HeroCard>
        <DialButton isFilled={false} onPress={() => navigation.navigate('PayRateEdit')}>
          <Icon icon={CircleDollarSign} color="primary" size={36} />
          <Text variant="statistic" align="center" maxFontSizeMultiplier={1}>
            Set your pay rate first
          </Text>
        </DialButton>
        <Text color="mutedText" align="center">
          One number, and you’re ready to start.
        </Text>
      </HeroCard>
      <ListCard>
        <Row icon={Timer} title="Watch your shift add up" hint="Overtime and night pay included" />
        <Row icon={Wallet} title="Know your next paycheck" hint="Gross, or a take-home estimate" />
        <Row
          icon={ShieldCheck}
          title="Stays on your phone"
          hint="No account, and nothing collected"
        />
      </ListCard>
      <Button variant="text" label="Restore from a backup" onPress={restoreBackup} />
    </>
  );
}
