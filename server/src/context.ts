import { type Day, dayInBrazil } from '@consolidation/core';
import type { Background } from './Background';
import type { Database } from './database/schema';
import type { Log } from './log';
import type { MarketStore } from './market/MarketStore';
import type { ReplyCache } from './portfolio/ReplyCache';
import type { SnapshotStore } from './portfolio/SnapshotStore';
import type { Settings } from './settings';

/** What every feature of one running server shares. */
export interface Context {
  db: Database;
  settings: Settings;
  /** In milliseconds. All business time comes from here. */
  clock: () => number;
  log: Log;
  background: Background;
  market: MarketStore;
  snapshots: SnapshotStore;
  replies: ReplyCache;
  /** `PUBLIC_URL`, or else the listening address, with no slash at its end. Set once the server listens. */
  publicUrl: string;
}

export const todayOf = ({ clock }: Context): Day => dayInBrazil(clock());
