import type { Day } from '@consolidation/core';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { GAP, LEADING, TYPE_SIZE } from '../../../constants/look';
import { useWording } from '../../../contexts/WordingProvider';
import { labelWidth } from '../../../utils/labelWidth';
import { marked } from '../../../utils/notation';
import { Glyph } from '../../common/Glyph';
import { Cell, Row, Stack } from '../../common/layout';
import { Caption, Words } from '../../common/Words';
import { FollowingText } from '../plot/followers';
import { Isolated } from '../plot/following';
import { LineSample } from '../plot/markers';
import type { PlotData, PlotLine } from '../plot/plotData';
import type { Scrub } from '../plot/scrub';

interface LegendProps {
  data: PlotData;
  scrub: Scrub;
  nameOf(line: PlotLine): string;
  textOf(line: PlotLine, day: Day): string;
}

function LineFigure({
  line,
  data: { span },
  scrub,
  textOf,
}: Omit<LegendProps, 'nameOf'> & { line: PlotLine }) {
  const fontSize = TYPE_SIZE.small * useTheme().textScale;
  const { values } = line;
  let largest = values.length - 1;
  for (let index = 0; index < values.length; index++) {
    if (Math.abs(values[index]) > Math.abs(values[largest])) largest = index;
  }
  const longest = marked(`−${textOf(line, span.from + largest)}`, line.estimated?.includes(1));
  return (
    <View
      style={{
        marginLeft: 'auto',
        maxWidth: '100%',
        width: labelWidth(longest, fontSize),
        height: Math.round(fontSize * LEADING),
      }}
    >
      <Isolated>
        <Words figures weight="medium" align="right" testID={`legend-${line.key}`}>
          <FollowingText scrub={scrub} restingDay={span.to} textOn={(day) => textOf(line, day)} />
        </Words>
      </Isolated>
    </View>
  );
}

/** Names each line, with its figure at the end of the range or under the crosshair. */
export function Legend({ nameOf, ...shown }: LegendProps) {
  const { t } = useWording();
  const { lines, flows } = shown.data;
  return (
    <Stack $gap="xs">
      {lines.map((line) => (
        <Row key={line.key} $wrap $gap="none">
          <Cell $least={110}>
            <Row>
              <LineSample slot={line.slot} />
              <Words ink="soft" numberOfLines={2}>
                {nameOf(line)}
              </Words>
            </Row>
          </Cell>
          <LineFigure line={line} {...shown} />
        </Row>
      ))}
      {flows && (
        <Row $wrap $gap="xs">
          <Glyph name="caret-up" size={14} ink="gain" />
          <Caption style={{ marginRight: GAP.sm }}>{t('chart.moneyIn')}</Caption>
          <Glyph name="caret-down" size={14} ink="loss" />
          <Caption>{t('chart.moneyOut')}</Caption>
        </Row>
      )}
    </Stack>
  );
}
