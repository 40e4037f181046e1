import type { Sql } from '../database/database';
import { deleteRecord, selectFirstRecord, selectRecords, upsertRecords, type Table } from '../database/table';
import type { Day } from '../dates/days';
import { validateRecord, ValidationError } from '../validation';
import { garmentSchema, type Garment } from './garment';

export const garmentTable: Table<Garment> = {
  name: 'garments',
  columns: garmentSchema.keyof().options,
  booleanColumns: ['retired'],
};

export type GarmentInput = Omit<Garment, 'area' | 'replacementMonths'> & {
  area: Garment['area'] | null;
  replacementMonths: number | null;
};

export interface GarmentUsage {
  dayCount: number;
  averageComfort: number | null;
}

export function getGarment(sql: Sql, id: string): Promise<Garment | null> {
  return selectFirstRecord(sql, garmentTable, 'WHERE id = ?', [id]);
}

/** Lists every garment, retired ones included, newest first. */
export function listGarments(sql: Sql): Promise<Garment[]> {
  return selectRecords(sql, garmentTable, 'ORDER BY firstWornOn DESC, name');
}

/** Counts the entries made with `garment`, and those that typed its name since it was first worn. */
export async function getGarmentUsage(sql: Sql, garment: Garment): Promise<GarmentUsage> {
  const [usage] = await sql.getAllAsync<GarmentUsage>(
    `SELECT count(DISTINCT day) AS dayCount, avg(comfort) AS averageComfort FROM care_entries
     WHERE hoursWorn > 0
       AND (garmentId = ? OR (garmentId IS NULL AND garment = ? COLLATE NOCASE AND day >= ?))`,
    [garment.id, garment.name, garment.firstWornOn],
  );
  return usage ?? { dayCount: 0, averageComfort: null };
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
