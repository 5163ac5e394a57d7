const SECOND = 1_000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;

/** In milliseconds. */
export const TIMINGS = {
  /** Under the 15 s after which the app gives up, so that it hears why. */
  oneCall: 10 * SECOND,
  wholeFeed: 2 * MINUTE,
  /** Longer than a run that is alive can take. */
  lease: 3 * MINUTE,
  toAnswerConsent: 30 * MINUTE,
  toConfirmConsent: 2 * MINUTE,
  betweenSyncs: 6 * HOUR,
  betweenAskedSyncs: 5 * MINUTE,
  firstRevocationRetry: MINUTE,
  longestRevocationRetry: 24 * HOUR,
  keepJobs: 90 * 24 * HOUR,
} as const;
