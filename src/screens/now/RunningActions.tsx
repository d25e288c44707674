import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Shift } from '../../domain/entities/shift';
import { findActiveBreak } from '../../domain/shifts/breaks';
import { useActions } from '../../hooks/useActions';
import { useReportError } from '../../hooks/useReportError';
import { useServices } from '../../hooks/useServices';
import { Button, radii, spacing } from '../../ui';

/** With less width per unit of text size, the buttons drop their icons. */
const MIN_WIDTH_WITH_ICONS = 350;
const MAX_FONT_SCALE = 1.4;

interface RunningActionsProps {
  shift: Shift;
  onEnded: (shiftId: string) => void;
  onFinishTimeNeeded: (shiftId: string) => void;
}

export function RunningActions({ shift, onEnded, onFinishTimeNeeded }: RunningActionsProps) {
  const actions = useActions();
  const { clock, haptics } = useServices();
  const navigation = useNavigation();
  const reportError = useReportError();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  const isOnBreak = findActiveBreak(shift) !== undefined;
  const breakIcon = isOnBreak ? Play : Coffee;

  async function endShift() {
    const result = await actions.endShift({ expectedShiftId: shift.id });
    if (result.ok) {
      haptics.trigger('success');
      onEnded(shift.id);
      return;
    }
    switch (result.error.code) {
      case 'needsFinishTime':
        return onFinishTimeNeeded(shift.id);
      case 'overlap':
        return navigation.navigate('ShiftEdit', { shiftId: shift.id, endAt: clock.getNow() });
      case 'notRunning':
        // The second half of a double tap.
        return;
      default:
        return reportError(result);
    }
  }

  async function toggleBreak() {
    haptics.trigger('selection');
    reportError(await (isOnBreak ? actions.endBreak() : actions.startBreak()));
  }

  return (
    <View style={styles.row}>
      <Button
        label={isOnBreak ? 'End break' : 'Take a break'}
        variant={isOnBreak ? 'primary' : 'tinted'}
        icon={hasIcons ? breakIcon : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={toggleBreak}
        style={styles.button}
      />
      <Button
        label="End shift"
        variant="inverse"
        icon={hasIcons ? Square : undefined}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onPress={endShift}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm, borderRadius: radii.pill },
});
