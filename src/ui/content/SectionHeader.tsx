import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { LinkButton, type Action } from '../controls/LinkButton';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  trailingText?: string;
  action?: Action;
  /** Removes the margins that place the header above a card. */
  isInsideCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  trailingText,
  action,
  isInsideCard = false,
  style,
}: SectionHeaderProps) {
  return (
    <View style={[styles.header, !isInsideCard && styles.aboveCard, style]}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailingText !== undefined && (
        <Text variant="hint" weight="semiBold" tabular>
          {trailingText}
        </Text>
      )}
      {action && <LinkButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  aboveCard: { paddingHorizontal: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.xs },
  title: { flexShrink: 1 },
});
