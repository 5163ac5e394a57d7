import { DEFAULT_BENCHMARK_CODE, type Language, type RangeName } from '@consolidation/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CurrencyLabel } from '../utils/notation';
import { signal } from '../utils/signal';

export interface Preferences {
  /** The account's language as last seen; null follows the device. */
  language: Language | null;
  appearance: 'system' | 'light' | 'dark';
  currency: CurrencyLabel;
  range: RangeName;
  /** Benchmark codes: at most one on Home, and several on the Benchmarks screen. */
  homeOverlay: string[];
  comparedOverlay: string[];
}

const STORAGE_KEY = 'preferences';

const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  appearance: 'system',
  currency: 'R$',
  range: '12M',
  homeOverlay: [DEFAULT_BENCHMARK_CODE],
  comparedOverlay: [DEFAULT_BENCHMARK_CODE],
};

export const preferences = signal(DEFAULT_PREFERENCES);

export async function restorePreferences(): Promise<void> {
  preferences.set({
    ...DEFAULT_PREFERENCES,
    ...JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'),
  });
}

export function prefer(changes: Partial<Preferences>): void {
  preferences.set({ ...preferences.get(), ...changes });
  void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences.get()));
}
