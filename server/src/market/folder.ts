import { setTimeout as pause } from 'node:timers/promises';
import { checked, InvalidInput, type MarketFileReport, seriesSchema } from '@consolidation/core';
import type { Context } from '../context';
import { isOutage } from '../database/outage';
import { Refusal } from '../http/Refusal';
import { importSeries, type SeriesLabel, tidyCode } from './benchmarks';
import { importPrices } from './closes';
import { type FolderFile, holdsPrices, isUnchanged, listFolder, seriesNamedBy } from './folderFiles';
import { FileFault } from './readers/FileFault';
import type { MarketTables } from './tables';

type Outcome = Pick<MarketTables['market_files'], 'stamp' | 'error'>;

/** A file is read only once it has been left alone for this long, by the file system's clock. */
const QUIET_MS = 300;

async function load(context: Context, file: FolderFile): Promise<unknown> {
  const beforeStoring = async () => {
    if (!(await isUnchanged(file))) throw new FileFault('The file is still being written');
  };
  if (holdsPrices(file.path)) return importPrices(context, file.fullPath, beforeStoring);
  const series = seriesNamedBy(file.path);
  if (!series)
    throw new FileFault('Name a series CODE.rate.csv or CODE.index.csv, and put closes in prices/');
  checked(seriesSchema, series);
  return importSeries(context.db, { ...series, source: 'market' }, file.fullPath, beforeStoring);
}

async function outcomeOf(context: Context, file: FolderFile): Promise<Outcome> {
  try {
    await load(context, file);
    return { stamp: file.stamp, error: null };
  } catch (error) {
    if (isOutage(error)) throw error;
    if (error instanceof FileFault || error instanceof Refusal || error instanceof InvalidInput) {
      return { stamp: file.stamp, error: error.message };
    }
    // Not the content's fault, such as a missing permission, so it is tried again.
    return { stamp: '', error: `The file could not be read: ${(error as Error).message}` };
  }
}

async function lastReadings({ db }: Context) {
  const rows = await db.selectFrom('market_files').selectAll().execute();
  return new Map(rows.map((row) => [row.path, row]));
}

async function filesToRead(context: Context) {
  const files = await listFolder(context.settings).catch((error) => {
    context.log.error('The market folder could not be listed', error);
    return [];
  });
  const readings = await lastReadings(context);
  return files
    .map((file) => ({ file, last: readings.get(file.path) }))
    .filter(({ file, last }) => last?.stamp !== file.stamp);
}

/** Loads the files that are new or changed. One that is refused is reported, and stops no other. */
export async function readMarketFolder(context: Context): Promise<void> {
  const { db, clock, log } = context;
  for (const { file, last } of await filesToRead(context)) {
    const age = Math.abs(Date.now() - file.modifiedMs);
    if (age < QUIET_MS) await pause(QUIET_MS - age);
    const outcome = await outcomeOf(context, file);
    // Caught half-written. The next round finds it again.
    if (outcome.error && !(await isUnchanged(file))) continue;
    const row = { path: file.path, read_at: clock(), ...outcome };
    await db
      .insertInto('market_files')
      .values(row)
      .onConflict((conflict) => conflict.column('path').doUpdateSet(row))
      .execute();
    if (!outcome.error) log.info(`Loaded the market file ${file.path}`);
    else if (outcome.error !== last?.error)
      log.error(`The market file ${file.path} was refused. ${outcome.error}`);
  }
}

/** For the files that are in the folder now. */
export async function marketFileReports(context: Context): Promise<MarketFileReport[]> {
  const readings = await lastReadings(context);
  const paths = (await listFolder(context.settings)).map(({ path }) => path).sort();
  return paths.flatMap((path) => {
    const row = readings.get(path);
    return row ? { path, readAt: new Date(row.read_at).toISOString(), error: row.error } : [];
  });
}

/**
 * A deleted series stays away until its file changes, and the file's report says so. A file of the
 * other kind was refused because of that series, so it is tried again.
 */
export async function noteSeriesDeleted(
  context: Context,
  deleted: Pick<SeriesLabel, 'code' | 'kind'>,
): Promise<void> {
  const error = 'Its series was deleted. Remove this file, or save it again to load the series anew';
  for (const path of (await lastReadings(context)).keys()) {
    const series = seriesNamedBy(path);
    if (!series || tidyCode(series.code) !== deleted.code) continue;
    const change = series.kind === deleted.kind ? { error } : { stamp: '' };
    await context.db.updateTable('market_files').set(change).where('path', '=', path).execute();
  }
}
