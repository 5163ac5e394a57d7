import { type BenchmarkSeries, type DatedSeries, NO_CLOSES } from '@consolidation/core';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/schema';
import { POINT_BYTES } from './packing';
import { readYears } from './yearRows';

const CACHE_BYTES = 32e6;
const ENTRY_BYTES = 500;

/** Reads closes and benchmarks through a cache. Its keys hold versions, so any process's import shows at once. */
export class MarketStore {
  private readonly cache = new LRUCache<string, DatedSeries>({
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ days }) => ENTRY_BYTES + days.length * POINT_BYTES,
  });
  private lastImport: Promise<unknown> = Promise.resolve();

  constructor(private readonly db: Database) {}

  /** In micro-cents. Leaves out the tickers that have no closes. */
  async closesFor(tickers: string[], priceVersion: number): Promise<Map<string, DatedSeries>> {
    const keyOf = (ticker: string) => `${ticker} ${priceVersion}`;
    const closes = new Map<string, DatedSeries>();
    const missing: string[] = [];
    for (const ticker of new Set(tickers)) {
      const cached = this.cache.get(keyOf(ticker));
      if (!cached) missing.push(ticker);
      else if (cached !== NO_CLOSES) closes.set(ticker, cached);
    }
    for (const [ticker, series] of await readYears(this.db, 'close_years', missing))
      closes.set(ticker, series);
    for (const ticker of missing) this.cache.set(keyOf(ticker), closes.get(ticker) ?? NO_CLOSES);
    return closes;
  }

  async benchmark(id: string): Promise<BenchmarkSeries | undefined> {
    const row = await this.db
      .selectFrom('benchmark_series')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (!row) return undefined;
    const key = `${id} ${row.version}`;
    const series =
      this.cache.get(key) ?? (await readYears(this.db, 'benchmark_years', [row.code])).get(row.code);
    this.cache.set(key, series);
    return series && { ...series, kind: row.kind };
  }

  /** Whether any benchmark is loaded. */
  async hasSeries(): Promise<boolean> {
    return (await this.db.selectFrom('benchmark_series').select('id').limit(1).execute()).length > 0;
  }

  /** Price files take turns, so that memory holds one at a time. */
  inTurn<Result>(importFile: () => Promise<Result>): Promise<Result> {
    const result = this.lastImport.then(importFile);
    this.lastImport = result.catch(() => {});
    return result;
  }
}
