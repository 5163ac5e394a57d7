import type { Day, Span } from '@consolidation/core';
import { type KeyboardEvent, type ReactNode, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSignal } from '../../../utils/signal';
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

function gestureFor(frame: Frame, scrub: Scrub, onSelect: ScrubSurfaceProps['onSelect']) {
  let touchedOn: Day = 0;
  const follow = ({ x }: { x: number }) => scrub.day.set(frame.dayAt(x));
  const drag = () =>
    Gesture.Pan()
      .runOnJS(true)
      .onBegin(({ x }) => (touchedOn = frame.dayAt(x)))
      .onStart((event) => {
        if (onSelect) scrub.anchor.set(touchedOn);
        follow(event);
      })
      .onUpdate(follow)
      .onEnd((_, completed) => {
        endSelection(scrub, completed ? onSelect : undefined);
        scrub.day.set(null);
      });
  // A finger scrubs once it moves sideways or rests. One that moves up or down is left to the page.
  const finger = Gesture.Race(
    drag()
      .withTestId('scrub-drag')
      .activeOffsetX([-SIDEWAYS_SLOP, SIDEWAYS_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP]),
    drag().activateAfterLongPress(HOLD_MS),
  );
  const pointer = Gesture.Hover()
    .runOnJS(true)
    .onBegin(follow)
    .onUpdate(follow)
    .onFinalize(() => scrub.anchor.get() === null && scrub.day.set(null));
  return Gesture.Simultaneous(finger, pointer);
}

/** What keys and screen readers drive: a slider over the days. */
function DaySlider({
  span,
  scrub,
  summary,
  describe,
  onSelect,
}: Omit<ScrubSurfaceProps, 'frame' | 'children'>) {
  const day = useSignal(scrub.day) ?? span.to;
  const rest = () => [scrub.day, scrub.anchor].forEach((each) => each.set(null));

  function onKeyDown(event: KeyboardEvent) {
    const step = keyStep(event.key, event.shiftKey);
    if (step) moveScrub(scrub, span, step);
    else if (event.key === 'Escape') rest();
    else if (event.key !== 'Enter' || !onSelect) return;
    else if (scrub.anchor.get() === null) [scrub.day, scrub.anchor].forEach((each) => each.set(day));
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
        moveScrub(scrub, span, swipeStep(span) * (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onBlur={rest}
      style={[StyleSheet.absoluteFill, { outlineOffset: 3 }]}
      {...platformProps}
    />
  );
}

export function ScrubSurface({ frame, children, ...slider }: ScrubSurfaceProps) {
  const { scrub, onSelect } = slider;
  const gesture = useMemo(() => gestureFor(frame, scrub, onSelect), [frame, scrub, onSelect]);
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
          {children}
        </View>
        <DaySlider {...slider} />
      </View>
    </GestureDetector>
  );
}
