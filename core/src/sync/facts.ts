import type { TradeEntry } from '../api/entry';
import { type Day, toDay } from '../calendar/days';
import { isBalanceClass } from '../ledger/ledger';
import {
  centsOf,
  divideHalfUp,
  type MicroCents,
  PRODUCT_PER_CENT,
  type Quantity,
  toMicroCents,
  toQuantity,
} from '../money/exact';
import type { FeedHolding, FeedTransaction } from './feed';

/** What the feed said of a holding on one day. A quantity of 0 means that it was gone. */
export interface Observation {
  day: Day;
  quantity: string;
  /** 0 where the feed had no quote. */
  price: MicroCents;
  valueCents: number;
  costCents: number | null;
}

/**
 * All that a feed has ever said of one holding, as plain JSON. Nothing here is inferred: the ledger is worked
 * out again from it on each sync, so a transaction that comes late takes the place of a guess.
 */
export interface HoldingFacts {
  keptIn: 'units' | 'amounts';
  historyComplete: boolean;
  transactions: (TradeEntry & { id: string })[];
  /** Oldest first, one a day, and never empty. */
  observations: Observation[];
}

export const isGone = ({ quantity }: Observation) => toQuantity(quantity) === 0n;

export const pricePerUnit = (cents: number, quantity: Quantity): MicroCents =>
  Number(divideHalfUp(BigInt(cents) * PRODUCT_PER_CENT, quantity));

const goneOn = (day: Day): Observation => ({ day, quantity: '0', price: 0, valueCents: 0, costCents: null });

/** Has both a price and a value, so that a holding keeps its past if the institution changes its class. */
function observationOf(holding: FeedHolding, day: Day): Observation {
  const { quantity = '0', priceCents, valueCents = 0, costCents = null } = holding;
  if (!isBalanceClass(holding.assetClass)) {
    const price = toMicroCents(priceCents ?? 0);
    return { day, quantity, price, valueCents: centsOf(toQuantity(quantity), price), costCents };
  }
  if (valueCents === 0) return goneOn(day);
  const units = toQuantity(quantity) > 0n ? quantity : '1';
  return { day, quantity: units, price: pricePerUnit(valueCents, toQuantity(units)), valueCents, costCents };
}

/** Copies only the protocol's own fields. */
function keptOf(reported: FeedTransaction): HoldingFacts['transactions'][number] {
  const { id, date } = reported;
  switch (reported.type) {
    case 'buy':
    case 'sell':
      return { id, date, type: reported.type, quantity: reported.quantity, priceCents: reported.priceCents };
    case 'split':
      return { id, date, type: reported.type, from: reported.from, to: reported.to };
    default:
      return { id, date, type: reported.type, amountCents: reported.amountCents };
  }
}

/** Feeds show a window of time, so a transaction that is no longer listed stays. One dated ahead waits. */
function merged(known: HoldingFacts['transactions'], reported: FeedTransaction[], today: Day) {
  const due = reported.filter(({ date }) => toDay(date) <= today).map(keptOf);
  return [...new Map([...known, ...due].map((each) => [each.id, each])).values()];
}

function withObservation(facts: HoldingFacts, observation: Observation): HoldingFacts {
  const last = facts.observations.at(-1);
  const isNews =
    !last ||
    !isGone(last) ||
    !isGone(observation) ||
    facts.transactions.some(({ date }) => toDay(date) > last.day);
  if (!isNews) return facts;
  const earlier = facts.observations.filter(({ day }) => day < observation.day);
  return { ...facts, observations: [...earlier, observation] };
}

/** The facts once the feed has listed the holding today, with the transactions that it gave for it. */
export function factsAfterListing(
  known: HoldingFacts | undefined,
  holding: FeedHolding,
  reported: FeedTransaction[],
  today: Day,
): HoldingFacts {
  return withObservation(
    {
      keptIn: isBalanceClass(holding.assetClass) ? 'amounts' : 'units',
      historyComplete: Boolean(known?.historyComplete || holding.historyComplete),
      transactions: merged(known?.transactions ?? [], reported, today),
      observations: known?.observations ?? [],
    },
    observationOf(holding, today),
  );
}

/** The facts once a complete feed has left the holding out. */
export const factsAfterAbsence = (known: HoldingFacts, reported: FeedTransaction[], today: Day) =>
  withObservation({ ...known, transactions: merged(known.transactions, reported, today) }, goneOn(today));
