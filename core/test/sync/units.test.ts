import { describe, expect, it } from 'vitest';
import { isWithinBounds, reconcile, toMicroCents } from '../../src/core';
import { buy, dividend, sell, split } from '../support/portfolios';
import { afterSyncs, factsAfter, on, START, stock, type Sync } from './feeds';

describe('the opening of a synced holding in units', () => {
  it('with no history enters at its value, and shows its cost', () => {
    const held = afterSyncs([
      [0, stock(100, 2500, 200_000)],
      [1, stock(100, 2600, 200_000)],
    ]);
    expect(held).toMatchObject({
      flows: [[0, 250_000]],
      gainCents: 10_000,
      valuation: { costCents: 200_000 },
    });
  });

  it('with its whole history needs no guess', () => {
    const held = afterSyncs([[30, stock(100, 2500), buy(on(0), '100', 2000), dividend(on(9), 700)]]);
    expect(held.ledger.movements.map(({ type }) => type)).toEqual(['buy', 'dividend']);
    expect(held.gainCents).toBe(50_700);
  });

  it('with part of its history is solved backwards, through a split', () => {
    // 300 now = (opening - 50) × 2 + 100, so the opening is 150, at the R$ 20 of the first trade.
    const trades = [sell(on(1), '50', 2000), split(on(3), 1, 2), buy(on(5), '100', 1000)];
    const held = afterSyncs([[6, stock(300, 1000), ...trades]]);
    expect(held.flows).toEqual([
      [0, 300_000],
      [1, -100_000],
      [5, 100_000],
    ]);
    expect(held.gainCents).toBe(0);
  });

  it('is nothing where nothing was ever held', () => {
    expect(reconcile(factsAfter([[0, stock(0, 2000), dividend(on(-3), 500)]])!)).toBeNull();
  });
});

describe('units that no transaction explains', () => {
  it("flow at the day's value, so only the price makes a gain", () => {
    const held = afterSyncs([
      [0, stock(100, 2000)],
      [1, stock(150, 2100)],
      [2, stock(30, 2100)],
    ]);
    expect(held.flows).toEqual([
      [0, 200_000],
      [1, 105_000],
      [2, -252_000],
    ]);
    expect(held.gainCents).toBe(10_000);
  });

  it('leave at the last close, and come back as money in', () => {
    const closes = { days: [START + 1], values: [toMicroCents(2200)] };
    const syncs: Sync[] = [
      [0, stock(100, 2000)],
      [1, null],
      [3, stock(100, 3000)],
    ];
    expect(afterSyncs(syncs, closes)).toMatchObject({
      flows: [
        [0, 200_000],
        [1, -220_000],
        [3, 300_000],
      ],
      gainCents: 20_000,
    });
  });

  it('arrive before a sale of more than was held', () => {
    const held = afterSyncs([
      [0, stock(100, 2000)],
      [2, null, sell(on(1), '130', 2000)],
    ]);
    expect(held.flows.slice(1)).toEqual([
      [1, 60_000],
      [1, -260_000],
    ]);
  });

  it('are no gain when they come as a buy at no price', () => {
    const held = afterSyncs([
      [0, stock(100, 2000)],
      [1, stock(200, 2000), buy(on(1), '100', 0)],
    ]);
    expect(held.gainCents).toBe(0);
  });

  it('keep their last price while the feed has no quote', () => {
    const held = afterSyncs([
      [0, stock(100, 2000)],
      [1, stock(100, 0)],
      [2, stock(100, null)],
    ]);
    expect(held.valueCents).toBe(200_000);
  });
});

describe('a trade and its units out of step', () => {
  const bought = buy(on(2), '50', 1900);
  const before = stock(100, 2000);
  const after = stock(150, 2000);
  // prettier-ignore
  const cases: Record<string, Sync[]> = {
    'reported weeks late': [[0, before], [2, after], [30, after, bought]],
    "made after the day's last sync": [[0, before], [2, before], [3, after, bought]],
    'settled two days later': [[0, before], [2, before, bought], [3, before], [4, after]],
    'dated after its units showed': [[0, before], [1, after], [2, after, bought]],
  };
  it.each(Object.entries(cases))('is one flow when %s', (_, syncs) => {
    expect(afterSyncs(syncs).flows).toEqual([
      [0, 200_000],
      [2, 95_000],
    ]);
  });

  it('waits for its date when announced ahead', () => {
    expect(factsAfter([[0, before, dividend(on(5), 900)]])!.transactions).toEqual([]);
  });
});

describe('a split that the feed does not report', () => {
  // prettier-ignore
  const cases: Record<string, [Sync[], number]> = {
    '1 to 2, on a day that rose 1%': [[[0, stock(100, 2000)], [1, stock(200, 1010)]], 2_000],
    '1 to 10, on a day that fell 12%': [[[0, stock(100, 2000)], [1, stock(1000, 176)]], -24_000],
    '2 to 3': [[[0, stock(100, 3000)], [1, stock(150, 2000)]], 0],
    '10 to 1, with the fraction sold off': [[[0, stock(105, 100)], [1, stock(10, 1000)]], 0],
    'with a buy on its day': [[[0, stock(100, 2000)], [1, stock(230, 1000), buy(on(1), '30', 1000)]], 0],
    'credited after the price moved': [[[0, stock(100, 2000)], [1, stock(100, 1000)], [3, stock(200, 1000)]], 0],
    'credited before the price moved': [[[0, stock(100, 2000)], [1, stock(200, 2000)], [2, stock(200, 1000)]], 0],
    'until later': [[[0, stock(100, 2000)], [1, stock(200, 1000)], [9, stock(200, 1000), split(on(1), 1, 2)]], 0],
  };
  it.each(Object.entries(cases))('is one split and no loss: %s', (_, [syncs, gainCents]) => {
    const held = afterSyncs(syncs);
    expect(held.ledger.movements.filter(({ type }) => type === 'split')).toHaveLength(1);
    expect(held.gainCents).toBe(gainCents);
  });

  it('is not imagined where the price alone halves', () => {
    const held = afterSyncs([
      [0, stock(100, 2000)],
      [1, stock(130, 1000)],
    ]);
    expect(held.gainCents).toBe(-100_000);
  });
});

it('tells when a feed adds up to more than the limits', () => {
  const fits = (...syncs: Sync[]) => isWithinBounds(reconcile(factsAfter(syncs)!)!, START);
  const splits = Array.from({ length: 101 }, (_, index) => split(on(-1), 1 + (index % 2), 2 - (index % 2)));
  expect(fits([0, stock(1000, 1e9)])).toBe(true);
  expect(fits([0, stock(1001, 1e9)])).toBe(false);
  expect(fits([0, stock(100, 2000), ...splits])).toBe(false);
});
