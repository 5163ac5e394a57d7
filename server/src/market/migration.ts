import type { Kysely } from 'kysely';
import { ownedBy, primaryKey, required } from '../database/columns';

export async function createMarketTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('benchmark_series')
    .addColumn('id', 'text', primaryKey)
    .addColumn('code', 'text', (column) => required(column).unique())
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('version', 'integer', required)
    .execute();

  const codeRules = { benchmark_years: ownedBy('benchmark_series.code'), close_years: required };
  for (const [table, codeRule] of Object.entries(codeRules)) {
    await db.schema
      .createTable(table)
      .addColumn('code', 'text', codeRule)
      .addColumn('year', 'integer', required)
      .addColumn('first_day', 'integer', required)
      .addColumn('last_day', 'integer', required)
      .addColumn('points', 'integer', required)
      .addColumn('packed', 'bytea', required)
      .addPrimaryKeyConstraint(`${table}_key`, ['code', 'year'])
      .execute();
  }

  await db.schema
    .createTable('market_files')
    .addColumn('path', 'text', primaryKey)
    .addColumn('stamp', 'text', required)
    .addColumn('read_at', 'bigint', required)
    .addColumn('error', 'text')
    .execute();
}
