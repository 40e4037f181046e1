import { useState, type ReactNode } from 'react';
import { useAction } from '@/store/actions';
import type { FailureReason } from '@/store/database';
import { RestoreSheet } from '../backup/restore-sheet';
import { PortalHost } from '../overlay/portal';
import { ToastView } from '../overlay/toast-view';
import { Button } from '../ui/button';
import { MessageScreen } from '../ui/message-screen';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';
import { useHideSplashScreen } from './use-hide-splash-screen';

const TEXTS: Record<FailureReason, { title: string; message: string; retryLabel: string }> = {
  newerVersion: {
    title: 'We couldn’t open your entries',
    message: 'They were saved by a newer version of Lulltide. Update the app to open them. Nothing has been changed.',
    retryLabel: 'Try again',
  },
  unreadable: {
    title: 'We couldn’t open your entries',
    message: 'Nothing has been changed or deleted. Check that your phone has free space, then try again.',
    retryLabel: 'Try again',
  },
  corrupt: {
    title: 'Some of your entries won’t open',
    message: 'You can go back and use what still opens, or start again from a backup. Nothing has been deleted.',
    retryLabel: 'Back to Lulltide',
  },
};

const RETRY_FAILED_MESSAGE = 'They still won’t open. Restarting your phone or updating Lulltide may help.';

interface RecoveryScreenProps {
  reason: FailureReason;
  /** A successful retry unmounts this screen. */
  onRetry: () => Promise<unknown>;
}

export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps): ReactNode {
  const { title, message, retryLabel } = TEXTS[reason];
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const [isRestoreOpen, setIsRestoreOpen] = useState(false);
  const retry = useAction(async () => {
    setHasRetryFailed(false);
    await onRetry();
    setHasRetryFailed(true);
  });
  useHideSplashScreen();
  useAnnouncement(hasRetryFailed ? RETRY_FAILED_MESSAGE : null);

  return (
    <>
      <PortalHost>
        <MessageScreen title={title} message={message}>
          {hasRetryFailed && (
            <Text role="alert" variant="secondary" color="danger" isCentered>
              {RETRY_FAILED_MESSAGE}
            </Text>
          )}
          <Button label={retryLabel} isPending={retry.isPending} onPress={retry.run} />
          <Button label="Restore from a backup" variant="tinted" onPress={() => setIsRestoreOpen(true)} />
        </MessageScreen>
      </PortalHost>
      {isRestoreOpen && <RestoreSheet mode="replace" onClose={() => setIsRestoreOpen(false)} />}
      <ToastView />
    </>
  );
}
