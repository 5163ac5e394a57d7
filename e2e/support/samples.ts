import { pension, shares } from '../../server/test/support/entries';
import { daysAgo } from './stage';

export const stock = (changes: object = {}) =>
  shares({ startDate: daysAgo(10), priceCents: undefined, ...changes });

export const deposit = (changes: object = {}) =>
  pension({
    assetClass: 'fixed_income',
    name: 'My CDB',
    institutionFreeText: 'My bank',
    startDate: daysAgo(100),
    ...changes,
  });

/** One line a day, from `first` days ago to `last` days ago. */
const daily = (first: number, last: number, line: (date: string, ago: number) => string) =>
  Array.from({ length: first - last + 1 }, (_, index) => line(daysAgo(first - index), first - index)).join(
    '\n',
  );

export const seriesFile = (valueAt: (ago: number) => number, first = 800, last = 0) =>
  `date,value\n${daily(first, last, (date, ago) => `${date},${valueAt(ago).toFixed(6)}`)}`;

export const closesFile = (priceAt: (ago: number) => number, first = 800, last = 0, ticker = 'ABCD3') =>
  `ticker,date,close\n${daily(first, last, (date, ago) => `${ticker},${date},${priceAt(ago).toFixed(2)}`)}`;

export const CDI = '/admin/benchmarks?code=CDI&name=CDI&kind=rate_pct_day';
export const IBOV = '/admin/benchmarks?code=IBOV&name=Ibovespa&kind=index_level';
export const PRICES = '/admin/prices';
