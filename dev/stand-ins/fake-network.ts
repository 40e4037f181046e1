import type { Network } from '@/api/device/network';

export function createFakeNetwork(): Network {
  return { subscribe: () => () => undefined };
}
