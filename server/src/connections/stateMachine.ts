import type { ConnectionState, ProblemCode } from '@consolidation/core';
import type { ConnectionRow } from './tables';
import { TIMINGS } from './timings';

// Every change of a connection's state is decided here, with no I/O. Removal, allowed from any state,
// deletes the row, so `removed` is never stored.
export type StoredState = Exclude<ConnectionState, 'removed'>;

/** How a run ended. */
export type RunOutcome =
  | { kind: 'synced' | 'unconfirmed' | 'lapsed' }
  | { kind: 'partial'; message: string }
  | { kind: 'failed'; code: ProblemCode; message: string };

export interface Step {
  changes: Partial<ConnectionRow>;
  notice?: 'consent_expired' | 'sync_failed';
}

/** A first link and a reconnect alike. Clearing the lease disowns a run on the old consent. */
export const onLinked = (now: number) =>
  ({
    state: 'pending',
    error_code: null,
    linked_at: now,
    due_at: now,
    job_id: null,
    failure_noticed: 0,
  }) as const;

/** A new link stays `pending` through its first run, so that it turns `active` with its holdings. */
export const onStarted = (state: StoredState, jobId: string, now: number): Step['changes'] => ({
  state: state === 'pending' ? 'pending' : 'syncing',
  job_id: jobId,
  due_at: now + TIMINGS.lease,
});

export const needsReconnect = ({ due_at }: ConnectionRow) => due_at === null;

export function onFinished(connection: ConnectionRow, outcome: RunOutcome, now: number): Step {
  // The user is watching a pending link, and needs no notice of how it went.
  const pending = connection.state === 'pending';
  const later = now + TIMINGS.betweenSyncs;
  switch (outcome.kind) {
    case 'synced':
    case 'partial': {
      const error_code = outcome.kind === 'partial' ? 'sync_partial' : null;
      return {
        changes: { state: 'active', error_code, last_sync_at: now, due_at: later, failure_noticed: 0 },
      };
    }
    case 'unconfirmed':
      return pending && now < connection.linked_at + TIMINGS.toConfirmConsent
        ? { changes: { due_at: now } }
        : { changes: { state: 'error', error_code: 'consent_timed_out', due_at: null } };
    case 'lapsed':
      return {
        changes: { state: pending ? 'error' : 'expired', error_code: 'consent_expired', due_at: null },
        notice: pending ? undefined : 'consent_expired',
      };
    case 'failed':
      return {
        changes: {
          state: 'error',
          error_code: outcome.code,
          due_at: later,
          failure_noticed: pending ? 0 : 1,
        },
        notice: pending || connection.failure_noticed ? undefined : 'sync_failed',
      };
  }
}
