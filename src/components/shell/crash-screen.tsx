import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '@/store/services';
import { Button } from '../ui/button';
import { MessageScreen } from '../ui/message-screen';
import { AppFrame } from './app-frame';
import { useHideSplashScreen } from './use-hide-splash-screen';

/** The root error boundary. It never shows `error`, whose message could hold the user's text. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { crashReporter } = useServices();
  useHideSplashScreen();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <AppFrame>
      <MessageScreen title="Something went wrong" message="Everything you’ve saved is still on your phone.">
        <Button label="Try again" onPress={() => void retry()} />
      </MessageScreen>
    </AppFrame>
  );
}
