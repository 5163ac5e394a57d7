import { BOUNDS } from '../api/bounds';
import type { Day } from '../calendar/days';
import { movementOf, transactionFigures } from '../ledger/entryLedger';
import { valueLedger } from '../ledger/holding';
import { isUnitMovement, type Ledger, NO_CLOSES } from '../ledger/ledger';
import type { HoldingFacts } from './facts';
import { reconcileAmounts } from './reconcileAmounts';
import { reconcileUnits } from './reconcileUnits';

/**
 * The ledger that ends at the feed's own figures, in which whatever the transactions do not explain is a flow
 * and never a return. Null where the feed has never shown anything held.
 */
export function reconcile({
  keptIn,
  transactions,
  observations,
  historyComplete,
}: HoldingFacts): Ledger | null {
  const reported = transactions.map(movementOf);
  const ledger =
    keptIn === 'units'
      ? reconcileUnits(reported, observations)
      : reconcileAmounts(reported, observations, historyComplete);
  return ledger.movements.length > 0 ? ledger : null;
}

/** Each figure of a feed can be within the stated limits while what they add up to is not. */
export function isWithinBounds(ledger: Ledger, today: Day): boolean {
  const { movements } = ledger;
  const fits = (cents: number) => cents <= BOUNDS.amountCents;
  return (
    movements.length <= BOUNDS.tradesPerHolding &&
    movements.filter(({ type }) => type === 'split').length <= BOUNDS.splitsPerHolding &&
    movements.every((each) => !isUnitMovement(each) || Number.isSafeInteger(each.price)) &&
    movements.every((each) => fits(transactionFigures(each).amountCents)) &&
    (ledger.keptIn === 'amounts' || ledger.marks.every(({ value }) => Number.isSafeInteger(value))) &&
    valueLedger(ledger, NO_CLOSES, Math.max(today, movements[0].day)).values.every(fits)
  );
}
