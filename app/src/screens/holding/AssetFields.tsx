import { ASSET_CLASSES, nameKey, tidyTicker } from '@consolidation/core';
import { useController } from 'react-hook-form';
import { ChipGroup, ChipStrip, ChoiceChip } from '../../components/common/ChoiceChip';
import { Panel, Stack } from '../../components/common/layout';
import { ProblemText, TextField } from '../../components/common/TextField';
import { Heading } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';
import { useInstitutions, usePositions } from '../../hooks/usePortfolio';
import { type HoldingControl, usualKeeping } from './typedHolding';

const SUGGESTIONS = 6;

/** A name from the list or any other. The user's own institutions are offered first. */
function InstitutionField({ control }: { control: HoldingControl }) {
  const { t } = useWording();
  const { field } = useController({ control, name: 'institution' });
  const own = usePositions().data?.map(({ institution }) => institution) ?? [];
  const listed = useInstitutions().data?.map(({ name }) => name) ?? [];
  const typed = nameKey(field.value);
  const names = [...new Set(typed ? [...own, ...listed] : own)];
  const suggestions = names.some((name) => nameKey(name) === typed)
    ? []
    : names.filter((name) => nameKey(name).includes(typed));
  return (
    <Stack $gap="none">
      <TextField
        control={control}
        name="institution"
        label={t('column.institution')}
        glyph="business-outline"
        placeholder={t('form.institutionHint')}
        autoCapitalize="words"
      />
      <ChipStrip>
        {suggestions.slice(0, SUGGESTIONS).map((name) => (
          <ChoiceChip key={name} label={name} chosen={false} onPress={() => field.onChange(name)} />
        ))}
      </ChipStrip>
    </Stack>
  );
}

export function AssetFields({ control, isNew }: { control: HoldingControl; isNew: boolean }) {
  const { t } = useWording();
  const assetClass = useController({ control, name: 'assetClass' });
  const keptIn = useController({ control, name: 'keptIn' }).field;
  const ticker = useController({ control, name: 'ticker' }).field;
  const name = useController({ control, name: 'name' }).field;
  return (
    <Panel>
      <Stack $gap="xs">
        <Heading>{t('form.what')}</Heading>
        <ChipGroup
          label={t('form.assetClass')}
          choices={ASSET_CLASSES.map((value) => ({ value, label: t(`assetClass.${value}`) }))}
          value={assetClass.field.value}
          onChange={(value) => {
            assetClass.field.onChange(value);
            if (isNew) keptIn.onChange(usualKeeping(value));
          }}
        />
        <ProblemText code={assetClass.fieldState.error?.message} />
      </Stack>
      {(keptIn.value === 'units' || ticker.value !== '') && (
        <TextField
          control={control}
          name="ticker"
          label={t('form.ticker')}
          placeholder="PETR4"
          autoCapitalize="characters"
          onChangeText={(text) => {
            // The name follows the ticker until the user gives it one of its own.
            if (name.value === tidyTicker(ticker.value)) name.onChange(tidyTicker(text));
            ticker.onChange(text);
          }}
        />
      )}
      <TextField control={control} name="name" label={t('column.name')} selectTextOnFocus={isNew} />
      <InstitutionField control={control} />
    </Panel>
  );
}
