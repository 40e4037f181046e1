import { useRef, useState } from 'react';
import { ValidationError } from '@/data/validation';
import { useServices } from './services';
import { useShowToast } from './toast';

export const SAVE_FAILED_MESSAGE = 'That didn’t save. Check that your phone has free space, then try again.';

export interface Action<Arguments extends unknown[]> {
  run: (...args: Arguments) => void;
  isPending: boolean;
}

/**
 * Adapts an async `task` to a press handler. A press while `task` is running is ignored. A failure
 * shows a toast: the message of a `ValidationError`, otherwise `failureMessage`.
 */
export function useAction<Arguments extends unknown[]>(
  task: (...args: Arguments) => Promise<unknown>,
  failureMessage = SAVE_FAILED_MESSAGE,
): Action<Arguments> {
  const { crashReporter } = useServices();
  const showToast = useShowToast();
  const [isPending, setIsPending] = useState(false);
  // State updates too late for a second press in the same frame.
  const isRunningRef = useRef(false);

  async function runTask(args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    try {
      await task(...args);
    } catch (error) {
      if (!(error instanceof ValidationError)) crashReporter.reportError(error);
      showToast({ message: error instanceof ValidationError ? error.message : failureMessage, isError: true });
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run: (...args) => void runTask(args), isPending };
}
