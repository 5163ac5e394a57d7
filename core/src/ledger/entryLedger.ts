import { type EntryDetails, type HoldingEntry, isAmountEntry, type TradeEntry } from '../api/entry';
import type { Transaction } from '../api/replies';
import { type Day, toDay, toIso } from '../calendar/days';
import { centsOf, fromMicroCents, quantityText, toMicroCents, toQuantity } from '../money/exact';
import { isUnitMovement, type Ledger, type Mark, type Movement } from './ledger';

export function movementOf(trade: TradeEntry): Movement {
  const day = toDay(trade.date);
  if ('quantity' in trade) {
    return {
      type: trade.type,
      day,
      quantity: toQuantity(trade.quantity),
      price: toMicroCents(trade.priceCents),
    };
  }
  if (trade.type === 'split') return { type: 'split', day, from: trade.from, to: trade.to };
  return { type: trade.type, day, amountCents: trade.amountCents };
}

function tradeOf(movement: Movement): TradeEntry {
  const date = toIso(movement.day);
  if (isUnitMovement(movement)) {
    return {
      type: movement.type,
      date,
      quantity: quantityText(movement.quantity),
      priceCents: fromMicroCents(movement.price),
    };
  }
  if (movement.type === 'split') return { type: 'split', date, from: movement.from, to: movement.to };
  return { type: movement.type, date, amountCents: movement.amountCents };
}

/** A movement's own columns in the list of transactions. */
export function transactionFigures(
  movement: Movement,
): Pick<Transaction, 'type' | 'date' | 'quantity' | 'priceCents' | 'amountCents' | 'from' | 'to'> {
  const amountCents = isUnitMovement(movement) ? centsOf(movement.quantity, movement.price) : 0;
  return { quantity: null, priceCents: null, amountCents, ...tradeOf(movement) };
}

function marksOf(dated: [string, number][], todays: number | null, today: Day): Mark[] {
  const byDay = new Map(dated.map(([date, value]) => [toDay(date), value]));
  if (todays !== null) byDay.set(today, todays);
  return [...byDay].map(([day, value]) => ({ day, value })).sort((a, b) => a.day - b.day);
}

export function ledgerOf(entry: HoldingEntry, today: Day): Ledger {
  const day = toDay(entry.startDate);
  const trades = (entry.trades ?? []).map(movementOf);
  if (isAmountEntry(entry)) {
    const { investedCents: amountCents, balances = [], balanceCents = null } = entry;
    return {
      keptIn: 'amounts',
      movements: [
        { type: 'deposit', day, amountCents, transfer: entry.heldBefore || amountCents === 0 },
        ...trades,
      ],
      marks: marksOf(
        balances.map(({ date, valueCents }) => [date, valueCents]),
        balanceCents,
        today,
      ),
    };
  }
  const { prices = [], priceCents = null } = entry;
  const price = toMicroCents(entry.avgCostCents);
  return {
    keptIn: 'units',
    movements: [
      {
        type: 'buy',
        day,
        quantity: toQuantity(entry.quantity),
        price,
        transfer: entry.heldBefore || price === 0,
      },
      ...trades,
    ],
    marks: marksOf(
      prices.map((typed) => [typed.date, toMicroCents(typed.priceCents)]),
      priceCents === null ? null : toMicroCents(priceCents),
      today,
    ),
  };
}

/** The inverse of `ledgerOf`. */
export function entryOf(
  details: EntryDetails,
  { movements: [opening, ...trades], marks }: Ledger,
): HoldingEntry {
  if (opening.type === 'split') throw new Error('A ledger opens with a buy or a deposit');
  const common = {
    ...details,
    startDate: toIso(opening.day),
    heldBefore: Boolean(opening.transfer),
    trades: trades.map(tradeOf),
  };
  return isUnitMovement(opening)
    ? {
        ...common,
        quantity: quantityText(opening.quantity),
        avgCostCents: fromMicroCents(opening.price),
        prices: marks.map(({ day, value }) => ({ date: toIso(day), priceCents: fromMicroCents(value) })),
      }
    : {
        ...common,
        investedCents: opening.amountCents,
        balances: marks.map(({ day, value }) => ({ date: toIso(day), valueCents: value })),
      };
}
