import { isProblemCode, type ProblemCode, type ProblemReply } from '@consolidation/core';

export type FailureCode = ProblemCode | 'offline' | 'popup_blocked';

/** A call that did not succeed: the backend's refusal, or `offline` when there was no answer. */
export class Failure extends Error {
  readonly code: FailureCode;
  readonly reply: Partial<ProblemReply>;

  constructor(code: FailureCode, reply: Partial<ProblemReply> = {}) {
    super(code);
    this.code = code;
    this.reply = reply;
  }

  static from(reply: Partial<ProblemReply> | undefined): Failure {
    return isProblemCode(reply?.code) ? new Failure(reply.code, reply) : new Failure('internal');
  }
}

export const failedWith = (error: unknown, code: FailureCode): error is Failure =>
  error instanceof Failure && error.code === code;
