import AsyncStorage from '@react-native-async-storage/async-storage';
import { signal } from '../utils/signal';
import { discardExport } from './csvExport';
import { tokenVault } from './tokenVault';

const USER_KEY = 'signed-in-user';
export const OFFLINE_CACHE_KEY = 'offline-cache';

/** The id of the signed-in user. It is remembered, so that their cache can show before any request. */
export const signedInUser = signal<string | null>(null);
export const accessToken = signal<string | null>(null);

export const rememberedUser = () => AsyncStorage.getItem(USER_KEY);

export async function restoreSession(): Promise<void> {
  signedInUser.set(await rememberedUser());
}

export function userOfToken(token: string): string {
  return JSON.parse(atob(token.split('.')[1].replace(/-/g, '+').replace(/_/g, '/'))).sub;
}

export async function openSession(token: string): Promise<void> {
  const userId = userOfToken(token);
  await AsyncStorage.setItem(USER_KEY, userId);
  accessToken.set(token);
  signedInUser.set(userId);
}

export async function closeSession(): Promise<void> {
  accessToken.set(null);
  signedInUser.set(null);
  await Promise.all([AsyncStorage.multiRemove([USER_KEY, OFFLINE_CACHE_KEY]), tokenVault.forget()]);
  discardExport();
}
