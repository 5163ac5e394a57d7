import type { ReactNode } from 'react';
import { type Ink, TYPE_SIZE } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { marked, shownSign } from '../../utils/notation';
import { Glyph } from './Glyph';
import { Row } from './layout';
import { Words, type WordsProps } from './Words';

const LARGEST_ARROW = 20;

const inkOfSign = (sign: number): Ink => (sign > 0 ? 'gain' : sign < 0 ? 'loss' : 'soft');

export type SignedStyle = Pick<WordsProps, 'size' | 'weight' | 'testID'> & {
  /** Drops the arrow, for a dense table. The text's own sign still says what the colour does. */
  bare?: boolean;
};

/** Text in the colour of its sign, after an arrow. */
export function Signed({
  sign,
  children,
  bare,
  size = 'small',
  weight = 'medium',
  testID,
}: SignedStyle & { sign: number; children: ReactNode }) {
  const ink = inkOfSign(sign);
  const words = (
    <Words figures size={size} weight={weight} ink={ink} align={bare ? 'right' : 'left'} testID={testID}>
      {children}
    </Words>
  );
  if (bare) return words;
  return (
    <Row $gap="xs" style={{ flexShrink: 1 }}>
      {sign !== 0 && (
        <Glyph
          name={sign > 0 ? 'arrow-up' : 'arrow-down'}
          size={Math.min(LARGEST_ARROW, TYPE_SIZE[size] - 1)}
          ink={ink}
        />
      )}
      {words}
    </Row>
  );
}

/** A gain, a return, or a gain with its return after it. */
export function Change({
  cents,
  rate,
  estimated,
  ...style
}: SignedStyle & { cents?: number; rate?: number; estimated?: boolean }) {
  const { write } = useWording();
  const percent = rate === undefined ? '' : write.signedPercent(rate);
  const text = cents === undefined ? percent : write.signedReais(cents) + (percent && ` (${percent})`);
  return (
    <Signed sign={cents === undefined ? shownSign(rate ?? 0) : Math.sign(cents)} {...style}>
      {marked(text, estimated)}
    </Signed>
  );
}
