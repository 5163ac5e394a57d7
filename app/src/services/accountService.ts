import type { Language, Tokens, User } from '@consolidation/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { backend, read, SIGN_IN_CALL } from './backend';
import { closeSession, openSession } from './session';
import { tokenVault } from './tokenVault';

export interface Credentials {
  email: string;
  password: string;
}

export type UserChanges = Partial<Pick<User, 'notifySync' | 'notifyDigest' | 'pushToken'>> & {
  locale?: Language;
};

const OWED_SIGN_OUT_KEY = 'sign-out-owed';

async function enter(path: string, body: object): Promise<void> {
  const { data } = await backend.post<Tokens>(path, body, SIGN_IN_CALL);
  await Promise.all([tokenVault.keep(data.refreshToken), AsyncStorage.removeItem(OWED_SIGN_OUT_KEY)]);
  await openSession(data.accessToken);
}

export const signIn = (credentials: Credentials) => enter('/auth/sign-in', credentials);
export const signUp = (credentials: Credentials) => enter('/auth/sign-up', credentials);
export const confirmReset = (reset: Credentials & { code: string }) =>
  enter('/auth/password-reset/confirm', reset);
export const requestReset = (request: { email: string; locale: Language }) =>
  backend.post('/auth/password-reset', request, SIGN_IN_CALL);

async function revoke(proof: object | null): Promise<void> {
  if (proof) await backend.post('/auth/sign-out', proof, SIGN_IN_CALL);
  await AsyncStorage.removeItem(OWED_SIGN_OUT_KEY);
}

/** The device forgets the user at once. Only the backend can end a browser's cookie, so offline that is left owed. */
export async function signOut(): Promise<void> {
  const proof = await tokenVault.proof();
  await AsyncStorage.setItem(OWED_SIGN_OUT_KEY, 'yes');
  await Promise.allSettled([revoke(proof), closeSession()]);
}

export async function finishOwedSignOut(): Promise<void> {
  if (await AsyncStorage.getItem(OWED_SIGN_OUT_KEY)) await revoke(await tokenVault.proof());
}

export const readUser = () => read<User>('/me');
export const changeUser = async (changes: UserChanges) => (await backend.patch<User>('/me', changes)).data;

export async function deleteAccount(): Promise<void> {
  await backend.delete('/me');
  await signOut();
}

/** `demo` holds the sample account's sign-in, on a demo server only. */
export const readHealth = async () =>
  (await backend.get<{ demo?: Credentials }>('/health', { anonymous: true })).data;

export const countStart = (country: string | null) =>
  backend.post('/usage', { country }, { anonymous: true });
