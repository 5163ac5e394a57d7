/** The stated limits of one market file. A year of COTAHIST is about 90 MB zipped and 700 MB of text. */
export const FILE_BOUNDS = {
  seriesBytes: 10e6,
  closesCsvBytes: 50e6,
  zipBytes: 250e6,
  cotahistBytes: 1500e6,
  closes: 4_000_000,
  tickers: 50_000,
  /** Counts a ticker once for each calendar year in which it has a close, as the rows are stored. */
  tickerYears: 100_000,
} as const;
