import Big from 'big.js';
import fc from 'fast-check';
import { toDay, toIso } from '../../src/core';
import { problemsOf } from './matchers';

// The days cross a year's end and a leap day.
const FIRST_DAY = toDay('2023-12-01');
const DAYS = 110;
export const TODAY = toIso(FIRST_DAY + DAYS);
export const dateAt = (offset) => toIso(FIRST_DAY + offset);

const integer = (min, max) => fc.integer({ min, max });
const decimal = (min, max, decimals) => integer(min, max).map((each) => Big(each).div(10 ** decimals));
const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });

// Halves of a unit at odd prices land on half a cent, where rounding is at its most fragile.
const quantity = fc
  .oneof(
    decimal(1, 500, 0),
    decimal(1, 999, 1),
    decimal(1, 2e9, 8),
    decimal(1, 9, 0).map((n) => n.div(2)),
  )
  .map((each) => each.toFixed());
const price = fc.oneof(integer(1, 20_000), decimal(1, 2e9, 6).map(Number), integer(1, 9));
const priceOrZero = fc.oneof({ weight: 7, arbitrary: price }, { weight: 1, arbitrary: fc.constant(0) });
const amount = fc.oneof(integer(1, 5_000_000), integer(1, 50));

// Dates bunch up near the start as well, so that trades share days and gaps straddle the 7-day limit.
const dateFrom = (start) =>
  fc.oneof(integer(start, DAYS), integer(start, Math.min(DAYS, start + 10))).map(dateAt);
const oneADay = (item) => fc.uniqueArray(item, { maxLength: 5, selector: ({ date }) => date });
const cashTrade = (date, ...types) =>
  fc.record({ type: fc.constantFrom(...types), date, amountCents: amount });

const details = (start) => ({
  name: fc.constant('Asset'),
  institutionFreeText: fc.constantFrom('XP', ' xp ', 'Bank', 'Insurer'),
  startDate: fc.constant(dateAt(start)),
  heldBefore: maybe(fc.boolean()),
});

function unitEntry(start) {
  const date = dateFrom(start);
  const trade = fc.oneof(
    fc.record({ type: fc.constant('buy'), date, quantity, priceCents: price }),
    fc.record({ type: fc.constant('sell'), date, quantity, priceCents: priceOrZero }),
    fc.record({ type: fc.constant('split'), date, from: integer(1, 11), to: integer(1, 11) }),
    cashTrade(date, 'dividend', 'jcp'),
  );
  return fc
    .record({
      ...details(start),
      assetClass: fc.constantFrom('stocks', 'reit', 'crypto'),
      ticker: fc.constantFrom('DAILY3', 'PATCHY3', 'NONE3', null),
      quantity,
      avgCostCents: priceOrZero,
      priceCents: maybe(priceOrZero),
      prices: maybe(oneADay(fc.record({ date, priceCents: priceOrZero }))),
      trades: fc.array(trade, { maxLength: 8 }),
      soldOut: maybe(fc.record({ date, priceCents: priceOrZero })),
    })
    .map(({ soldOut, ...entry }) => {
      if (soldOut) entry.trades.unshift({ type: 'sell', quantity: entry.quantity, ...soldOut });
      return entry;
    });
}

function amountEntry(start) {
  const date = dateFrom(start);
  const amountOrZero = fc.oneof(amount, amount, fc.constant(0));
  return fc.record({
    ...details(start),
    assetClass: fc.constantFrom('fixed_income', 'pension', 'crypto'),
    investedCents: amountOrZero,
    balanceCents: maybe(amountOrZero),
    balances: maybe(oneADay(fc.record({ date, valueCents: amountOrZero }))),
    trades: fc.array(cashTrade(date, 'deposit', 'withdrawal', 'dividend', 'jcp'), { maxLength: 8 }),
  });
}

function withoutRefusedTrades(entry) {
  const refused = /^trades\[(\d+)\]/.exec(Object.keys(problemsOf(entry, TODAY))[0] ?? '');
  if (!refused) return entry;
  return withoutRefusedTrades({ ...entry, trades: entry.trades.toSpliced(Number(refused[1]), 1) });
}

const valid = (entryFrom) =>
  integer(0, DAYS)
    .chain(entryFrom)
    .map(withoutRefusedTrades)
    .filter((entry) => Object.keys(problemsOf(entry, TODAY)).length === 0);

export const anyUnitEntry = valid(unitEntry);
export const anyEntry = fc.oneof(anyUnitEntry, anyUnitEntry, valid(amountEntry));

// Closes may begin before any holding and run past today.
const closesOf = (ticker, gap) =>
  fc
    .tuple(integer(-25, 40), fc.array(fc.tuple(gap, price), { maxLength: 70, size: 'max' }))
    .map(([offset, steps]) => steps.map(([days, cents]) => [ticker, dateAt((offset += days)), cents]));

export const anyPortfolio = fc.record({
  entries: fc.array(anyEntry, { minLength: 1, maxLength: 5 }),
  closes: fc
    .tuple(closesOf('DAILY3', integer(1, 3)), closesOf('PATCHY3', integer(1, 14)))
    .map((series) => series.flat()),
});

export const anyDate = integer(-5, DAYS + 5).map(dateAt);

/** `PROPERTY_SEED` and `PROPERTY_RUNS` explore further. */
export const holdsFor = (arbitraries, check) =>
  fc.assert(
    fc.property(...arbitraries, (...values) => void check(...values)),
    {
      seed: Number(process.env.PROPERTY_SEED ?? 20260302),
      numRuns: Number(process.env.PROPERTY_RUNS ?? 200),
    },
  );
