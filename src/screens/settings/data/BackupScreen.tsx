import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';
import { useRestoreBackup } from '../../../hooks/useRestoreBackup';
import { useScreenState } from '../../../hooks/useScreenState';
import {
  Banner,
  Button,
  DetailScreen,
  HeroCard,
  IconBadge,
  ListCard,
  Row,
  spacing,
  Text,
} from '../../../ui';
import { describeLastBackup } from '../settingsHints';
import { useShareBackup } from './useShareBackup';

export function BackupScreen() {
  const state = useScreenState();
  const shareBackup = useShareBackup();
  const restoreBackup = useRestoreBackup();
  return (
    <DetailScreen title="Backup & Restore">
      <HeroCard style={styles.hero}>
        <IconBadge icon={DatabaseBackup} shape="circle" size={64} />
        <Text variant="statistic" align="center">
          {describeLastBackup(state)}
        </Text>
        <Text color="mutedText" align="center">
          Your shifts exist only on this phone, and its cloud backup leaves them out. A backup file
          is how they reach a new one.
        </Text>
        <Button label="Back up" icon={Share} onPress={shareBackup} style={styles.button} />
      </HeroCard>
      <ListCard>
        <Row
          icon={ArchiveRestore}
          title="Restore"
          hint="Pick a backup file. You’ll see what it holds before anything changes."
          onPress={restoreBackup}
        />
      </ListCard>
      <Banner
        icon={Lock}
        title="Keep it somewhere private."
        message="The file holds your shifts, pay and tax settings, and isn’t encrypted."
      />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: spacing.xl },
  button: { alignSelf: 'stretch', marginTop: spacing.xs },
});
