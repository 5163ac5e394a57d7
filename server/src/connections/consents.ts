import type { Consent } from '@consolidation/core';
import type { ExpressionBuilder, Expression, SqlBool } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Tables } from '../database/schema';
import { changeLedgers } from '../holdings/changeLedgers';
import { found, Refusal } from '../http/Refusal';
import { type Connector, ConnectorFailure, connectorFor } from './Connector';
import { queueRevocationOf, revokeSoon } from './revocations';
import { onLinked } from './stateMachine';
import { TIMINGS } from './timings';

type Which = (eb: ExpressionBuilder<Tables, 'consents'>) => Expression<SqlBool>;

/** A call that a user is waiting for. */
async function ask<Reply>(context: Context, code: string, call: (connector: Connector) => Promise<Reply>) {
  try {
    return await call(connectorFor(context, code));
  } catch (error) {
    if (!(error instanceof ConnectorFailure)) throw error;
    context.log.error(`Connector ${code}. ${error.message}`);
    throw new Refusal(424, 'connector_failed');
  }
}

/** Forgets consents that became no connection, and revokes them. Returns how many. */
export async function withdrawConsents(context: Context, which: Which): Promise<number> {
  const count = await context.db.transaction().execute(async (trx) => {
    const withdrawn = await trx.deleteFrom('consents').where(which).returningAll().execute();
    await queueRevocationOf(trx, withdrawn);
    return withdrawn.length;
  });
  if (count > 0) revokeSoon(context);
  return count;
}

export async function startConsent(
  context: Context,
  userId: string,
  institutionId: string,
  returnUrl: string,
): Promise<Consent> {
  const { db, settings, clock } = context;
  const { connector_code, active } = found(
    await db.selectFrom('institutions').selectAll().where('id', '=', institutionId).executeTakeFirst(),
  );
  if (!active || !connector_code || !settings.connectors.has(connector_code))
    throw new Refusal(409, 'no_connector');

  const started = await ask(context, connector_code, (connector) => connector.startConsent(returnUrl));
  const owner = { user_id: userId, institution_id: institutionId };
  // Starting again abandons the earlier try, which also bounds how many a user can have.
  await withdrawConsents(context, (eb) => eb.and(owner));
  const id = randomUUID();
  const expires_at = clock() + TIMINGS.toAnswerConsent;
  await db
    .insertInto('consents')
    .values({ id, ...owner, connector_code, external_ref: started.id, expires_at })
    .execute();
  return { id, url: started.url, returnUrl };
}

async function refuseUnlessGiven(context: Context, id: string, userId: string): Promise<void> {
  const mine: Which = (eb) => eb.and({ id, user_id: userId });
  const consent = await context.db.selectFrom('consents').selectAll().where(mine).executeTakeFirst();
  if (!consent) return;
  const state =
    consent.expires_at <= context.clock()
      ? 'awaiting'
      : await ask(context, consent.connector_code, (connector) => connector.stateOf(consent.external_ref));
  if (state === 'granted' || state === 'confirming') return;
  await withdrawConsents(context, mine);
  throw new Refusal(409, state === 'expired' ? 'consent_expired' : 'consent_not_given');
}

/** Turns a consent into a pending connection, or renews the one that exists. Returns the connection's id. */
export async function linkWithConsent(context: Context, userId: string, consentId: string): Promise<string> {
  await refuseUnlessGiven(context, consentId, userId);
  const connectionId = await changeLedgers(context.db, userId, async (trx) => {
    const connections = trx.selectFrom('connections').selectAll().where('user_id', '=', userId);
    const consent = await trx
      .deleteFrom('consents')
      .where((eb) => eb.and({ id: consentId, user_id: userId }))
      .returningAll()
      .executeTakeFirst();
    // A request that is repeated finds the connection that the first one made.
    if (!consent) return found(await connections.where('consent_id', '=', consentId).executeTakeFirst()).id;

    const { institution_id, connector_code, external_ref } = consent;
    const now = context.clock();
    const linked = { ...onLinked(now), consent_id: consentId, connector_code, external_ref };
    const earlier = await connections.where('institution_id', '=', institution_id).executeTakeFirst();
    if (earlier) {
      await queueRevocationOf(trx, [earlier]);
      await trx.updateTable('connections').set(linked).where('id', '=', earlier.id).execute();
      return earlier.id;
    }
    const id = randomUUID();
    await trx
      .insertInto('connections')
      .values({ id, user_id: userId, institution_id, created_at: now, ...linked })
      .execute();
    return id;
  });
  revokeSoon(context);
  return connectionId;
}
