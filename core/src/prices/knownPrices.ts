import { type Day, lastIndexUpTo } from '../calendar/days';
import { CARRY_DAYS, type DatedSeries, isUnitMovement, type Mark, type Movement } from '../ledger/ledger';
import type { MicroCents } from '../money/exact';

export interface KnownPrices {
  days: Day[];
  prices: MicroCents[];
  /** The day whose units each price is in. It differs from `days` for a trade, known the day before. */
  unitDays: Day[];
}

interface OwnPrice {
  day: Day;
  price: MicroCents;
  unitDay: Day;
  beatsClose: boolean;
}

function ownPrices(ordered: Movement[], marks: Mark[], closes: DatedSeries, today: Day): OwnPrice[] {
  const byDay = new Map<Day, OwnPrice>();
  for (const trade of ordered) {
    if (!isUnitMovement(trade) || trade.transfer || trade.price === 0) continue;
    const previous = lastIndexUpTo(closes.days, trade.day - 1);
    const quotedLately = previous >= 0 && trade.day - closes.days[previous] <= CARRY_DAYS + 1;
    const day = quotedLately ? trade.day : trade.day - 1;
    byDay.set(day, { day, price: trade.price, unitDay: trade.day, beatsClose: false });
  }
  for (const { day, value } of marks) {
    if (day <= today) byDay.set(day, { day, price: value, unitDay: day, beatsClose: true });
  }
  return [...byDay.values()].sort((a, b) => a.day - b.day);
}

/** Typed prices, closes and trade prices as one ascending list, the first of those winning on each day. */
export function knownPrices(
  ordered: Movement[],
  marks: Mark[],
  closes: DatedSeries,
  today: Day,
): KnownPrices {
  const known: KnownPrices = { days: [], prices: [], unitDays: [] };
  const add = (day: Day, price: MicroCents, unitDay: Day) => {
    known.days.push(day);
    known.prices.push(price);
    known.unitDays.push(unitDay);
  };

  const lastClose = lastIndexUpTo(closes.days, today);
  let next = Math.max(0, lastIndexUpTo(closes.days, ordered[0].day));
  const addClosesBefore = (day: Day) => {
    for (; next <= lastClose && closes.days[next] < day; next++) {
      add(closes.days[next], closes.values[next], closes.days[next]);
    }
  };

  for (const own of ownPrices(ordered, marks, closes, today)) {
    addClosesBefore(own.day);
    if (next <= lastClose && closes.days[next] === own.day) {
      if (!own.beatsClose) continue;
      next++;
    }
    add(own.day, own.price, own.unitDay);
  }
  addClosesBefore(today + 1);

  const opening = ordered.find(isUnitMovement);
  if (known.days.length === 0 && opening && opening.price > 0)
    add(opening.day - 1, opening.price, opening.day);
  return known;
}
