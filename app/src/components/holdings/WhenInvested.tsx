import type { Position } from '@consolidation/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWording } from '../../contexts/WordingProvider';
import { usePositions } from '../../hooks/usePortfolio';
import { useOffline } from '../../hooks/useReachability';
import { ActionButton } from '../common/ActionButton';
import { BlankSlate, Unloaded } from '../common/BlankSlate';
import { Scroller } from '../common/Page';

export function FirstSteps() {
  const { t } = useWording();
  const navigation = useNavigation();
  const offline = useOffline();
  return (
    <>
      <ActionButton
        glyph="link"
        label={t('action.link')}
        disabled={offline}
        onPress={() => navigation.navigate('Link')}
      />
      <ActionButton
        emphasis="outlined"
        glyph="add"
        label={t('action.addManually')}
        disabled={offline}
        onPress={() => navigation.navigate('HoldingForm', {})}
      />
    </>
  );
}

/** Shows an analysis once there is something to analyse. */
export function WhenInvested({ children }: { children(positions: Position[]): ReactNode }) {
  const { t } = useWording();
  const positions = usePositions();
  if (!positions.data) return <Unloaded query={positions} />;
  if (positions.data.length > 0) return children(positions.data);
  return (
    <Scroller>
      <BlankSlate glyph="analytics" title={t('state.empty')}>
        <FirstSteps />
      </BlankSlate>
    </Scroller>
  );
}
