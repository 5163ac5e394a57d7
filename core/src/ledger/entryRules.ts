import { BOUNDS, tidyTicker } from '../api/bounds';
import { type HoldingEntry, isAmountEntry } from '../api/entry';
import { entrySchema } from '../api/entrySchema';
import { checked } from '../api/fields';
import { type FieldProblems, InvalidInput } from '../api/problems';
import { type Day, toIso } from '../calendar/days';
import { centsOf, ONE_UNIT } from '../money/exact';
import { signedCents } from './amounts';
import { ledgerOf } from './entryLedger';
import { tidyName, valueLedger } from './holding';
import {
  type DatedSeries,
  inEffectOrder,
  isUnitMovement,
  type Ledger,
  type Movement,
  NO_CLOSES,
} from './ledger';
import { heldAfter } from './units';

const LARGEST_QUANTITY = 10n ** BigInt(BOUNDS.quantityDigits) * ONE_UNIT;

function dateProblems(entry: HoldingEntry, today: string): FieldProblems {
  if (entry.startDate > today) return { startDate: 'date_in_future' };
  if (entry.startDate < BOUNDS.earliestDate) return { startDate: 'date_too_early' };
  const problems: FieldProblems = {};
  const marks = isAmountEntry(entry) ? { balances: entry.balances } : { prices: entry.prices };
  for (const [list, items = []] of Object.entries<{ date: string }[] | undefined>({
    trades: entry.trades,
    ...marks,
  })) {
    const seen = new Set<string>();
    items.forEach(({ date }, index) => {
      const path = `${list}[${index}].date`;
      if (date > today) problems[path] = 'date_in_future';
      else if (date < entry.startDate) problems[path] = 'date_before_start';
      else if (list !== 'trades' && seen.has(date)) problems[path] = 'date_repeated';
      seen.add(date);
    });
  }
  return problems;
}

function fieldOf(ledger: Ledger, movement: Movement, field: string): string {
  const index = ledger.movements.indexOf(movement);
  return index === 0 ? field : `trades[${index - 1}].${field}`;
}

function unitProblems(ledger: Ledger): FieldProblems {
  let held = 0n;
  let splits = 0;
  for (const movement of inEffectOrder(ledger.movements)) {
    const at = (field: string) => fieldOf(ledger, movement, field);
    const before = held;
    held = heldAfter(held, movement);
    if (movement.type === 'split') {
      if (movement.from === movement.to || (before > 0n && held === 0n))
        return { [at('to')]: 'split_invalid' };
      if (++splits > BOUNDS.splitsPerHolding) return { [at('to')]: 'too_many_items' };
      if (held >= LARGEST_QUANTITY) return { [at('to')]: 'too_large' };
    } else if (isUnitMovement(movement)) {
      if (held < 0n) return { [at('quantity')]: 'sell_exceeds_held' };
      if (centsOf(movement.quantity, movement.price) > BOUNDS.amountCents)
        return { [at('quantity')]: 'too_large' };
    }
  }
  return {};
}

function amountProblems(ledger: Ledger): FieldProblems {
  const lastBalance = ledger.marks.at(-1);
  let capital = lastBalance?.value ?? 0;
  for (const movement of inEffectOrder(ledger.movements)) {
    if (!('amountCents' in movement) || (lastBalance && movement.day <= lastBalance.day)) continue;
    capital += signedCents(movement);
    if (movement.type === 'withdrawal' && capital < 0)
      return { [fieldOf(ledger, movement, 'amountCents')]: 'balance_needed' };
  }
  return {};
}

function refuse(problems: FieldProblems): void {
  if (Object.keys(problems).length > 0) throw new InvalidInput(problems);
}

/** Throws if, at these closes, the holding is ever worth more than the stated limit. */
export function checkWorth(ledger: Ledger, closes: DatedSeries, today: Day): void {
  const tooLarge = valueLedger(ledger, closes, today).values.some((cents) => !(cents <= BOUNDS.amountCents));
  if (tooLarge) refuse({ [ledger.keptIn === 'units' ? 'quantity' : 'investedCents']: 'too_large' });
}

/** Checks a manual holding against every rule, for the form and the server alike. Throws `InvalidInput`. */
export function readEntry(input: unknown, today: Day): { entry: HoldingEntry; ledger: Ledger } {
  const given = checked(entrySchema, input) as HoldingEntry;
  refuse(dateProblems(given, toIso(today)));
  const ledger = ledgerOf(given, today);
  refuse(ledger.keptIn === 'units' ? unitProblems(ledger) : amountProblems(ledger));
  checkWorth(ledger, NO_CLOSES, today);
  const entry = {
    ...given,
    name: tidyName(given.name),
    ticker: tidyTicker(given.ticker ?? '') || null,
    institutionId: given.institutionId || null,
    institutionFreeText: given.institutionId ? null : tidyName(given.institutionFreeText ?? ''),
  };
  return { entry, ledger };
}
