import type { Day } from '@consolidation/core';
import { useTheme } from 'styled-components/native';
import { useWording } from '../../../contexts/WordingProvider';
import { useSignal } from '../../../utils/signal';
import { Glyph } from '../../common/Glyph';
import { Fill, Row, Stack } from '../../common/layout';
import { Caption, Words } from '../../common/Words';
import { LineSample } from '../plot/markers';
import type { PlotData, PlotLine } from '../plot/plotData';
import type { Scrub } from '../plot/scrub';

interface LegendProps {
  data: PlotData;
  scrub: Scrub;
  nameOf(line: PlotLine): string;
  textOf(line: PlotLine, day: Day): string;
}

function FollowingFigure({ line, data, scrub, textOf }: Omit<LegendProps, 'nameOf'> & { line: PlotLine }) {
  const day = useSignal(scrub.day) ?? data.span.to;
  return (
    <Words figures weight="medium" align="right" testID={`legend-${line.key}`}>
      {textOf(line, day)}
    </Words>
  );
}

/** Names each line, with its figure at the end of the range or under the crosshair. */
export function Legend({ nameOf, ...shown }: LegendProps) {
  const { t } = useWording();
  const Entry = useTheme().textScale > 1.4 ? Stack : Row;
  const { lines, flows } = shown.data;
  return (
    <Stack $gap="xs">
      {lines.map((line) => (
        <Entry key={line.key} $gap="xs">
          <Row style={{ flexGrow: 1, flexShrink: 1 }}>
            <LineSample slot={line.slot} />
            <Fill>
              <Words ink="soft" numberOfLines={2}>
                {nameOf(line)}
              </Words>
            </Fill>
          </Row>
          <Row style={{ flexShrink: 0, justifyContent: 'flex-end' }}>
            <FollowingFigure line={line} {...shown} />
          </Row>
        </Entry>
      ))}
      {flows && (
        <Row $wrap $gap="xs">
          <Glyph name="caret-up" size={14} ink="gain" />
          <Caption style={{ marginRight: 8 }}>{t('chart.moneyIn')}</Caption>
          <Glyph name="caret-down" size={14} ink="loss" />
          <Caption>{t('chart.moneyOut')}</Caption>
        </Row>
      )}
    </Stack>
  );
}
