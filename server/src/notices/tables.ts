import type { Day } from '@consolidation/core';

export interface NoticeTables {
  /** `content` is the JSON of the notice's kind and figures. */
  notices: { id: string; user_id: string; created_at: number; content: string };
  /** One for each user whose digest is on. `through` ends the last month that needs no digest. */
  digests: { user_id: string; through: Day };
}
