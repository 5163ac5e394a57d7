import type { Day } from '@consolidation/core';
import { memo, useId } from 'react';
import Svg, { Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Area } from 'victory-native/lib/components/victory-primitives/area';
import { Curve } from 'victory-native/lib/components/victory-primitives/curve';
import { TYPEFACE } from '../../../constants/look';
import type { Frame } from './frame';
import { ESTIMATE_DASH, markerPath, slotColor, strokeWidthOf } from './markers';
import { type PlotData, type PlotLine, type Point, strokesOf } from './plotData';

const MARKER_SPACING = 84;
const FLOW_SPACING = 5;

/** Victory's primitives take points that are already laid out, which spares its chart components' work on each datum. */
const inPixels = (points: Point[], frame: Frame, from: Day, baseline = 0) =>
  points.map(({ x, y }) => ({ _x: frame.x(from + x), _y: y === null ? null : frame.y(y), _y0: baseline }));
const unscaled = (pixel: number) => Math.round(pixel * 10) / 10;
const PIXELS = { x: unscaled, y: unscaled };

function Axes({ frame }: { frame: Frame }) {
  const { border, inputBorder, ink } = useTheme();
  const { left, right, axis, fontSize } = frame;
  const lettering = { fontSize, fontFamily: TYPEFACE.regular, fill: ink.soft };
  return (
    <>
      {frame.levels.map(({ at, label }) => (
        <G key={label}>
          <Line
            testID={at === 0 ? 'zero-line' : undefined}
            x1={left}
            x2={right}
            y1={frame.y(at)}
            y2={frame.y(at)}
            stroke={at === 0 ? inputBorder : border}
            strokeWidth={at === 0 ? 1.5 : 1}
          />
          <Text
            {...lettering}
            fontFamily={at === 0 ? TYPEFACE.bold : TYPEFACE.regular}
            x={left - 6}
            y={frame.y(at) + fontSize * 0.35}
            textAnchor="end"
          >
            {label}
          </Text>
        </G>
      ))}
      <Path d={frame.dates.map(({ at }) => `M${frame.x(at)} ${axis}v4`).join('')} stroke={inputBorder} />
      {frame.dates.map(({ at, label, centre }) => (
        <Text key={at} {...lettering} x={centre} y={axis + fontSize * 1.85} textAnchor="middle">
          {label}
        </Text>
      ))}
    </>
  );
}

/** Each line's markers start at a different place, so that those of close lines do not pile up. */
function markersAlong({ slot, values }: PlotLine, frame: Frame, from: Day): string {
  const indexes = new Set([values.length - 1]);
  for (
    let x = frame.left + 24 + (((slot ?? 0) * 19) % 57);
    slot && x < frame.right - 20;
    x += MARKER_SPACING
  ) {
    indexes.add(frame.dayAt(x) - from);
  }
  return [...indexes]
    .filter((index) => !Number.isNaN(values[index]))
    .map((index) => markerPath(slot, frame.x(from + index), frame.y(values[index])))
    .join('');
}

function Stroke({ line, frame, from }: { line: PlotLine; frame: Frame; from: Day }) {
  const theme = useTheme();
  const color = slotColor(theme, line.slot);
  const { solid, dashed } = strokesOf(line);
  const pen = { fill: 'none', stroke: color, strokeWidth: strokeWidthOf(line.slot), strokeLinejoin: 'round' };
  const shape = { scale: PIXELS, interpolation: line.slot === null ? 'stepAfter' : 'linear' };
  return (
    <G testID={`line-${line.key}`}>
      {solid.length > 0 && <Curve {...shape} data={inPixels(solid, frame, from)} style={pen} />}
      {dashed.length > 0 && (
        <Curve
          {...shape}
          data={inPixels(dashed, frame, from)}
          style={{ ...pen, strokeWidth: 2, strokeDasharray: ESTIMATE_DASH }}
        />
      )}
      {line.slot !== null && (
        <Path d={markersAlong(line, frame, from)} fill={color} stroke={theme.card} strokeWidth={1} />
      )}
    </G>
  );
}

/** Shades from the main line to zero, fading as it nears it from either side. */
function Shade({ line, frame, from }: { line: PlotLine; frame: Frame; from: Day }) {
  const color = slotColor(useTheme(), line.slot);
  const id = `shade${useId().replace(/\W/g, '')}`;
  const baseline = frame.y(Math.min(frame.high, Math.max(frame.low, 0)));
  const { solid } = strokesOf({ ...line, estimated: undefined });
  return (
    <>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} x2={0} y1={frame.top} y2={frame.bottom}>
          <Stop offset={0} stopColor={color} stopOpacity={0.24} />
          <Stop
            offset={(baseline - frame.top) / (frame.bottom - frame.top)}
            stopColor={color}
            stopOpacity={0.02}
          />
          <Stop offset={1} stopColor={color} stopOpacity={baseline < frame.bottom ? 0.16 : 0.02} />
        </LinearGradient>
      </Defs>
      <Area
        scale={PIXELS}
        interpolation="linear"
        groupComponent={<G />}
        data={inPixels(solid, frame, from, baseline)}
        style={{ fill: `url(#${id})`, stroke: 'none' }}
      />
    </>
  );
}

function arrowheads(days: Day[], frame: Frame, tip: number, rise: number): string {
  let last = -Infinity;
  return days
    .map(frame.x)
    .filter((x) => x - last >= FLOW_SPACING && (last = x))
    .map((x) => `M${x.toFixed(1)} ${tip}l3 ${rise}h-6z`)
    .join('');
}

/** Memoised, since drawing it again on each move of the crosshair would drop frames. */
export const PlotDrawing = memo(function PlotDrawing({ data, frame }: { data: PlotData; frame: Frame }) {
  const { ink } = useTheme();
  const { from } = data.span;
  return (
    <Svg aria-hidden testID="plot-drawing" width={frame.width} height={frame.height}>
      <Shade line={data.lines[0]} frame={frame} from={from} />
      <Axes frame={frame} />
      {[...data.lines].reverse().map((line) => (
        <Stroke key={line.key} line={line} frame={frame} from={from} />
      ))}
      {data.flows && (
        <>
          <Path
            testID="money-in-marks"
            d={arrowheads(data.flows.moneyIn, frame, frame.bottom + 4, 5)}
            fill={ink.gain}
          />
          <Path
            testID="money-out-marks"
            d={arrowheads(data.flows.moneyOut, frame, frame.bottom + 16, -5)}
            fill={ink.loss}
          />
        </>
      )}
    </Svg>
  );
});
