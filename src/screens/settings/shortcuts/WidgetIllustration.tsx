import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../../ui';

export type WidgetStep = 'hold' | 'find' | 'add';

const WIDTH = 64;
const HEIGHT = 72;

/** A small drawing of the phone's screen at one step of adding the widget. */
export function WidgetIllustration({ step }: { step: WidgetStep }) {
  const { colors } = useTheme();
  const Drawing = DRAWINGS[step];
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Rect width={WIDTH} height={HEIGHT} rx={12} fill={colors.mutedSurface} />
        <Drawing />
      </Svg>
    </View>
  );
}

function AppIconRow({ y }: { y: number }) {
  const { colors } = useTheme();
  return [8, 26, 44].map(x => (
    <Rect
      key={x}
      x={x}
      y={y}
      width={12}
      height={12}
      rx={3.5}
      fill={colors.chartGray}
      opacity={0.55}
    />
  ));
}

function HoldDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <AppIconRow y={9} />
      <Circle cx={32} cy={46} r={16} fill={colors.primary} opacity={0.18} />
      <Circle cx={32} cy={46} r={8} fill={colors.primary} />
    </>
  );
}

function FindDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={7} y={9} width={50} height={14} rx={7} fill={colors.surface} />
      <Circle cx={15} cy={15.5} r={2.8} stroke={colors.mutedText} strokeWidth={1.4} fill="none" />
      <Path d="M17 17.5l2 2" stroke={colors.mutedText} strokeWidth={1.4} strokeLinecap="round" />
      <Rect x={8} y={30} width={14} height={14} rx={4} fill={colors.heroGradientStart} />
      <Circle
        cx={15}
        cy={37}
        r={3.6}
        stroke={colors.accentGradientStart}
        strokeWidth={1.6}
        fill="none"
      />
      <Rect x={27} y={34.5} width={28} height={5} rx={2.5} fill={colors.primary} />
      <Rect x={8} y={50} width={14} height={14} rx={4} fill={colors.chartGray} opacity={0.55} />
      <Rect x={27} y={54.5} width={20} height={5} rx={2.5} fill={colors.chartGray} opacity={0.55} />
    </>
  );
}

function AddDrawing() {
  const { colors } = useTheme();
  return (
    <>
      <Rect x={7} y={9} width={50} height={34} rx={8} fill={colors.heroGradientStart} />
      <Rect x={12} y={18} width={19} height={7} rx={3} fill={colors.switchThumb} />
      <Rect x={12} y={29} width={13} height={4} rx={2} fill={colors.switchThumb} opacity={0.5} />
      <Circle cx={44} cy={26} r={8.5} fill={colors.accentGradientStart} />
      <Path d="M41.5 22l6.5 4-6.5 4z" fill={colors.heroGradientEnd} />
      <AppIconRow y={51} />
    </>
  );
}

const DRAWINGS = { hold: HoldDrawing, find: FindDrawing, add: AddDrawing };
