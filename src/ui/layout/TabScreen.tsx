import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { useFocusedToastInset } from '../overlays/toast';
import { createThemedStyles } from '../theme/theme';
import { sizes, spacing } from '../theme/tokens';
import { useTabBarInset } from './insets';

interface TabScreenProps {
  title: string;
  headerTrailing?: ReactNode;
  /** When false, the body has no padding: a list adds its margins and `useTabBarInset()`. */
  isScrollable?: boolean;
  /** Fixed above the tab bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function TabScreen({
  title,
  headerTrailing,
  isScrollable = true,
  footer,
  children,
}: TabScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const scrollViewRef = useRef<ScrollView>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  useScrollToTop(scrollViewRef);
  useFocusedToastInset(footer ? footerHeight : tabBarInset - spacing.sm);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.headerTrailing}>{headerTrailing}</View>
      </View>
      {isScrollable ? (
        <ScrollView
          ref={scrollViewRef}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.xs : tabBarInset },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <View
          style={[styles.footer, { paddingBottom: tabBarInset }]}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  title: { paddingVertical: (sizes.touchTarget - 36) / 2 },
  headerTrailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
