import type { User } from '@consolidation/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Database } from '../database/schema';
import type { Credentials } from '../settings';
import { hashPassword, isPassword } from './secrets';

export const userByEmail = (db: Database, email: string) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

/** Undefined where the address already has an account. */
export async function createUser(
  { db, clock }: Context,
  { email, password }: Credentials,
  role: User['role'],
) {
  return db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      password_hash: await hashPassword(password),
      role,
      created_at: clock(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Also ends the user's sign-ins. Call it in a transaction. */
export async function replacePassword(trx: Database, userId: string, passwordHash: string): Promise<void> {
  await trx.updateTable('users').set({ password_hash: passwordHash }).where('id', '=', userId).execute();
  await trx.deleteFrom('sessions').where('user_id', '=', userId).execute();
}

export async function ensureOperator(context: Context): Promise<void> {
  const { db, settings, log } = context;
  const { operator } = settings;
  if (!operator) return;
  const existing = await userByEmail(db, operator.email);
  if (!existing) {
    await createUser(context, operator, 'operator');
  } else if (existing.role !== 'operator') {
    // Addresses are not verified, so anyone could have signed up with this one.
    log.error("OPERATOR_EMAIL belongs to an investor's account, which stays as it is. Use another address.");
  } else if (!(await isPassword(operator.password, existing.password_hash))) {
    const passwordHash = await hashPassword(operator.password);
    await db.transaction().execute((trx) => replacePassword(trx, existing.id, passwordHash));
  }
}
