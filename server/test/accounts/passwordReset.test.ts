import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Client } from '../support/Client';
import { DATABASES } from '../support/databases';
import { serverForEach } from '../support/serverForEach';

const NEW_PASSWORD = 'a brand new password';
const codeIn = (message: string) => /^\d{8}(?=\r?$)/m.exec(message)![0];

describe.each(DATABASES)('a password reset over SMTP, on %s', (kind) => {
  const inbox: { to: string; message: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      inbox.push({ to: envelope.rcptTo[0].address, message: await text(stream) });
      done();
    },
  });
  const env = { SMTP_URL: '', MAIL_FROM: 'help@example.com' };
  beforeAll(async () => {
    await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
    env.SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  });
  afterAll(() => new Promise((resolve) => smtp.close(resolve)));
  const server = serverForEach(kind, { env });

  async function ask(email = server.user.email, locale?: string) {
    inbox.length = 0;
    const { status, body } = await server.anonymous.post('/auth/password-reset', { email, locale });
    await server.tick();
    return { status, body };
  }
  const confirm = (code: string, email = server.user.email) =>
    server.anonymous.post('/auth/password-reset/confirm', { email, code, password: NEW_PASSWORD });

  it('works once, and ends the other sign-ins', async () => {
    await ask();
    expect(inbox).toEqual([
      { to: server.user.email, message: expect.stringContaining('From: help@example.com') },
    ]);
    const code = codeIn(inbox[0].message);
    const neighbour = await server.signUp();
    expect((await confirm(code, neighbour.email)).body.code).toBe('reset_code_invalid');
    expect((await confirm(code)).body).toHaveProperty('accessToken');
    expect((await confirm(code)).body.fields).toEqual({ code: 'reset_code_invalid' });
    expect((await server.user.get('/me')).status).toBe(401);
    await expect(new Client(server.url).signIn(server.user.email)).rejects.toThrow('wrong_credentials');
    expect((await new Client(server.url).signIn(server.user.email, NEW_PASSWORD)).id).toBe(server.user.id);
  });

  it('answers alike for an unknown address, and sends nothing', async () => {
    const known = await ask();
    expect(await ask('nobody@example.com')).toEqual(known);
    expect(inbox).toEqual([]);
  });

  it('writes in the account’s language, or else in the one asked for', async () => {
    await ask(server.user.email, 'en');
    expect(inbox[0].message).toContain('It lasts 30 minutes');
    await server.user.patch('/me', { locale: 'pt-BR' });
    await ask(server.user.email, 'en');
    expect(inbox[0].message).toContain('Ele vale por 30 minutos');
  });

  it('refuses a code that is replaced, expired or guessed at', async () => {
    await ask();
    const replaced = codeIn(inbox[0].message);
    await ask();
    const code = codeIn(inbox[0].message);
    for (let guess = 0; guess < 5; guess++) expect((await confirm(replaced)).status).toBe(400);
    expect((await confirm(code)).body.code).toBe('too_many_attempts');
    server.clock.advance(30 * 60_000);
    expect((await confirm(code)).body.code).toBe('reset_code_invalid');
  });
});

describe('a password reset with no SMTP server', () => {
  const server = serverForEach('sqlite');

  it('leaves the message in the data folder', async () => {
    const { email } = server.user;
    await server.anonymous.post('/auth/password-reset', { email });
    await server.tick();
    const folder = join(server.dataDir, 'mail');
    const code = codeIn(readFileSync(join(folder, readdirSync(folder)[0]), 'utf8'));
    const reply = await server.anonymous.post('/auth/password-reset/confirm', {
      email,
      code,
      password: NEW_PASSWORD,
    });
    expect(reply.status).toBe(200);
  });
});
