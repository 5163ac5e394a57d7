import { PROBLEM_MESSAGES, type SyncFailure } from '@consolidation/core';
import type { Context } from '../context';
import type { Database } from '../database/schema';
import type { RunOutcome, Step } from './stateMachine';
import { TIMINGS } from './timings';

const FAILURES_LISTED = 200;

/** Call it on taking the lease: a job that is still open then belongs to a run that died or was disowned. */
export async function openJob(trx: Database, id: string, connectionId: string, now: number): Promise<void> {
  await trx
    .updateTable('sync_jobs')
    .set({ finished_at: now, result: 'failed', message: 'The sync was interrupted' })
    .where('connection_id', '=', connectionId)
    .where('finished_at', 'is', null)
    .execute();
  await trx.insertInto('sync_jobs').values({ id, connection_id: connectionId, started_at: now }).execute();
}

export async function closeJob(
  trx: Database,
  id: string,
  outcome: RunOutcome,
  { changes }: Step,
  now: number,
) {
  // A look at a consent that is still being confirmed was no sync.
  if (!changes.state) return void (await trx.deleteFrom('sync_jobs').where('id', '=', id).execute());
  const result = outcome.kind === 'synced' ? 'ok' : outcome.kind === 'partial' ? 'partial' : 'failed';
  const message =
    'message' in outcome ? outcome.message : changes.error_code && PROBLEM_MESSAGES[changes.error_code];
  await trx
    .updateTable('sync_jobs')
    .set({ finished_at: now, result, message })
    .where('id', '=', id)
    .execute();
}

export const forgetOldJobs = ({ db, clock }: Context) =>
  db
    .deleteFrom('sync_jobs')
    .where('started_at', '<', clock() - TIMINGS.keepJobs)
    .execute();

/** Newest first. They name no user. */
export async function syncFailures(db: Database): Promise<SyncFailure[]> {
  const jobs = await db
    .selectFrom('sync_jobs')
    .innerJoin('connections', 'connections.id', 'sync_jobs.connection_id')
    .innerJoin('institutions', 'institutions.id', 'connections.institution_id')
    .selectAll('sync_jobs')
    .select('institutions.name')
    .where('result', 'in', ['partial', 'failed'])
    .$narrowType<{ result: SyncFailure['result']; finished_at: number }>()
    .orderBy('started_at', 'desc')
    .limit(FAILURES_LISTED)
    .execute();
  return jobs.map((job) => ({
    id: job.id,
    connectionId: job.connection_id,
    institution: job.name,
    startedAt: new Date(job.started_at).toISOString(),
    finishedAt: new Date(job.finished_at).toISOString(),
    result: job.result,
    message: job.message,
  }));
}
