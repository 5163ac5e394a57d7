import { dayOf, partsOf, toIso } from '@consolidation/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { FileFault } from '../../src/market/readers/FileFault';
import { closesIn, cotahist, INDEX, lines, quote, RATE, seriesIn, zipOf } from './marketFiles';

const RUNS = { seed: 20_240_102, numRuns: 300 };

const spelled = (write) => (day: number) => write(partsOf(day));
const inLocale = (locale: string, useGrouping: boolean) => (value: number) =>
  value.toLocaleString(locale, { useGrouping, maximumFractionDigits: 3 });

const style = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  lineEnd: fc.constantFrom('\n', '\r\n', '\r'),
  title: fc.constantFrom([], ['Made-up levels, 2024', '']),
  hasHeader: fc.boolean(),
  quoteAll: fc.boolean(),
  swapped: fc.boolean(),
  date: fc.constantFrom(
    toIso,
    spelled(({ year, month, date }) => `${date}/${month}/${year}`),
    spelled(({ year, month, date }) => `${month}/${date}/${year}`),
    spelled(({ year, month, date }) => `${date}.${month}.${year}`),
  ),
  number: fc.constantFrom(
    ...['en', 'pt-BR'].flatMap((locale) => [inLocale(locale, true), inLocale(locale, false)]),
  ),
});

const points = fc.uniqueArray(
  fc.record({
    day: fc.integer({ min: dayOf(1995, 1, 1), max: dayOf(2030, 1, 1) }),
    value: fc.integer({ min: 11_000, max: 200_000_000 }).map((thousandths) => thousandths / 1000),
  }),
  { minLength: 1, maxLength: 20, selector: ({ day }) => day },
);

function saved(
  header: string[],
  rows: string[][],
  { delimiter, lineEnd, title, hasHeader, quoteAll, swapped },
) {
  const cell = (text: string) => (quoteAll || text.includes(delimiter) ? `"${text}"` : text);
  const table = (hasHeader ? [header, ...rows] : rows).map((row) =>
    (swapped ? row.toReversed() : row).map(cell).join(delimiter),
  );
  return [...(hasHeader ? title : []), ...table].join(lineEnd);
}

const inOrder = (written) =>
  written.toSorted((a, b) => a.day - b.day).map(({ day, value }) => [toIso(day), value]);

/** The result, or the refusal. Any other error fails the test. */
const outcomeOf = (reading: Promise<unknown>) =>
  reading.catch((error) => {
    if (error instanceof FileFault) return error;
    throw error;
  });

/** Dates or numbers that would be spelled the same under the other convention are the only excuse. */
function expectReadOrAmbiguous(outcome, expected, rows: string[][]) {
  if (!(outcome instanceof FileFault)) return expect(outcome).toEqual(expected);
  expect(outcome.message).toMatch(/^Line \d+: .* is ambiguous/);
  const undecided = outcome.message.includes('the date')
    ? /^(1[0-2]|\d)\/(1[0-2]|\d)\//
    : /^(\d+|\d{1,3}[.,]\d{3})$/;
  expect(rows.every((row) => row.some((cell) => undecided.test(cell)))).toBe(true);
}

describe('however a file is saved, it is read right or refused as ambiguous', () => {
  it('a series', () =>
    fc.assert(
      fc.asyncProperty(points, style, async (written, how) => {
        const rows = written.map(({ day, value }) => [how.date(day), how.number(value)]);
        const outcome = await outcomeOf(seriesIn(saved(['date', 'value'], rows, how), INDEX));
        expectReadOrAmbiguous(outcome, inOrder(written), rows);
      }),
      RUNS,
    ));

  it('closes', () =>
    fc.assert(
      fc.asyncProperty(points, style, async (written, how) => {
        const rows = written.map(({ day, value }) => ['ABCD3', how.date(day), how.number(value)]);
        const outcome = await outcomeOf(closesIn(saved(['ticker', 'date', 'close'], rows, how)));
        expectReadOrAmbiguous(outcome, { ABCD3: inOrder(written) }, rows);
      }),
      RUNS,
    ));
});

it('never drops a row in which one character went wrong', () => {
  const rows = ['2024-01-15,100.5', '2023-06-20,101.25', '2022-11-25,102.75'];
  const slip = fc.constantFrom('', 'x', '"', ',', ';', ' ', '\0', '-', '9');
  return fc.assert(
    fc.asyncProperty(fc.nat(2), fc.nat(16), slip, fc.boolean(), async (row, at, character, hasHeader) => {
      const damaged = rows.with(row, rows[row].slice(0, at) + character + rows[row].slice(at + 1));
      const outcome = await outcomeOf(seriesIn(lines(hasHeader ? 'date,value' : '', ...damaged), INDEX));
      if (outcome instanceof FileFault) expect(outcome.line).toBeGreaterThan(0);
      else expect(outcome).toHaveLength(rows.length);
    }),
    { ...RUNS, numRuns: 1000 },
  );
});

it('gives sound points or a refusal, whatever the bytes', async () => {
  const quotes = cotahist([quote('ABCD3', '20240102', 2050), quote('ABCD3', '20240103', 2060)]);
  const samples = [
    lines('Data;CDI - % a.d.', '02/01/2024;0,04', '15/01/2024;0,05', 'Fonte;Cetip'),
    lines('ticker,date,close', 'ABCD3,2024-01-02,"20.5"', 'WXYZ4,2024-01-02,3.25'),
    lines('IBOV - 2024', 'Dia;Jan;Fev;Mar;Abr;Mai;Jun;Jul;Ago;Set;Out;Nov;Dez', '2;1.200,50;;;;;;;;;;;'),
    quotes,
    await zipOf({ 'a.txt': quotes }),
  ].map((sample) => Buffer.from(sample));
  const damaged = fc
    .tuple(fc.constantFrom(...samples), fc.nat(), fc.nat(8), fc.uint8Array({ maxLength: 8 }))
    .map(([sample, place, removed, inserted]) => {
      const at = place % sample.length;
      return Buffer.concat([sample.subarray(0, at), inserted, sample.subarray(at + removed)]);
    });
  const noise = fc.uint8Array({ maxLength: 300 }).map((bytes) => Buffer.from(bytes));

  await fc.assert(
    fc.asyncProperty(
      fc.oneof({ arbitrary: damaged, weight: 5 }, { arbitrary: noise, weight: 1 }),
      async (file) => {
        const allCloses = closesIn(file).then((byTicker) => Object.values(byTicker).flat());
        for (const outcome of await Promise.all(
          [seriesIn(file, RATE), seriesIn(file, INDEX), allCloses].map(outcomeOf),
        )) {
          if (outcome instanceof FileFault) expect(outcome.message).toMatch(/^[^\0]{10,400}$/);
          else
            expect(outcome).toSatisfy(
              (pairs) =>
                pairs.length > 0 && pairs.every(([date, value]) => Date.parse(date) + value < Infinity),
            );
        }
      },
    ),
    { ...RUNS, numRuns: 600 },
  );
});
