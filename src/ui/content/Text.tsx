import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { fonts, typography } from '../theme/tokens';

export type TextVariant = keyof typeof typography;

interface SpanProps extends NativeTextProps {
  color?: ColorName;
  weight?: keyof typeof fonts;
}

export interface TextProps extends SpanProps {
  variant?: TextVariant;
  align?: TextStyle['textAlign'];
  /** Gives every digit the same width, for figures that change or line up. */
  tabular?: boolean;
}

const MUTED_VARIANTS: TextVariant[] = ['hint', 'caption', 'label'];
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.4, figure: 1.6 };

export function Text({
  variant = 'body',
  color,
  align,
  tabular,
  style,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant],
  ...props
}: TextProps) {
  const spanProps = {
    color: color ?? (MUTED_VARIANTS.includes(variant) ? 'mutedText' : 'text'),
    style: [typography[variant], align && { textAlign: align }, tabular && styles.tabular, style],
    ...props,
  };
  return maxFontSizeMultiplier && props.allowFontScaling !== false ? (
    <CappedSpan maxScale={maxFontSizeMultiplier} {...spanProps} />
  ) : (
    <Span {...spanProps} />
  );
}

/** Scales the text itself, because Android's `maxFontSizeMultiplier` does not cap line height. */
function CappedSpan({ maxScale, style, ...props }: SpanProps & { maxScale: number }) {
  const scale = Math.min(useWindowDimensions().fontScale, maxScale);
  const { fontSize = 0, lineHeight = 0 } = StyleSheet.flatten(style);
  const scaledStyle = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return <Span allowFontScaling={false} style={[style, scaledStyle]} {...props} />;
}

/** A run inside a `Text`. It inherits everything except the given color and weight. */
export function Span({ color, weight, style, ...props }: SpanProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      style={[color && { color: colors[color] }, style, weight && { fontFamily: fonts[weight] }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
