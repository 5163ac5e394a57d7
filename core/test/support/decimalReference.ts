// The return rules written the slow, obvious way: one day at a time, in decimals. It shares no code with
// the core, which the property tests and the benchmark both measure against it.
import Big from 'big.js';
import type { AmountEntry, HoldingEntry, TradeEntry, UnitEntry } from '../../src/core';

/** Ticker, date and cents, oldest first within a ticker. */
export type CloseRow = [string, string, number];

interface HoldingDay {
  value: Big;
  moneyIn: Big;
  moneyOut: Big;
  estimated: boolean;
}

interface HoldingDays {
  start: number;
  days: HoldingDay[];
  cost: Big;
}

const DAY_MS = 86_400_000;
const ZERO = Big(0);
const ONE = Big(1);
const dayNumber = (date: string) => Date.parse(date) / DAY_MS;
const atLeastZero = (amount: Big) => (amount.lt(0) ? ZERO : amount);
const sum = (amounts: Big[]) => amounts.reduce((total, amount) => total.plus(amount), ZERO);

/** A division that is rounded once, half up, to the given decimals. */
function dividing(decimals: number) {
  const Rounded = Big();
  Rounded.DP = decimals;
  return (numerator: Big, denominator: Big | number) => Big(Rounded(numerator).div(denominator));
}
const toCents = dividing(0);
const toUnits = dividing(8);

function byDay<Item extends { date: string }>(items: Item[]): Map<number, Item[]> {
  const days = new Map<number, Item[]>();
  for (const item of items) days.set(dayNumber(item.date), [...(days.get(dayNumber(item.date)) ?? []), item]);
  return days;
}

function inOrder(trades: TradeEntry[]): TradeEntry[] {
  const rank = ({ type }: TradeEntry) => (['split', 'buy', 'sell'].indexOf(type) + 4) % 4;
  return [...trades].sort((a, b) => a.date.localeCompare(b.date) || rank(a) - rank(b));
}

/** `cents` is the price of one unit as units were on `unitsOf`. */
interface KnownPrice {
  day: number;
  cents: Big;
  unitsOf: number;
}

function knownPrices(entry: UnitEntry, trades: TradeEntry[], closes: CloseRow[], today: number) {
  const known = new Map<number, KnownPrice>();
  const set = (day: number, cents: number, unitsOf = day) => {
    if (day <= today) known.set(day, { day, cents: Big(cents), unitsOf });
  };
  const closeDays = new Set(closes.map(([, date]) => dayNumber(date)));
  for (const trade of trades) {
    if (!('priceCents' in trade) || trade.priceCents === 0) continue;
    const day = dayNumber(trade.date);
    const quoted = [1, 2, 3, 4, 5, 6, 7, 8].some((back) => closeDays.has(day - back));
    set(quoted ? day : day - 1, trade.priceCents, day);
  }
  for (const [, date, cents] of closes) set(dayNumber(date), cents);
  for (const { date, priceCents } of entry.prices ?? []) set(dayNumber(date), priceCents);
  if (typeof entry.priceCents === 'number') set(today, entry.priceCents);
  const start = dayNumber(entry.startDate);
  if (known.size === 0 && entry.avgCostCents > 0) set(start - 1, entry.avgCostCents, start);
  return [...known.values()].sort((a, b) => a.day - b.day);
}

