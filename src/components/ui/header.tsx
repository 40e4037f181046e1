import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GRID_MAX_FONT_SCALE, SIZES, SPACING } from '@/constants/theme';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useCloseScreen } from './use-close-screen';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** `close` is for screens that slide up from the bottom. */
  leading?: 'back' | 'close';
  /** Replaces the leading button's default, which closes the screen. */
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

/** The fixed header of a stack screen. */
export function Header({ title, subtitle, leading = 'back', onLeadingPress, trailing }: HeaderProps): ReactNode {
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      <IconButton
        icon={leading === 'back' ? ChevronLeft : X}
        label={leading === 'back' ? 'Back' : 'Close'}
        onPress={onLeadingPress ?? closeScreen}
      />
      <View style={styles.titles}>
        {title !== undefined && (
          <Text variant="headline" role="heading" isCentered maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant="caption" isCentered maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

interface TabTitleProps {
  title: string;
  overline?: string;
  trailing?: ReactNode;
}

/** The large title of a tab, which scrolls with the content. */
export function TabTitle({ title, overline, trailing }: TabTitleProps): ReactNode {
  return (
    <View style={styles.tabTitle}>
      <View style={styles.titles}>
        {overline !== undefined && <Text variant="secondary">{overline}</Text>}
        <Text variant="title" role="heading">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  tabTitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.sm },
  titles: { flex: 1 },
  trailing: { minWidth: SIZES.touchTarget, alignItems: 'flex-end' },
});
