import type { Language, User } from '@consolidation/core';
import type { Generated } from 'kysely';

export interface AccountTables {
  users: {
    id: string;
    email: string;
    password_hash: string;
    role: User['role'];
    locale: Language | null;
    created_at: number;
    notify_sync: Generated<number>;
    notify_digest: Generated<number>;
    push_token: string | null;
    /** Goes up with every write to the user's holdings. */
    ledger_version: Generated<number>;
  };
  sessions: { id: string; user_id: string; token_hash: string; expires_at: number };
  password_resets: { user_id: string; code_hash: string; expires_at: number };
  /** `subject` is a hash of an e-mail address, which need not have an account. */
  attempts: { subject: string; kind: string; count: number; expires_at: number };
}
