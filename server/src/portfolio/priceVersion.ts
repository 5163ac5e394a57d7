import type { DatabaseTransaction } from '../database/schema';

/** Makes every user's stored snapshots old. It locks the row, so such changes take turns. */
export async function raisePriceVersion(trx: DatabaseTransaction): Promise<number> {
  const { price_version } = await trx
    .updateTable('market_state')
    .set((eb) => ({ price_version: eb('price_version', '+', 1) }))
    .returning('price_version')
    .executeTakeFirstOrThrow();
  return price_version;
}
