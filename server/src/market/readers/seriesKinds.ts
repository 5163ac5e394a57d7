import { type Day, monthEnd, type SeriesKind } from '@consolidation/core';
import { plainWords } from './cells';
import { FileFault, quoted } from './FileFault';

// What can be a rate and what can be index levels. Daily rates reached 3.6% in 1990, and monthly ones 82%.
const HIGHEST_DAILY_RATE = 10;
const HIGHEST_MONTHLY_RATE = 99;
const LEVELS = { lowest: 1e-12, highest: 1e12 };

const YEARLY =
  /\ba a\b|\baa\b|\bp a\b|ao ano|anualizad|taxa anual|annuali|(annual|yearly) rate|per (year|annum)|acumulad. (em )?12/;
const DAILY = /\ba d\b|ao dia|per day|pct di?a|pct day/;
const MONTHLY = /\ba m\b|ao me?s|mensal|monthly|per month/;

/** What the header, a row of units or a title says about the values. */
export interface Caption {
  text: string;
  line: number;
  /** It is the value column's own name. */
  isName?: boolean;
}

const saying = (pattern: RegExp, captions: Caption[]) =>
  captions.find(({ text }) => pattern.test(plainWords(text)));

const startsMonth = (day: Day) => monthEnd(day - 1) === day - 1;
const endsMonth = (day: Day) => startsMonth(day + 1);

export const isMonthly = (days: ArrayLike<Day>) => days.length > 1 && Array.from(days).every(endsMonth);

/** The central bank's API dates a month's rate on its 1st. One such row alone says nothing. */
export function datesMonthsOnTheFirst(days: Day[], captions: Caption[], storedIsMonthly: boolean): boolean {
  if (!days.every(startsMonth)) return false;
  const firsts = new Set(days);
  const hasConsecutiveMonths = days.some((day) => firsts.has(monthEnd(day) + 1));
  return hasConsecutiveMonths || storedIsMonthly || saying(MONTHLY, captions) !== undefined;
}

export const canBe = (kind: SeriesKind, value: number, monthly = true) =>
  kind === 'index_level'
    ? value >= LEVELS.lowest && value <= LEVELS.highest
    : value > -100 && value <= (monthly ? HIGHEST_MONTHLY_RATE : HIGHEST_DAILY_RATE);

export function checkRates(values: number[], lines: number[], captions: Caption[], monthly: boolean): void {
  const yearly = saying(YEARLY, captions);
  if (yearly && (yearly.isName || !saying(DAILY, captions))) {
    throw new FileFault(
      `${quoted(yearly.text)} is a yearly rate. Load the rate per day (% a.d.) or per month instead`,
      yearly.line,
    );
  }
  const at = values.findIndex((value) => !canBe('rate_pct_day', value, monthly));
  if (at >= 0) {
    throw new FileFault(
      `${values[at]} cannot be a rate in % a ${monthly ? 'month' : 'day'}. Load index levels as an index; a yearly rate cannot be loaded`,
      lines[at],
    );
  }
}

export function checkLevels(
  values: number[],
  lines: number[],
  captions: Caption[],
  valueInPercent?: Caption,
): void {
  const percentage = captions.find(({ text, isName }) => isName && /%|pct/i.test(text)) ?? valueInPercent;
  const advice = 'Load a rate as a rate';
  if (percentage) {
    throw new FileFault(
      `${quoted(percentage.text)} is a rate, not an index level. ${advice}`,
      percentage.line,
    );
  }
  const at = values.findIndex((value) => !canBe('index_level', value));
  if (at >= 0) throw new FileFault(`${values[at]} cannot be an index level. ${advice}`, lines[at]);
  const small = values.every((value) => value < 1) ? 0 : values.findIndex((value) => value < 0.5);
  if (small >= 0 && values.every((value) => value <= HIGHEST_DAILY_RATE)) {
    throw new FileFault(
      `values such as ${values[small]} are rates, not index levels. ${advice}`,
      lines[small],
    );
  }
}