function unitDays(entry: UnitEntry, closes: CloseRow[], today: number): HoldingDays {
  const { startDate: date, quantity, avgCostCents: priceCents } = entry;
  const opening: TradeEntry = { type: 'buy', date, quantity, priceCents };
  const heldBefore = entry.heldBefore || priceCents === 0;
  const trades = inOrder([opening, ...(entry.trades ?? [])]);
  const priced = trades.filter((trade) => trade !== opening || !heldBefore);
  const known = knownPrices(entry, priced, closes, today);
  const splits = trades.flatMap((trade) => (trade.type === 'split' ? [trade] : []));

  function asFraction({ cents, unitsOf }: KnownPrice, day: number): [Big, Big] {
    let [top, bottom] = [cents, ONE];
    for (const { date, from, to } of splits) {
      const splitDay = dayNumber(date);
      if (unitsOf < splitDay && splitDay <= day) [top, bottom] = [top.times(from), bottom.times(to)];
      if (day < splitDay && splitDay <= unitsOf) [top, bottom] = [top.times(to), bottom.times(from)];
    }
    return [top, bottom];
  }

  let next = 0;
  function worth(units: Big, day: number): { value: Big; estimated: boolean } {
    while (next < known.length && known[next].day <= day) next++;
    const [earlier, later] = [known[next - 1], known[next]];
    if (!earlier && !later) return { value: ZERO, estimated: true };
    const [top, bottom] = asFraction(earlier ?? later, day);
    if (!earlier || !later || later.day - earlier.day <= 7) {
      return { value: toCents(units.times(top), bottom), estimated: !earlier || day - earlier.day > 7 };
    }
    const [laterTop, laterBottom] = asFraction(later, day);
    const blend = top
      .times(laterBottom)
      .times(later.day - day)
      .plus(laterTop.times(bottom).times(day - earlier.day));
    const value = toCents(units.times(blend), bottom.times(laterBottom).times(later.day - earlier.day));
    return { value, estimated: day > earlier.day };
  }

  const start = dayNumber(date);
  const tradesOn = byDay(trades);
  const days: HoldingDay[] = [];
  let [held, cost] = [ZERO, ZERO];
  for (let day = start; day <= today; day++) {
    let [moneyIn, moneyOut] = [ZERO, ZERO];
    for (const trade of tradesOn.get(day) ?? []) {
      if (trade.type === 'split') held = toUnits(held.times(trade.to), trade.from);
      else if ('amountCents' in trade) moneyOut = moneyOut.plus(trade.amountCents);
      else {
        const amount = Big(trade.quantity).times(trade.priceCents);
        if (trade.type === 'buy') {
          const paid = trade === opening && heldBefore ? worth(Big(quantity), day).value : amount.round();
          [moneyIn, cost, held] = [moneyIn.plus(paid), cost.plus(amount), held.plus(trade.quantity)];
        } else {
          const left = held.minus(trade.quantity);
          [moneyOut, cost, held] = [moneyOut.plus(amount.round()), cost.times(left).div(held), left];
        }
      }
    }
    days.push({ ...worth(held, day), moneyIn, moneyOut });
  }
  return { start, days, cost };
}

