import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDecimal, readTypedCents, readTypedNumber } from '../src/core';

const RUNS = { seed: 1_234, numRuns: 2_000 };
const MARKS = [',', '.'] as const;

describe('a typed number', () => {
  it.each([
    ['1.234,56', ',', '1234.56'],
    ['1234,5', ',', '1234.5'],
    ['R$ 20', ',', '20'],
    ['r$\u00a020,00 ', ',', '20'],
    ['2.500', ',', '2500'],
    ['2,500', ',', '2.5'],
    ['1 234,5', ',', '1234.5'],
    [',5', ',', '0.5'],
    ['20,', ',', '20'],
    ['-R$ 3,10', ',', '-3.1'],
    ['R$ −3,10', ',', '-3.1'],
    ['-0,00', ',', '0'],
    ['20.50', ',', '20.5'],
    ['0.001', ',', '0.001'],
    ['1,234.56', ',', '1234.56'],
    ['1,234.56', '.', '1234.56'],
    ['2.500', '.', '2.5'],
    ['2,500', '.', '2500'],
    ['20,5 BRL', '.', '20.5'],
  ] as const)('%s with the mark %s is %s', (text, mark, value) => {
    expect(readTypedNumber(text, mark)).toEqual({ value });
  });

  it.each([
    ['1234.567', ','],
    ['2.5000', ','],
    ['02.500', ','],
    ['1234.567 BRL', ','],
    ['1234,567', '.'],
  ] as const)('%s with the mark %s could mean two things', (text, mark) => {
    expect(readTypedNumber(text, mark)).toEqual({ problem: 'ambiguous_number' });
  });

  it.each([
    'abc',
    '1 2',
    '1R$2',
    '1,2,3',
    '12.34.56',
    '1e5',
    '0x10',
    '--1',
    '-',
    ',',
    'R$',
    'Infinity',
    'US$ 5',
  ])('%s is no number', (text) => {
    for (const mark of MARKS) expect(readTypedNumber(text, mark)).toEqual({ problem: 'not_a_number' });
  });

  it('is required', () => {
    expect(readTypedCents('  ', ',')).toEqual({ problem: 'required' });
  });

  it('keeps a price finer than a cent', () => {
    expect(readTypedCents('1,23456789', ',')).toEqual({ value: 123.456789 });
  });

  it("reads back exactly any amount in either language's format", () => {
    const language = fc.constantFrom(['pt-BR', ','] as const, ['en', '.'] as const);
    fc.assert(
      fc.property(
        fc.integer({ min: -1e12, max: 1e12 }),
        language,
        fc.boolean(),
        (cents, [locale, mark], useGrouping) => {
          const text = (cents / 100).toLocaleString(locale, {
            style: 'currency',
            currency: 'BRL',
            useGrouping,
          });
          expect(readTypedCents(text, mark)).toEqual({ value: cents });
        },
      ),
      RUNS,
    );
  });

  it('gives a plain decimal with the same digits, or nothing, whatever the text', () => {
    const nearNumber = fc.string({ unit: fc.constantFrom(...'0012359.,, -+e', 'R$') });
    const significant = (text: string) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    fc.assert(
      fc.property(
        fc.oneof(nearNumber, fc.string({ unit: 'binary' })),
        fc.constantFrom(...MARKS),
        (text, mark) => {
          const decimal = readDecimal(text, mark);
          fc.pre(decimal !== null);
          expect(decimal).toMatch(/^-?(0|[1-9]\d*)(\.\d*[1-9])?$/);
          expect(significant(decimal)).toBe(significant(text));
        },
      ),
      RUNS,
    );
  });
});
