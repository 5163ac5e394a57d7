import type { Day } from '../calendar/days';
import { signedCents } from '../ledger/amounts';
import {
  type CashMovement,
  inEffectOrder,
  isUnitMovement,
  type Ledger,
  type Movement,
} from '../ledger/ledger';
import { centsOf, toQuantity } from '../money/exact';
import { splitBehind } from '../prices/splitSuspicion';
import { isGone, type Observation } from './facts';
import { betweenOf, inStep } from './timing';

/** Units are bought at prices that the feed never shows, so a reported amount matches them only so closely. */
const PRICE_DOUBT = 0.01;

const netOf = (movements: CashMovement[]) => movements.reduce((sum, each) => sum + signedCents(each), 0);

const flow = (day: Day, cents: number): CashMovement[] =>
  cents === 0 ? [] : [{ type: cents > 0 ? 'deposit' : 'withdrawal', day, amountCents: Math.abs(cents) }];

function inCash(movement: Movement): CashMovement[] {
  if (movement.type === 'split') return [];
  if (!isUnitMovement(movement)) return [movement];
  const cents = centsOf(movement.quantity, movement.price);
  return flow(movement.day, movement.type === 'buy' ? cents : -cents);
}

/** The worth of the units that came or went, beyond what the reported deposits and withdrawals account for. */
function unreportedCents(from: Observation, to: Observation, reported: CashMovement[]): number {
  const [before, after] = [from, to].map(({ quantity }) => Number(toQuantity(quantity)));
  const priceMove = to.valueCents / after / (from.valueCents / before);
  const onlyRedenominated = splitBehind(1, priceMove) && !splitBehind(from.valueCents, to.valueCents);
  if (before === after || onlyRedenominated) return 0;
  const transfers = reported.filter(({ type }) => type === 'deposit' || type === 'withdrawal');
  const cents = Math.round(to.valueCents * (1 - before / after)) - netOf(transfers);
  const moved = transfers.reduce((sum, { amountCents }) => sum + amountCents, 0);
  return Math.abs(cents) > moved * (Math.abs(priceMove - 1) + PRICE_DOUBT) ? cents : 0;
}

/** The least that must have been there for the movements never to take out more than there was. */
function shortfallOf(movements: CashMovement[]): number {
  let net = 0;
  return movements.reduce((most, each) => Math.max(most, -(net += signedCents(each))), 0);
}

function inferredFlows(from: Observation, to: Observation, reported: CashMovement[]): CashMovement[] {
  if (!isGone(from) && !isGone(to)) return flow(to.day, unreportedCents(from, to, reported));
  const unexplained = to.valueCents - from.valueCents - netOf(reported);
  const arrived = isGone(from) ? Math.max(unexplained, shortfallOf(reported)) : 0;
  // Redeeming more than the last balance is a real gain. Whatever was left unredeemed just went away.
  const left = isGone(to) ? Math.min(0, unexplained - arrived) : 0;
  return [...flow(reported[0]?.day ?? to.day, arrived), ...flow(to.day, left)];
}

/** The history up to the first observation, with the money that it does not account for. */
function openingOf(first: Observation, history: CashMovement[], complete: boolean): CashMovement[] {
  const unexplained = first.valueCents - netOf(history);
  const opensItself = history[0]?.type === 'deposit';
  const remainder = isGone(first) ? flow(first.day, Math.min(0, unexplained)) : [];
  if (opensItself && (complete || unexplained <= 0)) return [...history, ...remainder];
  if (history.length === 0 && isGone(first)) return [];
  const cost = (first.costCents ?? 0) - netOf(history);
  const amountCents = first.costCents && cost > 0 ? cost : Math.max(0, unexplained);
  const day = history[0]?.day ?? first.day;
  return [{ type: 'deposit', day, amountCents, transfer: true }, ...history, ...remainder];
}

export function reconcileAmounts(
  reported: Movement[],
  observed: Observation[],
  historyComplete: boolean,
): Ledger {
  const between = betweenOf(reported.flatMap(inCash));
  const observations = inStep(observed, between, (from, to, movements) =>
    Math.abs(to.valueCents - from.valueCents - netOf(movements)),
  );
  const [first, ...later] = observations;
  const movements = inEffectOrder([
    ...openingOf(first, between(-Infinity, first.day), historyComplete),
    ...later.flatMap((to, index) => {
      const from = observations[index];
      const stretch = between(from.day, to.day);
      return [...stretch, ...inferredFlows(from, to, stretch)];
    }),
  ]);
  const firstDay = movements[0]?.day;
  return {
    keptIn: 'amounts',
    movements,
    marks: observations
      .filter(({ day }) => day >= firstDay)
      .map(({ day, valueCents }) => ({ day, value: valueCents })),
  };
}
