import {
  type Benchmark,
  type BenchmarkSeries,
  type CompactSeries,
  DEFAULT_BENCHMARK_CODE,
  expandSeries,
} from '@consolidation/core';
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { marketQueries } from '../services/portfolioService';

/** `slot` picks the colour and the marker. It depends only on which series exist, so it is the same on every screen. */
export type SlottedBenchmark = Benchmark & { slot: number };

export interface Overlay {
  benchmark: SlottedBenchmark;
  series: BenchmarkSeries;
}

const isDefault = ({ code }: Benchmark) => Number(code === DEFAULT_BENCHMARK_CODE);

const slotted = (benchmarks: Benchmark[]): SlottedBenchmark[] =>
  [...benchmarks]
    .sort((a, b) => isDefault(b) - isDefault(a) || (a.code < b.code ? -1 : 1))
    .map((benchmark, index) => ({ ...benchmark, slot: index + 1 }));

export const useBenchmarks = () => useQuery({ ...marketQueries.benchmarks(), select: slotted });

const combine = (results: UseQueryResult<CompactSeries>[]) => ({
  points: results.map(({ data }) => data),
  failed: results.some(({ isError }) => isError),
});

/** The chosen benchmarks whose points have arrived, and whether any could not be fetched. */
export function useOverlays(codes: string[]) {
  const list = useBenchmarks();
  const chosen = useMemo(
    () => list.data?.filter(({ code }) => codes.includes(code)) ?? [],
    [list.data, codes],
  );
  const { points, failed } = useQueries({ queries: chosen.map(marketQueries.series), combine });
  const overlays = useMemo(
    () =>
      chosen.flatMap((benchmark, index): Overlay[] => {
        const compact = points[index];
        return compact ? [{ benchmark, series: expandSeries(compact, benchmark.kind) }] : [];
      }),
    [chosen, points],
  );
  return { benchmarks: list.data, overlays, failed: failed || (list.isError && !list.data) };
}
