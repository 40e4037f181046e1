import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ICON_STROKE_WIDTH, SIZES, type ColorName } from '@/constants/theme';
import { useColors } from './theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

/** Icons are decorative: the control around one carries the label. */
export function Icon({ source: Source, color = 'text', size = SIZES.icon }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Source color={colors[color]} size={size} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}
