import type { Day } from '../calendar/days';
import type { MicroCents, Quantity } from '../money/exact';

export interface Flow {
  day: Day;
  /** Positive for money in, negative for money out. */
  cents: number;
}

/** One holding from its first day to today. Arrays are indexed by days since `firstDay`. */
export interface Valuation {
  firstDay: Day;
  values: Float64Array;
  estimated: Uint8Array;
  /** The price per unit in today's units (for amounts, the value), in micro-cents. */
  prices: Float64Array;
  flows: Flow[];
  quantity: Quantity;
  averageCost: MicroCents;
  costCents: number;
  /** The day of the last known price or balance, or null where a price is still needed. */
  pricedOn: Day | null;
}
