import { setImmediate as nextTurn } from 'node:timers/promises';
import { canBeClose, ClosesByTicker, type ClosesContent, MICROS_PER_REAL } from './ClosesByTicker';
import { isCotahist, readCotahist } from './cotahist';
import { FILE_BOUNDS } from './fileBounds';
import { FileFault, FileTooLarge, quoted } from './FileFault';
import { findLayout } from './layout';
import type { MarketFile } from './marketFile';
import { readTable } from './table';

const ROWS_PER_TURN = 20_000;

const toMicros = (reais: number) => Math.round(reais * MICROS_PER_REAL);

async function readClosesCsv(file: MarketFile): Promise<ClosesContent> {
  if (file.size > FILE_BOUNDS.closesCsvBytes) {
    throw new FileTooLarge('A CSV file of closes', FILE_BOUNDS.closesCsvBytes);
  }
  const layout = findLayout(file, ['ticker', 'date', 'value']);
  const tickers: string[] = [];
  // Each spelling is kept once, rather than once a row.
  const spellings = new Map<string, string>();
  const table = await readTable(file, layout, ({ cells }) => {
    const ticker = cells[layout.columns.ticker];
    if (!spellings.has(ticker)) spellings.set(ticker, ticker);
    tickers.push(spellings.get(ticker) ?? ticker);
  });
  const { dayAt, values } = table.settle((reais) => canBeClose(toMicros(reais)));
  const { percentage } = table.numbers;
  if (percentage) throw new FileFault(`${quoted(percentage.text)} is not a price`, percentage.line);
  if (table.dates.wholeMonths) throw new FileFault('a close needs a day, not only a month', table.lines[0]);

  const closes = new ClosesByTicker();
  for (const [index, line] of table.lines.entries()) {
    closes.add(tickers[index], dayAt(index), toMicros(values[index]), line);
    if (index % ROWS_PER_TURN === 0) await nextTurn();
  }
  return closes.content(table.skippedRows);
}

export const readPriceFile = (file: MarketFile) =>
  isCotahist(file.head) ? readCotahist(file) : readClosesCsv(file);
