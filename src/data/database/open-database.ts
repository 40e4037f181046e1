import { createDatabase, type Database, type Sql } from './database';
import { NewerDatabaseError } from './errors';
import { MIGRATIONS } from './migrations';

const CONNECTION_PRAGMAS = `
  -- Overwrites deleted text.
  PRAGMA secure_delete = ON;
  -- The one connection keeps its file lock, instead of taking it again for each statement.
  PRAGMA locking_mode = EXCLUSIVE;
  -- That mode keeps the journal after a commit, with deleted text in it, unless this limit empties it.
  PRAGMA journal_size_limit = 0;
`;

/** Applies each pending migration in its own transaction. A failure leaves the stored data as it was. */
export async function openDatabase(sql: Sql, migrations: readonly string[] = MIGRATIONS): Promise<Database> {
  await sql.execAsync(CONNECTION_PRAGMAS);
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
