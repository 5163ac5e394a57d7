import type { Tokens, User } from '@consolidation/core';
import type { JWT } from '@fastify/jwt';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';
import { digestOf, randomToken } from './secrets';

const ACCESS_SECONDS = 15 * 60;
export const SESSION_SECONDS = 90 * 24 * 60 * 60;

export interface SignedIn {
  id: string;
  role: User['role'];
  ledgerVersion: number;
  priceVersion: number;
}

interface Claims {
  sub: string;
  sid: string;
  exp: number;
}

function accessToken({ clock }: Context, jwt: JWT, session: { id: string; user_id: string }): string {
  const iat = Math.floor(clock() / 1000);
  return jwt.sign({ sub: session.user_id, sid: session.id, iat, exp: iat + ACCESS_SECONDS });
}

const sessionEnd = ({ clock }: Context) => clock() + SESSION_SECONDS * 1000;

/** Opens none if the password has changed, or the account has gone, since it was checked. */
export async function openSession(
  context: Context,
  jwt: JWT,
  user: { id: string; password_hash: string },
): Promise<Required<Tokens>> {
  const refreshToken = randomToken();
  const session = { id: randomUUID(), user_id: user.id };
  await context.db.transaction().execute(async (trx) => {
    // Writing the hash back locks the user against a reset until the session is in.
    const unchanged = await trx
      .updateTable('users')
      .set({ password_hash: user.password_hash })
      .where((eb) => eb.and({ id: user.id, password_hash: user.password_hash }))
      .returning('id')
      .executeTakeFirst();
    if (!unchanged) throw new Refusal(401, 'wrong_credentials');
    await trx
      .insertInto('sessions')
      .values({ ...session, token_hash: digestOf(refreshToken), expires_at: sessionEnd(context) })
      .execute();
  });
  return { accessToken: accessToken(context, jwt, session), refreshToken };
}

/** The refresh token stays the same, so that a second tab or a lost reply signs nobody out. */
export async function renewSession(
  context: Context,
  jwt: JWT,
  refreshToken: string,
): Promise<Required<Tokens>> {
  const session = await context.db
    .updateTable('sessions')
    .set({ expires_at: sessionEnd(context) })
    .where('token_hash', '=', digestOf(refreshToken))
    .where('expires_at', '>', context.clock())
    .returning(['id', 'user_id'])
    .executeTakeFirst();
  if (!session) throw new Refusal(401, 'unauthorized');
  return { accessToken: accessToken(context, jwt, session), refreshToken };
}

export async function closeSession({ db }: Context, refreshToken: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', digestOf(refreshToken)).execute();
}

function claimsOf(jwt: JWT, authorization = ''): Claims | null {
  try {
    return jwt.verify<Claims>(/^Bearer (.*)/i.exec(authorization)?.[1] ?? '');
  } catch {
    return null;
  }
}

/** One query checks that the sign-in still exists and tells whether anything cached for it is old. */
export async function signedInBy(
  { db, clock }: Context,
  jwt: JWT,
  authorization?: string,
): Promise<SignedIn> {
  const claims = claimsOf(jwt, authorization);
  if (!claims || !(claims.exp * 1000 > clock())) throw new Refusal(401, 'unauthorized');
  const account = await db
    .selectFrom(['sessions', 'users', 'market_state'])
    .whereRef('users.id', '=', 'sessions.user_id')
    .where('sessions.id', '=', claims.sid)
    .select(['users.id', 'role', 'ledger_version as ledgerVersion', 'price_version as priceVersion'])
    .executeTakeFirst();
  if (!account) throw new Refusal(401, 'unauthorized');
  return account;
}
