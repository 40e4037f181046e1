import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AREAS_TOP_TO_BOTTOM } from '@/constants/body-map';
import { AREA_LABELS, SIDE_LABELS } from '@/constants/labels';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { SIDES } from '@/constants/vocabulary';
import { getMarkedSide, isSideMarked, setMarkedSide, toggleMarkedSide } from '@/data/check-ins/area-marks';
import type { AreaMark } from '@/data/field-schemas';
import { useServices } from '@/store/services';
import { BodyMap } from '../ui/body-map';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { SegmentedControl } from '../ui/segmented-control';
import { Text } from '../ui/text';
import { createThemedStyles, useColors } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useField } from './use-field';

const MAX_MAP_WIDTH = 132;
/** The screen's and the card's margins, and the least width of the chips. */
const RESERVED_WIDTH = 228;

/** Edits the draft's `areas`, through chips and a body map that mirror each other. */
export function AreasCard({ title, tone }: { title: string; tone: 'primary' | 'flare' }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { haptics } = useServices();
  const { width } = useWindowDimensions();
  const { value: marks, setValue: setMarks } = useField<AreaMark[]>('areas');

  return (
    <Card title={title}>
      <View style={styles.columns}>
        <BodyMap
          width={Math.min(MAX_MAP_WIDTH, width - RESERVED_WIDTH)}
          tone={tone}
          getShade={(area, side) => (isSideMarked(marks, area, side) ? 1 : 0)}
          onPressArea={(area, side) => {
            haptics.playSelection();
            setMarks(toggleMarkedSide(marks, area, side));
          }}
        />
        <View style={styles.chips}>
          {AREAS_TOP_TO_BOTTOM.map((area) => {
            const label = AREA_LABELS[area];
            const markedSide = getMarkedSide(marks, area);
            return (
              <Fragment key={area}>
                <Touchable
                  role="checkbox"
                  aria-checked={markedSide !== null}
                  onPress={() => setMarks(setMarkedSide(marks, area, markedSide ? null : 'both'))}
                  style={[styles.chip, markedSide && { backgroundColor: colors[tone] }]}
                >
                  <Text variant={markedSide ? 'bodyStrong' : 'body'} color={markedSide ? 'onPrimary' : 'text'}>
                    {label}
                  </Text>
                  {markedSide && <Icon source={Check} color="onPrimary" size={SIZES.iconSmall} />}
                </Touchable>
                {markedSide && (
                  <SegmentedControl
                    label={`Side of ${label}`}
                    segments={SIDES.map((side) => ({
                      value: side,
                      label: SIDE_LABELS[side],
                      accessibilityLabel: `${label}, ${side}`,
                    }))}
                    value={markedSide}
                    onChange={(side) => setMarks(setMarkedSide(marks, area, side))}
                  />
                )}
              </Fragment>
            );
          })}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The map stays at the top, so that it does not move under the finger when a side control appears.
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  chips: { flex: 1, gap: 6 },
  chip: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
