import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type TextProps } from 'react-native';
import { getFigureWidthEm } from './figureWidth';
import { Span, Text } from './Text';

interface AmountProps extends Pick<TextProps, 'aria-label' | 'testID'> {
  /** The part shown large: "$1,600". */
  whole: string;
  /** The part shown small, with its separator: ".00". */
  fraction: string;
  align?: 'left' | 'center';
}

const FONT_SIZE = 52;
const FRACTION_SCALE = 30 / FONT_SIZE;
const LINE_HEIGHT_SCALE = 1.18;
const MAX_FONT_SCALE = 1.3;

/** A screen's dominant figure. It fills its parent's width and shrinks to stay on one line. */
export function Amount({ whole, fraction, align = 'center', ...props }: AmountProps) {
  const [availableWidth, setAvailableWidth] = useState(0);
  const { fontScale } = useWindowDimensions();

  const preferredSize = FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const widthEm = getFigureWidthEm(whole) + getFigureWidthEm(fraction) * FRACTION_SCALE;
  const size =
    availableWidth > 0 ? Math.min(preferredSize, availableWidth / widthEm) : preferredSize;

  return (
    <View
      style={styles.container}
      onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}
    >
      <Text
        variant="title"
        tabular
        align={align}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * LINE_HEIGHT_SCALE }}
        {...props}
      >
        {whole}
        <Span
          color="mutedText"
          allowFontScaling={false}
          style={{ fontSize: size * FRACTION_SCALE }}
        >
          {fraction}
        </Span>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch' },
});
