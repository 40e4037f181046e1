/**
 * The lock flag is stored twice, and either copy turns the lock on. Android can lose the copy in
 * secure storage, and the copy in the settings is unreadable when the database fails to open.
 */
import type { Services } from '@/api/services';
import type { Database } from '@/data/database/database';
import { getSettings, updateSettings } from '@/data/settings/settings-repository';

type FlagServices = Pick<Services, 'secureStorage' | 'crashReporter'>;

export type SecureFlag = 'on' | 'off' | 'unreadable';

export async function readSecureFlag({ secureStorage, crashReporter }: FlagServices): Promise<SecureFlag> {
  try {
    return (await secureStorage.getItem('appLock')) === null ? 'off' : 'on';
  } catch (error) {
    crashReporter.reportError(error);
    return 'unreadable';
  }
}

/** If this rejects, the next launch has the same lock state as before the call. */
export async function writeLockFlag(services: FlagServices, database: Database, isEnabled: boolean): Promise<void> {
  const { secureStorage, crashReporter } = services;
  if (!isEnabled) await secureStorage.deleteItem('appLock');
  await database.write((sql) => updateSettings(sql, { appLock: isEnabled }));
  if (isEnabled) await secureStorage.setItem('appLock', 'on').catch(crashReporter.reportError);
}

/** Returns whether the lock is on, and restores a missing copy of the flag. `database` is null if it failed to open. */
export async function reconcileLockFlag(
  services: FlagServices,
  database: Database | null,
  secureFlag: SecureFlag,
): Promise<boolean> {
  const { secureStorage, crashReporter } = services;
  const settings = await database?.read(getSettings).catch(() => null);
  if (!database || !settings) return secureFlag !== 'off';

  if (!settings.appLock && settings.disclaimerAcceptedAt === null) {
    // This is a new installation, and the iOS keychain keeps the values of an earlier one.
    Promise.all([secureStorage.deleteItem('appLock'), secureStorage.deleteItem('entitlement')]).catch(
      crashReporter.reportError,
    );
    return false;
  }

  const isEnabled = settings.appLock || secureFlag === 'on';
  const isCopyMissing = isEnabled && (!settings.appLock || secureFlag === 'off');
  if (isCopyMissing) writeLockFlag(services, database, true).catch(crashReporter.reportError);
  return isEnabled;
}
