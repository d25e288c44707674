import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import { Platform, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import {
  createThemedStyles,
  Icon,
  shadows,
  sizes,
  spacing,
  Text,
  Touchable,
  useBottomMargin,
  type IconComponent,
} from '../ui';
import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, IconComponent> = {
  Now: Timer,
  Shifts: CalendarDays,
  Pay: Wallet,
  Settings: Settings2,
};

export function FloatingTabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const bottom = useBottomMargin();
  const { haptics } = useServices();

  return (
    <>
      <View style={[styles.bottomCover, { height: bottom + sizes.tabBar / 2 }]} />
      <View role="tablist" style={[styles.bar, { bottom }]}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'mutedText';

          function selectTab() {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              haptics.trigger('selection');
              navigation.navigate(route.name, route.params);
            }
          }

          return (
            <Touchable
              key={route.key}
              // iOS has no tab trait; VoiceOver announces a selected button instead.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              testID={`tab-${route.name}`}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={route.name}
              pressedScale={0.92}
              onPress={selectTab}
              style={styles.tab}
            >
              <Icon icon={TAB_ICONS[route.name as keyof TabParamList]} color={color} size={22} />
              <Text
                variant="caption"
                weight={isSelected ? 'bold' : 'semiBold'}
                color={color}
                maxFontSizeMultiplier={1.3}
              >
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Hides the content that scrolls into the strip below the bar.
  bottomCover: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    height: sizes.tabBar,
    paddingHorizontal: spacing.xs,
    borderRadius: 26,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
}));
