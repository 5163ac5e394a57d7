import {
  type AssetClass,
  type HoldingEntry,
  isAmountEntry,
  isBalanceClass,
  isListedClass,
  type TradeEntry,
  type TradeType,
} from '@consolidation/core';
import type { Control } from 'react-hook-form';
import type { Notation } from '../../utils/notation';

export type KeptIn = 'units' | 'amounts';

export interface TypedTrade {
  type: TradeType;
  date: string;
  quantity: string;
  priceCents: string;
  amountCents: string;
  from: string;
  to: string;
  /** The balance after a withdrawal, if the user gives it. */
  left: string;
}

export interface TypedMark {
  date: string;
  cents: string;
}

/** What differs between the two ways of keeping a holding. The form has one of each, so that switching loses nothing. */
export interface TypedLedger {
  /** The average cost, or the amount invested. */
  cost: string;
  /** Today's price or balance. */
  todays: string;
  marks: TypedMark[];
  trades: TypedTrade[];
}

/** The form's fields as text, exactly as typed. */
export interface TypedHolding extends Record<KeptIn, TypedLedger> {
  assetClass: AssetClass;
  keptIn: KeptIn;
  name: string;
  ticker: string;
  institution: string;
  quantity: string;
  startDate: string;
  heldBefore: boolean;
  notSplitOn: string[];
}

export type HoldingControl = Control<TypedHolding, unknown, HoldingEntry>;

export const blankTrade = (type: TradeType): TypedTrade => ({
  type,
  date: '',
  quantity: '',
  priceCents: '',
  amountCents: '',
  from: '',
  to: '',
  left: '',
});

const blankLedger = (): TypedLedger => ({ cost: '', todays: '', marks: [], trades: [] });

export const blankHolding = (institution = ''): TypedHolding => ({
  assetClass: 'stocks',
  keptIn: 'units',
  name: '',
  ticker: '',
  institution,
  quantity: '',
  startDate: '',
  heldBefore: false,
  notSplitOn: [],
  units: blankLedger(),
  amounts: blankLedger(),
});

export const usualKeeping = (assetClass: AssetClass): KeptIn =>
  isBalanceClass(assetClass) ? 'amounts' : 'units';

export const mayKeepAmounts = (assetClass: AssetClass) => !isListedClass(assetClass);

export function typedHoldingOf(
  entry: HoldingEntry,
  institution: string,
  today: string,
  write: Notation,
): TypedHolding {
  const reais = (cents: number) => write.quantity(write.plainReais(cents));
  const typedTrade = (trade: TradeEntry): TypedTrade => ({
    ...blankTrade(trade.type),
    date: write.date(trade.date),
    ...('quantity' in trade && {
      quantity: write.ungrouped(trade.quantity),
      priceCents: reais(trade.priceCents),
    }),
    ...('amountCents' in trade && { amountCents: reais(trade.amountCents) }),
    ...('from' in trade && { from: String(trade.from), to: String(trade.to) }),
  });
  const inAmounts = isAmountEntry(entry);
  const marks = inAmounts
    ? (entry.balances ?? []).map(({ date, valueCents }) => ({ date, cents: reais(valueCents) }))
    : (entry.prices ?? []).map(({ date, priceCents }) => ({ date, cents: reais(priceCents) }));
  const keptIn = inAmounts ? 'amounts' : 'units';
  return {
    ...blankHolding(institution),
    assetClass: entry.assetClass,
    keptIn,
    name: entry.name,
    ticker: entry.ticker ?? '',
    quantity: inAmounts ? '' : write.ungrouped(entry.quantity),
    startDate: write.date(entry.startDate),
    heldBefore: entry.heldBefore ?? false,
    notSplitOn: entry.notSplitOn ?? [],
    [keptIn]: {
      cost: reais(inAmounts ? entry.investedCents : entry.avgCostCents),
      todays: marks.find(({ date }) => date === today)?.cents ?? '',
      marks: marks
        .filter(({ date }) => date !== today)
        .map(({ date, cents }) => ({ date: write.date(date), cents })),
      trades: (entry.trades ?? []).map(typedTrade),
    },
  };
}
