import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { OPEN } from './guard';

export function healthRoutes(app: FastifyInstance, { db, settings }: Context): void {
  app.get('/health', OPEN, async () => {
    await db.selectFrom('market_state').selectAll().execute();
    return { ok: true, demo: settings.demo };
  });
}
