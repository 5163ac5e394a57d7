import type { AssetClass } from '../ledger/ledger';
import type { SplitRatio } from '../money/exact';

export type TradeEntry = { date: string } & (
  | { type: 'buy' | 'sell'; quantity: string; priceCents: number }
  | { type: 'deposit' | 'withdrawal' | 'dividend' | 'jcp'; amountCents: number }
  | ({ type: 'split' } & SplitRatio)
);

export interface EntryDetails {
  assetClass: AssetClass;
  name: string;
  ticker?: string | null;
  institutionId?: string | null;
  institutionFreeText?: string | null;
  /** Dates on which the closes jump and the user said that it was no split. */
  notSplitOn?: string[];
}

interface EntryHistory {
  startDate: string;
  heldBefore?: boolean;
  trades?: TradeEntry[];
  /** On a `PUT`, the version that was read. */
  version?: number;
}

export interface UnitEntry extends EntryDetails, EntryHistory {
  quantity: string;
  avgCostCents: number;
  priceCents?: number | null;
  prices?: { date: string; priceCents: number }[];
}

export interface AmountEntry extends EntryDetails, EntryHistory {
  investedCents: number;
  balanceCents?: number | null;
  balances?: { date: string; valueCents: number }[];
}

/** A manual holding as the form and the API write it. */
export type HoldingEntry = UnitEntry | AmountEntry;

export const isAmountEntry = (entry: HoldingEntry): entry is AmountEntry => 'investedCents' in entry;
