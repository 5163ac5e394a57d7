import {
  type AssetClass,
  type Day,
  type Holding,
  isUnitMovement,
  type Ledger,
  type Movement,
  quantityText,
  toQuantity,
} from '@consolidation/core';
import type { HoldingTables } from './tables';

/** A holding as it is written, by hand or by a sync. */
export interface HoldingRecord {
  name: string;
  ticker: string | null;
  assetClass: AssetClass;
  /** One of this and `institutionFreeText` is set. */
  institutionId: string | null;
  institutionFreeText: string | null;
  /** This and `externalId` are null for a manual holding. */
  connectionId: string | null;
  externalId: string | null;
  statedCostCents: number | null;
  notSplitOn: Day[];
  ledger: Ledger;
}

export interface StoredHolding extends HoldingRecord, Holding {}

type MovementColumns = Omit<HoldingTables['transactions'], 'holding_id' | 'position' | 'source'>;

export function columnsOfMovement(movement: Movement): MovementColumns {
  const units = isUnitMovement(movement) ? movement : null;
  const split = movement.type === 'split' ? movement : null;
  return {
    type: movement.type,
    day: movement.day,
    quantity: units && quantityText(units.quantity),
    price_micros: units && units.price,
    amount_cents: 'amountCents' in movement ? movement.amountCents : null,
    split_from: split && split.from,
    split_to: split && split.to,
    transfer: Number(movement.type !== 'split' && Boolean(movement.transfer)),
  };
}

export function movementOfColumns(row: MovementColumns): Movement {
  const { type, day } = row;
  const transfer = row.transfer === 1;
  if (type === 'split') return { type, day, from: row.split_from!, to: row.split_to! };
  if (type === 'buy' || type === 'sell')
    return { type, day, quantity: toQuantity(row.quantity!), price: row.price_micros!, transfer };
  return { type, day, amountCents: row.amount_cents!, transfer };
}
