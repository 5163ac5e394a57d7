import { checked, exactObject, nameField } from '@consolidation/core';
import type { FastifyInstance } from 'fastify';
import { string } from 'yup';
import type { Context } from '../context';
import { OPEN } from '../http/guard';
import { Refusal } from '../http/Refusal';
import { connectionReply, connectionRow, connectionRows, removeConnection, syncNow } from './connections';
import { linkWithConsent, startConsent, withdrawConsents } from './consents';
import { RETURN_PAGE } from './returnPage';
import { syncFailures } from './syncJobs';
import { syncIfDue } from './syncRun';

const PHONE_RETURN_URL = 'investmentconsolidation://consent';

const consentRequest = exactObject({
  institutionId: nameField(),
  client: string().required('required').oneOf(['web', 'phone']),
});
const linkRequest = exactObject({ consentId: nameField() });

type ById = { Params: { id: string } };

export function connectionRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  /** Someone is waiting on a pending link, so it does not wait for the scheduler. */
  async function showAndHurry(userId: string, id: string) {
    const row = await connectionRow(db, userId, id);
    if (row.state === 'pending') void syncIfDue(context, row);
    return connectionReply(row);
  }

  app.post('/consents', async ({ account, body }, reply) => {
    const { institutionId, client } = checked(consentRequest, body);
    const returnUrl = client === 'phone' ? PHONE_RETURN_URL : context.publicUrl + RETURN_PAGE.path;
    return reply.code(201).send(await startConsent(context, account.id, institutionId, returnUrl));
  });

  app.get(RETURN_PAGE.path, OPEN, (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', RETURN_PAGE.policy)
      .send(RETURN_PAGE.html),
  );

  app.delete<ById>('/consents/:id', async ({ account, params: { id } }, reply) => {
    const count = await withdrawConsents(context, (eb) => eb.and({ id, user_id: account.id }));
    if (count === 0) throw new Refusal(404, 'not_found');
    return reply.code(204).send();
  });

  app.post('/connections', async ({ account, body }, reply) => {
    const id = await linkWithConsent(context, account.id, checked(linkRequest, body).consentId);
    return reply.code(201).send(await showAndHurry(account.id, id));
  });

  app.get('/connections', async ({ account }) => (await connectionRows(db, account.id)).map(connectionReply));

  app.get<ById>('/connections/:id', ({ account, params }) => showAndHurry(account.id, params.id));

  app.post<ById>('/connections/:id/sync', async ({ account, params }, reply) =>
    reply.code(202).send(await syncNow(context, account.id, params.id)),
  );

  app.delete<ById>('/connections/:id', async ({ account, params }, reply) => {
    await removeConnection(context, account.id, params.id);
    return reply.code(204).send();
  });

  app.get('/admin/sync-failures', () => syncFailures(db));
}
