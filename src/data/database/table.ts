import type { Sql, SqlValue } from './database';

type FieldName<Model> = keyof Model & string;

/** Maps a record type to a table whose column names are the record's field names. */
export interface Table<Model extends { id: unknown }> {
  name: string;
  columns: readonly FieldName<Model>[];
  jsonColumns?: readonly FieldName<Model>[];
  booleanColumns?: readonly FieldName<Model>[];
}

function listColumns<Model extends { id: unknown }>(table: Table<Model>): string {
  return table.columns.map((column) => `"${column}"`).join(', ');
}

/** Returns the SQL expression that gives `json_object` the value of `column`. */
function toJsonValue<Model extends { id: unknown }>(table: Table<Model>, column: FieldName<Model>): string {
  if (table.jsonColumns?.includes(column)) return `json("${column}")`;
  if (table.booleanColumns?.includes(column)) return `json(iif("${column}", 'true', 'false'))`;
  return `"${column}"`;
}

/**
 * Returns the records as a JSON array, which SQLite writes off the JavaScript thread.
 * `clauses` is the SQL that follows `FROM <table>`. Values belong in `parameters`.
 */
export async function selectRecordsAsJson<Model extends { id: unknown }>(
  sql: Sql,
  table: Table<Model>,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<string> {
  const members = table.columns.map((column) => `'${column}', ${toJsonValue(table, column)}`).join(', ');
  const rows = await sql.getAllAsync<{ json: string }>(
    `SELECT json_object(${members}) AS json FROM ${table.name} ${clauses}`,
    parameters,
  );
  return `[${rows.map((row) => row.json).join(',')}]`;
}

export async function selectRecords<Model extends { id: unknown }>(
  sql: Sql,
  table: Table<Model>,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<Model[]> {
  return JSON.parse(await selectRecordsAsJson(sql, table, clauses, parameters));
}

export async function selectFirstRecord<Model extends { id: unknown }>(
  sql: Sql,
  table: Table<Model>,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<Model | null> {
  const [record] = await selectRecords(sql, table, `${clauses} LIMIT 1`, parameters);
  return record ?? null;
}

/** Inserts `records`, updating any row with the same id. One statement writes any number of them. */
export async function upsertRecords<Model extends { id: unknown }>(
  sql: Sql,
  table: Table<Model>,
  records: readonly Model[],
): Promise<void> {
  const values = table.columns.map((column) => `value ->> '${column}'`).join(', ');
  const assignments = table.columns.map((column) => `"${column}" = excluded."${column}"`).join(', ');
  // SQLite needs a WHERE clause to tell ON CONFLICT from the ON of a join.
  await sql.runAsync(
    `INSERT INTO ${table.name} (${listColumns(table)})
     SELECT ${values} FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments}`,
    [JSON.stringify(records)],
  );
}

export async function deleteRecord<Model extends { id: unknown }>(
  sql: Sql,
  table: Table<Model>,
  id: string,
): Promise<void> {
  await sql.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]);
}
