import type { ShareSheet } from '@/api/device/share-sheet';
import { useAppLockStore } from './app-lock/lock-store';
import { useServices } from './services';
import { useRunWithSystemUi } from './system-ui';

/** Returns the function that opens the share sheet. The app can lock while a file is written, and then it waits. */
export function useShareFile(): ShareSheet['shareFile'] {
  const { shareSheet } = useServices();
  const waitUntilUnlocked = useAppLockStore((state) => state.waitUntilUnlocked);
  const runWithSystemUi = useRunWithSystemUi();
  return async (uri, fileType) => {
    await waitUntilUnlocked();
    await runWithSystemUi(() => shareSheet.shareFile(uri, fileType));
  };
}
