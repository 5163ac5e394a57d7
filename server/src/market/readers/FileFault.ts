/** Why a market file cannot be loaded. The message names the line, where one is at fault. */
export class FileFault extends Error {
  readonly line?: number;

  constructor(cause: string, line?: number) {
    super(line === undefined ? cause : `Line ${line}: ${cause}`);
    this.line = line;
  }
}

export class FileTooLarge extends FileFault {
  constructor(what: string, limitBytes: number) {
    super(`${what} can have at most ${limitBytes / 1e6} MB`);
  }
}

const LONGEST_QUOTE = 60;

/** A piece of a file, safe to show and to store: short, and with its control characters escaped. */
export const quoted = (text: string) =>
  JSON.stringify(text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text);
