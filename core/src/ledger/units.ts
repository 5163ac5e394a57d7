import type { Day } from '../calendar/days';
import { afterSplit, centsOf, divideHalfUp, PRODUCT_PER_CENT, type Quantity } from '../money/exact';
import { knownPrices } from '../prices/knownPrices';
import { PriceLine } from '../prices/PriceLine';
import { type DatedSeries, inEffectOrder, isUnitMovement, type Ledger, type Movement } from './ledger';
import type { Flow, Valuation } from './valuation';

export function heldAfter(held: Quantity, movement: Movement): Quantity {
  if (movement.type === 'split') return afterSplit(held, movement);
  if (!isUnitMovement(movement)) return held;
  return movement.type === 'buy' ? held + movement.quantity : held - movement.quantity;
}

export function valueUnits(ledger: Ledger, closes: DatedSeries, today: Day): Valuation {
  const ordered = inEffectOrder(ledger.movements).filter((movement) => movement.day <= today);
  const firstDay = ordered[0].day;
  const known = knownPrices(ordered, ledger.marks, closes, today);
  const splits = ordered.filter((movement) => movement.type === 'split');
  const line = new PriceLine(known, splits, firstDay, today);

  const values = new Float64Array(today - firstDay + 1);
  const flows: Flow[] = [];
  let held = 0n;
  // Quantity times price, unrounded, so that re-averaging loses nothing.
  let cost = 0n;
  let averageCost = 0n;

  ordered.forEach((movement, index) => {
    const { day } = movement;
    const remaining = heldAfter(held, movement);
    if (isUnitMovement(movement)) {
      const { quantity, price, transfer, type } = movement;
      const cents = transfer ? line.exactValue(quantity, day) : centsOf(quantity, price);
      flows.push({ day, cents: type === 'buy' ? cents : -cents });
      cost = type === 'buy' ? cost + quantity * BigInt(price) : divideHalfUp(cost * remaining, held);
    } else if (movement.type !== 'split') {
      flows.push({ day, cents: -movement.amountCents });
    }
    held = remaining;
    if (held > 0n) {
      averageCost = divideHalfUp(cost, held);
      line.writeValues(values, held, day, ordered[index + 1]?.day ?? today + 1);
    }
  });

  return {
    firstDay,
    values,
    estimated: line.estimated,
    prices: line.prices,
    flows,
    quantity: held,
    averageCost: Number(averageCost),
    costCents: Number(divideHalfUp(cost, PRODUCT_PER_CENT)),
    pricedOn: known.days.at(-1) ?? null,
  };
}
