import type { Kysely } from 'kysely';
import { ownedBy, primaryKey, required } from '../database/columns';

export async function createAccountTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => required(column).unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('role', 'text', required)
    .addColumn('locale', 'text')
    .addColumn('created_at', 'bigint', required)
    .addColumn('notify_sync', 'integer', (column) => required(column).defaultTo(0))
    .addColumn('notify_digest', 'integer', (column) => required(column).defaultTo(0))
    .addColumn('push_token', 'text')
    .addColumn('ledger_version', 'bigint', (column) => required(column).defaultTo(0))
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('token_hash', 'text', (column) => required(column).unique())
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();
  await schema
    .createTable('password_resets')
    .addColumn('user_id', 'text', (column) => ownedBy('users.id')(column).primaryKey())
    .addColumn('code_hash', 'text', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('attempts')
    .addColumn('subject', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('count', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .addPrimaryKeyConstraint('attempts_key', ['subject', 'kind'])
    .execute();
}
