import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { LOGO } from '@/constants/artwork';
import { ARTWORK_COLORS } from '@/constants/theme';

export function Logo({ size, shape = 'circle' }: { size: number; shape?: 'circle' | 'square' }): ReactNode {
  const borderRadius = shape === 'circle' ? size / 2 : size / 4;
  return (
    <View aria-hidden style={{ borderRadius, overflow: 'hidden', backgroundColor: ARTWORK_COLORS.sky }}>
      <Svg width={size} height={size} viewBox={`0 0 ${LOGO.size} ${LOGO.size}`}>
        <Circle {...LOGO.sun} />
        {LOGO.waves.map((wave) => (
          <Path key={wave.fill} {...wave} />
        ))}
      </Svg>
    </View>
  );
}
