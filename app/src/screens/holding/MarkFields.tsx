import { useFieldArray, useFormState } from 'react-hook-form';
import { DateField } from '../../components/common/DateField';
import { ItemRow } from '../../components/common/rows';
import { MoneyField } from '../../components/common/TextField';
import { useWording } from '../../contexts/WordingProvider';
import { RowsEditor } from './RowsEditor';
import type { HoldingControl, KeptIn } from './typedHolding';

/** Earlier prices or balances, each with its date. */
export function MarkFields({ control, keptIn }: { control: HoldingControl; keptIn: KeptIn }) {
  const { t, write } = useWording();
  const name = `${keptIn}.marks` as const;
  const { fields, append, remove } = useFieldArray({ control, name });
  const { errors } = useFormState({ control, name });
  return (
    <RowsEditor
      title={t(`form.marks.${keptIn}.title`)}
      hint={t('form.marks.hint')}
      addLabel={t(`form.marks.${keptIn}.add`)}
      ids={fields.map(({ id }) => id)}
      faulty={(index) => Boolean(errors[keptIn]?.marks?.[index])}
      summary={(index, open) => (
        <ItemRow
          glyph="pricetag"
          ink="soft"
          title={`${write.currency} ${fields[index].cents}`}
          detail={fields[index].date}
          onPress={open}
        />
      )}
      fields={(index) => [
        <DateField
          key={`date ${index}`}
          control={control}
          name={`${name}.${index}.date`}
          label={t('column.date')}
        />,
        <MoneyField
          key={`cents ${index}`}
          control={control}
          name={`${name}.${index}.cents`}
          label={t(`form.marks.${keptIn}.value`)}
        />,
      ]}
      onAdd={() => append({ date: '', cents: '' }, { shouldFocus: false })}
      onRemove={remove}
    />
  );
}
