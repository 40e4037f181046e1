import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { AREA_TARGETS, BODY_MAP, LEFT_AREA_PATHS } from '@/constants/body-map';
import { AREAS, BODY_SIDES, type Area, type BodySide } from '@/constants/vocabulary';
import { Text } from './text';
import { useColors } from './theme';

interface BodyMapProps {
  width: number;
  /** Returns how strongly to shade a part, from 0 to 1. */
  getShade: (area: Area, side: BodySide) => number;
  tone?: 'primary' | 'flare';
  onPressArea?: (area: Area, side: BodySide) => void;
}

function TouchTargets({ onPressArea }: Required<Pick<BodyMapProps, 'onPressArea'>>): ReactNode {
  return BODY_SIDES.flatMap((side) =>
    AREAS.map((area) => {
      const { top, bottom, outer, inner } = AREA_TARGETS[area];
      return (
        <Pressable
          key={`${side}-${area}`}
          testID={`body-map-${side}-${area}`}
          tabIndex={-1}
          onPress={() => onPressArea(area, side)}
          style={{
            position: 'absolute',
            [side]: `${outer}%`,
            width: `${inner - outer}%`,
            top: `${top}%`,
            height: `${bottom - top}%`,
          }}
        />
      );
    }),
  );
}

/** Hidden from screen readers, because the list beside the map holds the same information. */
export function BodyMap({ width, getShade, tone = 'primary', onPressArea }: BodyMapProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={{ width }}>
      <Svg width={width} height={width / BODY_MAP.aspectRatio} viewBox={BODY_MAP.viewBox}>
        <Ellipse {...BODY_MAP.head} fill={colors.surfaceMuted} />
        <Path d={BODY_MAP.torsoPath} fill={colors.surfaceMuted} />
        {BODY_SIDES.map((side) => (
          <G key={side} transform={side === 'right' ? BODY_MAP.mirrorTransform : undefined}>
            <Path d={BODY_MAP.leftFootPath} fill={colors.surfaceMuted} />
            {AREAS.map((area) => (
              <G key={area}>
                <Path d={LEFT_AREA_PATHS[area]} fill={colors.border} />
                <Path d={LEFT_AREA_PATHS[area]} fill={colors[tone]} fillOpacity={getShade(area, side)} />
              </G>
            ))}
          </G>
        ))}
      </Svg>
      <View style={styles.sideLabels}>
        <Text variant="caption" maxFontSizeMultiplier={1}>
          L
        </Text>
        <Text variant="caption" maxFontSizeMultiplier={1}>
          R
        </Text>
      </View>
      {onPressArea && <TouchTargets onPressArea={onPressArea} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sideLabels: {
    position: 'absolute',
    left: 8,
    right: 8,
    bottom: 4,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
