import { useEffect, useEffectEvent } from 'react';
import { useServices } from './services';

/** Calls `callback` each time the app returns to the foreground. */
export function useOnForeground(callback: () => void): void {
  const { appLifecycle } = useServices();
  const onForeground = useEffectEvent(callback);
  useEffect(
    () =>
      appLifecycle.subscribe((state) => {
        if (state === 'active') onForeground();
      }),
    [appLifecycle],
  );
}
