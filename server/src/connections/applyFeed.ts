import {
  type Day,
  factsAfterAbsence,
  factsAfterListing,
  type FeedTransaction,
  type HoldingFacts,
  isWithinBounds,
  reconcile,
  tidyName,
  tidyTicker,
} from '@consolidation/core';
import type { DatabaseTransaction } from '../database/schema';
import { readHoldings } from '../holdings/readHoldings';
import type { HoldingRecord } from '../holdings/records';
import { insertHolding, isStoredAs, updateHolding } from '../holdings/writeHoldings';
import type { Feed } from './protocol';
import type { RunOutcome } from './stateMachine';
import type { ConnectionRow } from './tables';

type Report = Pick<HoldingRecord, 'name' | 'ticker' | 'assetClass'> & { facts: HoldingFacts };

async function readFacts(trx: DatabaseTransaction, connectionId: string): Promise<Map<string, string>> {
  const rows = await trx
    .selectFrom('feed_facts')
    .innerJoin('holdings', 'holdings.id', 'feed_facts.holding_id')
    .select(['external_id', 'facts'])
    .where('connection_id', '=', connectionId)
    .execute();
  return new Map(rows.map((row) => [row.external_id!, row.facts]));
}

function byHolding(transactions: FeedTransaction[]): Map<string, FeedTransaction[]> {
  const groups = new Map<string, FeedTransaction[]>();
  for (const each of transactions)
    if (!groups.get(each.holdingId)?.push(each)) groups.set(each.holdingId, [each]);
  return groups;
}

/** Adds today's feed to each holding's facts, and stores the ledgers that follow. Runs inside `changeLedgers`. */
export async function applyFeed(
  trx: DatabaseTransaction,
  connection: ConnectionRow,
  feed: Feed,
  today: Day,
): Promise<RunOutcome> {
  const held = await readHoldings(trx, connection.user_id, { connectionId: connection.id });
  const stored = new Map(held.map((holding) => [holding.externalId!, holding]));
  const storedFacts = await readFacts(trx, connection.id);
  const knownOf = (id: string) => (storedFacts.has(id) ? JSON.parse(storedFacts.get(id)!) : undefined);
  const transactions = byHolding(feed.transactions);

  const reports = new Map<string, Report>();
  for (const listed of feed.holdings) {
    reports.set(listed.id, {
      name: tidyName(listed.name),
      ticker: tidyTicker(listed.ticker ?? '') || null,
      assetClass: listed.assetClass,
      facts: factsAfterListing(knownOf(listed.id), listed, transactions.get(listed.id) ?? [], today),
    });
  }
  // Only a complete feed can say that something is gone.
  for (const [id, { name, ticker, assetClass }] of feed.complete ? stored : []) {
    if (reports.has(id)) continue;
    const facts = factsAfterAbsence(knownOf(id), transactions.get(id) ?? [], today);
    reports.set(id, { name, ticker, assetClass, facts });
  }

  let pastLimits = 0;
  for (const [externalId, { facts, ...details }] of reports) {
    const ledger = reconcile(facts);
    if (!ledger) continue;
    if (!isWithinBounds(ledger, today)) {
      pastLimits++;
      continue;
    }
    const record: HoldingRecord = {
      ...details,
      institutionId: connection.institution_id,
      institutionFreeText: null,
      connectionId: connection.id,
      externalId,
      statedCostCents: facts.observations.at(-1)!.costCents,
      notSplitOn: [],
      ledger,
    };
    const before = stored.get(externalId);
    if (before && !isStoredAs(before, record)) await updateHolding(trx, before, record);
    const holdingId = before?.id ?? (await insertHolding(trx, connection.user_id, record));
    const json = JSON.stringify(facts);
    if (json === storedFacts.get(externalId)) continue;
    await trx
      .insertInto('feed_facts')
      .values({ holding_id: holdingId, facts: json })
      .onConflict((conflict) => conflict.column('holding_id').doUpdateSet({ facts: json }))
      .execute();
  }

  if (pastLimits > 0)
    return { kind: 'partial', message: `Holdings left out as past the limits: ${pastLimits}` };
  return feed.complete
    ? { kind: 'synced' }
    : { kind: 'partial', message: 'The connector left out some data' };
}
