import type { Day } from '@consolidation/core';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { LEADING, TYPE_SIZE } from '../../../constants/look';
import { useWording } from '../../../contexts/WordingProvider';
import { labelWidth } from '../../../utils/labelWidth';
import { marked, type Notation, shownSign } from '../../../utils/notation';
import { Change, Signed, type SignedStyle } from '../../common/Change';
import { Cell, Row, Stack } from '../../common/layout';
import { Caption, Words } from '../../common/Words';
import { FollowingText } from '../plot/followers';
import { type Following, Isolated, useIsScrubbing, useOnDay } from '../plot/following';
import type { Scrub } from '../plot/scrub';
import { type ChartView, type Performance, standingOn } from './performance';
import { gapSentence, NO_FIGURE, signsSentence, spanTitle, verdict } from './sentences';

const ARROW_WIDTH = 16;
const RATE = { size: 'title', weight: 'bold' } as const;
const GAIN = { size: 'body', weight: 'bold' } as const;

/** Room for the longest return and gain of the span, so that the figures keep their places under the crosshair. */
function figureWidths(performance: Performance | null, write: Notation) {
  let rate = 0.1;
  let cents = 100_000;
  performance?.values.forEach((value, index) => {
    rate = Math.max(rate, Math.abs(performance.curve.cumulative[index]));
    cents = Math.max(cents, Math.abs(value - performance.invested[index]));
  });
  const estimated = performance?.estimated.includes(1);
  return {
    rate: ARROW_WIDTH + labelWidth(marked(write.signedPercent(rate), estimated), TYPE_SIZE[RATE.size]),
    gain: ARROW_WIDTH + labelWidth(marked(write.signedReais(cents), estimated), TYPE_SIZE[GAIN.size]),
  };
}

interface FiguresProps extends Record<'title' | 'rate' | 'gain' | 'sentence', ReactNode> {
  performance: Performance | null;
  testID?: string;
}

function Figures({ performance, title, rate, gain, sentence, testID }: FiguresProps) {
  const { t, write } = useWording();
  const { textScale } = useTheme();
  const widths = useMemo(() => figureWidths(performance, write), [performance, write]);
  const lineHeight = (size: keyof typeof TYPE_SIZE) => Math.round(TYPE_SIZE[size] * LEADING * textScale);
  return (
    <Stack $gap="xs" testID={testID}>
      <Caption figures weight="medium">
        {title}
      </Caption>
      <Row $wrap>
        <Cell $least={widths.rate}>
          <Caption>{t('column.return')}</Caption>
          {rate}
        </Cell>
        <Cell $least={widths.gain}>
          <Caption>{t('column.gain')}</Caption>
          <View style={{ minHeight: lineHeight(RATE.size), justifyContent: 'center' }}>{gain}</View>
        </Cell>
      </Row>
      <Words testID={`${testID}-verdict`} weight="medium" style={{ minHeight: 2 * lineHeight('small') }}>
        {sentence}
      </Words>
    </Stack>
  );
}

export function BlankReadout() {
  const blank = (
    <Words {...RATE} ink="soft">
      {NO_FIGURE}
    </Words>
  );
  return <Figures performance={null} title={'\u00a0'} rate={blank} gain={blank} sentence="" />;
}

interface ReadoutProps {
  performance: Performance;
  view: ChartView;
  isCustom: boolean;
  scrub: Scrub;
}

const AtRest = memo(function AtRest({ performance, view, isCustom }: ReadoutProps) {
  const wording = useWording();
  const [first] = performance.comparisons;
  const { rate, gainCents, estimated } = standingOn(performance, performance.span.to);
  const signs = signsSentence(performance, wording);
  return (
    <>
      <Figures
        testID="readout"
        performance={performance}
        title={spanTitle(performance, isCustom, wording)}
        rate={<Change {...RATE} testID="readout-return" rate={rate} estimated={estimated} />}
        gain={<Change {...GAIN} testID="readout-gain" cents={gainCents} estimated={estimated} />}
        sentence={first && verdict(performance, first, view, wording)}
      />
      {signs && <Caption>{signs}</Caption>}
    </>
  );
});

function FollowingChange({
  following,
  signOn,
  textOn,
  ...style
}: SignedStyle & { following: Following; signOn(day: Day): number; textOn(day: Day): string }) {
  return (
    <Signed sign={useOnDay(following, signOn)} {...style}>
      <FollowingText {...following} textOn={textOn} />
    </Signed>
  );
}

function UnderCrosshair({ performance, view, scrub }: ReadoutProps) {
  const wording = useWording();
  const { t, write } = wording;
  const [first] = performance.comparisons;
  const following = { scrub, restingDay: performance.span.to };
  const on = (day: Day) => standingOn(performance, day);
  const dateOn = (day: Day) =>
    on(day).estimated ? t('chart.estimatedDay', { date: write.longDate(day) }) : write.longDate(day);
  const sentenceOn = (day: Day) =>
    day > first.comparedUntil
      ? verdict(performance, first, view, wording)
      : gapSentence(performance, first, day, view, wording);
  return (
    <Figures
      testID="scrubbed"
      performance={performance}
      title={<FollowingText {...following} textOn={dateOn} />}
      rate={
        <FollowingChange
          {...RATE}
          testID="scrubbed-return"
          following={following}
          signOn={(day) => shownSign(on(day).rate)}
          textOn={(day) => marked(write.signedPercent(on(day).rate), on(day).estimated)}
        />
      }
      gain={
        <FollowingChange
          {...GAIN}
          following={following}
          signOn={(day) => Math.sign(on(day).gainCents)}
          textOn={(day) => marked(write.signedReais(on(day).gainCents), on(day).estimated)}
        />
      }
      sentence={first && <FollowingText {...following} textOn={sentenceOn} />}
    />
  );
}

/** The figures for the range. A day's figures cover them without taking their room, so the plot never moves under a finger. */
export function Readout(props: ReadoutProps) {
  const scrubbing = useIsScrubbing(props.scrub);
  return (
    <View>
      <View style={scrubbing && { opacity: 0 }}>
        <AtRest {...props} />
      </View>
      {scrubbing && (
        <Isolated aria-hidden>
          <UnderCrosshair {...props} />
        </Isolated>
      )}
    </View>
  );
}
