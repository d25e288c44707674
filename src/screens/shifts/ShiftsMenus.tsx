import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useActions } from '../../hooks/useActions';
import { useReportError } from '../../hooks/useReportError';
import type { ShiftListName } from '../../navigation/routes';
import { IconButton, OptionSheet } from '../../ui';

const ADD_OPTIONS = [
  {
    value: 'scheduled',
    label: 'Schedule shift',
    hint: 'Plan ahead, with a reminder',
    icon: CalendarPlus,
  },
  {
    value: 'completed',
    label: 'Log past shift',
    hint: 'Add one you already worked',
    icon: History,
  },
] as const;

const MORE_OPTIONS = [
  { value: 'templates', label: 'Templates', hint: 'Shifts that repeat every week', icon: Repeat },
  {
    value: 'export',
    label: 'Export CSV',
    hint: 'Your worked shifts, for a spreadsheet',
    icon: FileSpreadsheet,
  },
] as const;

interface MenuProps {
  /** Selects the list in which the result of the chosen option will appear. */
  onShowList: (listName: ShiftListName) => void;
}

export function AddShiftMenu({ onShowList }: MenuProps) {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Plus} label="Add shift" variant="primary" onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Add a shift"
        options={ADD_OPTIONS}
        onSelect={newState => {
          onShowList(newState === 'scheduled' ? 'upcoming' : 'completed');
          navigation.navigate('ShiftEdit', { newState });
        }}
      />
    </>
  );
}

export function MoreMenu({ onShowList }: MenuProps) {
  const navigation = useNavigation();
  const { exportCsv } = useActions();
  const reportError = useReportError();
  const [isOpen, setIsOpen] = useState(false);

  async function runOption(option: (typeof MORE_OPTIONS)[number]['value']) {
    if (option === 'export') {
      reportError(await exportCsv());
    } else {
      onShowList('upcoming');
      navigation.navigate('Templates');
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Shifts menu"
        variant="surface"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Shifts menu"
        options={MORE_OPTIONS}
        onSelect={runOption}
      />
    </>
  );
}
