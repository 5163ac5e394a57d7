import { hash, verify } from '@node-rs/argon2';
import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from '../settings';

export const randomToken = () => randomBytes(32).toString('base64url');

export const digestOf = (text: string) => createHash('sha256').update(text).digest('base64url');

/** The library's defaults: argon2id, 19 MiB, two passes. */
export const hashPassword = (password: string) => hash(password);

/** Takes as long with no hash as with one, so that timing does not tell which addresses have an account. */
export async function isPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}

export function tokenSecretOf({ tokenSecret, dataDir }: Settings): string {
  if (tokenSecret) return tokenSecret;
  const file = join(dataDir, 'token-secret');
  if (!existsSync(file)) {
    // Renamed into place, so that a crash cannot leave an empty secret.
    writeFileSync(`${file}.new`, randomToken(), { mode: 0o600, flush: true });
    renameSync(`${file}.new`, file);
  }
  return readFileSync(file, 'utf8');
}
