import { BOUNDS } from '@consolidation/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { changeLedgers } from '../../src/holdings/changeLedgers';
import { readHoldings } from '../../src/holdings/readHoldings';
import { insertHolding } from '../../src/holdings/writeHoldings';
import { REQUESTS_PER_MINUTE } from '../../src/http/rateLimits';
import { DATABASES } from '../support/databases';
import { buys, pension, shares } from '../support/entries';
import { serverForEach } from '../support/serverForEach';

describe.each(DATABASES)('the stated limits, on %s', (kind) => {
  const server = serverForEach(kind);
  const codeFor = async (entry: unknown) => (await server.user.post('/holdings', entry)).body.code;

  it('refuse an entry past them, and save nothing', async () => {
    expect(await codeFor(shares({ name: 'x'.repeat(2 * 1024 * 1024) }))).toBe('body_too_large');
    expect(await codeFor(shares({ name: 'x'.repeat(BOUNDS.textLength + 1) }))).toBe('text_too_long');
    expect(await codeFor(shares({ trades: buys(BOUNDS.tradesPerHolding + 1) }))).toBe('too_many_items');
    expect(await codeFor(shares({ startDate: '1989-12-31' }))).toBe('date_too_early');
    expect(await codeFor(pension({ investedCents: BOUNDS.amountCents + 1 }))).toBe('too_large');
    await (await server.operator()).post('/admin/prices', 'ticker,date,close\nABCD3,2026-06-01,900000.00\n');
    expect(await codeFor(shares({ quantity: '1000000' }))).toBe('too_large');
    expect((await server.user.get('/holdings')).body).toEqual([]);
  });

  it.each([
    ['holdings', BOUNDS.holdingsPerUser, 0, false],
    ['transactions', BOUNDS.tradesPerUser / BOUNDS.tradesPerHolding, BOUNDS.tradesPerHolding - 1, false],
    ['institutions', BOUNDS.institutionsPerUser, 0, true],
  ])('let an account fill up with %s, and no more', async (_, holdings, trades, eachElsewhere) => {
    const { db, user } = server;
    const { body: first } = await user.post('/holdings', shares({ trades: buys(trades) }));
    await changeLedgers(db, user.id, async (trx) => {
      const [model] = await readHoldings(trx, user.id);
      for (let copy = 1; copy < holdings; copy++)
        await insertHolding(
          trx,
          user.id,
          eachElsewhere ? { ...model, institutionFreeText: `Bank ${copy}` } : model,
        );
    });
    expect(await codeFor(pension())).toBe('account_full');
    await user.delete(`/holdings/${first.id}`);
    expect((await user.post('/holdings', pension())).status).toBe(201);
  });

  it('meet any value in any field of an entry with a save or a 400', async () => {
    const fields = Object.keys({
      ...shares(),
      ...pension(),
      trades: 0,
      prices: 0,
      institutionId: 0,
      version: 0,
    });
    const value = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }), fc.array(fc.jsonValue()));
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(shares, pension),
        fc.constantFrom(...fields),
        value,
        async (entry, field, given) => {
          expect([201, 400]).toContain(
            (await server.user.post('/holdings', entry({ [field]: given }))).status,
          );
        },
      ),
      { seed: 7, numRuns: 300 },
    );
  });

  it('refuse a query that means nothing, and JSON that is broken', async () => {
    for (const query of [
      'range=5Y',
      'range=1M&from=2026-01-01',
      'to=2026-02-30',
      'from=2026-02-01&to=2026-01-01',
    ])
      expect((await server.user.get(`/portfolio?${query}`)).status).toBe(400);
    const broken = await server.user.post('/holdings', '{"name', { 'content-type': 'application/json' });
    expect(broken).toMatchObject({ status: 400, body: { code: 'bad_request' } });
  });
});

describe('the request rate', () => {
  const server = serverForEach('sqlite', { env: { RATE_LIMITS: 'on', TRUST_PROXY: 'on' } });

  it.each([
    ['GET', '/health', REQUESTS_PER_MINUTE.any],
    ['POST', '/auth/sign-in', REQUESTS_PER_MINUTE.password],
  ])('of %s %s is limited by the address that the proxy saw', async (method, path, allowed) => {
    const from = (forwarded: string) =>
      server.anonymous.send(method, path, undefined, { 'x-forwarded-for': forwarded });
    for (let count = 0; count < allowed; count++) expect((await from('192.0.2.1')).status).not.toBe(429);
    const refused = await from('192.0.2.9, 192.0.2.1');
    expect(refused).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
    expect((await from('192.0.2.2')).status).not.toBe(429);
  });
});
