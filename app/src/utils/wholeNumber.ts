/** A typed count, or 0, which no rule accepts, for anything else. */
export const wholeNumber = (text: string) => (/^\s*\d+\s*$/.test(text) ? Number(text) : 0);
