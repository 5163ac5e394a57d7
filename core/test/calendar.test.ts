import { describe, expect, it } from 'vitest';
import {
  dayInBrazil,
  isIsoDate,
  isStale,
  isTradingDay,
  isWeekend,
  lastIndexUpTo,
  monthEnd,
  monthsBefore,
  toDay,
  toIso,
} from '../src/core';
import { describeOnRealFiles, realRows } from './support/realFiles';

const daysOf = (first, last) =>
  Array.from({ length: toDay(last) - toDay(first) + 1 }, (_, index) => toDay(first) + index);

describe('days', () => {
  it.each([
    ['2026-03-03T02:59:59Z', '2026-03-02'],
    ['2026-03-03T03:00:00Z', '2026-03-03'],
    // Brazil still had summer time.
    ['2018-01-01T02:00:00Z', '2018-01-01'],
  ])('%s is %s in São Paulo', (instant, date) => expect(toIso(dayInBrazil(Date.parse(instant)))).toBe(date));

  it.each([
    '2023-02-29',
    '2026-04-31',
    '2026-13-01',
    '2026-00-10',
    '2026-3-2',
    '0026-03-02',
    '2026-03-02T00',
    '',
  ])('"%s" is no date', (text) => expect(isIsoDate(text)).toBe(false));

  it('writes every day of a leap year as the platform does', () => {
    const days = daysOf('2023-12-31', '2025-01-01');
    expect(days.map(toIso)).toEqual(days.map((day) => new Date(day * 86_400_000).toJSON().slice(0, 10)));
    expect(days.map(toIso).every(isIsoDate)).toBe(true);
  });

  it.each([
    ['2026-03-31', 1, '2026-02-28'],
    ['2024-03-30', 1, '2024-02-29'],
    ['2024-02-29', 12, '2023-02-28'],
    ['2026-01-15', 1, '2025-12-15'],
    ['2026-04-30', 1, '2026-03-30'],
  ])('%s less %i months is %s', (date, months, expected) =>
    expect(toIso(monthsBefore(toDay(date), months))).toBe(expected),
  );

  it('finds the ends of the months around a day', () =>
    expect([-2, 0, 1].map((offset) => toIso(monthEnd(toDay('2024-01-31'), offset)))).toEqual([
      '2023-11-30',
      '2024-01-31',
      '2024-02-29',
    ]));

  it('finds the last day on or before another', () =>
    expect([9, 10, 11, 20, 99].map((day) => lastIndexUpTo([10, 15, 20], day))).toEqual([-1, 0, 0, 2, 2]));
});

describe("B3's calendar", () => {
  it('closes on these weekdays of 2026', () => {
    const closed = daysOf('2026-01-01', '2026-12-31').filter((day) => !isWeekend(day) && !isTradingDay(day));
    expect(closed.map((day) => toIso(day).slice(5)).join(' ')).toBe(
      '01-01 02-16 02-17 04-03 04-21 05-01 06-04 09-07 10-12 11-02 11-20 12-24 12-25 12-31',
    );
  });

  it.each(['2008-03-21', '2038-04-23', '2049-04-16', '2076-04-17'])('closes on Good Friday, %s', (date) =>
    expect([-7, 0, 7].map((offset) => isTradingDay(toDay(date) + offset))).toEqual([true, false, true]),
  );

  it('closes on the last Friday of a year that ends on a weekend', () =>
    expect(isTradingDay(toDay('2028-12-29'))).toBe(false));

  it.each([
    ['2026-03-02', '2026-03-05', '2026-03-06'],
    ['2026-03-03', '2026-03-08', '2026-03-09'],
    // Over Carnival.
    ['2026-02-13', '2026-02-22', '2026-02-23'],
  ])('a price of %s is fresh on %s and stale on %s', (priced, ...later) =>
    expect(later.map((today) => isStale(toDay(priced), toDay(today)))).toEqual([false, true]),
  );
});

describeOnRealFiles("B3's own list of trading days", () => {
  it('is matched from 2024 on', () => {
    const real = realRows('b3-trading-days.csv').flatMap(([date]) => (date >= '2024' ? [date] : []));
    expect(daysOf('2024-01-01', '2025-12-31').filter(isTradingDay).map(toIso)).toEqual(real);
  });
});
