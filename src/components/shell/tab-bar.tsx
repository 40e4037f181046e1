import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Sun from 'lucide-react-native/icons/sun';
import { useEffect, type ReactNode } from 'react';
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

/** Routines is left out, so that launching the app never contacts the server. */
const PRELOAD_DELAYS_MS = { history: 400, trends: 800 };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    const timeouts = Object.entries(PRELOAD_DELAYS_MS).map(([routeName, delayMs]) =>
      setTimeout(() => navigation.preload(routeName), delayMs),
    );
    return () => timeouts.forEach(clearTimeout);
  }, [navigation]);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }, index) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            // VoiceOver has no trait for this role, so the label names it.
            aria-label={Platform.OS === 'ios' ? `${label}, tab, ${index + 1} of ${TABS.length}` : label}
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
      })}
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
