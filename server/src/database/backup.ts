import Sqlite from 'better-sqlite3';
import { closeSync, existsSync, openSync, renameSync, rmSync } from 'node:fs';
import { type Settings, SetupProblem } from '../settings';
import { sqliteFileIn } from './sqlite';

/** Copies the SQLite database, as it stands at one moment, into one new file. The server may be running. */
export function backUp({ databaseUrl, dataDir }: Settings, file: string): void {
  if (databaseUrl) throw new SetupProblem('This command copies SQLite. Back up PostgreSQL with pg_dump.');
  const source = sqliteFileIn(dataDir);
  if (!existsSync(source)) throw new SetupProblem(`There is no database at ${source}. Check DATA_DIR.`);
  if (existsSync(file)) throw new SetupProblem(`${file} already exists. Choose another name.`);
  // Under another name until it is whole.
  const partial = `${file}.partial`;
  closeSync(openSync(partial, 'w', 0o600));
  const sqlite = new Sqlite(source);
  try {
    sqlite.prepare('vacuum into ?').run(partial);
    renameSync(partial, file);
  } finally {
    sqlite.close();
    rmSync(partial, { force: true });
  }
}
