import type { Kysely } from 'kysely';
import { ownedBy, primaryKey, required } from '../database/columns';

export async function createNoticeTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('notices')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('created_at', 'bigint', required)
    .addColumn('content', 'text', required)
    .execute();
  await schema.createIndex('notices_by_user').on('notices').column('user_id').execute();
  await schema
    .createTable('digests')
    .addColumn('user_id', 'text', (column) => ownedBy('users.id')(column).primaryKey())
    .addColumn('through', 'integer', required)
    .execute();
}
