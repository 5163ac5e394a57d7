import type { Day, Span } from '@consolidation/core';

export interface PlotLine {
  key: string;
  /** Picks the colour and the marker: 0 is the portfolio's. Null is a grey line of reference, drawn in steps. */
  slot: number | null;
  /** One a day from the span's start. NaN where the line has not begun. */
  values: Float64Array;
  /** Days that are drawn dashed. */
  estimated?: Uint8Array;
}

export interface PlotData {
  span: Span;
  /** The first is the main line, drawn heavier and shaded. */
  lines: PlotLine[];
  unit: 'return' | 'cents';
  /** Days with money in or out, marked under the lines. */
  flows?: { moneyIn: Day[]; moneyOut: Day[] };
}

export interface Point {
  x: number;
  /** Null breaks the line. */
  y: number | null;
}

const POINTS_PER_LINE = 400;

/** The indexes from `first` to `last` worth drawing: both ends, and each bucket's lowest and highest. */
function keptIndexes(values: Float64Array, first: number, last: number, bucket: number): number[] {
  const kept = new Set([first]);
  for (let start = first + 1; start < last; start += bucket) {
    let low = start;
    let high = start;
    for (let index = start + 1; index < Math.min(start + bucket, last); index++) {
      if (values[index] < values[low]) low = index;
      if (values[index] > values[high]) high = index;
    }
    kept.add(Math.min(low, high)).add(Math.max(low, high));
  }
  return [...kept.add(last)];
}

/** A line's points, thinned, as its known and its estimated stretches. `x` counts days from the span's start. */
export function strokesOf({ values, estimated }: PlotLine): { solid: Point[]; dashed: Point[] } {
  const strokes = { solid: [] as Point[], dashed: [] as Point[] };
  const bucket = values.length <= POINTS_PER_LINE ? 1 : Math.ceil((2 * values.length) / POINTS_PER_LINE);
  const isDashed = (step: number) => Boolean(estimated?.[step] || estimated?.[step + 1]);
  let first = values.findIndex((value) => !Number.isNaN(value));
  while (first >= 0 && first < values.length - 1) {
    let last = first + 1;
    while (last < values.length - 1 && isDashed(last) === isDashed(first)) last++;
    const points = isDashed(first) ? strokes.dashed : strokes.solid;
    if (points.length > 0) points.push({ x: first - 0.5, y: null });
    for (const x of keptIndexes(values, first, last, bucket)) points.push({ x, y: values[x] });
    first = last;
  }
  return strokes;
}
