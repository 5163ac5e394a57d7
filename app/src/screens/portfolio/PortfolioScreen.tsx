import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import styled from 'styled-components/native';
import { PerformanceChart } from '../../components/charts/performance/PerformanceChart';
import { GlyphButton } from '../../components/common/ActionButton';
import { AfterFirstPaint } from '../../components/common/AfterFirstPaint';
import { BlankSlate, Unloaded } from '../../components/common/BlankSlate';
import { Column, Panel, Row } from '../../components/common/layout';
import { Page } from '../../components/common/Page';
import { PullToRefresh } from '../../components/common/PullToRefresh';
import { FirstSteps } from '../../components/holdings/WhenInvested';
import { GAP } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { usePositions, useRefresh } from '../../hooks/usePortfolio';
import { usePreference } from '../../hooks/usePreference';
import { useOffline } from '../../hooks/useReachability';
import { Tiles } from './Tiles';
import { Totals } from './Totals';

const OVERLAP = 48;

const Band = styled.View`
  height: ${OVERLAP}px;
  margin-bottom: ${-OVERLAP}px;
  background-color: ${({ theme }) => theme.band};
`;

function HomeChart() {
  const [range, setRange] = usePreference('range');
  return <PerformanceChart range={range} onRange={setRange} />;
}

function Overview() {
  const { t } = useWording();
  const positions = usePositions();
  if (!positions.data && positions.error) {
    return (
      <Panel raised>
        <Unloaded query={positions} />
      </Panel>
    );
  }
  const empty = positions.data?.length === 0;
  return (
    <>
      {empty ? (
        <Panel raised>
          <BlankSlate glyph="wallet" title={t('home.emptyTitle')} text={t('home.emptyText')}>
            <FirstSteps />
          </BlankSlate>
        </Panel>
      ) : (
        <>
          <Totals positions={positions.data} />
          <HomeChart />
        </>
      )}
      {positions.data && (
        <AfterFirstPaint>
          <Tiles empty={empty} />
        </AfterFirstPaint>
      )}
    </>
  );
}

export function PortfolioScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const offline = useOffline();
  const refreshAll = useRefresh();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = () => {
    setRefreshing(true);
    void refreshAll().finally(() => setRefreshing(false));
  };
  const actions = (
    <Row $gap="none" style={{ marginRight: -GAP.sm }}>
      <GlyphButton
        glyph="refresh"
        ink="onBand"
        label={t('action.refresh')}
        disabled={refreshing}
        onPress={refresh}
      />
      <GlyphButton
        glyph="add-circle-outline"
        ink="onBand"
        label={t('action.addHolding')}
        disabled={offline}
        onPress={() => navigation.navigate('HoldingForm')}
      />
    </Row>
  );
  return (
    <Page isTab banded title={t('home.title')} action={actions}>
      <PullToRefresh refreshing={refreshing} onRefresh={refresh}>
        <Band />
        <Column style={{ paddingBottom: GAP.lg }}>
          <Overview />
        </Column>
      </PullToRefresh>
    </Page>
  );
}
