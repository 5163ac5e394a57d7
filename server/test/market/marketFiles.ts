import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { type SeriesKind, toIso } from '@consolidation/core';
import { ZipFile } from 'yazl';
import { MICROS_PER_REAL } from '../../src/market/readers/ClosesByTicker';
import { withMarketFile } from '../../src/market/readers/marketFile';
import { readPriceFile } from '../../src/market/readers/priceFile';
import { readSeriesFile } from '../../src/market/readers/seriesFile';

// Made-up files in the publishers' shapes, and the readers' results in a form that is easy to compare.

export const RATE = 'rate_pct_day';
export const INDEX = 'index_level';

export const lines = (...texts: string[]) => `${texts.join('\n')}\n`;

async function read(content: string | Buffer, reader) {
  const folder = await mkdtemp(join(tmpdir(), 'market-test-'));
  try {
    await writeFile(join(folder, 'file'), content);
    return await withMarketFile(join(folder, 'file'), reader);
  } finally {
    await rm(folder, { recursive: true });
  }
}

const byDate = ({ days, values }, scale = 1) =>
  Array.from(days, (day, index) => [toIso(day), values[index] / scale]);

/** As `[date, value]` pairs. */
export async function seriesIn(content: string | Buffer, kind: SeriesKind) {
  const { points } = await read(content, (file) => readSeriesFile(file, kind));
  return byDate(points);
}

/** By ticker, as `[date, reais]` pairs. */
export async function closesIn(content: string | Buffer) {
  const { byTicker } = await read(content, readPriceFile);
  return Object.fromEntries(
    [...byTicker].map(([ticker, points]) => [ticker, byDate(points, MICROS_PER_REAL)]),
  );
}

export function zipOf(files: Record<string, string>, options = {}): Promise<Buffer> {
  const zip = new ZipFile();
  for (const [name, text] of Object.entries(files)) zip.addBuffer(Buffer.from(text), name, options);
  zip.end();
  return buffer(zip.outputStream);
}

const digits = (value: number, width: number) => String(value).padStart(width, '0');

export const quote = (
  ticker: string,
  date: string,
  cents: number,
  { market = '010', bdi = '02', factor = 1 } = {},
) =>
  (`01${date}${bdi}${ticker.padEnd(12)}${market}MADE UP`.padEnd(108) + digits(cents, 13)).padEnd(210, '0') +
  digits(factor, 7).padEnd(35, '0');

export const cotahist = (quotes: string[], counted = quotes.length + 2) =>
  ['00COTAHIST.2024BOVESPA 20241230', ...quotes, `99COTAHIST.2024BOVESPA 20241230${digits(counted, 11)}`]
    .map((text) => `${text.padEnd(245)}\r\n`)
    .join('');
