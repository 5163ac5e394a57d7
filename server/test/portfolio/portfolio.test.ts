import { describe, expect, it } from 'vitest';
import { DATABASES } from '../support/databases';
import { pension, shares } from '../support/entries';
import { serverForEach } from '../support/serverForEach';
import { startTestServer } from '../support/testServer';

describe.each(DATABASES)('a portfolio, on %s', (kind) => {
  const server = serverForEach(kind);
  const add = async (entry: object) => (await server.user.post('/holdings', entry)).body;
  const read = async (path: string) => (await server.user.get(path)).body;

  it('is empty for a new account', async () => {
    expect(await read('/portfolio?range=12M')).toMatchObject({ valueCents: 0, return: 0, byClass: [] });
    expect(await read('/history')).toMatchObject({ valueCents: [], moneyInCents: [] });
    expect([await read('/snapshots'), await read('/periods')]).toEqual([[], []]);
  });

  it('reads 4.76% on the day that 1,000 and a flow of 50 become 1,100', async () => {
    await add(
      pension({
        investedCents: 100_000,
        startDate: '2026-11-17',
        balances: [{ date: '2026-11-17', valueCents: 100_000 }],
        trades: [{ type: 'deposit', date: '2026-11-18', amountCents: 5_000 }],
        balanceCents: 110_000,
      }),
    );
    const rate = expect.closeTo(50 / 1_050, 12);
    expect(await read('/snapshots?from=2026-11-18')).toEqual([
      { date: '2026-11-18', valueCents: 110_000, netFlowCents: 5_000, dailyReturn: rate, estimated: false },
    ]);
    expect(await read('/periods')).toMatchObject([
      { period: '2026-11', partial: true, gainCents: 5_000, return: rate },
      { period: '2026', partial: true, gainCents: 5_000, return: rate },
    ]);
  });

  it('narrows to a range, a class or an institution', async () => {
    await add(shares());
    await add(pension({ startDate: '2026-06-01' }));
    const whole = await read('/portfolio?range=YTD');
    expect(whole).toMatchObject({
      from: '2026-03-01',
      to: '2026-11-18',
      valueCents: 1_335_000,
      gainCents: 135_000,
    });
    expect((await read('/portfolio?range=1M')).from).toBe('2026-10-18');
    expect((await read('/portfolio?from=2026-04-01&to=2026-05-01')).to).toBe('2026-05-01');
    expect(await read('/portfolio?assetClass=pension')).toMatchObject({
      from: '2026-05-31',
      return: expect.closeTo(0.085, 12),
    });
    const key = encodeURIComponent(whole.byInstitution[1].key);
    expect((await read(`/history?institution=${key}`)).valueCents.at(-1)).toBe(250_000);
  });

  it('follows an edit, a price import, midnight in Brazil and a deletion', async () => {
    const latest = async () => (await read('/snapshots')).at(-1);
    const { id } = await add(shares({ priceCents: null }));
    expect((await latest()).valueCents).toBe(200_000);
    await server.user.put(`/holdings/${id}`, shares({ priceCents: null, quantity: '10' }));
    expect((await latest()).valueCents).toBe(20_000);
    await (await server.operator()).post('/admin/prices', 'ticker,date,close\nABCD3,2026-11-17,30.00\n');
    expect((await latest()).valueCents).toBe(30_000);
    server.clock.set('2026-11-19T02:59:59Z');
    expect((await latest()).date).toBe('2026-11-18');
    server.clock.advance(1_000);
    expect((await latest()).date).toBe('2026-11-19');
    await server.user.delete(`/holdings/${id}`);
    expect(await latest()).toBeUndefined();
  });

  it('is read back from its stored snapshots by a server that has not built them', async () => {
    await add(shares());
    await add(pension());
    const built = await read('/portfolio');
    await server.tick();
    // With the prices taken away behind its back, a rebuild would give other figures.
    await server.db.deleteFrom('marks').execute();
    const other = await startTestServer(kind, { installation: server.installation });
    const stored = await server.user.at(other.url).get('/portfolio').finally(other.close);
    expect(stored.body).toEqual(built);
  });

  it('is kept from caches and from the next user, and answers 304 while unchanged', async () => {
    await add(shares());
    const { headers, body } = await server.user.get('/snapshots');
    expect(headers.get('cache-control')).toBe('private, no-store');
    expect(headers.get('content-encoding')).toBe('gzip');
    expect((await server.user.get('/snapshots', { 'accept-encoding': 'identity' })).body).toEqual(body);
    const unchanged = { 'if-none-match': headers.get('etag')! };
    expect((await server.user.get('/snapshots', unchanged)).status).toBe(304);

    const neighbour = await server.signUp();
    await neighbour.post('/holdings', pension());
    expect((await neighbour.get('/snapshots')).body.at(-1).valueCents).toBe(1_085_000);
    await add(pension());
    expect((await server.user.get('/snapshots', unchanged)).status).toBe(200);
  });
});
