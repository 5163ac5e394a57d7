import { type Connection, PROBLEM_MESSAGES } from '@consolidation/core';
import type { Context } from '../context';
import type { Database } from '../database/schema';
import { changeLedgers } from '../holdings/changeLedgers';
import { found, Refusal } from '../http/Refusal';
import { queueRevocationOf, revokeSoon } from './revocations';
import { needsReconnect } from './stateMachine';
import { claim, perform } from './syncRun';
import { TIMINGS } from './timings';

const ofUser = (db: Database, userId: string) =>
  db
    .selectFrom('connections')
    .innerJoin('institutions', 'institutions.id', 'connections.institution_id')
    .selectAll('connections')
    .select((eb) => [
      'institutions.name',
      eb
        .selectFrom('holdings')
        .whereRef('holdings.connection_id', '=', 'connections.id')
        .select(eb.fn.countAll<number>().as('count'))
        .as('holdings'),
    ])
    .where('connections.user_id', '=', userId);

export const connectionRow = async (db: Database, userId: string, id: string) =>
  found(await ofUser(db, userId).where('connections.id', '=', id).executeTakeFirst());

export const connectionRows = (db: Database, userId: string) =>
  ofUser(db, userId).orderBy('connections.created_at').orderBy('institutions.name_key').execute();

export const connectionReply = (row: Awaited<ReturnType<typeof connectionRow>>): Connection => ({
  id: row.id,
  institutionId: row.institution_id,
  institution: row.name,
  state: row.state,
  lastSyncAt: row.last_sync_at === null ? null : new Date(row.last_sync_at).toISOString(),
  errorCode: row.error_code,
  errorText: row.error_code && PROBLEM_MESSAGES[row.error_code],
  createdAt: new Date(row.created_at).toISOString(),
  holdings: row.holdings ?? 0,
});

/** *Sync now*. Returns the connection as the sync began. One that is already running counts as the one asked for. */
export async function syncNow(context: Context, userId: string, id: string): Promise<Connection> {
  const { db, clock, background } = context;
  await connectionRow(db, userId, id);
  const now = clock();
  const asked = await db
    .updateTable('connections')
    .set({ asked_at: now })
    .where('id', '=', id)
    .where((eb) => eb('asked_at', 'is', null).or('asked_at', '<=', now - TIMINGS.betweenAskedSyncs))
    .returningAll()
    .executeTakeFirst();
  if (!asked) throw new Refusal(429, 'sync_too_soon');
  if (needsReconnect(asked)) throw new Refusal(409, 'reconnect_needed');

  await db
    .updateTable('connections')
    .set({ due_at: now })
    .where('id', '=', id)
    .where('job_id', 'is', null)
    .where('due_at', 'is not', null)
    .execute();
  const run = await claim(context, asked);
  const reply = connectionReply(await connectionRow(db, userId, id));
  if (run) void background.run('Syncing', () => perform(context, run));
  return reply;
}

export async function removeConnection(context: Context, userId: string, id: string): Promise<void> {
  await changeLedgers(context.db, userId, async (trx) => {
    const removed = await trx
      .deleteFrom('connections')
      .where((eb) => eb.and({ id, user_id: userId }))
      .returningAll()
      .executeTakeFirst();
    await queueRevocationOf(trx, [found(removed)]);
    await trx.deleteFrom('holdings').where('connection_id', '=', id).execute();
  });
  revokeSoon(context);
}
