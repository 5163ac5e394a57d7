import { lastDayOf, namedSpan, pricedUntil, type RangeName, type Span } from '@consolidation/core';
import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useWording } from '../../../contexts/WordingProvider';
import { useOverlays } from '../../../hooks/useOverlays';
import { useHistory, usePositions, useRefresh } from '../../../hooks/usePortfolio';
import { usePreference } from '../../../hooks/usePreference';
import { ActionButton } from '../../common/ActionButton';
import { AfterFirstPaint } from '../../common/AfterFirstPaint';
import { Unloaded } from '../../common/BlankSlate';
import { Callout } from '../../common/Callout';
import { ListChip } from '../../common/ChoiceSheet';
import { Panel, Row } from '../../common/layout';
import { Segments } from '../../common/Segments';
import { PlotStandIn } from '../plot/TimePlot';
import { Caveats } from './Caveats';
import { Differences } from './Differences';
import { OverlayChips } from './OverlayChips';
import { type ChartView, performanceOf } from './performance';
import { hasEnoughHistory, PerformancePlot } from './PerformancePlot';
import { RangeFigures } from './RangeFigures';
import { BlankReadout } from './Readout';
import { SpanControls } from './SpanControls';
import { useChartScope } from './useChartScope';

const VIEWS: ChartView[] = ['return', 'value'];
/** The room of a two-line legend and the row of links, kept while they load. */
const LEGEND_PLACE = { height: 94 };

interface PerformanceChartProps {
  /** Several benchmarks at once, with the table of differences. Otherwise one. */
  comparing?: boolean;
  range: RangeName;
  onRange(range: RangeName): void;
}

/** "How did I do, and would I have done better in the CDI?" */
export function PerformanceChart({ comparing = false, range, onRange }: PerformanceChartProps) {
  const { t } = useWording();
  const { textScale } = useTheme();
  const refresh = useRefresh();
  const [view, setView] = useState<ChartView>('return');
  const [custom, setCustom] = useState<Span | null>(null);
  const [selecting, setSelecting] = useState(false);
  const [codes, setCodes] = usePreference(comparing ? 'comparedOverlay' : 'homeOverlay');
  const { benchmarks, overlays, failed } = useOverlays(codes);
  const { scope, positions, picker } = useChartScope(usePositions().data);
  const historyQuery = useHistory(scope);
  const history = historyQuery.data;

  const performance = useMemo(
    () =>
      history
        ? performanceOf(
            history,
            custom ?? namedSpan(range, lastDayOf(history)),
            overlays,
            pricedUntil(positions),
          )
        : null,
    [history, custom, range, overlays, positions],
  );
  const showSpan = useCallback((span: Span) => {
    setSelecting(false);
    setCustom(span);
  }, []);

  const chips = (
    <OverlayChips benchmarks={benchmarks} chosen={codes} several={comparing} onChange={setCodes} />
  );
  const controls = (
    <View>
      <SpanControls
        range={custom ? null : range}
        performance={performance}
        selecting={selecting}
        onSelecting={setSelecting}
        onSpan={showSpan}
        onRange={(name) => {
          setCustom(null);
          onRange(name);
        }}
      />
      {!comparing && chips}
    </View>
  );

  return (
    <>
      {comparing && chips}
      <Panel $gap="sm" testID="performance-chart" style={{ paddingVertical: 8 }}>
        <Row $spread $wrap>
          <ListChip {...picker} />
          <View style={{ flexGrow: 1, maxWidth: 148 * textScale }}>
            <Segments
              label={t('chart.view')}
              value={view}
              onChange={setView}
              choices={VIEWS.map((value) => ({ value, label: t(`column.${value}`) }))}
            />
          </View>
        </Row>
        {performance ? (
          <PerformancePlot
            performance={performance}
            view={view}
            scope={scope}
            isCustom={custom !== null}
            onSelect={selecting ? showSpan : undefined}
            controls={controls}
            notes={
              <>
                {failed && (
                  <Callout tint="loss" glyph="alert-circle" text={t('chart.benchmarkFailed')}>
                    <ActionButton emphasis="plain" label={t('action.retry')} onPress={refresh} />
                  </Callout>
                )}
                <Caveats performance={performance} positions={positions} onSpan={showSpan} />
              </>
            }
          />
        ) : (
          <>
            <BlankReadout />
            <PlotStandIn>
              <Unloaded query={historyQuery} />
            </PlotStandIn>
            {controls}
            <View style={LEGEND_PLACE} />
          </>
        )}
      </Panel>
      {performance && hasEnoughHistory(performance) && (
        <AfterFirstPaint>
          {comparing && overlays.length > 0 && <Differences performance={performance} />}
          <RangeFigures performance={performance} />
        </AfterFirstPaint>
      )}
    </>
  );
}
