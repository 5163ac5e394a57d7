import type { FastifyInstance } from 'fastify';
import { type SignedIn, signedInBy } from '../accounts/sessions';
import type { Context } from '../context';
import { Refusal } from './Refusal';

declare module 'fastify' {
  interface FastifyRequest {
    /** Absent on an open route. */
    account: SignedIn;
  }
  interface FastifyContextConfig {
    open?: boolean;
  }
}

/** The options of a route that needs no token. */
export const OPEN = { config: { open: true } };

/** Every route needs a sign-in unless it is `OPEN`, and those under /admin/ need the operator's. */
export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('account');
  app.addHook('onRequest', async (request) => {
    const { url, config } = request.routeOptions;
    if (!url) return;
    // PostgreSQL cannot even compare a text with a NUL in it.
    if (request.url.includes('%00')) throw new Refusal(400, 'bad_request');
    if (config.open) return;
    request.account = await signedInBy(context, app.jwt, request.headers.authorization);
    if (url.startsWith('/admin/') && request.account.role !== 'operator') throw new Refusal(403, 'forbidden');
  });
}
