import type { Sql } from '../database/database';
import { deleteRecord, selectFirstRecord, selectRecords, upsertRecords, type Table } from '../database/table';
import { addDays, type Day } from '../dates/days';
import { validateRecord, ValidationError } from '../validation';
import { garmentSchema, type Garment } from './garment';

const RECENT_WEAR_DAY_COUNT = 30;

export const garmentTable: Table<Garment> = {
  name: 'garments',
  columns: garmentSchema.keyof().options,
  booleanColumns: ['retired'],
};

export type GarmentInput = Omit<Garment, 'area' | 'replacementMonths'> & {
  area: Garment['area'] | null;
  replacementMonths: number | null;
};

interface GarmentUsage {
  dayCount: number;
  averageComfort: number | null;
}

export type GarmentWithUsage = Garment & GarmentUsage;

export function getGarment(sql: Sql, id: string): Promise<Garment | null> {
  return selectFirstRecord(sql, garmentTable, 'WHERE id = ?', [id]);
}

/** Lists every garment, retired ones included, newest first. */
function listGarments(sql: Sql): Promise<Garment[]> {
  return selectRecords(sql, garmentTable, 'ORDER BY firstWornOn DESC, name');
}

/** Lists the garments that are not retired, the most recently worn first. */
export function listGarmentsInUse(sql: Sql, today: Day): Promise<Garment[]> {
  return selectRecords(
    sql,
    garmentTable,
    `WHERE NOT retired
     ORDER BY (SELECT max(date) FROM care_entries WHERE day >= ? AND garmentId = garments.id) DESC, firstWornOn DESC, name`,
    [addDays(today, -RECENT_WEAR_DAY_COUNT)],
  );
}

/** Counts the entries made with each garment, and those that typed its name while it was the newest of that name. */
export async function listGarmentsWithUsage(sql: Sql): Promise<GarmentWithUsage[]> {
  const usages = await sql.getAllAsync<GarmentUsage & { ownerId: string | null }>(
    `SELECT count(DISTINCT day) AS dayCount, avg(comfort) AS averageComfort,
       coalesce(garmentId, (
         SELECT id FROM garments WHERE name = garment COLLATE NOCASE AND firstWornOn <= day ORDER BY firstWornOn DESC
       )) AS ownerId
     FROM care_entries WHERE hoursWorn > 0 GROUP BY ownerId`,
    [],
  );
  return (await listGarments(sql)).map((garment) => {
    const usage = usages.find(({ ownerId }) => ownerId === garment.id);
    return { ...garment, dayCount: usage?.dayCount ?? 0, averageComfort: usage?.averageComfort ?? null };
  });
}

export async function saveGarment(sql: Sql, input: GarmentInput, today: Day): Promise<Garment> {
  const garment = validateRecord(garmentSchema, input);
  const storedGarment = await getGarment(sql, garment.id);
  if (garment.firstWornOn > today && garment.firstWornOn !== storedGarment?.firstWornOn) {
    throw new ValidationError({ firstWornOn: 'This date can’t be in the future.' });
  }
  await upsertRecords(sql, garmentTable, [garment]);
  return garment;
}

/** Care entries keep the garment's name. */
export async function deleteGarment(sql: Sql, id: string): Promise<void> {
  await sql.runAsync('UPDATE care_entries SET garmentId = NULL WHERE garmentId = ?', [id]);
  await deleteRecord(sql, garmentTable, id);
}
