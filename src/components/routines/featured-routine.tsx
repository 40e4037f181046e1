import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { LibraryItem } from '@/data/routines/library';
import { describeRoutine } from '@/data/routines/routine-text';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { MediaFrame, Thumbnail } from './media-frame';
import { openRoutine } from './open-routine';

export const FeaturedRoutine = memo(function FeaturedRoutine({
  item,
  isLastPlayed,
}: {
  item: LibraryItem;
  isLastPlayed: boolean;
}): ReactNode {
  const styles = useStyles();
  const { routine, media } = item;
  const overline = isLastPlayed ? 'Last played' : 'A gentle start';
  const description = describeRoutine(media.routine);
  return (
    <Touchable aria-label={`${overline}: ${routine.title}, ${description}`} onPress={() => openRoutine(routine.id)}>
      <MediaFrame>
        <Thumbnail uri={media.thumbnailUri} />
        <View style={styles.caption}>
          <View style={styles.texts}>
            <Text variant="caption">{overline}</Text>
            <Text variant="headline">{routine.title}</Text>
            <Text variant="secondary">{description}</Text>
          </View>
          <View style={styles.playBadge}>
            <Icon source={Play} color="onPrimary" />
          </View>
        </View>
      </MediaFrame>
    </Touchable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  texts: { flex: 1 },
  playBadge: {
    width: SIZES.button,
    height: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}));
