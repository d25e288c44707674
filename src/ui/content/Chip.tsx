import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Dot, Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const CHIP_COLORS = {
  neutral: { foreground: 'text', background: 'mutedSurface' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  overtime: { foreground: 'overtimeText', background: 'overtimeTint' },
  night: { foreground: 'nightText', background: 'nightTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const;

interface ChipProps {
  label: string;
  tone?: keyof typeof CHIP_COLORS;
  icon?: IconComponent;
  hasDot?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Chip({ label, tone = 'neutral', icon, hasDot, maxFontSizeMultiplier }: ChipProps) {
  const { colors } = useTheme();
  const { foreground, background } = CHIP_COLORS[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }]}>
      {hasDot && <Dot color={foreground} />}
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text
        variant="hint"
        weight="bold"
        tabular
        color={foreground}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
