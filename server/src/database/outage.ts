const OUTAGE_CODES = [
  /^E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)/,
  // PostgreSQL: a broken connection, a lack of resources, a shutdown, a standby, a deadlock.
  /^(08...|53...|57...|25006|25P03|40P01)$/,
  /^SQLITE_(BUSY|LOCKED|FULL|IOERR|CANTOPEN|READONLY)/,
];

/** The pg driver's own errors have no code. */
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered|Postgres connection has been discarded)/;

/** Whether an error means that the database is away for now, rather than that a query is wrong. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return OUTAGE_CODES.some((pattern) => pattern.test(code)) || OUTAGE_MESSAGE.test(error.message);
}
