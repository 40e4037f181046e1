import type { Sql } from '../database/database';
import { getSettings, updateSettings } from '../settings/settings-repository';

/** Empties every table except the public routine catalog, and resets the settings. Run it in a transaction. */
export async function deleteAllRecords(sql: Sql): Promise<void> {
  const { disclaimerAcceptedAt, onboardingCompletedAt, appLock } = await getSettings(sql);
  // Listing the tables here erases one that a later migration adds, too.
  const tables = await sql.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'routine_catalog'",
    [],
  );
  for (const { name } of tables) await sql.runAsync(`DELETE FROM "${name}"`, []);
  await sql.runAsync('INSERT INTO settings (id) VALUES (1)', []);
  await updateSettings(sql, { disclaimerAcceptedAt, onboardingCompletedAt, appLock });
}

/** Rebuilds the database file without its free pages. It cannot run in a transaction. */
export function compactDatabase(sql: Sql): Promise<void> {
  return sql.execAsync('VACUUM');
}
