import { type DatedSeries, monthEnd, type SeriesKind } from '@consolidation/core';
import { isCotahist } from './cotahist';
import type { DatedValues } from './DatedValues';
import { FILE_BOUNDS } from './fileBounds';
import { FileFault, FileTooLarge } from './FileFault';
import { gridDelimiter, readIndexGrid } from './indexGrid';
import { findLayout } from './layout';
import type { MarketFile } from './marketFile';
import { PointList } from './PointList';
import {
  canBe,
  type Caption,
  checkLevels,
  checkRates,
  datesMonthsOnTheFirst,
  isMonthly,
} from './seriesKinds';
import { readTable } from './table';

export interface SeriesContent {
  points: DatedSeries;
  skippedRows: number;
}

async function readEitherShape(file: MarketFile): Promise<{ table: DatedValues; captions: Caption[] }> {
  const delimiter = gridDelimiter(file);
  if (delimiter) return { table: await readIndexGrid(file, delimiter), captions: [] };

  const layout = findLayout(file, ['date', 'value']);
  const { header, preamble, columns } = layout;
  const captions = preamble.map(({ cells, line }) => ({
    text: header && line >= header.line ? (cells[columns.value] ?? '') : cells.join(' '),
    line,
    isName: line === header?.line,
  }));
  return { table: await readTable(file, layout), captions };
}

/** `storedIsMonthly` tells how to read a lone row dated on a 1st, added to a series that exists. */
export async function readSeriesFile(
  file: MarketFile,
  kind: SeriesKind,
  storedIsMonthly = false,
): Promise<SeriesContent> {
  if (isCotahist(file.head)) throw new FileFault('This is a COTAHIST file of quotes. Load it as prices');
  if (file.size > FILE_BOUNDS.seriesBytes) throw new FileTooLarge('A series file', FILE_BOUNDS.seriesBytes);
  const { table, captions } = await readEitherShape(file);
  const { lines, skippedRows } = table;
  const { dayAt, values } = table.settle((value) => canBe(kind, value));
  let days = lines.map((_, index) => dayAt(index));

  if (kind === 'rate_pct_day') {
    const onTheFirst = datesMonthsOnTheFirst(days, captions, storedIsMonthly);
    if (onTheFirst) days = days.map((day) => monthEnd(day));
    checkRates(values, lines, captions, onTheFirst || table.dates.wholeMonths || isMonthly(days));
  } else {
    checkLevels(values, lines, captions, table.numbers.percentage);
  }

  const list = new PointList();
  days.forEach((day, index) => list.add(day, values[index], lines[index]));
  return { points: list.inOrder('the series'), skippedRows };
}
