import Sqlite from 'better-sqlite3';
import { type Dialect, SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'database.sqlite');

/** Kysely runs SQLite's migrations outside a transaction, where a crash would leave half a schema. */
class AtomicMigrationsAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicMigrationsDialect extends SqliteDialect {
  override createAdapter() {
    return new AtomicMigrationsAdapter();
  }
}

/** With no file, the database is in memory. */
export function sqliteDialect(file: string | null): Dialect {
  // SQLite gives its journal files the permissions of this one.
  if (file) closeSync(openSync(file, 'a', 0o600));
  const sqlite = new Sqlite(file ?? ':memory:');
  for (const pragma of [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = ON',
  ])
    sqlite.pragma(pragma);

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 200,
    maxSize: 200_000,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  return new AtomicMigrationsDialect({
    database: {
      prepare: (sql) => statements.memo(sql),
      close: () => sqlite.close(),
      get inTransaction() {
        return sqlite.inTransaction;
      },
    },
  });
}
