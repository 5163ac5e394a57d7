import type { Day } from '../calendar/days';
import type { MicroCents, Quantity, SplitRatio } from '../money/exact';

export const ASSET_CLASSES = [
  'fixed_income',
  'treasury',
  'funds',
  'stocks',
  'etf',
  'reit',
  'pension',
  'crypto',
  'other',
] as const;
export type AssetClass = (typeof ASSET_CLASSES)[number];

/** Exchange-traded classes: always kept in units, and listed in the stock statement. */
export const isListedClass = (assetClass: AssetClass) =>
  assetClass === 'stocks' || assetClass === 'etf' || assetClass === 'reit';

/** Classes known by a balance rather than by a price per unit. */
export const isBalanceClass = (assetClass: AssetClass) =>
  assetClass === 'fixed_income' || assetClass === 'pension';

export const UNIT_TRADE_TYPES = ['buy', 'sell', 'dividend', 'jcp', 'split'] as const;
export const AMOUNT_TRADE_TYPES = ['deposit', 'withdrawal', 'dividend', 'jcp'] as const;
export type TradeType = (typeof UNIT_TRADE_TYPES)[number] | (typeof AMOUNT_TRADE_TYPES)[number];

export interface UnitMovement {
  type: 'buy' | 'sell';
  day: Day;
  quantity: Quantity;
  price: MicroCents;
  /** Units that arrived or left with no trade behind them. They flow at the day's value, and `price` is only their cost. */
  transfer?: boolean;
}

export interface CashMovement {
  type: 'deposit' | 'withdrawal' | 'dividend' | 'jcp';
  day: Day;
  amountCents: number;
  /** On the opening deposit: the money was there before, and `amountCents` is only its cost. */
  transfer?: boolean;
}

export interface SplitMovement extends SplitRatio {
  type: 'split';
  day: Day;
}

export type Movement = UnitMovement | CashMovement | SplitMovement;

/** What a user or a feed said for one day: a price in micro-cents, or for amounts a balance in cents. */
export interface Mark {
  day: Day;
  value: number;
}

export interface Ledger {
  keptIn: 'units' | 'amounts';
  /** In the order entered. The first opens the holding, and none is dated before it. */
  movements: Movement[];
  /** Oldest first, one a day. */
  marks: Mark[];
}

/** Values by day, oldest first: a ticker's closes in micro-cents, or a benchmark's points. */
export interface DatedSeries {
  days: ArrayLike<Day>;
  values: ArrayLike<number>;
}

export const NO_CLOSES: DatedSeries = { days: [], values: [] };

/** Known prices further apart than this are joined by an estimate. */
export const CARRY_DAYS = 7;

export const isUnitMovement = (movement: Movement): movement is UnitMovement =>
  movement.type === 'buy' || movement.type === 'sell';

const PLACE_IN_DAY: Record<TradeType, number> = {
  split: 0,
  buy: 1,
  deposit: 1,
  sell: 2,
  withdrawal: 2,
  dividend: 3,
  jcp: 3,
};

/** The order in which movements take effect. The sort is stable, so ties stay as entered. */
export const inEffectOrder = <T extends { day: Day; type: TradeType }>(movements: readonly T[]): T[] =>
  [...movements].sort((a, b) => a.day - b.day || PLACE_IN_DAY[a.type] - PLACE_IN_DAY[b.type]);
