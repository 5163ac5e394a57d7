import { useWording } from '../../../contexts/WordingProvider';
import { marked, shownSign } from '../../../utils/notation';
import { Change, Signed } from '../../common/Change';
import { FigureTable, TableHead, TableRow } from '../../common/FigureTable';
import { Panel } from '../../common/layout';
import { Caption, Heading } from '../../common/Words';
import { LineSample } from '../plot/markers';
import { type Comparison, gapOn, type Performance } from './performance';
import { NO_FIGURE, verdict } from './sentences';

export function Differences({ performance }: { performance: Performance }) {
  const wording = useWording();
  const { t, write } = wording;
  const { span, outcome, comparisons } = performance;
  const columns = [t('column.return'), t('differences.points'), t('differences.ratio')];
  const rateCell = (rate: number, estimated = false) => ({
    text: write.signedPercent(rate),
    shown: <Change bare size="caption" rate={rate} estimated={estimated} />,
  });

  function cellsOf(comparison: Comparison) {
    const gap = gapOn(performance, comparison, span.to);
    if (!gap) return columns.map(() => NO_FIGURE);
    const text = marked(
      t('differences.inPoints', { points: write.signedPoints(gap.points) }),
      outcome.estimated,
    );
    const shown = (
      <Signed bare size="caption" weight="bold" sign={shownSign(gap.points)}>
        {text}
      </Signed>
    );
    return [
      rateCell(comparison.curve.cumulative[span.to - span.from]),
      { text, shown },
      gap.ratio === null ? NO_FIGURE : write.percent(gap.ratio, 0),
    ];
  }

  return (
    <Panel $gap="sm">
      <Heading>{t('differences.title')}</Heading>
      <FigureTable label={t('differences.title')} columns={columns.length} cellWidth={63}>
        <TableHead title={t('figures.line')} columns={columns} />
        <TableRow
          title={t('chart.portfolio')}
          lead={<LineSample slot={0} />}
          columns={columns}
          cells={[rateCell(outcome.return, outcome.estimated), NO_FIGURE, NO_FIGURE]}
        />
        {comparisons.map((comparison) => (
          <TableRow
            key={comparison.benchmark.id}
            title={comparison.benchmark.code}
            lead={<LineSample slot={comparison.benchmark.slot} />}
            columns={columns}
            cells={cellsOf(comparison)}
          />
        ))}
      </FigureTable>
      {comparisons
        .filter(({ covers, comparedUntil }) => covers && comparedUntil < span.to)
        .map((comparison) => (
          <Caption key={comparison.benchmark.id}>
            {verdict(performance, comparison, 'return', wording)}
          </Caption>
        ))}
    </Panel>
  );
}
