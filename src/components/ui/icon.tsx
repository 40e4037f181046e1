import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
  return <Source aria-hidden color={colors[color]} size={size} strokeWidth={ICON_STROKE_WIDTH} style={styles.icon} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
