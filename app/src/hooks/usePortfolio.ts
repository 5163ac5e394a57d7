import { dayInBrazil, expandHistory, RANGE_NAMES, type RangeName, type Scope } from '@consolidation/core';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { marketQueries, portfolioQueries } from '../services/portfolioService';

export const WHOLE_PORTFOLIO: Scope = {};
const WARM_UP_DELAY_MS = 400;
const BENCHMARKS_WARMED = 12;

export const today = () => dayInBrazil(Date.now());

export const usePositions = () => useQuery(portfolioQueries.positions());
export const usePositionDetail = (id: string) => useQuery(portfolioQueries.position(id));
export const usePriceHistory = (id: string) => useQuery(portfolioQueries.prices(id));
export const useHistory = (scope = WHOLE_PORTFOLIO) =>
  useQuery({ ...portfolioQueries.history(scope), select: expandHistory });
export const useSummary = (range: RangeName) =>
  useQuery({ ...portfolioQueries.summary(range), placeholderData: keepPreviousData });
export const useInstitutions = () => useQuery(marketQueries.institutions());

/** With `enabled` off it only reads what the warm-up has fetched. */
export const useStatement = (enabled = true) => useQuery({ ...portfolioQueries.transactions(), enabled });

export function useClose(ticker: string | null, date: string | null) {
  return useQuery({ ...marketQueries.close(ticker ?? '', date ?? ''), enabled: Boolean(ticker && date) })
    .data;
}

/** When the figures on screen were fetched, or 0. */
export const useFetchedAt = () => useQuery({ ...portfolioQueries.positions(), enabled: false }).dataUpdatedAt;

export function useRefresh() {
  const client = useQueryClient();
  return () => client.invalidateQueries();
}

/** Once Home has its figures, fetches what the other screens open with, so that they need not wait. */
export function useWarmUp(): void {
  const client = useQueryClient();
  const { dataUpdatedAt } = usePositions();
  const benchmarks = useQuery(marketQueries.benchmarks()).data;
  useEffect(() => {
    if (!dataUpdatedAt) return;
    const timer = setTimeout(() => {
      RANGE_NAMES.forEach((range) => client.prefetchQuery(portfolioQueries.summary(range)));
      benchmarks
        ?.slice(0, BENCHMARKS_WARMED)
        .forEach((each) => client.prefetchQuery(marketQueries.series(each)));
      void client.prefetchQuery(portfolioQueries.transactions());
      void client.prefetchQuery(marketQueries.institutions());
    }, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [client, dataUpdatedAt, benchmarks]);
}
