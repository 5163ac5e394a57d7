import type { Kysely, Transaction } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { ConnectionTables } from '../connections/tables';
import type { HoldingTables } from '../holdings/tables';
import type { InstitutionTables } from '../institutions/tables';
import type { MarketTables } from '../market/tables';
import type { PortfolioTables } from '../portfolio/tables';
import type { UsageTables } from '../usage/tables';

// Columns keep to what SQLite and PostgreSQL share: text, integer, bigint and bytea. Instants are
// milliseconds, dates are the core's day numbers, and flags are 0 or 1.
export type Tables = AccountTables &
  InstitutionTables &
  HoldingTables &
  PortfolioTables &
  UsageTables &
  MarketTables &
  ConnectionTables;

/** SQLite has one connection: inside a transaction, a query on anything but that transaction waits for ever. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;
