import { CARRY_DAYS, inEffectOrder, type Movement, type SplitMovement } from '../ledger/ledger';
import { heldAfter } from '../ledger/units';
import { ONE_UNIT, type SplitRatio, toQuantity } from '../money/exact';
import { splitBehind } from '../prices/splitSuspicion';
import type { Observation } from './facts';
import { type Between, weekFrom } from './timing';

/** How far the market may move a price on top of its split. */
const LARGEST_OWN_MOVE = 1.3;

export const heldFrom = (start: Observation, movements: Movement[]) =>
  movements.reduce(heldAfter, toQuantity(start.quantity));

/** The ratio that takes one quantity to the other, if the price fell or rose by about its reciprocal. */
function ratioBetween(
  start: Observation,
  end: Observation,
  reported: Movement[],
  jump: { day: number; before: number; after: number },
): SplitRatio | undefined {
  const seen = toQuantity(end.quantity);
  const unsplit = heldFrom(start, reported);
  if (seen === 0n || unsplit <= 0n || seen === unsplit) return undefined;
  const fits = (ratio: SplitRatio | null): ratio is SplitRatio => {
    if (!ratio) return false;
    const ownMove = (jump.after * ratio.to) / (jump.before * ratio.from);
    const held = heldFrom(start, inEffectOrder([...reported, { type: 'split', day: jump.day, ...ratio }]));
    // The fraction of a share that a split leaves is sold off.
    const matches = seen === held || seen === held - (held % ONE_UNIT);
    return matches && Math.max(ownMove, 1 / ownMove) <= LARGEST_OWN_MOVE;
  };
  return [splitBehind(Number(seen), Number(unsplit)), splitBehind(jump.before, jump.after)].find(fits);
}

/** Splits that show only in the figures. Custodians often credit the new shares days after the price moves. */
export function unreportedSplits(observations: Observation[], between: Between<Movement>): SplitMovement[] {
  const quoted = observations.filter(({ price }) => price > 0);
  return quoted.slice(1).flatMap(({ day, price }, index): SplitMovement[] => {
    const previous = quoted[index];
    if (!splitBehind(previous.price, price)) return [];
    if (between(previous.day - CARRY_DAYS, day + CARRY_DAYS).some(({ type }) => type === 'split')) return [];
    const jump = { day, before: previous.price, after: price };
    for (const start of weekFrom(quoted, index, -1)) {
      for (const end of weekFrom(quoted, index + 1, 1)) {
        const ratio = ratioBetween(start, end, between(start.day, end.day), jump);
        if (ratio) return [{ type: 'split', day, ...ratio }];
      }
    }
    return [];
  });
}
