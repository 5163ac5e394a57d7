import type { Kysely } from 'kysely';
import { required } from '../database/columns';

export async function createUsageTables({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('usage_counts')
    .addColumn('day', 'integer', required)
    .addColumn('country', 'text', required)
    .addColumn('starts', 'bigint', required)
    .addPrimaryKeyConstraint('usage_counts_key', ['day', 'country'])
    .execute();
}
