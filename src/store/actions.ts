import { useRef, useState } from 'react';
import { isCorruptionError } from '@/data/database/errors';
import { ValidationError } from '@/data/validation';
import { useOpenRecovery } from './recovery';
import { useServices } from './services';
import { useShowToast } from './toast';

export const SAVE_FAILED_MESSAGE = 'That didn’t save. Check that your phone has free space, then try again.';
const CORRUPTION_MESSAGE = 'That didn’t work, because some of Lulltide’s storage is damaged.';

export interface Action<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isPending: boolean;
}

/**
 * Adapts an async `task` to a press handler. A press while `task` is running is ignored. A failure
 * shows a toast: the message of a `ValidationError`, the way to recover from corruption, or else `failureMessage`.
 */
export function useAction<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<unknown>,
  failureMessage = SAVE_FAILED_MESSAGE,
): Action<Arguments> {
  const { crashReporter } = useServices();
  const showToast = useShowToast();
  const openRecovery = useOpenRecovery();
  const [isPending, setIsPending] = useState(false);
  // State updates too late for a second press in the same frame.
  const isRunningRef = useRef(false);

  function showFailure(error: unknown): void {
    if (error instanceof ValidationError) return showToast({ message: error.message, isError: true });
    crashReporter.reportError(error);
    if (!isCorruptionError(error)) return showToast({ message: failureMessage, isError: true });
    showToast({ message: CORRUPTION_MESSAGE, isError: true, action: { label: 'Options', run: openRecovery } });
  }

  async function runTask(args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await task(...args);
    } catch (error) {
      showFailure(error);
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runTask(args), isPending };
}
