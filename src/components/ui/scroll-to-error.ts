import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The space left above a message, so that its field is visible too. */
const FIELD_CLEARANCE = 200;

type ScrollToError = (messageView: View) => void;

export const ScrollToErrorContext = createContext<ScrollToError | null>(null);

/** Returns a function that scrolls to a message. Of messages that appear in one frame, the topmost wins. */
export function useScrollToError(
  scrollViewRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): ScrollToError {
  const isMotionReduced = useReducedMotion();
  const minOffsetRef = useRef(Infinity);
  return useCallback(
    (messageView) => {
      if (!contentRef.current) return;
      messageView.measureLayout(contentRef.current, (_x, y) => {
        minOffsetRef.current = Math.min(minOffsetRef.current, y);
        const offset = Math.max(0, minOffsetRef.current - FIELD_CLEARANCE);
        scrollViewRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
        requestAnimationFrame(() => (minOffsetRef.current = Infinity));
      });
    },
    [scrollViewRef, contentRef, isMotionReduced],
  );
}
