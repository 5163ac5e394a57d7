import { type Day, isInScope, type Scope, type Span, type Transaction } from '@consolidation/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useWording } from '../../../contexts/WordingProvider';
import { useStatement } from '../../../hooks/usePortfolio';
import { ActionButton } from '../../common/ActionButton';
import { AfterFirstPaint } from '../../common/AfterFirstPaint';
import { Row } from '../../common/layout';
import type { PlotLine } from '../plot/plotData';
import { PlotTableSheet } from '../plot/PlotTableSheet';
import { useScrub } from '../plot/scrub';
import { NotEnoughHistory, TimePlot } from '../plot/TimePlot';
import { Legend } from './Legend';
import { type ChartView, type Performance, plotOf } from './performance';
import { MethodSheet } from './MethodSheet';
import { Readout } from './Readout';
import { lineFigure, lineName, remarksByDay, spanTitle, verdict } from './sentences';

function useTradesByDate(scope: Scope) {
  const statement = useStatement(false).data;
  return useMemo(() => {
    if (!statement) return null;
    const byDate = new Map<string, Transaction[]>();
    for (const trade of statement) {
      if (isInScope(trade, scope) && !byDate.get(trade.date)?.push(trade)) byDate.set(trade.date, [trade]);
    }
    return byDate;
  }, [statement, scope]);
}

export const hasEnoughHistory = ({ history, span }: Performance) =>
  history.values.length >= 2 && span.to > span.from;

interface PerformancePlotProps {
  performance: Performance;
  view: ChartView;
  scope: Scope;
  isCustom: boolean;
  onSelect?(stretch: Span): void;
  /** What goes between the plot and its legend, and under the legend. */
  controls: ReactNode;
  notes: ReactNode;
}

/** The figures, lines and legend of a loaded performance, all following one crosshair. */
export function PerformancePlot({
  performance,
  view,
  scope,
  isCustom,
  onSelect,
  controls,
  notes,
}: PerformancePlotProps) {
  const wording = useWording();
  const { t, write } = wording;
  const [sheet, setSheet] = useState<'table' | 'method' | null>(null);
  const scrub = useScrub(performance.span);
  const trades = useTradesByDate(scope);
  const data = useMemo(() => plotOf(performance, view), [performance, view]);
  const drawn = hasEnoughHistory(performance);

  const names = new Map(data.lines.map((line) => [line, lineName(line, performance, view, wording)]));
  const nameOf = (line: PlotLine) => names.get(line) ?? line.key;
  const textOf = (line: PlotLine, day: Day) => lineFigure(line, data, day, wording);
  const remarksOn = remarksByDay(performance, trades, wording);
  const figuresOn = (day: Day) => data.lines.map((line) => `${nameOf(line)} ${textOf(line, day)}`);
  const summary = [
    t(`chart.summary.${view}`, { span: spanTitle(performance, isCustom, wording) }),
    ...figuresOn(data.span.to),
    ...performance.comparisons.map((comparison) => verdict(performance, comparison, view, wording)),
  ].join('. ');

  return (
    <>
      <Readout performance={performance} view={view} isCustom={isCustom} scrub={scrub} />
      {drawn ? (
        <TimePlot
          data={data}
          scrub={scrub}
          summary={summary}
          describe={(day) =>
            [write.longDate(day), ...figuresOn(day), remarksOn(day)].filter(Boolean).join(', ')
          }
          remarksOn={remarksOn}
          onSelect={onSelect}
        />
      ) : (
        <NotEnoughHistory />
      )}
      {controls}
      {drawn && <Legend data={data} scrub={scrub} nameOf={nameOf} textOf={textOf} />}
      <AfterFirstPaint>{notes}</AfterFirstPaint>
      <Row $spread $wrap>
        <ActionButton
          emphasis="plain"
          glyph="help-circle-outline"
          label={t('method.link')}
          onPress={() => setSheet('method')}
        />
        {drawn && (
          <ActionButton
            emphasis="plain"
            glyph="grid-outline"
            label={t('chart.openTable')}
            onPress={() => setSheet('table')}
          />
        )}
      </Row>
      {sheet === 'method' && <MethodSheet onClose={() => setSheet(null)} />}
      {sheet === 'table' && (
        <PlotTableSheet data={data} nameOf={nameOf} textOf={textOf} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
