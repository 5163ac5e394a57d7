import { useCallback, useState, useSyncExternalStore } from 'react';
import { prefer, type Preferences, preferences } from '../services/preferences';

export function usePreference<Key extends keyof Preferences>(key: Key) {
  const value = useSyncExternalStore(preferences.subscribe, () => preferences.get()[key]);
  return [value, useCallback((next: Preferences[Key]) => prefer({ [key]: next }), [key])] as const;
}

/** A screen's range, which starts as Home's and changes without redrawing Home behind it. */
export const useOwnRange = () => useState(() => preferences.get().range);
