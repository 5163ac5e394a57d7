import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { Client } from '../support/Client';
import { POSTGRES_ONLY } from '../support/databases';
import { shares } from '../support/entries';
import { startProcess } from '../support/processes';
import { createInstallation, OPERATOR_EMAIL } from '../support/testServer';

describe.each(POSTGRES_ONLY)('two processes started at once on one new %s database', (kind) => {
  let urls: string[];
  let stop: () => Promise<void>;
  beforeAll(async () => {
    const { env, remove } = await createInstallation(kind);
    const servers = await Promise.all([startProcess(env), startProcess(env)]);
    urls = servers.map(({ url }) => url);
    stop = () => Promise.all(servers.map((server) => server.stop())).then(remove);
  });
  afterAll(() => stop());

  async function userAtBoth() {
    const user = await new Client(urls[0]).signUp();
    return [user, user.at(urls[1])];
  }

  it('show each other’s saves, imports and sign-outs at once', async () => {
    const [here, there] = await userAtBoth();
    const valueThere = async () => (await there.get('/portfolio')).body.valueCents;
    expect(await valueThere()).toBe(0);
    await here.post('/holdings', shares({ priceCents: null }));
    expect(await valueThere()).toBe(200_000);
    const operator = await new Client(urls[0]).signIn(OPERATOR_EMAIL);
    await operator.post('/admin/prices', 'ticker,date,close\nABCD3,2026-03-10,30.00\n');
    expect(await valueThere()).toBe(300_000);
    expect((await there.get('/snapshots')).body).toEqual((await here.get('/snapshots')).body);
    await here.post('/auth/sign-out', { refreshToken: here.refreshToken });
    expect((await there.get('/portfolio')).status).toBe(401);
  });

  it('let exactly one of two simultaneous edits through', async () => {
    const devices = await userAtBoth();
    const path = `/holdings/${(await devices[0].post('/holdings', shares())).body.id}`;
    for (let version = 1; version <= 10; version++) {
      const replies = await Promise.all(
        devices.map((device, index) =>
          device.put(path, shares({ version, name: `${version} from ${index}` })),
        ),
      );
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
      const winner = replies.find(({ status }) => status === 200)!.body;
      for (const device of devices) expect((await device.get(path)).body).toEqual(winner);
    }
  });

  it('make one holding of each save sent to both', async () => {
    const devices = await userAtBoth();
    const saves = [...'abcde'].flatMap((key) =>
      devices.map((device) => device.post('/holdings', shares(), { 'idempotency-key': key })),
    );
    expect((await Promise.all(saves)).map(({ status }) => status)).toEqual(Array(10).fill(201));
    for (const device of devices) expect((await device.get('/holdings')).body).toHaveLength(5);
  });

  it('share the limit on failed sign-ins', async () => {
    const wrong = { email: 'nobody@example.com', password: 'a wrong one' };
    const tries = Array.from({ length: 14 }, (_, index) =>
      new Client(urls[index % 2]).post('/auth/sign-in', wrong),
    );
    expect((await Promise.all(tries)).filter(({ status }) => status === 401)).toHaveLength(10);
  });
});
