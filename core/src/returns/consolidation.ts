import type { Position } from '../api/replies';
import type { Day } from '../calendar/days';
import { type Holding, nameKey, positionOf, valueLedger } from '../ledger/holding';
import { type AssetClass, type DatedSeries, NO_CLOSES } from '../ledger/ledger';
import type { Valuation } from '../ledger/valuation';
import { emptyHistory, type History, lastDayOf, valueOn } from './history';

/** Everything that is derived from one investor's ledgers. Plain data, so that it can be stored as it is. */
export interface Consolidation {
  today: Day;
  positions: Position[];
  /** Without holdings, this has no days. */
  total: History;
  byClass: Map<AssetClass, History>;
  byInstitution: Map<string, History>;
}

/** At most one of the two; neither means the whole portfolio. `institution` is a key. */
export interface Scope {
  assetClass?: AssetClass;
  institution?: string;
}

export const isInScope = (item: { assetClass: AssetClass; institutionKey: string }, scope: Scope) =>
  (!scope.assetClass || item.assetClass === scope.assetClass) &&
  (!scope.institution || item.institutionKey === scope.institution);

class HistorySum {
  private readonly history: History;
  private readonly estimatedCents: Float64Array;

  constructor(members: Holding[], today: Day) {
    const firstDay = Math.min(today + 1, ...members.map(({ ledger }) => ledger.movements[0].day));
    this.history = emptyHistory(firstDay, today - firstDay + 1);
    this.estimatedCents = new Float64Array(this.history.values.length);
  }

  add({ firstDay, values, estimated, flows }: Valuation): void {
    const { history, estimatedCents } = this;
    const sums = history.values;
    const offset = firstDay - history.firstDay;
    for (let index = 0; index < values.length; index++) {
      sums[offset + index] += values[index];
      if (estimated[index] === 1) estimatedCents[offset + index] += values[index];
    }
    for (const { day, cents } of flows) {
      (cents > 0 ? history.moneyIn : history.moneyOut)[day - history.firstDay] += Math.abs(cents);
    }
  }

  finish(): History {
    const { values, estimated } = this.history;
    for (let index = 0; index < values.length; index++) {
      estimated[index] = this.estimatedCents[index] * 2 > values[index] ? 1 : 0;
    }
    return this.history;
  }
}

function sumsBy<Key>(
  holdings: Holding[],
  keyOf: (holding: Holding) => Key,
  today: Day,
): Map<Key, HistorySum> {
  const groups = new Map<Key, Holding[]>();
  for (const holding of holdings) {
    const key = keyOf(holding);
    if (!groups.get(key)?.push(holding)) groups.set(key, [holding]);
  }
  return new Map([...groups].map(([key, members]) => [key, new HistorySum(members, today)]));
}

const finished = <Key>(sums: Map<Key, HistorySum>) =>
  new Map([...sums].map(([key, sum]) => [key, sum.finish()]));

export function consolidate(
  holdings: Holding[],
  closesByTicker: ReadonlyMap<string, DatedSeries>,
  clockDay: Day,
): Consolidation {
  // Another process, whose clock has passed midnight, may already have saved a holding for tomorrow.
  const today = Math.max(clockDay, ...holdings.map(({ ledger }) => ledger.movements[0].day));
  const whole = new HistorySum(holdings, today);
  const classes = sumsBy(holdings, (holding) => holding.assetClass, today);
  const institutions = sumsBy(holdings, (holding) => nameKey(holding.institution), today);

  const positions = holdings.map((holding) => {
    const closes = closesByTicker.get(holding.ticker ?? '') ?? NO_CLOSES;
    const valuation = valueLedger(holding.ledger, closes, today);
    const position = positionOf(holding, valuation, closes, today);
    whole.add(valuation);
    classes.get(position.assetClass)?.add(valuation);
    institutions.get(position.institutionKey)?.add(valuation);
    return position;
  });

  const total = whole.finish();
  const totalCents = valueOn(total, lastDayOf(total));
  return {
    today,
    positions: positions.map((position) => ({
      ...position,
      share: shareOf(position.valueCents, totalCents),
    })),
    total,
    byClass: finished(classes),
    byInstitution: finished(institutions),
  };
}

export const shareOf = (partCents: number, wholeCents: number) =>
  wholeCents > 0 ? partCents / wholeCents : 0;

/** A scope with no holdings has a history with no days. */
export function historyOf(
  { total, byClass, byInstitution, today }: Consolidation,
  { assetClass, institution }: Scope,
): History {
  if (!assetClass && !institution) return total;
  const history = assetClass ? byClass.get(assetClass) : byInstitution.get(nameKey(institution ?? ''));
  return history ?? emptyHistory(today + 1, 0);
}
