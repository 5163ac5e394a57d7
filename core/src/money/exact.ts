/** A count of units, in hundred-millionths. */
export type Quantity = bigint;
/** A price per unit, in millionths of a cent. Always a whole number. */
export type MicroCents = number;

export const QUANTITY_DECIMALS = 8;
export const ONE_UNIT: Quantity = 100_000_000n;
export const MICROS_PER_CENT = 1_000_000;
/** What a quantity times a price is divided by to give cents. */
export const PRODUCT_PER_CENT = ONE_UNIT * BigInt(MICROS_PER_CENT);

/** Reads a plain decimal such as "12.5" as a whole number of `decimals`-th places. */
function scaledDecimal(text: string, decimals: number): bigint {
  const [whole, fraction = ''] = text.split('.');
  return BigInt(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

function decimalText(scaled: bigint, decimals: number): string {
  const digits = scaled.toString().padStart(decimals + 1, '0');
  const fraction = digits.slice(-decimals).replace(/0+$/, '');
  return digits.slice(0, -decimals) + (fraction && `.${fraction}`);
}

export const toQuantity = (text: string): Quantity => scaledDecimal(text, QUANTITY_DECIMALS);
export const quantityText = (quantity: Quantity) => decimalText(quantity, QUANTITY_DECIMALS);

export const toMicroCents = (cents: number): MicroCents => Math.round(cents * MICROS_PER_CENT);
/** A balance can be too large for its millionths to be exact, and is whole cents anyway. */
export const fromMicroCents = (price: MicroCents) =>
  price > Number.MAX_SAFE_INTEGER ? Math.round(price / MICROS_PER_CENT) : Math.round(price) / MICROS_PER_CENT;

/** For a numerator of 0 or more and a positive denominator. */
export const divideHalfUp = (numerator: bigint, denominator: bigint) =>
  (2n * numerator + denominator) / (2n * denominator);

export const centsOf = (quantity: Quantity, price: MicroCents) =>
  Number(divideHalfUp(quantity * BigInt(price), PRODUCT_PER_CENT));

export interface SplitRatio {
  from: number;
  to: number;
}

export const afterSplit = (quantity: Quantity, { from, to }: SplitRatio): Quantity =>
  divideHalfUp(quantity * BigInt(to), BigInt(from));

export const beforeSplit = (quantity: Quantity, { from, to }: SplitRatio): Quantity =>
  afterSplit(quantity, { from: to, to: from });
