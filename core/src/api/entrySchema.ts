import { type AnyObjectSchema, array, boolean, type ISchema, lazy, number, object, string } from 'yup';
import {
  AMOUNT_TRADE_TYPES,
  ASSET_CLASSES,
  type AssetClass,
  isListedClass,
  type TradeType,
  UNIT_TRADE_TYPES,
} from '../ledger/ledger';
import { BOUNDS } from './bounds';
import {
  centsField,
  dateField,
  exactObject,
  nameField,
  priceField,
  quantityField,
  rule,
  splitFactorField,
  textField,
  tickerField,
} from './fields';

const date = dateField().required('required');
const quantity = quantityField().required('required');
const price = priceField().required('required');
const cents = centsField().required('required');

const dated = { type: string(), date };
const cash = exactObject({ ...dated, amountCents: cents.moreThan(0, 'must_be_positive') });
const TRADE_SCHEMAS: Record<TradeType, AnyObjectSchema> = {
  buy: exactObject({ ...dated, quantity, priceCents: price.moreThan(0, 'must_be_positive') }),
  sell: exactObject({ ...dated, quantity, priceCents: price }),
  split: exactObject({ ...dated, from: splitFactorField(), to: splitFactorField() }),
  deposit: cash,
  withdrawal: cash,
  dividend: cash,
  jcp: cash,
};

/** A list past its limit is refused before any of its items is looked at. */
function listOf(item: ISchema<unknown>, most: number) {
  const items = array(item);
  const tooLong = array().max(most, 'too_many_items');
  return lazy((value): ISchema<unknown> => (Array.isArray(value) && value.length > most ? tooLong : items));
}

function tradesOf(types: readonly TradeType[]) {
  const otherType = object({ type: string().required('required').oneOf(types) }).required('required');
  const trade = lazy((value) =>
    types.includes(value?.type) ? TRADE_SCHEMAS[value.type as TradeType] : otherType,
  );
  return listOf(trade, BOUNDS.tradesPerHolding);
}

const common = {
  assetClass: string().required('required').oneOf(ASSET_CLASSES),
  name: nameField(),
  ticker: tickerField(),
  institutionId: textField().nullable(),
  institutionFreeText: textField()
    .nullable()
    .test('institution', 'institution_required', (text, { parent }) =>
      Boolean(parent.institutionId || text?.trim()),
    ),
  startDate: date,
  heldBefore: boolean(),
  notSplitOn: listOf(date, BOUNDS.marksPerHolding),
  version: number().integer(),
};

const unitEntry = exactObject({
  ...common,
  quantity,
  avgCostCents: price,
  priceCents: priceField().nullable(),
  prices: listOf(exactObject({ date, priceCents: price }), BOUNDS.marksPerHolding),
  trades: tradesOf(UNIT_TRADE_TYPES),
});

const amountEntry = exactObject({
  ...common,
  assetClass: common.assetClass.test(
    rule('units_required', (assetClass: AssetClass) => !isListedClass(assetClass)),
  ),
  investedCents: cents,
  balanceCents: centsField().nullable(),
  balances: listOf(exactObject({ date, valueCents: cents }), BOUNDS.marksPerHolding),
  trades: tradesOf(AMOUNT_TRADE_TYPES),
});

export const entrySchema = lazy((value) => (value?.investedCents === undefined ? unitEntry : amountEntry));
