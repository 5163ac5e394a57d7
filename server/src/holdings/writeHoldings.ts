import { type Ledger, nameKey } from '@consolidation/core';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { DatabaseTransaction } from '../database/schema';
import { columnsOfMovement, type HoldingRecord, type StoredHolding } from './records';

// Every function here runs inside `changeLedgers`.

/** Keeps a statement under both databases' limits on parameters. */
const ROWS_PER_INSERT = 1_000;

const columnsOfHolding = (record: HoldingRecord) => ({
  connection_id: record.connectionId,
  external_id: record.externalId,
  institution_id: record.institutionId,
  institution_free_text: record.institutionFreeText,
  institution_key: record.institutionFreeText && nameKey(record.institutionFreeText),
  asset_class: record.assetClass,
  name: record.name,
  ticker: record.ticker,
  kept_in: record.ledger.keptIn,
  not_split_on: JSON.stringify(record.notSplitOn),
  stated_cost_cents: record.statedCostCents,
  transaction_count: record.ledger.movements.length,
  mark_count: record.ledger.marks.length,
});

const rowsOf = ({ movements, marks }: Ledger) => ({ movements: movements.map(columnsOfMovement), marks });

function sharedLength(before: unknown[], after: unknown[]): number {
  const differing = before.findIndex((item, index) => !isDeepStrictEqual(item, after[index]));
  return differing < 0 ? before.length : differing;
}

/** Rewrites only from the first row that differs, since most saves add to the end of a ledger. */
async function writeLedger(trx: DatabaseTransaction, id: string, record: HoldingRecord, stored?: Ledger) {
  const before = stored ? rowsOf(stored) : { movements: [], marks: [] };
  const after = rowsOf(record.ledger);
  const source = record.connectionId ? ('sync' as const) : ('manual' as const);

  const keptMovements = sharedLength(before.movements, after.movements);
  if (keptMovements < before.movements.length) {
    await trx
      .deleteFrom('transactions')
      .where('holding_id', '=', id)
      .where('position', '>=', keptMovements)
      .execute();
  }
  for (let start = keptMovements; start < after.movements.length; start += ROWS_PER_INSERT) {
    const rows = after.movements
      .slice(start, start + ROWS_PER_INSERT)
      .map((columns, index) => ({ holding_id: id, position: start + index, source, ...columns }));
    await trx.insertInto('transactions').values(rows).execute();
  }

  const keptMarks = sharedLength(before.marks, after.marks);
  if (keptMarks < before.marks.length) {
    await trx
      .deleteFrom('marks')
      .where('holding_id', '=', id)
      .where('day', '>=', before.marks[keptMarks].day)
      .execute();
  }
  for (let start = keptMarks; start < after.marks.length; start += ROWS_PER_INSERT) {
    const rows = after.marks
      .slice(start, start + ROWS_PER_INSERT)
      .map(({ day, value }) => ({ holding_id: id, day, value }));
    await trx.insertInto('marks').values(rows).execute();
  }
}

/** Whether writing the record would change nothing. */
export const isStoredAs = (stored: StoredHolding, record: HoldingRecord) =>
  isDeepStrictEqual(columnsOfHolding(stored), columnsOfHolding(record)) &&
  isDeepStrictEqual(rowsOf(stored.ledger), rowsOf(record.ledger));

/** Returns the new holding's id. */
export async function insertHolding(
  trx: DatabaseTransaction,
  userId: string,
  record: HoldingRecord,
  request?: { key: string; hash: string },
): Promise<string> {
  const id = randomUUID();
  const position = trx
    .selectFrom('holdings')
    .where('user_id', '=', userId)
    .select((eb) => eb(eb.fn.coalesce(eb.fn.max<number>('position'), eb.lit(0)), '+', eb.lit(1)).as('next'));
  await trx
    .insertInto('holdings')
    .values({
      id,
      user_id: userId,
      position,
      version: 1,
      request_key: request?.key ?? null,
      request_hash: request?.hash ?? null,
      ...columnsOfHolding(record),
    })
    .execute();
  await writeLedger(trx, id, record);
  return id;
}

/** `stored` must be as `readHoldings` gave it in this transaction, unchanged. */
export async function updateHolding(trx: DatabaseTransaction, stored: StoredHolding, record: HoldingRecord) {
  await trx
    .updateTable('holdings')
    .set({ version: stored.version + 1, ...columnsOfHolding(record) })
    .where('id', '=', stored.id)
    .execute();
  await writeLedger(trx, stored.id, record, stored.ledger);
}
