import { readTypedCents, readTypedDate, TICKER_PATTERN, tidyTicker, toIso } from '@consolidation/core';
import { useWatch } from 'react-hook-form';
import { useWording } from '../../contexts/WordingProvider';
import { today, useClose } from '../../hooks/usePortfolio';
import type { HoldingControl } from './typedHolding';

export const quotableTicker = (typed: string) =>
  /[A-Z0-9]/i.test(typed) && TICKER_PATTERN.test(tidyTicker(typed)) ? tidyTicker(typed) : null;

/** The price or balance on the start date, as typed or from the market, if either is known. */
export function useOpeningPrice(control: HoldingControl): number | undefined {
  const { write } = useWording();
  const [keptIn, ticker, startDate] = useWatch({ control, name: ['keptIn', 'ticker', 'startDate'] });
  const [todays, marks] = useWatch({ control, name: [`${keptIn}.todays`, `${keptIn}.marks`] });
  const dayOf = (text: string) => readTypedDate(text, write.dateOrder).value;
  const start = dayOf(startDate);
  const close = useClose(
    keptIn === 'units' ? quotableTicker(ticker) : null,
    start === undefined ? null : toIso(start),
  );
  if (start === undefined) return undefined;
  const typed = start === today() ? todays : marks.find(({ date }) => dayOf(date) === start)?.cents;
  return readTypedCents(typed ?? '', write.decimalMark).value ?? close?.priceCents;
}
