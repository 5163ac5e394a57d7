import { pipeline } from 'node:stream/promises';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { CsvError, type InfoRecord, type Options, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { FileFault } from './FileFault';
import type { MarketFile } from './marketFile';

/** A row that has text in at least one cell. */
export interface Row {
  line: number;
  cells: string[];
}

/** The comma is last because it is also a decimal mark, so it splits rows that it does not delimit. */
export const DELIMITERS = ['\t', ';', '|', ','];

const HEAD_ROWS = 100;
const LONGEST_ROW = 20_000;
const BYTES_PER_TURN = 16 * 1024;

function csvOptions(delimiter: string, visit: (row: Row) => void): Options {
  return {
    delimiter,
    bom: true,
    record_delimiter: ['\r\n', '\n', '\r'],
    trim: true,
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    max_record_size: LONGEST_ROW,
    on_record(record: string[], { lines }: InfoRecord) {
      const cells = record.map((cell) => cell.trim());
      if (cells.some(Boolean)) visit({ line: lines, cells });
      return null;
    },
  };
}

/** The first rows, as far as they can be read with this delimiter. */
export function headRows(file: MarketFile, delimiter: string): Row[] {
  const rows: Row[] = [];
  try {
    parseAtOnce(file.head, { ...csvOptions(delimiter, (row) => rows.push(row)), to_line: HEAD_ROWS });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
  }
  // The head may end in the middle of its last row.
  return file.head.length < file.size ? rows.slice(0, -1) : rows;
}

async function* inTurns(chunks: AsyncIterable<Buffer>) {
  for await (const chunk of chunks) {
    for (let start = 0; start < chunk.length; start += BYTES_PER_TURN) {
      yield chunk.subarray(start, start + BYTES_PER_TURN);
      await nextTurn();
    }
  }
}

export async function visitRows(
  file: MarketFile,
  { delimiter, firstLine }: { delimiter: string; firstLine: number },
  visit: (row: Row) => void,
): Promise<void> {
  let lastLine = firstLine - 1;
  const options = csvOptions(delimiter, (row) => {
    // Two stray quotes would hide the rows between them inside one cell.
    if (row.line > lastLine + 1 && row.cells.some((cell) => /[\r\n]\D{0,20}\d/.test(cell))) {
      throw new FileFault('a quote opened in this row is closed only on a later line', lastLine + 1);
    }
    lastLine = row.line;
    visit(row);
  });
  try {
    await pipeline(inTurns(file.chunks()), parse({ ...options, from_line: firstLine }).resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileFault('this row has a quote that is stray or left open, or is far too long', lastLine + 1);
  }
}
