import type { Day } from '@consolidation/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { LEADING, TYPE_SIZE } from '../../../constants/look';
import { useWording } from '../../../contexts/WordingProvider';
import { useSignal } from '../../../utils/signal';
import { Change } from '../../common/Change';
import { Cell, Row, Stack } from '../../common/layout';
import { Caption, Words } from '../../common/Words';
import type { Scrub } from '../plot/scrub';
import { type ChartView, type Performance, standingOn } from './performance';
import { gapSentence, NO_FIGURE, signsSentence, spanTitle, verdict } from './sentences';

interface FiguresProps {
  title: string;
  standing?: ReturnType<typeof standingOn>;
  sentence: string;
  /** Tells the figures under the crosshair from those at rest. */
  testID: string;
}

const Label = memo(function Label({ text }: { text: string }) {
  return <Caption>{text}</Caption>;
});

function Figures({ title, standing, sentence, testID }: FiguresProps) {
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
        <Cell $least={118}>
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
        <Cell $least={164}>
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

export const BlankReadout = () => <Figures testID="readout-blank" title={'\u00a0'} sentence="" />;

interface ReadoutProps {
  performance: Performance;
  view: ChartView;
  isCustom: boolean;
  scrub: Scrub;
}

const AtRest = memo(function AtRest({ performance, view, isCustom }: Omit<ReadoutProps, 'scrub'>) {
  const wording = useWording();
  const [first] = performance.comparisons;
  const signs = signsSentence(performance, wording);
  return (
    <>
      <Figures
        testID="readout"
        title={spanTitle(performance, isCustom, wording)}
        standing={standingOn(performance, performance.span.to)}
        sentence={first ? verdict(performance, first, view, wording) : ''}
      />
      {signs && <Caption>{signs}</Caption>}
    </>
  );
});

function OnDay({ performance, view, day }: Pick<ReadoutProps, 'performance' | 'view'> & { day: Day }) {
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
  return (
    <View>
      <View style={day !== null && { opacity: 0 }}>
        <AtRest {...shown} />
      </View>
      {day !== null && (
        <View aria-hidden style={OVER}>
          <OnDay {...shown} day={day} />
        </View>
      )}
    </View>
  );
}
