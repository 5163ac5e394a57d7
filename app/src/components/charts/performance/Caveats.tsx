import { type Position, type Span, toDay } from '@consolidation/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWording } from '../../../contexts/WordingProvider';
import { useOffline } from '../../../hooks/useReachability';
import { ActionButton } from '../../common/ActionButton';
import { Callout } from '../../common/Callout';
import { Fill, Row } from '../../common/layout';
import { Caption } from '../../common/Words';
import { PriceSheet, shortName } from '../../holdings/PriceSheet';
import { SplitPrompt } from '../../holdings/SplitPrompt';
import { LineSample } from '../plot/markers';
import type { Comparison, Performance } from './performance';

const NAMED_AT_FIRST = 3;

/** Names the holdings, largest first. A tap asks for the price or, for a synced one, leads to its connection. */
function PricesWanted({ text, positions }: { text: string; positions: Position[] }) {
  const { t, write } = useWording();
  const navigation = useNavigation();
  const offline = useOffline();
  const [showingAll, setShowingAll] = useState(false);
  const [updating, setUpdating] = useState<Position | null>(null);
  if (positions.length === 0) return null;
  const sorted = [...positions].sort((a, b) => b.valueCents - a.valueCents);
  const named = showingAll ? sorted : sorted.slice(0, NAMED_AT_FIRST);
  return (
    <>
      <Callout tint="warning" glyph="time" text={text}>
        {named.map((position) => (
          <ActionButton
            key={position.id}
            emphasis="plain"
            glyph={position.connectionId ? 'link' : 'create-outline'}
            label={shortName(position) + (position.priceAt ? ` · ${write.date(position.priceAt)}` : '')}
            disabled={offline}
            onPress={() =>
              position.connectionId
                ? navigation.navigate('Tabs', { screen: 'Connections' }, { pop: true })
                : setUpdating(position)
            }
          />
        ))}
        {named.length < sorted.length && (
          <ActionButton
            emphasis="plain"
            label={t('andMore', { number: sorted.length - named.length })}
            onPress={() => setShowingAll(true)}
          />
        )}
      </Callout>
      {updating && <PriceSheet position={updating} onClose={() => setUpdating(null)} />}
    </>
  );
}

interface CaveatsProps {
  performance: Performance;
  positions: Position[];
  onSpan(span: Span): void;
}

function SeriesCaveats({
  comparison,
  span,
  onSpan,
}: { comparison: Comparison; span: Span } & Pick<CaveatsProps, 'onSpan'>) {
  const { t, write } = useWording();
  const { code, firstDate, lastDate } = comparison.benchmark;
  const first = { code, date: write.date(firstDate) };
  return (
    <>
      {!comparison.covers && (
        <Callout text={t('caveat.startsLate', first)}>
          {toDay(firstDate) < span.to && (
            <ActionButton
              emphasis="plain"
              label={t('caveat.compareFrom', first)}
              onPress={() => onSpan({ from: toDay(firstDate), to: span.to })}
            />
          )}
        </Callout>
      )}
      {comparison.dataUntil < span.to && (
        <Callout text={t('caveat.endsEarly', { code, date: write.date(lastDate) })} />
      )}
    </>
  );
}

/** All that makes the lines less than certain, each with the way to mend it. */
export function Caveats({
  performance: { span, estimated, pricedUntil, comparisons },
  positions,
  onSpan,
}: CaveatsProps) {
  const { t, write } = useWording();
  const oldPrices =
    pricedUntil < span.to ? t('caveat.pricesEnd', { date: write.date(pricedUntil) }) : t('caveat.oldPrices');
  return (
    <>
      {estimated.includes(1) && (
        <Row $top>
          <LineSample slot={0} dashed />
          <Fill>
            <Caption>{t('caveat.estimated')}</Caption>
          </Fill>
        </Row>
      )}
      {positions
        .filter(({ suspectedSplit }) => suspectedSplit)
        .slice(0, NAMED_AT_FIRST)
        .map((position) => (
          <SplitPrompt key={position.id} position={position} />
        ))}
      <PricesWanted
        text={t('caveat.missingPrices')}
        positions={positions.filter(({ needsPrice }) => needsPrice)}
      />
      <PricesWanted
        text={oldPrices}
        positions={positions.filter(({ stale, priceAt }) => stale && priceAt && toDay(priceAt) < span.to)}
      />
      {comparisons.map((comparison) => (
        <SeriesCaveats key={comparison.benchmark.id} comparison={comparison} span={span} onSpan={onSpan} />
      ))}
    </>
  );
}
