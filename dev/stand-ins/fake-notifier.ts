import type { Notifier, PermissionStatus } from '@/api/device/notifier';
import { createOption, type Option } from './option';

export interface FakeNotifier extends Notifier {
  options: { permission: Option<PermissionStatus> };
}

export function createFakeNotifier(): FakeNotifier {
  const permission = createOption('Notifications', ['undetermined', 'granted', 'denied']);
  return {
    options: { permission },
    async requestPermission() {
      if (permission.get() === 'undetermined') permission.set('granted');
      return permission.get();
    },
    getPermissionStatus: async () => permission.get(),
  };
}
