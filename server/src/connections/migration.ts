import type { Kysely } from 'kysely';
import { ownedBy, primaryKey, required } from '../database/columns';
import { createNoticeTables } from '../notices/migration';

export async function createConnectionTables(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  const withConsent = (table: string) =>
    schema
      .createTable(table)
      .addColumn('connector_code', 'text', required)
      .addColumn('external_ref', 'text', required);
  const ofUserAtInstitution = (table: string) =>
    withConsent(table)
      .addColumn('id', 'text', primaryKey)
      .addColumn('user_id', 'text', ownedBy('users.id'))
      .addColumn('institution_id', 'text', (column) => required(column).references('institutions.id'));
  const index = (table: string, column: string) =>
    schema.createIndex(`${table}_by_${column}`).on(table).column(column).execute();

  await ofUserAtInstitution('consents').addColumn('expires_at', 'bigint', required).execute();
  await ofUserAtInstitution('connections')
    .addColumn('consent_id', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('error_code', 'text')
    .addColumn('created_at', 'bigint', required)
    .addColumn('linked_at', 'bigint', required)
    .addColumn('last_sync_at', 'bigint')
    .addColumn('asked_at', 'bigint')
    .addColumn('due_at', 'bigint')
    .addColumn('job_id', 'text')
    .addColumn('failure_noticed', 'integer', required)
    .addUniqueConstraint('connections_by_user', ['user_id', 'institution_id'])
    .execute();
  await schema
    .createTable('feed_facts')
    .addColumn('holding_id', 'text', (column) => ownedBy('holdings.id')(column).primaryKey())
    .addColumn('facts', 'text', required)
    .execute();
  await schema
    .createTable('sync_jobs')
    .addColumn('id', 'text', primaryKey)
    .addColumn('connection_id', 'text', ownedBy('connections.id'))
    .addColumn('started_at', 'bigint', required)
    .addColumn('finished_at', 'bigint')
    .addColumn('result', 'text')
    .addColumn('message', 'text')
    .execute();
  await withConsent('revocations')
    .addColumn('due_at', 'bigint', required)
    .addColumn('attempts', 'integer', required)
    .addPrimaryKeyConstraint('revocations_key', ['connector_code', 'external_ref'])
    .execute();
  await index('consents', 'user_id');
  await index('connections', 'due_at');
  await index('sync_jobs', 'connection_id');
  await index('sync_jobs', 'started_at');
  await createNoticeTables(db);
}
