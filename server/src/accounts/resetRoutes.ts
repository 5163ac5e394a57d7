import {
  checked,
  InvalidInput,
  type Language,
  resetConfirmSchema,
  resetRequestSchema,
  tidyEmail,
} from '@consolidation/core';
import type { FastifyInstance } from 'fastify';
import { randomInt } from 'node:crypto';
import type { Context } from '../context';
import { OPEN } from '../http/guard';
import { countAttempt, forgetAttempts } from './attempts';
import { CODE_MINUTES, mailResetCode } from './resetMail';
import { digestOf, hashPassword } from './secrets';
import { openSession } from './sessions';
import { sendTokens } from './tokenTransport';
import { replacePassword, userByEmail } from './users';

const CODE_DIGITS = 8;

async function issueCode(context: Context, email: string, language: Language): Promise<void> {
  const user = await userByEmail(context.db, email);
  // The operator's password is a setting.
  if (user?.role !== 'investor') return;
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const reset = { code_hash: digestOf(email + code), expires_at: context.clock() + CODE_MINUTES * 60_000 };
  await context.db
    .insertInto('password_resets')
    .values({ user_id: user.id, ...reset })
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet(reset))
    .execute();
  await mailResetCode(context, email, user.locale ?? language, code);
}

export function resetRoutes(app: FastifyInstance, context: Context): void {
  const { db, clock, background } = context;

  app.post('/auth/password-reset', OPEN, async ({ body }, reply) => {
    const { email, locale = 'pt-BR' } = checked(resetRequestSchema, body);
    await countAttempt(context, 'reset-request', tidyEmail(email));
    // Behind the reply, whose timing would otherwise tell whether the address has an account.
    void background.run('Sending a reset code', () => issueCode(context, tidyEmail(email), locale));
    return reply.code(202).send();
  });

  app.post('/auth/password-reset/confirm', OPEN, async ({ body }, reply) => {
    const given = checked(resetConfirmSchema, body);
    const email = tidyEmail(given.email);
    await countAttempt(context, 'reset-code', email);
    const passwordHash = await hashPassword(given.password);
    const id = await db.transaction().execute(async (trx) => {
      const used = await trx
        .deleteFrom('password_resets')
        .where('user_id', 'in', trx.selectFrom('users').select('id').where('email', '=', email))
        .where('code_hash', '=', digestOf(email + given.code.replace(/\s/g, '')))
        .where('expires_at', '>', clock())
        .returning('user_id')
        .executeTakeFirst();
      if (!used) throw new InvalidInput({ code: 'reset_code_invalid' });
      await replacePassword(trx, used.user_id, passwordHash);
      await forgetAttempts(trx, email);
      return used.user_id;
    });
    return sendTokens(
      context,
      reply,
      await openSession(context, app.jwt, { id, password_hash: passwordHash }),
    );
  });
}
