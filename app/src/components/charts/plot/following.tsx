import type { Day } from '@consolidation/core';
import { useSyncExternalStore } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import type { Scrub } from './scrub';

export interface Following {
  scrub: Scrub;
  /** The day that is shown while there is no crosshair. */
  restingDay: Day;
}

/** Renders again only when what it picks from the day changes. */
export function useOnDay<Value extends number | boolean>(
  { scrub, restingDay }: Following,
  pick: (day: Day) => Value,
): Value {
  return useSyncExternalStore(scrub.day.subscribe, () => pick(scrub.day.get() ?? restingDay));
}

export const useIsScrubbing = (scrub: Scrub) =>
  useSyncExternalStore(scrub.day.subscribe, () => scrub.day.get() !== null);

const { isolated } = StyleSheet.create({
  isolated: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    pointerEvents: 'none',
    ...(Platform.OS === 'web' && { contain: 'strict' }),
  },
});

/** Covers its parent and has no say in its size, so a change inside lays out nothing outside. */
export const Isolated = ({ style, ...rest }: ViewProps) => <View style={[isolated, style]} {...rest} />;
