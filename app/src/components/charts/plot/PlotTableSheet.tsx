import type { Day } from '@consolidation/core';
import { useMemo } from 'react';
import { FlatList } from 'react-native';
import { useWording } from '../../../contexts/WordingProvider';
import { FigureTable, TableHead, TableRow } from '../../common/FigureTable';
import { Sheet, SHEET_CONTENT } from '../../common/Sheet';
import type { PlotData, PlotLine } from './plotData';

interface PlotTableSheetProps {
  data: PlotData;
  nameOf(line: PlotLine): string;
  textOf(line: PlotLine, day: Day): string;
  onClose(): void;
}

/** Every day of a plot, newest first. */
export function PlotTableSheet({ data: { span, lines }, nameOf, textOf, onClose }: PlotTableSheetProps) {
  const { t, write } = useWording();
  const days = useMemo(
    () => Array.from({ length: span.to - span.from + 1 }, (_, back) => span.to - back),
    [span],
  );
  const columns = lines.map(nameOf);
  return (
    <Sheet title={t('chart.table')} onClose={onClose} holdsList>
      <FigureTable
        label={t('chart.table')}
        columns={columns.length}
        cellWidth={104}
        inset={SHEET_CONTENT.padding}
        scrollsInside
      >
        <FlatList
          data={days}
          tabIndex={0}
          role="rowgroup"
          initialNumToRender={24}
          keyExtractor={String}
          stickyHeaderIndices={[0]}
          ListHeaderComponent={<TableHead title={t('column.date')} columns={columns} />}
          renderItem={({ item }) => (
            <TableRow
              title={write.date(item)}
              columns={columns}
              cells={lines.map((line) => textOf(line, item))}
            />
          )}
        />
      </FigureTable>
    </Sheet>
  );
}
