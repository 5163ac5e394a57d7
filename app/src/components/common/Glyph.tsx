import Ionicons from '@expo/vector-icons/Ionicons';
import styled, { useTheme } from 'styled-components/native';
import type { Ink } from '../../constants/look';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  ink?: Ink;
  color?: string;
}

export function Glyph({ name, size = 20, ink = 'soft', color }: GlyphProps) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? theme.ink[ink]} />;
}

const TWELVE_PERCENT = '1F';

const Disc = styled.View<{ $size: number; $color: string }>`
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ $color }) => $color + TWELVE_PERCENT};
  align-items: center;
  justify-content: center;
`;

export function GlyphCircle({ name, size = 40, ink = 'brand', color }: GlyphProps) {
  const theme = useTheme();
  return (
    <Disc $size={size} $color={color ?? theme.ink[ink]}>
      <Glyph name={name} size={size / 2} ink={ink} color={color} />
    </Disc>
  );
}
