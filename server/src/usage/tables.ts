import type { Day } from '@consolidation/core';

export interface UsageTables {
  /** App starts by day and country. An unknown country is the empty text. */
  usage_counts: { day: Day; country: string; starts: number };
}
