import type { ProblemCode } from '../api/problems';

export type DecimalMark = ',' | '.';

export type Reading<Value> =
  { value: Value; problem?: undefined } | { value?: undefined; problem: ProblemCode };

const SPELLINGS: Record<DecimalMark, RegExp> = {
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+|[1-9]\d{0,2}(?:\s\d{3})+)(?:,(\d*))?$/,
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?:\s\d{3})+)(?:\.(\d*))?$/,
};
const CURRENCY_AT_EITHER_END = /^([-−+]?)\s*(?:R\$|BRL)\s*|\s*(?:R\$|BRL)$/i;
const LONGEST_NUMBER = 48;

/** The number as a plain decimal such as "-1234.5", if it can be read with this decimal mark. */
export function readDecimal(text: string, mark: DecimalMark): string | null {
  if (text.length > LONGEST_NUMBER) return null;
  const bare = text.trim().replace(CURRENCY_AT_EITHER_END, '$1');
  const match = SPELLINGS[mark].exec(bare.replace(/^[-−+]\s*/, ''));
  if (!match || !(match[1] || match[2])) return null;
  const whole = match[1].replace(/\D/g, '').replace(/^0+/, '') || '0';
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  const size = whole + (fraction && `.${fraction}`);
  return /^[-−]/.test(bare) && size !== '0' ? `-${size}` : size;
}

/**
 * Reads a typed number by the language's decimal mark. The other mark is taken only where it can
 * mean one thing: `20.50` in Portuguese is 20,50, but `1234.567` might be a misplaced thousands mark.
 */
export function readTypedNumber(text: string, mark: DecimalMark): Reading<string> {
  if (text.trim() === '') return { problem: 'required' };
  const native = readDecimal(text, mark);
  if (native !== null) return { value: native };
  const foreign = readDecimal(text, mark === ',' ? '.' : ',');
  if (foreign === null) return { problem: 'not_a_number' };
  return /^\D*0*[1-9]\d*[.,]\d{3,}\D*$/.test(text) ? { problem: 'ambiguous_number' } : { value: foreign };
}

/** Reads typed reais as cents, moving the decimal point in the text so that no float error enters. */
export function readTypedCents(text: string, mark: DecimalMark): Reading<number> {
  const { value, problem } = readTypedNumber(text, mark);
  return problem ? { problem } : { value: Number(`${value}e2`) };
}
