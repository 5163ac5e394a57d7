import type { Position } from '@consolidation/core';
import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';
import { PlotStandIn } from '../../components/charts/plot/TimePlot';
import { PriceChart } from '../../components/charts/PriceChart';
import { BlankSlate, Unloaded } from '../../components/common/BlankSlate';
import { Callout } from '../../components/common/Callout';
import { Change } from '../../components/common/Change';
import { GlyphCircle } from '../../components/common/Glyph';
import { Fill, Panel, Row, Rule, Stack } from '../../components/common/layout';
import { MainFigure } from '../../components/common/MainFigure';
import { LongList, Page } from '../../components/common/Page';
import { FactRow } from '../../components/common/rows';
import { Caption, Heading, Words } from '../../components/common/Words';
import { shortName } from '../../components/holdings/PriceSheet';
import { SplitPrompt } from '../../components/holdings/SplitPrompt';
import { TradeRow } from '../../components/holdings/TradeRow';
import { CLASS_STYLE } from '../../constants/assetClasses';
import { useWording } from '../../contexts/WordingProvider';
import { usePositions, usePriceHistory, useStatement } from '../../hooks/usePortfolio';
import type { ScreenProps } from '../../navigation/routeParams';
import { gainRate } from '../../utils/positionFigures';
import { AssetActions } from './AssetActions';
import { PriceStatus } from './PositionRow';

function Headline({ position }: { position: Position }) {
  const { t, write } = useWording();
  const { glyph, color } = CLASS_STYLE[position.assetClass];
  return (
    <Panel raised $gap="sm">
      <Row>
        <GlyphCircle name={glyph} size={48} color={useTheme().series[color]} />
        <Fill>
          <Words size="body" weight="bold">
            {position.name}
          </Words>
          <Caption>{`${t(`assetClass.${position.assetClass}`)} · ${position.institution}`}</Caption>
        </Fill>
      </Row>
      <Stack $gap="xs">
        <MainFigure text={write.reais(position.valueCents)} />
        <Change cents={position.gainCents} rate={gainRate(position)} />
        <PriceStatus position={position} />
      </Stack>
      <Rule />
      {position.keptIn === 'units' && (
        <>
          <FactRow label={t('column.quantity')}>{write.quantity(position.quantity)}</FactRow>
          <FactRow label={t('column.price')}>{write.price(position.priceCents)}</FactRow>
          <FactRow label={t('form.averageCost')}>{write.roundedPrice(position.avgCostCents)}</FactRow>
        </>
      )}
      <FactRow label={t('column.cost')}>{write.reais(position.costCents)}</FactRow>
      <FactRow label={t('holding.share')}>{write.percent(position.share)}</FactRow>
      <FactRow label={t('form.startDate')}>{write.date(position.startDate)}</FactRow>
    </Panel>
  );
}

function Prices({ position }: { position: Position }) {
  const { t } = useWording();
  const prices = usePriceHistory(position.id);
  const title = t(position.keptIn === 'units' ? 'holding.priceChart' : 'holding.balanceChart');
  return (
    <Panel $gap="sm">
      <Heading>{title}</Heading>
      {prices.data ? (
        <PriceChart history={prices.data} title={title} />
      ) : (
        <PlotStandIn>
          <Unloaded query={prices} />
        </PlotStandIn>
      )}
    </Panel>
  );
}

function Asset({ position }: { position: Position }) {
  const { t } = useWording();
  const statement = useStatement();
  const trades = useMemo(
    () => statement.data?.filter(({ holdingId }) => holdingId === position.id) ?? [],
    [statement.data, position.id],
  );
  return (
    <LongList
      items={trades}
      keyExtractor={({ id }) => id}
      row={(trade) => <TradeRow trade={trade} />}
      header={
        <>
          <Headline position={position} />
          {position.connectionId && <Callout glyph="link" text={t('holding.synced')} />}
          <SplitPrompt position={position} />
          <Prices position={position} />
          <Heading>{t('holding.transactions')}</Heading>
        </>
      }
      footer={!statement.data && <Unloaded query={statement} />}
    />
  );
}

export function AssetScreen({ route }: ScreenProps<'Asset'>) {
  const { t } = useWording();
  const positions = usePositions();
  const position = positions.data?.find(({ id }) => id === route.params.id);
  if (!position) {
    return (
      <Page title={t('screen.positions')}>
        {positions.data ? (
          <BlankSlate glyph="search" title={t('problem.not_found')} />
        ) : (
          <Unloaded query={positions} />
        )}
      </Page>
    );
  }
  return (
    <Page title={shortName(position)} footer={!position.connectionId && <AssetActions position={position} />}>
      <Asset position={position} />
    </Page>
  );
}
