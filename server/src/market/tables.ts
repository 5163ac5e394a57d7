import type { Benchmark, SeriesKind } from '@consolidation/core';

/** One calendar year of one benchmark or ticker. A row per day is ten times slower to read. */
export interface YearRow {
  /** The benchmark's code, or the ticker. */
  code: string;
  year: number;
  first_day: number;
  last_day: number;
  points: number;
  packed: Buffer;
}

export interface MarketTables {
  benchmark_series: {
    id: string;
    /** Upper-case, and unique. */
    code: string;
    name: string;
    kind: SeriesKind;
    source: Benchmark['source'];
    version: number;
  };
  benchmark_years: YearRow;
  /** In micro-cents. */
  close_years: YearRow;
  market_files: {
    /** From the market folder, with forward slashes. */
    path: string;
    /** The file's size and times when it was read. Empty if it is to be tried again. */
    stamp: string;
    read_at: number;
    error: string | null;
  };
}
