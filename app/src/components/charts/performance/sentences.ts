import { type Day, toIso, type Transaction } from '@consolidation/core';
import type { Wording } from '../../../contexts/WordingProvider';
import { marked, shownSign } from '../../../utils/notation';
import { tradeTitle } from '../../../utils/statementCsv';
import type { PlotData, PlotLine } from '../plot/plotData';
import {
  type ChartView,
  type Comparison,
  gapOn,
  INVESTED_LINE,
  type Performance,
  PORTFOLIO_LINE,
  standingOn,
} from './performance';

const TRADES_NAMED = 3;
/** Over a few days a rate is near 0, and "50,000% of CDI" tells nobody anything. */
const LARGEST_SPOKEN_RATIO = 10;
export const NO_FIGURE = '—';

/** Portuguese gives these a feminine article. */
const FEMININE_CODES = /^(SELIC|POUPANCA|TR|PTAX|NASDAQ)/;
const naming = (code: string) => ({
  code,
  context: FEMININE_CODES.test(code) ? ('feminine' as const) : undefined,
});

/** "3.2 points above the CDI · 124% of CDI", or in the value view the same in reais. */
export function gapSentence(
  performance: Performance,
  comparison: Comparison,
  day: Day,
  view: ChartView,
  { t, write }: Wording,
) {
  const gap = gapOn(performance, comparison, day);
  const name = naming(comparison.benchmark.code);
  if (!gap) return t('verdict.none', name);
  if (view === 'value') {
    const amount = write.reais(Math.abs(gap.cents));
    return t(gap.cents > 0 ? 'verdict.more' : gap.cents < 0 ? 'verdict.less' : 'verdict.same', {
      ...name,
      amount,
    });
  }
  const size = Math.abs(gap.points * 100);
  const points = write.decimal(size, size < 1 ? 2 : 1);
  const side = shownSign(gap.points);
  const words = t(side > 0 ? 'verdict.above' : side < 0 ? 'verdict.below' : 'verdict.level', {
    ...name,
    points,
  });
  return gap.ratio === null || gap.ratio >= LARGEST_SPOKEN_RATIO
    ? words
    : `${words} · ${t('verdict.ratio', { ...name, ratio: write.percent(gap.ratio, 0) })}`;
}

/** The comparison for the whole span, cut short, and saying so, where the data is. */
export function verdict(
  performance: Performance,
  comparison: Comparison,
  view: ChartView,
  wording: Wording,
): string {
  const { t, write } = wording;
  const { from, to } = performance.span;
  const until = comparison.comparedUntil;
  if (until <= from || !comparison.covers) return t('verdict.none', naming(comparison.benchmark.code));
  const sentence = gapSentence(performance, comparison, until, view, wording);
  const qualified = standingOn(performance, until).estimated
    ? t('verdict.estimated', { sentence })
    : sentence;
  return until < to
    ? t('verdict.until', { sentence: qualified, date: write.date(until).replace(/ /g, '\u00a0') })
    : qualified;
}

export function signsSentence({ outcome }: Performance, { t }: Wording): string | null {
  const sign = shownSign(outcome.return);
  if (sign * outcome.gainCents >= 0) return null;
  return t(sign > 0 ? 'verdict.upButLost' : 'verdict.downButGained');
}

/** A young portfolio's span starts on the eve of its first transaction, which is the date that its owner knows. */
export function spanTitle(
  { span, shortened, history }: Performance,
  isCustom: boolean,
  { t, write }: Wording,
): string {
  if (shortened && !isCustom) return t('range.since', { date: write.date(history.firstDay) });
  return `${write.date(span.from)} – ${write.date(span.to)}`;
}

export function lineName(
  { key }: PlotLine,
  { comparisons }: Performance,
  view: ChartView,
  { t }: Wording,
): string {
  if (key === PORTFOLIO_LINE) return t(view === 'return' ? 'chart.portfolio' : 'column.value');
  if (key === INVESTED_LINE) return t('chart.invested');
  if (view === 'value') return t('chart.sameMoney', naming(key));
  return comparisons.find(({ benchmark }) => benchmark.code === key)?.benchmark.name ?? key;
}

export function lineFigure(
  { values, estimated }: PlotLine,
  { span, unit }: PlotData,
  day: Day,
  { write }: Wording,
): string {
  const index = day - span.from;
  if (Number.isNaN(values[index])) return NO_FIGURE;
  const figure = unit === 'return' ? write.signedPercent(values[index]) : write.reais(values[index]);
  const isGuess =
    unit === 'return' ? index > 0 && (estimated?.[index] || estimated?.[0]) : estimated?.[index];
  return marked(figure, isGuess);
}

/** The day's trades or, while they are not at hand, its money in and out. */
function dayRemarks(
  { history }: Performance,
  trades: Map<string, Transaction[]> | null,
  day: Day,
  { t, write }: Wording,
): string[] {
  if (!trades) {
    const index = day - history.firstDay;
    const flows = [
      ['chart.moneyIn', history.moneyIn[index]],
      ['chart.moneyOut', history.moneyOut[index]],
    ] as const;
    return flows
      .filter(([, cents]) => cents > 0)
      .map(([label, cents]) => `${t(label)} ${write.reais(cents)}`);
  }
  const ofDay = trades.get(toIso(day)) ?? [];
  const named = ofDay.slice(0, TRADES_NAMED).map((trade) => {
    const words = [tradeTitle(trade, t), trade.ticker ?? trade.name];
    return (trade.type === 'split' ? words : [...words, write.reais(trade.amountCents)]).join(' ');
  });
  return ofDay.length > TRADES_NAMED
    ? [...named, t('andMore', { number: ofDay.length - TRADES_NAMED })]
    : named;
}

/** Each day is worded once, since the crosshair asks for it several times in a move. */
export function remarksByDay(
  performance: Performance,
  trades: Map<string, Transaction[]> | null,
  wording: Wording,
) {
  const worded = new Map<Day, string>();
  return (day: Day) => {
    const text = worded.get(day) ?? dayRemarks(performance, trades, day, wording).join('\n');
    worded.set(day, text);
    return text;
  };
}
