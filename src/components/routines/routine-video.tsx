import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { VIDEO_ASPECT_RATIO } from '@/constants/routines';
import { RADII, SPACING } from '@/constants/theme';
import type { PlaybackState } from '@/store/routines/playback-store';
import { useFontScale } from '../ui/font-scale';
import { createThemedStyles, useColors } from '../ui/theme';
import { Thumbnail } from './media-frame';

/** The height that the header, cue and controls need. On a short phone the video shrinks to leave it. */
const RESERVED_HEIGHT = 460;
const MIN_VIDEO_HEIGHT = 160;

export function RoutineVideo({ playback, thumbnailUri }: { playback: PlaybackState; thumbnailUri: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const maxWidth = Math.max(MIN_VIDEO_HEIGHT, height - RESERVED_HEIGHT * fontScale) * VIDEO_ASPECT_RATIO;
  const { player, status, isBuffering, isPaused } = playback;
  return (
    <View style={styles.container}>
      <View style={[styles.viewport, { width: Math.min(width, maxWidth) }]}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {player && <player.View />}
        </View>
        {status !== 'ready' && <Thumbnail uri={thumbnailUri} style={styles.poster} />}
        {(status === 'loading' || isBuffering) && !isPaused && (
          <View style={styles.spinner}>
            <ActivityIndicator aria-label="Loading video" color={colors.primary} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', marginHorizontal: -SPACING.xl },
  viewport: { maxWidth: '100%', aspectRatio: VIDEO_ASPECT_RATIO, alignItems: 'center', justifyContent: 'center' },
  poster: { ...StyleSheet.absoluteFill, borderRadius: 0 },
  spinner: { padding: SPACING.md, borderRadius: RADII.full, backgroundColor: colors.surface },
}));
