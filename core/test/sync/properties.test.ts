import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  type FeedHolding,
  heldAfter,
  inEffectOrder,
  ONE_UNIT,
  reconcile,
  type TradeEntry,
} from '../../src/core';
import { buy, deposit, dividend, sell, split, withdrawal } from '../support/portfolios';
import { afterSyncs, factsAfter, on, plan, stock, type Sync } from './feeds';

const SEEDED = { seed: 20_260_302, numRuns: 2_000 };

const price = fc.integer({ min: 1, max: 100_000 });
const units = fc.integer({ min: 1, max: 1_000 });
const unitsOrNone = fc.oneof({ weight: 4, arbitrary: units }, { weight: 1, arbitrary: fc.constant(0) });
const gap = fc.integer({ min: 0, max: 12 });

function expectNoGainOnAnyDay(syncs: Sync[]): void {
  const { values, flows, firstDay } = afterSyncs(syncs).valuation;
  const paidIn = (upTo: number) => flows.reduce((sum, { day, cents }) => sum + (day <= upTo ? cents : 0), 0);
  expect([...values]).toEqual([...values].map((_, index) => paidIn(firstDay + index)));
}

it('at a steady price, units give no gain on any day, whatever the feed reports or leaves out', () => {
  const trades = fc.array(fc.tuple(fc.constantFrom(buy, sell), gap, units), { maxLength: 3 });
  const steps = fc.array(fc.tuple(gap, unitsOrNone, trades), { maxLength: 12 });
  fc.assert(
    fc.property(price, units, trades, steps, (cents, opening, history, later) => {
      let day = 0;
      const syncs = [[0, opening, history] as const, ...later].map(([wait, held, made]): Sync => {
        day += wait;
        const reported = made.map(([trade, ago, quantity]) => trade(on(day - ago), String(quantity), cents));
        return [day, held ? stock(held, cents) : null, ...reported];
      });
      // A holding that is gone by the end of its first day may never have been held.
      fc.pre(reconcile(factsAfter(syncs)!) !== null);
      expectNoGainOnAnyDay(syncs);
    }),
    SEEDED,
  );
});

it('at a steady price, amounts give no gain on any day, whichever movements the feed leaves out', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 12 }), unitsOrNone, fc.boolean()), {
    maxLength: 12,
  });
  fc.assert(
    fc.property(price, units, steps, (cents, opening, later) => {
      const listed = (held: number) => (held ? plan(held * cents, { quantity: String(held) }) : null);
      const syncs: Sync[] = [[0, listed(opening)]];
      let [day, before] = [0, opening];
      for (const [wait, held, isReported] of later) {
        day += wait;
        const movement = (held > before ? deposit : withdrawal)(on(day), Math.abs(held - before) * cents);
        syncs.push([day, listed(held), ...(isReported && held !== before ? [movement] : [])]);
        before = held;
      }
      expectNoGainOnAnyDay(syncs);
    }),
    SEEDED,
  );
});

it("any feed at all gives a sound ledger that ends at the feed's own figures", () => {
  const factor = fc.integer({ min: 1, max: 10 });
  const trade = fc.oneof(
    fc.tuple(fc.constantFrom(buy, sell), units, price).map(([made, quantity, cents]) => {
      return (date: string): TradeEntry => made(date, String(quantity), cents);
    }),
    fc.tuple(fc.constantFrom(deposit, withdrawal, dividend), price).map(
      ([made, cents]) =>
        (date: string) =>
          made(date, cents),
    ),
    fc.tuple(factor, factor).map(
      ([from, to]) =>
        (date: string) =>
          split(date, from, to),
    ),
  );
  const step = fc.tuple(gap, unitsOrNone, price, fc.array(fc.tuple(gap, trade), { maxLength: 4 }));
  const steps = fc.array(step, { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(steps, fc.boolean(), fc.boolean(), (given, inUnits, historyComplete) => {
      const listed = (held: number, cents: number): FeedHolding =>
        inUnits ? stock(held, cents) : plan(held * cents, { quantity: String(held), historyComplete });
      let day = 0;
      const syncs = given.map(([wait, held, cents, made]): Sync => {
        day += wait;
        return [day, listed(held, cents), ...made.map(([ago, dated]) => dated(on(day - ago)))];
      });
      const [, held, cents] = given.at(-1)!;
      if (!reconcile(factsAfter(syncs)!)) return void expect(held).toBe(0);

      const { ledger, valueCents, valuation } = afterSyncs(syncs);
      const [opening] = ledger.movements;
      expect(valueCents).toBe(held * cents);
      expect(opening.type).toBe(inUnits ? 'buy' : 'deposit');
      expect([...ledger.movements, ...ledger.marks].filter((each) => each.day < opening.day)).toEqual([]);
      expect([...valuation.values].filter((value) => !(value >= 0))).toEqual([]);
      let running = 0n;
      for (const movement of inEffectOrder(ledger.movements))
        expect((running = heldAfter(running, movement))).toBeGreaterThanOrEqual(0n);
      expect(running).toBe(inUnits ? BigInt(held) * ONE_UNIT : 0n);
    }),
    SEEDED,
  );
});
