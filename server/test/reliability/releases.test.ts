import { sql } from 'kysely';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { describe, expect, it, onTestFinished } from 'vitest';
import { sqliteFileIn } from '../../src/database/sqlite';
import { Client } from '../support/Client';
import { DATABASES } from '../support/databases';
import { serverForEach } from '../support/serverForEach';
import { createInstallation, startTestServer } from '../support/testServer';

// Each release leaves a folder: a gzipped backup of sample data, and what that release answered from it.
const RELEASES = join(import.meta.dirname, '../fixtures/releases');

it.each(readdirSync(RELEASES))('opens a database of release %s whole', async (release) => {
  const fileOf = (name: string) => readFileSync(join(RELEASES, release, name));
  const { now, email, replies } = JSON.parse(fileOf('answers.json').toString());
  const installation = await createInstallation('sqlite');
  writeFileSync(sqliteFileIn(installation.dataDir), gunzipSync(fileOf('database.sqlite.gz')));
  const server = await startTestServer('sqlite', { installation, now });
  onTestFinished(() => server.close().then(installation.remove));
  // So that the figures come from the ledgers.
  await server.db.deleteFrom('snapshots').execute();
  const user = await new Client(server.url).signIn(email);
  for (const [path, body] of Object.entries(replies))
    expect({ path, body: (await user.get(path)).body }).toMatchObject({ path, body });
});

describe.each(DATABASES)('a database from a newer release, on %s', (kind) => {
  const server = serverForEach(kind);

  it('is refused', async () => {
    await sql`insert into kysely_migration values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(
      server.db,
    );
    await expect(startTestServer(kind, { installation: server.installation })).rejects.toThrow(
      'newer version',
    );
  });
});
