import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import { Touchable } from '../controls/Touchable';
import type { ColorName } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { ErrorText } from './ErrorText';
import { Icon, IconBadge, type IconComponent } from './Icon';
import { Text } from './Text';

export interface RowProps extends AccessibilityProps {
  title: string;
  titleColor?: ColorName;
  /** A string, or `Span` elements. */
  hint?: ReactNode;
  hintLineCount?: number;
  /** Shown on a tinted square. */
  icon?: IconComponent;
  leading?: ReactNode;
  /** A figure at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  /** Defaults to true when the row has `onPress`. */
  hasChevron?: boolean;
  error?: string;
  onPress?: () => void;
  testID?: string;
}

/** The trailing content moves to its own line when the title would get less than this width. */
const MIN_TITLE_WIDTH = 96;

export function Row({
  title,
  titleColor,
  hint,
  hintLineCount,
  icon,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  error,
  ...props
}: RowProps) {
  const { fontScale } = useWindowDimensions();
  const leadingContent = icon ? <IconBadge icon={icon} tone={getIconTone(titleColor)} /> : leading;

  const content = (
    <>
      {leadingContent ? <View style={styles.leading}>{leadingContent}</View> : null}
      <View style={styles.body}>
        <View style={[styles.labels, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <Text variant="bodyStrong" color={titleColor}>
            {title}
          </Text>
          {hint ? (
            <Text variant="hint" numberOfLines={hintLineCount}>
              {hint}
            </Text>
          ) : null}
        </View>
        {value !== undefined || trailing ? (
          <View style={styles.trailing}>
            {value !== undefined && (
              <Text weight="bold" tabular>
                {value}
              </Text>
            )}
            {trailing}
          </View>
        ) : null}
      </View>
      {hasChevron && <Icon icon={ChevronRight} color="mutedText" size={18} />}
    </>
  );

  return (
    <View>
      {onPress ? (
        <Touchable onPress={onPress} pressedScale={1} style={styles.row} {...props}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row} {...props}>
          {content}
        </View>
      )}
      <ErrorText message={error} style={styles.error} />
    </View>
  );
}

function getIconTone(titleColor: ColorName | undefined) {
  return titleColor === 'danger' ? 'danger' : 'primary';
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: 6,
  },
  leading: { paddingVertical: 5 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  error: { paddingBottom: spacing.md },
});