function amountDays(entry: AmountEntry, today: number): HoldingDays {
  const start = dayNumber(entry.startDate);
  const balances = new Map((entry.balances ?? []).map((each) => [dayNumber(each.date), each.valueCents]));
  if (typeof entry.balanceCents === 'number') balances.set(today, entry.balanceCents);
  const tradesOn = byDay(entry.trades ?? []);
  const moved = (day: number, ...types: string[]) =>
    sum(
      (tradesOn.get(day) ?? []).map((trade) =>
        types.includes(trade.type) && 'amountCents' in trade ? Big(trade.amountCents) : ZERO,
      ),
    );
  const days: HoldingDay[] = [];
  for (let day = start; day <= today; day++) {
    const moneyOut = moved(day, 'withdrawal', 'dividend', 'jcp');
    days.push({ value: ZERO, moneyIn: moved(day, 'deposit'), moneyOut, estimated: false });
  }

  const net = ({ moneyIn, moneyOut }: HoldingDay) => moneyIn.minus(moneyOut);
  const balanceDays = [...balances].sort(([a], [b]) => a - b);
  let opening = Big(entry.investedCents);
  if ((entry.heldBefore || entry.investedCents === 0) && balanceDays.length > 0) {
    const [day, balance] = balanceDays[0];
    opening = atLeastZero(Big(balance).minus(sum(days.slice(0, day - start + 1).map(net))));
  }
  days[0].moneyIn = days[0].moneyIn.plus(opening);

  let [lastDay, capital] = [start - 1, ZERO];
  for (const [day, balance] of balanceDays) {
    const stretch = days.slice(lastDay + 1 - start, day + 1 - start);
    const capitals = stretch.map((each) => (capital = capital.plus(net(each))));
    const gain = Big(balance).minus(capital);
    const allWeights = sum(capitals.map(atLeastZero));
    let weights = ZERO;
    stretch.forEach((each, index) => {
      weights = weights.plus(atLeastZero(capitals[index]));
      const isLast = index === stretch.length - 1;
      const value = allWeights.eq(0)
        ? capitals[index].plus(isLast ? gain : 0)
        : toCents(capitals[index].times(allWeights).plus(gain.times(weights)), allWeights);
      each.value = atLeastZero(value);
      each.estimated = !isLast && stretch.length > 7;
    });
    [lastDay, capital] = [day, Big(balance)];
  }
  days.slice(lastDay + 1 - start).forEach((each, index) => {
    capital = capital.plus(net(each));
    each.value = atLeastZero(capital);
    each.estimated = index >= 7;
  });

  let cost = Big(entry.investedCents);
  days.forEach(({ value, moneyOut }, index) => {
    cost = cost.plus(moved(start + index, 'deposit'));
    const withdrawn = moved(start + index, 'withdrawal');
    if (withdrawn.gt(0)) cost = cost.minus(cost.times(withdrawn).div(value.plus(moneyOut)));
  });
  return { start, days, cost };
}

function snapshots(holdings: HoldingDays[], today: number) {
  const rows = [];
  let previous = ZERO;
  for (let day = Math.min(...holdings.map(({ start }) => start)); day <= today; day++) {
    const parts = holdings.flatMap(({ start, days }) => (day < start ? [] : [days[day - start]]));
    const value = sum(parts.map((part) => part.value));
    const moneyIn = sum(parts.map((part) => part.moneyIn));
    const flow = moneyIn.minus(sum(parts.map((part) => part.moneyOut)));
    const estimatedValue = sum(parts.filter((part) => part.estimated).map((part) => part.value));
    const base = previous.plus(flow);
    const atWork = previous.gt(moneyIn) ? previous : moneyIn;
    const divisor = base.times(2).lt(atWork) || value.eq(0) ? atWork : base;
    rows.push({
      date: new Date(day * DAY_MS).toISOString().slice(0, 10),
      valueCents: value.toNumber(),
      netFlowCents: flow.toNumber(),
      dailyReturn: base.lte(0) ? 0 : Math.max(-1, value.minus(base).div(divisor).toNumber()),
      estimated: estimatedValue.times(2).gt(value),
    });
    previous = value;
  }
  return rows;
}

export function referencePortfolio(entries: HoldingEntry[], closes: CloseRow[], todayDate: string) {
  const today = dayNumber(todayDate);
  const closesOf = new Map(entries.map(({ ticker }) => [ticker, [] as CloseRow[]]));
  for (const row of closes) closesOf.get(row[0])?.push(row);
  const holdings = entries.map((entry) =>
    'investedCents' in entry
      ? amountDays(entry, today)
      : unitDays(entry, closesOf.get(entry.ticker) ?? [], today),
  );
  const groupedBy = (keyOf: (entry: HoldingEntry) => string) =>
    new Map(
      [...new Set(entries.map(keyOf))].map((key) => [
        key,
        snapshots(
          holdings.filter((_, index) => keyOf(entries[index]) === key),
          today,
        ),
      ]),
    );
  return {
    total: snapshots(holdings, today),
    byClass: groupedBy((entry) => entry.assetClass),
    byInstitution: groupedBy((entry) => String(entry.institutionFreeText).trim().toLowerCase()),
    costs: holdings.map(({ cost }) => cost.toNumber()),
  };
}
