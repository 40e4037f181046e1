import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { VIDEO_ASPECT_RATIO } from '@/constants/routines';
import { RADII, SPACING } from '@/constants/theme';
import type { PlaybackState } from '@/store/routines/playback-store';
import { createThemedStyles, useColors } from '../ui/theme';
import { MediaFrame, Thumbnail, Viewport } from './media-frame';

/** The height that the header, cue and controls need. On a short phone the video shrinks to leave it. */
const RESERVED_HEIGHT = 460;
const MIN_VIDEO_HEIGHT = 160;

export function RoutineVideo({ playback, thumbnailUri }: { playback: PlaybackState; thumbnailUri: string }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { height, fontScale } = useWindowDimensions();
  const maxWidth = Math.max(MIN_VIDEO_HEIGHT, height - RESERVED_HEIGHT * fontScale) * VIDEO_ASPECT_RATIO;
  const { player, status, isBuffering, isPaused } = playback;
  return (
    <View style={[styles.container, { maxWidth }]}>
      <MediaFrame>
        <Viewport>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            {player && <player.View />}
          </View>
          {status !== 'ready' && <Thumbnail uri={thumbnailUri} style={StyleSheet.absoluteFill} />}
          {(status === 'loading' || isBuffering) && !isPaused && (
            <View style={styles.spinner}>
              <ActivityIndicator aria-label="Loading video" color={colors.primary} />
            </View>
          )}
        </Viewport>
      </MediaFrame>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { width: '100%', alignSelf: 'center' },
  spinner: { padding: SPACING.md, borderRadius: RADII.full, backgroundColor: colors.surface },
}));
