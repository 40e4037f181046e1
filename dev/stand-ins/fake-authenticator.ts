import type { Authenticator } from '@/api/device/authenticator';
import { createOption, describeFault, type Option } from './option';

export interface FakeAuthenticator extends Authenticator {
  options: { outcome: Option<'succeeds' | 'cancelled' | 'no passcode' | 'throws' | 'pending'> };
  /** The message of each prompt that was shown. */
  promptMessages: string[];
}

/** While the option is `pending`, a prompt stays open. It ends with the next value of the option. */
export function createFakeAuthenticator(): FakeAuthenticator {
  const outcome = createOption('Authentication', ['succeeds', 'cancelled', 'no passcode', 'throws', 'pending']);
  const promptMessages: string[] = [];

  function waitForOptionChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = outcome.store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    options: { outcome },
    promptMessages,
    async authenticateOwner(promptMessage) {
      if (outcome.get() === 'no passcode') return 'unavailable';
      promptMessages.push(promptMessage);
      if (outcome.get() === 'pending') await waitForOptionChange();
      if (outcome.get() === 'throws') throw new Error(describeFault(outcome));
      return outcome.get() === 'succeeds' ? 'success' : 'failure';
    },
  };
}
