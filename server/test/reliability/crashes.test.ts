import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Client } from '../support/Client';
import { DATABASES } from '../support/databases';
import { buys, shares } from '../support/entries';
import { startProcess } from '../support/processes';
import { createInstallation } from '../support/testServer';

const KILLS = 20;

/** Every part of it tells its size, so a mix of two saves would show. */
const entryOfSize = (size: number) =>
  shares({
    name: `Size ${size}`,
    priceCents: null,
    quantity: String(size),
    trades: buys(size),
    prices: [{ date: '2026-04-02', priceCents: size }],
  });

describe.each(DATABASES)('a server killed during writes, on %s', (kind) => {
  it(
    `loses nothing confirmed and keeps nothing half saved, ${KILLS} times over`,
    { timeout: 600_000 },
    async () => {
      const { env, remove } = await createInstallation(kind);
      let server = await startProcess(env);
      onTestFinished(() => server.stop('SIGKILL').then(remove));
      const user = await new Client(server.url).signUp();
      const confirmed = new Map<string, number>();

      async function keepWriting(onSave: () => void) {
        for (;;) {
          const { id } = (await user.post('/holdings', entryOfSize(100))).body;
          confirmed.set(id, 100);
          onSave();
          const { status } = await user.put(`/holdings/${id}`, entryOfSize(200));
          confirmed.set(id, status === 200 ? 200 : NaN);
        }
      }

      for (let kill = 0; kill < KILLS; kill++) {
        let writers: Promise<unknown> | undefined;
        await new Promise<void>(
          (onSave) => (writers = Promise.allSettled([1, 2, 3].map(() => keepWriting(onSave)))),
        );
        await sleep(kill * 7);
        await server.stop('SIGKILL');
        await writers;
        server = await startProcess(env);
        user.url = server.url;
      }

      const sizes = new Map<string, number>();
      for (const { id } of (await user.get('/holdings')).body) {
        const { entry } = (await user.get(`/holdings/${id}`)).body;
        const { priceCents, ...whole } = entryOfSize(Number(entry.quantity));
        expect(entry).toMatchObject(whole);
        sizes.set(id, Number(entry.quantity));
      }
      expect(confirmed.size).toBeGreaterThanOrEqual(KILLS);
      for (const [id, size] of confirmed) expect(sizes.get(id)).toBeGreaterThanOrEqual(size);
    },
  );
});
