import { describe, expect, it } from 'vitest';
import { outcomeOf, periodsOf, snapshotsOf } from '../src/core';
import cases from './cases/returns.json';
import { referencePortfolio } from './support/decimalReference';
import { near } from './support/matchers';
import { historyFrom, portfolioOn, WHOLE_HISTORY } from './support/portfolios';
import { describeOnRealFiles, realCloses, sharedText } from './support/realFiles';

describe.each(cases)('$name', ({ today, holdings, closes, sinceStart, snapshots }) => {
  const expected = snapshots.map((row) => ({ ...row, dailyReturn: near(row.dailyReturn) }));
  const listed = (rows) => rows.filter(({ date }) => snapshots.some((row) => row.date === date));

  it('in the core', () => {
    const { total } = portfolioOn(today, holdings, closes);
    expect(outcomeOf(total, WHOLE_HISTORY)).toMatchObject({ ...sinceStart, return: near(sinceStart.return) });
    expect(listed(snapshotsOf(total, WHOLE_HISTORY))).toEqual(expected);
  });

  it('in the decimal reference', () => {
    expect(listed(referencePortfolio(holdings, closes, today).total)).toEqual(expected);
  });
});

describe("the Portfolio Performance manual's results", () => {
  it.each([
    ['25.58', [16026, 26457, 42682], [0, 8400, 6700]],
    ['14.80', [16026, 23943, 28749, 28347, 33900, 22400, 19006], [0, 8300, 0, -3000, 0, -10700, 0]],
  ])('%s%%', (percent, values, flows) => {
    const history = historyFrom('2026-03-01', [[17794, 17794], ...values.map((v, day) => [v, flows[day]])]);
    const outcome = outcomeOf(history, { from: history.firstDay, to: Infinity });
    expect((outcome.return * 100).toFixed(2)).toBe(percent);
  });
});

describeOnRealFiles('a portfolio on real closes', () => {
  it('gives the right figures for every year', () => {
    const { holdings, years } = JSON.parse(sharedText('cases/real-portfolio.json'));
    const periods = periodsOf(portfolioOn('2026-01-15', holdings, realCloses()).total);
    for (const [year, figures] of Object.entries(years)) {
      expect(periods.find(({ period }) => period === year)).toMatchObject({
        ...figures,
        return: near(figures.return),
      });
    }
  });
});
