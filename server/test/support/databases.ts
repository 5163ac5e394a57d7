import { randomUUID } from 'node:crypto';
import pg from 'pg';

export type DatabaseKind = 'sqlite' | 'postgres';

const ADMIN_URL = process.env.TEST_DATABASE_URL;

/** For `describe.each`: SQLite always, and PostgreSQL where `TEST_DATABASE_URL` names one. */
export const DATABASES: DatabaseKind[] = ADMIN_URL ? ['sqlite', 'postgres'] : ['sqlite'];

/** For `describe.each`, where only PostgreSQL makes sense. */
export const POSTGRES_ONLY = DATABASES.filter((kind) => kind === 'postgres');

async function administer(statement: string) {
  const client = new pg.Client(ADMIN_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(ADMIN_URL!);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
