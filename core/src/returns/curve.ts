import { type Day, monthEnd } from '../calendar/days';
import { dailyReturnOn, type History } from './history';
import type { Span } from './ranges';

/** Returns over a span, indexed by days since `from`. NaN marks the days before a late series begins. */
export interface Curve {
  from: Day;
  daily: Float64Array;
  cumulative: Float64Array;
}

export function portfolioCurve(history: History, { from, to }: Span): Curve {
  const daily = new Float64Array(to - from + 1);
  const cumulative = new Float64Array(daily.length);
  let growth = 1;
  for (let index = 1; index < daily.length; index++) {
    daily[index] = dailyReturnOn(history, from + index);
    growth *= 1 + daily[index];
    cumulative[index] = growth - 1;
  }
  return { from, daily, cumulative };
}

export interface MonthResult {
  lastDay: Day;
  return: number;
}

export interface CurveFigures {
  /** Only for 365 days or more. */
  yearlyRate: number | null;
  /** As a fraction of the earlier peak: 0 or more. */
  worstFall: number;
  /** Among the calendar months that the curve covers whole. */
  bestMonth: MonthResult | null;
  worstMonth: MonthResult | null;
}

/** `until` leaves out the days that only carry a series forward, and `closedBy` the month still running. */
export function figuresOf({ from, daily, cumulative }: Curve, until: Day, closedBy: Day): CurveFigures {
  const days = until - from;
  const growthBy = (index: number) => 1 + cumulative[index];
  let peak = 1;
  let worstFall = 0;
  for (let index = 1; index <= days; index++) {
    peak = Math.max(peak, growthBy(index));
    worstFall = Math.max(worstFall, 1 - growthBy(index) / peak);
  }

  const months: MonthResult[] = [];
  for (
    let start = monthEnd(from);
    monthEnd(start, 1) <= Math.min(until, closedBy);
    start = monthEnd(start, 1)
  ) {
    const lastDay = monthEnd(start, 1);
    const growth = daily
      .subarray(start + 1 - from, lastDay + 1 - from)
      .reduce((product, rate) => product * (1 + rate), 1);
    months.push({ lastDay, return: growth - 1 });
  }
  months.sort((a, b) => a.return - b.return);

  return {
    yearlyRate: days >= 365 ? growthBy(days) ** (365 / days) - 1 : null,
    worstFall,
    bestMonth: months.at(-1) ?? null,
    worstMonth: months[0] ?? null,
  };
}
