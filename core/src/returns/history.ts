import type { CompactHistory } from '../api/replies';
import { type Day, toDay, toIso } from '../calendar/days';

/** The snapshots of one scope, one a day, in cents. Arrays are indexed by days since `firstDay`. */
export interface History {
  firstDay: Day;
  values: Float64Array;
  moneyIn: Float64Array;
  moneyOut: Float64Array;
  estimated: Uint8Array;
}

export const emptyHistory = (firstDay: Day, length: number): History => ({
  firstDay,
  values: new Float64Array(length),
  moneyIn: new Float64Array(length),
  moneyOut: new Float64Array(length),
  estimated: new Uint8Array(length),
});

export const lastDayOf = (history: History): Day => history.firstDay + history.values.length - 1;

/** 0 on the day before the first transaction. */
export const valueOn = (history: History, day: Day) =>
  day < history.firstDay ? 0 : history.values[day - history.firstDay];

export const netFlowOn = (history: History, day: Day) =>
  day < history.firstDay
    ? 0
    : history.moneyIn[day - history.firstDay] - history.moneyOut[day - history.firstDay];

export function dailyReturnOn(history: History, day: Day): number {
  const previous = valueOn(history, day - 1);
  const value = valueOn(history, day);
  const base = previous + netFlowOn(history, day);
  if (base <= 0) return 0;
  // On a day when most money left, the base is a small remainder that would magnify the move.
  const atWork = Math.max(previous, history.moneyIn[day - history.firstDay]);
  // A loss past everything would turn the growth negative, and with it the sign of every later day.
  return Math.max(-1, (value - base) / (base < atWork / 2 || value === 0 ? atWork : base));
}

/** The stretches of set flags, each as its first and last index. */
export function flaggedRuns(flags: Uint8Array): [number, number][] {
  const runs: [number, number][] = [];
  for (let first = flags.indexOf(1); first >= 0;) {
    const end = flags.indexOf(0, first);
    runs.push([first, (end < 0 ? flags.length : end) - 1]);
    first = end < 0 ? -1 : flags.indexOf(1, end);
  }
  return runs;
}

export function flagsFromRuns(runs: [number, number][], length: number): Uint8Array {
  const flags = new Uint8Array(length);
  for (const [first, last] of runs) flags.fill(1, first, last + 1);
  return flags;
}

export const compactHistory = (history: History): CompactHistory => ({
  firstDate: toIso(history.firstDay),
  valueCents: Array.from(history.values),
  moneyInCents: Array.from(history.moneyIn),
  moneyOutCents: Array.from(history.moneyOut),
  estimated: flaggedRuns(history.estimated),
});

export const expandHistory = (compact: CompactHistory): History => ({
  firstDay: toDay(compact.firstDate),
  values: Float64Array.from(compact.valueCents),
  moneyIn: Float64Array.from(compact.moneyInCents),
  moneyOut: Float64Array.from(compact.moneyOutCents),
  estimated: flagsFromRuns(compact.estimated, compact.valueCents.length),
});
