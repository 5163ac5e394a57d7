import { type Day, toIso } from '@consolidation/core';
import { FileFault } from './FileFault';

/** Ascending, with one value a day. */
export interface Points {
  days: Day[];
  values: number[];
}

/** One series' or ticker's points in the file's order, each with its line. */
export class PointList {
  private readonly days: Day[] = [];
  private readonly values: number[] = [];
  private readonly lines: number[] = [];

  add(day: Day, value: number, line: number): void {
    this.days.push(day);
    this.values.push(value);
    this.lines.push(line);
  }

  /** A row given twice counts once. A date with two values is refused. */
  inOrder(subject: string): Points {
    const { days, values, lines } = this;
    if (days.every((day, index) => index === 0 || day > days[index - 1])) return { days, values };
    const points: Points = { days: [], values: [] };
    let kept = -1;
    for (const index of [...days.keys()].sort((a, b) => days[a] - days[b])) {
      if (days[index] !== days[kept]) {
        points.days.push(days[index]);
        points.values.push(values[index]);
        kept = index;
      } else if (values[index] !== values[kept]) {
        throw new FileFault(
          `${subject} has two different values for ${toIso(days[index])}, here and on line ${lines[kept]}`,
          lines[index],
        );
      }
    }
    return points;
  }
}
