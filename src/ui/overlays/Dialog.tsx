import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../content/Text';
import { Button, type ButtonVariant } from '../controls/Button';
import { createThemedStyles } from '../theme/theme';
import { radii, shadows, spacing } from '../theme/tokens';
import { Backdrop, useFadeStyle } from './Backdrop';
import { Overlay } from './Overlay';
import { useScreenReaderFocus } from './useScreenReaderFocus';

/** The buttons stay in view while the message scrolls, so their size is limited. */
const MAX_FONT_SCALE = 1.4;

export interface DialogOptions<Choice> {
  title: string;
  message?: string;
  /** Shown from top to bottom. The first defaults to `primary`, the others to `tinted`. */
  actions: ReadonlyArray<{ label: string; value: Choice; variant?: ButtonVariant }>;
  /** The last button, which resolves with null. Defaults to "Cancel"; null omits it. */
  cancelLabel?: string | null;
}

interface DialogProps<Choice> extends DialogOptions<Choice> {
  isOpen: boolean;
  onChoose: (choice: Choice | null) => void;
}

export function Dialog<Choice>({ isOpen, onChoose, ...options }: DialogProps<Choice>) {
  return (
    <Overlay isOpen={isOpen} onRequestClose={() => onChoose(null)}>
      <Backdrop isVisible={isOpen} onPress={() => onChoose(null)} />
      <DialogPanel isOpen={isOpen} onChoose={onChoose} {...options} />
    </Overlay>
  );
}

function DialogPanel<Choice>({
  isOpen,
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onChoose,
}: DialogProps<Choice>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const labelsRef = useScreenReaderFocus();
  const fadeStyle = useFadeStyle(isOpen);
  return (
    <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
      <Animated.View role="alertdialog" aria-label={title} style={[styles.panel, fadeStyle]}>
        <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
          <View ref={labelsRef} accessible style={styles.labels}>
            <Text
              variant="statistic"
              role="heading"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </Text>
            {message ? (
              <Text color="mutedText" align="center">
                {message}
              </Text>
            ) : null}
          </View>
        </ScrollView>
        {actions.map(({ label, value, variant }, index) => (
          <Button
            key={label}
            label={label}
            variant={variant ?? (index === 0 ? 'primary' : 'tinted')}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onPress={() => onChoose(value)}
          />
        ))}
        {cancelLabel !== null && (
          <Button
            label={cancelLabel}
            variant="text"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onPress={() => onChoose(null)}
          />
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.hero,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  scrollView: { flexGrow: 0 },
  labels: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.md },
}));
