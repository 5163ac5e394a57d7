import { checked, type User, userChangesSchema } from '@consolidation/core';
import type { FastifyInstance } from 'fastify';
import { queueRevocations } from '../connections/hooks';
import type { Context } from '../context';
import { changeLedgers } from '../holdings/changeLedgers';
import { found } from '../http/Refusal';
import { forgetAttempts } from './attempts';
import { dropTokenCookie } from './tokenTransport';

const flagOf = (value: boolean | undefined) => (value === undefined ? undefined : Number(value));

export function profileRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  async function profileOf(id: string): Promise<User> {
    const row = found(await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst());
    return {
      id,
      authId: id,
      email: row.email,
      role: row.role,
      locale: row.locale,
      createdAt: new Date(row.created_at).toISOString(),
      notifySync: row.notify_sync === 1,
      notifyDigest: row.notify_digest === 1,
      pushToken: row.push_token,
    };
  }

  app.get('/me', ({ account }) => profileOf(account.id));

  app.patch('/me', async ({ account, body }) => {
    const changes = checked(userChangesSchema, body);
    if (Object.keys(changes).length > 0) {
      await db
        .updateTable('users')
        .set({
          locale: changes.locale,
          notify_sync: flagOf(changes.notifySync),
          notify_digest: flagOf(changes.notifyDigest),
          push_token: changes.pushToken,
        })
        .where('id', '=', account.id)
        .execute();
    }
    return profileOf(account.id);
  });

  app.delete('/me', async ({ account }, reply) => {
    await changeLedgers(db, account.id, async (trx) => {
      await queueRevocations(trx, account.id);
      // Every table that holds something of a user cascades from this row.
      const deletion = trx.deleteFrom('users').where('id', '=', account.id).returning('email');
      await forgetAttempts(trx, (await deletion.executeTakeFirstOrThrow()).email);
    });
    return dropTokenCookie(context, reply).code(204).send();
  });
}
