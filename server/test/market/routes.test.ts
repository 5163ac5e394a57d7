import { request } from 'node:http';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { DATABASES } from '../support/databases';
import { startTestServer } from '../support/testServer';
import { cotahist, INDEX, lines, quote, RATE, zipOf } from './marketFiles';

const CDI = lines('date,value', '2023-12-29,1', '2024-01-02,2', '2024-01-03,0.5');
const CLOSES = lines(
  'ticker,date,close',
  'ABCD3,2023-12-28,20.5',
  'ABCD3,2024-01-02,21',
  'WXYZ4,2024-01-02,0.00036',
);

describe.each(DATABASES)('market routes on %s', (database) => {
  let server, operator, investor;

  beforeEach(async () => {
    server = await startTestServer(database);
    [operator, investor] = await Promise.all([server.operator(), server.signUp()]);
  });
  afterEach(() => server.close());

  const upload = (file, query = `code=CDI&kind=${RATE}`) => operator.post(`/admin/benchmarks?${query}`, file);
  const listed = async () => (await investor.get('/benchmarks')).body;
  const priceVersion = async () =>
    (await server.db.selectFrom('market_state').selectAll().executeTakeFirstOrThrow()).price_version;
  const closeOn = async (date: string) => (await investor.get(`/prices/abcd3?date=${date}`)).body;

  it('shows an uploaded series to investors', async () => {
    const { body } = await upload(CDI, `code=cdi&name=Taxa%20DI&kind=${RATE}`);
    const span = { points: 3, firstDate: '2023-12-29', lastDate: '2024-01-03' };
    expect(body).toEqual({ id: body.id, ...span, skippedRows: 0 });
    expect(await listed()).toEqual([
      { id: body.id, code: 'CDI', name: 'Taxa DI', kind: RATE, source: 'import', version: 1, ...span },
    ]);
    expect((await investor.get(`/benchmarks/${body.id}/series`)).body).toEqual({
      firstDate: '2023-12-29',
      dayGaps: [0, 4, 1],
      values: [1, 2, 0.5],
    });
  });

  it('counts returns from the start date, or from before the first point', async () => {
    const { id } = (await upload(CDI)).body;
    const points = async (query: string) => (await investor.get(`/benchmarks/${id}/points${query}`)).body;
    expect(await points('?from=2023-12-29&to=2024-01-02')).toEqual([
      { date: '2024-01-02', value: 2, return: expect.closeTo(0.02, 12) },
    ]);
    expect((await points('')).at(-1).return).toBeCloseTo(1.01 * 1.02 * 1.005 - 1, 12);
    expect(await points('?from=2024-02-30')).toMatchObject({ code: 'not_a_date' });
    expect(await points('?from=2024-01-02&to=2024-01-01')).toMatchObject({ code: 'range_reversed' });
    expect(await points('?to=2024-01-02&to=2024-01-03')).toMatchObject({ code: 'invalid' });
  });

  it('adds to and overwrites dates, and changes nothing for the same file', async () => {
    const { id } = (await upload(CDI)).body;
    const before = await listed();
    await investor.get(`/benchmarks/${id}/series`);
    await upload(CDI);
    await upload(lines('date,value', '2024-01-02,2'));
    expect(await listed()).toEqual(before);

    const reply = await upload(lines('date,value', '2024-01-02,3', '2024-01-04,4', '2024-01-05,null'));
    expect(reply.body).toEqual({
      id,
      points: 2,
      firstDate: '2024-01-02',
      lastDate: '2024-01-04',
      skippedRows: 1,
    });
    expect(await listed()).toMatchObject([{ points: 4, version: 2 }]);
    expect((await investor.get(`/benchmarks/${id}/series`)).body.values).toEqual([1, 3, 0.5, 4]);
  });

  it("adds a lone month dated on its 1st to a monthly series' last day", async () => {
    await upload(lines('data;valor', '01/01/2024;0,42', '01/02/2024;0,83'));
    expect((await upload(lines('data;valor', '01/03/2024;0,16'))).body.lastDate).toBe('2024-03-31');
  });

  it('stores nothing of a refused file', async () => {
    expect(await upload(`${CDI}2024-01-04,abc\n`)).toMatchObject({
      status: 400,
      body: { code: 'file_refused', line: 5, message: 'Line 5: "abc" is not a number' },
    });
    expect((await operator.post('/admin/prices', `${CLOSES}ABCD3,\0,1\n`)).body.line).toBe(5);
    expect((await operator.post('/admin/prices')).body.code).toBe('file_refused');
    expect(await listed()).toEqual([]);
    expect((await operator.get('/admin/prices')).body).toEqual([]);
  });

  it('refuses a bad label, and another kind under a code in use', async () => {
    await upload(CDI);
    expect((await upload(CDI, 'code=a/b&kind=other')).body.fields).toEqual({
      code: 'code_invalid',
      kind: 'invalid',
    });
    expect(await upload(lines('date,value', '2024-01-02,100'), `code=Cdi&kind=${INDEX}`)).toMatchObject({
      status: 409,
      body: { code: 'series_kind_differs' },
    });
  });

  it('deletes a series with its points', async () => {
    const { id } = (await upload(CDI)).body;
    expect((await operator.delete(`/admin/benchmarks/${id}`)).status).toBe(204);
    expect((await operator.delete(`/admin/benchmarks/${id}`)).status).toBe(404);
    expect((await investor.get(`/benchmarks/${id}/points`)).status).toBe(404);
    await upload(lines('date,value', '2024-01-02,100'), `code=CDI&kind=${INDEX}`);
    expect(await listed()).toMatchObject([{ kind: INDEX, points: 1 }]);
  });

  it('gives the last close of the week before a date', async () => {
    expect((await operator.post('/admin/prices', CLOSES, { 'content-type': 'text/csv' })).body).toEqual({
      tickers: 2,
      points: 3,
      firstDate: '2023-12-28',
      lastDate: '2024-01-02',
      skippedRows: 0,
    });
    expect(await closeOn('2024-01-01')).toEqual({ date: '2023-12-28', priceCents: 2050 });
    expect(await closeOn('2024-01-09')).toEqual({ date: '2024-01-02', priceCents: 2100 });
    for (const date of ['2023-12-27', '2024-01-10']) expect((await closeOn(date)).code).toBe('not_found');
    expect((await investor.get('/prices/WXYZ4?date=2024-01-02')).body.priceCents).toBe(0.036);
  });

  it('raises the price version only when closes change', async () => {
    expect((await closeOn('2024-01-02')).code).toBe('not_found');
    await operator.post('/admin/prices', CLOSES);
    await operator.post('/admin/prices', CLOSES);
    expect([await priceVersion(), (await closeOn('2024-01-02')).priceCents]).toEqual([1, 2100]);

    await operator.post(
      '/admin/prices',
      await zipOf({ 'a.txt': cotahist([quote('ABCD3', '20240102', 2200)]) }),
    );
    expect([await priceVersion(), (await closeOn('2024-01-02')).priceCents]).toEqual([2, 2200]);

    expect((await operator.delete('/admin/prices/abcd3')).status).toBe(204);
    expect((await operator.delete('/admin/prices/abcd3')).status).toBe(404);
    expect([await priceVersion(), (await closeOn('2024-01-02')).code]).toEqual([3, 'not_found']);
    expect((await operator.get('/admin/prices')).body).toEqual([
      { ticker: 'WXYZ4', firstDate: '2024-01-02', lastDate: '2024-01-02', points: 1 },
    ]);
  });

  it('loses nothing of simultaneous imports', async () => {
    // Only PostgreSQL is meant to be shared by several processes.
    const other =
      database === 'postgres'
        ? await startTestServer(database, { installation: server.installation })
        : server;
    const dates = Array.from({ length: 12 }, (_, index) => `2024-01-${10 + index}`);
    await Promise.all(
      dates.flatMap((date, index) => {
        const client = operator.at((index % 2 ? server : other).url);
        return [
          client.post(`/admin/benchmarks?code=CDI&kind=${RATE}`, lines('date,value', `${date},0.04`)),
          client.post('/admin/prices', lines('ticker,date,close', `ABCD3,${date},20`)),
        ];
      }),
    );
    if (other !== server) await other.close();
    expect(await listed()).toMatchObject([{ points: 12, version: 12 }]);
    expect((await operator.get('/admin/prices')).body).toMatchObject([{ points: 12 }]);
  });

  /** The status that comes back while the body is still unfinished. */
  const statusMidUpload = (client, path: string, headers: object, sent: string | Buffer) =>
    new Promise((resolve, reject) => {
      const options = {
        method: 'POST',
        headers: { authorization: `Bearer ${client.accessToken}`, 'content-type': 'text/csv', ...headers },
      };
      const sending = request(server.url + path, options, ({ statusCode }) => {
        resolve(statusCode);
        sending.destroy();
      });
      sending.on('error', reject).write(sent);
    });

  it('refuses an investor, and a file past a limit, without waiting for the body', async () => {
    const series = `/admin/benchmarks?code=CDI&kind=${RATE}`;
    expect(await statusMidUpload(investor, '/admin/prices', { 'content-length': 1000 }, 't')).toBe(403);
    expect(await statusMidUpload(operator, '/admin/prices', { 'content-length': 2e9 }, 't')).toBe(413);
    expect(await statusMidUpload(operator, '/admin/prices', { 'content-length': 3e8 }, 'PK\x03\x04')).toBe(
      413,
    );
    expect(await statusMidUpload(operator, series, {}, Buffer.alloc(11e6))).toBe(413);
  });
});
