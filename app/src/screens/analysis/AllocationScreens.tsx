import type { AllocationRow, PortfolioSummary, Scope } from '@consolidation/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTheme } from 'styled-components/native';
import { Donut } from '../../components/charts/Donut';
import { Unloaded } from '../../components/common/BlankSlate';
import { Change } from '../../components/common/Change';
import type { GlyphName } from '../../components/common/Glyph';
import { Panel } from '../../components/common/layout';
import { LongList, Page } from '../../components/common/Page';
import { ItemRow } from '../../components/common/rows';
import { RangePicker } from '../../components/common/Segments';
import { Caption, Words } from '../../components/common/Words';
import { WhenInvested } from '../../components/holdings/WhenInvested';
import { CLASS_STYLE } from '../../constants/assetClasses';
import { useWording } from '../../contexts/WordingProvider';
import { useSummary } from '../../hooks/usePortfolio';
import { useOwnRange } from '../../hooks/usePreference';

interface Part extends AllocationRow {
  key: string;
  name: string;
  glyph: GlyphName;
  color: string;
  scope: Scope;
}

type PartsOf = (summary: PortfolioSummary) => Part[];

function Allocation({ partsOf }: { partsOf: PartsOf }) {
  const { t, write } = useWording();
  const navigation = useNavigation();
  const [range, setRange] = useOwnRange();
  const query = useSummary(range);
  const summary = query.data;
  const parts = summary
    ? partsOf(summary).filter(({ valueCents, gainCents }) => valueCents > 0 || gainCents !== 0)
    : [];
  const shares = parts.map(({ name, share }) => `${name} ${write.percent(share, 1)}`);
  return (
    <LongList
      items={parts}
      keyExtractor={({ key }) => key}
      header={
        <>
          <RangePicker value={range} onChange={setRange} />
          {summary ? (
            <>
              <Panel>
                <Donut
                  parts={parts}
                  caption={t('home.total')}
                  figure={write.reais(summary.valueCents)}
                  summary={shares.join(', ') || t('home.total')}
                />
                {summary.valueCents > 0 && (
                  <Words align="center">
                    {t('allocation.largest', {
                      name: parts[0].name,
                      share: write.percent(parts[0].share, 1),
                    })}
                  </Words>
                )}
              </Panel>
              <Caption>
                {t('allocation.columns', { from: write.date(summary.from), to: write.date(summary.to) })}
              </Caption>
            </>
          ) : (
            <Unloaded query={query} />
          )}
        </>
      }
      row={(part) => (
        <ItemRow
          glyph={part.glyph}
          color={part.color}
          title={part.name}
          detail={t('positions.share', { share: write.percent(part.share, 1) })}
          figures={
            <>
              <Words figures weight="bold">
                {write.reais(part.valueCents)}
              </Words>
              <Change size="caption" rate={part.return} estimated={part.estimated} />
            </>
          }
          onPress={() =>
            navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Positions', params: part.scope }))
          }
        />
      )}
    />
  );
}

function AllocationPage({ title, partsOf }: { title: string; partsOf: PartsOf }) {
  return (
    <Page title={title}>
      <WhenInvested>{() => <Allocation partsOf={partsOf} />}</WhenInvested>
    </Page>
  );
}

export function StrategiesScreen() {
  const { t } = useWording();
  const { series } = useTheme();
  const partsOf: PartsOf = ({ byClass }) =>
    byClass.map(({ assetClass, ...row }) => {
      const { glyph, color } = CLASS_STYLE[assetClass];
      return {
        ...row,
        key: assetClass,
        name: t(`assetClass.${assetClass}`),
        glyph,
        color: series[color],
        scope: { assetClass },
      };
    });
  return <AllocationPage title={t('screen.strategies')} partsOf={partsOf} />;
}

export function InstitutionsScreen() {
  const { t } = useWording();
  const { series } = useTheme();
  const partsOf: PartsOf = ({ byInstitution }) =>
    byInstitution.map((row, index) => ({
      ...row,
      glyph: 'business',
      color: series[index % series.length],
      scope: { institution: row.key },
    }));
  return <AllocationPage title={t('screen.institutions')} partsOf={partsOf} />;
}
