import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { GAP } from '../../constants/look';
import { Fill, Row } from './layout';
import { Caption, Words } from './Words';

const Line = styled(Row).attrs({ role: 'row' })`
  padding: ${GAP.sm}px 0px;
  column-gap: ${GAP.xs}px;
  background-color: ${({ theme }) => theme.card};
  border-bottom-width: 1px;
  border-color: ${({ theme }) => theme.border};
`;

interface FigureTableProps {
  label: string;
  columns: number;
  /** The least that a column needs. The table scrolls sideways rather than squeeze it. */
  cellWidth: number;
  inset?: number;
  /** Its rows are a list that scrolls, so it must not grow past the room it is given. */
  scrollsInside?: boolean;
  children: ReactNode;
}

export function FigureTable({
  label,
  columns,
  cellWidth,
  inset = 0,
  scrollsInside,
  children,
}: FigureTableProps) {
  const width = (columns + 1) * cellWidth * useTheme().textScale;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      style={{ flexGrow: 0, flexShrink: scrollsInside ? 1 : 0 }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: inset }}
    >
      <View role="table" aria-label={label} style={{ width, flexGrow: 1 }}>
        {children}
      </View>
    </ScrollView>
  );
}

export function TableHead({ title, columns }: { title: string; columns: string[] }) {
  return (
    <Line>
      <Fill role="columnheader">
        <Caption weight="medium">{title}</Caption>
      </Fill>
      {columns.map((column) => (
        <Fill key={column} role="columnheader">
          <Caption weight="medium" align="right">
            {column}
          </Caption>
        </Fill>
      ))}
    </Line>
  );
}

interface TableRowProps {
  title: string;
  lead?: ReactNode;
  columns: string[];
  /** Each is its text, or that with the element that shows it. */
  cells: (string | { text: string; shown: ReactNode })[];
}

export function TableRow({ title, lead, columns, cells }: TableRowProps) {
  // Phones' screen readers know no tables, so there a row is read whole, with its columns' names.
  const spoken = cells.map(
    (cell, index) => `${columns[index]} ${typeof cell === 'string' ? cell : cell.text}`,
  );
  return (
    <Line {...(Platform.OS !== 'web' && { accessible: true, 'aria-label': [title, ...spoken].join(', ') })}>
      <Fill role="rowheader">
        <Row $gap="xs" $wrap>
          {lead}
          <Words size="caption" weight="medium">
            {title}
          </Words>
        </Row>
      </Fill>
      {cells.map((cell, index) => (
        <Fill key={columns[index]} role="cell">
          {typeof cell === 'string' ? (
            <Words figures size="caption" align="right">
              {cell}
            </Words>
          ) : (
            cell.shown
          )}
        </Fill>
      ))}
    </Line>
  );
}
