import type { Position } from '@consolidation/core';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTheme } from 'styled-components/native';
import { Tag } from '../../components/common/Callout';
import { Change } from '../../components/common/Change';
import { Glyph } from '../../components/common/Glyph';
import { Row, Stack } from '../../components/common/layout';
import { ItemRow } from '../../components/common/rows';
import { Tappable } from '../../components/common/Tappable';
import { Caption, Words } from '../../components/common/Words';
import { shortName } from '../../components/holdings/PriceSheet';
import { CLASS_STYLE } from '../../constants/assetClasses';
import { useWording } from '../../contexts/WordingProvider';
import { useOffline } from '../../hooks/useReachability';

export function PriceStatus({ position: { needsPrice, stale, priceAt, closed } }: { position: Position }) {
  const { t, write } = useWording();
  if (closed) return <Tag text={t('positions.closed')} />;
  if (needsPrice) return <Tag tint="warning" glyph="alert-circle" text={t('positions.needsPrice')} />;
  return stale && priceAt ? (
    <Tag glyph="time-outline" text={t('positions.staleSince', { date: write.date(priceAt) })} />
  ) : null;
}

export const PositionRow = memo(function PositionRow({
  position,
  onUpdate,
}: {
  position: Position;
  onUpdate(position: Position): void;
}) {
  const { t, write } = useWording();
  const { series } = useTheme();
  const navigation = useNavigation();
  const offline = useOffline();
  const { glyph, color } = CLASS_STYLE[position.assetClass];
  const open = () => navigation.navigate('Asset', { id: position.id });
  const updatable = !position.connectionId && !position.closed && !offline;
  const facts = [
    position.keptIn === 'units' &&
      `${write.quantity(position.quantity)} × ${write.roundedPrice(position.priceCents)}`,
    t('positions.cost', { cost: write.reais(position.costCents) }),
  ].filter(Boolean);

  const price = (
    <Row $spread>
      <Stack $gap="xs" style={{ flexShrink: 1 }}>
        <Caption figures>{facts.join(' · ')}</Caption>
        <PriceStatus position={position} />
      </Stack>
      {updatable && <Glyph name="create-outline" size={18} ink="brand" />}
    </Row>
  );
  return (
    <>
      <ItemRow
        glyph={glyph}
        color={series[color]}
        title={shortName(position)}
        detail={`${write.percent(position.share, position.share === 1 ? 0 : 1)} · ${position.institution}`}
        onPress={open}
        figures={
          <>
            <Words figures weight="bold">
              {write.reais(position.valueCents)}
            </Words>
            <Change size="caption" cents={position.gainCents} />
          </>
        }
      />
      <Tappable
        label={
          updatable ? `${t('holding.update', { name: shortName(position) })}. ${facts.join(', ')}` : null
        }
        onPress={updatable ? () => onUpdate(position) : open}
        style={{ marginTop: -14, marginLeft: 48, paddingVertical: 6 }}
      >
        {price}
      </Tappable>
    </>
  );
});
