import { StringDecoder } from 'node:string_decoder';
import { type Day, MICROS_PER_CENT, readDate } from '@consolidation/core';
import { type ClosesContent, ClosesByTicker } from './ClosesByTicker';
import { FILE_BOUNDS } from './fileBounds';
import { FileFault, FileTooLarge, quoted } from './FileFault';
import type { MarketFile } from './marketFile';

// B3's fixed-width quotes. Each field is its first and last position, counted from 1 as in B3's layout.
const FIELDS = {
  type: [1, 2],
  date: [3, 10],
  ticker: [13, 24],
  market: [25, 27],
  close: [109, 121],
  'quotation factor': [211, 217],
  'line count': [32, 42],
} as const;
const LINE_LENGTH = 245;
const [HEADER, QUOTE, TRAILER] = ['00', '01', '99'];
const SPOT_MARKET = 10;

type Field = keyof typeof FIELDS;

const fieldOf = (text: string, field: Field) => text.slice(FIELDS[field][0] - 1, FIELDS[field][1]);

function numberOf(text: string, field: Field, line: number): number {
  const digits = fieldOf(text, field);
  if (!/^\d+$/.test(digits)) throw new FileFault(`the ${field} ${quoted(digits)} is not a number`, line);
  return Number(digits);
}

/** Also true for quotes that lost their header, so that the refusal can say so. */
export const isCotahist = (head: Buffer) => /^\s*(00COTAHIST|01\d{10}.{12}\d{3}.{218})/.test(head.toString());

async function visitLines(file: MarketFile, visit: (text: string, line: number) => void): Promise<void> {
  const decoder = new StringDecoder();
  let line = 0;
  let unfinished = '';
  for await (const chunk of file.chunks()) {
    // A CR that ends a chunk may be half of a CRLF.
    const texts = (unfinished + decoder.write(chunk)).split(/\r?\n|\r(?!$)/);
    unfinished = texts.pop() ?? '';
    for (const text of texts) visit(text, ++line);
    if (unfinished.length > 2 * LINE_LENGTH)
      throw new FileFault('this is too long for a COTAHIST line', line + 1);
  }
  visit(unfinished, line + 1);
}

export async function readCotahist(file: MarketFile): Promise<ClosesContent> {
  if (file.size > FILE_BOUNDS.cotahistBytes) {
    throw new FileTooLarge('Unpacked, a COTAHIST file', FILE_BOUNDS.cotahistBytes);
  }
  const closes = new ClosesByTicker();
  const days = new Map<string, Day>();
  let skippedRows = 0;
  /** Since the header. Several files joined into one each bring their own header and trailer. */
  let records = 0;
  let lastLine = 0;

  function dayOn(text: string, line: number): Day {
    const date = fieldOf(text, 'date');
    const day = days.get(date) ?? readDate(date).dayFirst;
    if (day === null) throw new FileFault(`${quoted(date)} is not a date`, line);
    days.set(date, day);
    return day;
  }

  function readQuote(text: string, line: number): void {
    if (text.length < LINE_LENGTH || text.slice(LINE_LENGTH).trim() !== '') {
      throw new FileFault(
        `the quote has ${text.length} characters instead of ${LINE_LENGTH}: the file is incomplete or damaged`,
        line,
      );
    }
    if (numberOf(text, 'market', line) !== SPOT_MARKET) return;
    const cents = numberOf(text, 'close', line);
    if (cents === 0) return void skippedRows++;
    const factor = numberOf(text, 'quotation factor', line);
    if (factor === 0) throw new FileFault('the quotation factor is 0', line);
    const close = Math.round((cents * MICROS_PER_CENT) / factor);
    closes.add(fieldOf(text, 'ticker').trim(), dayOn(text, line), close, line);
  }

  function readTrailer(text: string, line: number): void {
    const counted = numberOf(text, 'line count', line);
    if (counted !== records) {
      throw new FileFault(
        `the file is incomplete or was edited: it has ${records} lines, and its trailer counts ${counted}`,
        line,
      );
    }
    records = 0;
  }

  await visitLines(file, (whole, line) => {
    const text = whole.trimStart();
    if (text === '') return;
    lastLine = line;
    const type = fieldOf(text, 'type');
    if (++records === 1) {
      if (type !== HEADER)
        throw new FileFault('the file is incomplete: its "00COTAHIST" header is missing', line);
    } else if (type === QUOTE) readQuote(text, line);
    else if (type === TRAILER) readTrailer(text, line);
    else throw new FileFault(`${quoted(text)} is neither a quote nor the trailer`, line);
  });
  if (records > 0) throw new FileFault('the file is incomplete: it ends without its trailer', lastLine);

  const content = await closes.content(skippedRows);
  if (content.byTicker.size === 0) throw new FileFault('The file has no quotes of the spot market (010)');
  return content;
}
