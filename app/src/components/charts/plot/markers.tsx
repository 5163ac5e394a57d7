import { memo } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import type { Look } from '../../../constants/look';

const CIRCLE = 'm-4 0a4 4 0 1 0 8 0a4 4 0 1 0 -8 0z';
/** Square, triangle, diamond, cross, upturned triangle and star. Dashes are kept for estimates, so shapes tell lines apart. */
const SHAPES = [
  'm-3.5 -3.5h7v7h-7z',
  'm0 -5l5 8.5h-10z',
  'm0 -5l5 5l-5 5l-5 -5z',
  'm-1.7 -5h3.4v3.3h3.3v3.4h-3.3v3.3h-3.4v-3.3h-3.3v-3.4h3.3z',
  'm0 5l5 -8.5h-10z',
  'm0 -6l1.8 3.8l4.2 .4l-3.2 2.8l1 4.2l-3.8 -2.2l-3.8 2.2l1 -4.2l-3.2 -2.8l4.2 -.4z',
];

export const markerPath = (slot: number | null, x: number, y: number) =>
  `M${x.toFixed(1)} ${y.toFixed(1)}${slot ? SHAPES[(slot - 1) % SHAPES.length] : CIRCLE}`;

export const slotColor = ({ series, inputBorder, dark, ink }: Look, slot: number | null) =>
  slot === null ? (dark ? ink.soft : inputBorder) : series[slot && 1 + ((slot - 1) % (series.length - 2))];

export const strokeWidthOf = (slot: number | null) => (slot === 0 ? 2.5 : 1.5);

export const ESTIMATE_DASH = '5,5';

/** A sample of a line, as a legend or a chip shows it. */
export const LineSample = memo(function LineSample({
  slot,
  dashed,
}: {
  slot: number | null;
  dashed?: boolean;
}) {
  const theme = useTheme();
  const color = slotColor(theme, slot);
  return (
    <Svg aria-hidden width={22} height={14} style={{ flexShrink: 0 }}>
      <Line
        x1={0}
        x2={22}
        y1={7}
        y2={7}
        stroke={color}
        strokeWidth={strokeWidthOf(slot)}
        strokeDasharray={dashed ? ESTIMATE_DASH : undefined}
      />
      {slot ? <Path d={markerPath(slot, 11, 7)} fill={color} /> : null}
    </Svg>
  );
});
