import { TICKER_PATTERN, tidyTicker } from '@consolidation/core';
import { isDate, isNumber, plainWords } from './cells';

export type Role = 'date' | 'value' | 'ticker';

interface RoleSigns {
  /** The column's usual names, the surest first. */
  names: RegExp[];
  fits(cell: string): boolean;
}

export const ROLES: Record<Role, RoleSigns> = {
  date: {
    names: [/^(date|data)$/, /^((trade|trading) ?date|date ?time|timestamp|data\b.*|dia|day|me?s|month)$/],
    fits: isDate,
  },
  value: {
    names: [
      /^(close|closing price|close price|(prec?o (de )?)?fechamento)( r| brl)?$/,
      /^(u?ltimo|last|value|valor)( r| brl)?$/,
      /^(price|prec?o|cotac?a?o)( r| brl)?$/,
    ],
    fits: (cell) => isNumber(cell) && !isDate(cell),
  },
  ticker: {
    names: [/^(ticker|symbol|codneg)$/, /^(co?digo|code|ativo|papel)$/],
    fits: (cell) => TICKER_PATTERN.test(tidyTicker(cell)) && /^[a-z]/i.test(cell),
  },
};

/** Columns that hold numbers but never the wanted ones. Adjusted closes would count each split twice. */
const OTHER_FIGURE = /^(open|abertura|high|ma?xim[ao]|low|mi?nim[ao]|vol|volume)$|\badj|ajust/;

export const namesOtherFigure = (name: string) => OTHER_FIGURE.test(plainWords(name));

/** The columns that carry the surest of the role's names. */
export function columnsNamed(role: Role, header: string[]): number[] {
  const names = header.map(plainWords);
  const surest = ROLES[role].names.find((pattern) => names.some((name) => pattern.test(name)));
  return names.flatMap((name, column) => (surest?.test(name) ? [column] : []));
}
