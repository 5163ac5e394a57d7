import { useMutation, useQuery } from '@tanstack/react-query';
import {
  deleteMarketData,
  operatorQueries,
  saveInstitution,
  uploadMarketFile,
} from '../services/operatorService';
import { useRefresh } from './usePortfolio';

export const useAllInstitutions = () => useQuery(operatorQueries.institutions());
export const useTickerSpans = () => useQuery(operatorQueries.tickers());
export const useMarketFiles = () => useQuery(operatorQueries.marketFiles());
export const useSyncFailures = () => useQuery(operatorQueries.syncFailures());

export const useMarketUpload = () => useMutation({ mutationFn: uploadMarketFile, onSuccess: useRefresh() });
export const useMarketDeletion = () => useMutation({ mutationFn: deleteMarketData, onSuccess: useRefresh() });
export const useInstitutionSave = () => useMutation({ mutationFn: saveInstitution, onSuccess: useRefresh() });
