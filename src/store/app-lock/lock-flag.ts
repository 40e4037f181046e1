/**
 * The lock flag is stored twice, and either copy turns the lock on. Android can lose the copy in
 * secure storage, and the copy in the settings is unreadable when the database fails to open.
 */
import type { Services } from '@/api/services';
import type { Database } from '@/data/database/database';
import { getSettings, updateSettings } from '@/data/settings/settings-repository';

type FlagServices = Pick<Services, 'secureStorage' | 'crashReporter'>;

type SecureFlag = 'on' | 'off' | 'unreadable';

async function readSecureFlag({ secureStorage, crashReporter }: FlagServices): Promise<SecureFlag> {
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
export async function loadLockFlag(services: FlagServices, database: Database | null): Promise<boolean> {
  const [secureFlag, settings] = await Promise.all([
    readSecureFlag(services),
    database?.read(getSettings).catch(() => null),
  ]);
  if (!database || !settings) return secureFlag !== 'off';

  const isEnabled = settings.appLock || secureFlag === 'on';
  const isCopyMissing = isEnabled && (!settings.appLock || secureFlag === 'off');
  if (isCopyMissing) writeLockFlag(services, database, true).catch(services.crashReporter.reportError);
  return isEnabled;
}
