import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';
import { LEADING, panelWidth, TYPE_SIZE } from '../../constants/look';
import { labelWidth } from '../../utils/labelWidth';
import { Words } from './Words';

/** A panel's largest figure. It shrinks to fit, because an amount broken over two lines misreads. */
export function MainFigure({ text, testID }: { text: string; testID?: string }) {
  const room = panelWidth(useWindowDimensions().width);
  const fontSize = Math.min(TYPE_SIZE.figure * useTheme().textScale, room / labelWidth(text, 1));
  return (
    <Words
      testID={testID}
      figures
      weight="bold"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: Math.round(fontSize * LEADING) }}
    >
      {text}
    </Words>
  );
}
