import {
  checkWorth,
  type DatedSeries,
  entryOf,
  type HoldingEntry,
  InvalidInput,
  NO_CLOSES,
  readEntry,
  toDay,
  toIso,
} from '@consolidation/core';
import { digestOf } from '../accounts/secrets';
import type { SignedIn } from '../accounts/sessions';
import { type Context, todayOf } from '../context';
import type { Database } from '../database/schema';
import { found, Refusal } from '../http/Refusal';
import { changeLedgers } from './changeLedgers';
import { readHoldings } from './readHoldings';
import type { HoldingRecord, StoredHolding } from './records';
import { insertHolding, isStoredAs, updateHolding } from './writeHoldings';

export async function closesOf(
  { market }: Context,
  { priceVersion }: SignedIn,
  ticker: string | null,
): Promise<DatedSeries> {
  return (ticker && (await market.closesFor([ticker], priceVersion)).get(ticker)) || NO_CLOSES;
}

async function checkedRecord(context: Context, account: SignedIn, body: unknown) {
  const today = todayOf(context);
  const { entry, ledger } = readEntry(body, today);
  const { name, assetClass, ticker = null, institutionId = null, institutionFreeText = null } = entry;
  if (institutionId) {
    const listed = context.db.selectFrom('institutions').select('id').where('id', '=', institutionId);
    if (!(await listed.executeTakeFirst())) throw new InvalidInput({ institutionId: 'institution_unknown' });
  }
  checkWorth(ledger, await closesOf(context, account, ticker), today);
  const record: HoldingRecord = {
    name,
    ticker,
    assetClass,
    institutionId,
    institutionFreeText,
    connectionId: null,
    externalId: null,
    statedCostCents: null,
    notSplitOn: (entry.notSplitOn ?? []).map(toDay),
    ledger,
  };
  return { record, version: entry.version };
}

/** Null for a synced holding, which cannot be edited. */
export function entryOfStored(holding: StoredHolding): HoldingEntry | null {
  if (holding.connectionId) return null;
  const { assetClass, name, ticker, institutionId, institutionFreeText, notSplitOn, ledger } = holding;
  const details = { assetClass, name, ticker, institutionId, institutionFreeText };
  return entryOf({ ...details, notSplitOn: notSplitOn.map(toIso) }, ledger);
}

async function requireManual(db: Database, userId: string, id: string): Promise<void> {
  const owned = db.selectFrom('holdings').where((eb) => eb.and({ id, user_id: userId }));
  if (found(await owned.select('connection_id').executeTakeFirst()).connection_id)
    throw new Refusal(409, 'holding_synced');
}

/** Returns its id. A request repeated with its `key` adds nothing, and gives the first one's. */
export async function addHolding(context: Context, account: SignedIn, body: unknown, key?: string) {
  const { record } = await checkedRecord(context, account, body);
  return changeLedgers(context.db, account.id, async (trx) => {
    if (!key) return insertHolding(trx, account.id, record);
    const hash = digestOf(JSON.stringify(body));
    const earlier = await trx
      .selectFrom('holdings')
      .select(['id', 'request_hash'])
      .where((eb) => eb.and({ user_id: account.id, request_key: key }))
      .executeTakeFirst();
    if (!earlier) return insertHolding(trx, account.id, record, { key, hash });
    if (earlier.request_hash !== hash) throw new Refusal(409, 'already_saved', { holdingId: earlier.id });
    return earlier.id;
  });
}

export async function replaceHolding(context: Context, account: SignedIn, id: string, body: unknown) {
  await requireManual(context.db, account.id, id);
  const { record, version } = await checkedRecord(context, account, body);
  await changeLedgers(context.db, account.id, async (trx) => {
    const stored = found((await readHoldings(trx, account.id, { id })).at(0));
    // Also the retry of an edit whose reply was lost, which carries an old version.
    if (isStoredAs(stored, record)) return;
    if (version !== undefined && version !== stored.version) throw new Refusal(409, 'version_conflict');
    await updateHolding(trx, stored, record);
  });
}

export async function deleteHolding({ db }: Context, account: SignedIn, id: string) {
  await changeLedgers(db, account.id, async (trx) => {
    await requireManual(trx, account.id, id);
    await trx.deleteFrom('holdings').where('id', '=', id).execute();
  });
}
