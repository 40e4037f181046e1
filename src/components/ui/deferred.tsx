import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in the background, after the rest has been drawn. It is for what the first frame does not show. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
