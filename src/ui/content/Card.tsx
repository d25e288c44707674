import { Children, Fragment, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { radii, shadows, spacing } from '../theme/tokens';

/** A padded surface. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...props} />;
}

/** A surface for rows, with a divider between its direct children. */
export function ListCard({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.surface, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  surface: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { paddingVertical: spacing.lg, gap: spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
}));
