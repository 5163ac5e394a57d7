import {
  afterSplit,
  beforeSplit,
  checked,
  InvalidInput,
  isAmountEntry,
  type Position,
  quantityText,
  type SplitAnswer,
  splitFactorField,
  type SuspectedSplit,
  toQuantity,
  withSplitAnswer,
} from '@consolidation/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';
import { useWording } from '../../contexts/WordingProvider';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useHoldingAmendment } from '../../hooks/useHoldingWrites';
import { usePositionDetail } from '../../hooks/usePortfolio';
import { useOffline } from '../../hooks/useReachability';
import { wholeNumber } from '../../utils/wholeNumber';
import { ActionButton } from '../common/ActionButton';
import { Callout, FailureNote } from '../common/Callout';
import { flash } from '../common/FlashStack';
import { Cell, Cells, Stack } from '../common/layout';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { Caption, Words } from '../common/Words';
import { shortName } from './PriceSheet';

const ratioSchema = object({ from: splitFactorField(), to: splitFactorField() });

function readRatio(typed: { from: string; to: string }) {
  const ratio = checked(ratioSchema, { from: wholeNumber(typed.from), to: wholeNumber(typed.to) });
  if (ratio.from === ratio.to) throw new InvalidInput({ to: 'split_invalid' });
  return ratio;
}

/** Asks whether a jump in the closes was a split, and in which units the opening quantity was typed. */
export function SplitSheet({
  position,
  split,
  onClose,
}: {
  position: Position;
  split: SuspectedSplit;
  onClose(): void;
}) {
  const { t, write } = useWording();
  const entry = usePositionDetail(position.id).data?.entry;
  const amendment = useHoldingAmendment(position.id, (saved) => {
    flash(t('holding.saved'));
    if (!saved.suspectedSplit) onClose();
  });
  const { control, handleSubmit } = useCheckedForm(readRatio, {
    from: String(split.from),
    to: String(split.to),
  });
  const [from, to] = useWatch({ control, name: ['from', 'to'] }).map(wholeNumber);

  const record = (answered: SuspectedSplit, answer: SplitAnswer) =>
    amendment.mutate((current) => withSplitAnswer(current, answered, answer));
  const opening = entry && !isAmountEntry(entry) && from > 0 && to > 0 ? toQuantity(entry.quantity) : null;
  const text = (quantity: bigint) => write.quantity(quantityText(quantity));
  const outcomes = opening && {
    before: { before: text(opening), after: text(afterSplit(opening, { from, to })) },
    after: { before: text(beforeSplit(opening, { from, to })), after: text(opening) },
  };

  return (
    <Sheet title={t('split.title', { name: shortName(position) })} onClose={onClose}>
      <Words ink="soft">{t('split.explanation', { date: write.date(split.date) })}</Words>
      <Cells>
        <Cell>
          <TextField control={control} name="from" label={t('form.splitFrom')} inputMode="numeric" />
        </Cell>
        <Cell>
          <TextField control={control} name="to" label={t('form.splitTo')} inputMode="numeric" />
        </Cell>
      </Cells>
      <Words weight="bold">{t('split.question')}</Words>
      {(['before', 'after'] as const).map((answer) => (
        <Stack key={answer} $gap="xs">
          <ActionButton
            emphasis="outlined"
            label={t(`split.${answer}`)}
            disabled={amendment.isPending}
            onPress={handleSubmit((ratio) => record({ ...split, ...ratio }, answer))}
          />
          <Caption align="center">{outcomes ? t('split.outcome', outcomes[answer]) : '\u00a0'}</Caption>
        </Stack>
      ))}
      <FailureNote error={amendment.error} />
      <ActionButton
        emphasis="plain"
        label={t('split.none')}
        disabled={amendment.isPending}
        onPress={() => record(split, 'none')}
      />
    </Sheet>
  );
}

export function SplitPrompt({ position }: { position: Position }) {
  const { t, write } = useWording();
  const offline = useOffline();
  const [open, setOpen] = useState(false);
  const split = position.suspectedSplit;
  if (!split) return null;
  return (
    <>
      <Callout
        tint="warning"
        glyph="git-branch"
        text={t('split.prompt', { name: shortName(position), date: write.date(split.date) })}
      >
        <ActionButton
          emphasis="plain"
          label={t('split.title', { name: shortName(position) })}
          disabled={offline}
          onPress={() => setOpen(true)}
        />
      </Callout>
      {open && (
        <SplitSheet key={split.date} position={position} split={split} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
