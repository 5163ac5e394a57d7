import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { CORNER, GAP, type Ink, TOUCH_SIZE } from '../../constants/look';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

type Emphasis = 'filled' | 'outlined' | 'plain';

interface ActionProps {
  label: string;
  onPress(): void;
  glyph?: GlyphName;
  disabled?: boolean;
}

const Frame = styled(Tappable)<{ $emphasis: Emphasis; $ink: Ink }>`
  flex-direction: row;
  align-items: center;
  gap: ${GAP.sm}px;
  max-width: 100%;
  min-height: ${({ $emphasis }) => ($emphasis === 'plain' ? TOUCH_SIZE : 48)}px;
  padding: ${GAP.xs}px ${({ $emphasis }) => ($emphasis === 'plain' ? 0 : GAP.sm + GAP.xs)}px;
  border-radius: ${CORNER.control}px;
  border: 1px solid
    ${({ theme, $emphasis, $ink }) => ($emphasis === 'plain' ? 'transparent' : theme.ink[$ink])};
  background-color: ${({ theme, $emphasis, $ink }) => ($emphasis === 'filled' ? theme.ink[$ink] : 'transparent')};
`;

export function ActionButton({
  label,
  onPress,
  glyph,
  disabled,
  busy,
  emphasis = 'filled',
  destructive,
}: ActionProps & { busy?: boolean; emphasis?: Emphasis; destructive?: boolean }) {
  const theme = useTheme();
  const accent = destructive ? 'loss' : 'brand';
  const ink = emphasis === 'filled' ? 'onFill' : accent;
  return (
    <Frame
      label={label}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      $emphasis={emphasis}
      $ink={accent}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={theme.ink[ink]} />
      ) : (
        glyph && <Glyph name={glyph} ink={ink} size={18} />
      )}
      <Words
        size={emphasis === 'plain' ? 'small' : 'body'}
        weight="medium"
        ink={ink}
        align={emphasis === 'plain' ? 'left' : 'center'}
      >
        {label}
      </Words>
    </Frame>
  );
}

const Round = styled(Tappable)<{ $filled?: boolean }>`
  align-items: center;
  border-radius: ${TOUCH_SIZE / 2}px;
  background-color: ${({ theme, $filled }) => ($filled ? theme.ink.brand : 'transparent')};
`;

export function GlyphButton({
  label,
  onPress,
  glyph,
  disabled,
  filled,
  ink = 'soft',
}: ActionProps & { glyph: GlyphName; filled?: boolean; ink?: Ink }) {
  return (
    <Round label={label} onPress={() => onPress()} disabled={disabled} $filled={filled}>
      <Glyph name={glyph} size={filled ? 24 : 22} ink={filled ? 'onFill' : ink} />
    </Round>
  );
}
