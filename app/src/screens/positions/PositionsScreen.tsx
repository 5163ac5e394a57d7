import { type AssetClass, isInScope, nameKey, type Position } from '@consolidation/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { GlyphButton } from '../../components/common/ActionButton';
import { BlankSlate } from '../../components/common/BlankSlate';
import { ChipStrip, ChoiceChip } from '../../components/common/ChoiceChip';
import { ListChip } from '../../components/common/ChoiceSheet';
import { LongList, Page } from '../../components/common/Page';
import { FactRow } from '../../components/common/rows';
import { PriceSheet, shortName } from '../../components/holdings/PriceSheet';
import { classChoices, institutionChoices } from '../../components/holdings/scopeChoices';
import { SplitSheet } from '../../components/holdings/SplitPrompt';
import { WhenInvested } from '../../components/holdings/WhenInvested';
import { useWording } from '../../contexts/WordingProvider';
import { useOffline } from '../../hooks/useReachability';
import type { TabParams } from '../../navigation/routeParams';
import { gainRate, totalsOf } from '../../utils/positionFigures';
import { PositionRow } from './PositionRow';

type Props = BottomTabScreenProps<TabParams, 'Positions'>;

const ANY = '';
const ORDERS = {
  value: (a, b) => b.valueCents - a.valueCents,
  gain: (a, b) => b.gainCents - a.gainCents,
  gainRate: (a, b) => (gainRate(b) ?? 0) - (gainRate(a) ?? 0),
  name: (a, b) => (nameKey(shortName(a)) < nameKey(shortName(b)) ? -1 : 1),
} satisfies Record<string, (a: Position, b: Position) => number>;
type Order = keyof typeof ORDERS;

function PositionList({ positions, route: { params = {} }, navigation }: Props & { positions: Position[] }) {
  const { t, write } = useWording();
  const [order, setOrder] = useState<Order>('value');
  const [withClosed, setWithClosed] = useState(false);
  const [updating, setUpdating] = useState<Position | null>(null);

  const classes = classChoices(positions, t);
  const institutions = institutionChoices(positions);
  // A filter whose last holding is gone would hide everything behind a chip that looks idle.
  const scope = {
    assetClass: classes.find(({ value }) => value === params.assetClass)?.value,
    institution: institutions.find(({ value }) => value === params.institution)?.value,
  };
  const shown = positions
    .filter((position) => isInScope(position, scope) && (withClosed || !position.closed))
    .sort(ORDERS[order]);
  const asked = positions.find(({ id }) => id === params.askSplit);

  const header = (
    <>
      <ChipStrip>
        <ListChip<AssetClass | typeof ANY>
          label={t('form.assetClass')}
          idleText={t('positions.class')}
          choices={[{ value: ANY, label: t('positions.allClasses') }, ...classes]}
          value={scope.assetClass ?? ANY}
          onChange={(value) => navigation.setParams({ assetClass: value || undefined })}
        />
        <ListChip
          label={t('column.institution')}
          idleText={t('column.institution')}
          choices={[{ value: ANY, label: t('positions.allInstitutions') }, ...institutions]}
          value={scope.institution ?? ANY}
          onChange={(value) => navigation.setParams({ institution: value || undefined })}
        />
        <ListChip
          label={t('positions.sortBy')}
          idleText={t('positions.sort')}
          choices={(Object.keys(ORDERS) as Order[]).map((value) => ({
            value,
            label: t(`positions.order.${value}`),
          }))}
          value={order}
          onChange={setOrder}
        />
        {positions.some(({ closed }) => closed) && (
          <ChoiceChip
            role="checkbox"
            label={t('positions.showClosed')}
            chosen={withClosed}
            onPress={() => setWithClosed(!withClosed)}
          />
        )}
      </ChipStrip>
      <FactRow label={t('positions.listed', { number: shown.length })}>
        {write.reais(totalsOf(shown).valueCents)}
      </FactRow>
    </>
  );
  return (
    <>
      <LongList
        items={shown}
        keyExtractor={({ id }) => id}
        header={header}
        footer={shown.length === 0 && <BlankSlate glyph="funnel" title={t('state.noMatch')} />}
        row={(position) => <PositionRow position={position} onUpdate={setUpdating} />}
      />
      {updating && <PriceSheet position={updating} onClose={() => setUpdating(null)} />}
      {asked?.suspectedSplit && (
        <SplitSheet
          key={asked.suspectedSplit.date}
          position={asked}
          split={asked.suspectedSplit}
          onClose={() => navigation.setParams({ askSplit: undefined })}
        />
      )}
    </>
  );
}

export function PositionsScreen(props: Props) {
  const { t } = useWording();
  const stack = useNavigation();
  const offline = useOffline();
  const add = (
    <GlyphButton
      filled
      glyph="add"
      label={t('action.addHolding')}
      disabled={offline}
      onPress={() => stack.navigate('HoldingForm')}
    />
  );
  return (
    <Page isTab title={t('screen.positions')} action={add}>
      <WhenInvested>{(positions) => <PositionList {...props} positions={positions} />}</WhenInvested>
    </Page>
  );
}
