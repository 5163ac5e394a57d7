import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';
import { Refusal } from './Refusal';

export const REQUESTS_PER_MINUTE = { any: 1_200, password: 30 };

/** These hash a password or send mail. */
const PASSWORD_ROUTE = /^\/auth\/(sign-up|sign-in|password-reset)/;

/** By address and in each process. It comes before the sign-in check, so a flood never reaches the database. */
export async function limitRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: 60_000 });
  const any = app.createRateLimit({ max: REQUESTS_PER_MINUTE.any });
  const password = app.createRateLimit({ max: REQUESTS_PER_MINUTE.password });
  app.addHook('onRequest', async (request, reply) => {
    const count = await (PASSWORD_ROUTE.test(request.routeOptions.url ?? '') ? password : any)(request);
    if (count.isAllowed || !count.isExceeded) return;
    reply.header('retry-after', count.ttlInSeconds);
    throw new Refusal(429, 'rate_limited');
  });
}
