import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import jwt from '@fastify/jwt';
import fastify, { type FastifyInstance } from 'fastify';
import { authRoutes } from './accounts/authRoutes';
import { profileRoutes } from './accounts/profileRoutes';
import { resetRoutes } from './accounts/resetRoutes';
import { tokenSecretOf } from './accounts/secrets';
import { connectionRoutes } from './connections/routes';
import type { Context } from './context';
import { holdingRoutes } from './holdings/routes';
import { errorReplier } from './http/errors';
import { guardRoutes } from './http/guard';
import { healthRoutes } from './http/health';
import { readJsonBodies } from './http/jsonBodies';
import { limitRates } from './http/rateLimits';
import { Refusal } from './http/Refusal';
import { addSecurityHeaders } from './http/securityHeaders';
import { serveWebApp } from './http/webApp';
import { institutionRoutes } from './institutions/routes';
import { marketRoutes } from './market/routes';
import { noticeRoutes } from './notices/routes';
import { portfolioRoutes } from './portfolio/routes';
import { usageRoutes } from './usage/routes';

const API_FEATURES = [
  healthRoutes,
  authRoutes,
  resetRoutes,
  profileRoutes,
  institutionRoutes,
  holdingRoutes,
  portfolioRoutes,
  marketRoutes,
  connectionRoutes,
  noticeRoutes,
  usageRoutes,
];

/** Twice the longest entry that the core's bounds allow. */
const JSON_BYTES = 2 * 1024 * 1024;

async function serveApi(api: FastifyInstance, context: Context): Promise<void> {
  // Nothing of a user may stay in a browser's disk cache after signing out.
  api.addHook(
    'onRequest',
    async (_request, reply) => void reply.header('cache-control', 'private, no-store'),
  );
  await api.register(compress, {
    encodings: ['gzip'],
    threshold: 4_096,
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  // Each in its own scope, so that a feature's body parsers stay its own.
  for (const routes of API_FEATURES) await api.register(async (scope) => routes(scope, context));
}

export async function buildServer(context: Context, webDir?: string): Promise<FastifyInstance> {
  const { settings, log } = context;
  const app = fastify({
    bodyLimit: JSON_BYTES,
    // Long enough to upload a year of the exchange's prices.
    requestTimeout: 10 * 60_000,
    // Only the nearest hop: a client can write the rest of the header itself.
    trustProxy: settings.trustProxy && ((_address, hop) => hop === 0),
    frameworkErrors: errorReplier(log),
    // Its own 503 has no `code`. The database stays open until the last reply has gone.
    return503OnClosing: false,
  });
  app.setErrorHandler(errorReplier(log));
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'not_found');
  });
  readJsonBodies(app);
  await addSecurityHeaders(app);
  if (settings.rateLimits) await limitRates(app);
  await app.register(cookie);
  // Expiry goes by the context's clock.
  await app.register(jwt, { secret: tokenSecretOf(settings), verify: { ignoreExpiration: true } });
  guardRoutes(app, context);
  await app.register((api) => serveApi(api, context));
  if (webDir) await serveWebApp(app, webDir);
  return app;
}
