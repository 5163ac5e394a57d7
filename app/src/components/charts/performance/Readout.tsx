import type { Day } from '@consolidation/core';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { LEADING, TYPE_SIZE } from '../../../constants/look';
import { useWording, type Wording } from '../../../contexts/WordingProvider';
import { labelWidth } from '../../../utils/labelWidth';
import { useSignal } from '../../../utils/signal';
import { Change } from '../../common/Change';
import { Cell, Row, Stack } from '../../common/layout';
import { Caption, Words } from '../../common/Words';
import type { Scrub } from '../plot/scrub';
import { type ChartView, type Performance, standingOn } from './performance';
import { gapSentence, NO_FIGURE, signsSentence, spanTitle, verdict } from './sentences';

const ARROW_WIDTH = 16;

/** Room for the longest return and gain of the span, so that the figures keep their places under the crosshair. */
function figureWidths(performance: Performance | null, { write }: Wording) {
  let rate = 0.1;
  let cents = 100_000;
  performance?.values.forEach((value, index) => {
    rate = Math.max(rate, Math.abs(performance.curve.cumulative[index]));
    cents = Math.max(cents, Math.abs(value - performance.invested[index]));
  });
  const mark = performance?.estimated.includes(1) ? '≈ ' : '';
  return {
    rate: ARROW_WIDTH + labelWidth(mark + write.signedPercent(rate), TYPE_SIZE.title),
    gain: ARROW_WIDTH + labelWidth(mark + write.signedReais(cents), TYPE_SIZE.body),
  };
}

interface FiguresProps {
  title: string;
  standing?: ReturnType<typeof standingOn>;
  sentence: string;
  widths: ReturnType<typeof figureWidths>;
  /** Tells the figures under the crosshair from those at rest. */
  testID: string;
}

const Label = memo(function Label({ text }: { text: string }) {
  return <Caption>{text}</Caption>;
});

function Figures({ title, standing, sentence, widths, testID }: FiguresProps) {
  const { t } = useWording();
  const twoLines = 2 * Math.round(TYPE_SIZE.small * LEADING * useTheme().textScale);
  const blank = (
    <Words size="title" weight="bold" ink="soft">
      {NO_FIGURE}
    </Words>
  );
  return (
    <Stack $gap="xs" testID={testID}>
      <Caption figures weight="medium">
        {title}
      </Caption>
      <Row $wrap>
        <Cell $least={widths.rate}>
          <Label text={t('column.return')} />
          {standing ? (
            <Change
              testID={`${testID}-return`}
              size="title"
              weight="bold"
              rate={standing.rate}
              estimated={standing.estimated}
            />
          ) : (
            blank
          )}
        </Cell>
        <Cell $least={widths.gain}>
          <Label text={t('column.gain')} />
          {standing ? (
            <View style={{ minHeight: Math.round(TYPE_SIZE.title * LEADING), justifyContent: 'center' }}>
              <Change
                testID={`${testID}-gain`}
                size="body"
                weight="bold"
                cents={standing.gainCents}
                estimated={standing.estimated}
              />
            </View>
          ) : (
            blank
          )}
        </Cell>
      </Row>
      <Words testID={`${testID}-verdict`} weight="medium" style={{ minHeight: twoLines }}>
        {sentence}
      </Words>
    </Stack>
  );
}

export function BlankReadout() {
  return (
    <Figures testID="readout-blank" title={'\u00a0'} sentence="" widths={figureWidths(null, useWording())} />
  );
}

interface ReadoutProps {
  performance: Performance;
  view: ChartView;
  isCustom: boolean;
  scrub: Scrub;
}

type Shown = Omit<ReadoutProps, 'scrub'> & Pick<FiguresProps, 'widths'>;

const AtRest = memo(function AtRest({ performance, view, isCustom, widths }: Shown) {
  const wording = useWording();
  const [first] = performance.comparisons;
  const signs = signsSentence(performance, wording);
  return (
    <>
      <Figures
        testID="readout"
        widths={widths}
        title={spanTitle(performance, isCustom, wording)}
        standing={standingOn(performance, performance.span.to)}
        sentence={first ? verdict(performance, first, view, wording) : ''}
      />
      {signs && <Caption>{signs}</Caption>}
    </>
  );
});

function OnDay({ performance, view, widths, day }: Shown & { day: Day }) {
  const wording = useWording();
  const [first] = performance.comparisons;
  const standing = standingOn(performance, day);
  const date = wording.write.longDate(day);
  let sentence = '';
  if (first)
    sentence =
      day > first.comparedUntil
        ? verdict(performance, first, view, wording)
        : gapSentence(performance, first, day, view, wording);
  return (
    <Figures
      testID="scrubbed"
      widths={widths}
      title={standing.estimated ? wording.t('chart.estimatedDay', { date }) : date}
      standing={standing}
      sentence={sentence}
    />
  );
}

const OVER = { ...StyleSheet.absoluteFill, overflow: 'hidden' } as const;

/** The figures for the range. A day's figures cover them without taking their room, so the plot never moves under a finger. */
export function Readout({ scrub, ...shown }: ReadoutProps) {
  const day = useSignal(scrub.day);
  const wording = useWording();
  const widths = useMemo(() => figureWidths(shown.performance, wording), [shown.performance, wording]);
  return (
    <View>
      <View style={day !== null && { opacity: 0 }}>
        <AtRest {...shown} widths={widths} />
      </View>
      {day !== null && (
        <View aria-hidden style={OVER}>
          <OnDay {...shown} widths={widths} day={day} />
        </View>
      )}
    </View>
  );
}
