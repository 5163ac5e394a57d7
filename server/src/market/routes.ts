import {
  benchmarkPoints,
  checked,
  compactSeries,
  dateField,
  InvalidInput,
  NO_CLOSES,
  seriesSchema,
  tidyTicker,
  toDay,
} from '@consolidation/core';
import type { FastifyInstance } from 'fastify';
import { object } from 'yup';
import { type Context, todayOf } from '../context';
import { found } from '../http/Refusal';
import { deleteSeries, importSeries, listBenchmarks } from './benchmarks';
import { closeNear, deleteCloses, importPrices, listTickers } from './closes';
import { marketFileReports, noteSeriesDeleted } from './folder';
import { FILE_BOUNDS } from './readers/fileBounds';
import { withUpload } from './upload';

type ById = { Params: { id: string } };
type ByTicker = { Params: { ticker: string } };

const pointsQuery = object({ from: dateField(), to: dateField() });
const closeQuery = object({ date: dateField() });

function investorRoutes(app: FastifyInstance, context: Context): void {
  const { db, market } = context;

  app.get('/benchmarks', () => listBenchmarks(db));

  app.get<ById>('/benchmarks/:id/series', async ({ params }) =>
    compactSeries(found(await market.benchmark(params.id))),
  );

  app.get<ById>('/benchmarks/:id/points', async ({ params, query }) => {
    const { from, to } = checked(pointsQuery, query);
    if (from && to && to < from) throw new InvalidInput({ to: 'range_reversed' });
    const series = found(await market.benchmark(params.id));
    return benchmarkPoints(series, { from: from ? toDay(from) : -Infinity, to: to ? toDay(to) : Infinity });
  });

  app.get<ByTicker>('/prices/:ticker', async ({ params, query, account }) => {
    const { date } = checked(closeQuery, query);
    const [closes = NO_CLOSES] = (
      await market.closesFor([tidyTicker(params.ticker)], account.priceVersion)
    ).values();
    return found(closeNear(closes, date ? toDay(date) : todayOf(context)));
  });
}

function operatorRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  // A body is a file's bytes, whatever its type. It stays unread until a route spools it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.post('/admin/benchmarks', async ({ query, raw }) => {
    const { code, name, kind } = checked(seriesSchema, query);
    return withUpload(raw, FILE_BOUNDS.seriesBytes, (path) =>
      importSeries(db, { code, name, kind, source: 'import' }, path),
    );
  });

  app.delete<ById>('/admin/benchmarks/:id', async ({ params }, reply) => {
    await noteSeriesDeleted(context, await deleteSeries(db, params.id));
    return reply.code(204).send();
  });

  app.post('/admin/prices', ({ raw }) =>
    withUpload(raw, FILE_BOUNDS.cotahistBytes, (path) => importPrices(context, path)),
  );

  app.get('/admin/prices', () => listTickers(db));

  app.delete<ByTicker>('/admin/prices/:ticker', async ({ params }, reply) => {
    await deleteCloses(db, tidyTicker(params.ticker));
    return reply.code(204).send();
  });

  app.get('/admin/market-files', () => marketFileReports(context));
}

export function marketRoutes(app: FastifyInstance, context: Context): void {
  investorRoutes(app, context);
  operatorRoutes(app, context);
}
