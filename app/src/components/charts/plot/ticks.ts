import { type Day, dayOf, partsOf, type Span } from '@consolidation/core';
import { labelWidth } from '../../../utils/labelWidth';
import type { Notation } from '../../../utils/notation';
import type { PlotData } from './plotData';

export interface Tick {
  at: number;
  label: string;
}

const ROUND_FACTORS = [1, 2, 2.5, 5, 10];

function decimalsOf(step: number): number {
  let decimals = 0;
  while (
    decimals < 10 &&
    Math.abs(step * 10 ** decimals - Math.round(step * 10 ** decimals)) > 1e-6 * step * 10 ** decimals
  )
    decimals++;
  return decimals;
}

function labeller(
  unit: PlotData['unit'],
  step: number,
  largest: number,
  write: Notation,
): (value: number) => string {
  if (unit === 'return')
    return (value) => `${write.decimal(value * 100, value === 0 ? 0 : decimalsOf(step * 100))}%`;
  let power = largest < 1_000_000 ? 0 : Math.min(3, Math.floor(Math.log10(largest / 100) / 3));
  while (power > 0 && decimalsOf(step / 100 / 1000 ** power) > 2) power--;
  const divisor = 100 * 1000 ** power;
  const decimals = decimalsOf(step / divisor);
  return (value) =>
    value === 0
      ? '0'
      : write.decimal(value / divisor, power === 0 && decimals === 1 ? 2 : decimals) + write.magnitude(power);
}

/** At most `most` + 1 round values, the first and last of which enclose `low` and `high`. */
export function valueTicks(
  low: number,
  high: number,
  most: number,
  unit: PlotData['unit'],
  write: Notation,
): Tick[] {
  // A flat line gets room on both sides, instead of an axis that magnifies rounding.
  const narrowest = unit === 'return' ? 0.001 : Math.abs(high) * 0.002 || 100;
  if (high - low < narrowest)
    [low, high] = [low === 0 && unit === 'cents' ? 0 : low - narrowest, high + narrowest];
  for (let power = 10 ** Math.floor(Math.log10((high - low) / most)); ; power *= 10) {
    for (const step of ROUND_FACTORS.map((factor) => factor * power)) {
      const first = Math.floor(low / step + 1e-9);
      const count = Math.ceil(high / step - 1e-9) - first;
      const tooFine = unit === 'return' && decimalsOf(step * 100) > 2;
      if (count > Math.max(2, most) || tooFine) continue;
      const label = labeller(unit, step, Math.max(-low, high), write);
      return Array.from({ length: count + 1 }, (_, index) => (first + index) * step).map((at) => ({
        at,
        label: label(at),
      }));
    }
  }
}

const DAY_STEPS = [1, 2, 3, 7, 14];
const MONTH_STEPS = [1, 2, 3, 4, 6, 12, 24, 36, 60, 120, 240];
const LONGEST_IN_DAYS = 75;

function everyDays({ from, to }: Span, step: number, write: Notation): Tick[] {
  const days = Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step);
  return days.map((at) => ({ at, label: write.dayAndMonth(at) }));
}

function everyMonths({ from, to }: Span, step: number, write: Notation): Tick[] {
  const { year, month } = partsOf(from);
  const days: Day[] = [];
  for (let count = Math.ceil((year * 12 + month - 1) / step) * step; ; count += step) {
    const day = dayOf(Math.floor(count / 12), (count % 12) + 1, 1);
    if (day > to) break;
    if (day >= from) days.push(day);
  }
  return days.map((at) => ({
    at,
    label: partsOf(at).month === 1 ? String(partsOf(at).year) : write.shortMonth(at),
  }));
}

/** The densest calendar steps whose labels keep clear of each other over `width`. */
export function dateTicks(span: Span, width: number, fontSize: number, write: Notation): Tick[] {
  const days = span.to - span.from;
  const fits = (stepDays: number, sample: string) =>
    (stepDays / days) * width >= labelWidth(sample, fontSize) + fontSize * 1.25;
  if (days <= LONGEST_IN_DAYS) {
    const step = DAY_STEPS.find((each) => fits(each, '00 mmm')) ?? days;
    return everyDays(span, step, write);
  }
  return everyMonths(span, MONTH_STEPS.find((each) => fits(each * 30, '0000')) ?? 480, write);
}
