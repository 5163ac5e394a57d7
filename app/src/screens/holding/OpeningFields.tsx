import { looksHeldBefore, readTypedCents } from '@consolidation/core';
import { useEffect, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { ChipGroup } from '../../components/common/ChoiceChip';
import { DateField } from '../../components/common/DateField';
import { Cell, Cells, Panel, Stack } from '../../components/common/layout';
import { MoneyField, TextField } from '../../components/common/TextField';
import { Caption, Heading } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';
import { type HoldingControl, type KeptIn, mayKeepAmounts } from './typedHolding';
import { useOpeningPrice } from './useOpeningPrice';

interface Props {
  control: HoldingControl;
  isNew: boolean;
}

function HeldBeforeQuestion({ control, isNew, keptIn }: Props & { keptIn: KeptIn }) {
  const { t, write } = useWording();
  const { value: heldBefore, onChange } = useController({ control, name: 'heldBefore' }).field;
  const [answered, setAnswered] = useState(!isNew);
  const price = useOpeningPrice(control);
  const cost = readTypedCents(useWatch({ control, name: `${keptIn}.cost` }), write.decimalMark).value;
  const farFromPrice = cost !== undefined && price !== undefined && looksHeldBefore(cost, price);

  useEffect(() => {
    if (!answered && heldBefore !== farFromPrice) onChange(farFromPrice);
  }, [answered, heldBefore, farFromPrice, onChange]);

  return (
    <Stack $gap="xs">
      <ChipGroup
        label={t('form.opening')}
        value={heldBefore}
        choices={[
          { value: false, label: t('form.boughtThen') },
          { value: true, label: t('form.heldBefore') },
        ]}
        onChange={(value) => {
          setAnswered(true);
          onChange(value);
        }}
      />
      {farFromPrice && (
        <Caption ink="warning">{t('form.farFromPrice', { price: write.price(price) })}</Caption>
      )}
      <Caption>{t(heldBefore ? 'form.heldBeforeHint' : 'form.boughtThenHint')}</Caption>
    </Stack>
  );
}

export function OpeningFields({ control, isNew }: Props) {
  const { t } = useWording();
  const keeping = useController({ control, name: 'keptIn' }).field;
  const assetClass = useWatch({ control, name: 'assetClass' });
  const keptIn = keeping.value;
  const inUnits = keptIn === 'units';
  return (
    <Panel>
      <Stack $gap="xs">
        <Heading>{t('form.opening')}</Heading>
        {isNew && mayKeepAmounts(assetClass) && (
          <ChipGroup
            label={t('form.keptIn')}
            value={keptIn}
            onChange={keeping.onChange}
            choices={(['amounts', 'units'] as const).map((value) => ({ value, label: t(`form.${value}`) }))}
          />
        )}
      </Stack>
      <Cells>
        {inUnits && (
          <Cell>
            <TextField control={control} name="quantity" label={t('column.quantity')} inputMode="decimal" />
          </Cell>
        )}
        <Cell>
          <MoneyField
            key={keptIn}
            control={control}
            name={`${keptIn}.cost`}
            label={t(inUnits ? 'form.averageCost' : 'form.invested')}
          />
        </Cell>
      </Cells>
      <DateField
        control={control}
        name="startDate"
        label={t('form.startDate')}
        hint={t('form.startDateHint')}
      />
      <MoneyField
        key={`${keptIn} today`}
        control={control}
        name={`${keptIn}.todays`}
        label={t(inUnits ? 'form.todaysPrice' : 'form.todaysBalance')}
        hint={t(inUnits ? 'form.todaysPriceHint' : 'form.todaysBalanceHint')}
      />
      <HeldBeforeQuestion control={control} isNew={isNew} keptIn={keptIn} />
    </Panel>
  );
}
