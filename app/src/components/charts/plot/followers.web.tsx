import type { Day } from '@consolidation/core';
import { useLayoutEffect, useRef } from 'react';
import type { FollowingSpotProps, FollowingTextProps } from './followers';
import type { Following } from './following';

// A browser draws and runs scripts on one thread, and on a slow phone a render for each move leaves
// too little of the frame. So these two write to their elements directly.

function useFollower<Node extends HTMLElement>(
  { scrub, restingDay }: Following,
  update: (node: Node, day: Day) => void,
) {
  const ref = useRef<Node>(null);
  useLayoutEffect(() => {
    const follow = () => ref.current && update(ref.current, scrub.day.get() ?? restingDay);
    follow();
    return scrub.day.subscribe(follow);
  });
  return ref;
}

export function FollowingText({ textOn, ...following }: FollowingTextProps) {
  const ref = useFollower(following, (span, day) => {
    const node = span.firstChild ?? span.appendChild(new Text());
    const text = textOn(day);
    if (node.nodeValue !== text) node.nodeValue = text;
  });
  return <span ref={ref} />;
}

const FLOATING = { position: 'absolute', top: 0, left: 0, display: 'flex' } as const;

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
