import type { HoldingEntry, PositionDetail } from '@consolidation/core';
import { backend, read } from './backend';
import { failedWith, Failure } from './Failure';

export async function replaceHolding(
  id: string,
  version: number,
  entry: HoldingEntry,
): Promise<PositionDetail> {
  return (await backend.put<PositionDetail>(`/holdings/${id}`, { ...entry, version })).data;
}

/** `attemptKey` stays the same over retries, so that a save whose reply was lost makes no second holding. */
export async function createHolding(entry: HoldingEntry, attemptKey: string): Promise<PositionDetail> {
  try {
    return (
      await backend.post<PositionDetail>('/holdings', entry, { headers: { 'Idempotency-Key': attemptKey } })
    ).data;
  } catch (error) {
    if (!failedWith(error, 'already_saved') || !error.reply.holdingId) throw error;
    // The first try arrived after all, and the user has corrected the form since.
    return replaceHolding(error.reply.holdingId, 1, entry);
  }
}

export async function amendHolding(
  id: string,
  amend: (entry: HoldingEntry) => HoldingEntry,
): Promise<PositionDetail> {
  const { entry, version } = await read<PositionDetail>(`/holdings/${id}`);
  if (!entry) throw new Failure('holding_synced');
  return replaceHolding(id, version, amend(entry));
}

export const deleteHolding = (id: string) => backend.delete(`/holdings/${id}`);
