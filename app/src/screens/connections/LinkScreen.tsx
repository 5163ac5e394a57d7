import { type Institution, nameKey } from '@consolidation/core';
import { useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { BlankSlate, Unloaded } from '../../components/common/BlankSlate';
import { LongList, Page } from '../../components/common/Page';
import { ItemRow } from '../../components/common/rows';
import { Sheet } from '../../components/common/Sheet';
import { TextBox } from '../../components/common/TextField';
import { Words } from '../../components/common/Words';
import { KIND_GLYPH } from '../../constants/assetClasses';
import { useWording } from '../../contexts/WordingProvider';
import { useLinking } from '../../hooks/useConnections';
import { useInstitutions } from '../../hooks/usePortfolio';
import { useOffline } from '../../hooks/useReachability';
import type { ScreenProps } from '../../navigation/routeParams';
import { LinkingSheet } from './LinkingSheet';

export function LinkScreen({ navigation }: ScreenProps<'Link'>) {
  const { t } = useWording();
  const offline = useOffline();
  const institutions = useInstitutions();
  const linking = useLinking();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Institution | null>(null);

  const matches = (institutions.data ?? [])
    .filter(({ name }) => nameKey(name).includes(nameKey(search)))
    .sort((a, b) => Number(b.linkable) - Number(a.linkable));
  const addManually = (institution: string) => (
    <ActionButton
      label={t('action.addManually')}
      disabled={offline}
      onPress={() => {
        setChosen(null);
        navigation.navigate('HoldingForm', { institution });
      }}
    />
  );
  const noMatch = (
    <BlankSlate glyph="search" title={t('link.notListed')}>
      {addManually(search.trim())}
    </BlankSlate>
  );

  return (
    <Page title={t('action.link')}>
      <LongList
        items={matches}
        keyExtractor={({ id }) => id}
        header={
          <TextBox
            label={t('link.search')}
            glyph="search"
            value={search}
            onChangeText={setSearch}
            inputMode="search"
          />
        }
        footer={institutions.data ? matches.length === 0 && noMatch : <Unloaded query={institutions} />}
        row={(institution) => (
          <ItemRow
            glyph={KIND_GLYPH[institution.kind]}
            ink={institution.linkable ? 'brand' : 'soft'}
            title={institution.name}
            detail={`${t(`institutionKind.${institution.kind}`)} · ${t(institution.linkable ? 'link.automatic' : 'link.manualOnly')}`}
            disabled={offline}
            onPress={() => {
              setChosen(institution);
              if (institution.linkable) linking.start(institution.id);
            }}
          />
        )}
      />
      {chosen?.linkable && (
        <LinkingSheet
          institution={chosen.name}
          linking={linking}
          onClose={() => setChosen(null)}
          onLinked={() => {
            setChosen(null);
            navigation.popTo('Tabs', { screen: 'Connections' });
          }}
        />
      )}
      {chosen && !chosen.linkable && (
        <Sheet title={chosen.name} onClose={() => setChosen(null)}>
          <Words size="body">{t('link.noConnector', { name: chosen.name })}</Words>
          {addManually(chosen.name)}
        </Sheet>
      )}
    </Page>
  );
}
