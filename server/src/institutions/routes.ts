import { checked, type Institution, institutionSchema, nameKey, tidyName } from '@consolidation/core';
import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { found, Refusal } from '../http/Refusal';
import { raisePriceVersion } from '../portfolio/priceVersion';
import type { InstitutionTables } from './tables';

type Row = InstitutionTables['institutions'];

function rowOf(id: string, body: unknown): Row {
  const { name, kind, connectorCode, logoUrl, active = true } = checked(institutionSchema, body);
  return {
    id,
    name: tidyName(name),
    name_key: nameKey(name),
    kind,
    connector_code: connectorCode || null,
    logo_url: logoUrl || null,
    active: Number(active),
  };
}

export function institutionRoutes(app: FastifyInstance, { db, settings }: Context): void {
  const replyOf = ({ id, name, kind, connector_code, logo_url, active }: Row): Institution => ({
    id,
    name,
    kind,
    connectorCode: connector_code,
    logoUrl: logo_url,
    active: active === 1,
    linkable: connector_code !== null && settings.connectors.has(connector_code),
  });

  async function listAll(): Promise<Institution[]> {
    const rows = await db.selectFrom('institutions').selectAll().execute();
    // Sorted here, since the two databases order text differently.
    return rows.sort((a, b) => (a.name_key < b.name_key ? -1 : 1)).map(replyOf);
  }

  async function store(row: Row): Promise<Institution> {
    await db.transaction().execute(async (trx) => {
      // Snapshots hold institutions' names. The lock also keeps two saves from taking one name.
      await raisePriceVersion(trx);
      const namesake = trx.selectFrom('institutions').select('id').where('name_key', '=', row.name_key);
      if (await namesake.where('id', '!=', row.id).executeTakeFirst())
        throw new Refusal(409, 'name_taken', { fields: { name: 'name_taken' } });
      await trx
        .insertInto('institutions')
        .values(row)
        .onConflict((conflict) => conflict.column('id').doUpdateSet({ ...row, id: undefined }))
        .execute();
    });
    return replyOf(row);
  }

  app.get('/institutions', async () => (await listAll()).filter(({ active }) => active));

  app.get('/admin/institutions', listAll);

  app.post('/admin/institutions', async ({ body }, reply) =>
    reply.code(201).send(await store(rowOf(randomUUID(), body))),
  );

  app.put<{ Params: { id: string } }>('/admin/institutions/:id', async ({ params: { id }, body }) => {
    found(await db.selectFrom('institutions').select('id').where('id', '=', id).executeTakeFirst());
    return store(rowOf(id, body));
  });
}
