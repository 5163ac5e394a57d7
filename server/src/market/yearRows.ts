import { setImmediate as nextTurn } from 'node:timers/promises';
import { type DatedSeries, type TickerSpan, toIso } from '@consolidation/core';
import type { Database, DatabaseTransaction } from '../database/schema';
import { overlaid, unpacked } from './packing';
import type { YearRow } from './tables';

type YearTable = 'benchmark_years' | 'close_years';

const ROWS_PER_STATEMENT = 250;

function* inBatches<Item>(items: Item[]) {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

function grouped<Key, Item>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** One writer of market data at a time, in any process: merging reads rows before it rewrites them. */
export const writingMarket = <Result>(db: Database, write: (trx: DatabaseTransaction) => Promise<Result>) =>
  db.transaction().execute(async (trx) => {
    await trx
      .updateTable('market_state')
      .set((eb) => ({ price_version: eb.ref('price_version') }))
      .execute();
    return write(trx);
  });

/** Leaves out the codes that have no points. */
export async function readYears(db: Database, table: YearTable, codes: string[]) {
  const series = new Map<string, DatedSeries>();
  for (const batch of inBatches(codes)) {
    const rows = await db
      .selectFrom(table)
      .select(['code', 'year', 'packed'])
      .where('code', 'in', batch)
      .execute();
    rows.sort((a, b) => a.year - b.year);
    for (const [code, years] of grouped(rows, (row) => row.code)) series.set(code, unpacked(years));
  }
  return series;
}

async function changedRows(trx: DatabaseTransaction, table: YearTable, added: YearRow[]): Promise<YearRow[]> {
  const rows = await trx
    .selectFrom(table)
    .select(['code', 'packed'])
    .where('year', '=', added[0].year)
    .where(
      'code',
      'in',
      added.map(({ code }) => code),
    )
    .execute();
  const storedByCode = new Map(rows.map((row) => [row.code, row]));
  return added.flatMap((row) => {
    const stored = storedByCode.get(row.code);
    if (!stored) return row;
    const merged = stored.packed.equals(row.packed) ? row : overlaid(stored, row);
    return stored.packed.equals(merged.packed) ? [] : merged;
  });
}

/** Adds the rows' points to those stored, and tells whether that changed any. */
export async function mergeYears(trx: DatabaseTransaction, table: YearTable, added: YearRow[]) {
  let changed = false;
  for (const rowsOfYear of grouped(added, (row) => row.year).values()) {
    for (const batch of inBatches(rowsOfYear)) {
      const rows = await changedRows(trx, table, batch);
      await nextTurn();
      if (rows.length === 0) continue;
      changed = true;
      await trx
        .insertInto(table)
        .values(rows)
        .onConflict((conflict) =>
          conflict.columns(['code', 'year']).doUpdateSet((eb) => ({
            first_day: eb.ref('excluded.first_day'),
            last_day: eb.ref('excluded.last_day'),
            points: eb.ref('excluded.points'),
            packed: eb.ref('excluded.packed'),
          })),
        )
        .execute();
    }
  }
  return changed;
}

export async function spansByCode(db: Database, table: YearTable) {
  const rows = await db
    .selectFrom(table)
    .select(({ fn }) => [
      'code',
      fn.min('first_day').as('first'),
      fn.max('last_day').as('last'),
      fn.sum<number>('points').as('points'),
    ])
    .groupBy('code')
    .orderBy('code')
    .execute();
  return new Map<string, Omit<TickerSpan, 'ticker'>>(
    rows.map(({ code, first, last, points }) => [
      code,
      { firstDate: toIso(first), lastDate: toIso(last), points },
    ]),
  );
}
