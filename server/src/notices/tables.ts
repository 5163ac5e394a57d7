import type { Day } from '@consolidation/core';

export interface NoticeTables {
  /** `content` is the JSON of the notice's kind and figures. */
  notices: { id: string; user_id: string; created_at: number; content: string };
  /** `through` ends the last month that is settled: its digest was made, or was not wanted. */
  digests: { user_id: string; through: Day };
}
