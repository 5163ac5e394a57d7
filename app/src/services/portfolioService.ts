import type {
  Benchmark,
  CompactHistory,
  CompactSeries,
  Institution,
  MarketClose,
  PortfolioSummary,
  Position,
  PositionDetail,
  PriceHistory,
  RangeName,
  Scope,
  Transaction,
} from '@consolidation/core';
import { queryOptions } from '@tanstack/react-query';
import { read } from './backend';
import { failedWith } from './Failure';

/** Every query that a change to the user's holdings makes old starts its key with this. */
export const LEDGER = 'ledger';

const ledgerQuery = <Reply>(path: string, params: object = {}) =>
  queryOptions({ queryKey: [LEDGER, path, params], queryFn: () => read<Reply>(path, params) });

const KEPT_OFFLINE = { meta: { keptOffline: true } };

export const portfolioQueries = {
  summary: (range: RangeName) => ({
    ...ledgerQuery<PortfolioSummary>('/portfolio', { range }),
    ...KEPT_OFFLINE,
  }),
  positions: () => ({ ...ledgerQuery<Position[]>('/holdings'), ...KEPT_OFFLINE }),
  history: (scope: Scope) => ({
    ...ledgerQuery<CompactHistory>('/history', scope),
    ...(scope.assetClass || scope.institution ? {} : KEPT_OFFLINE),
  }),
  position: (id: string) => ledgerQuery<PositionDetail>(`/holdings/${encodeURIComponent(id)}`),
  prices: (id: string) => ledgerQuery<PriceHistory>(`/holdings/${encodeURIComponent(id)}/prices`),
  transactions: () => ledgerQuery<Transaction[]>('/transactions'),
};

export const marketQueries = {
  benchmarks: () =>
    queryOptions({
      queryKey: ['benchmarks'],
      queryFn: () => read<Benchmark[]>('/benchmarks'),
      ...KEPT_OFFLINE,
    }),
  series: ({ id, code, version }: Benchmark) =>
    queryOptions({
      queryKey: ['series', id, version],
      queryFn: () => read<CompactSeries>(`/benchmarks/${id}/series`),
      staleTime: 'static',
      meta: { benchmarkCode: code },
    }),
  close: (ticker: string, date: string) =>
    queryOptions({
      queryKey: ['close', ticker, date],
      queryFn: () =>
        read<MarketClose>(`/prices/${ticker}`, { date }).catch((error) => {
          if (failedWith(error, 'not_found')) return null;
          throw error;
        }),
    }),
  institutions: () =>
    queryOptions({ queryKey: ['institutions'], queryFn: () => read<Institution[]>('/institutions') }),
};
