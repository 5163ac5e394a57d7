import { type AnyObjectSchema, boolean, lazy, object, string } from 'yup';
import { BOUNDS } from '../api/bounds';
import type { TradeEntry } from '../api/entry';
import {
  centsField,
  dateField,
  nameField,
  priceField,
  quantityField,
  rule,
  splitFactorField,
  tickerField,
} from '../api/fields';
import { ASSET_CLASSES, type AssetClass, isBalanceClass, type TradeType } from '../ledger/ledger';

/** A holding as an institution reports it today. */
export interface FeedHolding {
  id: string;
  name: string;
  ticker?: string | null;
  assetClass: AssetClass;
  /** Fixed income and pensions may leave it out. */
  quantity?: string;
  /** For every other class. Absent or 0 where the institution has no quote. */
  priceCents?: number | null;
  /** For fixed income and pensions. */
  valueCents?: number;
  costCents?: number | null;
  /** Whether the feed's transactions go back to the first deposit. */
  historyComplete?: boolean;
}

export type FeedTransaction = TradeEntry & { id: string; holdingId: string };

// Unknown fields pass, so that a connector can add to the protocol without breaking older servers.
const described = {
  id: nameField(),
  name: nameField(),
  ticker: tickerField(),
  assetClass: string().required('required').oneOf(ASSET_CLASSES),
  quantity: lazy((text) => (/^0(\.0+)?$/.test(text) ? string() : quantityField())),
  priceCents: priceField().nullable(),
  costCents: centsField().nullable(),
  historyComplete: boolean(),
};
const inAmounts = object({ ...described, valueCents: centsField().required('required') });
const inUnits = object(described)
  .required('required')
  .test(rule('required', ({ quantity }: Pick<FeedHolding, 'quantity'>) => quantity !== undefined));

export const feedHoldingSchema = lazy((value) => (isBalanceClass(value?.assetClass) ? inAmounts : inUnits));

const identified = {
  id: nameField(),
  holdingId: nameField(),
  date: dateField()
    .required('required')
    .test(rule('date_too_early', (date: string) => date > BOUNDS.earliestDate)),
};
const trade = object({
  ...identified,
  quantity: quantityField().required('required'),
  priceCents: priceField().required('required'),
});
const cash = object({ ...identified, amountCents: centsField().required('required').positive('invalid') });
const split = object({ ...identified, from: splitFactorField(), to: splitFactorField() });
const BY_TYPE = new Map<TradeType, AnyObjectSchema>([
  ['buy', trade],
  ['sell', trade],
  ['split', split],
  ['deposit', cash],
  ['withdrawal', cash],
  ['dividend', cash],
  ['jcp', cash],
]);
const ofUnknownType = object({
  type: string()
    .required('required')
    .oneOf([...BY_TYPE.keys()]),
}).required('required');

export const feedTransactionSchema = lazy((value) => BY_TYPE.get(value?.type) ?? ofUnknownType);
