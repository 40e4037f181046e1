import type { ScreenProtection } from '@/api/device/screen-protection';

export interface FakeScreenProtection extends ScreenProtection {
  isProtected(): boolean;
}

export function createFakeScreenProtection(): FakeScreenProtection {
  let isProtected = false;
  return {
    isProtected: () => isProtected,
    async setProtection(isEnabled) {
      isProtected = isEnabled;
    },
  };
}
