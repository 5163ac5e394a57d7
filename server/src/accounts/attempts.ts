import type { Context } from '../context';
import type { Database } from '../database/schema';
import { Refusal } from '../http/Refusal';
import { digestOf } from './secrets';

const WINDOW_MS = 15 * 60_000;
const ALLOWED = { 'sign-in': 10, 'reset-request': 5, 'reset-code': 5 };

/**
 * Counts an attempt on an address, whether or not it has an account, and refuses those past the limit.
 * It is counted before it is judged and in one statement, so that a burst cannot slip in under the limit.
 */
export async function countAttempt({ db, clock }: Context, kind: keyof typeof ALLOWED, email: string) {
  const now = clock();
  const subject = digestOf(email);
  await db
    .deleteFrom('attempts')
    .where((eb) => eb.and({ subject, kind }))
    .where('expires_at', '<=', now)
    .execute();
  const { count } = await db
    .insertInto('attempts')
    .values({ subject, kind, count: 1, expires_at: now + WINDOW_MS })
    .onConflict((conflict) =>
      conflict.columns(['subject', 'kind']).doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  if (count > ALLOWED[kind]) throw new Refusal(429, 'too_many_attempts');
}

export async function forgetAttempts(db: Database, email: string): Promise<void> {
  await db.deleteFrom('attempts').where('subject', '=', digestOf(email)).execute();
}
