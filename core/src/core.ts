export * from './api/bounds';
export * from './api/entry';
export * from './api/problems';
export * from './api/replies';
export * from './benchmarks/benchmarkCurve';
export * from './benchmarks/comparison';
export * from './calendar/days';
export * from './calendar/tradingDays';
export * from './ledger/amendments';
export * from './ledger/amounts';
export * from './ledger/entryLedger';
export * from './ledger/holding';
export * from './ledger/ledger';
export * from './ledger/units';
export * from './ledger/valuation';
export * from './money/exact';
export * from './prices/splitSuspicion';
export * from './returns/consolidation';
export * from './returns/curve';
export * from './returns/history';
export * from './returns/ranges';
export * from './returns/reports';
export * from './sync/facts';
export * from './sync/reconcile';
export * from './text/dateText';
export * from './text/numberText';

// Named, so that the app loads them, and yup with them, only when a form first needs them.
export {
  centsField,
  checked,
  dateField,
  exactObject,
  nameField,
  priceField,
  quantityField,
  rule,
  splitFactorField,
  textField,
  tickerField,
} from './api/fields';
export {
  institutionSchema,
  resetConfirmSchema,
  resetRequestSchema,
  seriesSchema,
  signInSchema,
  signUpSchema,
  tidyEmail,
  userChangesSchema,
} from './api/requests';
export { checkWorth, readEntry } from './ledger/entryRules';
export {
  feedHoldingSchema,
  feedTransactionSchema,
  type FeedHolding,
  type FeedTransaction,
} from './sync/feed';
