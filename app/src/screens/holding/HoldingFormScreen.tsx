import { type HoldingEntry, type PositionDetail, toIso } from '@consolidation/core';
import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { ActionButton } from '../../components/common/ActionButton';
import { AreYouSure } from '../../components/common/AreYouSure';
import { BlankSlate, Unloaded } from '../../components/common/BlankSlate';
import { Callout, FailureNote } from '../../components/common/Callout';
import { flash } from '../../components/common/FlashStack';
import { Page, Scroller } from '../../components/common/Page';
import { useWording } from '../../contexts/WordingProvider';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useHoldingSave } from '../../hooks/useHoldingWrites';
import { today, useInstitutions, usePositionDetail } from '../../hooks/usePortfolio';
import { useOffline } from '../../hooks/useReachability';
import type { ScreenProps } from '../../navigation/routeParams';
import { failedWith } from '../../services/Failure';
import { AssetFields } from './AssetFields';
import { MarkFields } from './MarkFields';
import { OpeningFields } from './OpeningFields';
import { Preview } from './Preview';
import { inFormPaths, readHolding } from './readHolding';
import { TradeFields } from './TradeFields';
import { blankHolding, type HoldingControl, type TypedHolding, typedHoldingOf } from './typedHolding';

/** Asks before typed text is left behind. */
function LeaveGuard({ control, saved }: { control: HoldingControl; saved: boolean }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty && !saved, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <AreYouSure
        title={t('form.discardTitle')}
        consequence={t('form.discardText')}
        actionLabel={t('form.discard')}
        onProceed={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}

function FaultNote({ control }: { control: HoldingControl }) {
  const { t } = useWording();
  const { errors } = useFormState({ control });
  return (
    Object.keys(errors).length > 0 && <Callout tint="loss" glyph="alert-circle" text={t('form.notSaved')} />
  );
}

interface HoldingFormProps {
  initial: TypedHolding;
  existing?: PositionDetail;
  onReload?(): void;
}

function HoldingForm({ initial, existing, onReload }: HoldingFormProps) {
  const { t, write } = useWording();
  const navigation = useNavigation();
  const offline = useOffline();
  const institutions = useInstitutions().data ?? [];
  const save = useHoldingSave(existing);
  const { control, handleSubmit, showRefusal } = useCheckedForm<TypedHolding, HoldingEntry>(
    (typed) => readHolding(typed, institutions, today(), write).entry,
    initial,
  );
  const keptIn = useWatch({ control, name: 'keptIn' });
  const submit = handleSubmit((entry) =>
    save.mutate(entry, { onError: (error) => showRefusal(error, (fields) => inFormPaths(fields, keptIn)) }),
  );

  // In an effect, so that the guard has stood down by the time the form leaves.
  const saved = save.data;
  useEffect(() => {
    if (!saved) return;
    flash(t('holding.saved'));
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'Positions',
        params: saved.suspectedSplit ? { askSplit: saved.id } : {},
      }),
    );
  }, [saved, navigation, t]);

  const footer = (
    <>
      {save.error ? (
        <FailureNote error={save.error}>
          {onReload && failedWith(save.error, 'version_conflict') && (
            <ActionButton emphasis="plain" label={t('form.reload')} onPress={onReload} />
          )}
        </FailureNote>
      ) : (
        <FaultNote control={control} />
      )}
      <Preview control={control} />
      <ActionButton label={t('action.save')} onPress={submit} busy={save.isPending} disabled={offline} />
    </>
  );
  return (
    <Page title={t(existing ? 'form.editTitle' : 'action.addHolding')} footer={footer}>
      <Scroller>
        <AssetFields control={control} isNew={!existing} />
        <OpeningFields control={control} isNew={!existing} />
        <TradeFields key={`${keptIn} trades`} control={control} keptIn={keptIn} />
        <MarkFields key={`${keptIn} marks`} control={control} keptIn={keptIn} />
      </Scroller>
      <LeaveGuard control={control} saved={save.isSuccess} />
    </Page>
  );
}

/** Keeps the version that it opened with: a refresh behind the form must not turn an old edit into a current one. */
function ExistingHoldingForm({ id }: { id: string }) {
  const { t, write } = useWording();
  const detail = usePositionDetail(id);
  const [opened, setOpened] = useState<PositionDetail | null>(null);
  if (!opened && detail.data && !detail.isFetching) setOpened(detail.data);

  if (!opened?.entry) {
    return (
      <Page title={t('form.editTitle')}>
        {opened ? (
          <BlankSlate glyph="link" title={t('problem.holding_synced')} />
        ) : (
          <Unloaded query={detail} />
        )}
      </Page>
    );
  }
  return (
    <HoldingForm
      key={opened.version}
      existing={opened}
      initial={typedHoldingOf(opened.entry, opened.institution, toIso(today()), write)}
      onReload={() => void detail.refetch().then(({ data }) => data && setOpened(data))}
    />
  );
}

export function HoldingFormScreen({ route: { params = {} } }: ScreenProps<'HoldingForm'>) {
  return params.id ? (
    <ExistingHoldingForm id={params.id} />
  ) : (
    <HoldingForm initial={blankHolding(params.institution)} />
  );
}
