import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

/** A touch that has moved less than this is a tap. */
const TAP_SLOP = 8;

/**
 * Returns view props that call `onScrub` for a tap or a sideways drag. The view never blocks the native
 * responder and gives up a touch on request, so a vertical drag scrolls the screen and selects nothing.
 */
export function useScrubbing(onScrub: (x: number) => void): ViewProps {
  const originRef = useRef({ pageX: 0, pageY: 0, locationX: 0 });

  function handleTouch({ nativeEvent }: GestureResponderEvent, isRelease: boolean): void {
    const origin = originRef.current;
    const deltaX = nativeEvent.pageX - origin.pageX;
    const deltaY = nativeEvent.pageY - origin.pageY;
    const isWithinSlop = Math.hypot(deltaX, deltaY) < TAP_SLOP;
    if (isWithinSlop ? isRelease : Math.abs(deltaX) > Math.abs(deltaY)) onScrub(origin.locationX + deltaX);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY, locationX } }) {
      originRef.current = { pageX, pageY, locationX };
    },
    onResponderMove: (event) => handleTouch(event, false),
    onResponderRelease: (event) => handleTouch(event, true),
  };
}
