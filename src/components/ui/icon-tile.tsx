import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, type Tone } from '@/constants/theme';
import { Icon, type IconSource } from './icon';
import { useColors } from './theme';

export function IconTile({ icon, tone }: { icon: IconSource; tone: Tone }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon source={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
