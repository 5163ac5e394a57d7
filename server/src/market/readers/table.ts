import { isDate, isLabelledNote, plainWords } from './cells';
import { columnsNamed } from './columnRoles';
import { type Row, visitRows } from './csvRows';
import { DatedValues } from './DatedValues';
import { FileFault, quoted } from './FileFault';
import type { Layout } from './layout';
import type { MarketFile } from './marketFile';

const filledWidth = (cells: string[]) => cells.findLastIndex(Boolean) + 1;

const wordsOf = (cells: string[]) => plainWords(cells.join(' '));

function checkWidth({ cells, line }: Row, { model, fewestCells, columns, delimiter }: Layout): void {
  const width = filledWidth(model.cells);
  // An unquoted decimal comma pushes the cells after it along, empty ones too.
  const mayBePushed = delimiter === ',' && columns.value < width - 1 && cells.length > model.cells.length;
  if (mayBePushed || filledWidth(cells) > Math.max(width, fewestCells)) {
    const hint = delimiter === ',' ? '. A number with a comma needs quotes around it' : '';
    throw new FileFault(
      `the row has ${cells.length} cells, where line ${model.line} has ${width}${hint}`,
      line,
    );
  }
  if (cells.length < fewestCells) {
    throw new FileFault(`the row ${quoted(cells.join(delimiter))} has too few cells`, line);
  }
}

/**
 * Reads a table's data rows, and calls `onPoint` for each that has a value. A row without a date is passed
 * over only where it cannot be a broken data row: it repeats the header, is labelled as a note, or has no
 * digits and stands above or below the data.
 */
export async function readTable(
  file: MarketFile,
  layout: Layout,
  onPoint?: (row: Row) => void,
): Promise<DatedValues> {
  const { columns, header } = layout;
  const table = new DatedValues(header?.cells);
  const seenDates = new Set<string>();
  let textBelowData: Row | undefined;

  const isHeader = (cells: string[]) =>
    header ? wordsOf(cells) === wordsOf(header.cells) : columnsNamed('date', cells)[0] === columns.date;

  function isPassedOver(row: Row): boolean {
    const { cells } = row;
    if (isHeader(cells)) textBelowData = undefined;
    else if (!isLabelledNote(cells)) {
      if (/\d/.test(cells.join(''))) return false;
      if (seenDates.size > 0) textBelowData ??= row;
    }
    return true;
  }

  await visitRows(file, layout, (row) => {
    const { cells, line } = row;
    const date = cells[columns.date] ?? '';
    if (!seenDates.has(date) && !isDate(date) && isPassedOver(row)) return;
    if (textBelowData) {
      throw new FileFault(
        `${quoted(textBelowData.cells.join(' '))} is not a row of data`,
        textBelowData.line,
      );
    }
    seenDates.add(date);
    checkWidth(row, layout);
    if (!table.add(date, cells[columns.value], line)) return;
    cells.forEach((cell, column) => column !== columns.value && table.numbers.witness(cell));
    onPoint?.(row);
  });
  return table;
}
