import { StyleSheet } from 'react-native';
import { Card } from '../content/Card';
import { ErrorText } from '../content/ErrorText';
import { Text } from '../content/Text';
import { sizes, spacing } from '../theme/tokens';
import { TextInput, type TextInputProps } from './TextInput';

interface TextAreaProps extends Omit<TextInputProps, 'style' | 'multiline' | 'mask'> {
  error?: string;
}

/** A card with a visible label and a multi-line input. */
export function TextArea({ error, ...props }: TextAreaProps) {
  return (
    <Card style={styles.card}>
      <Text aria-hidden variant="bodyStrong">
        {props.label}
      </Text>
      <TextInput multiline textAlignVertical="top" style={styles.input} {...props} />
      <ErrorText message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  input: { minHeight: sizes.touchTarget, maxHeight: 160 },
});
