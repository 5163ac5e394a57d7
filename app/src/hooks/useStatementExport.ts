import type { Transaction } from '@consolidation/core';
import { useMutation } from '@tanstack/react-query';
import { flash } from '../components/common/FlashStack';
import { useWording } from '../contexts/WordingProvider';
import { exportCsv } from '../services/csvExport';
import { statementCsv } from '../utils/statementCsv';

export function useStatementExport() {
  const { t, write } = useWording();
  return useMutation({
    mutationFn: (rows: Transaction[]) => exportCsv(statementCsv(rows, write, t), t('screen.statement')),
    onError: () => flash(t('statement.exportFailed'), 'failure'),
  });
}
