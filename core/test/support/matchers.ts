import { expect } from 'vitest';
import { InvalidInput, readEntry, toDay } from '../../src/core';

export const near = (expected: number) => expect.closeTo(expected, 9);

/** The problems that `readEntry` finds, by field: none for a good entry. */
export function problemsOf(input: unknown, today = '2026-06-30') {
  try {
    readEntry(input, toDay(today));
    return {};
  } catch (error) {
    if (error instanceof InvalidInput) return error.fields;
    throw error;
  }
}
