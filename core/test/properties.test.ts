import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  compactHistory,
  entryOf,
  expandHistory,
  historyOf,
  netFlowOn,
  outcomeOf,
  periodsOf,
  readEntry,
  snapshotsOf,
  summaryOf,
  toDay,
  valueOn,
} from '../src/core';
import { referencePortfolio } from './support/decimalReference';
import { portfolioOn, shares, spanOf, split, WHOLE_HISTORY } from './support/portfolios';
import { anyDate, anyEntry, anyPortfolio, dateAt, holdsFor, TODAY } from './support/randomPortfolios';

const sumOf = (items, read) => items.reduce((sum, item) => sum + read(item), 0);
const relativeGap = (a, b) => Math.abs(a - b) / Math.max(1, Math.abs(b));
const anySpan = fc.tuple(anyDate, anyDate).map((dates) => spanOf(...dates.sort()));

function expectSameSnapshots(history, reference) {
  const snapshots = snapshotsOf(history, WHOLE_HISTORY);
  const exactPart = (row) => `${row.date} ${row.valueCents} ${row.netFlowCents} ${row.estimated}`;
  expect(snapshots.map(exactPart)).toEqual(reference.map(exactPart));
  const gaps = snapshots.map((row, index) => relativeGap(row.dailyReturn, reference[index].dailyReturn));
  expect(Math.max(...gaps)).toBeLessThan(1e-14);
}

describe('against the decimal reference', () => {
  it('every snapshot of every scope agrees to the cent, and so does every cost', () =>
    holdsFor([anyPortfolio], ({ entries, closes }) => {
      const portfolio = portfolioOn(TODAY, entries, closes);
      const reference = referencePortfolio(entries, closes, TODAY);
      expectSameSnapshots(portfolio.total, reference.total);
      for (const [assetClass, rows] of reference.byClass)
        expectSameSnapshots(historyOf(portfolio, { assetClass }), rows);
      for (const [institution, rows] of reference.byInstitution)
        expectSameSnapshots(historyOf(portfolio, { institution }), rows);
      // The reference's cost is unrounded.
      portfolio.positions.forEach(({ costCents }, index) =>
        expect(Math.abs(costCents - reference.costs[index])).toBeLessThanOrEqual(0.5),
      );
    }));
});

describe('invariants', () => {
  it('classes, institutions and positions add up to the total', () =>
    holdsFor([anyPortfolio, anySpan], ({ entries, closes }, span) => {
      const portfolio = portfolioOn(TODAY, entries, closes);
      const { total, byClass, byInstitution, positions, today } = portfolio;
      const days = Array.from(total.values, (_, index) => total.firstDay + index);
      for (const parts of [[...byClass.values()], [...byInstitution.values()]]) {
        for (const read of [valueOn, netFlowOn]) {
          expect(days.map((day) => sumOf(parts, (part) => read(part, day)))).toEqual(
            days.map((day) => read(total, day)),
          );
        }
      }
      expect(sumOf(positions, (position) => position.valueCents)).toBe(valueOn(total, today));
      const summary = summaryOf(portfolio, span, {});
      for (const rows of [summary.byClass, summary.byInstitution]) {
        expect(sumOf(rows, (row) => row.valueCents)).toBe(summary.valueCents);
        expect(sumOf(rows, (row) => row.gainCents)).toBe(summary.gainCents);
      }
    }));

  it('the gain is the end less the start less the flows', () =>
    holdsFor([anyPortfolio, anySpan], ({ entries, closes }, span) => {
      const { from, to, gainCents } = summaryOf(portfolioOn(TODAY, entries, closes), span, {});
      const rows = referencePortfolio(entries, closes, TODAY).total;
      const value = (date) => rows.find((row) => row.date === date)?.valueCents ?? 0;
      const counted = rows.filter(({ date }) => date > from && date <= to);
      expect(gainCents).toBe(value(to) - value(from) - sumOf(counted, (row) => row.netFlowCents));
    }));

  it('a split changes no value, beyond rounding', () => {
    const whole = (min, max) => fc.integer({ min, max });
    const ratio = fc.tuple(whole(1, 20), whole(1, 20)).filter(([from, to]) => from !== to);
    holdsFor([whole(1, 5000), whole(1, 50_000), whole(1, 110), ratio], (units, cents, offset, [from, to]) => {
      const entry = shares({ startDate: dateAt(0), quantity: String(units), priceCents: cents * to });
      const afterSplit = { ...entry, priceCents: cents * from, trades: [split(dateAt(offset), from, to)] };
      const [plain, divided] = [entry, afterSplit].map((each) => portfolioOn(TODAY, [each]));
      const gaps = plain.total.values.map((value, index) => Math.abs(value - divided.total.values[index]));
      expect(Math.max(...gaps)).toBeLessThanOrEqual(1);
      expect(divided.positions[0].costCents).toBe(plain.positions[0].costCents);
    });
  });

  it("months, and years, chain into the range's return and gain", () =>
    holdsFor([anyPortfolio], ({ entries, closes }) => {
      const { total } = portfolioOn(TODAY, entries, closes);
      const whole = outcomeOf(total, WHOLE_HISTORY);
      for (const pattern of [/^\d{4}-\d{2}$/, /^\d{4}$/]) {
        const periods = periodsOf(total).filter(({ period }) => pattern.test(period));
        const growth = periods.reduce((product, period) => product * (1 + period.return), 1);
        // A return of nearly -100% keeps few digits of its growth, which a later rise then magnifies.
        const magnified = periods.reduce((most, period) => most * Math.max(1, Math.abs(period.return)), 1);
        expect(Math.abs(growth - 1 - whole.return)).toBeLessThan(1e-12 * magnified);
        expect(sumOf(periods, (period) => period.gainCents)).toBe(whole.gainCents);
      }
    }));
});

describe('round trips', () => {
  it('a stored entry reads back with no change of meaning, on a later day too', () =>
    holdsFor([anyEntry], (given) => {
      const { entry, ledger } = readEntry(given, toDay(TODAY));
      const { assetClass, name, ticker, institutionFreeText } = entry;
      const returned = JSON.stringify(entryOf({ assetClass, name, ticker, institutionFreeText }, ledger));
      expect(readEntry(JSON.parse(returned), toDay(TODAY) + 3).ledger).toEqual(ledger);
    }));

  it('a history survives its compact form', () =>
    holdsFor([anyPortfolio], ({ entries, closes }) => {
      const { total } = portfolioOn(TODAY, entries, closes);
      expect(expandHistory(JSON.parse(JSON.stringify(compactHistory(total))))).toEqual(total);
    }));
});
