import type { Notice } from '@consolidation/core';
import { randomKey } from '../utils/randomKey';
import { backend, read } from './backend';
import { notificationPermission } from './notificationPermission';

export interface PushChannel {
  requestPermission(): Promise<boolean>;
  getToken(): Promise<string>;
  /** Returns the function that stops listening. */
  onMessage(listener: (notice: Notice) => void): () => void;
}

const POLL_MS = 20_000;

const listeners = new Set<(notice: Notice) => void>();

/** With no push vendor, this asks the backend for the notices that it holds, while the app is open. */
export const localPushChannel: PushChannel & { fire(notice: Notice): void } = {
  requestPermission: () => notificationPermission.request(),
  getToken: async () => `local-${randomKey()}`,
  fire: (notice) => listeners.forEach((listener) => listener(notice)),
  onMessage(listener) {
    // A failed round leaves the notices on the backend for the next one.
    const poll = () => deliverHeldNotices().catch(() => {});
    const timer = setInterval(poll, POLL_MS);
    listeners.add(listener);
    void poll();
    return () => {
      clearInterval(timer);
      listeners.delete(listener);
    };
  },
};

async function deliverHeldNotices(): Promise<void> {
  for (const notice of await read<Notice[]>('/notices')) {
    if (listeners.size === 0) return;
    localPushChannel.fire(notice);
    await backend.delete(`/notices/${notice.id}`);
  }
}
