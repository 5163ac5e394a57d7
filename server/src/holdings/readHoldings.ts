import type { Database } from '../database/schema';
import { movementOfColumns, type StoredHolding } from './records';

export interface Selection {
  id?: string;
  connectionId?: string;
}

/**
 * A user's holdings with their ledgers, in the order entered. It takes three queries, so call it inside
 * `changeLedgers` or `readLedgers`, where no write can fall between them.
 */
export async function readHoldings(
  db: Database,
  userId: string,
  { id, connectionId }: Selection = {},
): Promise<StoredHolding[]> {
  let chosen = db.selectFrom('holdings').where('holdings.user_id', '=', userId);
  if (id !== undefined) chosen = chosen.where('holdings.id', '=', id);
  if (connectionId !== undefined) chosen = chosen.where('holdings.connection_id', '=', connectionId);

  const rows = await chosen
    .leftJoin('institutions as picked', 'picked.id', 'holdings.institution_id')
    .leftJoin('institutions as matched', 'matched.name_key', 'holdings.institution_key')
    .selectAll('holdings')
    .select(({ fn }) => fn.coalesce('picked.name', 'matched.name').as('listed_name'))
    .orderBy('holdings.position')
    .execute();

  const firstSpellings = new Map<string | null, string | null>();
  const byPosition = new Map<number, StoredHolding>();
  for (const row of rows) {
    const spelling = firstSpellings.get(row.institution_key) ?? row.institution_free_text;
    firstSpellings.set(row.institution_key, spelling);
    byPosition.set(row.position, {
      id: row.id,
      version: row.version,
      name: row.name,
      ticker: row.ticker,
      assetClass: row.asset_class,
      institution: row.listed_name ?? spelling!,
      institutionId: row.institution_id,
      institutionFreeText: row.institution_free_text,
      connectionId: row.connection_id,
      externalId: row.external_id,
      statedCostCents: row.stated_cost_cents,
      notSplitOn: JSON.parse(row.not_split_on),
      ledger: { keptIn: row.kept_in, movements: new Array(row.transaction_count), marks: [] },
    });
  }

  const transactions = await chosen
    .innerJoin('transactions', 'transactions.holding_id', 'holdings.id')
    .select(['holdings.position as holding', 'transactions.position', 'type', 'day', 'quantity'])
    .select(['price_micros', 'amount_cents', 'split_from', 'split_to', 'transfer'])
    .execute();
  for (const row of transactions)
    byPosition.get(row.holding)!.ledger.movements[row.position] = movementOfColumns(row);

  const marks = await chosen
    .innerJoin('marks', 'marks.holding_id', 'holdings.id')
    .select(['holdings.position as holding', 'day', 'value'])
    .orderBy('day')
    .execute();
  for (const { holding, day, value } of marks) byPosition.get(holding)!.ledger.marks.push({ day, value });

  return [...byPosition.values()];
}
