import { describe, expect, it } from 'vitest';
import { buy, deposit, withdrawal } from '../support/portfolios';
import { afterSyncs, factsAfter, on, plan, type Sync } from './feeds';

describe('the opening of a synced holding in amounts', () => {
  it("with no history enters at the feed's value, and shows its cost", () => {
    const held = afterSyncs([
      [0, plan(1_234_567, { costCents: 1_000_000 })],
      [1, plan(1_235_001)],
    ]);
    expect(held).toMatchObject({
      valueCents: 1_235_001,
      gainCents: 434,
      valuation: { costCents: 1_000_000 },
    });
  });

  it('takes the rest as gain only when the history is said to be complete', () => {
    const gainIf = (historyComplete: boolean) =>
      afterSyncs([[90, plan(1_100_000, { historyComplete }), deposit(on(0), 1_000_000)]]).gainCents;
    expect([gainIf(true), gainIf(false)]).toEqual([100_000, 0]);
  });

  it('counts a buy as a deposit', () => {
    const held = afterSyncs([[9, plan(101_000, { historyComplete: true }), buy(on(0), '2', 50_000)]]);
    expect(held).toMatchObject({ flows: [[0, 100_000]], gainCents: 1_000 });
  });
});

describe('money in amounts that no transaction explains', () => {
  it('is a flow where the quantity changed', () => {
    // A unit goes from R$ 10.00 to R$ 10.10, and 500 more arrive at that price.
    const held = afterSyncs([
      [0, plan(1_000_000, { quantity: '1000' })],
      [1, plan(1_515_000, { quantity: '1500' })],
    ]);
    expect(held).toMatchObject({ gainCents: 10_000, flows: [expect.anything(), [1, 505_000]] });
  });

  it('is a flow beside a smaller deposit that was reported', () => {
    const held = afterSyncs([
      [0, plan(1_000_000, { quantity: '1000' })],
      [1, plan(1_510_000, { quantity: '1510' }), deposit(on(1), 10_000)],
    ]);
    expect(held.gainCents).toBe(0);
  });

  it('is not imagined where the units were only redenominated', () => {
    const held = afterSyncs([
      [0, plan(1_000_000, { quantity: '10' })],
      [1, plan(1_000_400, { quantity: '1000' })],
    ]);
    expect(held.gainCents).toBe(400);
  });

  it('goes out when the holding leaves the feed, and in when it returns', () => {
    const left: Sync[] = [
      [0, plan(1_000_000)],
      [1, plan(1_000_400)],
      [2, null],
    ];
    expect(afterSyncs(left)).toMatchObject({ valueCents: 0, gainCents: 400 });
    expect(afterSyncs([...left, [20, plan(1_009_000)]]).flows.slice(1)).toEqual([
      [2, -1_000_400],
      [20, 1_009_000],
    ]);
  });

  it('goes out beside a withdrawal of only a part', () => {
    const held = afterSyncs([
      [0, plan(1_000_000)],
      [1, null, withdrawal(on(1), 10_000)],
    ]);
    expect(held.gainCents).toBe(0);
  });
});

describe('a movement and its balance out of step', () => {
  const topUp = deposit(on(2), 100_000);
  // prettier-ignore
  const cases: Record<string, Sync[]> = {
    'reported late': [[0, plan(1_000_000, { quantity: '10' })], [2, plan(1_100_000, { quantity: '11' })],
      [20, plan(1_100_000, { quantity: '11' }), topUp]],
    "made after the day's last sync": [[0, plan(1_000_000)], [2, plan(1_000_000)], [3, plan(1_100_000), topUp]],
    'made on the day of linking': [[2, plan(1_000_000)], [3, plan(1_100_000), topUp]],
    'turned into units days later': [[0, plan(1_000_000, { quantity: '10' })],
      [2, plan(1_000_000, { quantity: '10' }), topUp], [5, plan(1_100_000, { quantity: '11' })]],
  };
  it.each(Object.entries(cases))('is one deposit and no gain on any day when %s', (_, syncs) => {
    const held = afterSyncs(syncs);
    expect(held.flows).toEqual([
      [syncs[0][0], 1_000_000],
      [2, 100_000],
    ]);
    expect([...held.valuation.values]).toEqual(
      [...held.valuation.values].map((_, index) => (syncs[0][0] + index < 2 ? 1_000_000 : 1_100_000)),
    );
  });

  it.each([1, 2])('lets a redemption dated day %i replace the guess, with its last interest', (day) => {
    const held = afterSyncs([
      [0, plan(1_000_000)],
      [1, null],
      [3, null, withdrawal(on(day), 1_000_450)],
    ]);
    expect(held).toMatchObject({ gainCents: 450, flows: [expect.anything(), [day, -1_000_450]] });
  });
});

it('keeps one observation a day, and one for a long absence', () => {
  const facts = factsAfter([
    [0, plan(100)],
    [0, plan(101)],
    [1, null],
    [2, null],
    [3, null],
  ]);
  expect(facts!.observations.map(({ valueCents }) => valueCents)).toEqual([101, 0]);
});
