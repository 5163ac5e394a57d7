import type { Connection, ConnectionState } from '@consolidation/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionButton, GlyphButton } from '../../components/common/ActionButton';
import { AreYouSure } from '../../components/common/AreYouSure';
import { BlankSlate, Unloaded } from '../../components/common/BlankSlate';
import { Callout, FailureNote, Tag } from '../../components/common/Callout';
import { Panel, Row } from '../../components/common/layout';
import { Page, Scroller } from '../../components/common/Page';
import { ItemRow } from '../../components/common/rows';
import { FirstSteps } from '../../components/holdings/WhenInvested';
import type { Tint } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { useConnectionRemoval, useConnections, useLinking, useSyncNow } from '../../hooks/useConnections';
import { useOffline } from '../../hooks/useReachability';
import { connectionTrouble, LinkingSheet } from './LinkingSheet';

const STATE_TINT: Record<ConnectionState, Tint> = {
  pending: 'brand',
  syncing: 'brand',
  active: 'gain',
  expired: 'warning',
  error: 'loss',
  removed: 'soft',
};

function ConnectionPanel({ connection }: { connection: Connection }) {
  const wording = useWording();
  const { t, write } = wording;
  const offline = useOffline();
  const sync = useSyncNow();
  const removal = useConnectionRemoval();
  const linking = useLinking();
  const [sheet, setSheet] = useState<'remove' | 'reconnect' | null>(null);
  const close = () => setSheet(null);

  const { id, institution, state, lastSyncAt } = connection;
  const trouble = connectionTrouble(connection, wording);
  const lastSync = lastSyncAt
    ? t('home.lastSync', { time: write.moment(lastSyncAt) })
    : t('connections.notSynced');
  return (
    <Panel $gap="xs" testID="connection" style={{ paddingVertical: 6 }}>
      <ItemRow
        glyph="link"
        title={institution}
        detail={`${lastSync}\n${t('connections.holdings', { number: connection.holdings })}`}
        figures={<Tag tint={STATE_TINT[state]} text={t(`connections.state.${state}`)} />}
      />
      {trouble && (
        <Callout tint={state === 'error' ? 'loss' : 'warning'} glyph="alert-circle" text={trouble} />
      )}
      <FailureNote error={sync.error} />
      <Row $spread $wrap>
        {state === 'expired' || state === 'error' ? (
          <ActionButton
            emphasis="plain"
            glyph="link"
            label={t('connections.reconnect')}
            disabled={offline}
            onPress={() => {
              setSheet('reconnect');
              sync.reset();
              linking.start(connection.institutionId);
            }}
          />
        ) : (
          <ActionButton
            emphasis="plain"
            glyph="sync"
            label={t('connections.syncNow')}
            disabled={offline || state === 'pending'}
            busy={sync.isPending}
            onPress={() => sync.mutate(id)}
          />
        )}
        <ActionButton
          destructive
          emphasis="plain"
          glyph="trash-outline"
          label={t('action.remove')}
          disabled={offline}
          onPress={() => setSheet('remove')}
        />
      </Row>
      {sheet === 'reconnect' && (
        <LinkingSheet institution={institution} linking={linking} onClose={close} onLinked={close} />
      )}
      {sheet === 'remove' && (
        <AreYouSure
          title={t('connections.removeTitle', { name: institution })}
          consequence={t('connections.removeText')}
          actionLabel={t('action.remove')}
          progress={removal}
          onProceed={() => removal.mutate(id)}
          onClose={close}
        />
      )}
    </Panel>
  );
}

export function ConnectionsScreen() {
  const { t } = useWording();
  const navigation = useNavigation();
  const offline = useOffline();
  const connections = useConnections();
  const add = (
    <GlyphButton
      filled
      glyph="add"
      label={t('connections.add')}
      disabled={offline}
      onPress={() => navigation.navigate('Link')}
    />
  );
  return (
    <Page isTab title={t('screen.connections')} action={add}>
      <Scroller>
        {!connections.data && <Unloaded query={connections} />}
        {connections.data?.length === 0 && (
          <BlankSlate glyph="link" title={t('connections.emptyTitle')} text={t('connections.emptyText')}>
            <FirstSteps />
          </BlankSlate>
        )}
        {connections.data?.map((connection) => (
          <ConnectionPanel key={connection.id} connection={connection} />
        ))}
      </Scroller>
    </Page>
  );
}
