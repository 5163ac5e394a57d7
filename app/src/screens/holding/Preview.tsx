import {
  InvalidInput,
  type MarketClose,
  NO_CLOSES,
  toDay,
  toIso,
  toMicroCents,
  valueLedger,
} from '@consolidation/core';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { Change } from '../../components/common/Change';
import { Row } from '../../components/common/layout';
import { Caption, Words } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';
import { today, useClose } from '../../hooks/usePortfolio';
import type { Notation } from '../../utils/notation';
import { readHolding } from './readHolding';
import type { HoldingControl, TypedHolding } from './typedHolding';
import { quotableTicker } from './useOpeningPrice';

/** Null until the figures typed so far make sense, and some price is known besides what was paid. */
function previewOf(typed: TypedHolding, close: MarketClose | null | undefined, write: Notation) {
  if (typed.keptIn === 'units' && !close && typed.units.todays.trim() === '') return null;
  try {
    const { ledger } = readHolding({ ...typed, name: '-', institution: '-', ticker: '' }, [], today(), write);
    const closes = close
      ? { days: [toDay(close.date)], values: [toMicroCents(close.priceCents)] }
      : NO_CLOSES;
    const { values, costCents } = valueLedger(ledger, closes, today());
    return { valueCents: values[values.length - 1], costCents };
  } catch (error) {
    if (error instanceof InvalidInput) return null;
    throw error;
  }
}

export function Preview({ control }: { control: HoldingControl }) {
  const { t, write } = useWording();
  const typed = useDeferredValue(useWatch({ control }) as TypedHolding);
  const close = useClose(quotableTicker(typed.ticker), toIso(today()));
  const preview = useMemo(() => previewOf(typed, close, write), [typed, close, write]);
  if (!preview) return null;
  return (
    <Row $spread $wrap testID="preview">
      <Row $gap="xs">
        <Caption>{t('form.worthToday')}</Caption>
        <Words figures weight="bold">
          {write.reais(preview.valueCents)}
        </Words>
      </Row>
      <Change cents={preview.valueCents - preview.costCents} />
    </Row>
  );
}
