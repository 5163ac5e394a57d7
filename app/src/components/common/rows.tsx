import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { GAP, type Ink } from '../../constants/look';
import { Glyph, GlyphCircle, type GlyphName } from './Glyph';
import { Cell, Fill, Row } from './layout';
import { Tappable } from './Tappable';
import { Caption, Words } from './Words';

const Padded = styled(Row)`
  padding: 10px 0px;
  column-gap: ${GAP.sm + GAP.xs}px;
`;

const Figures = styled.View`
  align-items: flex-end;
  margin-left: auto;
  max-width: 100%;
`;

interface ItemRowProps {
  glyph: GlyphName;
  ink?: Ink;
  color?: string;
  title: string;
  detail?: string;
  /** Amounts on the right, which drop under the title when there is no room. */
  figures?: ReactNode;
  /** A control on the right. A row that opens something and has no figures gets a chevron instead. */
  control?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

export function ItemRow({
  glyph,
  ink,
  color,
  title,
  detail,
  figures,
  control,
  onPress,
  disabled,
}: ItemRowProps) {
  const content = (
    <Padded>
      <GlyphCircle name={glyph} size={36} ink={ink} color={color} />
      <Fill>
        <Row $wrap>
          <Cell $least={80}>
            <Words weight="medium" ink={ink === 'loss' && !figures ? 'loss' : 'main'} numberOfLines={2}>
              {title}
            </Words>
            {detail ? <Caption>{detail}</Caption> : null}
          </Cell>
          {figures && <Figures>{figures}</Figures>}
        </Row>
      </Fill>
      {control ?? (onPress && !figures && <Glyph name="chevron-forward" size={18} />)}
    </Padded>
  );
  return onPress ? (
    <Tappable label={null} onPress={() => onPress()} disabled={disabled}>
      {content}
    </Tappable>
  ) : (
    content
  );
}

export function FactRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row $spread $wrap>
      <Words ink="soft">{label}</Words>
      <Figures>
        {typeof children === 'string' ? (
          <Words figures weight="medium" align="right">
            {children}
          </Words>
        ) : (
          children
        )}
      </Figures>
    </Row>
  );
}

/** A small label over its figure. Stats line up in columns, unless `snug` sizes each to its text. */
export function Stat({ label, children, snug }: { label: string; children: ReactNode; snug?: boolean }) {
  return (
    <Cell style={snug && { flexBasis: 'auto' }}>
      <Caption>{label}</Caption>
      {typeof children === 'string' ? (
        <Words figures weight="medium">
          {children}
        </Words>
      ) : (
        children
      )}
    </Cell>
  );
}
