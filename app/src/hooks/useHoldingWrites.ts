import type { HoldingEntry, Position, PositionDetail } from '@consolidation/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomKey } from '../utils/randomKey';
import { useState } from 'react';
import { amendHolding, createHolding, deleteHolding, replaceHolding } from '../services/holdingService';
import { LEDGER, portfolioQueries } from '../services/portfolioService';

/** Resolves once Positions is fresh, so that the list a save returns to already shows it. */
function useAfterWrite() {
  const client = useQueryClient();
  return async (saved?: PositionDetail) => {
    void client.invalidateQueries({ queryKey: [LEDGER] });
    if (saved) client.setQueryData(portfolioQueries.position(saved.id).queryKey, saved);
    await client.prefetchQuery(portfolioQueries.positions());
  };
}

export function useHoldingSave(existing?: Pick<Position, 'id' | 'version'>) {
  const [attemptKey] = useState(randomKey);
  return useMutation({
    mutationFn: (entry: HoldingEntry) =>
      existing ? replaceHolding(existing.id, existing.version, entry) : createHolding(entry, attemptKey),
    onSuccess: useAfterWrite(),
  });
}

/** `onSaved` runs even if the change removes the prompt that asked for it. */
export function useHoldingAmendment(id: string, onSaved: (saved: PositionDetail) => void) {
  const afterWrite = useAfterWrite();
  return useMutation({
    mutationFn: (amend: (entry: HoldingEntry) => HoldingEntry) => amendHolding(id, amend),
    onSuccess: (saved) => afterWrite(saved).then(() => onSaved(saved)),
  });
}

/** `onGone` leaves the holding's screen before its queries are refreshed into a 404. */
export function useHoldingDeletion(id: string, onGone: () => void) {
  const client = useQueryClient();
  const afterWrite = useAfterWrite();
  return useMutation({
    mutationFn: () => deleteHolding(id),
    onSuccess() {
      onGone();
      client.setQueryData(portfolioQueries.positions().queryKey, (positions) =>
        positions?.filter((each) => each.id !== id),
      );
      return afterWrite();
    },
  });
}
