import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Sun from 'lucide-react-native/icons/sun';
import { memo, useEffect, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { GRID_MAX_FONT_SCALE, RADII, SPACING } from '@/constants/theme';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const TABS = [
  { routeName: 'index', label: 'Today', icon: Sun },
  { routeName: 'routines', label: 'Routines', icon: Flower2 },
  { routeName: 'history', label: 'History', icon: CalendarDays },
  { routeName: 'trends', label: 'Trends', icon: ChartLine },
];

/** The other tabs are rendered one by one after launch, so that the first visit to each is instant. */
const PRELOAD_INTERVAL_MS = 300;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

/** Memoized, because the navigator renders its bar three times for each tab change. */
const TabButton = memo(function TabButton({ tab, isSelected, navigation }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const { routeName, label, icon } = tab;
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      // VoiceOver has no trait for this role, so the label names it.
      aria-label={Platform.OS === 'ios' ? `${label}, tab, ${TABS.indexOf(tab) + 1} of ${TABS.length}` : label}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selected]}>
        <Icon source={icon} color={color} />
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;

  useEffect(() => {
    const timeouts = TABS.slice(1).map(({ routeName }, index) =>
      setTimeout(() => navigation.preload(routeName), (index + 1) * PRELOAD_INTERVAL_MS),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [navigation]);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryTint },
}));
