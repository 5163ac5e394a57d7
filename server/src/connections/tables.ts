import type { ProblemCode } from '@consolidation/core';
import type { NoticeTables } from '../notices/tables';
import type { StoredState } from './stateMachine';

/** Where a consent lives: at which connector, and under which of its ids. */
export interface ConsentAddress {
  connector_code: string;
  external_ref: string;
}

export interface ConnectionRow extends ConsentAddress {
  id: string;
  user_id: string;
  institution_id: string;
  /** The consent that last linked it, by which a repeated request is recognised. */
  consent_id: string;
  state: StoredState;
  error_code: ProblemCode | null;
  created_at: number;
  linked_at: number;
  last_sync_at: number | null;
  /** When the user last asked for a sync. */
  asked_at: number | null;
  /** When the next run may start: while one is running, the end of its lease. Null until reconnected. */
  due_at: number | null;
  /** The run that holds the lease. No other may write its outcome. */
  job_id: string | null;
  /** Whether the present run of failures has already raised its notice. */
  failure_noticed: number;
}

export interface ConnectionTables extends NoticeTables {
  /** Consents that were started and have not yet become a connection. */
  consents: ConsentAddress & { id: string; user_id: string; institution_id: string; expires_at: number };
  connections: ConnectionRow;
  /** The core's `HoldingFacts`, as JSON. */
  feed_facts: { holding_id: string; facts: string };
  sync_jobs: {
    id: string;
    connection_id: string;
    started_at: number;
    finished_at: number | null;
    result: 'ok' | 'partial' | 'failed' | null;
    message: string | null;
  };
  /** Names no user, so that it outlives a deleted account. */
  revocations: ConsentAddress & { due_at: number; attempts: number };
}
