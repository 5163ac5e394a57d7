import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  BOUNDS,
  type DatedSeries,
  type Day,
  type MicroCents,
  MICROS_PER_CENT,
  TICKER_PATTERN,
  tidyTicker,
} from '@consolidation/core';
import { FILE_BOUNDS } from './fileBounds';
import { FileFault, quoted } from './FileFault';
import { PointList } from './PointList';

export interface ClosesContent {
  /** In micro-cents. */
  byTicker: Map<string, DatedSeries>;
  skippedRows: number;
}

export const MICROS_PER_REAL = 100 * MICROS_PER_CENT;
const TICKERS_PER_TURN = 100;

export const canBeClose = (close: MicroCents) => close >= 1 && close <= BOUNDS.priceCents * MICROS_PER_CENT;

/** Gathers a price file's closes, whatever its format. */
export class ClosesByTicker {
  private readonly lists = new Map<string, PointList>();
  private count = 0;

  add(ticker: string, day: Day, close: MicroCents, line: number): void {
    if (!canBeClose(close)) throw new FileFault(`${close / MICROS_PER_REAL} cannot be a closing price`, line);
    if (++this.count > FILE_BOUNDS.closes) {
      throw new FileFault(`a file can have at most ${FILE_BOUNDS.closes} closes`, line);
    }
    (this.lists.get(ticker) ?? this.firstSight(ticker, line)).add(day, close, line);
  }

  async content(skippedRows: number): Promise<ClosesContent> {
    const byTicker = new Map<string, DatedSeries>();
    for (const [ticker, list] of this.lists) {
      byTicker.set(ticker, list.inOrder(ticker));
      if (byTicker.size % TICKERS_PER_TURN === 0) await nextTurn();
    }
    return { byTicker, skippedRows };
  }

  private firstSight(text: string, line: number): PointList {
    const ticker = tidyTicker(text);
    if (!TICKER_PATTERN.test(ticker)) {
      const cause = `${quoted(text)} is not a ticker, which has up to 12 letters, digits or dots`;
      throw new FileFault(ticker ? cause : 'the ticker is missing', line);
    }
    if (!this.lists.has(ticker)) {
      if (this.lists.size === FILE_BOUNDS.tickers) {
        throw new FileFault(`a file can have at most ${FILE_BOUNDS.tickers} tickers`, line);
      }
      this.lists.set(ticker, new PointList());
    }
    return this.lists.get(ticker) as PointList;
  }
}
