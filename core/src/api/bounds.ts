/** The stated limits, all far above what an investor needs. They keep every sum of cents a safe integer. */
export const BOUNDS = {
  earliestDate: '1990-01-01',
  /** R$ 10 billion, for one amount and for one holding's value. */
  amountCents: 1e12,
  /** R$ 10 million a unit, which with six more decimals is the most that a JSON number holds exactly. */
  priceCents: 1e9,
  quantityDigits: 13,
  splitFactor: 1_000_000,
  splitsPerHolding: 100,
  tradesPerHolding: 5_000,
  marksPerHolding: 5_000,
  holdingsPerUser: 2_000,
  tradesPerUser: 100_000,
  marksPerUser: 500_000,
  institutionsPerUser: 100,
  textLength: 120,
  emailLength: 254,
  shortestPassword: 8,
  longestPassword: 200,
} as const;

export const TICKER_PATTERN = /^[A-Z0-9.]{1,12}$/;

export const tidyTicker = (ticker: string) => ticker.trim().toUpperCase();
