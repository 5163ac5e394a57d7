import {
  type Day,
  type FieldProblems,
  type HoldingEntry,
  type Institution,
  InvalidInput,
  nameKey,
  type Reading,
  readEntry,
  readTypedCents,
  readTypedDate,
  readTypedNumber,
  toIso,
  type TradeEntry,
} from '@consolidation/core';
import type { Notation } from '../../utils/notation';
import { wholeNumber } from '../../utils/wholeNumber';
import type { KeptIn, TypedHolding, TypedTrade } from './typedHolding';

/** Reads typed text field by field, noting each problem under the field's path. */
class FieldReader {
  readonly problems: FieldProblems = {};
  private readonly write: Notation;

  constructor(write: Notation) {
    this.write = write;
  }

  cents = (path: string, text: string) => this.take(path, readTypedCents(text, this.write.decimalMark), 1);
  optionalCents = (path: string, text: string) => (text.trim() === '' ? undefined : this.cents(path, text));
  quantity = (path: string, text: string) =>
    this.take(path, readTypedNumber(text, this.write.decimalMark), '1');
  date = (path: string, text: string) => toIso(this.take(path, readTypedDate(text, this.write.dateOrder), 0));

  /** The stand-in lets the other fields be checked in the same pass. */
  private take<Value>(path: string, reading: Reading<Value>, standIn: Value): Value {
    if (!reading.problem) return reading.value;
    this.problems[path] = reading.problem;
    return standIn;
  }
}

function tradeOf(typed: TypedTrade, path: string, read: FieldReader): TradeEntry {
  const { type } = typed;
  const date = read.date(`${path}.date`, typed.date);
  if (type === 'split') return { type, date, from: wholeNumber(typed.from), to: wholeNumber(typed.to) };
  if (type === 'buy' || type === 'sell') {
    return {
      type,
      date,
      quantity: read.quantity(`${path}.quantity`, typed.quantity),
      priceCents: read.cents(`${path}.priceCents`, typed.priceCents),
    };
  }
  return { type, date, amountCents: read.cents(`${path}.amountCents`, typed.amountCents) };
}

function entryOf(
  typed: TypedHolding,
  institutions: Institution[],
  today: Day,
  read: FieldReader,
): HoldingEntry {
  const { keptIn, assetClass, ticker, heldBefore, notSplitOn } = typed;
  const ledger = typed[keptIn];
  const listed = institutions.find(({ name }) => nameKey(name) === nameKey(typed.institution));
  const trades = ledger.trades.map((trade, index) => tradeOf(trade, `${keptIn}.trades.${index}`, read));
  const common = {
    assetClass,
    name: typed.name,
    ticker,
    ...(listed ? { institutionId: listed.id } : { institutionFreeText: typed.institution }),
    startDate: read.date('startDate', typed.startDate),
    heldBefore,
    notSplitOn,
    trades,
  };
  const cost = read.cents(`${keptIn}.cost`, ledger.cost);
  const todays = read.optionalCents(`${keptIn}.todays`, ledger.todays);
  const marks = ledger.marks.map(({ date, cents }, index) => ({
    date: read.date(`${keptIn}.marks.${index}.date`, date),
    cents: read.cents(`${keptIn}.marks.${index}.cents`, cents),
  }));

  // Two values for one day would leave one of them silently unused.
  const contradicts = (date: string, cents: number) =>
    date === toIso(today) && todays !== undefined && todays !== cents;
  marks.forEach(({ date, cents }, index) => {
    if (contradicts(date, cents)) read.problems[`${keptIn}.marks.${index}.date`] = 'date_repeated';
  });
  if (keptIn === 'units') {
    const prices = marks.map(({ date, cents }) => ({ date, priceCents: cents }));
    return {
      ...common,
      quantity: read.quantity('quantity', typed.quantity),
      avgCostCents: cost,
      priceCents: todays,
      prices,
    };
  }

  ledger.trades.forEach(({ type, left }, index) => {
    const path = `amounts.trades.${index}.left`;
    const cents = type === 'withdrawal' ? read.optionalCents(path, left) : undefined;
    if (cents === undefined) return;
    const { date } = trades[index];
    const sameDay = marks.find((mark) => mark.date === date);
    if (cents < 0) read.problems[path] = 'must_not_be_negative';
    else if (!Number.isInteger(cents)) read.problems[path] = 'too_many_decimals';
    else if (contradicts(date, cents) || (sameDay && sameDay.cents !== cents))
      read.problems[path] = 'date_repeated';
    else if (!sameDay) marks.push({ date, cents });
  });
  return {
    ...common,
    investedCents: cost,
    balanceCents: todays,
    balances: marks.map(({ date, cents }) => ({ date, valueCents: cents })),
  };
}

/** Renames the API's field paths to the form's. */
export function inFormPaths(problems: FieldProblems, keptIn: KeptIn): FieldProblems {
  const rename = (path: string) =>
    path
      .replace(/^(avgCostCents|investedCents)$/, `${keptIn}.cost`)
      .replace(/^(priceCents|balanceCents)$/, `${keptIn}.todays`)
      .replace(/^(?:prices|balances)\[(\d+)\]\.(?:priceCents|valueCents)$/, `${keptIn}.marks.$1.cents`)
      .replace(/^(?:prices|balances)\[(\d+)\]/, `${keptIn}.marks.$1`)
      .replace(/^trades\[(\d+)\]/, `${keptIn}.trades.$1`)
      .replace(/^(trades|prices|balances)$/, `${keptIn}.cost`)
      .replace(/^institution.+/, 'institution');
  return Object.fromEntries(Object.entries(problems).map(([path, code]) => [rename(path), code]));
}

/** The typed form as a checked entry and its ledger. Throws `InvalidInput` with the form's own paths. */
export function readHolding(typed: TypedHolding, institutions: Institution[], today: Day, write: Notation) {
  const read = new FieldReader(write);
  const entry = entryOf(typed, institutions, today, read);
  const unread = Object.keys(read.problems).length > 0;
  try {
    const accepted = readEntry(entry, today);
    if (!unread) return accepted;
  } catch (error) {
    if (!(error instanceof InvalidInput)) throw error;
    // A sum or a date that rests on a stand-in says nothing of what the user meant.
    const sound = Object.entries(error.fields).filter(
      ([, code]) => !unread || !/^(date_|sell_|balance_|too_large)/.test(code),
    );
    throw new InvalidInput({ ...inFormPaths(Object.fromEntries(sound), typed.keptIn), ...read.problems });
  }
  throw new InvalidInput(read.problems);
}
