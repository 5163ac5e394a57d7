import type { Context } from '../context';
import type { Database } from '../database/schema';
import { ConnectorFailure, connectorFor } from './Connector';
import { fewAtATime } from './fewAtATime';
import type { ConnectionTables, ConsentAddress } from './tables';
import { TIMINGS } from './timings';

/** With the waits doubling up to a day, about a month of trying. */
const MOST_ATTEMPTS = 40;

/** Call it in the transaction that lets go of the consents, so that a crash cannot leave one in force. */
export async function queueRevocationOf(trx: Database, consents: ConsentAddress[]): Promise<void> {
  for (const { connector_code, external_ref } of consents) {
    await trx
      .insertInto('revocations')
      .values({ connector_code, external_ref, due_at: 0, attempts: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

async function attempt(context: Context, queued: ConnectionTables['revocations']): Promise<void> {
  const { db, clock, log } = context;
  const { connector_code, external_ref, attempts } = queued;
  const wait = Math.min(TIMINGS.firstRevocationRetry * 2 ** attempts, TIMINGS.longestRevocationRetry);
  // Booking the retry first is also what keeps other processes off this one.
  const { numUpdatedRows } = await db
    .updateTable('revocations')
    .set({ attempts: attempts + 1, due_at: clock() + wait })
    .where((eb) => eb.and({ connector_code, external_ref, attempts }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return;
  try {
    await connectorFor(context, connector_code).revoke(external_ref);
  } catch (error) {
    if (!(error instanceof ConnectorFailure)) throw error;
    if (attempts + 1 < MOST_ATTEMPTS) return;
    log.error(`Gave up revoking a consent at ${connector_code}. ${error.message}`);
  }
  await db
    .deleteFrom('revocations')
    .where((eb) => eb.and({ connector_code, external_ref }))
    .execute();
}

export async function revokeDue(context: Context): Promise<void> {
  const { db, clock } = context;
  const due = await db.selectFrom('revocations').selectAll().where('due_at', '<=', clock()).execute();
  await fewAtATime(due, (queued) => context.background.run('Revoking', () => attempt(context, queued)));
}

export const revokeSoon = (context: Context) =>
  void context.background.run('Revoking', () => revokeDue(context));
