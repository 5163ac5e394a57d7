import { describe, expect, it } from 'vitest';
import { outcomeOf, splitBehind, toDay, toIso, withSplitAnswer } from '../src/core';
import { near } from './support/matchers';
import { portfolioOn, positionOn, sell, shares, spanOf, split } from './support/portfolios';
import { describeOnRealFiles, realCloses } from './support/realFiles';

const YEAR_2023 = spanOf('2022-12-31', '2023-12-31');
const SPLIT = { date: '2024-04-16', from: 1, to: 2 };

describe('a jump between two closes', () => {
  it.each([
    [5646, 2799, { from: 1, to: 2 }],
    [10_000, 1040, { from: 1, to: 10 }],
    [130, 1270, { from: 10, to: 1 }],
    [3000, 2010, { from: 2, to: 3 }],
    [2283, 1605, null],
    [1000, 1500, null],
  ])('from %i to %i reads as %o', (earlier, later, ratio) =>
    expect(splitBehind(earlier, later)).toEqual(ratio),
  );
});

describe('200 shares that split in 2024, typed in the units of today', () => {
  const today = '2024-06-28';
  const start = toDay('2023-01-02');
  // R$ 33 on the first day and R$ 55 after it, halved by the split.
  const closes = Array.from({ length: toDay(today) - start + 1 }, (_, index) => {
    const date = toIso(start + index);
    return ['ABCD3', date, index === 0 ? 3300 : date < SPLIT.date ? 5500 : 2750];
  });
  const typed = shares({ quantity: '200', avgCostCents: 1650, startDate: '2023-01-02' });
  const suspicion = (entry) => positionOn(today, entry, closes).suspectedSplit;
  const returnOf = (entry, span) => outcomeOf(portfolioOn(today, [entry], closes).total, span).return;

  it('would show +233% for 2023, so the split is asked about', () => {
    expect(returnOf(typed, YEAR_2023)).toEqual(near(7 / 3));
    expect(suspicion(typed)).toEqual(SPLIT);
  });

  it('are rescaled when the quantity is from after the split', () => {
    const answered = withSplitAnswer(typed, SPLIT, 'after');
    expect(answered).toMatchObject({ quantity: '100', avgCostCents: 3300 });
    expect(returnOf(answered, YEAR_2023)).toEqual(near(2 / 3));
    expect(returnOf(answered, spanOf('2023-12-31', today))).toBe(0);
    expect(positionOn(today, answered, closes)).toMatchObject({
      quantity: '200',
      costCents: 330_000,
      suspectedSplit: null,
    });
  });

  it('are doubled when it is from before', () =>
    expect(positionOn(today, withSplitAnswer(typed, SPLIT, 'before'), closes)).toMatchObject({
      quantity: '400',
      suspectedSplit: null,
    }));

  it('are left alone, and not asked about again, when there was no split', () =>
    expect(positionOn(today, withSplitAnswer(typed, SPLIT, 'none'), closes)).toMatchObject({
      quantity: '200',
      suspectedSplit: null,
    }));

  it.each([
    ['bought on the day of the split', { startDate: SPLIT.date }],
    ['sold before it', { trades: [sell('2024-01-10', '200', 5500)] }],
    ['recorded with the split a day off', { trades: [split('2024-04-15', 1, 2)] }],
  ])('raise no question when %s', (_, changes) => expect(suspicion({ ...typed, ...changes })).toBeNull());

  it('raise no question across a long gap in the closes', () =>
    expect(positionOn(today, typed, [closes[1], closes.at(-1)]).suspectedSplit).toBeNull());
});

describeOnRealFiles('splits in real closes', () => {
  const today = '2025-12-30';

  it.each([
    ['WEGE3', { ...SPLIT, date: '2021-04-28' }],
    ['BBAS3', SPLIT],
    ['PETR4', null],
    ['VALE3', null],
  ])('%s, held through March 2020, has %o and no other', (ticker, found) => {
    const entry = shares({ ticker, startDate: '2020-01-02' });
    expect(positionOn(today, entry, realCloses()).suspectedSplit).toEqual(found);
    const answered = found ? withSplitAnswer(entry, found, 'before') : entry;
    expect(positionOn(today, answered, realCloses()).suspectedSplit).toBeNull();
  });

  it("200 BBAS3 in today's shares follow the share's own rise in 2023", () => {
    const closes = realCloses().filter(([ticker]) => ticker === 'BBAS3');
    const closeOn = (date) => closes.find((row) => row[1] === date)[2];
    const bought = closeOn('2023-01-02');
    const typed = shares({
      ticker: 'BBAS3',
      quantity: '200',
      avgCostCents: bought / 2,
      startDate: '2023-01-02',
    });
    const { total } = portfolioOn(today, [withSplitAnswer(typed, SPLIT, 'after')], closes);
    expect(outcomeOf(total, YEAR_2023).return).toEqual(near(closeOn('2023-12-28') / bought - 1));
  });
});
