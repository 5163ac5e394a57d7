import type { Database } from '../database/schema';
import { Refusal } from '../http/Refusal';
import { readHoldings, type Selection } from './readHoldings';

/** A user's holdings as they stood at one moment, with the version of that moment. */
export function readLedgers(db: Database, userId: string, selection?: Selection) {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const user = await trx
        .selectFrom('users')
        .select('ledger_version')
        .where('id', '=', userId)
        .executeTakeFirst();
      if (!user) throw new Refusal(401, 'unauthorized');
      return { ledgerVersion: user.ledger_version, holdings: await readHoldings(trx, userId, selection) };
    });
}
