import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  BOUNDS,
  entryOf,
  looksHeldBefore,
  PROBLEM_MESSAGES,
  readEntry,
  toDay,
  withTodaysMark,
} from '../src/core';
import { problemsOf } from './support/matchers';
import { buy, cdb, deposit, dividend, sell, shares, split, withdrawal } from './support/portfolios';
import { anyEntry, holdsFor, TODAY } from './support/randomPortfolios';

const DAY = '2026-04-01';
const LATER = '2026-05-04';
const priced = (date) => ({ date, priceCents: 2100 });

describe('an entry in units', () => {
  it.each([
    ['name', 'required', { name: '  ' }],
    ['name', 'invalid', { name: 'a\u0000b' }],
    ['name', 'text_too_long', { name: 'a'.repeat(BOUNDS.textLength + 1) }],
    ['assetClass', 'invalid', { assetClass: 'gold' }],
    ['ticker', 'ticker_invalid', { ticker: 'AB CD' }],
    ['ticker', 'ticker_invalid', { ticker: 'ABCDEFGHIJKLM' }],
    ['institutionFreeText', 'institution_required', { institutionFreeText: ' ' }],
    ['institutionFreeText', 'invalid', { institutionFreeText: 7 }],
    ['quantity', 'must_be_positive', { quantity: '0.0' }],
    ['quantity', 'must_be_positive', { quantity: '-1' }],
    ['quantity', 'not_a_number', { quantity: '1 2' }],
    ['quantity', 'not_a_number', { quantity: '1e3' }],
    ['quantity', 'invalid', { quantity: 100 }],
    ['quantity', 'too_many_decimals', { quantity: '0.000000001' }],
    ['quantity', 'too_large', { quantity: '1000000000' }],
    ['quantity', 'too_large', { quantity: '100000', priceCents: BOUNDS.priceCents }],
    ['avgCostCents', 'must_not_be_negative', { avgCostCents: -1 }],
    ['avgCostCents', 'too_large', { avgCostCents: Infinity }],
    ['avgCostCents', 'invalid', { avgCostCents: '2000' }],
    ['priceCents', 'too_many_decimals', { priceCents: 1.0000001 }],
    ['startDate', 'not_a_date', { startDate: '2026-02-30' }],
    ['startDate', 'date_in_future', { startDate: '2026-07-01' }],
    ['startDate', 'date_too_early', { startDate: '1989-12-31' }],
    ['', 'unknown_field', { colour: 'red' }],
    ['prices[1].date', 'date_repeated', { prices: [priced(DAY), priced(DAY)] }],
    ['prices[0].date', 'date_before_start', { prices: [priced('2026-03-01')] }],
    ['trades[0].date', 'date_in_future', { trades: [dividend('2026-07-01', 1)] }],
    ['trades[0].type', 'invalid', { trades: [deposit(DAY, 1)] }],
    ['trades[0].priceCents', 'must_be_positive', { trades: [buy(DAY, '1', 0)] }],
    ['trades[0].amountCents', 'too_many_decimals', { trades: [dividend(DAY, 1.5)] }],
    ['trades[0].to', 'split_invalid', { trades: [split(DAY, 2, 2)] }],
    ['trades[0].from', 'split_invalid', { trades: [split(DAY, 0, 2)] }],
    ['trades[0].to', 'split_invalid', { quantity: '0.00000001', trades: [split(DAY, 10, 1)] }],
    ['trades', 'too_many_items', { trades: Array(BOUNDS.tradesPerHolding + 1).fill(null) }],
    ['trades[0].quantity', 'sell_exceeds_held', { trades: [sell(DAY, '100.00000001', 1)] }],
    ['trades[1].quantity', 'sell_exceeds_held', { trades: [buy(LATER, '50', 1), sell(DAY, '150', 1)] }],
    ['trades[0].quantity', 'sell_exceeds_held', { trades: [sell(LATER, '60', 1), sell(DAY, '60', 1)] }],
  ])('is refused at "%s" as %s (%#)', (field, code, changes) =>
    expect(problemsOf(shares(changes))).toEqual({ [field]: code }),
  );

  it('words an oversell as the specification does', () =>
    expect(PROBLEM_MESSAGES.sell_exceeds_held).toBe('Sell exceeds quantity held'));

  it("may sell what the same day's split and buy bring, in whatever order they were entered", () =>
    expect(
      problemsOf(shares({ trades: [sell(DAY, '250', 0), buy(DAY, '50', 1), split(DAY, 1, 2)] })),
    ).toEqual({}));

  it('has its texts tidied', () => {
    const given = shares({ name: ' Abcd   ON ', ticker: ' abcd3 ', institutionFreeText: ' xp ' });
    expect(readEntry(given, toDay(DAY)).entry).toMatchObject({
      name: 'Abcd ON',
      ticker: 'ABCD3',
      institutionFreeText: 'xp',
    });
  });

  it("returns today's price among the dated ones, in place of an earlier one for today", () => {
    const { ledger } = readEntry(
      withTodaysMark(shares({ prices: [priced(LATER), priced(DAY)] }), 1.5),
      toDay(LATER),
    );
    expect(entryOf({}, ledger).prices).toEqual([priced(DAY), { date: LATER, priceCents: 1.5 }]);
  });

  it('looks held before where its cost is over 20% from the price', () =>
    expect([799, 800, 1200, 1201].map((cost) => looksHeldBefore(cost, 1000))).toEqual([
      true,
      false,
      false,
      true,
    ]));
});

