import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CARE_TYPE_LABELS } from '@/constants/labels';
import { GRID_MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { CARE_TYPE_ICONS } from '../ui/entry-icons';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';

const SHORTCUT_TYPES = ['elevation', 'movement', 'note'] as const;

const SHORTCUTS = [
  ...SHORTCUT_TYPES.map((type) => ({ type, label: CARE_TYPE_LABELS[type], icon: CARE_TYPE_ICONS[type] })),
  { type: 'compression', label: 'More care', icon: Plus },
];

export function CareShortcuts(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ type, label, icon }) => (
        <Touchable
          key={type}
          onPress={() => router.navigate({ pathname: '/care', params: { type } })}
          style={styles.shortcut}
        >
          <Icon source={icon} color="care" />
          <Text
            variant="caption"
            color="text"
            maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: 18,
    backgroundColor: colors.surface,
  },
}));
