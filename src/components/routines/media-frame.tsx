import { Image } from 'expo-image';
import Flower2 from 'lucide-react-native/icons/flower-2';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { VIDEO_ASPECT_RATIO } from '@/constants/routines';
import { RADII } from '@/constants/theme';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { createThemedStyles } from '../ui/theme';

const FRAME_WIDTH = 6;

/** The icon shows until the image has loaded, and stays if it cannot. */
export function Thumbnail({ uri, style }: { uri: string; style?: StyleProp<ViewStyle> }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.viewport, style]}>
      <Icon source={Flower2} color="control" />
      <Image source={{ uri }} accessibilityLabel="" contentFit="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** The artwork is light in both themes, so a card frames it. */
export function MediaFrame({ children }: { children: ReactNode }): ReactNode {
  return <Card style={useStyles().frame}>{children}</Card>;
}

const useStyles = createThemedStyles((colors) => ({
  frame: { padding: FRAME_WIDTH, gap: 0 },
  viewport: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card - FRAME_WIDTH,
    backgroundColor: colors.surfaceMuted,
    overflow: 'hidden',
  },
}));
