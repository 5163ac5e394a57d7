import { BlankSlate, Unloaded } from '../../components/common/BlankSlate';
import { Tag } from '../../components/common/Callout';
import { LongList } from '../../components/common/Page';
import { ItemRow } from '../../components/common/rows';
import { useWording } from '../../contexts/WordingProvider';
import { useSyncFailures } from '../../hooks/useOperator';
import { OperatorPage } from './OperatorPage';

function Failures() {
  const { t, write } = useWording();
  const failures = useSyncFailures();
  if (!failures.data) return <Unloaded query={failures} />;
  if (failures.data.length === 0)
    return <BlankSlate glyph="checkmark-circle" title={t('operator.noFailures')} />;
  return (
    <LongList
      items={failures.data}
      keyExtractor={({ id }) => id}
      row={({ institution, startedAt, message, result }) => {
        const tint = result === 'failed' ? 'loss' : 'warning';
        const detail = [write.moment(startedAt), message].filter(Boolean).join('\n');
        return (
          <ItemRow
            glyph="warning"
            ink={tint}
            title={institution}
            detail={detail}
            figures={<Tag tint={tint} text={t(`operator.result.${result}`)} />}
          />
        );
      }}
    />
  );
}

export function SyncFailuresScreen() {
  const { t } = useWording();
  return (
    <OperatorPage title={t('operator.syncFailures')}>
      <Failures />
    </OperatorPage>
  );
}
