import type {
  Institution,
  institutionSchema,
  MarketFileReport,
  PriceImport,
  BenchmarkImport,
  SeriesKind,
  SyncFailure,
  TickerSpan,
} from '@consolidation/core';
import { queryOptions } from '@tanstack/react-query';
import type { InferType } from 'yup';
import { backend, read } from './backend';

export type InstitutionFields = InferType<typeof institutionSchema>;

export interface Upload {
  file: Blob;
  /** Absent for a file of prices. */
  series?: { code: string; name?: string; kind: SeriesKind };
  onProgress(fraction: number): void;
}

const adminQuery = <Reply>(path: string) =>
  queryOptions({ queryKey: ['admin', path], queryFn: () => read<Reply>(`/admin/${path}`), staleTime: 0 });

export const operatorQueries = {
  institutions: () => adminQuery<Institution[]>('institutions'),
  tickers: () => adminQuery<TickerSpan[]>('prices'),
  marketFiles: () => adminQuery<MarketFileReport[]>('market-files'),
  syncFailures: () => adminQuery<SyncFailure[]>('sync-failures'),
};

export async function uploadMarketFile({ file, series, onProgress }: Upload) {
  const reply = await backend.post<BenchmarkImport | PriceImport>(
    series ? '/admin/benchmarks' : '/admin/prices',
    file,
    {
      params: series,
      headers: { 'Content-Type': 'application/octet-stream' },
      // A year of B3's quotes takes longer to send and read than any other call may.
      timeout: 0,
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    },
  );
  return reply.data;
}

export const deleteMarketData = (target: { seriesId: string } | { ticker: string }) =>
  backend.delete(
    'ticker' in target ? `/admin/prices/${target.ticker}` : `/admin/benchmarks/${target.seriesId}`,
  );

export const saveInstitution = ({ id, fields }: { id?: string; fields: InstitutionFields }) =>
  id ? backend.put(`/admin/institutions/${id}`, fields) : backend.post('/admin/institutions', fields);
