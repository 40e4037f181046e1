import { ExpoRoot } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { create } from 'zustand';
import type { Services } from '@/api/services';
import { ServicesProvider } from '@/store/services';
import { loadSample, type SampleRequest } from './sample-data/load-sample';

const routes = require.context('../app');

const useLaunchStore = create(() => ({ launchCount: 0, isRunning: true }));

/** Unmounts the app, runs `task`, and mounts the app again as a new launch. */
export async function relaunchApp(task?: () => Promise<void>): Promise<void> {
  useLaunchStore.setState({ isRunning: false });
  try {
    await task?.();
  } finally {
    useLaunchStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1, isRunning: true }));
  }
}

export function relaunchWithSample(services: Services, request: SampleRequest): Promise<void> {
  return relaunchApp(() => loadSample(services, request));
}

/** ExpoRoot remounts every screen when it re-renders, so a window resize must not reach it. */
export const DevelopmentApp = memo(function DevelopmentApp({ services }: { services: Services }): ReactNode {
  const { launchCount, isRunning } = useLaunchStore();
  if (!isRunning) return null;
  return (
    <ServicesProvider key={launchCount} services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
});
