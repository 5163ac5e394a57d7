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

function withMonthName(month: number, [first, second]: string[]): DateReadings {
  if (second === undefined) return wholeMonthOf(yearOf(first), month);
  const [year, date] = first.length === 4 ? [first, second] : [second, first];
  return oneDay(existingDay(yearOf(year), month, Number(date)));
}

function inDigits([first, second, third]: string[]): DateReadings {
  if (third === undefined) {
    const [year, month] = first.length === 4 ? [first, second] : [second, first];
    return year.length === 4 ? wholeMonthOf(yearOf(year), Number(month)) : UNREADABLE;
  }
  if (first.length === 4) return oneDay(existingDay(yearOf(first), Number(second), Number(third)));
  return {
    dayFirst: existingDay(yearOf(third), Number(second), Number(first)),
    monthFirst: existingDay(yearOf(third), Number(first), Number(second)),
    wholeMonth: false,
  };
}

export function readDate(text: string): DateReadings {
  if (text.length > LONGEST_DATE) return UNREADABLE;
  const bare = text.trim().toLowerCase().replace(TIME_OF_DAY, '');
  // Two numbers are a month only with a slash or a dash between them: 10.2024 is as likely a value.
  if (/^\d+[.,\s]\d+$/.test(bare) || /^\d+[.,]\d{3}[.,]\d+$/.test(bare)) return UNREADABLE;
  const pieces = bare
    .replace(/^((?:19|20)\d\d)([01]\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(?:st|nd|rd|th|º)/, '$1')
    .split(/[\s/.,-]+/)
    .filter((piece) => piece !== '' && piece !== 'de');
  if (pieces.length < 2 || pieces.length > 3) return UNREADABLE;
  const numbers = pieces.filter((piece) => /^\d{1,4}$/.test(piece));
  const words = pieces.filter((piece) => !numbers.includes(piece));
  if (words.length === 0) return inDigits(numbers);
  return words.length === 1 && monthNamed(words[0]) > 0
    ? withMonthName(monthNamed(words[0]), numbers)
    : UNREADABLE;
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
