import { checked, signInSchema, signUpSchema, tidyEmail } from '@consolidation/core';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { OPEN } from '../http/guard';
import { Refusal } from '../http/Refusal';
import { countAttempt, forgetAttempts } from './attempts';
import { isPassword } from './secrets';
import { closeSession, openSession, renewSession } from './sessions';
import { dropTokenCookie, refreshTokenOf, sendTokens } from './tokenTransport';
import { createUser, userByEmail } from './users';

export function authRoutes(app: FastifyInstance, context: Context): void {
  app.post('/auth/sign-up', OPEN, async ({ body }, reply) => {
    const { email, password } = checked(signUpSchema, body);
    const user = await createUser(context, { email: tidyEmail(email), password }, 'investor');
    if (!user) throw new Refusal(409, 'email_taken', { fields: { email: 'email_taken' } });
    return sendTokens(context, reply.code(201), await openSession(context, app.jwt, user));
  });

  app.post('/auth/sign-in', OPEN, async ({ body }, reply) => {
    const given = checked(signInSchema, body);
    const email = tidyEmail(given.email);
    await countAttempt(context, 'sign-in', email);
    const user = await userByEmail(context.db, email);
    if (!(await isPassword(given.password, user?.password_hash)) || !user)
      throw new Refusal(401, 'wrong_credentials');
    await forgetAttempts(context.db, email);
    return sendTokens(context, reply, await openSession(context, app.jwt, user));
  });

  app.post('/auth/refresh', OPEN, async (request, reply) =>
    sendTokens(context, reply, await renewSession(context, app.jwt, refreshTokenOf(request))),
  );

  app.post('/auth/sign-out', OPEN, async (request, reply) => {
    await closeSession(context, refreshTokenOf(request));
    return dropTokenCookie(context, reply).code(204).send();
  });
}
