import type { Period, PortfolioSummary, Snapshot } from '../api/replies';
import { dayOf, monthEnd, partsOf, toIso } from '../calendar/days';
import { type Consolidation, historyOf, type Scope, shareOf } from './consolidation';
import { dailyReturnOn, type History, lastDayOf, netFlowOn, valueOn } from './history';
import { isEstimatedOn, outcomeOf, type Span, spanWithin } from './ranges';

const CLOSED_MONTHS_LISTED = 24;

/** Both ends included. */
export function snapshotsOf(history: History, { from, to }: Span): Snapshot[] {
  const snapshots: Snapshot[] = [];
  for (let day = Math.max(from, history.firstDay); day <= Math.min(to, lastDayOf(history)); day++) {
    snapshots.push({
      date: toIso(day),
      valueCents: valueOn(history, day),
      netFlowCents: netFlowOn(history, day),
      dailyReturn: dailyReturnOn(history, day),
      estimated: isEstimatedOn(history, day),
    });
  }
  return snapshots;
}

/** Months and then years, each newest first. */
export function periodsOf(history: History): Period[] {
  if (history.values.length === 0) return [];
  const today = lastDayOf(history);
  const periods: Period[] = [];
  for (let back = 0; back <= CLOSED_MONTHS_LISTED && monthEnd(today, -back) >= history.firstDay; back++) {
    const span = { from: monthEnd(today, -back - 1), to: monthEnd(today, -back) };
    periods.push({ period: toIso(span.to).slice(0, 7), partial: back === 0, ...outcomeOf(history, span) });
  }
  const thisYear = partsOf(today).year;
  for (let year = thisYear; year >= partsOf(history.firstDay).year; year--) {
    const span = { from: dayOf(year, 1, 0), to: dayOf(year, 12, 31) };
    periods.push({ period: String(year), partial: year === thisYear, ...outcomeOf(history, span) });
  }
  return periods;
}

/** The headline figures are the scope's; the rows always divide the whole portfolio. */
export function summaryOf(
  consolidation: Consolidation,
  span: Span,
  scope: Scope,
): Omit<PortfolioSummary, 'lastSyncAt'> {
  const history = historyOf(consolidation, scope);
  const { from, to } = spanWithin(history, span);
  const { endValueCents, ...outcome } = outcomeOf(history, span);
  const wholeCents = outcomeOf(consolidation.total, span).endValueCents;
  const names = new Map(
    consolidation.positions.map((position) => [position.institutionKey, position.institution]),
  );

  const rows = <Key, Label>(parts: Map<Key, History>, label: (key: Key) => Label) =>
    [...parts]
      .map(([key, part]) => {
        const { endValueCents: valueCents, gainCents, return: rate, estimated } = outcomeOf(part, span);
        return {
          ...label(key),
          valueCents,
          share: shareOf(valueCents, wholeCents),
          gainCents,
          return: rate,
          estimated,
        };
      })
      .sort((a, b) => b.valueCents - a.valueCents);

  return {
    from: toIso(from),
    to: toIso(to),
    valueCents: endValueCents,
    ...outcome,
    byClass: rows(consolidation.byClass, (assetClass) => ({ assetClass })),
    byInstitution: rows(consolidation.byInstitution, (key) => ({ key, name: names.get(key) ?? key })),
  };
}
