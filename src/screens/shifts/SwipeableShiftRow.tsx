import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { describeShiftRow, ShiftRow } from '../../components/ShiftRow';
import type { ShiftPay } from '../../domain/pay/shiftPay';
import type { AppState } from '../../store/appState';
import { createThemedStyles, Icon, spacing, Text } from '../../ui';

const DELETE_DISTANCE = 110;
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }, { name: 'delete', label: 'Delete' }];

interface SwipeableShiftRowProps {
  shiftPay: ShiftPay;
  state: AppState;
  /** Resolves with whether the shift was deleted. */
  onDelete: () => Promise<boolean>;
}

/** A tap opens Shift Edit, and a swipe to the left deletes. */
export function SwipeableShiftRow({ shiftPay, state, onDelete }: SwipeableShiftRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const { id: shiftId, templateId, state: shiftState } = shiftPay.shift;
  const template = state.templates.find(({ id }) => id === templateId);

  // The list reuses this component for other shifts, which must not appear swiped.
  useLayoutEffect(() => swipeableRef.current?.reset(), [shiftId]);

  const openShiftEdit = () => navigation.navigate('ShiftEdit', { shiftId });

  async function deleteShift() {
    if (!(await onDelete())) {
      swipeableRef.current?.close();
    }
  }

  return (
    <Swipeable
      ref={swipeableRef}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpen={deleteShift}
    >
      <Pressable
        accessible
        role="button"
        aria-label={describeShiftRow(shiftPay, state)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? deleteShift() : openShiftEdit()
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
    </Swipeable>
  );
}

function renderDeleteAction() {
  return <DeleteAction />;
}

function DeleteAction() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Icon icon={Trash2} color="danger" />
      <Text weight="bold" color="danger">
        Delete
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  pressed: { backgroundColor: colors.background },
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.dangerTint,
  },
}));
