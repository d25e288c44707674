import { View } from 'react-native';
import { Text } from '../content/Text';
import { usePillStyles } from './pillStyles';
import { Touchable } from './Touchable';

interface ValuePillProps {
  /** The field's name. Screen readers read "label, value". */
  label: string;
  value: string;
  onPress: () => void;
  isInvalid?: boolean;
}

/** A field's current value, which opens a picker or a sheet. */
export function ValuePill({ label, value, isInvalid, ...props }: ValuePillProps) {
  const styles = usePillStyles();
  return (
    <Touchable aria-label={`${label}, ${value}`} style={styles.target} {...props}>
      <View style={[styles.pill, isInvalid && styles.invalid]}>
        <Text variant="bodyStrong" style={styles.shrinkable}>
          {value}
        </Text>
      </View>
    </Touchable>
  );
}
