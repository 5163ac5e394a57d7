import { statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { Client, PASSWORD } from '../support/Client';
import { DATABASES } from '../support/databases';
import { DAY_MS } from '../support/entries';
import { everyRow } from '../support/everyRow';
import { serverForEach } from '../support/serverForEach';
import { OPERATOR_EMAIL, startTestServer } from '../support/testServer';

describe.each(DATABASES)('signing in, on %s', (kind) => {
  const server = serverForEach(kind);
  const signIn = (email: string, password = PASSWORD, headers = {}) =>
    server.anonymous.post('/auth/sign-in', { email, password }, headers);
  const refresh = () => server.anonymous.post('/auth/refresh', { refreshToken: server.user.refreshToken });

  it('takes an address in any case, once', async () => {
    const email = ` ${server.user.email.toUpperCase()} `;
    expect((await signIn(email)).status).toBe(200);
    expect(await server.anonymous.post('/auth/sign-up', { email, password: PASSWORD })).toMatchObject({
      status: 409,
      body: { fields: { email: 'email_taken' } },
    });
  });

  it('stores neither the password nor the refresh token', async () => {
    const rows = await everyRow(server.db);
    expect(rows.users[0].password_hash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(rows)).not.toContain(PASSWORD);
    expect(JSON.stringify(rows)).not.toContain(server.user.refreshToken);
  });

  it('ends an access token after 15 minutes, and a sign-in after 90 unused days', async () => {
    server.clock.advance(15 * 60_000);
    expect((await server.user.send('GET', '/me')).status).toBe(401);
    for (let use = 0; use < 2; use++) {
      server.clock.advance(89 * DAY_MS);
      expect((await refresh()).body.refreshToken).toBe(server.user.refreshToken);
    }
    server.clock.advance(90 * DAY_MS);
    expect((await refresh()).status).toBe(401);
    await server.tick();
    expect((await everyRow(server.db)).sessions).toEqual([]);
  });

  it('signs out one device at once, and leaves the others', async () => {
    const other = await new Client(server.url).signIn(server.user.email);
    await server.anonymous.post('/auth/sign-out', { refreshToken: server.user.refreshToken });
    expect((await server.user.get('/me')).status).toBe(401);
    expect((await other.get('/me')).status).toBe(200);
  });

  it('keeps a cookie’s token out of every body', async () => {
    const { body, headers } = await signIn(server.user.email, PASSWORD, { 'x-refresh-token': 'cookie' });
    expect(Object.keys(body)).toEqual(['accessToken']);
    expect(headers.get('set-cookie')).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict$/);
    const cookie = headers.get('set-cookie')!.split(';')[0];
    const post = (path: string) => server.anonymous.post(path, undefined, { cookie });
    expect(Object.keys((await post('/auth/refresh')).body)).toEqual(['accessToken']);
    expect((await post('/auth/sign-out')).headers.get('set-cookie')).toMatch(/^refresh_token=;/);
    expect((await post('/auth/refresh')).status).toBe(401);
  });

  it('allows ten failures in a burst, alike for a known and an unknown address', async () => {
    for (const email of [server.user.email, 'nobody@example.com']) {
      const replies = await Promise.all(Array.from({ length: 13 }, () => signIn(email, 'a wrong one')));
      expect(replies.map(({ body }) => body.code).sort()).toEqual([
        ...Array(3).fill('too_many_attempts'),
        ...Array(10).fill('wrong_credentials'),
      ]);
    }
    expect((await signIn(server.user.email)).status).toBe(429);
    server.clock.advance(15 * 60_000);
    expect((await signIn(server.user.email)).status).toBe(200);
  });

  it('applies the operator’s new password, and never promotes an investor', async () => {
    const restartWith = async (env: Record<string, string>) =>
      (await startTestServer(kind, { installation: server.installation, env })).close();
    const operator = await server.operator();
    await restartWith({ OPERATOR_PASSWORD: 'a changed password' });
    expect((await operator.get('/me')).status).toBe(401);
    expect((await signIn(OPERATOR_EMAIL, 'a changed password')).status).toBe(200);
    await restartWith({ OPERATOR_EMAIL: server.user.email, OPERATOR_PASSWORD: 'a changed password' });
    expect((await server.user.get('/me')).body.role).toBe('investor');
    expect((await signIn(server.user.email)).status).toBe(200);
  });
});

describe('the data folder', () => {
  const server = serverForEach('sqlite');

  it.each(['token-secret', 'database.sqlite', 'database.sqlite-wal'])('keeps %s to its owner', (file) => {
    expect(statSync(join(server.dataDir, file)).mode & 0o777).toBe(0o600);
  });
});
