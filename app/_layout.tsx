import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppFrame } from '@/components/shell/app-frame';
import { DatabaseGate } from '@/components/shell/database-gate';
import { Overlays } from '@/components/shell/overlays';
import { useHideSplashScreen } from '@/components/shell/use-hide-splash-screen';
import { useStackOptions } from '@/components/shell/use-stack-options';
import { useSettings } from '@/store/settings';

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen';

function RootStack(): ReactNode {
  const { onboardingCompletedAt } = useSettings();
  const stackOptions = useStackOptions();
  useHideSplashScreen();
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
      <DatabaseGate>
        <Overlays>
          <RootStack />
        </Overlays>
      </DatabaseGate>
    </AppFrame>
  );
}
