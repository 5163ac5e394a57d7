import { type Day, lastIndexUpTo } from '../calendar/days';
import { CARRY_DAYS, type DatedSeries, type Ledger } from '../ledger/ledger';
import type { Valuation } from '../ledger/valuation';
import type { SplitRatio } from '../money/exact';

/** Markets have fallen 30% in a day, so a smaller jump counts only when it is almost exactly 2 for 3. */
const SURE_JUMP = 1.75;
const TWO_FOR_THREE_TOLERANCE = 0.04;
const USUAL_FACTORS = [2, 3, 4, 5, 6, 7, 8, 10, 12, 15, 20, 25, 30, 40, 50, 80, 100, 200, 500, 1000];

/** The split that would explain one close following another, or null for an ordinary move. */
export function splitBehind(earlier: number, later: number): SplitRatio | null {
  const jump = earlier > later ? earlier / later : later / earlier;
  if (jump < SURE_JUMP) {
    return earlier > later && Math.abs(jump - 1.5) < TWO_FOR_THREE_TOLERANCE ? { from: 2, to: 3 } : null;
  }
  const distance = (factor: number) => Math.abs(Math.log(jump / factor));
  const factor = USUAL_FACTORS.reduce((best, each) => (distance(each) < distance(best) ? each : best));
  return earlier > later ? { from: 1, to: factor } : { from: factor, to: 1 };
}

/** The first jump in the closes, while units were held, that no recorded split or earlier answer accounts for. */
export function suspectedSplit(
  ledger: Ledger,
  valuation: Valuation,
  closes: DatedSeries,
  ruledOut: readonly Day[],
): (SplitRatio & { day: Day }) | null {
  if (ledger.keptIn === 'amounts') return null;
  const { firstDay, values } = valuation;
  const last = lastIndexUpTo(closes.days, firstDay + values.length - 1);
  for (let index = Math.max(1, lastIndexUpTo(closes.days, firstDay) + 1); index <= last; index++) {
    const ratio = splitBehind(closes.values[index - 1], closes.values[index]);
    if (!ratio) continue;
    const day = closes.days[index];
    const explained =
      day - closes.days[index - 1] > CARRY_DAYS ||
      ruledOut.includes(day) ||
      ledger.movements.some((each) => each.type === 'split' && Math.abs(each.day - day) <= CARRY_DAYS);
    if (!explained && values[day - 1 - firstDay] > 0) return { day, ...ratio };
  }
  return null;
}
