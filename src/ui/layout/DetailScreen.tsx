import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { IconButton } from '../controls/IconButton';
import { useFocusedToastInset } from '../overlays/toast';
import { createThemedStyles } from '../theme/theme';
import { sizes, spacing } from '../theme/tokens';
import { useBottomMargin } from './insets';

interface DetailScreenProps {
  title: string;
  /** An `IconButton`. */
  headerTrailing?: ReactNode;
  /** Fixed below the title. */
  pinnedContent?: ReactNode;
  /** When false, the body has no padding: a list adds its margins and `useBottomMargin()`. */
  isScrollable?: boolean;
  /** Fixed at the bottom, and above the keyboard while that is open. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The space kept below a focused input, which leaves room for its error. */
const FOCUSED_INPUT_MARGIN = 56;

export function DetailScreen({
  title,
  headerTrailing,
  pinnedContent,
  isScrollable = true,
  footer,
  children,
}: DetailScreenProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomMargin = useBottomMargin();
  const [footerHeight, setFooterHeight] = useState(0);
  useFocusedToastInset(footer ? footerHeight : bottomMargin);

  const footerHeightAboveKeyboard = footer ? footerHeight - bottomMargin + spacing.sm : 0;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
        <Text
          variant="header"
          role="heading"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.fill}
        >
          {title}
        </Text>
        <View style={styles.headerTrailing}>{headerTrailing}</View>
      </View>
      {pinnedContent ? <View style={styles.pinnedContent}>{pinnedContent}</View> : null}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeightAboveKeyboard + FOCUSED_INPUT_MARGIN}
          keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? spacing.md : bottomMargin + spacing.md },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomMargin - spacing.sm }}>
          <View
            style={[styles.footer, { paddingBottom: bottomMargin }]}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingBottom: spacing.md,
  },
  headerTrailing: { minWidth: sizes.touchTarget },
  pinnedContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.background,
  },
}));
