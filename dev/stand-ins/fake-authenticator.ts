import type { Authenticator } from '@/api/device/authenticator';

export function createFakeAuthenticator(): Authenticator {
  return { authenticateOwner: async () => 'success' };
}
