import type { Connection, Consent } from '@consolidation/core';
import { queryOptions } from '@tanstack/react-query';
import { backend, read } from './backend';
import { consentBrowser } from './consentBrowser';

export const CONNECTIONS = 'connections';

const BUSY_POLL_MS = 1_000;
const IDLE_POLL_MS = 60_000;

const isBusy = (connection?: Connection) =>
  connection?.state === 'pending' || connection?.state === 'syncing';

export const connectionQueries = {
  all: () =>
    queryOptions({
      queryKey: [CONNECTIONS],
      queryFn: () => read<Connection[]>('/connections'),
      refetchInterval: ({ state: { data = [] } }) =>
        data.length > 0 && (data.some(isBusy) ? BUSY_POLL_MS : IDLE_POLL_MS),
      meta: { keptOffline: true },
    }),
  one: (id: string) =>
    queryOptions({
      queryKey: [CONNECTIONS, id],
      queryFn: () => read<Connection>(`/connections/${id}`),
      refetchInterval: ({ state }) => isBusy(state.data) && BUSY_POLL_MS,
    }),
};

/** Call it straight from the tap: a browser blocks a window that opens any later. */
export async function linkInstitution(institutionId: string): Promise<Connection> {
  const browser = consentBrowser.prepare();
  try {
    const consent = (
      await backend.post<Consent>('/consents', { institutionId, client: consentBrowser.client })
    ).data;
    await browser.show(consent);
    // However the page was closed, only the connector knows what the user answered.
    return (await backend.post<Connection>('/connections', { consentId: consent.id })).data;
  } finally {
    browser.close();
  }
}

export const syncConnection = (id: string) => backend.post(`/connections/${id}/sync`, {});
export const removeConnection = (id: string) => backend.delete(`/connections/${id}`);
