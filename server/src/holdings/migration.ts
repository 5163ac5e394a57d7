import type { Kysely } from 'kysely';
import { ownedBy, primaryKey, required } from '../database/columns';

export async function createHoldingTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('holdings')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('position', 'integer', required)
    .addColumn('version', 'integer', required)
    .addColumn('connection_id', 'text')
    .addColumn('external_id', 'text')
    .addColumn('institution_id', 'text', (column) => column.references('institutions.id'))
    .addColumn('institution_free_text', 'text')
    .addColumn('institution_key', 'text')
    .addColumn('asset_class', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('ticker', 'text')
    .addColumn('kept_in', 'text', required)
    .addColumn('not_split_on', 'text', required)
    .addColumn('stated_cost_cents', 'bigint')
    .addColumn('transaction_count', 'integer', required)
    .addColumn('mark_count', 'integer', required)
    .addColumn('request_key', 'text')
    .addColumn('request_hash', 'text')
    .addUniqueConstraint('holdings_by_user', ['user_id', 'position'])
    .addUniqueConstraint('holdings_by_request', ['user_id', 'request_key'])
    .addUniqueConstraint('holdings_by_feed', ['connection_id', 'external_id'])
    .execute();
  await schema
    .createTable('transactions')
    .addColumn('holding_id', 'text', ownedBy('holdings.id'))
    .addColumn('position', 'integer', required)
    .addColumn('type', 'text', required)
    .addColumn('day', 'integer', required)
    .addColumn('quantity', 'text')
    .addColumn('price_micros', 'bigint')
    .addColumn('amount_cents', 'bigint')
    .addColumn('split_from', 'integer')
    .addColumn('split_to', 'integer')
    .addColumn('transfer', 'integer', required)
    .addColumn('source', 'text', required)
    .addPrimaryKeyConstraint('transactions_key', ['holding_id', 'position'])
    .execute();
  await schema
    .createTable('marks')
    .addColumn('holding_id', 'text', ownedBy('holdings.id'))
    .addColumn('day', 'integer', required)
    .addColumn('value', 'bigint', required)
    .addPrimaryKeyConstraint('marks_key', ['holding_id', 'day'])
    .execute();
}
