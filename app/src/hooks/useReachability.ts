import NetInfo from '@react-native-community/netinfo';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { readHealth } from '../services/accountService';
import { reachable } from '../services/backend';
import { useSignal } from '../utils/signal';

const PROBE_MS = 4_000;

// NetInfo would otherwise call a third party's address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const useOffline = () => !useSignal(reachable);

/** The client records the outcome in `reachable`, so a failure needs nothing more. */
const probe = () => void readHealth().catch(() => {});

/** Notices when the backend goes and comes back, and refreshes what is shown when it does. */
export function useReachabilityWatch(): void {
  const client = useQueryClient();
  const offline = useOffline();

  useEffect(() => {
    let wasConnected: boolean | null = true;
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected !== wasConnected) probe();
      wasConnected = isConnected;
    });
    const foreground = AppState.addEventListener('change', (state) => {
      if (Platform.OS !== 'web') focusManager.setFocused(state === 'active');
    });
    return () => {
      stopWatchingNetwork();
      foreground?.remove();
    };
  }, []);

  useEffect(() => {
    if (!offline) return;
    const timer = setInterval(probe, PROBE_MS);
    return () => {
      clearInterval(timer);
      if (reachable.get()) void client.invalidateQueries(undefined, { cancelRefetch: false });
    };
  }, [offline, client]);
}
