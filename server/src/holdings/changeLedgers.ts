import { BOUNDS } from '@consolidation/core';
import type { Database, DatabaseTransaction } from '../database/schema';
import { Refusal } from '../http/Refusal';

async function refuseIfFull(trx: DatabaseTransaction, userId: string): Promise<void> {
  const used = await trx
    .selectFrom('holdings')
    .leftJoin('institutions', 'institutions.id', 'holdings.institution_id')
    .where('user_id', '=', userId)
    .select(({ fn }) => [
      fn.countAll<number>().as('holdings'),
      fn.sum<number>('transaction_count').as('transactions'),
      fn.sum<number>('mark_count').as('marks'),
      fn.count<number>(fn.coalesce('name_key', 'institution_key')).distinct().as('institutions'),
    ])
    .executeTakeFirstOrThrow();
  if (
    used.holdings > BOUNDS.holdingsPerUser ||
    used.transactions > BOUNDS.tradesPerUser ||
    used.marks > BOUNDS.marksPerUser ||
    used.institutions > BOUNDS.institutionsPerUser
  )
    throw new Refusal(409, 'account_full');
}

/**
 * The one way to write to a user's holdings, all or nothing. Raising the version first makes the stored
 * snapshots old and queues the user's other writes behind this one, in every process. Throws a `Refusal`
 * where the user is gone or the work leaves the account past its limits.
 */
export function changeLedgers<Result>(
  db: Database,
  userId: string,
  work: (trx: DatabaseTransaction) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('users')
      .set((eb) => ({ ledger_version: eb('ledger_version', '+', 1) }))
      .where('id', '=', userId)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new Refusal(401, 'unauthorized');
    const result = await work(trx);
    await refuseIfFull(trx, userId);
    return result;
  });
}
