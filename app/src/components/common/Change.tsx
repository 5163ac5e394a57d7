import { type Ink, TYPE_SIZE } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { shownSign } from '../../utils/notation';
import { Glyph } from './Glyph';
import { Row } from './layout';
import { Words, type WordsProps } from './Words';

export const inkOfSign = (sign: number): Ink => (sign > 0 ? 'gain' : sign < 0 ? 'loss' : 'soft');

type ChangeProps = Pick<WordsProps, 'size' | 'weight' | 'testID'> & {
  /** A gain, a return, or a gain with its return after it. */
  cents?: number;
  rate?: number;
  estimated?: boolean;
  /** Drops the arrow, for a dense table. The sign still says what the colour does. */
  bare?: boolean;
};

export function Change({
  cents,
  rate,
  estimated,
  bare,
  size = 'small',
  weight = 'medium',
  testID,
}: ChangeProps) {
  const { write } = useWording();
  const sign = cents === undefined ? shownSign(rate ?? 0) : Math.sign(Math.round(cents));
  const percent = rate === undefined ? '' : write.signedPercent(rate);
  const text = cents === undefined ? percent : write.signedReais(cents) + (percent && ` (${percent})`);
  const words = (
    <Words
      figures
      size={size}
      weight={weight}
      ink={inkOfSign(sign)}
      align={bare ? 'right' : 'left'}
      testID={testID}
    >
      {estimated ? `≈\u00a0${text}` : text}
    </Words>
  );
  if (bare) return words;
  return (
    <Row $gap="xs" style={{ flexShrink: 1 }}>
      {sign !== 0 && (
        <Glyph
          name={sign > 0 ? 'arrow-up' : 'arrow-down'}
          size={Math.min(20, TYPE_SIZE[size] - 1)}
          ink={inkOfSign(sign)}
        />
      )}
      {words}
    </Row>
  );
}
