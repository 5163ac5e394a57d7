import type { ProblemReply, Tokens } from '@consolidation/core';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { signal } from '../utils/signal';
import { failedWith, Failure } from './Failure';
import { accessToken, closeSession, openSession, signedInUser, userOfToken } from './session';
import { tokenVault } from './tokenVault';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends no access token. */
    anonymous?: boolean;
    retried?: boolean;
  }
}

const TIMEOUT_MS = 15_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** False from a call that got no answer until the next one that does. */
export const reachable = signal(true);

export const backend = axios.create({ baseURL: process.env.EXPO_PUBLIC_API_URL || '/', timeout: TIMEOUT_MS });

export const SIGN_IN_CALL: AxiosRequestConfig = { anonymous: true, headers: tokenVault.headers };

export const read = async <Reply>(path: string, params?: object) =>
  (await backend.get<Reply>(path, { params })).data;

async function refresh(): Promise<string> {
  const userId = signedInUser.get();
  try {
    const proof = await tokenVault.proof();
    if (!proof || !userId) throw new Failure('unauthorized');
    const token = (await backend.post<Tokens>('/auth/refresh', proof, SIGN_IN_CALL)).data.accessToken;
    if (signedInUser.get() !== userId) throw new Failure('forbidden');
    await openSession(token);
    // Another tab signed in as someone else. This one follows it, and drops the first user's calls.
    if (userOfToken(token) !== userId) throw new Failure('forbidden');
    return token;
  } catch (error) {
    if (failedWith(error, 'unauthorized') && signedInUser.get() === userId) await closeSession();
    throw error;
  }
}

let refreshing: Promise<string> | null = null;

const currentToken = () => accessToken.get() ?? (refreshing ??= refresh().finally(() => (refreshing = null)));

backend.interceptors.request.use(async (config) => {
  if (!config.anonymous) config.headers.Authorization = `Bearer ${await currentToken()}`;
  return config;
});

backend.interceptors.response.use(
  (response) => {
    reachable.set(true);
    return response;
  },
  (error: AxiosError<ProblemReply> | Error) => {
    if (!axios.isAxiosError<ProblemReply>(error)) throw error;
    const { response, config } = error;
    const answered = response && !GATEWAY_STATUSES.includes(response.status);
    reachable.set(Boolean(answered));
    if (!answered) throw new Failure('offline');
    if (response.status !== 401 || !config || config.anonymous || config.retried)
      throw Failure.from(response.data);
    // A call that left with an older token than the present one needs no further refresh.
    if (config.headers.Authorization === `Bearer ${accessToken.get()}`) accessToken.set(null);
    return backend.request({ ...config, retried: true });
  },
);
