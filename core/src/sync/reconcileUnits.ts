import { BOUNDS } from '../api/bounds';
import type { Day } from '../calendar/days';
import {
  inEffectOrder,
  isUnitMovement,
  type Ledger,
  type Movement,
  type UnitMovement,
} from '../ledger/ledger';
import { heldAfter } from '../ledger/units';
import { beforeSplit, type MicroCents, type Quantity, toMicroCents, toQuantity } from '../money/exact';
import { type Observation, pricePerUnit } from './facts';
import { betweenOf, inStep } from './timing';
import { heldFrom, unreportedSplits } from './unreportedSplits';

const transfer = (day: Day, change: Quantity, price: MicroCents): UnitMovement => ({
  type: change > 0n ? 'buy' : 'sell',
  day,
  quantity: change > 0n ? change : -change,
  price,
  transfer: true,
});

function heldBefore(held: Quantity, movement: Movement): Quantity {
  if (movement.type === 'split') return beforeSplit(held, movement);
  const before = held - heldAfter(0n, movement);
  return before > 0n ? before : 0n;
}

/** What was there before the feed's history begins, found by undoing that history. */
function openingOf(first: Observation, history: Movement[]): UnitMovement[] {
  const seen = toQuantity(first.quantity);
  const quantity = history.reduceRight(heldBefore, seen);
  if (quantity === 0n) return [];
  const cost = first.costCents !== null && seen > 0n ? pricePerUnit(first.costCents, seen) : first.price;
  const splits = history.filter((movement) => movement.type === 'split');
  const unsplitCost = Math.round(splits.reduce((price, { from, to }) => (price * to) / from, cost));
  // The day before a trade is the one that takes the trade's price.
  const day = history.length > 0 ? history[0].day - 1 : first.day;
  return [transfer(day, quantity, Math.min(unsplitCost, toMicroCents(BOUNDS.priceCents)))];
}

function usable(movement: Movement): Movement[] {
  // With no quantity these say nothing of units. What they did shows in the next observation.
  if (movement.type === 'deposit' || movement.type === 'withdrawal') return [];
  return [isUnitMovement(movement) && movement.price === 0 ? { ...movement, transfer: true } : movement];
}

export function reconcileUnits(reported: Movement[], observed: Observation[]): Ledger {
  const known = reported.flatMap(usable);
  const all = [...known, ...unreportedSplits(observed, betweenOf(known))];
  const between = betweenOf(all);
  const observations = inStep(
    observed,
    betweenOf(all.filter((movement) => !('amountCents' in movement))),
    (from, to, movements) => Math.abs(Number(toQuantity(to.quantity) - heldFrom(from, movements))),
  );

  const movements: Movement[] = openingOf(observations[0], between(-Infinity, observations[0].day));
  let held = movements.reduce(heldAfter, 0n);
  let lastDay = -Infinity;
  let lastPrice = 0;
  const add = (movement: Movement) => {
    // Income or a split from before the first units arrived has nothing to apply to.
    if (movements.length > 0 || movement.type === 'buy') movements.push(movement);
    held = heldAfter(held, movement);
  };

  for (const { day, quantity, price } of observations) {
    for (const movement of between(lastDay, day)) {
      if (movement.type === 'sell' && movement.quantity > held)
        add(transfer(movement.day, movement.quantity - held, movement.price));
      add(movement);
    }
    lastDay = day;
    lastPrice = price || lastPrice;
    if (toQuantity(quantity) !== held) add(transfer(day, toQuantity(quantity) - held, lastPrice));
  }

  const firstDay = movements[0]?.day;
  return {
    keptIn: 'units',
    movements: inEffectOrder(movements),
    marks: observations
      .filter(({ day, price }) => price > 0 && day >= firstDay)
      .map(({ day, price }) => ({ day, value: price })),
  };
}
