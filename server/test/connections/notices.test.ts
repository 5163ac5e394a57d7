import type { Notice } from '@consolidation/core';
import { describe, expect, it } from 'vitest';
import { DATABASES } from '../support/databases';
import { linkStage, SIX_HOURS } from './linkStage';

describe.each(DATABASES)('notices on %s', (kind) => {
  const stage = linkStage(kind);
  const notices = async (): Promise<Notice[]> => (await stage.user.get('/notices')).body;

  async function syncWhile(...modes: Parameters<typeof stage.standIn.setMode>[0][]) {
    for (const mode of modes) {
      stage.standIn.setMode(mode);
      await stage.after(SIX_HOURS);
    }
  }

  it('are not held while the toggles are off', async () => {
    await stage.link();
    stage.server.clock.set('2026-12-02T15:00:00Z');
    await syncWhile('fail', 'expired');
    expect(await notices()).toEqual([]);
  });

  it('tell once of each run of failures, and of an expired consent', async () => {
    await stage.user.patch('/me', { notifySync: true });
    await stage.link();
    await syncWhile('fail', 'fail', 'succeed', 'fail', 'fail', 'expired', 'expired');
    expect(await notices()).toMatchObject(
      ['sync_failed', 'sync_failed', 'consent_expired'].map((kind) => ({
        kind,
        institution: 'Exemplo Corretora',
      })),
    );
  });

  it('are held for their own user until dismissed', async () => {
    await stage.user.patch('/me', { notifySync: true });
    await stage.link();
    await syncWhile('expired');
    const [{ id }] = await notices();
    const other = await stage.server.signUp();
    expect((await other.get('/notices')).body).toEqual([]);
    expect((await other.delete(`/notices/${id}`)).status).toBe(404);
    expect((await stage.user.delete(`/notices/${id}`)).status).toBe(204);
    expect(await notices()).toEqual([]);
  });

  it('give exactly one digest when the month closes in Brazil', async () => {
    await stage.link();
    await stage.user.patch('/me', { notifyDigest: true });
    stage.server.clock.set('2026-11-30T23:00:00Z');
    await stage.after(SIX_HOURS / 2);
    expect(await notices()).toEqual([]);

    stage.server.clock.set('2026-12-01T03:00:00Z');
    await Promise.all([notices(), notices(), notices()]);
    const [, { period, gainCents, return: rate }] = (await stage.user.get('/periods')).body;
    const held = await notices();
    expect(period).toBe('2026-11');
    expect(held).toMatchObject([{ kind: 'month_closed', period, gainCents, return: rate }]);
    await stage.user.delete(`/notices/${held[0].id}`);
    expect(await notices()).toEqual([]);
  });

  it('give a digest to a user who was away when the month closed', async () => {
    await stage.link();
    await stage.user.patch('/me', { notifyDigest: true });
    stage.server.clock.set('2027-01-10T15:00:00Z');
    expect(await notices()).toMatchObject([{ period: '2026-12' }]);
  });

  it('give no digest of a month that closed while the toggle was off', async () => {
    await stage.link();
    await stage.user.patch('/me', { notifyDigest: true });
    await stage.user.patch('/me', { notifyDigest: false });
    stage.server.clock.set('2026-12-01T03:00:00Z');
    await stage.server.tick();
    await stage.user.patch('/me', { notifyDigest: true });
    expect(await notices()).toEqual([]);
  });

  it('give no digest of an empty portfolio', async () => {
    await stage.user.patch('/me', { notifyDigest: true });
    stage.server.clock.set('2026-12-02T15:00:00Z');
    expect(await notices()).toEqual([]);
  });
});
