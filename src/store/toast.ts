import { defineStore } from './define-store';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; run: () => Promise<unknown> | void };
}

interface ToastState {
  toast: Toast | null;
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export const useToastStore = defineStore<ToastState>(() => (set) => ({
  toast: null,
  showToast: (toast) => set({ toast }),
  hideToast: () => set({ toast: null }),
}));

export function useShowToast(): ToastState['showToast'] {
  return useToastStore((state) => state.showToast);
}
