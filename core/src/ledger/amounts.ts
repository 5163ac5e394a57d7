import type { Day } from '../calendar/days';
import { divideHalfUp, MICROS_PER_CENT, ONE_UNIT, PRODUCT_PER_CENT } from '../money/exact';
import { CARRY_DAYS, type CashMovement, inEffectOrder, type Ledger, type Mark } from './ledger';
import type { Flow, Valuation } from './valuation';

export const signedCents = ({ type, amountCents }: Pick<CashMovement, 'type' | 'amountCents'>) =>
  type === 'deposit' ? amountCents : -amountCents;

function flowsOf(movements: CashMovement[], firstBalance: Mark | undefined): Flow[] {
  const flows = movements.map((movement) => ({ day: movement.day, cents: signedCents(movement) }));
  if (movements[0].transfer && firstBalance) {
    const others = flows.slice(1).filter(({ day }) => day <= firstBalance.day);
    flows[0].cents = Math.max(0, firstBalance.value - others.reduce((sum, { cents }) => sum + cents, 0));
  }
  return flows;
}

/** Turns the days' capital into values, sharing out the gain that the closing balance shows. */
function shareGain(capital: Float64Array, balance: number): void {
  const gain = BigInt(balance - capital[capital.length - 1]);
  let totalWeight = 0n;
  for (const cents of capital) if (cents > 0) totalWeight += BigInt(cents);
  let weight = 0n;
  capital.forEach((cents, index) => {
    if (cents > 0) weight += BigInt(cents);
    const scaled = BigInt(cents) * totalWeight + gain * weight;
    capital[index] = scaled > 0n ? Number(divideHalfUp(scaled, totalWeight)) : 0;
  });
  capital[capital.length - 1] = balance;
}

function costLeft(movements: CashMovement[], values: Float64Array, firstDay: Day): number {
  // What a day's withdrawals are shares of: its value before any money left.
  const beforeOutflows = new Map<Day, number>();
  for (const { type, day, amountCents } of movements) {
    if (type !== 'deposit')
      beforeOutflows.set(day, (beforeOutflows.get(day) ?? values[day - firstDay]) + amountCents);
  }
  let cost = 0n;
  for (const { type, day, amountCents } of inEffectOrder(movements)) {
    if (type === 'deposit') cost += BigInt(amountCents) * PRODUCT_PER_CENT;
    const whole = beforeOutflows.get(day);
    if (type === 'withdrawal' && whole) {
      cost = divideHalfUp(cost * BigInt(whole - amountCents), BigInt(whole));
      beforeOutflows.set(day, whole - amountCents);
    }
  }
  return Number(divideHalfUp(cost, PRODUCT_PER_CENT));
}

export function valueAmounts(ledger: Ledger, today: Day): Valuation {
  const movements = ledger.movements.filter(
    (each): each is CashMovement => 'amountCents' in each && each.day <= today,
  );
  const balances = ledger.marks.filter(({ day }) => day <= today);
  const firstDay = movements[0].day;
  const flows = flowsOf(movements, balances[0]);

  // Each slot holds its day's net flow, then its capital, and last its value.
  const values = new Float64Array(today - firstDay + 1);
  const estimated = new Uint8Array(values.length);
  for (const { day, cents } of flows) values[day - firstDay] += cents;

  let known: Mark = { day: firstDay - 1, value: 0 };
  const capitalUpTo = (day: Day) => {
    const stretch = values.subarray(known.day + 1 - firstDay, day + 1 - firstDay);
    let capital = known.value;
    stretch.forEach((flow, index) => (stretch[index] = capital += flow));
    return stretch;
  };
  for (const balance of balances) {
    shareGain(capitalUpTo(balance.day), balance.value);
    if (balance.day - known.day > CARRY_DAYS)
      estimated.fill(1, known.day + 1 - firstDay, balance.day - firstDay);
    known = balance;
  }
  capitalUpTo(today).forEach((capital, index, tail) => (tail[index] = Math.max(0, capital)));
  estimated.fill(1, known.day + CARRY_DAYS + 1 - firstDay);

  const costCents = costLeft(movements, values, firstDay);
  return {
    firstDay,
    values,
    estimated,
    prices: values.map((cents) => cents * MICROS_PER_CENT),
    flows,
    quantity: ONE_UNIT,
    averageCost: costCents * MICROS_PER_CENT,
    costCents,
    pricedOn: known.day,
  };
}
