import { type Day, dayOf, existingDay } from '../calendar/days';
import type { Reading } from './numberText';

export const MONTH_NAMES = {
  en: [
    'January',
    'February',
    'March',
    'April',
    'May',
    'June',
    'July',
    'August',
    'September',
    'October',
    'November',
    'December',
  ],
  'pt-BR': [
    'janeiro',
    'fevereiro',
    'março',
    'abril',
    'maio',
    'junho',
    'julho',
    'agosto',
    'setembro',
    'outubro',
    'novembro',
    'dezembro',
  ],
};

export type DateOrder = 'dayFirst' | 'monthFirst';

/** What a date would be under each order. Most spellings give the same day under both, or a day under one only. */
export interface DateReadings extends Record<DateOrder, Day | null> {
  /** The text names a whole month, and reads as its last day. */
  wholeMonth: boolean;
}

const UNREADABLE: DateReadings = { dayFirst: null, monthFirst: null, wholeMonth: false };
const LONGEST_DATE = 60;
// One separator throughout, and no dot in a month, so that no number reads as a date.
const DATE_IN_DIGITS = /^(\d{1,4}) ?([/. -]) ?(\d{1,2}) ?\2 ?(\d{1,4})$/;
const MONTH_IN_DIGITS = /^(?:(\d{4})[/-](\d{1,2})|(\d{1,2})[/-](\d{4}))$/;
const TIME_OF_DAY = /(?:t|,?\s+)\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?\s*(?:[ap]m)?\s*(?:z|[+-]\d{2}:?\d{2})?$/;

/** 1 to 12 for a month's name or its abbreviation, in either language; otherwise 0. */
export function monthNamed(word: string): number {
  const start = word.toLowerCase().replace('marco', 'março');
  const indexes = Object.values(MONTH_NAMES).map((names) =>
    names.findIndex((name) => name.toLowerCase().startsWith(start)),
  );
  return start.length < 3 ? 0 : Math.max(...indexes) + 1;
}

function yearOf(digits: string): number {
  if (digits.length === 2) return Number(digits) + (Number(digits) < 70 ? 2000 : 1900);
  return /^(19|20)\d\d$/.test(digits) ? Number(digits) : NaN;
}

const oneDay = (day: Day | null, wholeMonth = false): DateReadings => ({
  dayFirst: day,
  monthFirst: day,
  wholeMonth,
});

const wholeMonthOf = (year: number, month: number) =>
  existingDay(year, month, 1) === null ? UNREADABLE : oneDay(dayOf(year, month + 1, 0), true);

function inDigits(first: string, second: string, third: string): DateReadings {
  if (first.length === 4) {
    return third.length > 2 ? UNREADABLE : oneDay(existingDay(yearOf(first), Number(second), Number(third)));
  }
  if (first.length > 2) return UNREADABLE;
  return {
    dayFirst: existingDay(yearOf(third), Number(second), Number(first)),
    monthFirst: existingDay(yearOf(third), Number(first), Number(second)),
    wholeMonth: false,
  };
}

function withMonthName(text: string): DateReadings {
  const pieces = text
    .replace(/(\d)(?:st|nd|rd|th|º)/, '$1')
    .split(/[\s/.,-]+/)
    .filter((piece) => piece !== '' && piece !== 'de');
  const numbers = pieces.filter((piece) => /^(\d{1,2}|\d{4})$/.test(piece));
  const words = pieces.filter((piece) => !numbers.includes(piece));
  const month = words.length === 1 ? monthNamed(words[0]) : 0;
  if (month === 0 || numbers.length === 0 || numbers.length > 2) return UNREADABLE;
  const [first, second] = numbers;
  if (second === undefined) {
    // Spreadsheets write a month as "jan/24", but "24/jan" and "Jan 24" are days that lack their year.
    const isYear = first.length === 4 || /^\D+[/-]\d\d$/.test(text);
    return isYear ? wholeMonthOf(yearOf(first), month) : UNREADABLE;
  }
  const [year, date] = first.length === 4 ? [first, second] : [second, first];
  return oneDay(existingDay(yearOf(year), month, Number(date)));
}

export function readDate(text: string): DateReadings {
  if (text.length > LONGEST_DATE) return UNREADABLE;
  const bare = text
    .trim()
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, '$1-$2-$3');
  const date = DATE_IN_DIGITS.exec(bare);
  if (date) return inDigits(date[1], date[3], date[4]);
  const month = MONTH_IN_DIGITS.exec(bare);
  if (month) return wholeMonthOf(yearOf(month[1] ?? month[4]), Number(month[2] ?? month[3]));
  return withMonthName(bare);
}

/** `order` is the user's own, or null where their language and region do not settle it. */
export function readTypedDate(text: string, order: DateOrder | null): Reading<Day> {
  if (text.trim() === '') return { problem: 'required' };
  const readings = readDate(text);
  const { dayFirst, monthFirst } = readings;
  const day = (order && readings[order]) ?? dayFirst ?? monthFirst;
  if (day === null || readings.wholeMonth) return { problem: 'not_a_date' };
  const twoMeanings = order === null && dayFirst !== null && monthFirst !== null && dayFirst !== monthFirst;
  return twoMeanings ? { problem: 'ambiguous_date' } : { value: day };
}
