import {
  inEffectOrder,
  isIsoDate,
  nameKey,
  rule,
  textField,
  tickerField,
  tidyTicker,
  toIso,
  type Transaction,
  transactionFigures,
} from '@consolidation/core';
import { type InferType, object, string } from 'yup';
import type { StoredHolding } from './records';

export const transactionsQuery = object({
  ticker: tickerField(),
  month: string().test(rule('not_a_date', (month: string) => isIsoDate(`${month}-01`))),
  holdingId: textField(),
});

/** Newest first: the reverse of the order in which they take effect. */
export function listTransactions(
  holdings: StoredHolding[],
  { ticker, month }: InferType<typeof transactionsQuery>,
): Transaction[] {
  const rows = holdings
    .filter((holding) => !ticker || holding.ticker === tidyTicker(ticker))
    .flatMap((holding) => {
      const shared = {
        holdingId: holding.id,
        name: holding.name,
        ticker: holding.ticker,
        assetClass: holding.assetClass,
        institution: holding.institution,
        institutionKey: nameKey(holding.institution),
        source: holding.connectionId ? ('sync' as const) : ('manual' as const),
      };
      return holding.ledger.movements.map((movement, position) => ({
        day: movement.day,
        type: movement.type,
        movement,
        position,
        shared,
      }));
    })
    .filter(({ day }) => !month || toIso(day).startsWith(month));
  return inEffectOrder(rows)
    .reverse()
    .map(({ movement, position, shared }) => ({
      id: `${shared.holdingId}.${position}`,
      ...shared,
      ...transactionFigures(movement),
    }));
}
