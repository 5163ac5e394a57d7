import { type Kysely, sql } from 'kysely';
import { ownedBy, required } from '../database/columns';

export async function createPortfolioTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('snapshots')
    .addColumn('user_id', 'text', (column) => ownedBy('users.id')(column).primaryKey())
    .addColumn('stamp', 'text', required)
    .addColumn('packed', 'bytea', required)
    .execute();
  await db.schema.createTable('market_state').addColumn('price_version', 'bigint', required).execute();
  await sql`insert into market_state (price_version) values (0)`.execute(db);
}
