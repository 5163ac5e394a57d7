import { type Day, lastIndexUpTo } from '../calendar/days';
import { CARRY_DAYS, inEffectOrder, isUnitMovement, type Movement } from '../ledger/ledger';
import type { Observation } from './facts';

/** The movements dated after one day and up to another, in the order in which they take effect. */
export type Between<Kind extends Movement> = (after: Day, upTo: Day) => Kind[];

export function betweenOf<Kind extends Movement>(movements: Kind[]): Between<Kind> {
  const ordered = inEffectOrder(movements);
  const days = ordered.map(({ day }) => day);
  return (after, upTo) => ordered.slice(lastIndexUpTo(days, after) + 1, lastIndexUpTo(days, upTo) + 1);
}

/** The observation at `index`, then those up to a week later (`step` 1) or earlier (-1), nearest first. */
export function weekFrom(observations: Observation[], index: number, step: 1 | -1): Observation[] {
  const week: Observation[] = [];
  for (let at = index; Math.abs(observations[at]?.day - observations[index].day) <= CARRY_DAYS; at += step)
    week.push(observations[at]);
  return week;
}

function sizeOf(movement: Movement): number {
  if (movement.type === 'split') return 0;
  return isUnitMovement(movement) ? Number(movement.quantity) : movement.amountCents;
}

/**
 * Leaves out the observations that are merely out of step with a transaction. A trade made after the day's last
 * sync, or one that settles two days later, would otherwise read as money leaving and then coming back.
 *
 * `unexplained` measures, in the movements' own units, what they leave unaccounted for between two observations.
 */
export function inStep<Kind extends Movement>(
  observations: Observation[],
  between: Between<Kind>,
  unexplained: (from: Observation, to: Observation, movements: Kind[]) => number,
): Observation[] {
  const gap = (from: Observation, to: Observation) => unexplained(from, to, between(from.day, to.day));
  const couldExplain = (open: number) => (movement: Kind) => open > 0 && sizeOf(movement) <= 2 * open;
  // The movements that did not show in the first observation after them.
  const unseen = new Set(
    observations.slice(1).flatMap((to, index) => {
      const from = observations[index];
      return between(from.day, to.day).filter(couldExplain(gap(from, to)));
    }),
  );
  const closes = (open: number, from: Observation, to: Observation) =>
    between(from.day, to.day).some((movement) => unseen.has(movement) && couldExplain(open)(movement)) &&
    gap(from, to) < open / 2;

  // The first has nothing before it to disagree with, but it too may have come before its own day's trades.
  const [first, second] = observations;
  for (const movement of between(first.day - 1, first.day)) unseen.add(movement);
  const firstCameEarly = second && closes(gap(first, second), { ...first, day: first.day - 1 }, second);
  const start = firstCameEarly ? 1 : 0;

  const kept = [observations[start]];
  for (let index = start + 1; index < observations.length; index++) {
    const anchor = kept[kept.length - 1];
    const open = gap(anchor, observations[index]);
    const ahead = weekFrom(observations, index, 1).findIndex((later) => closes(open, anchor, later));
    index += Math.max(0, ahead);
    kept.push(observations[index]);
  }
  return kept;
}
