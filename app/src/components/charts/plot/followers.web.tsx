import type { Day } from '@consolidation/core';
import { useLayoutEffect, useRef } from 'react';
import type { FollowingSpotProps, FollowingTextProps } from './followers';
import type { Following } from './following';

// A browser draws and runs scripts on one thread, and on a slow phone a render for each move leaves
// too little of the frame. So these two write to their elements directly.

/** Laying text out is most of a move's cost, so texts take turns. They trail a moving crosshair by a frame or two. */
const TEXTS_PER_FRAME = 4;
const waiting = new Set<() => void>();
let frameAsked = false;

function writeWaiting(): void {
  for (const write of [...waiting].slice(0, TEXTS_PER_FRAME)) {
    waiting.delete(write);
    write();
  }
  frameAsked = waiting.size > 0;
  if (frameAsked) requestAnimationFrame(writeWaiting);
}

function inTurn(write: () => void): void {
  waiting.add(write);
  if (!frameAsked) requestAnimationFrame(writeWaiting);
  frameAsked = true;
}

function useFollower<Node extends HTMLElement>(
  { scrub, restingDay }: Following,
  update: (node: Node, day: Day) => void,
  takesTurns = false,
) {
  const ref = useRef<Node>(null);
  useLayoutEffect(() => {
    const follow = () => void (ref.current && update(ref.current, scrub.day.get() ?? restingDay));
    follow();
    const unsubscribe = scrub.day.subscribe(takesTurns ? () => inTurn(follow) : follow);
    return () => {
      unsubscribe();
      waiting.delete(follow);
    };
  });
  return ref;
}

export function FollowingText({ textOn, ...following }: FollowingTextProps) {
  const write = (span: HTMLElement, day: Day) => {
    const node = span.firstChild ?? span.appendChild(new Text());
    const text = textOn(day);
    if (node.nodeValue !== text) node.nodeValue = text;
  };
  return <span ref={useFollower(following, write, true)} />;
}

const FLOATING = { position: 'absolute', top: 0, left: 0, display: 'flex', willChange: 'transform' } as const;

export function FollowingSpot({ placeOn, testID, children, ...following }: FollowingSpotProps) {
  const ref = useFollower<HTMLDivElement>(following, ({ style }, day) => {
    const [x, y] = placeOn(day);
    style.transform = Number.isNaN(y) ? 'scale(0)' : `translate(${x}px, ${y}px)`;
  });
  return (
    <div ref={ref} data-testid={testID} style={FLOATING}>
      {children}
    </div>
  );
}
