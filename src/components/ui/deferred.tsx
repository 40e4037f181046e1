import { useDeferredValue, type ReactNode } from 'react';
import { useHasBeenFocused } from './use-has-been-focused';

/** Mounts `children` in the background once the screen has been shown. It is for what the first frame does not show. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(useHasBeenFocused(), false) && children;
}
