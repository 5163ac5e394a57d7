import { InvalidInput } from '@consolidation/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../database/outage';
import type { Log } from '../log';
import { Refusal } from './Refusal';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof InvalidInput) return new Refusal(400, error.code, { fields: error.fields });
  // Fastify's own messages can quote the body, so only their status is kept.
  const status = (error as { statusCode?: number } | null)?.statusCode ?? 500;
  if (status === 413) return new Refusal(413, 'body_too_large');
  if (status >= 400 && status < 500) return new Refusal(status, 'bad_request');
  return isOutage(error) ? new Refusal(503, 'unavailable') : new Refusal(500, 'internal');
}

export const errorReplier = (log: Log) => (error: unknown, request: FastifyRequest, reply: FastifyReply) => {
  const refusal = refusalFor(error);
  // The route's pattern, since an address can hold a record's id or a connector's state.
  if (refusal.status >= 500) log.error(`${request.method} ${request.routeOptions.url} failed`, error);
  if (refusal.status === 503) reply.header('retry-after', 5);
  reply.code(refusal.status).send(refusal.reply);
};
