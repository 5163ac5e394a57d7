import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dayOf, isIsoDate, readDate, readTypedDate, toDay, toIso } from '../src/core';

const RUNS = { seed: 5_032_026, numRuns: 2_000 };
const FIFTH_OF_MARCH = { value: toDay('2026-03-05') };

describe('a typed date', () => {
  it.each(['5/3/2026', '05/03/2026', '5/3/26', '5-3-2026', '5.3.2026', ' 5 / 3 / 2026 ', '5 3 2026'])(
    '%s follows the order of the language',
    (text) => {
      expect(readTypedDate(text, 'dayFirst')).toEqual(FIFTH_OF_MARCH);
      expect(readTypedDate(text, 'monthFirst')).toEqual({ value: toDay('2026-05-03') });
      expect(readTypedDate(text, null)).toEqual({ problem: 'ambiguous_date' });
    },
  );

  it.each([
    '2026-03-05',
    '2026/3/5',
    '20260305',
    '2026-03-05T23:30:00-03:00',
    '5 Mar 2026',
    '05-mar-26',
    'March 5th, 2026',
    '5 de março de 2026',
    '5 de marco de 2026',
    '5 de mar. de 2026',
  ])('%s needs no order', (text) => {
    expect(readTypedDate(text, null)).toEqual(FIFTH_OF_MARCH);
  });

  it('takes the only order in which the date exists', () => {
    expect(readTypedDate('25/12/2026', 'monthFirst')).toEqual({ value: toDay('2026-12-25') });
  });

  it.each([
    '30/2/2026',
    '29/2/2025',
    '13/13/2026',
    '5/3',
    '3/2026',
    '5 mar',
    '5/3/202',
    '5/3/20266',
    '-5/3/2026',
    'soon',
  ])('%s is no date', (text) => {
    expect(readTypedDate(text, 'dayFirst')).toEqual({ problem: 'not_a_date' });
  });

  it('is required', () => {
    expect(readTypedDate(' ', 'dayFirst')).toEqual({ problem: 'required' });
  });

  it("reads back any day in each language's formats", () => {
    const formats = [
      ['pt-BR', 'dayFirst'],
      ['en-GB', 'dayFirst'],
      ['en-US', 'monthFirst'],
    ].flatMap(([locale, order]) =>
      ['short', 'medium', 'long'].map((dateStyle) => [
        new Intl.DateTimeFormat(locale, { dateStyle, timeZone: 'UTC' }),
        order,
      ]),
    );
    const days = fc.integer({ min: dayOf(1990, 1, 1), max: dayOf(2060, 1, 1) });
    fc.assert(
      fc.property(days, fc.constantFrom(...formats), (day, [format, order]) => {
        expect(readTypedDate(format.format(new Date(toIso(day))), order)).toEqual({ value: day });
      }),
      RUNS,
    );
  });
});

describe('a date in a file', () => {
  it.each(['02/2024', '2024-02', 'fev/24', 'Feb 2024', 'fevereiro de 2024'])(
    '%s is a whole month',
    (text) => {
      const lastDay = toDay('2024-02-29');
      expect(readDate(text)).toEqual({ dayFirst: lastDay, monthFirst: lastDay, wholeMonth: true });
    },
  );

  it.each(['10.2024', '1.002,20', '1,002.20', '1 002,20', '12.10,25', '02/jan', 'Jan 24', '45293'])(
    '%s is none',
    (text) => {
      expect(readDate(text)).toMatchObject({ dayFirst: null, monthFirst: null });
    },
  );

  it('is a day that exists, or nothing, whatever the text', () => {
    const nearDate = fc.string({
      unit: fc.constantFrom(...'0123/-. ', '2024', '31', 'fev', ' de ', 'T10:00'),
      maxLength: 7,
    });
    fc.assert(
      fc.property(fc.oneof(nearDate, fc.string({ unit: 'binary' })), (text) => {
        const { dayFirst, monthFirst } = readDate(text);
        expect([dayFirst, monthFirst].every((day) => day === null || isIsoDate(toIso(day)))).toBe(true);
      }),
      RUNS,
    );
  });
});
