import { type FieldProblems, InvalidInput, readTypedDate, type Span } from '@consolidation/core';
import { useWording } from '../../../contexts/WordingProvider';
import { useCheckedForm } from '../../../hooks/useCheckedForm';
import type { Notation } from '../../../utils/notation';
import { ActionButton } from '../../common/ActionButton';
import { DateField } from '../../common/DateField';
import { Stack } from '../../common/layout';
import { Sheet } from '../../common/Sheet';

function readSpan(typed: { from: string; to: string }, whole: Span, { dateOrder }: Notation): Span {
  const from = readTypedDate(typed.from, dateOrder);
  const to = readTypedDate(typed.to, dateOrder);
  const problems: FieldProblems = {};
  if (from.problem) problems.from = from.problem;
  if (to.problem) problems.to = to.problem;
  if (!from.problem && !to.problem) {
    if (to.value > whole.to) problems.to = 'date_in_future';
    else if (to.value <= from.value) problems.to = 'range_reversed';
    else if (to.value <= whole.from) problems.to = 'date_before_start';
    else return { from: from.value, to: to.value };
  }
  throw new InvalidInput(problems);
}

interface CustomSpanSheetProps {
  current: Span;
  /** All the days that there are. */
  whole: Span;
  onSpan(span: Span): void;
  onSelectOnChart(): void;
  onClose(): void;
}

export function CustomSpanSheet({ current, whole, onSpan, onSelectOnChart, onClose }: CustomSpanSheetProps) {
  const { t, write } = useWording();
  const { control, handleSubmit } = useCheckedForm(
    (typed: { from: string; to: string }) => readSpan(typed, whole, write),
    {
      from: write.date(current.from),
      to: write.date(current.to),
    },
  );
  const apply = handleSubmit((span) => onSpan(span));
  return (
    <Sheet title={t('range.custom')} onClose={onClose}>
      <DateField control={control} name="from" label={t('range.from')} />
      <DateField control={control} name="to" label={t('range.to')} onSubmitEditing={() => apply()} />
      <Stack>
        <ActionButton label={t('range.apply')} onPress={apply} />
        <ActionButton
          emphasis="outlined"
          glyph="code"
          label={t('range.selectOnChart')}
          onPress={onSelectOnChart}
        />
      </Stack>
    </Sheet>
  );
}
