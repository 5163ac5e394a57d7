import {
  type AnySchema,
  type InferType,
  type Lazy,
  number,
  object,
  type ObjectShape,
  string,
  ValidationError,
} from 'yup';
import { isIsoDate } from '../calendar/days';
import { fromMicroCents, QUANTITY_DECIMALS, toMicroCents } from '../money/exact';
import { BOUNDS, TICKER_PATTERN, tidyTicker } from './bounds';
import { type FieldProblems, InvalidInput, isProblemCode, type ProblemCode } from './problems';

// A schema's messages are problem codes. Each rule passes an absent value, which `required` alone judges.
export const rule = <Value>(code: ProblemCode, holds: (value: Value) => boolean) => ({
  name: code,
  message: code,
  skipAbsent: true,
  test: (value: Value | null | undefined) => holds(value as Value),
});

export const exactObject = <Shape extends ObjectShape>(shape: Shape) =>
  object(shape).noUnknown('unknown_field').required('required');

/** PostgreSQL cannot store a NUL, and no control character belongs in a name. */
export const textField = (longest: number = BOUNDS.textLength) =>
  string()
    .max(longest, 'text_too_long')
    .test(rule('invalid', (text: string) => !/[\u0000-\u0008\u000e-\u001f\u007f]/.test(text)));

export const nameField = () =>
  textField()
    .required('required')
    .test(rule('required', (text: string) => text.trim() !== ''));

export const tickerField = () =>
  string()
    .nullable()
    .test(
      rule('ticker_invalid', (text: string) => text.trim() === '' || TICKER_PATTERN.test(tidyTicker(text))),
    );

export const dateField = () => string().test(rule('not_a_date', isIsoDate));

export const centsField = () =>
  number().min(0, 'must_not_be_negative').max(BOUNDS.amountCents, 'too_large').integer('too_many_decimals');

export const priceField = () =>
  number()
    .min(0, 'must_not_be_negative')
    .max(BOUNDS.priceCents, 'too_large')
    .test(rule('too_many_decimals', (cents: number) => fromMicroCents(toMicroCents(cents)) === cents));

export const splitFactorField = () =>
  number()
    .required('required')
    .integer('split_invalid')
    .min(1, 'split_invalid')
    .max(BOUNDS.splitFactor, 'too_large');

function quantityProblem(text: string): ProblemCode | null {
  const match = /^(-?)(\d+)(?:\.(\d+))?$/.exec(text);
  if (!match) return 'not_a_number';
  if (match[1] || Number(text) === 0) return 'must_be_positive';
  if (match[2].length > BOUNDS.quantityDigits) return 'too_large';
  return /[1-9]/.test((match[3] ?? '').slice(QUANTITY_DECIMALS)) ? 'too_many_decimals' : null;
}

export const quantityField = () =>
  string().test('quantity', (text, { createError }) => {
    const problem = typeof text === 'string' && quantityProblem(text);
    return !problem || createError({ message: problem });
  });

/** Returns the value untouched, or throws `InvalidInput`. Nothing is cast: yup would read "1 2" as 12. */
export function checked<Schema extends AnySchema | Lazy<unknown>>(
  schema: Schema,
  value: unknown,
): InferType<Schema> {
  try {
    return schema.validateSync(value, { strict: true, abortEarly: false, disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: FieldProblems = {};
    for (const { path, message } of error.inner.length > 0 ? error.inner : [error]) {
      fields[path ?? ''] ??= isProblemCode(message) ? message : 'invalid';
    }
    throw new InvalidInput(fields);
  }
}
