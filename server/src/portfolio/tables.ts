export interface PortfolioTables {
  /** A user's daily snapshots for the total, each class and each institution, packed into one row. */
  snapshots: { user_id: string; stamp: string; packed: Buffer };
  /** One row. The version goes up with any change, outside a user's ledgers, to what snapshots are built from. */
  market_state: { price_version: number };
}
