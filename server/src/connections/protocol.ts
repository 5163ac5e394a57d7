import type { FeedHolding, FeedTransaction } from '@consolidation/core';

// The shapes that this server and its connectors exchange. docs/connectors.md describes the calls.

export const CONSENT_STATES = ['awaiting', 'confirming', 'granted', 'denied', 'expired'] as const;
export type ConsentState = (typeof CONSENT_STATES)[number];

export interface StartedConsent {
  id: string;
  url: string;
}

export interface Page<Item> {
  items: Item[];
  /** The cursor of the following page, or null on the last one. */
  next: string | null;
  /** False where the institution left something out. */
  complete: boolean;
}

export interface Feed {
  holdings: FeedHolding[];
  transactions: FeedTransaction[];
  complete: boolean;
}
