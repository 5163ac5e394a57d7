import { monthNamed } from '@consolidation/core';
import { isLabelledNote } from './cells';
import { DELIMITERS, headRows, type Row, visitRows } from './csvRows';
import { DatedValues } from './DatedValues';
import { FileFault, quoted } from './FileFault';
import type { MarketFile } from './marketFile';

// B3 publishes an index a year at a time: the year in a title, days down, months across.

const MONTHS = 12;
const DAY_NAME = /^(dia|day)$/i;

const isGridHeader = ({ cells }: Row) =>
  cells.some((cell) => DAY_NAME.test(cell)) && new Set(cells.map(monthNamed)).size > MONTHS;

/** Undefined if the file is no such grid. */
export const gridDelimiter = (file: MarketFile) =>
  DELIMITERS.find((delimiter) => headRows(file, delimiter).some(isGridHeader));

/** The year that ends a title such as "IBOVESPA - 2021". A note's date does not count. */
function yearInTitle({ cells }: Row): string | undefined {
  const title = cells.join(' ').trim();
  return isLabelledNote(cells)
    ? undefined
    : /^\D.*\s((?:19|20)\d\d)$|^(\d{4})$/.exec(title)?.findLast(Boolean);
}

export async function readIndexGrid(file: MarketFile, delimiter: string): Promise<DatedValues> {
  const table = new DatedValues();
  let year: string | undefined;
  let grid: { year: string; months: number[]; dayColumn: number } | undefined;

  await visitRows(file, { delimiter, firstLine: 1 }, (row) => {
    const { cells, line } = row;
    const day = cells[grid?.dayColumn ?? 0] ?? '';
    if (isGridHeader(row)) {
      if (!year)
        throw new FileFault('the grid needs its year in a title above it, as in "IBOVESPA - 2021"', line);
      grid = {
        year,
        months: cells.map(monthNamed),
        dayColumn: cells.findIndex((cell) => DAY_NAME.test(cell)),
      };
    } else if (grid && /^\d\d?$/.test(day)) {
      if (cells.length <= MONTHS || cells.slice(grid.months.length).some(Boolean)) {
        throw new FileFault(
          `the row has ${cells.length} cells, where a day and 12 months are expected`,
          line,
        );
      }
      for (const [column, month] of grid.months.entries()) {
        if (month > 0 && cells[column]) table.add(`${grid.year}-${month}-${day}`, cells[column], line);
      }
    } else if (yearInTitle(row)) {
      year = yearInTitle(row);
      grid = undefined;
    } else if ((grid || table.lines.length > 0) && !isLabelledNote(cells) && !isLabelledNote([day])) {
      if (/\d/.test(cells.join(''))) throw new FileFault(`${quoted(day)} is not a day of a grid`, line);
    }
  });
  return table;
}
