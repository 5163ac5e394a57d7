import { appendFileSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { DATABASES } from '../support/databases';
import { createInstallation, startTestServer } from '../support/testServer';
import { cotahist, INDEX, lines, quote, RATE, zipOf } from './marketFiles';

const CDI = lines('date,value', '2024-01-02,0.04', '2024-01-03,0.05');

describe.each(DATABASES)('the market folder on %s', (database) => {
  let installation, server, operator;

  const pathOf = (name: string) => join(installation.dataDir, 'market', name);
  const drop = (name: string, content: string | Buffer) => writeFileSync(pathOf(name), content);
  const get = async (path: string) => (await operator.get(path)).body;

  async function start() {
    server = await startTestServer(database, { installation });
    operator = await server.operator();
  }

  beforeEach(async () => {
    installation = await createInstallation(database);
    mkdirSync(pathOf('prices'), { recursive: true });
  });
  afterEach(async () => {
    await server.close();
    await installation.remove();
  });

  it('loads at start, and a bad file stops no other', async () => {
    drop('AAA.rate.csv', lines('date,value', '2024-01-02,oops'));
    drop('cdi.rate.csv', CDI);
    drop('IBOV.index.CSV', lines('date,value', '2024-01-02,120000'));
    drop('bad code.rate.csv', CDI);
    drop('ipca.csv', CDI);
    drop('.DS_Store', 'x');
    drop('prices/day.zip', await zipOf({ 'a.txt': cotahist([quote('ABCD3', '20240102', 2050)]) }));
    drop('prices/next.zip.part', 'PK');
    await start();

    expect(await get('/benchmarks')).toMatchObject([
      { code: 'CDI', name: 'CDI', kind: RATE, source: 'market', points: 2 },
      { code: 'IBOV', kind: INDEX, source: 'market', points: 1 },
    ]);
    expect(await get('/admin/prices')).toMatchObject([{ ticker: 'ABCD3', points: 1 }]);
    expect((await get('/admin/market-files')).map(({ path, error }) => [path, error])).toEqual([
      ['AAA.rate.csv', 'Line 2: "oops" is not a number'],
      ['IBOV.index.CSV', null],
      ['bad code.rate.csv', expect.stringMatching(/letters, digits/)],
      ['cdi.rate.csv', null],
      ['ipca.csv', expect.stringMatching(/CODE.rate.csv/)],
      ['prices/day.zip', null],
    ]);
    expect(server.logged.filter((text) => text.includes('AAA.rate.csv'))).toHaveLength(1);
  });

  it('reads only new or changed files, also after a restart', async () => {
    drop('CDI.rate.csv', CDI);
    await start();
    const [first] = await get('/admin/market-files');
    server.clock.advance(60_000);
    drop('prices/closes.csv', lines('ticker,date,close', 'ABCD3,2024-01-02,20.5'));
    await server.tick();
    const reports = await get('/admin/market-files');
    expect(reports).toEqual([
      first,
      { path: 'prices/closes.csv', readAt: new Date(server.clock.now).toISOString(), error: null },
    ]);

    await server.close();
    await start();
    expect(await get('/admin/market-files')).toEqual(reports);

    appendFileSync(pathOf('CDI.rate.csv'), '2024-01-04,0.06\n');
    rmSync(pathOf('prices/closes.csv'));
    await server.tick();
    expect(await get('/benchmarks')).toMatchObject([{ points: 3 }]);
    expect(await get('/admin/market-files')).toHaveLength(1);
    expect(await get('/admin/prices')).toHaveLength(1);
  });

  it('neither stores nor remembers a file that grows while it is being read', async () => {
    await start();
    drop('prices/closes.csv', 'ticker,date,close\nABCD3,2024-01-02,2');
    vi.spyOn(server.context.market, 'inTurn').mockImplementationOnce((importFile) => {
      appendFileSync(pathOf('prices/closes.csv'), '0');
      return importFile();
    });
    await server.tick();
    expect([await get('/admin/prices'), await get('/admin/market-files')]).toEqual([[], []]);

    appendFileSync(pathOf('prices/closes.csv'), '.5\n');
    await server.tick();
    expect((await get('/prices/ABCD3?date=2024-01-02')).priceCents).toBe(2050);
  });

  it('keeps a deleted series away, and says so, until its file is saved again', async () => {
    drop('cdi.rate.csv', CDI);
    await start();
    await operator.delete(`/admin/benchmarks/${(await get('/benchmarks'))[0].id}`);
    await server.tick();
    expect(await get('/benchmarks')).toEqual([]);
    expect(await get('/admin/market-files')).toMatchObject([{ error: expect.stringMatching(/was deleted/) }]);

    drop('cdi.rate.csv', CDI);
    await server.tick();
    expect(await get('/benchmarks')).toMatchObject([{ code: 'CDI', points: 2 }]);
    expect(await get('/admin/market-files')).toMatchObject([{ error: null }]);
  });

  it('loads a file that was refused for its kind once the series in its way is deleted', async () => {
    await start();
    const { body } = await operator.post(`/admin/benchmarks?code=CDI&kind=${INDEX}`, lines('2024-01-02,100'));
    drop('CDI.rate.csv', CDI);
    await server.tick();
    expect(await get('/admin/market-files')).toMatchObject([{ error: expect.stringMatching(/other kind/) }]);

    await operator.delete(`/admin/benchmarks/${body.id}`);
    await server.tick();
    expect(await get('/benchmarks')).toMatchObject([{ kind: RATE, source: 'market' }]);
  });
});
