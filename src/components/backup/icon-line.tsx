import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ColorName } from '@/constants/theme';
import { Icon, type IconSource } from '../ui/icon';
import { Text } from '../ui/text';

/** One item of a compact list. `color` applies to the icon. */
export function IconLine({ icon, color, text }: { icon: IconSource; color: ColorName; text: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon source={icon} color={color} />
      <Text style={styles.text}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
