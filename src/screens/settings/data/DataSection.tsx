import { useNavigation } from '@react-navigation/native';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useActions } from '../../../hooks/useActions';
import { useReportError } from '../../../hooks/useReportError';
import { useScreenState } from '../../../hooks/useScreenState';
import { ListCard, Row, SectionHeader } from '../../../ui';
import { describeLastBackup } from '../settingsHints';
import { useEraseAllData } from './useEraseAllData';

export function DataSection() {
  const navigation = useNavigation();
  const state = useScreenState();
  const { exportCsv } = useActions();
  const reportError = useReportError();
  const eraseAllData = useEraseAllData();
  return (
    <>
      <SectionHeader title="Your data" />
      <ListCard>
        <Row
          icon={FileSpreadsheet}
          title="Export CSV"
          hint="Your worked shifts, for a spreadsheet"
          onPress={async () => reportError(await exportCsv())}
        />
        <Row
          icon={DatabaseBackup}
          title="Backup & Restore"
          hint={describeLastBackup(state)}
          onPress={() => navigation.navigate('Backup')}
        />
        <Row
          icon={Trash2}
          title="Erase all data"
          titleColor="danger"
          hasChevron={false}
          onPress={eraseAllData}
        />
      </ListCard>
    </>
  );
}
