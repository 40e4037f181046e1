import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { createDeviceServices } from '@/api/create-device-services';
import { getCatalogUrl } from './catalog-url';
import { DevelopmentApp, relaunchApp, relaunchWithSample } from './development-app';
import { SAMPLES, type SampleName } from './sample-data/load-sample';
import { createFakeBilling } from './stand-ins/fake-billing';
import { listOptions } from './stand-ins/option';

const bundleHost = Constants.expoConfig?.hostUri ?? 'localhost:8081';
const deviceServices = createDeviceServices({ catalogUrl: getCatalogUrl(bundleHost) });
const services = { ...deviceServices, billing: createFakeBilling(deviceServices.clock) };

const sampleItems = Object.entries(SAMPLES).map(([sample, { label }]) => ({
  name: `Replace data: ${label}`,
  callback: () => void relaunchWithSample(services, { sample: sample as SampleName }),
}));

const optionItems = listOptions(services).flatMap((option) =>
  option.values.map((value) => ({
    name: `${option.label}: ${value}`,
    callback: () => void relaunchApp(async () => option.set(value)),
  })),
);

void preventAutoHideAsync();
void registerDevMenuItems([...sampleItems, ...optionItems]);

export function PhoneRoot(): ReactNode {
  return <DevelopmentApp services={services} />;
}
