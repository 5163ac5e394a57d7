import type { Notice } from '@consolidation/core';
import { randomUUID } from 'node:crypto';
import type { Database } from '../database/schema';

type Content<Each = Notice> = Each extends Notice ? Omit<Each, 'id' | 'createdAt'> : never;

const NOTICES_LISTED = 50;

export const holdNotice = (trx: Database, userId: string, content: Content, now: number) =>
  trx
    .insertInto('notices')
    .values({ id: randomUUID(), user_id: userId, created_at: now, content: JSON.stringify(content) })
    .execute();

/** Holds nothing unless the user's toggle is on. */
export async function holdSyncNotice(
  trx: Database,
  { user_id, institution_id }: { user_id: string; institution_id: string },
  kind: 'consent_expired' | 'sync_failed',
  now: number,
): Promise<void> {
  const wanted = await trx
    .selectFrom(['users', 'institutions'])
    .select('institutions.name')
    .where((eb) => eb.and({ 'users.id': user_id, notify_sync: 1, 'institutions.id': institution_id }))
    .executeTakeFirst();
  if (wanted) await holdNotice(trx, user_id, { kind, institution: wanted.name }, now);
}

/** Oldest first. */
export async function noticesOf(db: Database, userId: string): Promise<Notice[]> {
  const rows = await db
    .selectFrom('notices')
    .selectAll()
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .orderBy('content')
    .limit(NOTICES_LISTED)
    .execute();
  return rows.map(({ id, created_at, content }) => ({
    id,
    createdAt: new Date(created_at).toISOString(),
    ...JSON.parse(content),
  }));
}
