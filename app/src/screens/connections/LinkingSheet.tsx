import type { Connection } from '@consolidation/core';
import { ActionButton } from '../../components/common/ActionButton';
import { BlankSlate, Waiting } from '../../components/common/BlankSlate';
import { Sheet } from '../../components/common/Sheet';
import { useWording, type Wording } from '../../contexts/WordingProvider';
import type { useLinking } from '../../hooks/useConnections';

export const connectionTrouble = ({ errorCode, errorText }: Connection, { t }: Wording) =>
  errorCode ? t(`problem.${errorCode}`) : errorText;

interface LinkingSheetProps {
  institution: string;
  linking: ReturnType<typeof useLinking>;
  onClose(): void;
  onLinked(): void;
}

/** Follows a link from the consent page to its first sync. */
export function LinkingSheet({
  institution,
  linking: { consenting, error, connection },
  onClose,
  onLinked,
}: LinkingSheetProps) {
  const wording = useWording();
  const { t, explain } = wording;
  const failed = connection?.state === 'error' || connection?.state === 'expired';

  let content = <Waiting text={t(consenting ? 'link.consenting' : 'link.pending')} />;
  if (error || failed) {
    const cause = connection && failed ? connectionTrouble(connection, wording) : explain(error);
    content = <BlankSlate glyph="alert-circle" title={t('link.failed')} text={cause ?? undefined} />;
  } else if (connection && connection.state !== 'pending') {
    content = (
      <BlankSlate
        glyph="checkmark-circle"
        title={t('link.active')}
        text={t('connections.holdings', { number: connection.holdings })}
      >
        <ActionButton label={t('action.done')} onPress={onLinked} />
      </BlankSlate>
    );
  }
  return (
    <Sheet title={institution} onClose={onClose}>
      {content}
    </Sheet>
  );
}
