import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { POSTGRES_ONLY } from '../support/databases';
import { shares } from '../support/entries';
import { createInstallation, startTestServer } from '../support/testServer';

/** Stands between the server and the test's database, so that the line can be cut. */
async function startRelay(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  const cut = () => sockets.forEach((socket) => socket.destroy());
  // What the server sends can cut the line, or make its connection go silent for good.
  const line: { cutAt?: string; silentAt?: string } = {};
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', cut));
    near.on('data', (bytes) => {
      if (line.cutAt && bytes.includes(line.cutAt)) cut();
      if (line.silentAt && bytes.includes(line.silentAt)) far.unpipe(near);
    });
    near.pipe(far).pipe(near);
  });
  const listen = (port: number) => once(relay.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = relay.address() as AddressInfo;
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    line,
    stop() {
      cut();
      return once(relay.close(), 'close');
    },
    resume: () => listen(port),
  };
}

describe.each(POSTGRES_ONLY)('%s going away', (kind) => {
  async function startBehindRelay() {
    const installation = await createInstallation(kind);
    const relay = await startRelay(installation.env.DATABASE_URL);
    const server = await startTestServer(kind, {
      installation,
      env: { DATABASE_URL: relay.url },
      quiet: true,
    });
    onTestFinished(() => server.close().then(relay.stop).then(installation.remove));
    return { relay, user: await server.signUp() };
  }

  it('gives a 503 that signs nobody out, and the server recovers by itself', async () => {
    const { relay, user } = await startBehindRelay();
    await user.post('/holdings', shares());
    await relay.stop();
    for (const reply of [
      await user.get('/health'),
      await user.get('/portfolio'),
      await user.post('/holdings', shares()),
      await user.post('/auth/refresh', { refreshToken: user.refreshToken }),
    ])
      expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    await relay.resume();
    expect((await user.get('/portfolio')).body.valueCents).toBe(250_000);
  });

  it('without a word gives a 503, and that connection is not used again', async () => {
    const { relay, user } = await startBehindRelay();
    relay.line.silentAt = 'begin';
    expect((await user.post('/holdings', shares())).status).toBe(503);
    delete relay.line.silentAt;
    expect((await user.post('/holdings', shares())).status).toBe(201);
  });

  it('in the middle of a save keeps none of it', async () => {
    const { relay, user } = await startBehindRelay();
    relay.line.cutAt = 'insert into "marks"';
    expect((await user.post('/holdings', shares())).status).toBe(503);
    delete relay.line.cutAt;
    expect((await user.get('/holdings')).body).toEqual([]);
    expect((await user.post('/holdings', shares())).status).toBe(201);
  });
});
