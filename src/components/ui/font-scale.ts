import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/theme';

const LARGE_FONT_SCALE = 1.3;

/** The phone's text size, up to the limit of body text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Whether text needs the full width of a row, without a thumbnail or a button beside it. */
export function useHasLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
