import { describe, expect, it } from 'vitest';
import { DATABASES } from '../support/databases';
import { DAY, linkStage, MINUTE } from './linkStage';

describe.each(DATABASES)('removing a connection on %s', (kind) => {
  const stage = linkStage(kind);

  async function expectNothingLeft() {
    await stage.server.tick();
    const { db } = stage.server;
    const tables = [
      'connections',
      'consents',
      'holdings',
      'transactions',
      'marks',
      'feed_facts',
      'sync_jobs',
      'revocations',
    ] as const;
    for (const table of tables) expect(await db.selectFrom(table).selectAll().execute(), table).toEqual([]);
    expect(stage.broker.consents.size).toBe(0);
    expect(stage.server.logged).toEqual([]);
  }

  it('deletes its holdings alone, and the totals follow', async () => {
    await stage.link(stage.user, 'exemplo-banco');
    const totals = async () => (await stage.user.get('/portfolio?range=ALL')).body;
    const before = await totals();
    const path = await stage.link();
    expect((await totals()).valueCents).toBeGreaterThan(before.valueCents);
    expect((await stage.user.delete(path)).status).toBe(204);
    expect(await totals()).toEqual(before);
    expect(before.lastSyncAt).toBe('2026-11-18T15:00:00.000Z');
    expect((await stage.user.get(path)).status).toBe(404);
  });

  it('is the only way to be rid of a synced holding', async () => {
    await stage.link();
    const [{ id }] = await stage.holdings();
    expect((await stage.user.delete(`/holdings/${id}`)).body.code).toBe('holding_synced');
  });

  it('in mid-sync leaves nothing, even though the feed then arrives whole', async () => {
    const path = await stage.link();
    const { feed } = stage.broker;
    stage.broker.pageSize = 100;
    stage.broker.feed = () => {
      // The removal falls inside the second read, which is the last.
      stage.broker.feed = async () => {
        await stage.user.delete(path);
        return feed();
      };
      return feed();
    };
    await stage.user.post(`${path}/sync`);
    await expectNothingLeft();
  });

  it('keeps trying to revoke while the connector fails', async () => {
    const path = await stage.link();
    stage.standIn.setMode('fail');
    expect((await stage.user.delete(path)).status).toBe(204);
    await stage.settled();
    await stage.after(MINUTE);
    expect(stage.broker.consents.size).toBe(1);
    stage.standIn.setMode('succeed');
    stage.server.clock.advance(2 * MINUTE);
    await expectNothingLeft();
  });

  it('gives up revoking in the end, and logs it', async () => {
    const path = await stage.link();
    stage.standIn.setMode('fail');
    await stage.user.delete(path);
    for (let day = 0; day < 40; day++) await stage.after(DAY);
    expect(stage.server.logged).toEqual([expect.stringContaining('Gave up revoking')]);
  });

  it('by deleting the account in mid-sync revokes every consent', async () => {
    const path = await stage.link();
    await stage.consent('authorise');
    const { reached, release } = stage.stallNextRead();
    await stage.user.post(`${path}/sync`);
    await reached;
    expect((await stage.user.delete('/me')).status).toBe(204);
    release();
    await expectNothingLeft();
  });
});
