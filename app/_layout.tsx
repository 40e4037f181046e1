import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppLockGate } from '@/components/app-lock/app-lock-gate';
import { AppFrame } from '@/components/shell/app-frame';
import { DatabaseGate } from '@/components/shell/database-gate';
import { Overlays } from '@/components/shell/overlays';
import { useHideSplashScreen } from '@/components/shell/use-hide-splash-screen';
import { useStackOptions } from '@/components/shell/use-stack-options';
import { useAppLockStore } from '@/store/app-lock/lock-store';
import { useSettings } from '@/store/settings';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

function RootStack(): ReactNode {
  const { onboardingCompletedAt } = useSettings();
  const stackOptions = useStackOptions();
  useHideSplashScreen(useAppLockStore((state) => state.status !== 'loading'));
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Protected guard={onboardingCompletedAt !== null}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Protected guard={onboardingCompletedAt === null}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <AppLockGate>
        <DatabaseGate>
          <Overlays>
            <RootStack />
          </Overlays>
        </DatabaseGate>
      </AppLockGate>
    </AppFrame>
  );
}
