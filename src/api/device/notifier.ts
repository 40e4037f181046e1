import * as Notifications from 'expo-notifications';

/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  requestPermission(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
}

function toPermissionStatus(response: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

export function createExpoNotifier(): Notifier {
  return {
    requestPermission: async () => toPermissionStatus(await Notifications.requestPermissionsAsync()),
    getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
  };
}
