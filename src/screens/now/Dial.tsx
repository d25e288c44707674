import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme, type ColorName } from '../../ui';
import { TICK_COUNT } from './dialTicks';

const MIN_SIZE = 200;
const TICK_LENGTH = 10;
const QUARTER_TICK_LENGTH = 16;
const TICK_WIDTH = 3.6;
/** The screen margins and the hero card's padding, on both sides. */
const HORIZONTAL_INSET = 68;

/** The largest diameter, up to `maxSize`, that leaves `reservedHeight` for the rest of the screen. */
export function useDialSize(maxSize: number, reservedHeight: number): number {
  const { width, height } = useWindowDimensions();
  return Math.min(maxSize, width - HORIZONTAL_INSET, Math.max(MIN_SIZE, height - reservedHeight));
}

interface DialProps {
  size: number;
  /** The colors of the elapsed ticks, clockwise from the top. Null leaves a gap. */
  tickColors?: (ColorName | null)[];
  children: ReactNode;
}

export function Dial({ size, tickColors = [], children }: DialProps) {
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          {Array.from({ length: TICK_COUNT }, (_, index) => {
            const color = index < tickColors.length ? tickColors[index] : 'track';
            return color && <Tick key={index} index={index} radius={size / 2} color={color} />;
          })}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const Tick = memo(function TickLine(props: { index: number; radius: number; color: ColorName }) {
  const { index, radius, color } = props;
  const { colors } = useTheme();
  const angle = (2 * Math.PI * index) / TICK_COUNT;
  const outerRadius = radius - TICK_WIDTH;
  const isQuarter = index % (TICK_COUNT / 4) === 0;
  const innerRadius = outerRadius - (isQuarter ? QUARTER_TICK_LENGTH : TICK_LENGTH);
  return (
    <Line
      x1={radius + innerRadius * Math.sin(angle)}
      y1={radius - innerRadius * Math.cos(angle)}
      x2={radius + outerRadius * Math.sin(angle)}
      y2={radius - outerRadius * Math.cos(angle)}
      stroke={colors[color]}
      strokeWidth={TICK_WIDTH}
      strokeLinecap="round"
    />
  );
});

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
