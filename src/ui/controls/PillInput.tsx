import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { Text } from '../content/Text';
import { fonts, spacing } from '../theme/tokens';
import { usePillStyles } from './pillStyles';
import { TextInput, type TextInputProps } from './TextInput';

export interface PillInputProps extends Omit<TextInputProps, 'style' | 'multiline'> {
  /** Shown before and after the text, unless the placeholder is visible. */
  prefix?: string;
  suffix?: string;
  isInvalid?: boolean;
}

/** A one-line input in a pill that is as wide as its text. */
export function PillInput({
  prefix,
  suffix,
  isInvalid,
  onFocus,
  onBlur,
  ref,
  ...props
}: PillInputProps) {
  const pillStyles = usePillStyles();
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current as NativeTextInput, []);

  const isPlaceholderVisible = props.value === '' && props.placeholder !== undefined;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={pillStyles.target}
    >
      <View
        style={[pillStyles.pill, isFocused && pillStyles.focused, isInvalid && pillStyles.invalid]}
      >
        {prefix && !isPlaceholderVisible ? (
          <Text aria-hidden variant="bodyStrong">
            {prefix}
          </Text>
        ) : null}
        <View style={pillStyles.shrinkable}>
          {/* An input has no intrinsic width, so an invisible copy of its text sets it. */}
          <Text
            aria-hidden
            variant="bodyStrong"
            numberOfLines={1}
            style={[styles.sizingText, isFocused && styles.focusedSizingText]}
          >
            {(props.value || props.placeholder || '0').replace(/ /g, NO_BREAK_SPACE)}
          </Text>
          <TextInput
            ref={inputRef}
            accessibilityHint={prefix ?? suffix}
            returnKeyType="done"
            selectTextOnFocus
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            style={styles.input}
            {...props}
          />
        </View>
        {suffix && !isPlaceholderVisible ? (
          <Text aria-hidden variant="bodyStrong" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}

const NO_BREAK_SPACE = '\u00A0';
const CURSOR_WIDTH = 2;

const styles = StyleSheet.create({
  sizingText: { opacity: 0, paddingRight: CURSOR_WIDTH },
  // Reserves one digit's width, because the sizing text follows a keystroke one render later.
  focusedSizingText: { paddingRight: spacing.md },
  input: { position: 'absolute', width: '100%', height: '100%', fontFamily: fonts.semiBold },
  suffix: { marginLeft: spacing.xxs },
});
