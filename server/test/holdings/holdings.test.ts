import { describe, expect, it } from 'vitest';
import { DATABASES } from '../support/databases';
import { buys, DAY_MS, pension, shares } from '../support/entries';
import { serverForEach } from '../support/serverForEach';

const TRADES = [
  { type: 'dividend', date: '2026-05-15', amountCents: 4500 },
  { type: 'buy', date: '2026-04-01', quantity: '50.12345678', priceCents: 2100.123456 },
  { type: 'split', date: '2026-08-03', from: 1, to: 2 },
  { type: 'sell', date: '2026-08-03', quantity: '30', priceCents: 1100 },
];

describe.each(DATABASES)('manual holdings, on %s', (kind) => {
  const server = serverForEach(kind);
  const add = async (entry: object) => (await server.user.post('/holdings', entry)).body;
  const read = async (path: string) => (await server.user.get(path)).body;

  it('values 100 bought at 20 and priced at 25', async () => {
    const { id } = await add(shares({ ticker: ' abcd3 ' }));
    expect(await read('/holdings')).toMatchObject([
      { id, ticker: 'ABCD3', valueCents: 250_000, costCents: 200_000, gainCents: 50_000, share: 1 },
    ]);
    const { firstDate, priceCents } = await read(`/holdings/${id}/prices`);
    expect([firstDate, priceCents.at(-1)]).toEqual(['2026-03-02', 2500]);
  });

  it('saves nothing of a sell over the quantity held', async () => {
    const saved = await add(shares());
    const trades = [{ type: 'sell', date: '2026-04-01', quantity: '150', priceCents: 2500 }];
    expect(await server.user.put(`/holdings/${saved.id}`, shares({ trades }))).toMatchObject({
      status: 400,
      body: { message: 'Sell exceeds quantity held', fields: { 'trades[0].quantity': 'sell_exceeds_held' } },
    });
    expect(await read(`/holdings/${saved.id}`)).toEqual(saved);
  });

  it.each([
    ['units', shares({ trades: TRADES, heldBefore: true, notSplitOn: ['2026-06-01'] })],
    ['amounts', pension({ trades: [{ type: 'withdrawal', date: '2026-09-01', amountCents: 50_000 }] })],
  ])('takes an entry in %s back, days later, with no change', async (_, entry) => {
    const { id } = await add(entry);
    server.clock.advance(3 * DAY_MS);
    const detail = await read(`/holdings/${id}`);
    expect(detail.entry.trades).toEqual(entry.trades);
    expect((await server.user.put(`/holdings/${id}`, detail.entry)).body).toEqual(detail);
  });

  it('stores each edit whole, wherever in the lists it falls', async () => {
    const { id } = await add(shares());
    const price = (month: number, priceCents = 2000) => ({ date: `2026-0${month}-10`, priceCents });
    for (const edit of [
      { trades: TRADES, prices: [price(4), price(6)] },
      { trades: TRADES.slice(1), prices: [price(4), price(5), price(6)] },
      { trades: buys(1_500), prices: [price(4), price(6, 1)] },
      { trades: buys(2), prices: [] },
    ]) {
      await server.user.put(`/holdings/${id}`, shares({ ...edit, priceCents: null }));
      expect((await read(`/holdings/${id}`)).entry).toMatchObject(edit);
    }
  });

  it('refuses an edit of an old version, but not the retry of one that was saved', async () => {
    const { id, version } = await add(shares());
    const edit = (name: string) => server.user.put(`/holdings/${id}`, shares({ name, version }));
    expect((await edit('From the phone')).body.version).toBe(2);
    expect((await edit('From the phone')).body.version).toBe(2);
    expect(await edit('From the web')).toMatchObject({ status: 409, body: { code: 'version_conflict' } });
  });

  it('makes one holding of a retried save', async () => {
    const save = (entry: object, user = server.user) =>
      user.post('/holdings', entry, { 'idempotency-key': 'k' });
    const [first, second] = await Promise.all([save(shares()), save(shares())]);
    expect(second.body.id).toBe(first.body.id);
    expect((await save(pension())).body).toMatchObject({ code: 'already_saved', holdingId: first.body.id });
    expect(await read('/holdings')).toHaveLength(1);
    expect((await save(pension(), await server.signUp())).status).toBe(201);
  });

  it('shows every spelling of an institution as one', async () => {
    for (const institutionFreeText of [' xp ', 'ITAU', 'Minha Corretora', 'minha  corretora'])
      await add(shares({ institutionFreeText }));
    await add(shares({ institutionFreeText: null, institutionId: 'xp' }));
    expect((await read('/holdings')).map(({ institution }) => institution)).toEqual([
      'XP',
      'Itaú',
      'Minha Corretora',
      'Minha Corretora',
      'XP',
    ]);
    expect((await add(shares({ institutionId: 'none' }))).fields).toEqual({
      institutionId: 'institution_unknown',
    });
  });

  it('lists transactions newest first, by ticker, month or holding', async () => {
    await add(shares({ trades: TRADES }));
    const other = await add(shares({ ticker: 'ABCD33', startDate: '2026-04-20' }));
    const types = async (query: string) => (await read(`/transactions?${query}`)).map(({ type }) => type);
    expect(await types('ticker=ABCD3')).toEqual(['sell', 'split', 'dividend', 'buy', 'buy']);
    expect(await types('month=2026-04')).toEqual(['buy', 'buy']);
    expect(await read(`/transactions?holdingId=${other.id}`)).toMatchObject([
      { date: '2026-04-20', quantity: '100', priceCents: 2000, amountCents: 200_000, source: 'manual' },
    ]);
    const asJson = { 'content-type': 'application/json' };
    expect((await server.user.request('DELETE', `/holdings/${other.id}`, undefined, asJson)).status).toBe(
      204,
    );
    expect(await types('month=2026-04')).toEqual(['buy']);
  });
});
