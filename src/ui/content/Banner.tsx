import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '../controls/IconButton';
import { LinkButton, type Action } from '../controls/LinkButton';
import { useTheme } from '../theme/theme';
import { radii, spacing } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Span, Text } from './Text';

const TONES = {
  info: { icon: Lightbulb, accent: 'primary', text: 'text', background: 'primaryTint' },
  warning: {
    icon: TriangleAlert,
    accent: 'overtimeText',
    text: 'overtimeText',
    background: 'overtimeTint',
  },
  danger: { icon: CircleAlert, accent: 'danger', text: 'danger', background: 'dangerTint' },
} as const;

/** The action moves to its own line when the message would get less than this width. */
const MIN_MESSAGE_WIDTH = 150;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: IconComponent;
  /** A bold sentence before the message. */
  title?: string;
  message: string;
  action?: Action;
  onDismiss?: () => void;
}

export function Banner({ tone = 'info', icon, title, message, action, onDismiss }: BannerProps) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { icon: defaultIcon, accent, text, background } = TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon ?? defaultIcon} color={accent} />
      <View style={styles.body}>
        <Text
          variant="hint"
          color={text}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {title ? <Span weight="bold">{title}</Span> : null}
          {title ? ` ${message}` : message}
        </Text>
        {action && <LinkButton {...action} color={accent} />}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          color={accent}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  dismiss: { margin: -spacing.sm },
});
