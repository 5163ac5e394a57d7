import { type Day, dayInBrazil, monthEnd, periodsOf, toIso } from '@consolidation/core';
import type { SignedIn } from '../accounts/sessions';
import { type Context, todayOf } from '../context';
import type { Database } from '../database/schema';
import { holdNotice } from './notices';

const lastClosedDay = (context: Context): Day => monthEnd(todayOf(context), -1);

/** The users with this toggle whose month ending on `through` is not yet settled. */
const unsettled = (db: Database, notifyDigest: 0 | 1, through: Day) =>
  db
    .selectFrom('users')
    .leftJoin('digests', 'digests.user_id', 'users.id')
    .where('notify_digest', '=', notifyDigest)
    .where((eb) => eb('through', 'is', null).or('through', '<', through));

/** Settles the month for those users. Of two that try at once, one gets the row back. */
const settle = (db: Database, users: ReturnType<typeof unsettled>, through: Day) =>
  db
    .insertInto('digests')
    .columns(['user_id', 'through'])
    .expression(users.select((eb) => ['users.id', eb.lit(through).as('through')]))
    .onConflict((conflict) =>
      conflict.column('user_id').doUpdateSet({ through }).where('digests.through', '<', through),
    );

/** Run as a month closes, this keeps a digest that is switched on later from telling of it. */
export async function passOverUnwantedDigests(context: Context): Promise<void> {
  const through = lastClosedDay(context);
  await settle(context.db, unsettled(context.db, 0, through), through).execute();
}

/** Made when the user next asks, so that the turn of a month computes no portfolio. Only the latest month gets one. */
export async function holdDueDigest(context: Context, account: SignedIn): Promise<void> {
  const { db, clock, snapshots } = context;
  const through = lastClosedDay(context);
  const thisUser = unsettled(db, 1, through).where('users.id', '=', account.id);
  const user = await thisUser.select('created_at').executeTakeFirst();
  if (!user || dayInBrazil(user.created_at) > through) return;

  const { total } = await snapshots.of(account);
  const month = periodsOf(total).find(({ period }) => period === toIso(through).slice(0, 7));
  await db.transaction().execute(async (trx) => {
    const settled = await settle(trx, thisUser, through).returning('user_id').executeTakeFirst();
    if (!settled || !month) return;
    const { period, gainCents, return: rate } = month;
    await holdNotice(trx, account.id, { kind: 'month_closed', period, gainCents, return: rate }, clock());
  });
}
