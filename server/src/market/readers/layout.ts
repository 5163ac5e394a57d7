import { isDate, isLabelledNote, isNumber, saysNoValue } from './cells';
import { columnsNamed, namesOtherFigure, type Role, ROLES } from './columnRoles';
import { DELIMITERS, headRows, type Row } from './csvRows';
import { FileFault, quoted } from './FileFault';
import type { MarketFile } from './marketFile';

/** Where a CSV file's table starts, and what is in which column. */
export interface Layout {
  delimiter: string;
  firstLine: number;
  header?: Row;
  /** The rows above the first data row: titles, the header, units. */
  preamble: Row[];
  columns: Record<Role, number>;
  /** The header, or without one the first data row: no row may be wider. */
  model: Row;
  /** A row that ends before the last column of numbers has lost a cell. */
  fewestCells: number;
}

const isDataRow = ({ cells }: Row) =>
  cells.some(isDate) && cells.some((cell) => ROLES.value.fits(cell) || saysNoValue(cell));

const mayBeBrokenData = ({ cells }: Row) =>
  !isLabelledNote(cells) && cells.some((cell) => isNumber(cell) || /\d[-/.]\d+[-/.]\d/.test(cell));

/** Of the rows that could be a header, the one that names the most roles, and of those the lowest. */
function headerAmong(rows: Row[], roles: Role[]): { header?: Row; namedRoles: number } {
  let best: { header?: Row; namedRoles: number } = { namedRoles: 0 };
  for (const row of rows) {
    const { cells } = row;
    const namedRoles = roles.filter((role) => columnsNamed(role, cells).length > 0).length;
    const hasNames = cells.filter(Boolean).length >= 2 && !cells.some(isDate) && !cells.some(isNumber);
    const isPlausible = hasNames && (namedRoles > 0 || !mayBeBrokenData(row));
    if (isPlausible && namedRoles >= best.namedRoles) best = { header: row, namedRoles };
  }
  return best;
}

function sketchWith(delimiter: string, file: MarketFile, roles: Role[]) {
  const rows = headRows(file, delimiter);
  const data = rows.filter(isDataRow);
  const preamble = data.length > 0 ? rows.slice(0, rows.indexOf(data[0])) : rows;
  return { delimiter, data, preamble, ...headerAmong(preamble, roles) };
}

type Sketch = ReturnType<typeof sketchWith>;

const columnsHolding = (data: Row[], model: Row, fits: (cell: string) => boolean) =>
  [...model.cells.keys()].filter(
    (column) => 2 * data.filter(({ cells }) => fits(cells[column] ?? '')).length > data.length,
  );

/** By its name, or else as the one column that holds such cells. */
function columnFor(role: Role, { header, data }: Sketch, model: Row): number {
  const names = header?.cells ?? [];
  const named = columnsNamed(role, names);
  const fitting = () =>
    columnsHolding(data, model, (cell) => ROLES[role].fits(cell) || (role === 'value' && saysNoValue(cell)));
  const found = named.length > 0 ? named : fitting().filter((at) => !namesOtherFigure(names[at] ?? ''));
  if (found.length === 1) return found[0];
  const cause =
    found.length === 0
      ? `there is no ${role} column`
      : `columns ${found.map((column) => column + 1).join(' and ')} could each be the ${role}`;
  throw new FileFault(`${cause}. Use a header such as "date,value" or "ticker,date,close"`, model.line);
}

export function findLayout(file: MarketFile, roles: Role[]): Layout {
  const [sketch] = DELIMITERS.map((delimiter) => sketchWith(delimiter, file, roles)).sort(
    (a, b) => b.data.length + b.namedRoles - (a.data.length + a.namedRoles),
  );
  const { delimiter, header, preamble, data, namedRoles } = sketch;
  if (data.length === 0 && namedRoles < roles.length) {
    if (preamble.length === 0)
      throw new FileFault('the file is empty, is not CSV text, or leaves a quote open', 1);
    const { line, cells } = preamble.find(mayBeBrokenData) ?? preamble[0];
    throw new FileFault(`expected a date and a value, but found ${quoted(cells.join(' '))}`, line);
  }
  const model = header ?? data[0];
  const columns = { date: -1, value: -1, ticker: -1 };
  for (const role of roles) columns[role] = columnFor(role, sketch, model);
  const lastNeeded = Math.max(...Object.values(columns), ...columnsHolding(data, model, isNumber));
  // A title above a header may hold a date or a figure, but it does not have a row's cells.
  const mayBeRow = (row: Row) =>
    mayBeBrokenData(row) &&
    (!header || (/^\d/.test(row.cells[columns.date]) && isNumber(row.cells[columns.value] ?? '')));
  const firstLine = Math.min(model.line, preamble.find(mayBeRow)?.line ?? Infinity);
  return { delimiter, firstLine, header, preamble, columns, model, fewestCells: lastNeeded + 1 };
}
