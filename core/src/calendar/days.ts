/** A calendar date in Brazil, counted from 1970-01-01, so that date arithmetic is plain addition. */
export type Day = number;

const MS_PER_DAY = 86_400_000;

/** Months count from 1, and overflow rolls over: month 13 is next January, date 0 the last of the month before. */
export const dayOf = (year: number, month: number, date: number): Day =>
  Date.UTC(year, month - 1, date) / MS_PER_DAY;

export function partsOf(day: Day) {
  const moment = new Date(day * MS_PER_DAY);
  return { year: moment.getUTCFullYear(), month: moment.getUTCMonth() + 1, date: moment.getUTCDate() };
}

/** Like `dayOf`, but null for a date that the calendar lacks, such as 30 February. */
export function existingDay(year: number, month: number, date: number): Day | null {
  const day = dayOf(year, month, date);
  const parts = partsOf(day);
  return parts.year === year && parts.month === month && parts.date === date ? day : null;
}

export const toDay = (iso: string): Day => Date.parse(iso) / MS_PER_DAY;

export function toIso(day: Day): string {
  const { year, month, date } = partsOf(day);
  return `${year}-${month < 10 ? '0' : ''}${month}-${date < 10 ? '0' : ''}${date}`;
}

export function isIsoDate(text: string): boolean {
  const match = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text);
  return match !== null && existingDay(Number(match[1]), Number(match[2]), Number(match[3])) !== null;
}

// Made on first use, since loading the time zones is slow enough to delay the app's start.
let brazilianDate: Intl.DateTimeFormat | undefined;

export function dayInBrazil(instantMs: number): Day {
  brazilianDate ??= new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/Sao_Paulo',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const [month, date, year] = brazilianDate.format(instantMs).split('/').map(Number);
  return dayOf(year, month, date);
}

export const isWeekend = (day: Day) => new Date(day * MS_PER_DAY).getUTCDay() % 6 === 0;

/** The last day of the month that is `offset` months from the one that holds `day`. */
export function monthEnd(day: Day, offset = 0): Day {
  const { year, month } = partsOf(day);
  return dayOf(year, month + offset + 1, 0);
}

export function monthsBefore(day: Day, months: number): Day {
  const { year, month, date } = partsOf(day);
  return Math.min(dayOf(year, month - months, date), monthEnd(day, -months));
}

/** The index of the last of the ascending `days` that is on or before `day`, or -1. */
export function lastIndexUpTo(days: ArrayLike<Day>, day: Day): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (days[middle] <= day) low = middle + 1;
    else high = middle;
  }
  return low - 1;
}
