import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RATING_LABELS } from '@/constants/labels';
import { GRID_MAX_FONT_SCALE, RADII, SIZES, SPACING } from '@/constants/theme';
import { SYMPTOMS } from '@/constants/vocabulary';
import type { SymptomEntry } from '@/data/check-ins/symptom-entry';
import { describeAreas } from '@/data/format/descriptions';
import { MoodFace } from '../check-in/mood-face';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { CHECK_IN_ICON } from '../ui/entry-icons';
import { IconTile } from '../ui/icon-tile';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';

export function CheckInSummary({ entry }: { entry: SymptomEntry }): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        {entry.mood === null ? (
          <IconTile icon={CHECK_IN_ICON} tone="primary" />
        ) : (
          <MoodFace mood={entry.mood} isSelected size={SIZES.touchTarget} />
        )}
        <View style={styles.titles}>
          <Text variant="headline" role="heading">
            Check-in done
          </Text>
          {entry.areas.length > 0 && (
            <Text variant="secondary" numberOfLines={2}>
              {describeAreas(entry.areas)}
            </Text>
          )}
        </View>
        <Button
          label="Edit"
          accessibilityLabel="Edit check-in"
          variant="tinted"
          isCompact
          onPress={() => router.navigate({ pathname: '/check-in', params: { day: entry.date } })}
        />
      </View>
      <View style={styles.tiles}>
        {SYMPTOMS.map((symptom) => (
          <View
            key={symptom}
            accessible
            role="img"
            aria-label={`${RATING_LABELS[symptom]}: ${entry[symptom] ?? 'not rated'}`}
            style={styles.tile}
          >
            <Text variant="figure">{entry[symptom] ?? '–'}</Text>
            <Text variant="caption" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE} numberOfLines={1} adjustsFontSizeToFit>
              {RATING_LABELS[symptom]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.background,
  },
}));
