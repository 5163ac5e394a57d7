import type { Consent } from '@consolidation/core';
import { openAuthSessionAsync } from 'expo-web-browser';

export interface ConsentBrowser {
  client: 'web' | 'phone';
  prepare(): {
    /** Resolves once the user is back in the app. */
    show(consent: Consent): Promise<unknown>;
    close(): void;
  };
}

export const consentBrowser: ConsentBrowser = {
  client: 'phone',
  prepare: () => ({ show: ({ url, returnUrl }) => openAuthSessionAsync(url, returnUrl), close() {} }),
};
