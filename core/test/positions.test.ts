import { describe, expect, it } from 'vitest';
import { consolidate, ledgerOf, NO_CLOSES, priceHistoryOf, toDay, valueLedger } from '../src/core';
import {
  buy,
  cdb,
  deposit,
  dividend,
  holdingsOf,
  positionOn,
  sell,
  shares,
  split,
  withdrawal,
} from './support/portfolios';

const TODAY = '2026-03-20';
const position = (entry) => positionOn(TODAY, entry);

describe('a holding in units', () => {
  it('shows its value, gain and share', () =>
    expect(position(shares({ priceCents: 2500 }))).toMatchObject({
      valueCents: 250_000,
      costCents: 200_000,
      gainCents: 50_000,
      share: 1,
      priceAt: TODAY,
      stale: false,
    }));

  it('is re-averaged by a buy, and not by a sell or a dividend', () => {
    const trades = [buy('2026-03-03', '50', 2600), sell('2026-03-04', '120', 9000), dividend(TODAY, 700)];
    // (100 × 20 + 50 × 26) / 150 = 22
    expect(position(shares({ trades }))).toMatchObject({
      quantity: '30',
      avgCostCents: 2200,
      costCents: 66_000,
    });
  });

  it('starts a new average after selling out', () => {
    const trades = [sell('2026-03-04', '100', 2500), buy('2026-03-05', '10', 3000)];
    expect(position(shares({ trades }))).toMatchObject({ avgCostCents: 3000, costCents: 30_000 });
  });

  it('keeps its cost through a split, with the quantity rounded half up', () =>
    expect(position(shares({ trades: [split('2026-03-05', 3, 2)] }))).toMatchObject({
      quantity: '66.66666667',
      avgCostCents: 3000,
      costCents: 200_000,
    }));

  it('goes by its cost when it was held before', () =>
    expect(position(shares({ heldBefore: true, priceCents: 5000 })).gainCents).toBe(300_000));

  it('is closed, and never stale, once sold in full', () =>
    expect(position(shares({ trades: [sell('2026-03-04', '100', 2500)] }))).toMatchObject({
      closed: true,
      stale: false,
      valueCents: 0,
      costCents: 0,
      share: 0,
    }));

  it('is stale on an old price, and needs one where there is none', () => {
    expect(position(shares())).toMatchObject({ priceAt: '2026-03-01', stale: true, needsPrice: false });
    expect(position(shares({ avgCostCents: 0 }))).toMatchObject({
      priceAt: null,
      valueCents: 0,
      needsPrice: true,
    });
  });

  it("prefers the institution's stated cost", () => {
    const [holding] = holdingsOf([shares({ priceCents: 2500 })], TODAY);
    const { positions } = consolidate([{ ...holding, statedCostCents: 150_000 }], new Map(), toDay(TODAY));
    expect(positions[0]).toMatchObject({ avgCostCents: 1500, gainCents: 100_000 });
  });

  it("has a price history in today's units", () => {
    const today = toDay('2026-03-04');
    const ledger = ledgerOf(shares({ trades: [split('2026-03-03', 1, 2)], priceCents: 1100 }), today);
    expect(priceHistoryOf(valueLedger(ledger, NO_CLOSES, today))).toEqual({
      firstDate: '2026-03-02',
      priceCents: [1000, 1000, 1100],
      estimated: [],
    });
  });
});

describe('a holding in amounts', () => {
  it('is one unit, priced at its value, whose cost deposits raise', () =>
    expect(
      position(cdb({ trades: [deposit('2026-03-05', 200_000)], balanceCents: 1_250_000 })),
    ).toMatchObject({
      quantity: '1',
      priceCents: 1_250_000,
      avgCostCents: 1_200_000,
      gainCents: 50_000,
    }));

  it('loses the share of its cost that a withdrawal takes of its value', () =>
    // 3,000 of 12,000 is a quarter.
    expect(position(cdb({ trades: [withdrawal(TODAY, 300_000)], balanceCents: 900_000 })).costCents).toBe(
      750_000,
    ));

  it('keeps its cost when it pays income', () =>
    expect(position(cdb({ trades: [dividend('2026-03-05', 30_000)] }))).toMatchObject({
      valueCents: 970_000,
      costCents: 1_000_000,
    }));

  it('is closed once redeemed in full', () =>
    expect(position(cdb({ trades: [withdrawal(TODAY, 1_100_000)], balanceCents: 0 }))).toMatchObject({
      closed: true,
      costCents: 0,
    }));

  it('shows the largest balance allowed to the cent', () =>
    expect(position(cdb({ investedCents: 999_999_999_997, balanceCents: 999_999_999_999 }))).toMatchObject({
      priceCents: 999_999_999_999,
      avgCostCents: 999_999_999_997,
    }));
});

it('takes a holding saved by a process whose day has already changed', () => {
  const { positions, today } = consolidate(holdingsOf([shares()], TODAY), new Map(), toDay('2026-03-01'));
  expect([today, positions[0].valueCents]).toEqual([toDay('2026-03-02'), 200_000]);
});
