import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { ARTWORK_COLORS } from '@/constants/theme';
import { useColors } from './theme';

/** Fills its width. When `height` is small, the sky is cropped and the waves stay. */
export function SunriseArtwork({ height }: { height: number }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 390 300" preserveAspectRatio="xMidYMax slice">
        <Rect width={390} height={290} fill={colors.premiumTint} />
        <Circle cx={195} cy={160} r={92} fill={ARTWORK_COLORS.sun} opacity={0.2} />
        <Circle cx={195} cy={160} r={62} fill={ARTWORK_COLORS.sun} />
        <Path d="M0 186C60 152 120 204 200 186S330 140 390 170V290H0Z" fill={ARTWORK_COLORS.farWave} />
        <Path d="M0 222C70 190 130 242 210 220S330 186 390 206V290H0Z" fill={ARTWORK_COLORS.middleWave} />
        <Path d="M0 256C70 230 140 274 220 254S340 224 390 242V295H0Z" fill={ARTWORK_COLORS.nearWave} />
        <Path d="M0 288C70 270 140 300 220 289S340 264 390 278V301H0Z" fill={colors.background} />
      </Svg>
    </View>
  );
}
