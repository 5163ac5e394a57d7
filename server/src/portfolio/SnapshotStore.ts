import { consolidate, type Consolidation, dayInBrazil } from '@consolidation/core';
import { LRUCache } from 'lru-cache';
import type { SignedIn } from '../accounts/sessions';
import type { Context } from '../context';
import { readLedgers } from '../holdings/readLedgers';
import { pack, PACKING_FORMAT, unpack } from './packing';

const CACHE_BYTES = 16e6;
const CACHE_USERS = 250;
const BYTES_PER_DAY = 25;
const BYTES_PER_POSITION = 800;

/** All that a user's figures depend on. Whatever was built under another stamp is old. */
export const stampOf = ({ ledgerVersion, priceVersion }: SignedIn, today: number) =>
  `${PACKING_FORMAT} ${ledgerVersion} ${priceVersion} ${today}`;

function bytesOf({ total, byClass, byInstitution, positions }: Consolidation): number {
  const histories = [total, ...byClass.values(), ...byInstitution.values()];
  const days = histories.reduce((sum, { values }) => sum + values.length, 0);
  return days * BYTES_PER_DAY + (positions.length + 1) * BYTES_PER_POSITION;
}

/** Gives snapshots from memory, else from the database, else anew. So no import or midnight touches every user. */
export class SnapshotStore {
  private readonly recent = new LRUCache<string, { stamp: string; consolidation: Consolidation }>({
    max: CACHE_USERS,
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ consolidation }) => bytesOf(consolidation),
  });
  private readonly underWay = new Map<string, Promise<Consolidation>>();

  constructor(private readonly context: Pick<Context, 'db' | 'clock' | 'market' | 'background'>) {}

  /** At least as new as the account's versions. */
  async of(account: SignedIn): Promise<Consolidation> {
    const today = dayInBrazil(this.context.clock());
    const stamp = stampOf(account, today);
    const recent = this.recent.get(account.id);
    if (recent?.stamp === stamp) return recent.consolidation;

    const key = `${account.id} ${stamp}`;
    let loading = this.underWay.get(key);
    if (!loading) {
      loading = this.load(account, stamp, today).finally(() => this.underWay.delete(key));
      this.underWay.set(key, loading);
    }
    return loading;
  }

  private async load(account: SignedIn, stamp: string, today: number): Promise<Consolidation> {
    const stored = await this.context.db
      .selectFrom('snapshots')
      .select('packed')
      .where((eb) => eb.and({ user_id: account.id, stamp }))
      .executeTakeFirst();
    const loaded = stored
      ? { stamp, consolidation: await unpack(stored.packed) }
      : await this.build(account, today);
    this.recent.set(account.id, loaded);
    return loaded.consolidation;
  }

  private async build(account: SignedIn, today: number) {
    const { db, market, background } = this.context;
    const { holdings, ledgerVersion } = await readLedgers(db, account.id);
    const tickers = holdings.flatMap(({ ticker }) => ticker ?? []);
    const consolidation = consolidate(holdings, await market.closesFor(tickers, account.priceVersion), today);
    const stamp = stampOf({ ...account, ledgerVersion }, today);

    void background.run('Storing snapshots', async () => {
      const packed = await pack(consolidation);
      // No row if the user has since saved again, or gone.
      const row = db
        .selectFrom('users')
        .select((eb) => ['id', eb.val(stamp).as('stamp'), eb.val(packed).as('packed')])
        .where((eb) => eb.and({ id: account.id, ledger_version: ledgerVersion }));
      await db
        .insertInto('snapshots')
        .columns(['user_id', 'stamp', 'packed'])
        .expression(row)
        .onConflict((conflict) =>
          conflict
            .column('user_id')
            .doUpdateSet((eb) => ({ stamp: eb.ref('excluded.stamp'), packed: eb.ref('excluded.packed') })),
        )
        .execute();
    });
    return { stamp, consolidation };
  }
}
