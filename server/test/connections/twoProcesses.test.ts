import { describe, expect, it } from 'vitest';
import { DATABASES } from '../support/databases';
import { startTestServer, type TestServer } from '../support/testServer';
import { linkStage, MINUTE, SIX_HOURS } from './linkStage';

describe.each(DATABASES)('two servers on one %s database', (kind) => {
  const stage = linkStage(kind);

  async function withSecondServer(work: (second: TestServer) => Promise<void>) {
    const second = await startTestServer(kind, { env: stage.env, installation: stage.server.installation });
    await work(second).finally(() => second.close());
  }

  // Two connections to one SQLite file would block each other inside a single process.
  if (kind === 'postgres') {
    it('run each due sync once', () =>
      withSecondServer(async (second) => {
        const users = [stage.user, await stage.server.signUp(), await stage.server.signUp()];
        for (const user of users)
          for (const code of Object.keys(stage.standIn.connectors)) await stage.link(user, code);
        for (let round = 0; round < 5; round++) {
          second.clock.advance(SIX_HOURS);
          await Promise.all([stage.after(SIX_HOURS), second.tick()]);
        }
        expect(await stage.jobResults()).toEqual(Array(3 * 4 * 6).fill('ok'));
        expect(await stage.holdings()).toHaveLength(8);
        expect([...stage.server.logged, ...second.logged]).toEqual([]);
      }));

    it('share the limit on Sync now', () =>
      withSecondServer(async (second) => {
        const path = await stage.link();
        const taps = [stage.user, stage.user.at(second.url)].map((user) => user.post(`${path}/sync`));
        expect((await Promise.all(taps)).map(({ status }) => status).sort()).toEqual([202, 429]);
      }));
  }

  it('let one take over a stuck sync, whose late result is thrown away', () =>
    withSecondServer(async (second) => {
      const path = await stage.link();
      const { reached, release } = stage.stallNextRead();
      await stage.user.post(`${path}/sync`);
      await reached;
      second.clock.advance(3 * MINUTE);
      await second.tick();
      const takenOver = await stage.holdings();

      stage.setFeed({ holdings: [] });
      release();
      await stage.settled();
      expect(await stage.holdings()).toEqual(takenOver);
      expect(await stage.read(path)).toMatchObject({
        state: 'active',
        lastSyncAt: '2026-11-18T15:03:00.000Z',
      });
    }));
});
