import type { Day } from '@consolidation/core';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { CORNER, GAP } from '../../../constants/look';
import { useSignal } from '../../../utils/signal';
import { Words } from '../../common/Words';
import { FollowingSpot, FollowingText } from './followers';
import { type Following, Isolated, useIsScrubbing, useOnDay } from './following';
import type { Frame } from './frame';
import { markerPath, slotColor } from './markers';
import type { PlotData } from './plotData';
import type { Scrub } from './scrub';

const DOT = 20;

const Dot = memo(function Dot({ slot }: { slot: number | null }) {
  const theme = useTheme();
  return (
    <Svg width={DOT} height={DOT} viewBox="-7 -7 14 14">
      <Path d={markerPath(slot, 0, 0)} fill={slotColor(theme, slot)} stroke={theme.card} strokeWidth={1.25} />
    </Svg>
  );
});

function Stretch({ following, frame, anchor }: { following: Following; frame: Frame; anchor: Day }) {
  const { ink } = useTheme();
  const [start, end] = [frame.x(anchor), useOnDay(following, frame.x)];
  const box = {
    left: Math.min(start, end),
    width: Math.abs(end - start),
    top: frame.top,
    height: frame.axis - frame.top,
  };
  return (
    <View
      testID="selected-stretch"
      style={[box, { position: 'absolute', backgroundColor: ink.brand, opacity: 0.16 }]}
    />
  );
}

interface CrosshairProps {
  data: PlotData;
  frame: Frame;
  scrub: Scrub;
  /** Lines about the day, such as its trades, shown beside the crosshair. */
  remarksOn?(day: Day): string;
}

const Bubble = styled.View`
  max-width: 100%;
  padding: ${GAP.xs}px ${GAP.sm}px;
  border-radius: ${CORNER.control}px;
  background-color: ${({ theme }) => theme.muted};
`;

/** Keeps to the corner that is furthest from the main line's dot. */
function Remarks({
  following,
  data,
  frame,
  remarksOn,
}: Required<Omit<CrosshairProps, 'scrub'>> & { following: Following }) {
  const onLeft = useOnDay(following, (day) => frame.x(day) > (frame.left + frame.right) / 2);
  const below = useOnDay(
    following,
    (day) => frame.y(data.lines[0].values[day - data.span.from]) < frame.bottom / 2,
  );
  const room = { width: frame.right - frame.left, height: frame.bottom - 2 };
  return (
    <FollowingSpot
      testID="remarks-spot"
      {...following}
      placeOn={(day) => [frame.left, remarksOn(day) ? 0 : NaN]}
    >
      <View style={room}>
        <Isolated
          style={{
            alignItems: onLeft ? 'flex-start' : 'flex-end',
            justifyContent: below ? 'flex-end' : 'flex-start',
          }}
        >
          <Bubble>
            <Words testID="day-remarks" size="caption">
              <FollowingText {...following} textOn={remarksOn} />
            </Words>
          </Bubble>
        </Isolated>
      </View>
    </FollowingSpot>
  );
}

export function Crosshair({ data, frame, scrub, remarksOn }: CrosshairProps) {
  const { ink } = useTheme();
  const scrubbing = useIsScrubbing(scrub);
  const anchor = useSignal(scrub.anchor);
  if (!scrubbing) return null;
  const following = { scrub, restingDay: data.span.to };
  return (
    <Isolated aria-hidden>
      {anchor !== null && <Stretch following={following} frame={frame} anchor={anchor} />}
      <FollowingSpot testID="crosshair" {...following} placeOn={(day) => [frame.x(day) - 0.5, frame.top]}>
        <View style={{ height: frame.axis - frame.top, width: 1, backgroundColor: ink.soft }} />
      </FollowingSpot>
      {[...data.lines].reverse().map(({ key, slot, values }) => (
        <FollowingSpot
          key={key}
          testID="crosshair-dot"
          {...following}
          placeOn={(day) => [frame.x(day) - DOT / 2, frame.y(values[day - data.span.from]) - DOT / 2]}
        >
          <Dot slot={slot} />
        </FollowingSpot>
      ))}
      {remarksOn && <Remarks following={following} data={data} frame={frame} remarksOn={remarksOn} />}
    </Isolated>
  );
}
