import { type Day, dayOf, monthsBefore, partsOf } from '../calendar/days';
import { dailyReturnOn, type History, lastDayOf, netFlowOn, valueOn } from './history';

export const RANGE_NAMES = ['1M', 'YTD', '12M', '24M', 'ALL'] as const;
export type RangeName = (typeof RANGE_NAMES)[number];

/** `from` is the 0% point; the days that count are those after it, up to `to`. */
export interface Span {
  from: Day;
  to: Day;
}

export function namedSpan(range: RangeName, today: Day): Span {
  if (range === 'ALL') return { from: -Infinity, to: today };
  if (range === 'YTD') return { from: dayOf(partsOf(today).year, 1, 0), to: today };
  return { from: monthsBefore(today, parseInt(range, 10)), to: today };
}

/** Keeps a span within the day before `firstDay` and `lastDay`. */
export function clampSpan({ from, to }: Span, firstDay: Day, lastDay: Day): Span {
  const end = Math.max(firstDay - 1, Math.min(to, lastDay));
  return { from: Math.min(Math.max(from, firstDay - 1), end), to: end };
}

export const spanWithin = (history: History, span: Span) =>
  clampSpan(span, history.firstDay, lastDayOf(history));

export interface Outcome {
  startValueCents: number;
  netFlowCents: number;
  endValueCents: number;
  gainCents: number;
  return: number;
  /** Whether the start or the end value is estimated, which the gain and the return then rest on. */
  estimated: boolean;
}

export const isEstimatedOn = (history: History, day: Day) => history.estimated[day - history.firstDay] === 1;

export function outcomeOf(history: History, span: Span): Outcome {
  const { from, to } = spanWithin(history, span);
  let growth = 1;
  let netFlowCents = 0;
  for (let day = from + 1; day <= to; day++) {
    growth *= 1 + dailyReturnOn(history, day);
    netFlowCents += netFlowOn(history, day);
  }
  const startValueCents = valueOn(history, from);
  const endValueCents = valueOn(history, to);
  return {
    startValueCents,
    netFlowCents,
    endValueCents,
    gainCents: endValueCents - startValueCents - netFlowCents,
    return: growth - 1,
    estimated: isEstimatedOn(history, from) || isEstimatedOn(history, to),
  };
}
