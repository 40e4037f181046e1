import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** With large text, thumbnails are omitted, so that titles have room and the safety card starts on screen. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
