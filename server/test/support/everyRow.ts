import { sql } from 'kysely';
import type { Database } from '../../src/database/schema';

/** Every table that the database has, with its rows. */
export async function everyRow(db: Database): Promise<Record<string, Record<string, unknown>[]>> {
  const tables: Record<string, Record<string, unknown>[]> = {};
  for (const { name } of await db.introspection.getTables())
    tables[name] = (await sql<Record<string, unknown>>`select * from ${sql.table(name)}`.execute(db)).rows;
  return tables;
}
