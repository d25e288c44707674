import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, radii, sizes, spacing, Text } from '../../ui';

interface PassedShiftQuestionProps {
  shiftId: string;
  onAnswer: (shiftId: string, state: 'completed' | 'skipped') => void;
}

export function PassedShiftQuestion({ shiftId, onAnswer }: PassedShiftQuestionProps) {
  const navigation = useNavigation();
  return (
    <View style={styles.container}>
      <Text variant="hint" weight="bold" color="overtimeText">
        Did you work this shift?
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Worked"
          onPress={() => onAnswer(shiftId, 'completed')}
          style={styles.button}
        />
        <Button
          label="Edit"
          variant="tinted"
          onPress={() => navigation.navigate('ShiftEdit', { shiftId })}
          style={styles.button}
        />
        <Button
          label="Skipped"
          variant="tinted"
          onPress={() => onAnswer(shiftId, 'skipped')}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: 14 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.small,
  },
});
