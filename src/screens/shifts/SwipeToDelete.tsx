import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, Icon, motion, spacing, Text } from '../../ui';

const DELETE_DISTANCE = 110;
/** More than any row's height, because an animated style cannot return to "no maximum". */
const UNLIMITED_HEIGHT = 2000;

interface SwipeToDeleteProps {
  onDelete: () => Promise<void>;
  children: ReactNode;
}

/** A row that slides away and collapses when it is swiped to the left, and is then deleted. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const rowHeight = useRef(0);
  const maxHeight = useSharedValue(UNLIMITED_HEIGHT);
  const collapseStyle = useAnimatedStyle(() => ({ maxHeight: maxHeight.get() }));

  async function deleteRow() {
    await onDelete();
    // The list reuses this component for another row, and a failed deletion keeps this one.
    maxHeight.set(UNLIMITED_HEIGHT);
    swipeableRef.current?.reset();
    swipeableRef.current?.close();
  }

  function collapseRow() {
    const duration = motion.mediumDurationMs;
    maxHeight.set(
      withSequence(withTiming(rowHeight.current, { duration: 0 }), withTiming(0, { duration })),
    );
    // A timer, unlike the animation's callback, also fires if the row has left the screen.
    setTimeout(deleteRow, duration);
  }

  return (
    <Animated.View
      style={[styles.container, collapseStyle]}
      onLayout={event => (rowHeight.current = event.nativeEvent.layout.height)}
    >
      <Swipeable
        ref={swipeableRef}
        rightThreshold={DELETE_DISTANCE}
        overshootRight={false}
        renderRightActions={renderDeleteAction}
        onSwipeableWillOpen={collapseRow}
      >
        {children}
      </Swipeable>
    </Animated.View>
  );
}

function renderDeleteAction() {
  return <DeleteAction />;
}

function DeleteAction() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.deleteAction}>
      <Icon icon={Trash2} color="danger" />
      <Text weight="bold" color="danger">
        Delete
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'hidden' },
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.dangerTint,
  },
}));
