import type { Position, PriceHistory } from '../api/replies';
import { type Day, toIso } from '../calendar/days';
import { isStale } from '../calendar/tradingDays';
import { fromMicroCents, MICROS_PER_CENT, quantityText } from '../money/exact';
import { suspectedSplit } from '../prices/splitSuspicion';
import { flaggedRuns } from '../returns/history';
import { valueAmounts } from './amounts';
import type { AssetClass, DatedSeries, Ledger } from './ledger';
import { valueUnits } from './units';
import type { Valuation } from './valuation';

export interface Holding {
  id: string;
  version: number;
  name: string;
  ticker: string | null;
  assetClass: AssetClass;
  /** The institution's name as it is shown. */
  institution: string;
  connectionId: string | null;
  ledger: Ledger;
  /** Days on which the closes jump and the user said that it was no split. */
  notSplitOn: Day[];
  /** The cost that an institution reports, which knows of purchases older than its feed. */
  statedCostCents: number | null;
}

/** Trims and joins up the spaces of a typed name. */
export const tidyName = (name: string) => name.trim().replace(/\s+/g, ' ');

/** The same for every spelling of a name that differs only in case, accents or spaces. */
export const nameKey = (name: string) =>
  tidyName(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

export const valueLedger = (ledger: Ledger, closes: DatedSeries, today: Day): Valuation =>
  ledger.keptIn === 'units' ? valueUnits(ledger, closes, today) : valueAmounts(ledger, today);

export function positionOf(
  holding: Holding,
  valuation: Valuation,
  closes: DatedSeries,
  today: Day,
): Omit<Position, 'share'> {
  const { id, version, name, ticker, assetClass, institution, connectionId, ledger } = holding;
  const { quantity, pricedOn, values, prices } = valuation;
  const valueCents = values[values.length - 1];
  const closed = ledger.keptIn === 'units' ? quantity === 0n : valueCents === 0;
  const stated = closed ? null : holding.statedCostCents;
  const costCents = stated ?? valuation.costCents;
  const split = connectionId ? null : suspectedSplit(ledger, valuation, closes, holding.notSplitOn);
  const units = quantityText(quantity);
  return {
    id,
    version,
    name,
    ticker,
    assetClass,
    institution,
    institutionKey: nameKey(institution),
    connectionId,
    keptIn: ledger.keptIn,
    startDate: toIso(valuation.firstDay),
    quantity: units,
    avgCostCents: fromMicroCents(
      stated === null ? valuation.averageCost : (stated * MICROS_PER_CENT) / Number(units),
    ),
    priceCents: fromMicroCents(prices[prices.length - 1]),
    priceAt: pricedOn === null ? null : toIso(pricedOn),
    valueCents,
    costCents,
    gainCents: valueCents - costCents,
    closed,
    stale: !closed && pricedOn !== null && isStale(pricedOn, today),
    needsPrice: !closed && pricedOn === null,
    suspectedSplit: split && { date: toIso(split.day), from: split.from, to: split.to },
  };
}

export const priceHistoryOf = ({ firstDay, prices, estimated }: Valuation): PriceHistory => ({
  firstDate: toIso(firstDay),
  priceCents: Array.from(prices, fromMicroCents),
  estimated: flaggedRuns(estimated),
});
