import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { useMaskedInputProps, type Mask } from 'react-native-mask-input';
import { IsInSheetContext } from '../overlays/IsInSheetContext';
import { useTheme } from '../theme/theme';
import { typography } from '../theme/tokens';

export interface TextInputProps extends Omit<NativeTextInputProps, 'value' | 'onChangeText'> {
  /** The field's name, read by screen readers. */
  label: string;
  value: string;
  /** Receives the text with `mask` applied. */
  onChangeText: (text: string) => void;
  mask?: Mask;
  ref?: Ref<NativeTextInput>;
}

/** An unframed, themed input. Inside a sheet, it keeps the sheet above the keyboard. */
export function TextInput({ label, value, onChangeText, mask, style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const masked = useMaskedInputProps({ value, mask, onChangeText: text => onChangeText(text) });
  // BottomSheetTextInput takes the same props, but declares its ref with gesture-handler's type.
  const Input = useContext(IsInSheetContext)
    ? (BottomSheetTextInput as unknown as typeof NativeTextInput)
    : NativeTextInput;
  return (
    <Input
      aria-label={label}
      value={masked.value}
      onChangeText={masked.onChangeText}
      placeholderTextColor={colors.mutedText}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      style={[styles.input, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { padding: 0, fontFamily: typography.body.fontFamily, fontSize: typography.body.fontSize },
});