describe('an entry in amounts', () => {
  const overdrawn = [withdrawal(DAY, 1_100_000)];

  it.each([
    ['assetClass', 'units_required', { assetClass: 'reit' }],
    ['investedCents', 'too_large', { investedCents: BOUNDS.amountCents + 1 }],
    ['investedCents', 'too_large', { trades: [deposit(DAY, BOUNDS.amountCents)] }],
    ['balanceCents', 'must_not_be_negative', { balanceCents: -1 }],
    ['trades[0].type', 'invalid', { trades: [buy(DAY, '1', 1)] }],
    ['trades[0].amountCents', 'balance_needed', { trades: overdrawn }],
    [
      'trades[0].amountCents',
      'balance_needed',
      { trades: overdrawn, balances: [{ date: '2026-03-31', valueCents: 1_099_999 }] },
    ],
  ])('is refused at "%s" as %s (%#)', (field, code, changes) =>
    expect(problemsOf(cdb(changes))).toEqual({ [field]: code }),
  );

  it('may withdraw more than its capital, given a balance on or after that day', () => {
    expect(problemsOf(cdb({ trades: overdrawn, balances: [{ date: DAY, valueCents: 0 }] }))).toEqual({});
    expect(problemsOf(withTodaysMark(cdb({ trades: overdrawn }), 0))).toEqual({});
  });
});

describe('any JSON', () => {
  const expectKnownCodes = (input) =>
    expect(Object.keys(PROBLEM_MESSAGES)).toEqual(
      expect.arrayContaining(Object.values(problemsOf(input, TODAY))),
    );

  it('as the entry is refused, and never crashes', () =>
    holdsFor([fc.jsonValue()], (input) => expect(problemsOf(input)).not.toEqual({})));

  it('in any one field is taken or refused, and never crashes', () =>
    holdsFor([anyEntry, fc.jsonValue({ maxDepth: 2 })], (entry, value) => {
      for (const field of [...Object.keys(entry), 'institutionId', 'notSplitOn', 'version'])
        expectKnownCodes({ ...entry, [field]: value });
      const [trade = {}] = entry.trades;
      for (const field of Object.keys(trade))
        expectKnownCodes({ ...entry, trades: [{ ...trade, [field]: value }] });
    }));
});
