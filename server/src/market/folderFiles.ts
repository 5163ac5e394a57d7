import type { Stats } from 'node:fs';
import { mkdir, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { SeriesKind } from '@consolidation/core';
import type { Settings } from '../settings';

export interface FolderFile {
  /** From the market folder, with forward slashes. */
  path: string;
  fullPath: string;
  /** Changes whenever the file is written, replaced or touched. */
  stamp: string;
  modifiedMs: number;
}

const PRICES = 'prices/';
/** Hidden files, and the names that editors and downloads use until they are done. */
const UNFINISHED = /^[.~]|~$|\.(tmp|part|partial|crdownload|download)$|^(thumbs\.db|desktop\.ini)$/i;

const marketFolderOf = ({ dataDir }: Settings) => join(dataDir, 'market');

export const holdsPrices = (path: string) => path.startsWith(PRICES);

export function seriesNamedBy(path: string): { code: string; kind: SeriesKind } | undefined {
  const [, code, word] = /^([^/]+)\.(rate|index)\.csv$/i.exec(path) ?? [];
  return code ? { code, kind: word.toLowerCase() === 'rate' ? 'rate_pct_day' : 'index_level' } : undefined;
}

const statIfThere = (fullPath: string) => stat(fullPath).catch(() => undefined);

const stampOf = ({ size, mtimeMs, ctimeMs }: Stats) => `${size} ${mtimeMs} ${ctimeMs}`;

export async function isUnchanged({ fullPath, stamp }: FolderFile): Promise<boolean> {
  const stats = await statIfThere(fullPath);
  return stats !== undefined && stampOf(stats) === stamp;
}

/** Oldest first, so that where two files have the same date, the newer one wins. */
export async function listFolder(settings: Settings): Promise<FolderFile[]> {
  const root = marketFolderOf(settings);
  await mkdir(join(root, PRICES), { recursive: true });
  const files: FolderFile[] = [];
  for (const prefix of ['', PRICES]) {
    for (const name of await readdir(join(root, prefix))) {
      const fullPath = join(root, prefix, name);
      const stats = UNFINISHED.test(name) ? undefined : await statIfThere(fullPath);
      if (stats?.isFile())
        files.push({ path: prefix + name, fullPath, stamp: stampOf(stats), modifiedMs: stats.mtimeMs });
    }
  }
  return files.sort((a, b) => a.modifiedMs - b.modifiedMs || a.path.localeCompare(b.path));
}
