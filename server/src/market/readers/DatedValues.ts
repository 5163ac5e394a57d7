import type { DateOrder, DecimalMark } from '@consolidation/core';
import { plainWords, saysNoValue } from './cells';
import { DateColumn } from './DateColumn';
import { FileFault } from './FileFault';
import { NumberColumn } from './NumberColumn';

/** The order of dates that a header vouches for, where the dates themselves leave it open. */
function usualOrder(header: string[], mark?: DecimalMark): DateOrder | undefined {
  const names = header.map(plainWords);
  if (names.includes('data') && mark === ',') return 'dayFirst';
  const isEnglishInvesting = names.join() === 'date,price,open,high,low,vol,change';
  return isEnglishInvesting ? 'monthFirst' : undefined;
}

/** A file's dates and values as they are read, row by row, before their conventions are known. */
export class DatedValues {
  readonly lines: number[] = [];
  readonly dates = new DateColumn();
  readonly numbers = new NumberColumn();
  skippedRows = 0;

  constructor(private readonly header: string[] = []) {}

  /** False for a row that says that it has no value. */
  add(date: string, value: string, line: number): boolean {
    if (saysNoValue(value)) {
      this.skippedRows++;
      return false;
    }
    this.dates.add(date, line);
    this.numbers.add(value, line);
    this.lines.push(line);
    return true;
  }

  settle(isPossible: (value: number) => boolean) {
    if (this.lines.length === 0) throw new FileFault('The file has no rows with a date and a value');
    return {
      dayAt: this.dates.settle(usualOrder(this.header, this.numbers.provenMark)),
      values: this.numbers.settle(isPossible),
    };
  }
}
