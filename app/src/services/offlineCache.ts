import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { preferences } from './preferences';
import { OFFLINE_CACHE_KEY, rememberedUser } from './session';

/** Android reads about 2 MB from one key. Benchmarks are left out once the cache would pass half of that. */
export const CACHE_BUDGET = 1_000_000;

function isKept({ meta, state }: Query): boolean {
  const { homeOverlay, comparedOverlay } = preferences.get();
  const chosen = [...homeOverlay, ...comparedOverlay].some((code) => code === meta?.benchmarkCode);
  // A query whose last refresh failed still has its data, which is what offline use needs.
  return state.data !== undefined && (meta?.keptOffline === true || chosen);
}

export function serializeCache(cache: PersistedClient): string {
  const [homeCode] = preferences.get().homeOverlay;
  const all = cache.clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
  }));
  const queries = all.filter(({ meta }) => meta?.keptOffline);
  const series = all
    .filter(({ meta }) => meta?.benchmarkCode)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(
      ({ meta }, index, sorted) =>
        sorted.findIndex((each) => each.meta?.benchmarkCode === meta?.benchmarkCode) === index,
    )
    .sort((a, b) => Number(b.meta?.benchmarkCode === homeCode) - Number(a.meta?.benchmarkCode === homeCode));

  const text = () =>
    JSON.stringify({ ...cache, clientState: { mutations: [], queries: [...queries, ...series] } });
  let serialized = text();
  while (serialized.length > CACHE_BUDGET && series.pop()) serialized = text();
  return serialized;
}

export function offlineCacheOptions(userId: string): Omit<PersistQueryClientOptions, 'queryClient'> {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // A write that was waiting its turn, here or in another tab, must not outlive the sign-out.
    async setItem(key: string, value: string) {
      if ((await rememberedUser()) === userId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: OFFLINE_CACHE_KEY, serialize: serializeCache }),
    buster: `1:${userId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: isKept, shouldDehydrateMutation: () => false },
  };
}
