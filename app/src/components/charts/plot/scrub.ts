import type { Day, Span } from '@consolidation/core';
import { useMemo } from 'react';
import { type Signal, signal } from '../../../utils/signal';

/** Outside React, so that a move renders the crosshair and the figures, and never the lines. */
export interface Scrub {
  /** The day under the crosshair, or null at rest. */
  day: Signal<Day | null>;
  /** Where a stretch that is being selected began. */
  anchor: Signal<Day | null>;
}

/** A new one for each span, so that no crosshair is ever left on a day outside it. */
export function useScrub({ from, to }: Span): Scrub {
  return useMemo(
    () => ({ from, to, day: signal<Day | null>(null), anchor: signal<Day | null>(null) }),
    [from, to],
  );
}

const MONTH = 30;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowRight: 1,
  ArrowDown: -7,
  ArrowUp: 7,
  PageDown: -MONTH,
  PageUp: MONTH,
  Home: -Infinity,
  End: Infinity,
};

export const keyStep = (key: string, shift: boolean): number | undefined =>
  KEY_STEPS[key] && KEY_STEPS[key] * (shift ? 7 : 1);

/** A screen reader's swipe crosses any span in about as many steps as a month has days. */
export const swipeStep = ({ from, to }: Span) => Math.max(1, Math.round((to - from) / MONTH));

export function moveScrub({ day }: Scrub, { from, to }: Span, step: number): Day {
  const next = Math.min(to, Math.max(from, (day.get() ?? to) + step));
  day.set(next);
  return next;
}
