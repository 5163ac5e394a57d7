import type { Database, DatabaseTransaction } from '../database/schema';
import { queueRevocationOf } from './revocations';

/** The latest among the user's connections, as an ISO instant. */
export async function lastSyncAt(db: Database, userId: string): Promise<string | null> {
  const { latest } = await db
    .selectFrom('connections')
    .select(({ fn }) => fn.max<number | null>('last_sync_at').as('latest'))
    .where('user_id', '=', userId)
    .executeTakeFirstOrThrow();
  return latest === null ? null : new Date(latest).toISOString();
}

/** For the transaction that deletes an account. The scheduler then revokes them. */
export async function queueRevocations(trx: DatabaseTransaction, userId: string): Promise<void> {
  const held = (table: 'consents' | 'connections') =>
    trx.selectFrom(table).select(['connector_code', 'external_ref']).where('user_id', '=', userId);
  await queueRevocationOf(trx, await held('consents').unionAll(held('connections')).execute());
}
