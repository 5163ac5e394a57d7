import { PROBLEM_MESSAGES, type ProblemCode, type ProblemReply } from '@consolidation/core';

/** Thrown from a route, it becomes the reply. The core's `InvalidInput` does too, as a 400. */
export class Refusal extends Error {
  readonly reply: ProblemReply;

  constructor(
    readonly status: number,
    readonly code: ProblemCode,
    details: Partial<Omit<ProblemReply, 'code'>> = {},
  ) {
    super(details.message ?? PROBLEM_MESSAGES[code]);
    this.reply = { code, message: this.message, ...details };
  }
}

/** The record, or a 404. */
export function found<Found>(record: Found | null | undefined): Found {
  if (record === null || record === undefined) throw new Refusal(404, 'not_found');
  return record;
}
