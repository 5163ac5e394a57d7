import {
  type DatedSeries,
  factsAfterAbsence,
  factsAfterListing,
  type FeedHolding,
  type HoldingFacts,
  NO_CLOSES,
  reconcile,
  toDay,
  toIso,
  type TradeEntry,
  valueLedger,
} from '../../src/core';

export const START = toDay('2026-03-02');

/** The date that is so many days from `START`. */
export const on = (day: number) => toIso(START + day);

export const stock = (quantity: number, priceCents: number | null, costCents?: number): FeedHolding => ({
  id: 'held',
  name: 'Abcd ON',
  assetClass: 'stocks',
  quantity: String(quantity),
  priceCents,
  costCents,
});

export const plan = (valueCents: number, details: Partial<FeedHolding> = {}): FeedHolding => ({
  id: 'held',
  name: 'PGBL',
  assetClass: 'pension',
  valueCents,
  ...details,
});

/** A sync: its day, the holding or null where a complete feed lacks it, and transactions that are new to it. */
export type Sync = [day: number, listed: FeedHolding | null, ...transactions: TradeEntry[]];

export function factsAfter(syncs: Sync[]): HoldingFacts | undefined {
  let facts: HoldingFacts | undefined;
  syncs.forEach(([day, listed, ...trades], sync) => {
    const reported = trades.map((trade, index) => ({ ...trade, id: `${sync}-${index}`, holdingId: 'held' }));
    facts = listed
      ? factsAfterListing(facts, listed, reported, START + day)
      : facts && factsAfterAbsence(facts, reported, START + day);
  });
  return facts;
}

/** The holding as it stands on the day of the last sync. Flows are `[day, cents]`. */
export function afterSyncs(syncs: Sync[], closes: DatedSeries = NO_CLOSES) {
  const ledger = reconcile(factsAfter(syncs)!)!;
  const valuation = valueLedger(ledger, closes, START + syncs.at(-1)![0]);
  const valueCents = valuation.values.at(-1)!;
  return {
    ledger,
    valuation,
    valueCents,
    flows: valuation.flows.map(({ day, cents }) => [day - START, cents]),
    gainCents: valuation.flows.reduce((left, { cents }) => left - cents, valueCents),
  };
}
