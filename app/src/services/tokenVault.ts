import { TurboModuleRegistry } from 'react-native';

export interface TokenVault {
  /** Sent with each sign-in call, to say how the refresh token should travel. */
  headers: Record<string, string>;
  /** The body that proves the sign-in, or null if this device holds no token. */
  proof(): Promise<{ refreshToken?: string } | null>;
  keep(refreshToken: string | undefined): Promise<void>;
  forget(): Promise<void>;
}

const ENTRY = { service: 'refresh-token' };

let inMemory: string | undefined;

/**
 * Expo Go lacks the native module, and the token then lasts until the app closes. It is looked for first,
 * because Metro makes a failed import fatal even inside a `try`.
 */
function keychain(): typeof import('react-native-keychain') | null {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- must load lazily
  return TurboModuleRegistry.get('RNKeychainManager') ? require('react-native-keychain') : null;
}

export const tokenVault: TokenVault = {
  headers: {},
  async proof() {
    inMemory ??= ((await keychain()?.getGenericPassword(ENTRY)) || undefined)?.password;
    return inMemory ? { refreshToken: inMemory } : null;
  },
  async keep(refreshToken) {
    inMemory = refreshToken;
    const store = keychain();
    if (!store || !refreshToken) return;
    await store.setGenericPassword('investor', refreshToken, {
      ...ENTRY,
      accessible: store.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async forget() {
    inMemory = undefined;
    await keychain()?.resetGenericPassword(ENTRY);
  },
};
