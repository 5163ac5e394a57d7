import type { Position } from '@consolidation/core';
import { Change } from '../../components/common/Change';
import { Panel, Row, Rule, Stack } from '../../components/common/layout';
import { MainFigure } from '../../components/common/MainFigure';
import { Stat } from '../../components/common/rows';
import { Caption, Words } from '../../components/common/Words';
import { GAP } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { useSummary } from '../../hooks/usePortfolio';
import { gainRate, totalsOf } from '../../utils/positionFigures';

/** Without positions yet, it keeps its size and shows blanks. */
export function Totals({ positions }: { positions: Position[] | undefined }) {
  const { t, write } = useWording();
  const summary = useSummary('ALL').data;
  const totals = positions && totalsOf(positions);
  const lastSync = summary?.lastSyncAt
    ? t('home.lastSync', { time: write.moment(summary.lastSyncAt) })
    : t('home.neverSynced');
  return (
    <Panel raised $gap="sm">
      <Stack $gap="none">
        <Words ink="soft">{t('home.total')}</Words>
        <MainFigure testID="total-value" text={totals ? write.reais(totals.valueCents) : '—'} />
        <Caption>{summary ? lastSync : '\u00a0'}</Caption>
      </Stack>
      <Rule />
      <Row $spread $wrap $top $gap="md" style={{ rowGap: GAP.xs }}>
        <Stat snug label={t('column.cost')}>
          {totals ? write.reais(totals.costCents) : '—'}
        </Stat>
        <Stat snug label={t('home.gainOverCost')}>
          {totals ? <Change cents={totals.gainCents} rate={gainRate(totals)} /> : '—'}
        </Stat>
      </Row>
    </Panel>
  );
}
