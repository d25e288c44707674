import { Icon, type IconComponent } from '../content/Icon';
import type { ColorName } from '../theme/colors';
import { createThemedStyles } from '../theme/theme';
import { radii, sizes } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  variant?: 'plain' | 'surface' | 'primary';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      pressedScale={0.92}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
      {...props}
    >
      <Icon icon={icon} color={color} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
}));
