import {
  ASSET_CLASSES,
  checked,
  dateField,
  type Day,
  InvalidInput,
  namedSpan,
  RANGE_NAMES,
  type Scope,
  type Span,
  textField,
  toDay,
} from '@consolidation/core';
import { object, string } from 'yup';

const viewQuery = object({
  range: string().oneOf(RANGE_NAMES),
  from: dateField(),
  to: dateField(),
  assetClass: string().oneOf(ASSET_CLASSES),
  institution: textField(),
});

/** The part of a portfolio and the days that a query asks for. With nothing said, all of both. */
export function readView(query: unknown): { scope: Scope; spanAt(today: Day): Span } {
  const { range, from, to, assetClass, institution } = checked(viewQuery, query);
  if (assetClass && institution) throw new InvalidInput({ institution: 'invalid' });
  if (range && (from || to)) throw new InvalidInput({ range: 'invalid' });
  if (from && to && to < from) throw new InvalidInput({ to: 'range_reversed' });
  return {
    scope: { assetClass, institution },
    spanAt: (today) =>
      range ? namedSpan(range, today) : { from: from ? toDay(from) : -Infinity, to: to ? toDay(to) : today },
  };
}
