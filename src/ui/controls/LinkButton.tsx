import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

/** A short text action. Its touch target extends beyond the line that it occupies. */
export function LinkButton({ label, onPress, color = 'primary' }: Action & { color?: ColorName }) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text variant="hint" weight="bold" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const VERTICAL_HIT_SLOP = 13;

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingVertical: VERTICAL_HIT_SLOP,
    marginVertical: -VERTICAL_HIT_SLOP,
  },
});
