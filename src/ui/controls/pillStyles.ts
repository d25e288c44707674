import { createThemedStyles } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';

/** The look that `ValuePill` and `PillInput` share: a 34-point pill in a 44-point target. */
export const usePillStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    marginVertical: spacing.xxs,
    paddingHorizontal: 10.5,
    paddingVertical: 5.5,
    borderRadius: radii.small,
    borderWidth: 1.5,
    borderColor: colors.mutedSurface,
    backgroundColor: colors.mutedSurface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  shrinkable: { flexShrink: 1 },
}));
