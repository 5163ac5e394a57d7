import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import * as account from '../services/accountService';
import { prefer, preferences } from '../services/preferences';

const USER_KEY = ['user'];

export const useUser = () =>
  useQuery({ queryKey: USER_KEY, queryFn: account.readUser, meta: { keptOffline: true } }).data;

export function useUserChange() {
  const client = useQueryClient();
  return useMutation({
    mutationFn: account.changeUser,
    onSuccess: (user) => client.setQueryData(USER_KEY, user),
  });
}

/** Keeps the account's language on the device too, where it is needed before anything has loaded. */
export function useAccountLanguage(): void {
  const language = useUser()?.locale;
  useEffect(() => {
    if (language !== undefined && language !== preferences.get().language) prefer({ language });
  }, [language]);
}

export const useSignIn = () => useMutation({ mutationFn: account.signIn });
export const useSignUp = () => useMutation({ mutationFn: account.signUp });
export const useSignOut = () => useMutation({ mutationFn: account.signOut });
export const useResetRequest = () => useMutation({ mutationFn: account.requestReset });
export const useResetConfirmation = () => useMutation({ mutationFn: account.confirmReset });
export const useAccountDeletion = () => useMutation({ mutationFn: account.deleteAccount });

/** The sample account's sign-in, when the backend is the demo. */
export const useDemoAccount = () =>
  useQuery({ queryKey: ['health'], queryFn: account.readHealth, meta: { keptOffline: true } }).data?.demo;
