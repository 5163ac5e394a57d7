import type { ReactNode } from 'react';
import { useWording } from '../../contexts/WordingProvider';
import { ActionButton } from './ActionButton';
import { FailureNote } from './Callout';
import { Stack } from './layout';
import { Sheet } from './Sheet';
import { Words } from './Words';

interface AreYouSureProps {
  /** Names the item at stake. */
  title: string;
  consequence: string;
  actionLabel: string;
  onProceed(): void;
  onClose(): void;
  /** The write that proceeding starts. */
  progress?: { isPending: boolean; error: unknown };
  locked?: boolean;
  children?: ReactNode;
}

export function AreYouSure({
  title,
  consequence,
  actionLabel,
  onProceed,
  onClose,
  progress,
  locked,
  children,
}: AreYouSureProps) {
  const { t } = useWording();
  return (
    <Sheet title={title} onClose={onClose}>
      <Words size="body" ink="soft">
        {consequence}
      </Words>
      {children}
      <FailureNote error={progress?.error} />
      <Stack>
        <ActionButton
          destructive
          label={actionLabel}
          onPress={onProceed}
          busy={progress?.isPending}
          disabled={locked}
        />
        <ActionButton emphasis="outlined" label={t('action.cancel')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
