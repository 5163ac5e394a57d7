import { type Day, lastIndexUpTo } from '../calendar/days';
import { CARRY_DAYS, type SplitMovement } from '../ledger/ledger';
import { divideHalfUp, PRODUCT_PER_CENT, type Quantity } from '../money/exact';
import type { KnownPrices } from './knownPrices';

/** Wider than the rounding error that the float steps below can gather, over a thousand splits too. */
const FLOAT_DOUBT = 1e-12;
const PRODUCT_SCALE = Number(PRODUCT_PER_CENT);

/**
 * A holding's price on every day. Values are worked out in floats, for speed, and again in exact
 * fractions wherever the float is too near half a cent to be sure of its rounding.
 */
export class PriceLine {
  /** In micro-cents per unit of the last day, so that splits leave no step. */
  readonly prices: Float64Array;
  readonly estimated: Uint8Array;
  private readonly known: KnownPrices;
  private readonly splits: SplitMovement[];
  private readonly firstDay: Day;

  constructor(known: KnownPrices, splits: SplitMovement[], firstDay: Day, lastDay: Day) {
    this.known = known;
    this.splits = splits;
    this.firstDay = firstDay;
    this.prices = new Float64Array(lastDay - firstDay + 1);
    this.estimated = new Uint8Array(this.prices.length).fill(1);
    if (known.days.length > 0) this.trace(lastDay);
  }

  /** Writes the value of `quantity` from `from` up to but not including `until`, with no split between them. */
  writeValues(values: Float64Array, quantity: Quantity, from: Day, until: Day): void {
    const units = (Number(quantity) * this.laterSplits(from)) / PRODUCT_SCALE;
    for (let index = from - this.firstDay; index < until - this.firstDay; index++) {
      const value = units * this.prices[index];
      const rounded = Math.floor(value + 0.5);
      const sure = 0.5 - Math.abs(value - rounded) > value * FLOAT_DOUBT;
      values[index] = sure ? rounded : this.exactValue(quantity, this.firstDay + index);
    }
  }

  exactValue(quantity: Quantity, day: Day): number {
    const { days } = this.known;
    if (days.length === 0) return 0;
    const before = lastIndexUpTo(days, day);
    let [numerator, denominator] = this.inUnitsOf(day, Math.max(0, before));
    const gap = before < 0 || before === days.length - 1 ? 0 : days[before + 1] - days[before];
    if (gap > CARRY_DAYS) {
      const [laterNumerator, laterDenominator] = this.inUnitsOf(day, before + 1);
      const elapsed = day - days[before];
      numerator =
        numerator * laterDenominator * BigInt(gap - elapsed) + laterNumerator * denominator * BigInt(elapsed);
      denominator *= laterDenominator * BigInt(gap);
    }
    return Number(divideHalfUp(quantity * numerator, denominator * PRODUCT_PER_CENT));
  }

  private trace(lastDay: Day): void {
    const { days, prices, unitDays } = this.known;
    const adjusted = (index: number) => prices[index] / this.laterSplits(unitDays[index]);
    let price = adjusted(0);
    this.prices.fill(price, 0, Math.max(0, days[0] - this.firstDay));
    for (let index = 0; index < days.length; index++) {
      const isLast = index === days.length - 1;
      const start = days[index];
      const end = isLast ? lastDay + 1 : days[index + 1];
      const nextPrice = isLast ? price : adjusted(index + 1);
      const joined = !isLast && end - start > CARRY_DAYS;
      for (let day = Math.max(start, this.firstDay); day < end; day++) {
        const at = day - this.firstDay;
        this.prices[at] = joined ? (price * (end - day) + nextPrice * (day - start)) / (end - start) : price;
        this.estimated[at] = day - start > (joined ? 0 : CARRY_DAYS) ? 1 : 0;
      }
      price = nextPrice;
    }
  }

  /** How many of the last day's units one unit of `day` has become. */
  private laterSplits(day: Day): number {
    let factor = 1;
    for (let index = this.splits.length - 1; index >= 0 && this.splits[index].day > day; index--) {
      factor *= this.splits[index].to / this.splits[index].from;
    }
    return factor;
  }

  private inUnitsOf(day: Day, index: number): [bigint, bigint] {
    const unitDay = this.known.unitDays[index];
    let numerator = BigInt(this.known.prices[index]);
    let denominator = 1n;
    for (const split of this.splits) {
      if (split.day > unitDay === split.day > day) continue;
      numerator *= BigInt(split.day > unitDay ? split.from : split.to);
      denominator *= BigInt(split.day > unitDay ? split.to : split.from);
    }
    return [numerator, denominator];
  }
}
