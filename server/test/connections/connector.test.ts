import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { Connector } from '../../src/connections/Connector';
import { TIMINGS } from '../../src/connections/timings';

/** A connector client, against a server of this test's own that misbehaves as told. */
async function facing(
  listener: RequestListener,
  patience: Partial<Record<'oneCall' | 'wholeFeed', number>> = {},
) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return new Connector({ url, secret: 'the secret' }, { ...TIMINGS, ...patience });
}

const answering = (body: unknown) => facing((_request, response) => response.end(JSON.stringify(body)));
const page = (...items: unknown[]) => ({ items, next: null, complete: true });

const withHolding = (holding: unknown) =>
  facing(({ url }, response) =>
    response.end(JSON.stringify(url!.endsWith('holdings') ? page(holding) : page())),
  );

const SHARES = { id: 's', name: 'Abcd', assetClass: 'stocks', quantity: '100', priceCents: 2000 };
const INCOME = { id: 't', holdingId: 's', type: 'dividend', date: '2026-03-02', amountCents: 100 };

describe('the connector client', () => {
  it('gives up on a reply that never ends', async () => {
    const connector = await facing((_request, response) => response.write('{'), { oneCall: 50 });
    await expect(connector.stateOf('c')).rejects.toThrow('Reading the consent: no answer in time');
  });

  it('follows no redirect', async () => {
    const asked: unknown[] = [];
    const connector = await facing(({ url }, response) => {
      asked.push(url);
      response.writeHead(307, { location: '/elsewhere' }).end();
    });
    await expect(connector.stateOf('c')).rejects.toThrow('HTTP 307');
    expect(asked).toEqual(['/consents/c']);
  });

  it('reports a connection that drops', async () => {
    const connector = await facing(({ socket }) => socket.destroy());
    await expect(connector.revoke('c')).rejects.toThrow('unreachable (ECONNRESET)');
  });

  it.each([
    ['a reply that is too large', { ...page(), padding: 'x'.repeat(2_000_000) }, 'too large'],
    ['a page that is too long', page(...Array(1_001).fill(INCOME)), 'at items (too_large)'],
    ['pages without end', { ...page(), next: 'again' }, 'more than 1000 pages'],
    ['a page that does not say whether it is complete', { items: [], next: null }, 'at complete'],
    ['text in place of JSON', 'Bad gateway', 'at its top'],
    ['an empty item', page(null), 'at items[0]'],
    ['an unknown type', page({ ...INCOME, type: 'constructor' }), 'at items[0].type'],
    ['a date that does not exist', page({ ...INCOME, date: '2026-02-30' }), 'at items[0].date'],
    ['a part of a cent', page({ ...INCOME, amountCents: 1.5 }), 'at items[0].amountCents'],
  ])('refuses %s', async (_, body, cause) => {
    await expect((await answering(body)).feedOf('c')).rejects.toThrow(cause);
  });

  it('stops paging when the whole feed is out of time', async () => {
    const endless = JSON.stringify({ ...page(), next: 'again' });
    const connector = await facing((_request, response) => response.end(endless), { wholeFeed: 1 });
    await expect(connector.feedOf('c')).rejects.toThrow('took too long');
  });

  it.each([
    { name: 'a\0b' },
    { quantity: 0 },
    { quantity: '-1' },
    { quantity: undefined },
    { assetClass: 'pension' },
  ])('refuses a holding with %o', async (change) => {
    await expect((await withHolding({ ...SHARES, ...change })).feedOf('c')).rejects.toThrow('at items[0]');
  });

  it('takes a closed holding, and fields that it does not know', async () => {
    const holding = { ...SHARES, quantity: '0', custodian: 'Exemplo' };
    expect((await (await withHolding(holding)).feedOf('c')).holdings).toEqual([holding]);
  });

  it.each([
    { id: 'c', url: 'javascript:void(0)' },
    { id: 'c', url: '/relative' },
    { id: 'c', url: 7 },
    { id: '..', url: 'https://bank.example/consent' },
  ])('refuses the consent %o', async (started) => {
    const connector = await answering(started);
    await expect(connector.startConsent('investmentconsolidation://consent')).rejects.toThrow(
      'breaks the protocol',
    );
  });
});
