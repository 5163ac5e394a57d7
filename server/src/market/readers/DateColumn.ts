import { type DateOrder, type DateReadings, type Day, readDate } from '@consolidation/core';
import { FileFault, quoted } from './FileFault';

interface Cell {
  text: string;
  line: number;
}

/** Collects a file's dates, and settles from all of them whether the day or the month comes first. */
export class DateColumn {
  private readonly readings: DateReadings[] = [];
  /** A file of closes repeats each date once per ticker. */
  private readonly known = new Map<string, DateReadings>();
  private readonly proof: Partial<Record<DateOrder, Cell>> = {};
  private twoWays?: Cell;
  private dotted = false;

  /** Whether the dates name months, as in 01/2024. */
  get wholeMonths(): boolean {
    return this.readings[0].wholeMonth;
  }

  add(text: string, line: number): void {
    this.readings.push(this.known.get(text) ?? this.firstSight({ text, line }));
  }

  /** `usualOrder` is the publisher's own, where the file shows who that is. */
  settle(usualOrder?: DateOrder): (index: number) => Day {
    const { dayFirst, monthFirst } = this.proof;
    if (dayFirst && monthFirst) {
      const [earlier, later] = [dayFirst, monthFirst].sort((a, b) => a.line - b.line);
      throw new FileFault(
        `${quoted(later.text)} has its day and month the other way round from ${quoted(earlier.text)} on line ${earlier.line}`,
        later.line,
      );
    }
    const order = monthFirst ? 'monthFirst' : dayFirst || this.dotted ? 'dayFirst' : usualOrder;
    if (!order && this.twoWays) {
      throw new FileFault(
        `the date ${quoted(this.twoWays.text)} is ambiguous: no row shows whether the day or the month comes first. Write the dates as YYYY-MM-DD`,
        this.twoWays.line,
      );
    }
    return (index) => this.readings[index][order ?? 'dayFirst'] as Day;
  }

  private firstSight(cell: Cell): DateReadings {
    const { text, line } = cell;
    const reading = readDate(text);
    const { dayFirst, monthFirst, wholeMonth } = reading;
    if (dayFirst === null && monthFirst === null) {
      throw new FileFault(text ? `${quoted(text)} is not a date` : 'the date is missing', line);
    }
    if (/^\d\d-\d\d-\d\d(?!\d)/.test(text)) {
      throw new FileFault(`the date ${quoted(text)} is ambiguous: write its year in four digits`, line);
    }
    if (this.readings.length > 0 && wholeMonth !== this.wholeMonths) {
      throw new FileFault(`with ${quoted(text)}, the dates mix days and whole months`, line);
    }
    if (dayFirst === null) this.proof.monthFirst ??= cell;
    else if (monthFirst === null) this.proof.dayFirst ??= cell;
    else if (dayFirst !== monthFirst) this.twoWays ??= cell;
    this.dotted ||= /^\d\d?\.\d\d?\./.test(text);
    this.known.set(text, reading);
    return reading;
  }
}
