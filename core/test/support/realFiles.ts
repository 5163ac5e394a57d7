import { existsSync, readFileSync } from 'node:fs';
import { describe } from 'vitest';
import type { CloseRow } from './decimalReference';

const SHARED = new URL('../../../../shared/', import.meta.url);

export const sharedText = (path: string) => readFileSync(new URL(path, SHARED), 'utf8');

export const realRows = (file: string) =>
  sharedText(`market-files/${file}`)
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((line) => line.split(','));

export const realCloses = () =>
  realRows('closes.csv').map(([ticker, date, close]): CloseRow => [ticker, date, Math.round(+close * 100)]);

/** The real market files are no part of the project, so these checks exist only where they lie beside it. */
export function describeOnRealFiles(title: string, define: () => void) {
  if (existsSync(new URL('market-files', SHARED))) describe(title, define);
  else console.info(`Left out, since ../shared/market-files is absent: ${title}`);
}
