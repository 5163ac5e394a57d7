import { AMOUNT_TRADE_TYPES, UNIT_TRADE_TYPES } from '@consolidation/core';
import type { ReactNode } from 'react';
import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { ChipGroup } from '../../components/common/ChoiceChip';
import { DateField } from '../../components/common/DateField';
import { Cell, Cells } from '../../components/common/layout';
import { ItemRow } from '../../components/common/rows';
import { MoneyField, TextField } from '../../components/common/TextField';
import { TRADE_STYLE } from '../../components/holdings/TradeRow';
import { useWording, type Wording } from '../../contexts/WordingProvider';
import { RowsEditor } from './RowsEditor';
import { blankTrade, type HoldingControl, type KeptIn, type TypedTrade } from './typedHolding';

interface Props {
  control: HoldingControl;
  keptIn: KeptIn;
}

const TYPES = { units: UNIT_TRADE_TYPES, amounts: AMOUNT_TRADE_TYPES };

function tradeDetail(
  { type, date, quantity, priceCents, amountCents, from, to }: TypedTrade,
  { t, write }: Wording,
): string {
  if (type === 'split') return `${date} · ${t('statement.splitRatio', { from, to })}`;
  return `${date} · ${type === 'buy' || type === 'sell' ? `${quantity} × ${write.currency} ${priceCents}` : `${write.currency} ${amountCents}`}`;
}

function OpeningRow({ control, keptIn }: Props) {
  const wording = useWording();
  const [date, quantity, cost] = useWatch({ control, name: ['startDate', 'quantity', `${keptIn}.cost`] });
  const type = TYPES[keptIn][0];
  const trade = { ...blankTrade(type), date, quantity, priceCents: cost, amountCents: cost };
  return date && cost ? (
    <ItemRow
      {...TRADE_STYLE[type]}
      title={wording.t('form.openingRow')}
      detail={tradeDetail(trade, wording)}
    />
  ) : null;
}

function WhatIsLeft({ control, index }: { control: HoldingControl; index: number }) {
  const { t } = useWording();
  const name = `amounts.trades.${index}.left` as const;
  const left = useController({ control, name }).field;
  const todays = useController({ control, name: 'amounts.todays' }).field;
  const redeemAll = () => {
    left.onChange('0');
    todays.onChange('');
  };
  return (
    <MoneyField
      control={control}
      name={name}
      label={t('form.left')}
      hint={t('form.leftHint')}
      trailing={
        <View style={{ marginRight: 12 }}>
          <ActionButton emphasis="plain" label={t('form.allOfIt')} onPress={redeemAll} />
        </View>
      }
    />
  );
}

function OneTrade({ control, keptIn, index }: Props & { index: number }) {
  const { t } = useWording();
  const path = `${keptIn}.trades.${index}` as const;
  const { value: type, onChange } = useController({ control, name: `${path}.type` }).field;
  const isIncome = type === 'dividend' || type === 'jcp';
  const pair = (first: ReactNode, second: ReactNode) => (
    <Cells key={type === 'split' ? 'ratio' : 'units'}>
      <Cell>{first}</Cell>
      <Cell>{second}</Cell>
    </Cells>
  );
  return (
    <>
      <ChipGroup
        label={t('column.type')}
        value={type}
        onChange={onChange}
        choices={TYPES[keptIn].map((value) => ({ value, label: t(`tradeType.${value}`) }))}
      />
      <DateField
        control={control}
        name={`${path}.date`}
        label={t(isIncome ? 'form.exDate' : 'column.date')}
        hint={isIncome ? t('form.exDateHint') : undefined}
      />
      {type === 'split' ? (
        pair(
          <TextField
            control={control}
            name={`${path}.from`}
            label={t('form.splitFrom')}
            inputMode="numeric"
            placeholder="1"
          />,
          <TextField
            control={control}
            name={`${path}.to`}
            label={t('form.splitTo')}
            inputMode="numeric"
            placeholder="2"
          />,
        )
      ) : type === 'buy' || type === 'sell' ? (
        pair(
          <TextField
            control={control}
            name={`${path}.quantity`}
            label={t('column.quantity')}
            inputMode="decimal"
          />,
          <MoneyField control={control} name={`${path}.priceCents`} label={t('column.price')} />,
        )
      ) : (
        <MoneyField control={control} name={`${path}.amountCents`} label={t('column.amount')} />
      )}
      {type === 'withdrawal' && <WhatIsLeft control={control} index={index} />}
    </>
  );
}

export function TradeFields({ control, keptIn }: Props) {
  const wording = useWording();
  const { t } = wording;
  const name = `${keptIn}.trades` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const { errors } = useFormState({ control, name });
  return (
    <RowsEditor
      title={t(`form.trades.${keptIn}.title`)}
      hint={t(`form.trades.${keptIn}.hint`)}
      addLabel={t(`form.trades.${keptIn}.add`)}
      ids={fields.map(({ id }) => id)}
      faulty={(index) => Boolean(errors[keptIn]?.trades?.[index])}
      first={<OpeningRow control={control} keptIn={keptIn} />}
      summary={(index, open) => (
        <ItemRow
          {...TRADE_STYLE[fields[index].type]}
          title={t(`tradeType.${fields[index].type}`)}
          detail={tradeDetail(fields[index], wording)}
          onPress={open}
        />
      )}
      fields={(index) => <OneTrade key={index} control={control} keptIn={keptIn} index={index} />}
      onAdd={() => append(blankTrade(TYPES[keptIn][0]), { shouldFocus: false })}
      onRemove={remove}
    />
  );
}
