import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native-gesture-handler';
import { describeShiftRow, ShiftRow } from '../../components/ShiftRow';
import type { ShiftPay } from '../../domain/pay/shiftPay';
import type { AppState } from '../../store/appState';
import { createThemedStyles, spacing } from '../../ui';
import { SwipeToDelete } from './SwipeToDelete';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];

interface SwipeableShiftRowProps {
  shiftPay: ShiftPay;
  state: AppState;
  onDelete: (shiftId: string) => Promise<void>;
}

/** A tap opens Shift Edit, and a swipe to the left deletes. */
export function SwipeableShiftRow({ shiftPay, state, onDelete }: SwipeableShiftRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id: shiftId, templateId, state: shiftState } = shiftPay.shift;
  const template = state.templates.find(({ id }) => id === templateId);
  const openShiftEdit = () => navigation.navigate('ShiftEdit', { shiftId });

  return (
    <SwipeToDelete onDelete={() => onDelete(shiftId)}>
      <Pressable
        accessible
        role="button"
        // This Pressable does not translate `aria-label` for the native view.
        accessibilityLabel={describeShiftRow(shiftPay, state)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? onDelete(shiftId) : openShiftEdit()
        }
        onPress={openShiftEdit}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <ShiftRow
          shiftPay={shiftPay}
          display={state}
          templateName={shiftState === 'completed' ? undefined : template?.name}
        />
      </Pressable>
    </SwipeToDelete>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.background },
}));
