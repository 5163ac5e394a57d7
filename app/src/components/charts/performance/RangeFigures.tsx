import { type Curve, type Day, figuresOf, lastDayOf, type MonthResult } from '@consolidation/core';
import { useWording } from '../../../contexts/WordingProvider';
import { Change } from '../../common/Change';
import { FigureTable, TableHead, TableRow } from '../../common/FigureTable';
import { Panel, Stack } from '../../common/layout';
import { Caption, Heading } from '../../common/Words';
import type { Performance } from './performance';
import { NO_FIGURE } from './sentences';

export function RangeFigures({
  performance: { history, span, curve, estimated, comparisons },
}: {
  performance: Performance;
}) {
  const { t, write } = useWording();
  const columns = [
    t('figures.yearlyRate'),
    t('figures.worstFall'),
    t('figures.bestMonth'),
    t('figures.worstMonth'),
  ];
  const restsOnEstimates = estimated.includes(1);

  function cellsOf(line: Curve, until: Day, isGuess: boolean) {
    const cell = (rate: number | null, note = '') =>
      rate === null
        ? NO_FIGURE
        : {
            text: `${write.signedPercent(rate)} ${note}`,
            shown: (
              <>
                <Change bare size="caption" rate={rate} estimated={isGuess} />
                {note ? <Caption align="right">{note}</Caption> : null}
              </>
            ),
          };
    const month = (result: MonthResult | null) =>
      result ? cell(result.return, write.month(result.lastDay)) : NO_FIGURE;
    const { yearlyRate, worstFall, bestMonth, worstMonth } = figuresOf(line, until, lastDayOf(history) - 1);
    return [cell(yearlyRate), cell(-worstFall), month(bestMonth), month(worstMonth)];
  }

  return (
    <Panel $gap="sm">
      <Heading>{t('figures.title')}</Heading>
      <FigureTable label={t('figures.title')} columns={columns.length} cellWidth={64}>
        <TableHead title={t('figures.line')} columns={columns} />
        <TableRow
          title={t('chart.portfolio')}
          columns={columns}
          cells={cellsOf(curve, span.to, restsOnEstimates)}
        />
        {comparisons.map(({ benchmark, curve: line, covers, dataUntil }) => (
          <TableRow
            key={benchmark.id}
            title={benchmark.code}
            columns={columns}
            cells={
              covers && dataUntil > span.from ? cellsOf(line, dataUntil, false) : columns.map(() => NO_FIGURE)
            }
          />
        ))}
      </FigureTable>
      <Stack $gap="xs">
        {span.to - span.from < 365 && <Caption>{t('figures.tooShort')}</Caption>}
        {restsOnEstimates && <Caption>{t('figures.estimated')}</Caption>}
        {comparisons
          .filter(({ covers, dataUntil }) => covers && dataUntil > span.from && dataUntil < span.to)
          .map(({ benchmark: { code }, dataUntil }) => (
            <Caption key={code}>{t('figures.until', { code, date: write.date(dataUntil) })}</Caption>
          ))}
      </Stack>
    </Panel>
  );
}
