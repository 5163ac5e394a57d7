import type { TokenVault } from './tokenVault';

/** The browser holds the token in an httpOnly cookie, which scripts can neither read nor remove. */
export const tokenVault: TokenVault = {
  headers: { 'X-Refresh-Token': 'cookie' },
  proof: async () => ({}),
  keep: async () => {},
  forget: async () => {},
};
