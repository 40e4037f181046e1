import { defineStore } from './define-store';

interface SystemUiState {
  openCount: number;
  isSystemUiOpen: () => boolean;
  runWithSystemUi: <Result>(task: () => Promise<Result>) => Promise<Result>;
}

export const useSystemUiStore = defineStore<SystemUiState>(() => (set, get) => ({
  openCount: 0,
  isSystemUiOpen: () => get().openCount > 0,
  async runWithSystemUi(task) {
    set((state) => ({ openCount: state.openCount + 1 }));
    try {
      return await task();
    } finally {
      set((state) => ({ openCount: state.openCount - 1 }));
    }
  },
}));

/**
 * Returns the wrapper for a task that opens a share sheet, file picker, permission dialog or store
 * sheet. Android reports these as leaving the app, and the wrapper stops app lock from locking then.
 */
export function useRunWithSystemUi(): SystemUiState['runWithSystemUi'] {
  return useSystemUiStore((state) => state.runWithSystemUi);
}
