import {
  clampSpan,
  type Day,
  flagsFromRuns,
  namedSpan,
  type PriceHistory,
  type RangeName,
  toDay,
} from '@consolidation/core';
import { useMemo, useState } from 'react';
import { useWording } from '../../contexts/WordingProvider';
import { marked } from '../../utils/notation';
import { useSignal } from '../../utils/signal';
import { FactRow } from '../common/rows';
import { RangePicker } from '../common/Segments';
import { Caption } from '../common/Words';
import type { PlotData } from './plot/plotData';
import { type Scrub, useScrub } from './plot/scrub';
import { NotEnoughHistory, TimePlot } from './plot/TimePlot';

function pricePlot({ firstDate, priceCents, estimated }: PriceHistory, range: RangeName): PlotData {
  const firstDay = toDay(firstDate);
  const lastDay = firstDay + priceCents.length - 1;
  // A price has no 0% day before its first, so the span starts on the first day itself.
  const span = clampSpan(namedSpan(range, lastDay), firstDay + 1, lastDay);
  const start = span.from - firstDay;
  const line = {
    key: 'price',
    slot: 0,
    values: Float64Array.from(priceCents.slice(start)),
    estimated: flagsFromRuns(estimated, priceCents.length).subarray(start),
  };
  return { span, unit: 'cents', lines: [line] };
}

function FollowingPrice({
  scrub,
  restingDay,
  priceOn,
}: {
  scrub: Scrub;
  restingDay: Day;
  priceOn(day: Day): string;
}) {
  const { write } = useWording();
  const day = useSignal(scrub.day) ?? restingDay;
  return <FactRow label={write.date(day)}>{priceOn(day)}</FactRow>;
}

export function PriceChart({ history, title }: { history: PriceHistory; title: string }) {
  const { t, write } = useWording();
  const [range, setRange] = useState<RangeName>('ALL');
  const data = useMemo(() => pricePlot(history, range), [history, range]);
  const {
    span,
    lines: [{ values, estimated }],
  } = data;
  const scrub = useScrub(span);
  const priceOn = (day: Day) =>
    marked(write.roundedPrice(values[day - span.from]), estimated?.[day - span.from]);
  const describe = (day: Day) => `${write.longDate(day)}, ${priceOn(day)}`;

  if (span.to === span.from) return <NotEnoughHistory />;
  return (
    <>
      <FollowingPrice scrub={scrub} restingDay={span.to} priceOn={priceOn} />
      <TimePlot
        data={data}
        scrub={scrub}
        summary={[title, describe(span.from), describe(span.to)].join('. ')}
        describe={describe}
      />
      <RangePicker value={range} onChange={setRange} />
      {estimated?.includes(1) && <Caption>{t('caveat.estimated')}</Caption>}
    </>
  );
}
