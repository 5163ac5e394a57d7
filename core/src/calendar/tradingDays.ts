import { type Day, dayOf, isWeekend, partsOf } from './days';

const FIXED_HOLIDAYS = [
  [1, 1],
  [4, 21],
  [5, 1],
  [9, 7],
  [10, 12],
  [11, 2],
  [11, 15],
  [11, 20],
  [12, 24],
  [12, 25],
];
/** Carnival Monday and Tuesday, Good Friday and Corpus Christi. */
const DAYS_FROM_EASTER = [-48, -47, -2, 60];
const FRESH_TRADING_DAYS = 3;

/** The Gregorian computus: the Sunday after the paschal full moon. */
function easter(year: number): Day {
  const golden = year % 19;
  const century = Math.floor(year / 100);
  const epact =
    (century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25) + 19 * golden + 15) % 30;
  const fullMoon = dayOf(year, 3, 21) + epact - (epact === 29 || (epact === 28 && golden > 10) ? 1 : 0);
  return fullMoon + 7 - ((fullMoon + 4) % 7);
}

const closingsByYear = new Map<number, Set<Day>>();

function closings(year: number): Set<Day> {
  let days = closingsByYear.get(year);
  if (!days) {
    let lastWeekday = dayOf(year, 12, 31);
    while (isWeekend(lastWeekday)) lastWeekday--;
    days = new Set([
      ...FIXED_HOLIDAYS.map(([month, date]) => dayOf(year, month, date)),
      ...DAYS_FROM_EASTER.map((offset) => easter(year) + offset),
      lastWeekday,
    ]);
    closingsByYear.set(year, days);
  }
  return days;
}

export const isTradingDay = (day: Day) => !isWeekend(day) && !closings(partsOf(day).year).has(day);

export function isStale(pricedOn: Day, today: Day): boolean {
  let passed = 0;
  for (let day = pricedOn + 1; day <= today; day++) {
    if (isTradingDay(day) && ++passed > FRESH_TRADING_DAYS) return true;
  }
  return false;
}
