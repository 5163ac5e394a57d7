import {
  centsField,
  checked,
  InvalidInput,
  type Position,
  priceField,
  readTypedCents,
  withTodaysMark,
} from '@consolidation/core';
import { object } from 'yup';
import { useWording } from '../../contexts/WordingProvider';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useHoldingAmendment } from '../../hooks/useHoldingWrites';
import { ActionButton } from '../common/ActionButton';
import { FailureNote } from '../common/Callout';
import { flash } from '../common/FlashStack';
import { Sheet } from '../common/Sheet';
import { MoneyField } from '../common/TextField';

export const shortName = ({ ticker, name }: Pick<Position, 'ticker' | 'name'>) => ticker ?? name;

/** Takes today's price, or today's balance, of one holding. */
export function PriceSheet({ position, onClose }: { position: Position; onClose(): void }) {
  const { t, write } = useWording();
  const inUnits = position.keptIn === 'units';
  const amendment = useHoldingAmendment(position.id, () => {
    flash(t('holding.saved'));
    onClose();
  });
  const { control, handleSubmit } = useCheckedForm(
    (typed: { cents: string }) => {
      const { value, problem } = readTypedCents(typed.cents, write.decimalMark);
      if (problem) throw new InvalidInput({ cents: problem });
      return checked(object({ cents: (inUnits ? priceField() : centsField()).required() }), { cents: value });
    },
    { cents: '' },
  );
  const save = handleSubmit(({ cents }) => amendment.mutate((entry) => withTodaysMark(entry, cents)));
  return (
    <Sheet title={t('holding.update', { name: shortName(position) })} onClose={onClose}>
      <MoneyField
        autoFocus
        control={control}
        name="cents"
        label={t(inUnits ? 'form.todaysPrice' : 'form.todaysBalance')}
        hint={
          position.priceAt
            ? t('holding.lastKnown', {
                price: write.price(position.priceCents),
                date: write.date(position.priceAt),
              })
            : undefined
        }
        onSubmitEditing={() => save()}
      />
      <FailureNote error={amendment.error} />
      <ActionButton label={t('action.save')} onPress={save} busy={amendment.isPending} />
    </Sheet>
  );
}
