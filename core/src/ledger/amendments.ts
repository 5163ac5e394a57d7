import { type HoldingEntry, isAmountEntry } from '../api/entry';
import type { SuspectedSplit } from '../api/replies';
import { beforeSplit, fromMicroCents, quantityText, toMicroCents, toQuantity } from '../money/exact';

const HELD_BEFORE_GAP = 0.2;

/** A cost far from the day's price was most likely paid on some earlier day. */
export const looksHeldBefore = (costCents: number, priceCents: number) =>
  Math.abs(costCents - priceCents) > priceCents * HELD_BEFORE_GAP;

export const withTodaysMark = (entry: HoldingEntry, cents: number): HoldingEntry =>
  isAmountEntry(entry) ? { ...entry, balanceCents: cents } : { ...entry, priceCents: cents };

/** Whether the opening quantity was typed in the units from before or after the split, or there was none. */
export type SplitAnswer = 'before' | 'after' | 'none';

export function withSplitAnswer(
  entry: HoldingEntry,
  split: SuspectedSplit,
  answer: SplitAnswer,
): HoldingEntry {
  if (answer === 'none' || isAmountEntry(entry))
    return { ...entry, notSplitOn: [...(entry.notSplitOn ?? []), split.date] };
  const recorded = { ...entry, trades: [...(entry.trades ?? []), { type: 'split' as const, ...split }] };
  if (answer === 'before') return recorded;
  return {
    ...recorded,
    quantity: quantityText(beforeSplit(toQuantity(entry.quantity), split)),
    avgCostCents: fromMicroCents((toMicroCents(entry.avgCostCents) * split.to) / split.from),
  };
}
