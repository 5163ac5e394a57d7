import type { AssetClass, Day, Ledger, TradeType, Transaction } from '@consolidation/core';

export interface HoldingTables {
  holdings: {
    id: string;
    user_id: string;
    /** Its place among the user's holdings, in the order entered. */
    position: number;
    version: number;
    connection_id: string | null;
    external_id: string | null;
    institution_id: string | null;
    institution_free_text: string | null;
    /** The core's `nameKey` of the free text. */
    institution_key: string | null;
    asset_class: AssetClass;
    name: string;
    ticker: string | null;
    kept_in: Ledger['keptIn'];
    /** A JSON list of days. */
    not_split_on: string;
    stated_cost_cents: number | null;
    transaction_count: number;
    mark_count: number;
    /** The `Idempotency-Key` and the body's hash of the request that made it. */
    request_key: string | null;
    request_hash: string | null;
  };
  /** Position 0 is the opening buy or deposit. */
  transactions: {
    holding_id: string;
    position: number;
    type: TradeType;
    day: Day;
    /** A decimal, since its 21 digits fit no integer column. */
    quantity: string | null;
    price_micros: number | null;
    amount_cents: number | null;
    split_from: number | null;
    split_to: number | null;
    transfer: number;
    source: Transaction['source'];
  };
  /** Typed or fed prices in micro-cents, and balances in cents. */
  marks: { holding_id: string; day: Day; value: number };
}
