import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { deleteExpired } from './accounts/expiry';
import { ensureOperator } from './accounts/users';
import { Background } from './Background';
import { buildServer } from './buildServer';
import { runDueWork } from './connections/scheduler';
import type { Context } from './context';
import { openDatabase } from './database/openDatabase';
import { consoleLog, type Log } from './log';
import { readMarketFolder } from './market/folder';
import { MarketStore } from './market/MarketStore';
import { ReplyCache } from './portfolio/ReplyCache';
import { SnapshotStore } from './portfolio/SnapshotStore';
import type { Settings } from './settings';

export interface ServerOptions {
  clock?: () => number;
  /** The web app's build. With none, only the API is served. */
  webDir?: string;
  /** False leaves scheduled work to `tick`. */
  timers?: boolean;
  log?: Log;
}

export interface RunningServer {
  url: string;
  context: Context;
  /** Runs all scheduled work once, and waits for it and for all that goes on behind replies. */
  tick(): Promise<void>;
  close(): Promise<void>;
}

const SCHEDULE = [
  { name: 'Reading the market folder', everyMs: 60_000, work: readMarketFolder },
  { name: 'Syncing', everyMs: 3_000, work: runDueWork },
  { name: 'Deleting what has expired', everyMs: 15 * 60_000, work: deleteExpired },
];

function startTimers(context: Context): NodeJS.Timeout[] {
  return SCHEDULE.map(({ name, everyMs, work }) => {
    let running = false;
    return setInterval(async () => {
      if (running) return;
      running = true;
      await context.background.run(name, () => work(context));
      running = false;
    }, everyMs);
  });
}

export async function startServer(settings: Settings, options: ServerOptions = {}): Promise<RunningServer> {
  const { clock = Date.now, webDir, timers = true, log = consoleLog } = options;
  mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  const db = await openDatabase(settings);
  const background = new Background(log);
  const shared = { db, settings, clock, log, background, market: new MarketStore(db) };
  const context: Context = {
    ...shared,
    snapshots: new SnapshotStore(shared),
    replies: new ReplyCache(clock),
    publicUrl: '',
  };
  try {
    await ensureOperator(context);
    await readMarketFolder(context);
    const app = await buildServer(context, webDir);
    await app.listen({ port: settings.port, host: settings.host });
    const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
    const url = `http://${host}:${(app.server.address() as AddressInfo).port}`;
    context.publicUrl = settings.publicUrl ?? url;
    const intervals = timers ? startTimers(context) : [];
    return {
      url,
      context,
      async tick() {
        await background.settled();
        for (const { work } of SCHEDULE) await work(context);
        await background.settled();
      },
      async close() {
        intervals.forEach(clearInterval);
        await app.close();
        await background.settled();
        await db.destroy();
      },
    };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
