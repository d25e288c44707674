import { useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { createThemedStyles, heroTheme, ThemeOverrideContext, useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';

/** The deep green card. Inside it, `useTheme` and every primitive use the hero colors. */
export function HeroCard({ style, children, ...props }: ViewProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View style={[styles.card, style]} {...props}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={90} cy={0} r={75}>
              <Stop offset={0} stopColor={colors.heroGradientStart} />
              <Stop offset={1} stopColor={colors.heroGradientEnd} />
            </RadialGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <ThemeOverrideContext value={heroTheme}>{children}</ThemeOverrideContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: 18,
    gap: spacing.md,
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroGradientEnd,
  },
}));
