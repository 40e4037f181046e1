import { useConfirm } from './confirmation';
import { useDatabaseStore } from './database';

/** Returns the function that shows the recovery screen. It asks first, because every screen and draft unmounts. */
export function useOpenRecovery(): () => Promise<void> {
  const confirm = useConfirm();
  const markDatabaseCorrupt = useDatabaseStore((state) => state.markDatabaseCorrupt);
  return async () => {
    const isConfirmed = await confirm({
      title: 'Leave this screen?',
      message: 'Your options open in its place. Anything you haven’t saved yet will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay here',
    });
    if (isConfirmed) markDatabaseCorrupt();
  };
}
