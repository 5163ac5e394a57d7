import {
  benchmarkCurve,
  coversStart,
  type Curve,
  type Day,
  type Difference,
  differenceOf,
  type History,
  isEstimatedOn,
  netInvested,
  type Outcome,
  outcomeOf,
  portfolioCurve,
  sameMoneyIn,
  type Span,
  spanWithin,
  trustedUntil,
  valueOn,
} from '@consolidation/core';
import type { Overlay, SlottedBenchmark } from '../../../hooks/useOverlays';
import type { PlotData, PlotLine } from '../plot/plotData';

export type ChartView = 'return' | 'value';

export interface Comparison {
  benchmark: SlottedBenchmark;
  curve: Curve;
  sameMoney: Float64Array;
  /** False for a series that begins too late for the span, which then has no difference. */
  covers: boolean;
  /** The span's end, or the series' own where that is well before it. */
  dataUntil: Day;
  /** The last day on which both the series and the portfolio's prices are known. */
  comparedUntil: Day;
}

/** All that the chart shows of one scope over one span. Arrays are indexed by days since `span.from`. */
export interface Performance {
  history: History;
  span: Span;
  /** The range asked for began before the first transaction. */
  shortened: boolean;
  outcome: Outcome;
  curve: Curve;
  values: Float64Array;
  invested: Float64Array;
  estimated: Uint8Array;
  /** The span's end, or the day on which most prices stop where that is well before it. */
  pricedUntil: Day;
  comparisons: Comparison[];
}

export function performanceOf(
  history: History,
  wanted: Span,
  overlays: Overlay[],
  lastPriced: Day,
): Performance {
  const span = spanWithin(history, wanted);
  const length = span.to - span.from + 1;
  const pricedUntil = trustedUntil(lastPriced, span.to);
  return {
    history,
    span,
    shortened: wanted.from < span.from,
    outcome: outcomeOf(history, span),
    curve: portfolioCurve(history, span),
    values: new Float64Array(length).map((_, index) => valueOn(history, span.from + index)),
    invested: netInvested(history, span),
    estimated: new Uint8Array(length).map((_, index) => Number(isEstimatedOn(history, span.from + index))),
    pricedUntil,
    comparisons: overlays.map(({ benchmark, series }) => {
      const curve = benchmarkCurve(series, span);
      const covers = coversStart(series, span.from);
      const dataUntil = trustedUntil(series.days[series.days.length - 1], span.to);
      const sameMoney = covers ? sameMoneyIn(history, curve) : new Float64Array(length).fill(NaN);
      return {
        benchmark,
        curve,
        sameMoney,
        covers,
        dataUntil,
        comparedUntil: Math.min(dataUntil, pricedUntil),
      };
    }),
  };
}

/** The portfolio's own figures from the span's start up to a day. */
export function standingOn({ span, curve, values, invested, estimated }: Performance, day: Day) {
  const index = day - span.from;
  return {
    rate: curve.cumulative[index],
    gainCents: values[index] - invested[index],
    estimated: index > 0 && Boolean(estimated[0] || estimated[index]),
  };
}

/** Null where the series begins too late, or ended before the span began. */
export function gapOn(
  performance: Performance,
  comparison: Comparison,
  day: Day,
): (Difference & { cents: number }) | null {
  const index = day - performance.span.from;
  if (!comparison.covers || comparison.dataUntil <= performance.span.from) return null;
  return {
    ...differenceOf(
      performance.curve.cumulative[index],
      comparison.curve.cumulative[index],
      comparison.benchmark.kind,
    ),
    cents: Math.round(performance.values[index] - comparison.sameMoney[index]),
  };
}

export const PORTFOLIO_LINE = 'portfolio';
export const INVESTED_LINE = 'invested';

export function plotOf(performance: Performance, view: ChartView): PlotData {
  const { history, span, curve, values, invested, estimated, comparisons } = performance;
  const main: PlotLine = {
    key: PORTFOLIO_LINE,
    slot: 0,
    values: view === 'return' ? curve.cumulative : values,
    estimated,
  };
  const others = comparisons.map(({ benchmark, curve: { cumulative }, sameMoney }) => ({
    key: benchmark.code,
    slot: benchmark.slot,
    values: view === 'return' ? cumulative : sameMoney,
  }));
  if (view === 'return') return { span, unit: 'return', lines: [main, ...others] };

  const days = Array.from({ length: span.to - span.from }, (_, index) => span.from + 1 + index);
  const daysWith = (cents: Float64Array) => days.filter((day) => cents[day - history.firstDay] > 0);
  return {
    span,
    unit: 'cents',
    lines: [main, { key: INVESTED_LINE, slot: null, values: invested }, ...others],
    flows: { moneyIn: daysWith(history.moneyIn), moneyOut: daysWith(history.moneyOut) },
  };
}
