import { type History, monthEnd, type Period, periodsOf, snapshotsOf, toDay } from '@consolidation/core';
import { useMemo, useState } from 'react';
import { Unloaded } from '../../components/common/BlankSlate';
import { Tag } from '../../components/common/Callout';
import { Change } from '../../components/common/Change';
import { FigureTable, TableHead, TableRow } from '../../components/common/FigureTable';
import { Glyph } from '../../components/common/Glyph';
import { Cells, Row, Stack } from '../../components/common/layout';
import { LongList, Page } from '../../components/common/Page';
import { Stat } from '../../components/common/rows';
import { Segments } from '../../components/common/Segments';
import { Sheet } from '../../components/common/Sheet';
import { Tappable } from '../../components/common/Tappable';
import { Caption, Words } from '../../components/common/Words';
import { WhenInvested } from '../../components/holdings/WhenInvested';
import { useWording } from '../../contexts/WordingProvider';
import { useHistory } from '../../hooks/usePortfolio';

const isMonth = ({ period }: Period) => period.includes('-');

function DaysSheet({ history, month, onClose }: { history: History; month: string; onClose(): void }) {
  const { t, write } = useWording();
  const from = toDay(`${month}-01`);
  const columns = [t('column.value'), t('periods.netFlows'), t('column.return')];
  return (
    <Sheet title={write.month(from)} onClose={onClose}>
      <FigureTable label={write.month(from)} columns={columns.length} cellWidth={88}>
        <TableHead title={t('column.date')} columns={columns} />
        {snapshotsOf(history, { from, to: monthEnd(from) }).map(
          ({ date, valueCents, netFlowCents, dailyReturn, estimated }) => (
            <TableRow
              key={date}
              title={write.dayAndMonth(toDay(date))}
              columns={columns}
              cells={[
                write.decimal(valueCents / 100, 2),
                write.decimal(netFlowCents / 100, 2),
                {
                  text: write.signedPercent(dailyReturn),
                  shown: <Change bare size="caption" rate={dailyReturn} estimated={estimated} />,
                },
              ]}
            />
          ),
        )}
      </FigureTable>
    </Sheet>
  );
}

function PeriodFigures({ period }: { period: Period }) {
  const { t, write } = useWording();
  const name = isMonth(period) ? write.month(`${period.period}-01`) : period.period;
  return (
    <Stack style={{ paddingVertical: 12 }}>
      <Row $spread $wrap>
        <Row $wrap style={{ flexShrink: 1 }}>
          <Words weight="bold">{period.partial ? t('periods.toDate', { name }) : name}</Words>
          {period.partial && <Tag tint="warning" text={t('periods.partial')} />}
        </Row>
        <Row $gap="xs">
          <Change weight="bold" rate={period.return} estimated={period.estimated} />
          {isMonth(period) && <Glyph name="chevron-forward" size={16} />}
        </Row>
      </Row>
      <Cells style={{ rowGap: 4 }}>
        <Stat label={t('periods.start')}>{write.reais(period.startValueCents)}</Stat>
        <Stat label={t('periods.netFlows')}>{write.signedReais(period.netFlowCents)}</Stat>
        <Stat label={t('periods.end')}>{write.reais(period.endValueCents)}</Stat>
        <Stat label={t('column.gain')}>
          <Change cents={period.gainCents} estimated={period.estimated} />
        </Stat>
      </Cells>
    </Stack>
  );
}

/** Worked out from the history that Home already has, so it opens at once and offline too. */
function PeriodList({ history }: { history: History }) {
  const { t } = useWording();
  const [length, setLength] = useState<'months' | 'years'>('months');
  const [openMonth, setOpenMonth] = useState<string | null>(null);
  const periods = useMemo(() => periodsOf(history), [history]);
  const choices = (['months', 'years'] as const).map((value) => ({ value, label: t(`periods.${value}`) }));
  return (
    <>
      <LongList
        items={periods.filter((period) => isMonth(period) === (length === 'months'))}
        keyExtractor={({ period }) => period}
        header={
          <Segments label={t('screen.periods')} choices={choices} value={length} onChange={setLength} />
        }
        footer={periods.some(({ estimated }) => estimated) && <Caption>{t('figures.estimated')}</Caption>}
        row={(period) =>
          isMonth(period) ? (
            <Tappable label={null} onPress={() => setOpenMonth(period.period)}>
              <PeriodFigures period={period} />
            </Tappable>
          ) : (
            <PeriodFigures period={period} />
          )
        }
      />
      {openMonth && <DaysSheet history={history} month={openMonth} onClose={() => setOpenMonth(null)} />}
    </>
  );
}

export function PeriodsScreen() {
  const { t } = useWording();
  const history = useHistory();
  return (
    <Page title={t('screen.periods')}>
      <WhenInvested>
        {() => (history.data ? <PeriodList history={history.data} /> : <Unloaded query={history} />)}
      </WhenInvested>
    </Page>
  );
}
