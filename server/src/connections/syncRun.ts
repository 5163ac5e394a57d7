import { PROBLEM_MESSAGES } from '@consolidation/core';
import { randomUUID } from 'node:crypto';
import { type Context, todayOf } from '../context';
import { isOutage } from '../database/outage';
import { changeLedgers } from '../holdings/changeLedgers';
import { Refusal } from '../http/Refusal';
import { holdSyncNotice } from '../notices/notices';
import { applyFeed } from './applyFeed';
import { ConnectorFailure, connectorFor } from './Connector';
import type { Feed } from './protocol';
import { queueRevocationOf, revokeSoon } from './revocations';
import { onFinished, onStarted, type RunOutcome } from './stateMachine';
import { closeJob, openJob } from './syncJobs';
import type { ConnectionRow } from './tables';

/** A connection whose lease this process took. */
type Run = ConnectionRow & { job_id: string };

/** Takes the lease if the connection is due. Of several processes, the conditional update lets one win. */
export async function claim({ db, clock }: Context, { id, state }: Pick<ConnectionRow, 'id' | 'state'>) {
  const now = clock();
  return db.transaction().execute(async (trx): Promise<Run | undefined> => {
    const run = await trx
      .updateTable('connections')
      .set(onStarted(state, randomUUID(), now))
      .where((eb) => eb.and({ id, state }))
      .where('due_at', '<=', now)
      .returningAll()
      .$narrowType<{ job_id: string }>()
      .executeTakeFirst();
    if (run) await openJob(trx, run.job_id, id, now);
    return run;
  });
}

async function fetchFeed(context: Context, run: Run): Promise<Feed | RunOutcome> {
  const connector = connectorFor(context, run.connector_code);
  const state = await connector.stateOf(run.external_ref);
  if (state === 'granted') return connector.feedOf(run.external_ref);
  return { kind: state === 'expired' || state === 'denied' ? 'lapsed' : 'unconfirmed' };
}

/** Writes the holdings, the state, the job and the notice as one, or nothing if the lease was lost. */
async function finish(context: Context, run: Run, fetched: Feed | RunOutcome): Promise<void> {
  const letGoOfConsent = await changeLedgers(context.db, run.user_id, async (trx) => {
    const { id, job_id } = run;
    const { numUpdatedRows } = await trx
      .updateTable('connections')
      .set({ job_id: null })
      .where((eb) => eb.and({ id, job_id }))
      .executeTakeFirstOrThrow();
    // Meanwhile it was removed, reconnected or taken over.
    if (numUpdatedRows === 0n) return false;

    const outcome = 'kind' in fetched ? fetched : await applyFeed(trx, run, fetched, todayOf(context));
    const now = context.clock();
    const step = onFinished(run, outcome, now);
    await trx.updateTable('connections').set(step.changes).where('id', '=', id).execute();
    await closeJob(trx, job_id, outcome, step, now);
    if (step.notice) await holdSyncNotice(trx, run, step.notice, now);
    if (step.changes.due_at !== null) return false;
    await queueRevocationOf(trx, [run]);
    return true;
  }).catch((error) => {
    const accountWasDeleted = error instanceof Refusal && error.code === 'unauthorized';
    if (!accountWasDeleted) throw error;
  });
  if (letGoOfConsent) revokeSoon(context);
}

function outcomeOf({ log }: Context, error: unknown): RunOutcome {
  if (error instanceof ConnectorFailure)
    return { kind: 'failed', code: 'connector_failed', message: error.message };
  if (error instanceof Refusal) return { kind: 'failed', code: error.code, message: error.message };
  // With the database away nothing can be recorded. The lease runs out, and the sync is picked up again.
  if (isOutage(error)) throw error;
  log.error('Syncing failed', error);
  return { kind: 'failed', code: 'internal', message: PROBLEM_MESSAGES.internal };
}

export async function perform(context: Context, run: Run): Promise<void> {
  try {
    await finish(context, run, await fetchFeed(context, run));
  } catch (error) {
    await finish(context, run, outcomeOf(context, error));
  }
}

/** Runs behind the caller, who may wait for it. Does nothing unless the connection is due. */
export const syncIfDue = (context: Context, connection: Pick<ConnectionRow, 'id' | 'state'>) =>
  context.background.run('Syncing', async () => {
    const run = await claim(context, connection);
    if (run) await perform(context, run);
  });
