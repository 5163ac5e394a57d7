import { useState } from 'react';
import { AreYouSure } from '../../components/common/AreYouSure';
import { TextBox } from '../../components/common/TextField';
import { useWording } from '../../contexts/WordingProvider';
import { useAccountDeletion } from '../../hooks/useAccount';

export function DeletionSheet({ onClose }: { onClose(): void }) {
  const { t } = useWording();
  const deletion = useAccountDeletion();
  const [typed, setTyped] = useState('');
  const word = t('settings.deleteWord');
  return (
    <AreYouSure
      title={t('settings.deleteTitle')}
      consequence={t('settings.deleteText')}
      actionLabel={t('settings.deleteForGood')}
      locked={typed.trim().toUpperCase() !== word}
      progress={deletion}
      onProceed={deletion.mutate}
      onClose={onClose}
    >
      <TextBox
        label={t('settings.typeToConfirm', { word })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
      />
    </AreYouSure>
  );
}
