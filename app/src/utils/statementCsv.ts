import type { Transaction } from '@consolidation/core';
import type { TFunction } from 'i18next';
import type { Notation } from './notation';

const BYTE_ORDER_MARK = '\ufeff';
const COLUMNS = ['date', 'type', 'ticker', 'name', 'quantity', 'price', 'amount', 'institution'] as const;

/** A leading apostrophe keeps a spreadsheet from running the text as a formula. */
const textCell = (text: string) => `"${text.replace(/^(?=\s*[=+\-@])/, "'").replace(/"/g, '""')}"`;

export const tradeTitle = ({ type, from, to }: Pick<Transaction, 'type' | 'from' | 'to'>, t: TFunction) =>
  type === 'split' && from && to ? t('statement.splitRatio', { from, to }) : t(`tradeType.${type}`);

/** Laid out for a spreadsheet set to the user's language. The mark at the start is what tells Excel that it is UTF-8. */
export function statementCsv(rows: Transaction[], notation: Notation, t: TFunction): string {
  const brazilian = notation.language === 'pt-BR';
  const reais = (cents: number | null) =>
    cents === null ? '' : notation.ungrouped(notation.plainReais(cents));
  const lines = rows.map((row) => [
    brazilian ? notation.date(row.date) : row.date,
    textCell(tradeTitle(row, t)),
    textCell(row.ticker ?? ''),
    textCell(row.name),
    notation.ungrouped(row.quantity ?? ''),
    reais(row.priceCents),
    reais(row.type === 'split' ? null : row.amountCents),
    textCell(row.institution),
  ]);
  const header = COLUMNS.map((column) => t(`column.${column}`));
  return (
    BYTE_ORDER_MARK + [header, ...lines].map((cells) => `${cells.join(brazilian ? ';' : ',')}\r\n`).join('')
  );
}
