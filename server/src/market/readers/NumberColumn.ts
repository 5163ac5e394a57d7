import type { DecimalMark } from '@consolidation/core';
import { numberIn } from './cells';
import { FileFault, quoted } from './FileFault';

interface Cell {
  text: string;
  line: number;
}

const MARKS: DecimalMark[] = ['.', ','];

const onlyOne = (marks: DecimalMark[]) => (marks.length === 1 ? marks[0] : undefined);

/** Collects a file's values, and settles from all its cells which mark is the decimal one. */
export class NumberColumn {
  /** The first value that carries a percent sign. */
  percentage?: Cell;
  private readonly readings: Record<DecimalMark, number[]> = { '.': [], ',': [] };
  private readonly proof: Partial<Record<DecimalMark, Cell>> = {};
  private readonly seenBeside = new Set<DecimalMark>();
  private twoWays?: Cell;

  /** The mark that a value, or else the other columns, can only be read with. */
  get provenMark(): DecimalMark | undefined {
    return onlyOne(MARKS.filter((mark) => this.proof[mark])) ?? onlyOne([...this.seenBeside]);
  }

  add(text: string, line: number): void {
    const withPoint = this.read(text, '.');
    const withComma = this.read(text, ',');
    if (Number.isNaN(withPoint) && Number.isNaN(withComma)) {
      throw new FileFault(text ? `${quoted(text)} is not a number` : 'the value is missing', line);
    }
    if (Number.isNaN(withComma)) this.prove('.', { text, line });
    else if (Number.isNaN(withPoint)) this.prove(',', { text, line });
    else if (withPoint !== withComma) this.twoWays ??= { text, line };
    if (text.endsWith('%')) this.percentage ??= { text, line };
  }

  /** Takes evidence from a cell of another column, such as a volume of `8,30B`. */
  witness(text: string): void {
    if (this.proof['.'] || this.proof[',']) return;
    const number = text.replace(/[KMB]$/, '');
    const mark = onlyOne(MARKS.filter((candidate) => !Number.isNaN(numberIn(number, candidate))));
    if (mark) this.seenBeside.add(mark);
  }

  /** Where no cell shows the mark, a reading that gives impossible values is ruled out. */
  settle(isPossible: (value: number) => boolean): number[] {
    const { provenMark, twoWays, readings } = this;
    if (provenMark || !twoWays) return readings[provenMark ?? '.'];
    const possible = MARKS.filter((mark) => readings[mark].every(isPossible));
    if (possible.length < 2) return readings[possible[0] ?? '.'];
    const [small, large] = MARKS.map((mark) => numberIn(twoWays.text, mark)).sort((a, b) => a - b);
    throw new FileFault(
      `the number ${quoted(twoWays.text)} is ambiguous: it could be ${small} or ${large}, and no cell shows the decimal mark. Write a value with four decimals, or leave out the thousands marks`,
      twoWays.line,
    );
  }

  private read(text: string, mark: DecimalMark): number {
    const value = numberIn(text, mark);
    this.readings[mark].push(value);
    return value;
  }

  private prove(mark: DecimalMark, cell: Cell): void {
    const other = this.proof[mark === '.' ? ',' : '.'];
    if (other) {
      throw new FileFault(
        `${quoted(cell.text)} has another decimal mark than ${quoted(other.text)} on line ${other.line}`,
        cell.line,
      );
    }
    this.proof[mark] ??= cell;
  }
}
