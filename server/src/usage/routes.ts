import { checked, exactObject, toIso } from '@consolidation/core';
import type { FastifyInstance } from 'fastify';
import { string } from 'yup';
import { type Context, todayOf } from '../context';
import { OPEN } from '../http/guard';

const startSchema = exactObject({
  country: string()
    .nullable()
    .matches(/^[A-Z]{2}$/),
});

export function usageRoutes(app: FastifyInstance, context: Context): void {
  const { db } = context;

  app.post('/usage', OPEN, async ({ body }, reply) => {
    const { country } = checked(startSchema, body);
    await db
      .insertInto('usage_counts')
      .values({ day: todayOf(context), country: country ?? '', starts: 1 })
      .onConflict((conflict) =>
        conflict
          .columns(['day', 'country'])
          .doUpdateSet((eb) => ({ starts: eb('usage_counts.starts', '+', 1) })),
      )
      .execute();
    return reply.code(204).send();
  });

  app.get('/admin/usage', async () => {
    const rows = await db
      .selectFrom('usage_counts')
      .selectAll()
      .orderBy('day', 'desc')
      .orderBy('country')
      .execute();
    return rows.map(({ day, country, starts }) => ({ date: toIso(day), country: country || null, starts }));
  });
}
