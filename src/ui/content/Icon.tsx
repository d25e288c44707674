import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { radii, sizes } from '../theme/tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ icon: Glyph, color = 'text', size = 20, filled = false }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={filled ? colors[color] : 'none'} size={size} />
    </View>
  );
}

interface IconBadgeProps {
  icon: IconComponent;
  tone?: 'primary' | 'warning' | 'danger';
  shape?: 'square' | 'circle';
  size?: number;
}

const BADGE_COLORS = {
  primary: { foreground: 'primary', background: 'primaryTint' },
  warning: { foreground: 'overtimeText', background: 'overtimeTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const;

/** An icon on a tinted square or circle. */
export function IconBadge({
  icon,
  tone = 'primary',
  shape = 'square',
  size = sizes.iconSquare,
}: IconBadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = BADGE_COLORS[tone];
  const borderRadius = shape === 'circle' ? radii.pill : radii.small;
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}

/** The color key of a bar segment. */
export function Dot({ color }: { color: ColorName }) {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
});
