import type { Language } from '@consolidation/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform } from 'react-native';
import type { ChoiceGroupProps } from '../../components/common/ChoiceChip';
import { ChoiceSheet } from '../../components/common/ChoiceSheet';
import { flash } from '../../components/common/FlashStack';
import type { GlyphName } from '../../components/common/Glyph';
import { Page, Scroller } from '../../components/common/Page';
import { ItemRow } from '../../components/common/rows';
import { useWording } from '../../contexts/WordingProvider';
import { useSignOut, useUser, useUserChange } from '../../hooks/useAccount';
import { usePreference } from '../../hooks/usePreference';
import { useOffline } from '../../hooks/useReachability';
import { DeletionSheet } from './DeletionSheet';
import { Group } from './Group';
import { NoticeSettings } from './NoticeSettings';

const LANGUAGE_CHOICES: { value: Language; label: string }[] = [
  { value: 'pt-BR', label: 'Português (Brasil)' },
  { value: 'en', label: 'English' },
];

function ChoiceRow<Value extends string>({
  glyph,
  disabled,
  ...list
}: ChoiceGroupProps<Value> & { glyph: GlyphName; disabled?: boolean }) {
  const [open, setOpen] = useState(false);
  const current = list.choices.find(({ value }) => value === list.value);
  return (
    <>
      <ItemRow
        glyph={glyph}
        title={list.label}
        detail={current?.label}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...list} onClose={() => setOpen(false)} />}
    </>
  );
}

export function AccountScreen() {
  const { t, write, explain } = useWording();
  const navigation = useNavigation();
  const offline = useOffline();
  const user = useUser();
  const change = useUserChange();
  const signOut = useSignOut();
  const [appearance, setAppearance] = usePreference('appearance');
  const [currency, setCurrency] = usePreference('currency');
  const [deleting, setDeleting] = useState(false);
  const showFailure = { onError: (error: unknown) => flash(explain(error), 'failure') };

  return (
    <Page isTab title={t('screen.settings')}>
      <Scroller>
        {Platform.OS === 'web' && user?.role === 'operator' && (
          <Group title={t('operator.title')}>
            <ItemRow
              glyph="cloud-upload"
              title={t('operator.marketData')}
              onPress={() => navigation.navigate('MarketData')}
            />
            <ItemRow
              glyph="business"
              title={t('operator.institutions')}
              onPress={() => navigation.navigate('InstitutionList')}
            />
            <ItemRow
              glyph="warning"
              title={t('operator.syncFailures')}
              onPress={() => navigation.navigate('SyncFailures')}
            />
          </Group>
        )}
        <Group title={t('settings.display')}>
          <ChoiceRow
            glyph="language"
            label={t('settings.language')}
            choices={LANGUAGE_CHOICES}
            value={write.language}
            disabled={offline}
            onChange={(locale) => change.mutate({ locale }, showFailure)}
          />
          <ChoiceRow
            glyph="contrast"
            label={t('settings.theme')}
            choices={(['system', 'light', 'dark'] as const).map((value) => ({
              value,
              label: t(`settings.appearance.${value}`),
            }))}
            value={appearance}
            onChange={setAppearance}
          />
          <ChoiceRow
            glyph="cash"
            label={t('settings.currency')}
            choices={(['R$', 'BRL'] as const).map((value) => ({ value, label: value }))}
            value={currency}
            onChange={setCurrency}
          />
        </Group>
        <NoticeSettings />
        <Group title={t('settings.account')}>
          <ItemRow glyph="person" title={t('welcome.email')} detail={user?.email} />
          <ItemRow
            glyph="shield-checkmark"
            title={t('screen.privacy')}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ItemRow
            glyph="log-out"
            ink="loss"
            title={t('settings.signOut')}
            onPress={() => signOut.mutate(undefined, showFailure)}
          />
          <ItemRow
            glyph="trash"
            ink="loss"
            title={t('settings.deleteAccount')}
            disabled={offline}
            onPress={() => setDeleting(true)}
          />
        </Group>
      </Scroller>
      {deleting && <DeletionSheet onClose={() => setDeleting(false)} />}
    </Page>
  );
}
