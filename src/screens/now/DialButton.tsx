import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { createThemedStyles, radii, spacing, Touchable, useTheme } from '../../ui';
import { Dial, useDialSize } from './Dial';

const MAX_DIAL_SIZE = 264;
const RESERVED_HEIGHT = 340;
const BUTTON_TO_DIAL_RATIO = 0.7;

interface DialButtonProps {
  isFilled: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** The round main button, inside an empty dial. */
export function DialButton({ isFilled, onPress, children }: DialButtonProps) {
  const styles = useStyles();
  const dialSize = useDialSize(MAX_DIAL_SIZE, RESERVED_HEIGHT);
  const size = 2 * Math.round((dialSize * BUTTON_TO_DIAL_RATIO) / 2);
  return (
    <Dial size={dialSize}>
      <Touchable
        pressedScale={0.94}
        onPress={onPress}
        style={[
          styles.button,
          isFilled ? styles.filled : styles.outlined,
          { width: size, height: size },
        ]}
      >
        {isFilled && <GradientDisc />}
        {children}
      </Touchable>
    </Dial>
  );
}

function GradientDisc() {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} x1={0.2} y1={0} x2={0.8} y2={1}>
            <Stop offset={0} stopColor={colors.accentGradientStart} />
            <Stop offset={1} stopColor={colors.accentGradientEnd} />
          </LinearGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.primary, boxShadow: `0px 10px 36px ${colors.primary}4D` },
  outlined: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.mutedSurface },
}));
