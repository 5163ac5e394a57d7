import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { isOutage } from './outage';

const types = new pg.TypeOverrides();
// The stated limits keep every bigint, and every sum of them, a safe integer.
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** After a time-out nobody knows what state a connection is in, so it takes no more queries and is not reused. */
function droppedOnOutage(client: pg.PoolClient): PostgresPoolClient {
  let outage: unknown;
  async function query(sql: string, parameters: unknown[]) {
    if (outage) throw outage;
    try {
      return await client.query(sql, parameters);
    } catch (error) {
      if (isOutage(error)) outage = error;
      throw error;
    }
  }
  return {
    // Its other form takes a cursor, and nothing here streams.
    query: query as unknown as PostgresPoolClient['query'],
    release: (discard?: boolean) => client.release(discard || Boolean(outage)),
  };
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    types,
    keepAlive: true,
    // Both are under the 15 s after which the app gives up, so that it hears why.
    connectionTimeoutMillis: 5_000,
    query_timeout: 12_000,
    // A process that vanishes in mid-write must not keep its user locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // A lost connection fails its query and leaves the pool. Unheard, the event would end the process too.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({
    pool: { connect: () => pool.connect().then(droppedOnOutage), end: () => pool.end() },
  });
}
