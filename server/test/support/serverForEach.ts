import { afterEach, beforeEach } from 'vitest';
import type { Client } from './Client';
import type { DatabaseKind } from './databases';
import { startTestServer, type TestServer, type TestServerOptions } from './testServer';

/** A server and a signed-in investor, new for each test. */
export function serverForEach(kind: DatabaseKind, options?: TestServerOptions) {
  const server = {} as TestServer & { user: Client };
  beforeEach(async () => {
    Object.assign(server, await startTestServer(kind, options));
    server.user = await server.signUp();
  });
  afterEach(() => server.close());
  return server;
}
