import { createDatabase, type Database, type Sql } from './database';
import { NewerDatabaseError } from './errors';
import { MIGRATIONS } from './migrations';

/** Applies each pending migration in its own transaction. A failure leaves the stored data as it was. */
export async function openDatabase(sql: Sql, migrations: readonly string[] = MIGRATIONS): Promise<Database> {
  // secure_delete overwrites deleted text. The default rollback journal keeps no copy of it either.
  await sql.execAsync('PRAGMA secure_delete = ON');
  const [versionRow] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = versionRow?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);

  const database = createDatabase(sql);
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await database.write(async (transaction) => {
      await transaction.execAsync(migration);
      await transaction.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return database;
}
