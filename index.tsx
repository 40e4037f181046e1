import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { createDeviceServices } from '@/api/create-device-services';
import { ServicesProvider } from '@/store/services';

const routes = require.context('./app');

const services = createDeviceServices({
  catalogUrl: process.env.EXPO_PUBLIC_CATALOG_URL ?? '',
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

function App(): ReactNode {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={routes} />
    </ServicesProvider>
  );
}

void preventAutoHideAsync();
registerRootComponent(App);
