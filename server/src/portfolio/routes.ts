import {
  compactHistory,
  type History,
  historyOf,
  periodsOf,
  type PortfolioSummary,
  snapshotsOf,
  type Span,
  summaryOf,
} from '@consolidation/core';
import type { FastifyInstance } from 'fastify';
import { lastSyncAt } from '../connections/hooks';
import type { Context } from '../context';
import { readView } from './query';

const HISTORY_REPORTS: Record<string, (history: History, span: Span) => unknown> = {
  '/snapshots': snapshotsOf,
  '/periods': periodsOf,
  '/history': compactHistory,
};

export function portfolioRoutes(app: FastifyInstance, { db, snapshots, replies }: Context): void {
  app.get('/portfolio', async ({ account, query }, reply) => {
    const syncedAt = await lastSyncAt(db, account.id);
    const summary = async (): Promise<PortfolioSummary> => {
      const { scope, spanAt } = readView(query);
      const consolidation = await snapshots.of(account);
      return { ...summaryOf(consolidation, spanAt(consolidation.today), scope), lastSyncAt: syncedAt };
    };
    return replies.send(reply, summary, syncedAt ?? '');
  });

  for (const [path, report] of Object.entries(HISTORY_REPORTS)) {
    app.get(path, ({ account, query }, reply) =>
      replies.send(reply, async () => {
        const { scope, spanAt } = readView(query);
        const consolidation = await snapshots.of(account);
        return report(historyOf(consolidation, scope), spanAt(consolidation.today));
      }),
    );
  }
}
