import { type InstitutionKind, nameKey } from '@consolidation/core';
import type { Kysely } from 'kysely';
import { primaryKey, required } from '../database/columns';
import type { InstitutionTables } from './tables';

const STARTING_LIST: Record<InstitutionKind, string[]> = {
  bank: [
    'Banco do Brasil',
    'Banrisul',
    'BMG',
    'Bradesco',
    'BTG Pactual',
    'BV',
    'C6 Bank',
    'Caixa',
    'Daycoval',
    'Inter',
    'Itaú',
    'Mercado Pago',
    'Nubank',
    'PagBank',
    'PicPay',
    'Safra',
    'Santander',
    'Sicoob',
    'Sicredi',
    'Sofisa',
  ],
  broker: ['Ágora', 'Clear', 'Genial', 'Mercado Bitcoin', 'Rico', 'Toro', 'Warren', 'XP'],
  insurer_pension: [
    'Bradesco Previdência',
    'Brasilprev',
    'Caixa Previdência',
    'Icatu',
    'Itaú Previdência',
    'Porto Seguro',
    'SulAmérica',
    'Zurich',
  ],
};

export async function createInstitutionTables(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('institutions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('name', 'text', required)
    .addColumn('name_key', 'text', (column) => required(column).unique())
    .addColumn('kind', 'text', required)
    .addColumn('connector_code', 'text')
    .addColumn('logo_url', 'text')
    .addColumn('active', 'integer', required)
    .execute();
  const rows = Object.entries(STARTING_LIST).flatMap(([kind, names]) =>
    names.map((name) => ({
      id: nameKey(name).replaceAll(' ', '-'),
      name,
      name_key: nameKey(name),
      kind: kind as InstitutionKind,
      active: 1,
    })),
  );
  await (db as Kysely<InstitutionTables>).insertInto('institutions').values(rows).execute();
}
