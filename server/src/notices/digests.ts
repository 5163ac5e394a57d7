import { consolidate, monthEnd, periodsOf, toIso } from '@consolidation/core';
import type { ExpressionBuilder } from 'kysely';
import type { SignedIn } from '../accounts/sessions';
import { type Context, todayOf } from '../context';
import type { Tables } from '../database/schema';
import { readHoldings } from '../holdings/readHoldings';
import { holdNotice } from './notices';

/** Notes the month in which each digest was switched on, and forgets those switched off. */
export async function followDigestToggles(context: Context, userId?: string): Promise<void> {
  const { db } = context;
  const users = db.selectFrom('users').$if(userId !== undefined, (all) => all.where('id', '=', userId!));
  const switchedOn = users
    .select((eb) => ['id', eb.lit(monthEnd(todayOf(context), -1)).as('through')])
    .where('notify_digest', '=', 1);
  await db
    .insertInto('digests')
    .columns(['user_id', 'through'])
    .expression(switchedOn)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await db
    .deleteFrom('digests')
    .where('user_id', 'in', users.select('id').where('notify_digest', '=', 0))
    .execute();
}

/** Made when the user next asks, so that the turn of a month computes no portfolio. Only the latest month gets one. */
export async function holdDueDigest(context: Context, account: SignedIn): Promise<void> {
  const { db, clock } = context;
  await followDigestToggles(context, account.id);
  const through = monthEnd(todayOf(context), -1);
  const isDue = (eb: ExpressionBuilder<Tables, 'digests'>) =>
    eb('user_id', '=', account.id).and('through', '<', through);
  if (!(await db.selectFrom('digests').selectAll().where(isDue).executeTakeFirst())) return;

  const holdings = await db.transaction().execute((trx) => readHoldings(trx, account.id));
  const closes = await context.market.closesFor(
    holdings.flatMap(({ ticker }) => ticker ?? []),
    account.priceVersion,
  );
  const { total } = consolidate(holdings, closes, todayOf(context));
  const month = periodsOf(total).find(({ period }) => period === toIso(through).slice(0, 7));
  await db.transaction().execute(async (trx) => {
    const won = await trx
      .updateTable('digests')
      .set({ through })
      .where(isDue)
      .returningAll()
      .executeTakeFirst();
    if (!won || !month) return;
    const { period, gainCents, return: rate } = month;
    await holdNotice(trx, account.id, { kind: 'month_closed', period, gainCents, return: rate }, clock());
  });
}
