import type { Tokens } from '@consolidation/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { SESSION_SECONDS } from './sessions';

const COOKIE = 'refresh_token';

const cookieOptions = ({ publicUrl }: Context, { protocol }: FastifyRequest) =>
  ({
    path: '/auth',
    httpOnly: true,
    sameSite: 'strict',
    secure: protocol === 'https' || publicUrl.startsWith('https:'),
  }) as const;

function tokenInBody({ body }: FastifyRequest): string | undefined {
  const token = (body as Partial<Tokens> | null | undefined)?.refreshToken;
  return typeof token === 'string' ? token : undefined;
}

export const refreshTokenOf = (request: FastifyRequest) =>
  tokenInBody(request) ?? request.cookies[COOKIE] ?? '';

/** A token that came as the cookie goes back as the cookie, so that no script in the page can ever read it. */
export function sendTokens(context: Context, reply: FastifyReply, tokens: Required<Tokens>): Tokens {
  const { request } = reply;
  const asCookie =
    request.headers['x-refresh-token'] === 'cookie' ||
    (!tokenInBody(request) && request.cookies[COOKIE] === tokens.refreshToken);
  if (!asCookie) return tokens;
  reply.setCookie(COOKIE, tokens.refreshToken, {
    ...cookieOptions(context, request),
    maxAge: SESSION_SECONDS,
  });
  return { accessToken: tokens.accessToken };
}

export const dropTokenCookie = (context: Context, reply: FastifyReply) =>
  reply.clearCookie(COOKIE, cookieOptions(context, reply.request));
