import { describe, expect, it } from 'vitest';
import { linkStage } from '../connections/linkStage';
import { DATABASES } from '../support/databases';
import { pension, shares } from '../support/entries';
import { everyRow } from '../support/everyRow';

describe.each(DATABASES)('an account, on %s', (kind) => {
  const stage = linkStage(kind);

  it('changes only the settings that are sent', async () => {
    const { user } = stage;
    await user.patch('/me', { locale: 'en', notifySync: true, pushToken: 'token' });
    await user.patch('/me', { pushToken: null });
    expect((await user.patch('/me', { role: 'operator' })).body.code).toBe('unknown_field');
    expect((await user.patch('/me', {})).body).toMatchObject({
      role: 'investor',
      locale: 'en',
      notifySync: true,
      notifyDigest: false,
      pushToken: null,
    });
  });

  it('once deleted, leaves every table as it was before it, and no working token', async () => {
    const { server, user: neighbour } = stage;
    await neighbour.post('/holdings', pension());
    await server.tick();
    const before = await everyRow(server.db);

    const user = await server.signUp();
    await user.post('/holdings', shares());
    await stage.link(user);
    await stage.consent(null, user);
    await user.post('/auth/password-reset', { email: user.email });
    await server.db
      .insertInto('notices')
      .values({ id: 'notice', user_id: user.id, created_at: 0, content: '{}' })
      .execute();
    await server.tick();
    // The account must have a row in every table that is not shared, or the check below proves little.
    const filled = await everyRow(server.db);
    const untouched = Object.keys(before).filter((table) => filled[table].length === before[table].length);
    expect(
      untouched.filter((table) => !/^(benchmark|close|market|usage|institutions|revocations)/.test(table)),
    ).toEqual([]);

    expect((await user.delete('/me')).status).toBe(204);
    await server.tick();
    expect(await everyRow(server.db)).toEqual(before);
    expect((await user.get('/holdings')).status).toBe(401);
    expect((await (await server.signUp(user.email)).get('/holdings')).body).toEqual([]);
  });

  it('is no part of the usage counts', async () => {
    const { server } = stage;
    for (const country of ['BR', 'BR', null]) await server.anonymous.post('/usage', { country });
    expect((await server.anonymous.post('/usage', { country: 'BR', userId: '1' })).status).toBe(400);
    expect((await (await server.operator()).get('/admin/usage')).body).toEqual([
      { date: '2026-11-18', country: null, starts: 1 },
      { date: '2026-11-18', country: 'BR', starts: 2 },
    ]);
  });
});
