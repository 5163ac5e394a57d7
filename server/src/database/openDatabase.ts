import { Kysely } from 'kysely';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import type { Database, Tables } from './schema';
import { sqliteDialect, sqliteFileIn } from './sqlite';

export async function openDatabase({ databaseUrl, inMemory, dataDir }: Settings): Promise<Database> {
  const dialect = databaseUrl
    ? postgresDialect(databaseUrl)
    : sqliteDialect(inMemory ? null : sqliteFileIn(dataDir));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
