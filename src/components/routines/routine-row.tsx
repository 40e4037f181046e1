import type { ReactNode } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { joinDetails } from '@/data/format/descriptions';
import type { LibraryItem } from '@/data/routines/library';
import { describeRoutine } from '@/data/routines/routine-text';
import { useHasLargeText } from '../ui/font-scale';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { DownloadButton } from './download-button';
import { Thumbnail } from './media-frame';
import { openRoutine } from './open-routine';
import { RoutineStatus } from './routine-status';

interface RoutineRowProps {
  item: LibraryItem;
  isLocked: boolean;
  isReachable: boolean;
}

export const RoutineRow = memo(function RoutineRow({ item, isLocked, isReachable }: RoutineRowProps): ReactNode {
  const { routine, media } = item;
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, hasLargeText && styles.rowWithoutThumbnail]}>
      <Touchable onPress={() => openRoutine(routine.id)} style={styles.link}>
        {!hasLargeText && <Thumbnail uri={media.thumbnailUri} style={styles.thumbnail} />}
        <View style={styles.texts}>
          <Text variant="bodyStrong">{routine.title}</Text>
          <Text variant="secondary">{joinDetails([describeRoutine(media.routine), isLocked && 'Plus'])}</Text>
          <RoutineStatus item={item} isReachable={isReachable} />
        </View>
      </Touchable>
      <View style={styles.action}>
        <DownloadButton item={item} isReachable={isReachable} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  rowWithoutThumbnail: { padding: SPACING.xs, paddingBottom: SPACING.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  thumbnail: { width: '33%', maxWidth: 96, borderRadius: RADII.field },
  action: { width: SIZES.touchTarget },
  texts: { flex: 1 },
});
