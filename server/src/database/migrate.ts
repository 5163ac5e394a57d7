import { type Kysely, Migrator } from 'kysely';
import { createAccountTables } from '../accounts/migration';
import { createConnectionTables } from '../connections/migration';
import { createHoldingTables } from '../holdings/migration';
import { createInstitutionTables } from '../institutions/migration';
import { createMarketTables } from '../market/migration';
import { createPortfolioTables } from '../portfolio/migration';
import { SetupProblem } from '../settings';
import { createUsageTables } from '../usage/migration';
import type { Database } from './schema';

/** Run in the order of their names. A released one never changes: add another. */
const MIGRATIONS: Record<string, { up(db: Kysely<unknown>): Promise<void> }> = {
  '001-accounts': { up: createAccountTables },
  '002-institutions': { up: createInstitutionTables },
  '003-holdings': { up: createHoldingTables },
  '004-portfolio': { up: createPortfolioTables },
  '005-usage': { up: createUsageTables },
  '006-market': { up: createMarketTables },
  '007-connections': { up: createConnectionTables },
};

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message))
    throw new SetupProblem('This database was written by a newer version. Upgrade the program to open it.');
  if (error) throw error;
}
