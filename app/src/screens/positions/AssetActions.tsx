import type { Position } from '@consolidation/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { AreYouSure } from '../../components/common/AreYouSure';
import { flash } from '../../components/common/FlashStack';
import { Cell, Cells } from '../../components/common/layout';
import { shortName } from '../../components/holdings/PriceSheet';
import { useWording } from '../../contexts/WordingProvider';
import { useHoldingDeletion } from '../../hooks/useHoldingWrites';
import { useOffline } from '../../hooks/useReachability';

export function AssetActions({ position }: { position: Position }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const offline = useOffline();
  const [confirming, setConfirming] = useState(false);
  const deletion = useHoldingDeletion(position.id, () => {
    setConfirming(false);
    navigation.goBack();
    flash(t('holding.deleted'));
  });
  return (
    <Cells>
      <Cell>
        <ActionButton
          glyph="create-outline"
          label={t('action.edit')}
          disabled={offline}
          onPress={() => navigation.navigate('HoldingForm', { id: position.id })}
        />
      </Cell>
      <Cell>
        <ActionButton
          destructive
          emphasis="outlined"
          glyph="trash-outline"
          label={t('action.delete')}
          disabled={offline}
          onPress={() => setConfirming(true)}
        />
      </Cell>
      {confirming && (
        <AreYouSure
          title={t('holding.deleteTitle', { name: shortName(position) })}
          consequence={t('holding.deleteText')}
          actionLabel={t('action.delete')}
          progress={deletion}
          onProceed={deletion.mutate}
          onClose={() => setConfirming(false)}
        />
      )}
    </Cells>
  );
}
