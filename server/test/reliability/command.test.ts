import Sqlite from 'better-sqlite3';
import { copyFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { sqliteFileIn } from '../../src/database/sqlite';
import { readSettings } from '../../src/settings';
import { Client, PASSWORD } from '../support/Client';
import { pension, shares } from '../support/entries';
import { runCommand, startProcess } from '../support/processes';
import { serverForEach } from '../support/serverForEach';
import { createInstallation, startTestServer } from '../support/testServer';

async function newInstallation() {
  const installation = await createInstallation('sqlite');
  onTestFinished(installation.remove);
  return installation;
}

describe('the command', () => {
  it('says where the CDI goes, logs no password, token or amount, and stops cleanly', async () => {
    const { env, dataDir } = await newInstallation();
    const server = await startProcess(env);
    onTestFinished(async () => void (await server.stop()));
    const user = await new Client(server.url).signUp();
    const entry = pension({ investedCents: 7_654_321 });
    await user.post('/holdings', entry);
    await user.post('/auth/sign-in', `{"password": "${PASSWORD}"`, { 'content-type': 'application/json' });
    // A failure that quotes its row, as a database's can.
    new Sqlite(sqliteFileIn(dataDir))
      .exec(
        `create trigger fail before insert on marks begin select raise(abort, 'cannot store 7654321'); end`,
      )
      .close();
    expect((await user.post('/holdings', entry)).body).toEqual({
      code: 'internal',
      message: 'Something went wrong on our side',
    });

    expect(await server.stop()).toBe(0);
    expect(server.output()).toContain('SGS series 12');
    expect(server.output()).toContain(join(dataDir, 'market'));
    expect(server.output()).toContain('POST /holdings failed');
    for (const secret of [PASSWORD, user.accessToken, user.refreshToken, '7654321'])
      expect(server.output()).not.toContain(secret);
  });

  it.each([
    [{ PORT: 'eighty' }, 'PORT must be'],
    [{ DATABASE_URL: 'postgres://127.0.0.1/none' }, 'needs TOKEN_SECRET'],
    [{ TOKEN_SECRET: 'short' }, 'at least 16'],
    [{ OPERATOR_EMAIL: 'operator@example.com' }, 'OPERATOR_PASSWORD'],
    [{ PUBLIC_URL: 'example.com' }, 'PUBLIC_URL must be'],
    [{ CONNECTORS: '{"bank": {"url": "http://127.0.0.1"}}' }, 'CONNECTORS must be'],
    [{ RATE_LIMITS: 'maybe' }, 'RATE_LIMITS must be'],
  ])('refuses the settings %j', (env, message) => {
    expect(() => readSettings(env)).toThrow(message);
  });
});

describe('a backup', () => {
  const server = serverForEach('sqlite');

  it('of a running server restores whole in another folder, and overwrites nothing', async () => {
    const { user, installation } = server;
    await user.post('/holdings', shares());
    await user.post('/holdings', pension());
    const file = join(server.dataDir, 'backup.sqlite');
    expect(await runCommand(installation.env, 'backup', file).exitCode).toBe(0);
    expect(statSync(file).mode & 0o777).toBe(0o600);
    const again = runCommand(installation.env, 'backup', file);
    expect([await again.exitCode, again.output]).toEqual([
      1,
      `${file} already exists. Choose another name.\n`,
    ]);

    const elsewhere = await newInstallation();
    copyFileSync(file, sqliteFileIn(elsewhere.dataDir));
    const restored = await startTestServer('sqlite', { installation: elsewhere });
    onTestFinished(restored.close);
    for (const path of ['/me', '/holdings', '/transactions', '/snapshots'])
      expect((await user.at(restored.url).get(path)).body).toEqual((await user.get(path)).body);
  });
});
