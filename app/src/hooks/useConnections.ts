import type { Connection } from '@consolidation/core';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import {
  connectionQueries,
  CONNECTIONS,
  linkInstitution,
  removeConnection,
  syncConnection,
} from '../services/connectionService';
import { LEDGER } from '../services/portfolioService';

export const useConnections = () => useQuery(connectionQueries.all());

export function useConnectionsRefresh() {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: [CONNECTIONS] });
}

export const useSyncNow = () =>
  useMutation({ mutationFn: syncConnection, onSettled: useConnectionsRefresh() });
export const useConnectionRemoval = () =>
  useMutation({ mutationFn: removeConnection, onSuccess: useConnectionsRefresh() });

/** Takes the user through consent, then follows the new connection until it is active or has failed. */
export function useLinking() {
  const client = useQueryClient();
  const consent = useMutation({
    mutationFn: (linking: Promise<Connection>) => linking,
    onSuccess(connection) {
      client.setQueryData(connectionQueries.one(connection.id).queryKey, connection);
      void client.invalidateQueries({ queryKey: [CONNECTIONS], exact: true });
    },
  });
  const followed = useQuery({ ...connectionQueries.one(consent.data?.id ?? ''), enabled: consent.isSuccess });
  return {
    start: (institutionId: string) => consent.mutate(linkInstitution(institutionId)),
    consenting: consent.isPending,
    error: consent.error,
    connection: followed.data,
  };
}

/** Refreshes the portfolio whenever a sync or a removal has changed what the connections hold. */
export function useSyncWatch(): void {
  const client = useQueryClient();
  const synced = useConnections()
    .data?.map(({ id, lastSyncAt }) => `${id} ${lastSyncAt}`)
    .join();
  const seen = useRef(synced);
  useEffect(() => {
    if (seen.current !== undefined && seen.current !== synced)
      void client.invalidateQueries({ queryKey: [LEDGER] });
    seen.current = synced;
  }, [client, synced]);
}
