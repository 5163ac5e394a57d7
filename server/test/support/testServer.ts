import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings, type Settings } from '../../src/settings';
import { type ServerOptions, startServer } from '../../src/startServer';
import { Client, PASSWORD } from './Client';
import { createPostgresDatabase, type DatabaseKind } from './databases';

export const OPERATOR_EMAIL = 'operator@example.com';

/** A Wednesday, at noon in Brazil. */
export const NOW = '2026-11-18T15:00:00Z';

/** The settings of a new, empty installation. Several servers can be started on it, in turn or at once. */
export async function createInstallation(kind: DatabaseKind) {
  const dataDir = mkdtempSync(join(tmpdir(), 'consolidation-test-'));
  const postgres = kind === 'postgres' ? await createPostgresDatabase() : null;
  const env: Record<string, string> = {
    PORT: '0',
    DATA_DIR: dataDir,
    RATE_LIMITS: 'off',
    OPERATOR_EMAIL,
    OPERATOR_PASSWORD: PASSWORD,
    ...(postgres && { DATABASE_URL: postgres.url, TOKEN_SECRET: 'a secret for tests and nothing else' }),
  };
  return {
    env,
    dataDir,
    async remove() {
      await postgres?.drop();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}

export type Installation = Awaited<ReturnType<typeof createInstallation>>;

export interface TestServerOptions extends Pick<ServerOptions, 'webDir' | 'timers'> {
  env?: Record<string, string>;
  settings?: Partial<Settings>;
  now?: string;
  /** Keeps failures that the test provokes out of its output. */
  quiet?: boolean;
  /** Starts on this one, and leaves it in place on closing. */
  installation?: Installation;
}

/** The real server on a free port, with a clock that stands still and scheduled work left to `tick`. */
export async function startTestServer(kind: DatabaseKind, options: TestServerOptions = {}) {
  const installation = options.installation ?? (await createInstallation(kind));
  const clock = {
    now: Date.parse(options.now ?? NOW),
    advance: (ms: number) => void (clock.now += ms),
    set: (instant: string) => void (clock.now = Date.parse(instant)),
  };
  const logged: string[] = [];
  const server = await startServer(
    { ...readSettings({ ...installation.env, ...options.env }), ...options.settings },
    {
      clock: () => clock.now,
      timers: options.timers ?? false,
      webDir: options.webDir,
      log: {
        info: (text) => logged.push(text),
        error(text, cause) {
          logged.push(text);
          if (cause && !options.quiet) console.error(text, cause);
        },
      },
    },
  );
  return {
    ...server,
    db: server.context.db,
    dataDir: installation.dataDir,
    installation,
    clock,
    logged,
    anonymous: new Client(server.url),
    signUp: (email?: string) => new Client(server.url).signUp(email),
    operator: () => new Client(server.url).signIn(OPERATOR_EMAIL),
    async close() {
      await server.close();
      if (!options.installation) await installation.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
