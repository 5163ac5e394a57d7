import {
  type DateOrder,
  type Day,
  type DecimalMark,
  type Language,
  MONTH_NAMES,
  partsOf,
  toDay,
} from '@consolidation/core';

export type CurrencyLabel = 'R$' | 'BRL';

const MINUS = '−';
const NO_BREAK = '\u00a0';
const MAGNITUDES = {
  en: ['', 'k', 'M', 'B'],
  'pt-BR': ['', `${NO_BREAK}mil`, `${NO_BREAK}mi`, `${NO_BREAK}bi`],
};

const twoDigits = (value: number) => String(value).padStart(2, '0');
const asDay = (date: Day | string) => (typeof date === 'string' ? toDay(date) : date);

/** 1, -1, or 0 for a return that shows as 0.00%. */
export const shownSign = (fraction: number) =>
  Math.sign(Math.round(Math.abs(fraction) * 10_000) * fraction) || 0;

/** Marks a figure that rests on an estimate. */
export const marked = (figure: string, estimated: unknown) => (estimated ? `≈${NO_BREAK}${figure}` : figure);

/**
 * How numbers and dates are written in a language. It is done on strings because Hermes lacks
 * parts of Intl, and because quantities have more digits than a float.
 */
export function notationFor(language: Language, currency: CurrencyLabel, region: string | null) {
  const brazilian = language === 'pt-BR';
  const decimalMark: DecimalMark = brazilian ? ',' : '.';
  const dateOrder: DateOrder | null = brazilian ? 'dayFirst' : region === 'US' ? 'monthFirst' : null;

  const ungrouped = (plain: string) => plain.replace('.', decimalMark);
  const grouped = (plain: string) => {
    const [whole, fraction] = plain.split('.');
    return (
      whole.replace(/\B(?=(\d{3})+$)/g, brazilian ? '.' : ',') + (fraction ? decimalMark + fraction : '')
    );
  };
  const fixed = (value: number, decimals: number) => grouped(Math.abs(value).toFixed(decimals));
  const minusOf = (value: number) => (value < 0 ? MINUS : '');
  const signOf = (value: number) => (value > 0 ? '+' : minusOf(value));
  const money = (cents: number) => currency + NO_BREAK + fixed(cents / 100, 2);
  /** Reais with two decimals, and up to eight where a price has them. Whole cents never go through the extra places. */
  const plainReais = (cents: number) =>
    (cents / 100).toFixed(Number.isInteger(cents) ? 2 : 8).replace(/(\.\d\d\d*?)0+$/, '$1');

  const monthName = (day: Day) => MONTH_NAMES[language][partsOf(day).month - 1];
  const shortMonth = (day: Day) => monthName(day).slice(0, 3);
  const date = (when: Day | string) => {
    const day = asDay(when);
    const { year, month, date: number } = partsOf(day);
    return brazilian
      ? `${twoDigits(number)}/${twoDigits(month)}/${year}`
      : `${shortMonth(day)} ${number}, ${year}`;
  };

  return {
    language,
    currency,
    decimalMark,
    dateOrder,
    ungrouped,
    plainReais,
    quantity: grouped,
    decimal: (value: number, decimals: number) => minusOf(value) + fixed(value, decimals),
    /** The power of 1,000 as a suffix. */
    magnitude: (power: number) => MAGNITUDES[language][power],
    reais: (cents: number) => minusOf(Math.round(cents)) + money(cents),
    signedReais: (cents: number) => signOf(Math.round(cents)) + money(cents),
    price: (cents: number) => currency + NO_BREAK + grouped(plainReais(cents)),
    /** For a computed price, whose last decimals are noise beside its size. */
    roundedPrice: (cents: number) =>
      currency +
      NO_BREAK +
      grouped(plainReais(cents >= 1000 ? Math.round(cents) : Number(cents.toPrecision(5)))),
    percent: (fraction: number, decimals = 2) =>
      `${minusOf(shownSign(fraction))}${fixed(fraction * 100, decimals)}%`,
    signedPercent: (fraction: number) => `${signOf(shownSign(fraction))}${fixed(fraction * 100, 2)}%`,
    signedPoints: (fraction: number) => signOf(shownSign(fraction)) + fixed(fraction * 100, 2),
    date,
    shortMonth,
    dayAndMonth: (day: Day) =>
      brazilian ? `${partsOf(day).date} ${shortMonth(day)}` : `${shortMonth(day)} ${partsOf(day).date}`,
    longDate: (day: Day) => {
      const { year, date: number } = partsOf(day);
      return brazilian ? `${number} de ${monthName(day)} de ${year}` : `${monthName(day)} ${number}, ${year}`;
    },
    month: (when: Day | string) =>
      `${shortMonth(asDay(when))}${brazilian ? '/' : ' '}${partsOf(asDay(when)).year}`,
    /** An instant, by the device's clock. */
    moment: (instant: number | string) => {
      const at = new Date(instant);
      const localDay = Math.floor((at.getTime() / 60_000 - at.getTimezoneOffset()) / 1440);
      return `${date(localDay)} ${twoDigits(at.getHours())}:${twoDigits(at.getMinutes())}`;
    },
  };
}

export type Notation = ReturnType<typeof notationFor>;
