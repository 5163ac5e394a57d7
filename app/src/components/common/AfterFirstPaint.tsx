import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** For what lies below the first screenful, so that it does not hold up what the user sees first. */
export function AfterFirstPaint({ children }: { children: ReactNode }) {
  const [due, setDue] = useState(false);
  useEffect(() => {
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setDue(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return due ? children : null;
}
