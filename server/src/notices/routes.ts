import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { found } from '../http/Refusal';
import { holdDueDigest } from './digests';
import { noticesOf } from './notices';

export function noticeRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.get('/notices', async ({ account }) => {
    await holdDueDigest(context, account);
    return noticesOf(db, account.id);
  });

  app.delete<{ Params: { id: string } }>('/notices/:id', async ({ account, params: { id } }, reply) => {
    const deletion = db.deleteFrom('notices').where((eb) => eb.and({ id, user_id: account.id }));
    found(await deletion.returning('id').executeTakeFirst());
    return reply.code(204).send();
  });
}
