import type { SeriesKind } from '../benchmarks/benchmarkCurve';
import type { AssetClass, TradeType } from '../ledger/ledger';
import type { SplitRatio } from '../money/exact';
import type { Outcome } from '../returns/ranges';
import type { HoldingEntry } from './entry';
import type { ProblemCode } from './problems';

export interface ProblemReply {
  code: ProblemCode;
  message: string;
  /** By the path of each field at fault, such as `trades[0].quantity`. */
  fields?: Record<string, ProblemCode>;
  /** With `already_saved`: the holding that the first try made. */
  holdingId?: string;
  /** With a refused file: the line at fault. */
  line?: number;
}

export interface Tokens {
  accessToken: string;
  /** Left out for a client that asked for the cookie. */
  refreshToken?: string;
}

export const LANGUAGES = ['pt-BR', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface User {
  id: string;
  authId: string;
  email: string;
  role: 'investor' | 'operator';
  /** Null until the user chooses one, and the device's language applies. */
  locale: Language | null;
  createdAt: string;
  notifySync: boolean;
  notifyDigest: boolean;
  pushToken: string | null;
}

export const INSTITUTION_KINDS = ['bank', 'broker', 'insurer_pension'] as const;
export type InstitutionKind = (typeof INSTITUTION_KINDS)[number];

export interface Institution {
  id: string;
  name: string;
  kind: InstitutionKind;
  connectorCode: string | null;
  logoUrl: string | null;
  active: boolean;
  /** Whether this server has a connector for its code. */
  linkable: boolean;
}

export interface SuspectedSplit extends SplitRatio {
  date: string;
}

export interface Position {
  id: string;
  version: number;
  name: string;
  ticker: string | null;
  assetClass: AssetClass;
  institution: string;
  institutionKey: string;
  connectionId: string | null;
  keptIn: 'units' | 'amounts';
  startDate: string;
  quantity: string;
  avgCostCents: number;
  priceCents: number;
  priceAt: string | null;
  valueCents: number;
  costCents: number;
  gainCents: number;
  share: number;
  /** Sold or redeemed in full. */
  closed: boolean;
  stale: boolean;
  needsPrice: boolean;
  suspectedSplit: SuspectedSplit | null;
}

export interface PositionDetail extends Position {
  /** Null for a synced holding, which cannot be edited. */
  entry: HoldingEntry | null;
}

export interface Transaction {
  id: string;
  holdingId: string;
  type: TradeType;
  date: string;
  name: string;
  ticker: string | null;
  assetClass: AssetClass;
  institution: string;
  institutionKey: string;
  quantity: string | null;
  priceCents: number | null;
  /** Never negative; 0 for a split. */
  amountCents: number;
  /** For a split only. */
  from?: number;
  to?: number;
  source: 'sync' | 'manual';
}

export interface Snapshot {
  date: string;
  valueCents: number;
  netFlowCents: number;
  dailyReturn: number;
  estimated: boolean;
}

export interface Period extends Outcome {
  period: string;
  partial: boolean;
}

export interface AllocationRow {
  valueCents: number;
  share: number;
  gainCents: number;
  return: number;
  estimated: boolean;
}

export interface PortfolioSummary extends Omit<Outcome, 'endValueCents'> {
  from: string;
  to: string;
  valueCents: number;
  lastSyncAt: string | null;
  byClass: (AllocationRow & { assetClass: AssetClass })[];
  byInstitution: (AllocationRow & { key: string; name: string })[];
}

/** One item a day from `firstDate` to today. `estimated` lists stretches by first and last index. */
export interface CompactHistory {
  firstDate: string;
  valueCents: number[];
  moneyInCents: number[];
  moneyOutCents: number[];
  estimated: [number, number][];
}

/** Laid out as `CompactHistory`, with prices adjusted to today's units. */
export interface PriceHistory {
  firstDate: string;
  priceCents: number[];
  estimated: [number, number][];
}

export interface MarketClose {
  date: string;
  priceCents: number;
}

export interface Benchmark {
  id: string;
  code: string;
  name: string;
  kind: SeriesKind;
  source: 'market' | 'import';
  firstDate: string;
  lastDate: string;
  points: number;
  /** Changes whenever the points do. */
  version: number;
}

export interface BenchmarkPoint {
  date: string;
  value: number;
  return: number;
}

/** Each point's day is the one before it plus its gap. */
export interface CompactSeries {
  firstDate: string;
  dayGaps: number[];
  values: number[];
}

export interface FileSummary {
  points: number;
  firstDate: string;
  lastDate: string;
  /** Dated rows that say that they have no value, such as Yahoo's `null`. */
  skippedRows: number;
}

export interface BenchmarkImport extends FileSummary {
  id: string;
}

export interface PriceImport extends FileSummary {
  tickers: number;
}

export interface TickerSpan {
  ticker: string;
  firstDate: string;
  lastDate: string;
  points: number;
}

export interface MarketFileReport {
  path: string;
  readAt: string;
  error: string | null;
}

export type ConnectionState = 'pending' | 'active' | 'syncing' | 'expired' | 'error' | 'removed';

export interface Connection {
  id: string;
  institutionId: string;
  institution: string;
  state: ConnectionState;
  lastSyncAt: string | null;
  errorCode: ProblemCode | null;
  errorText: string | null;
  createdAt: string;
  holdings: number;
}

export interface Consent {
  id: string;
  /** The connector's page on which the user agrees. */
  url: string;
  /** Where that page sends the user afterwards. */
  returnUrl: string;
}

export interface SyncFailure {
  id: string;
  connectionId: string;
  institution: string;
  startedAt: string;
  finishedAt: string | null;
  result: 'partial' | 'failed';
  message: string | null;
}

export type Notice = { id: string; createdAt: string } & (
  | { kind: 'consent_expired' | 'sync_failed'; institution: string }
  | { kind: 'month_closed'; period: string; gainCents: number; return: number }
);
