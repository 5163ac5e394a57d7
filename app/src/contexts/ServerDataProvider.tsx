import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useState } from 'react';
import { offlineCacheOptions } from '../services/offlineCache';

const FRESH_MS = 60_000;

// Calls are always tried, since a server on the home network answers with no internet.
const newClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: FRESH_MS, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Give it the user's id as its `key` too, so that nothing in memory passes from one user to the next. */
export function ServerDataProvider({ userId, children }: { userId: string | null; children: ReactNode }) {
  const [client] = useState(newClient);
  const [persistOptions] = useState(() => userId && offlineCacheOptions(userId));
  if (!persistOptions) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={persistOptions}
      onSuccess={() => client.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
