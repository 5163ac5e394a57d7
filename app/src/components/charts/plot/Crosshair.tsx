import type { Day } from '@consolidation/core';
import { memo } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { CORNER, GAP } from '../../../constants/look';
import { useSignal } from '../../../utils/signal';
import { Words } from '../../common/Words';
import type { Frame } from './frame';
import { markerPath, slotColor } from './markers';
import type { PlotData } from './plotData';
import type { Scrub } from './scrub';

const DOT = 20;

/** On the web, a layer of its own lets a piece move without the lines under it being painted again. */
export const FLOATING: ViewStyle = {
  position: 'absolute',
  top: 0,
  left: 0,
  ...(Platform.OS === 'web' && { willChange: 'transform' }),
};

const at = (x: number, y: number) => ({ transform: [{ translateX: x }, { translateY: y }] });

const Dot = memo(function Dot({ slot }: { slot: number | null }) {
  const theme = useTheme();
  return (
    <Svg width={DOT} height={DOT} viewBox="-7 -7 14 14">
      <Path d={markerPath(slot, 0, 0)} fill={slotColor(theme, slot)} stroke={theme.card} strokeWidth={1.25} />
    </Svg>
  );
});

interface CrosshairProps {
  data: PlotData;
  frame: Frame;
  scrub: Scrub;
  /** Lines about the day, such as its trades, shown beside the crosshair. */
  remarksOn?(day: Day): string[];
}

export function Crosshair({ data, frame, scrub, remarksOn }: CrosshairProps) {
  const theme = useTheme();
  const day = useSignal(scrub.day);
  const anchor = useSignal(scrub.anchor);
  if (day === null) return null;

  const x = frame.x(day);
  const height = frame.axis - frame.top;
  const remarks = remarksOn?.(day) ?? [];
  // The remarks take the half of the plot that the main line is not in.
  const below = frame.y(data.lines[0].values[day - data.span.from]) < frame.bottom / 2;
  const onLeft = x > frame.width / 2;
  return (
    <>
      {anchor !== null && (
        <View
          testID="selected-stretch"
          style={[
            FLOATING,
            at(Math.min(x, frame.x(anchor)), frame.top),
            { height, width: Math.abs(x - frame.x(anchor)), backgroundColor: theme.ink.brand, opacity: 0.16 },
          ]}
        />
      )}
      <View
        testID="crosshair"
        style={[FLOATING, at(x - 0.5, frame.top), { height, width: 1, backgroundColor: theme.ink.soft }]}
      />
      {[...data.lines].reverse().map(({ key, slot, values }) => {
        const value = values[day - data.span.from];
        return Number.isNaN(value) ? null : (
          <View
            key={key}
            testID="crosshair-dot"
            style={[FLOATING, at(x - DOT / 2, frame.y(value) - DOT / 2)]}
          >
            <Dot slot={slot} />
          </View>
        );
      })}
      {remarks.length > 0 && (
        <View
          style={[
            FLOATING,
            {
              width: onLeft ? x - DOT / 2 : frame.width - x - DOT / 2,
              alignItems: onLeft ? 'flex-end' : 'flex-start',
              height: frame.bottom,
              justifyContent: below ? 'flex-end' : 'flex-start',
            },
            at(onLeft ? 0 : x + DOT / 2, 0),
          ]}
        >
          <View
            style={{
              paddingVertical: GAP.xs,
              paddingHorizontal: GAP.sm,
              borderRadius: CORNER.control,
              backgroundColor: theme.muted,
              opacity: 0.96,
            }}
          >
            <Words testID="day-remarks" size="caption" numberOfLines={6}>
              {remarks.join('\n')}
            </Words>
          </View>
        </View>
      )}
    </>
  );
}
