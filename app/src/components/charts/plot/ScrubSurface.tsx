import type { Day, Span } from '@consolidation/core';
import { type KeyboardEvent, type ReactNode, useMemo, useState } from 'react';
import { Platform, type PointerEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Frame } from './frame';
import { keyStep, moveScrub, type Scrub, swipeStep } from './scrub';

const SIDEWAYS_SLOP = 5;
const SCROLL_SLOP = 12;
const HOLD_MS = 160;
const SWIPES = [{ name: 'increment' }, { name: 'decrement' }];

export interface ScrubSurfaceProps {
  span: Span;
  frame: Frame;
  scrub: Scrub;
  /** For screen readers: the whole chart in a sentence, and then one day of it. */
  summary: string;
  describe(day: Day): string;
  /** While this is given, a drag selects a stretch. */
  onSelect?(stretch: Span): void;
  children: ReactNode;
}

function endSelection({ day, anchor }: Scrub, onSelect: ScrubSurfaceProps['onSelect']): void {
  const [first, second] = [anchor.get(), day.get()];
  anchor.set(null);
  if (first !== null && second !== null && first !== second)
    onSelect?.({ from: Math.min(first, second), to: Math.max(first, second) });
}

/** A finger scrubs once it moves sideways or rests. One that moves up or down is left to the page. */
function dragFor(frame: Frame, scrub: Scrub, onSelect: ScrubSurfaceProps['onSelect']) {
  let touchedOn: Day = 0;
  let hold: ReturnType<typeof setTimeout> | undefined;
  const follow = ({ x }: { x: number }) => scrub.day.set(frame.dayAt(x));
  return Gesture.Pan()
    .runOnJS(true)
    .withTestId('scrub-drag')
    .activeOffsetX([-SIDEWAYS_SLOP, SIDEWAYS_SLOP])
    .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
    .onBegin((event) => {
      touchedOn = frame.dayAt(event.x);
      hold = setTimeout(follow, HOLD_MS, event);
    })
    .onStart((event) => {
      clearTimeout(hold);
      if (onSelect) scrub.anchor.set(touchedOn);
      follow(event);
    })
    .onUpdate(follow)
    .onFinalize((_, completed) => {
      clearTimeout(hold);
      endSelection(scrub, completed ? onSelect : undefined);
      scrub.day.set(null);
    });
}

/** What keys and screen readers drive: a slider over the days. */
function DaySlider({
  span,
  scrub,
  summary,
  describe,
  onSelect,
}: Omit<ScrubSurfaceProps, 'frame' | 'children'>) {
  // It follows its own steps only: wording every day that a finger passes over would slow the finger.
  const [steppedTo, setSteppedTo] = useState<Day | null>(null);
  const day = Math.min(span.to, Math.max(span.from, steppedTo ?? span.to));
  const stepBy = (step: number) => setSteppedTo(moveScrub(scrub, span, step));
  function rest() {
    [scrub.day, scrub.anchor].forEach((each) => each.set(null));
    setSteppedTo(null);
  }

  function onKeyDown(event: KeyboardEvent) {
    const step = keyStep(event.key, event.shiftKey);
    if (step) stepBy(step);
    else if (event.key === 'Escape') rest();
    else if (event.key !== 'Enter' || !onSelect) return;
    else if (scrub.anchor.get() === null)
      [scrub.day, scrub.anchor].forEach((each) => each.set(scrub.day.get() ?? span.to));
    else endSelection(scrub, onSelect);
    event.preventDefault();
  }

  const platformProps =
    Platform.OS === 'web'
      ? {
          onKeyDown,
          'aria-valuemin': 0,
          'aria-valuemax': span.to - span.from,
          'aria-valuenow': day - span.from,
        }
      : { accessibilityRole: 'adjustable' as const, accessibilityActions: SWIPES };
  return (
    <View
      accessible
      role={Platform.OS === 'web' ? 'slider' : undefined}
      testID="plot-slider"
      tabIndex={0}
      aria-label={summary}
      aria-valuetext={describe(day)}
      onAccessibilityAction={({ nativeEvent }) =>
        stepBy(swipeStep(span) * (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onBlur={rest}
      style={[StyleSheet.absoluteFill, { outlineOffset: 3 }]}
      {...platformProps}
    />
  );
}

export function ScrubSurface({ frame, children, ...slider }: ScrubSurfaceProps) {
  const { scrub, onSelect } = slider;
  const drag = useMemo(() => dragFor(frame, scrub, onSelect), [frame, scrub, onSelect]);
  const isHover = ({ nativeEvent }: PointerEvent) =>
    nativeEvent.pointerType === 'mouse' && nativeEvent.buttons === 0;
  return (
    <>
      {/* Outside the detector, which would take Enter for a touch. */}
      <DaySlider {...slider} />
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onPointerMove={(event) => isHover(event) && scrub.day.set(frame.dayAt(event.nativeEvent.offsetX))}
          onPointerLeave={(event) => isHover(event) && scrub.day.set(null)}
        >
          {children}
        </View>
      </GestureDetector>
    </>
  );
}
