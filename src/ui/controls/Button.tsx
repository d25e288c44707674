import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from '../content/Icon';
import { Text } from '../content/Text';
import { useTheme } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

const BUTTON_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  inverse: { foreground: 'onInverse', background: 'inverse' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  text: { foreground: 'primary', background: null },
  dangerText: { foreground: 'danger', background: null },
} as const;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** `inverse` is the large pill, whose icon is filled. */
  variant?: ButtonVariant;
  icon?: IconComponent;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  maxFontSizeMultiplier,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { foreground, background } = BUTTON_COLORS[variant];
  const isPill = variant === 'inverse';
  return (
    <Touchable
      style={[
        styles.button,
        isPill && styles.pill,
        background ? { backgroundColor: colors[background] } : styles.textOnly,
        style,
      ]}
      {...props}
    >
      {icon && <Icon icon={icon} color={foreground} size={18} filled={isPill} />}
      <Text
        variant="button"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={[styles.label, isPill && styles.pillLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const MIN_BUTTON_WIDTH = 120;

/** Buttons of equal width side by side. They stack when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { fontScale } = useWindowDimensions();
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <View key={button.key} style={[styles.cell, { flexBasis: MIN_BUTTON_WIDTH * fontScale }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  pill: { minHeight: 64, borderRadius: radii.pill },
  textOnly: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
  pillLabel: { fontSize: 19, lineHeight: 24 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
