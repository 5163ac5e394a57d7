import type { Context } from '../context';
import { passOverUnwantedDigests } from '../notices/digests';
import { withdrawConsents } from './consents';
import { fewAtATime } from './fewAtATime';
import { revokeDue } from './revocations';
import { forgetOldJobs } from './syncJobs';
import { syncIfDue } from './syncRun';

/** A backlog is worked off over several rounds, so that shutting down never waits for all of it. */
const SYNCS_A_ROUND = 100;

/** Every process calls this every few seconds. Each piece of work is claimed in the database, so it runs once. */
export async function runDueWork(context: Context): Promise<void> {
  const now = context.clock();
  await withdrawConsents(context, (eb) => eb('expires_at', '<=', now));
  await passOverUnwantedDigests(context);
  await forgetOldJobs(context);
  const due = await context.db
    .selectFrom('connections')
    .select(['id', 'state'])
    .where('due_at', '<=', now)
    .orderBy('due_at')
    .limit(SYNCS_A_ROUND)
    .execute();
  await Promise.all([revokeDue(context), fewAtATime(due, (connection) => syncIfDue(context, connection))]);
}
