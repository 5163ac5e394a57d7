import { type DatedSeries, type Day, toIso } from '@consolidation/core';
import { FileFault } from './FileFault';

const FIRST_CAPACITY = 4;

function enlarged<List extends Int32Array | Float64Array>(list: List, larger: List): List {
  larger.set(list);
  return larger;
}

/** One series' or ticker's points in the file's order, each with its line. Typed arrays keep millions of them small. */
export class PointList {
  private days = new Int32Array(FIRST_CAPACITY);
  private values = new Float64Array(FIRST_CAPACITY);
  private lines = new Int32Array(FIRST_CAPACITY);
  private count = 0;

  add(day: Day, value: number, line: number): void {
    if (this.count === this.days.length) {
      const capacity = Math.ceil(1.5 * this.count);
      this.days = enlarged(this.days, new Int32Array(capacity));
      this.values = enlarged(this.values, new Float64Array(capacity));
      this.lines = enlarged(this.lines, new Int32Array(capacity));
    }
    this.days[this.count] = day;
    this.values[this.count] = value;
    this.lines[this.count++] = line;
  }

  /** A row given twice counts once. A date with two values is refused. */
  inOrder(subject: string): DatedSeries {
    const { lines, count } = this;
    const days = this.days.subarray(0, count);
    const values = this.values.subarray(0, count);
    if (days.every((day, index) => index === 0 || day > days[index - 1])) return { days, values };
    const kept: number[] = [];
    for (const index of [...days.keys()].sort((a, b) => days[a] - days[b])) {
      const last = kept[kept.length - 1];
      if (days[index] !== days[last]) kept.push(index);
      else if (values[index] !== values[last]) {
        throw new FileFault(
          `${subject} has two different values for ${toIso(days[index])}, here and on line ${lines[last]}`,
          lines[index],
        );
      }
    }
    return {
      days: Int32Array.from(kept, (index) => days[index]),
      values: Float64Array.from(kept, (index) => values[index]),
    };
  }
}
