import { type Day, readTypedDate } from '@consolidation/core';
import { type FieldValues, useController } from 'react-hook-form';
import { useWording } from '../../contexts/WordingProvider';
import { today } from '../../hooks/usePortfolio';
import { ActionButton } from './ActionButton';
import { CalendarButton } from './CalendarButton';
import { Row } from './layout';
import { type FieldProps, TextField } from './TextField';

/** A date that is typed or picked. What was understood is spelled out under it. */
export function DateField<Typed extends FieldValues, Output>(props: FieldProps<Typed, Output>) {
  const { t, write } = useWording();
  const { field } = useController({ control: props.control, name: props.name });
  const { value: day } = readTypedDate(field.value, write.dateOrder);
  const pick = (picked: Day) => field.onChange(write.date(picked));
  return (
    <TextField
      placeholder={t(`datePattern.${write.dateOrder ?? 'unsettled'}`)}
      keyboardType="numbers-and-punctuation"
      {...props}
      hint={day === undefined ? props.hint : write.longDate(day)}
      trailing={
        <Row $gap="none">
          <ActionButton emphasis="plain" label={t('action.today')} onPress={() => pick(today())} />
          <CalendarButton label={t('action.calendar')} day={day ?? today()} latest={today()} onPick={pick} />
        </Row>
      }
    />
  );
}
