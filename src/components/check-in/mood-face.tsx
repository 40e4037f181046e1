import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../ui/theme';

const MOUTH_PATHS: Record<number, string> = {
  1: 'M15 34Q24 24 33 34',
  2: 'M17 32Q24 27 31 32',
  3: 'M17 31H31',
  4: 'M17 29Q24 34 31 29',
  5: 'M14 28Q24 40 34 28',
};

export function MoodFace({ mood, isSelected, size }: { mood: number; isSelected: boolean; size: number }): ReactNode {
  const colors = useColors();
  const featureColor = isSelected ? colors.onPrimary : colors.textSecondary;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={isSelected ? colors.primary : colors.surfaceMuted} />
        <Circle cx={18} cy={19} r={2} fill={featureColor} />
        <Circle cx={30} cy={19} r={2} fill={featureColor} />
        <Path d={MOUTH_PATHS[mood]} fill="none" stroke={featureColor} strokeWidth={2.2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
