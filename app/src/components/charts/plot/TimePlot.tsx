import type { Day } from '@consolidation/core';
import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { panelWidth } from '../../../constants/look';
import { useWording } from '../../../contexts/WordingProvider';
import { BlankSlate } from '../../common/BlankSlate';
import { Crosshair } from './Crosshair';
import { frameOf, plotHeight } from './frame';
import type { PlotData } from './plotData';
import { PlotDrawing } from './PlotDrawing';
import { ScrubSurface, type ScrubSurfaceProps } from './ScrubSurface';

const usePlotHeight = () => plotHeight(useWindowDimensions().width, useTheme().textScale);

/** Holds the plot's place while there is a message instead of lines. */
export function PlotStandIn({ children }: { children?: ReactNode }) {
  return <View style={{ minHeight: usePlotHeight(), justifyContent: 'center' }}>{children}</View>;
}

export function NotEnoughHistory() {
  const { t } = useWording();
  return (
    <PlotStandIn>
      <BlankSlate
        glyph="hourglass"
        title={t('state.notEnoughHistory')}
        text={t('state.notEnoughHistoryText')}
      />
    </PlotStandIn>
  );
}

type TimePlotProps = Omit<ScrubSurfaceProps, 'span' | 'frame' | 'children'> & {
  data: PlotData;
  remarksOn?(day: Day): string;
};

/** Lines over days, with a crosshair. Every line chart in the app is this one. */
export function TimePlot({ data, remarksOn, ...surface }: TimePlotProps) {
  const { write } = useWording();
  const { textScale } = useTheme();
  const height = usePlotHeight();
  // Starting from the usual width lets the first frame have its lines.
  const usualWidth = panelWidth(useWindowDimensions().width);
  const [width, setWidth] = useState(usualWidth);
  const frame = useMemo(
    () => frameOf(data, width, height, textScale, write),
    [data, width, height, textScale, write],
  );
  return (
    <View
      testID="plot"
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      <PlotDrawing data={data} frame={frame} />
      <ScrubSurface span={data.span} frame={frame} {...surface}>
        <Crosshair data={data} frame={frame} scrub={surface.scrub} remarksOn={remarksOn} />
      </ScrubSurface>
    </View>
  );
}
