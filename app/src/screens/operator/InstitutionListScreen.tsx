import {
  checked,
  type Institution,
  INSTITUTION_KINDS,
  type InstitutionKind,
  institutionSchema,
} from '@consolidation/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ActionButton, GlyphButton } from '../../components/common/ActionButton';
import { Unloaded } from '../../components/common/BlankSlate';
import { FailureNote, Tag } from '../../components/common/Callout';
import { ChipGroup } from '../../components/common/ChoiceChip';
import { LongList } from '../../components/common/Page';
import { ItemRow } from '../../components/common/rows';
import { Sheet } from '../../components/common/Sheet';
import { SwitchRow } from '../../components/common/SwitchRow';
import { TextField } from '../../components/common/TextField';
import { KIND_GLYPH } from '../../constants/assetClasses';
import { useWording } from '../../contexts/WordingProvider';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useAllInstitutions, useInstitutionSave } from '../../hooks/useOperator';
import { OperatorPage } from './OperatorPage';

interface TypedInstitution {
  name: string;
  kind: InstitutionKind;
  connectorCode: string;
  active: boolean;
}

function InstitutionSheet({ institution, onClose }: { institution: Partial<Institution>; onClose(): void }) {
  const { t } = useWording();
  const save = useInstitutionSave();
  const { id, name = '', kind = 'bank', active = true, connectorCode, logoUrl } = institution;
  const { control, handleSubmit } = useCheckedForm(
    (typed: TypedInstitution) =>
      checked(institutionSchema, { ...typed, connectorCode: typed.connectorCode.trim() || null, logoUrl }),
    { name, kind, active, connectorCode: connectorCode ?? '' },
  );
  const kindField = useController({ control, name: 'kind' }).field;
  const activeField = useController({ control, name: 'active' }).field;
  return (
    <Sheet title={id ? name : t('operator.addInstitution')} onClose={onClose}>
      <TextField control={control} name="name" label={t('column.name')} />
      <ChipGroup
        label={t('column.type')}
        value={kindField.value}
        onChange={kindField.onChange}
        choices={INSTITUTION_KINDS.map((value) => ({ value, label: t(`institutionKind.${value}`) }))}
      />
      <TextField
        control={control}
        name="connectorCode"
        label={t('operator.connectorCode')}
        hint={t('operator.connectorHint')}
        autoCapitalize="none"
      />
      <SwitchRow
        glyph="eye"
        title={t('operator.active')}
        detail={t('operator.activeHint')}
        on={activeField.value}
        onChange={activeField.onChange}
      />
      <FailureNote error={save.error} />
      <ActionButton
        label={t('action.save')}
        busy={save.isPending}
        onPress={handleSubmit((fields) => save.mutate({ id, fields }, { onSuccess: onClose }))}
      />
    </Sheet>
  );
}

function InstitutionRows({ onEdit }: { onEdit(institution: Institution): void }) {
  const { t } = useWording();
  const institutions = useAllInstitutions();
  if (!institutions.data) return <Unloaded query={institutions} />;
  return (
    <LongList
      items={institutions.data}
      keyExtractor={({ id }) => id}
      row={(institution) => (
        <ItemRow
          glyph={KIND_GLYPH[institution.kind]}
          title={institution.name}
          detail={[t(`institutionKind.${institution.kind}`), institution.connectorCode]
            .filter(Boolean)
            .join(' · ')}
          figures={!institution.active && <Tag text={t('operator.inactive')} />}
          onPress={() => onEdit(institution)}
        />
      )}
    />
  );
}

export function InstitutionListScreen() {
  const { t } = useWording();
  const [editing, setEditing] = useState<Partial<Institution> | null>(null);
  return (
    <OperatorPage
      title={t('operator.institutions')}
      action={
        <GlyphButton filled glyph="add" label={t('operator.addInstitution')} onPress={() => setEditing({})} />
      }
    >
      <InstitutionRows onEdit={setEditing} />
      {editing && <InstitutionSheet institution={editing} onClose={() => setEditing(null)} />}
    </OperatorPage>
  );
}
