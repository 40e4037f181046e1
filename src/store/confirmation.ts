import { defineStore } from './define-store';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  pending: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void }) | null;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  answerConfirmation: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = defineStore<ConfirmationState>(() => (set, get) => ({
  pending: null,
  requestConfirmation(request) {
    get().pending?.resolve(false);
    return new Promise((resolve) => set({ pending: { ...request, resolve } }));
  },
  answerConfirmation(isConfirmed) {
    get().pending?.resolve(isConfirmed);
    set({ pending: null });
  },
}));

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): ConfirmationState['requestConfirmation'] {
  return useConfirmationStore((state) => state.requestConfirmation);
}
