import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { CORNER, GAP, type Tint } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { Glyph, type GlyphName } from './Glyph';
import { Fill, Row } from './layout';
import { Words } from './Words';

const Box = styled(Row)<{ $tint: Tint }>`
  padding: 10px 12px;
  border-radius: ${CORNER.control}px;
  background-color: ${({ theme, $tint }) => theme.tint[$tint]};
`;

interface CalloutProps {
  tint?: Tint;
  glyph?: GlyphName;
  text: string;
  /** Interrupts a screen reader. */
  urgent?: boolean;
  children?: ReactNode;
}

export function Callout({
  tint = 'brand',
  glyph = 'information-circle',
  text,
  urgent,
  children,
}: CalloutProps) {
  return (
    <Box $top $tint={tint}>
      <Glyph name={glyph} ink={tint} size={18} />
      <Fill>
        <Words role={urgent ? 'alert' : undefined}>{text}</Words>
        {children && (
          <Row $wrap $gap="md">
            {children}
          </Row>
        )}
      </Fill>
    </Box>
  );
}

export function FailureNote({ error, children }: { error: unknown; children?: ReactNode }) {
  const { explain } = useWording();
  return error ? (
    <Callout urgent tint="loss" glyph="alert-circle" text={explain(error)}>
      {children}
    </Callout>
  ) : null;
}

const TagBox = styled(Row)<{ $tint: Tint }>`
  align-self: flex-start;
  max-width: 100%;
  padding: 2px ${GAP.sm}px;
  border-radius: ${CORNER.sheet}px;
  background-color: ${({ theme, $tint }) => theme.tint[$tint]};
`;

export function Tag({ text, glyph, tint = 'soft' }: { text: string; glyph?: GlyphName; tint?: Tint }) {
  return (
    <TagBox $gap="xs" $tint={tint}>
      {glyph && <Glyph name={glyph} size={13} ink={tint} />}
      <Words size="caption" weight="medium" ink={tint}>
        {text}
      </Words>
    </TagBox>
  );
}
