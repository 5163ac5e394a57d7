import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { Slice } from 'victory-native/lib/components/victory-primitives/slice';
import { Caption, Words } from '../common/Words';

const SIZE = 210;
const THICKNESS = 28;

interface DonutProps {
  /** Shares add up to 1, or are all 0. */
  parts: { key: string; share: number; color: string }[];
  caption: string;
  figure: string;
  summary: string;
}

export function Donut({ parts, caption, figure, summary }: DonutProps) {
  const { muted, card } = useTheme();
  const shown = parts.filter(({ share }) => share > 0);
  const angleAt = (index: number) => shown.slice(0, index).reduce((sum, { share }) => sum + share * 360, 0);
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ width: SIZE, height: SIZE, alignSelf: 'center' }}
    >
      <Svg testID="donut" width={SIZE} height={SIZE}>
        {shown.length === 0 && (
          <Circle
            cx={SIZE / 2}
            cy={SIZE / 2}
            r={(SIZE - THICKNESS) / 2}
            fill="none"
            stroke={muted}
            strokeWidth={THICKNESS}
          />
        )}
        <G transform={`translate(${SIZE / 2}, ${SIZE / 2})`}>
          {shown.map(({ key, color }, index) => (
            <Slice
              key={key}
              sliceStartAngle={angleAt(index)}
              sliceEndAngle={angleAt(index + 1)}
              radius={SIZE / 2 - 1}
              innerRadius={SIZE / 2 - THICKNESS}
              pathComponent={<Path fill={color} stroke={card} strokeWidth={shown.length > 1 ? 2 : 0} />}
            />
          ))}
        </G>
      </Svg>
      <View
        style={[
          StyleSheet.absoluteFill,
          { alignItems: 'center', justifyContent: 'center', padding: THICKNESS },
        ]}
      >
        <Caption maxFontSizeMultiplier={1.2}>{caption}</Caption>
        <Words figures weight="bold" align="center" maxFontSizeMultiplier={1.2}>
          {figure}
        </Words>
      </View>
    </View>
  );
}
