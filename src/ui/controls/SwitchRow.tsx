import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Row, type RowProps } from '../content/Row';
import { createThemedStyles } from '../theme/theme';
import { motion, radii } from '../theme/tokens';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'icon' | 'error'> {
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row that is one switch: the whole row toggles it. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  return (
    <Row
      role="switch"
      aria-label={props.title}
      aria-checked={value}
      accessibilityHint={props.hint}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={<SwitchIndicator isOn={value} />}
      {...props}
    />
  );
}

const THUMB_SIZE = 24;
const THUMB_MARGIN = 3;
const THUMB_TRANSLATE_X = 20;

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const styles = useStyles();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRANSLATE_X : 0, motion.spring) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, isOn && styles.thumbOn, slideStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRANSLATE_X + 2 * THUMB_MARGIN,
    padding: THUMB_MARGIN,
    borderRadius: radii.pill,
    backgroundColor: colors.chartGray,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
  },
  thumbOn: { backgroundColor: colors.onPrimary },
}));
