import { describe, expect, it } from 'vitest';
import {
  figuresOf,
  namedSpan,
  outcomeOf,
  periodsOf,
  portfolioCurve,
  snapshotsOf,
  summaryOf,
  toDay,
  toIso,
} from '../src/core';
import { near } from './support/matchers';
import { cdb, historyFrom, portfolioOn, shares, spanOf, WHOLE_HISTORY } from './support/portfolios';

describe('ranges', () => {
  const today = '2026-03-31';
  const portfolio = portfolioOn(today, [
    cdb({ startDate: '2024-06-10', balanceCents: 1_200_000 }),
    shares({ priceCents: 3000, institutionFreeText: 'Ágora' }),
    shares({ priceCents: 3000, institutionFreeText: ' agora ' }),
  ]);
  const summary = (range, scope = {}) => summaryOf(portfolio, namedSpan(range, toDay(today)), scope);

  it.each([
    ['1M', '2026-02-28'],
    ['YTD', '2025-12-31'],
    ['12M', '2025-03-31'],
    ['24M', '2024-06-09'],
    ['ALL', '2024-06-09'],
  ])('%s starts on %s', (range, from) => expect(summary(range)).toMatchObject({ from, to: today }));

  it.each([{ assetClass: 'stocks' }, { institution: 'agora' }])('%o goes by its own first day', (scope) =>
    expect(summary('12M', scope)).toMatchObject({
      from: '2026-03-01',
      valueCents: 600_000,
      gainCents: 200_000,
      return: near(0.5),
    }),
  );

  it('lists the parts largest first, with one row for every spelling of an institution', () =>
    expect(summary('ALL').byInstitution).toMatchObject([
      { key: 'bank', valueCents: 1_200_000, share: near(2 / 3), return: near(0.2) },
      { key: 'agora', valueCents: 600_000, share: near(1 / 3), return: near(0.5) },
    ]));

  it('gives zeros for a scope, a portfolio or a span with nothing in it', () => {
    const nothing = { valueCents: 0, netFlowCents: 0, gainCents: 0, return: 0 };
    expect(summary('ALL', { assetClass: 'crypto' })).toMatchObject(nothing);
    expect(summaryOf(portfolioOn(today, []), WHOLE_HISTORY, {})).toMatchObject({ ...nothing, byClass: [] });
    expect(summaryOf(portfolio, spanOf('2020-01-01', '2021-01-01'), {})).toMatchObject(nothing);
  });

  it('includes both ends in a list of snapshots, and no day after today', () =>
    expect(snapshotsOf(portfolio.total, spanOf('2026-03-30', '2026-05-01')).map(({ date }) => date)).toEqual([
      '2026-03-30',
      '2026-03-31',
    ]));

  it('works after a total loss', () => {
    const history = historyFrom('2026-03-01', [[1000, 1000], [0], [500, 500], [550]]);
    expect(outcomeOf(history, WHOLE_HISTORY).return).toBe(-1);
    expect(outcomeOf(history, spanOf('2026-03-02', '2026-03-04')).return).toEqual(near(0.1));
  });
});

describe('periods', () => {
  const periods = (startDate, today) => periodsOf(portfolioOn(today, [cdb({ startDate })]).total);

  it('lists this month, the 24 before it and every year', () => {
    const names = periods('2021-12-31', '2026-03-10').map(({ period }) => period);
    expect([names[0], ...names.slice(24)]).toEqual(
      '2026-03 2024-03 2026 2025 2024 2023 2022 2021'.split(' '),
    );
  });

  it('lists none before the first transaction, and calls the current ones partial on their last day', () =>
    expect(periods('2025-11-01', '2025-12-31').map(({ period, partial }) => [period, partial])).toEqual([
      ['2025-12', true],
      ['2025-11', false],
      ['2025', true],
    ]));

  it("starts a month from the month before's last day", () => {
    const [march] = periodsOf(
      historyFrom('2026-02-28', [
        [1000, 1000],
        [1100, 50],
      ]),
    );
    expect(march).toMatchObject({ startValueCents: 1000, netFlowCents: 50, gainCents: 50 });
    expect(march.return).toEqual(near(50 / 1050));
  });

  it('lists nothing without holdings', () =>
    expect(periodsOf(portfolioOn('2026-03-10', []).total)).toEqual([]));
});

describe("a range's figures", () => {
  /** 1,000 is put in on 31 December 2023, and then has each value from its date on. */
  function figures(values, to, closedBy = to) {
    const span = spanOf('2023-12-31', to);
    let value = 1000;
    const rows = Array.from({ length: span.to - span.from }, (_, index) => [
      (value = values[toIso(span.from + 1 + index)] ?? value),
    ]);
    const curve = portfolioCurve(historyFrom('2023-12-31', [[1000, 1000], ...rows]), span);
    return figuresOf(curve, span.to, toDay(closedBy));
  }

  it('has a yearly rate only from 365 days on', () => {
    expect(figures({ '2024-05-01': 1210 }, '2024-12-29').yearlyRate).toBeNull();
    expect(figures({ '2024-05-01': 1210 }, '2024-12-30').yearlyRate).toEqual(near(0.21));
    expect(figures({ '2024-05-01': 1210 }, '2025-12-30').yearlyRate).toEqual(near(0.1));
  });

  it('measures the worst fall from an earlier peak, the start included', () => {
    const values = { '2024-01-05': 900, '2024-01-10': 2000, '2024-01-15': 1500, '2024-01-20': 3000 };
    expect(figures(values, '2024-01-08').worstFall).toEqual(near(0.1));
    expect(figures(values, '2024-01-31').worstFall).toEqual(near(0.25));
  });

  it('picks the best and worst among whole, closed months', () => {
    const values = { '2024-01-31': 1100, '2024-02-01': 880, '2024-03-05': 2000 };
    const months = {
      bestMonth: { lastDay: toDay('2024-01-31'), return: near(0.1) },
      worstMonth: { lastDay: toDay('2024-02-29'), return: near(-0.2) },
    };
    expect(figures(values, '2024-03-30')).toMatchObject(months);
    expect(figures(values, '2024-03-31', '2024-03-30')).toMatchObject(months);
    expect(figures(values, '2024-01-30')).toMatchObject({ bestMonth: null, worstMonth: null });
  });

  it('reads a loss of more than was at work as losing everything', () => {
    // 1,000 more goes in on the day that all is lost, so the guard alone would give -2,000 / 1,000.
    const rows = [[1000, 1000], [0, 1000], ...Array.from({ length: 400 }, () => [0])];
    const span = spanOf('2024-01-01', '2025-01-31');
    const curve = portfolioCurve(historyFrom('2024-01-01', rows), span);
    expect(curve.daily[1]).toBe(-1);
    expect(figuresOf(curve, span.to, span.to)).toMatchObject({ yearlyRate: -1, worstFall: 1 });
  });
});
