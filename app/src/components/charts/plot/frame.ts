import type { Day } from '@consolidation/core';
import { labelWidth } from '../../../utils/labelWidth';
import type { Notation } from '../../../utils/notation';
import type { PlotData } from './plotData';
import { dateTicks, type Tick, valueTicks } from './ticks';

const AXIS_FONT = 11;
const EDGE = 7;
const FLOW_STRIP = 18;

/** The same in every state and view, so that nothing under the plot moves when it loads or changes. */
export const plotHeight = (windowWidth: number, textScale: number) =>
  Math.round((windowWidth > 600 ? 280 : 212) + 60 * (textScale - 1));

function extentOf({ lines, unit }: PlotData): [number, number] {
  let low = unit === 'return' ? 0 : Infinity;
  let high = -low;
  for (const { values } of lines) {
    for (let index = 0; index < values.length; index++) {
      if (values[index] < low) low = values[index];
      if (values[index] > high) high = values[index];
    }
  }
  return [low, high];
}

/** Leaves out an outer tick that the lines barely head for, rather than waste a whole step on it. */
function levelsOf(data: PlotData, most: number, write: Notation) {
  const [lowest, highest] = extentOf(data);
  const ticks = valueTicks(lowest, highest, most, data.unit, write);
  const step = ticks[1].at - ticks[0].at;
  const reach = ticks.length > 4 ? 0.6 * step : Infinity;
  const levels = ticks.filter(({ at }) => at > lowest - reach && at < highest + reach);
  const kept = levels.length >= 3 ? levels : ticks;
  return {
    levels: kept,
    low: kept[0] === ticks[0] ? ticks[0].at : Math.min(kept[0].at, lowest - step / 10),
    high:
      kept.at(-1) === ticks.at(-1)
        ? kept[kept.length - 1].at
        : Math.max(kept[kept.length - 1].at, highest + step / 10),
  };
}

/** Moves labels in from the edges, and drops any that would then touch the one before. */
function placeLabels(ticks: Tick[], x: (day: Day) => number, width: number, fontSize: number) {
  let taken = -Infinity;
  return ticks.flatMap(({ at, label }) => {
    const half = labelWidth(label, fontSize) / 2;
    const centre = Math.min(Math.max(x(at), half), width - half);
    if (centre - half < taken + 4) return [];
    taken = centre + half;
    return [{ at, label, centre }];
  });
}

/** Where everything goes in a plot of this size. The drawing and the crosshair share it. */
export function frameOf(data: PlotData, width: number, height: number, textScale: number, write: Notation) {
  const { from, to } = data.span;
  const fontSize = AXIS_FONT * textScale;
  const top = Math.max(EDGE, fontSize * 0.75);
  const axis = height - fontSize * 2.25;
  const bottom = axis - (data.flows ? FLOW_STRIP : 0);
  const { levels, low, high } = levelsOf(
    data,
    Math.min(6, Math.floor((bottom - top) / (fontSize * 2.5))),
    write,
  );
  const left = Math.max(...levels.map(({ label }) => labelWidth(label, fontSize))) + EDGE;
  const right = width - EDGE;
  const x = (day: Day) => left + ((day - from) / (to - from)) * (right - left);
  return {
    width,
    height,
    fontSize,
    left,
    right,
    top,
    bottom,
    /** Under the strip of flows, where the dates hang from. */
    axis,
    low,
    high,
    levels,
    dates: placeLabels(dateTicks(data.span, right - left, fontSize, write), x, width, fontSize),
    x,
    y: (value: number) => bottom - ((value - low) / (high - low)) * (bottom - top),
    dayAt: (position: number): Day =>
      Math.min(to, Math.max(from, from + Math.round(((position - left) / (right - left)) * (to - from)))),
  };
}

export type Frame = ReturnType<typeof frameOf>;
