import { useEffect, useEffectEvent } from 'react';
import { useAction, type Action } from '../actions';
import { useDatabase } from '../database';
import { useServices } from '../services';
import { useRunWithSystemUi } from '../system-ui';
import { useShowToast } from '../toast';
import { useAppLockStore } from './lock-store';

/** Returns the action that asks the owner to unlock. It also runs by itself, once each time that the app locks. */
export function useUnlockPrompt(): Action<[]> {
  const runWithSystemUi = useRunWithSystemUi();
  const showToast = useShowToast();
  const unlockApp = useAppLockStore((state) => state.unlockApp);
  const shouldPrompt = useAppLockStore((state) => state.isPromptDue && !state.isObscured);

  const unlocking = useAction(async () => {
    if ((await runWithSystemUi(unlockApp)) !== 'unavailable') return;
    showToast({
      message: 'Your phone has no passcode, so Lulltide opened without one. Set a passcode to use app lock.',
      isError: true,
    });
  });

  const openPrompt = useEffectEvent(unlocking.run);
  useEffect(() => {
    if (shouldPrompt) openPrompt();
  }, [shouldPrompt]);
  return unlocking;
}

/** Returns the action that turns app lock on or off, once the owner has authenticated. */
export function useSetAppLock(): Action<[isEnabled: boolean]> {
  const { authenticator } = useServices();
  const database = useDatabase();
  const runWithSystemUi = useRunWithSystemUi();
  const showToast = useShowToast();
  const saveLock = useAppLockStore((state) => state.saveLock);

  return useAction(async (isEnabled) => {
    const promptMessage = isEnabled ? 'Turn on app lock' : 'Turn off app lock';
    const result = await runWithSystemUi(() => authenticator.authenticateOwner(promptMessage));
    if (result === 'failure') return;
    if (result === 'unavailable' && isEnabled) {
      showToast({ message: 'App lock needs a passcode. Set one in your phone’s settings first.', isError: true });
      return;
    }
    await saveLock(database, isEnabled);
    showToast({ message: isEnabled ? 'App lock is on. Lulltide locks whenever you leave it.' : 'App lock is off.' });
  }, 'App lock wasn’t changed. Please try again.');
}
