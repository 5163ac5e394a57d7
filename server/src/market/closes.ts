import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  CARRY_DAYS,
  type DatedSeries,
  type Day,
  fromMicroCents,
  lastIndexUpTo,
  type MarketClose,
  type PriceImport,
  type TickerSpan,
  toIso,
} from '@consolidation/core';
import type { Context } from '../context';
import type { Database } from '../database/schema';
import { found } from '../http/Refusal';
import { raisePriceVersion } from '../portfolio/priceVersion';
import { packedYears } from './packing';
import { FILE_BOUNDS } from './readers/fileBounds';
import { FileFault } from './readers/FileFault';
import { withMarketFile } from './readers/marketFile';
import { readPriceFile } from './readers/priceFile';
import type { YearRow } from './tables';
import { mergeYears, spansByCode, writingMarket } from './yearRows';

const TICKERS_PER_TURN = 200;

/** Adds to the tickers' closes, in micro-cents, or overwrites them. */
export async function storeCloses(
  db: Database,
  byTicker: Map<string, DatedSeries>,
): Promise<Omit<PriceImport, 'skippedRows'>> {
  const rows: YearRow[] = [];
  let tickers = 0;
  for (const [ticker, closes] of byTicker) {
    if (rows.push(...packedYears(ticker, closes)) > FILE_BOUNDS.tickerYears) {
      throw new FileFault(`A file can have at most ${FILE_BOUNDS.tickerYears} pairs of a ticker and a year`);
    }
    if (++tickers % TICKERS_PER_TURN === 0) await nextTurn();
  }
  await writingMarket(db, async (trx) => {
    if (await mergeYears(trx, 'close_years', rows)) await raisePriceVersion(trx);
  });
  return {
    tickers,
    points: rows.reduce((sum, row) => sum + row.points, 0),
    firstDate: toIso(rows.reduce((first, row) => Math.min(first, row.first_day), Infinity)),
    lastDate: toIso(rows.reduce((last, row) => Math.max(last, row.last_day), -Infinity)),
  };
}

/** `beforeStoring` can stop the import, by throwing, once the file has been read. */
export const importPrices = ({ db, market }: Context, path: string, beforeStoring?: () => Promise<void>) =>
  market.inTurn(async (): Promise<PriceImport> => {
    const { byTicker, skippedRows } = await withMarketFile(path, readPriceFile);
    await beforeStoring?.();
    return { ...(await storeCloses(db, byTicker)), skippedRows };
  });

/** The last close on the day or in the week before it. */
export function closeNear({ days, values }: DatedSeries, day: Day): MarketClose | undefined {
  const index = lastIndexUpTo(days, day);
  if (index < 0 || day - days[index] > CARRY_DAYS) return undefined;
  return { date: toIso(days[index]), priceCents: fromMicroCents(values[index]) };
}

export const listTickers = async (db: Database): Promise<TickerSpan[]> =>
  Array.from(await spansByCode(db, 'close_years'), ([ticker, span]) => ({ ticker, ...span }));

export const deleteCloses = (db: Database, ticker: string): Promise<void> =>
  writingMarket(db, async (trx) => {
    found(
      await trx.deleteFrom('close_years').where('code', '=', ticker).returning('year').executeTakeFirst(),
    );
    await raisePriceVersion(trx);
  });
