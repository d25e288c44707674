import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Divider } from './Card';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a `ListCard` for a virtualized list, whose rows have no common parent to draw it. */
export function CardSlice({ isFirst, isLast, children }: CardSliceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  divider: { paddingHorizontal: spacing.lg },
}));
