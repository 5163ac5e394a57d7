import { checked, type PositionDetail, priceHistoryOf, textField, valueLedger } from '@consolidation/core';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import type { SignedIn } from '../accounts/sessions';
import { type Context, todayOf } from '../context';
import { found } from '../http/Refusal';
import { addHolding, closesOf, deleteHolding, entryOfStored, replaceHolding } from './manualHoldings';
import { readLedgers } from './readLedgers';
import { listTransactions, transactionsQuery } from './transactions';

type ById = { Params: { id: string } };

const saveHeaders = object({ 'idempotency-key': textField() });

export function holdingRoutes(app: FastifyInstance, context: Context): void {
  const { db, snapshots, replies } = context;

  async function detailOf(account: SignedIn, id: string): Promise<PositionDetail> {
    const { holdings, ledgerVersion } = await readLedgers(db, account.id, { id });
    const holding = found(holdings.at(0));
    const { positions } = await snapshots.of({ ...account, ledgerVersion });
    const position = found(positions.find((each) => each.id === id));
    // The version is the entry's own, even if another edit has reached the figures since.
    return { ...position, version: holding.version, entry: entryOfStored(holding) };
  }

  app.get('/holdings', ({ account }, reply) =>
    replies.send(reply, async () => (await snapshots.of(account)).positions),
  );

  app.post('/holdings', async ({ account, body, headers }, reply) => {
    const id = await addHolding(context, account, body, checked(saveHeaders, headers)['idempotency-key']);
    return reply.code(201).send(await detailOf(account, id));
  });

  app.get<ById>('/holdings/:id', ({ account, params }, reply) =>
    replies.send(reply, () => detailOf(account, params.id)),
  );

  app.put<ById>('/holdings/:id', async ({ account, params, body }) => {
    await replaceHolding(context, account, params.id, body);
    return detailOf(account, params.id);
  });

  app.delete<ById>('/holdings/:id', async ({ account, params }, reply) => {
    await deleteHolding(context, account, params.id);
    return reply.code(204).send();
  });

  app.get<ById>('/holdings/:id/prices', ({ account, params: { id } }, reply) =>
    replies.send(reply, async () => {
      const { ledger, ticker } = found((await readLedgers(db, account.id, { id })).holdings.at(0));
      // Another process may already have passed midnight.
      const lastDay = Math.max(todayOf(context), ledger.movements[0].day);
      return priceHistoryOf(valueLedger(ledger, await closesOf(context, account, ticker), lastDay));
    }),
  );

  app.get('/transactions', ({ account, query }, reply) =>
    replies.send(reply, async () => {
      const filter = checked(transactionsQuery, query);
      const { holdings } = await readLedgers(db, account.id, { id: filter.holdingId });
      if (filter.holdingId !== undefined) found(holdings.at(0));
      return listTransactions(holdings, filter);
    }),
  );
}
