import { type DecimalMark, readDate, readDecimal } from '@consolidation/core';

/** Letters and digits only. An accent may have been lost in decoding, so patterns make its letter optional. */
export const plainWords = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f\ufffd]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

/** NaN if the cell is no number with this decimal mark. Files add a percent sign or an exponent to the typed forms. */
export function numberIn(cell: string, mark: DecimalMark): number {
  const [, mantissa = cell, exponent] = /^([^e]+)(e[+-]?\d{1,3})$/i.exec(cell) ?? [];
  if (exponent && mantissa.includes(mark === ',' ? '.' : ',')) return NaN;
  const decimal = readDecimal(cell.endsWith('%') ? cell.slice(0, -1) : mantissa, mark);
  return decimal === null ? NaN : Number(decimal + (exponent ?? ''));
}

export const isNumber = (cell: string) =>
  !Number.isNaN(numberIn(cell, '.')) || !Number.isNaN(numberIn(cell, ','));

export function isDate(cell: string): boolean {
  const { dayFirst, monthFirst } = readDate(cell);
  return dayFirst !== null || monthFirst !== null;
}

/** How Yahoo Finance and the central bank mark a date without a value. An empty cell may be a cut-off row. */
export const saysNoValue = (cell: string) => cell === 'null' || cell === '-';

const NOTE_LABEL =
  /^(fontes?|sources?|notas?|notes?|obs|observac\w*|ticker|(sub)?total|totais|soma|sum|me?dia|average|mean|mi?n(imo|ima|imum)?|ma?x(imo|ima|imum)?|highest|lowest|gerado|generated|exportado|exported|atualizado|updated)\b/;

/** A comment, or a row that starts as footers do: "Fonte", "Total", "Mínimo", "Exported on". */
export function isLabelledNote(cells: string[]): boolean {
  const first = cells.find(Boolean) ?? '';
  return /^[#*]/.test(first) || NOTE_LABEL.test(plainWords(first));
}
