import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { createThemedStyles } from '../theme/theme';
import { motion, radii, spacing } from '../theme/tokens';
import { Backdrop } from './Backdrop';
import { IsInSheetContext } from './IsInSheetContext';
import { Overlay } from './Overlay';
import { useRetainedValue } from './useRetainedValue';
import { useScreenReaderFocus } from './useScreenReaderFocus';

export interface SheetProps {
  isOpen: boolean;
  /** Called on a backdrop tap, a swipe down or Android's back button. */
  onClose: () => void;
  /** The sheet's heading and its name for screen readers. */
  title: string;
  isTitleHidden?: boolean;
  /** Set to false while `onClose` may keep the sheet open, or when the content has its own drag. */
  canSwipeToClose?: boolean;
  children: ReactNode;
}

const ANIMATION = { duration: motion.mediumDurationMs, easing: Easing.out(Easing.cubic) };

/**
 * A bottom sheet as tall as its content. `children` mount on each opening and render at the root,
 * outside the screen's contexts: keep an input's state in a component inside the sheet.
 */
export function Sheet(props: SheetProps) {
  const visibleProps = useRetainedValue(props.isOpen ? props : null, motion.mediumDurationMs);

  // A new key per opening restarts a sheet that is opened again during its exit animation.
  const [presentation, setPresentation] = useState({ isOpen: props.isOpen, key: 0 });
  if (presentation.isOpen !== props.isOpen) {
    setPresentation({ isOpen: props.isOpen, key: presentation.key + (props.isOpen ? 1 : 0) });
  }

  if (visibleProps === null) {
    return null;
  }
  return (
    <Overlay key={presentation.key} isOpen={props.isOpen} onRequestClose={props.onClose}>
      <Backdrop isVisible={props.isOpen} onPress={props.onClose} />
      <SheetPanel {...visibleProps} isOpen={props.isOpen} />
    </Overlay>
  );
}

function SheetPanel({
  isOpen,
  onClose,
  title,
  isTitleHidden = false,
  canSwipeToClose = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentRef = useScreenReaderFocus();
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      // The default makes the whole sheet one element for screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableContentPanningGesture={canSwipeToClose}
      enablePanDownToClose={canSwipeToClose}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.sm}
      onClose={isOpen ? onClose : undefined}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          ref={contentRef}
          role="dialog"
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {!isTitleHidden && (
            <Text variant="header" role="heading" align="center">
              {title}
            </Text>
          )}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    borderWidth: isDark ? 1 : 0,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: { alignItems: 'center', paddingVertical: 10 },
  handleBar: {
    width: 40,
    height: 5,
    borderRadius: radii.pill,
    opacity: 0.55,
    backgroundColor: colors.chartGray,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
