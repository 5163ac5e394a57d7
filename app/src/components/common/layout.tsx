import type { ViewProps } from 'react-native';
import styled from 'styled-components/native';
import { CONTENT_WIDTH, CORNER, GAP } from '../../constants/look';

type Spaced = { $gap?: keyof typeof GAP | 'none' };

const gapOf = ({ $gap = 'sm' }: Spaced) => ($gap === 'none' ? 0 : GAP[$gap]);

export const Stack = styled.View<Spaced>`
  gap: ${gapOf}px;
`;

export const Row = styled.View<Spaced & { $spread?: boolean; $wrap?: boolean; $top?: boolean }>`
  flex-direction: row;
  align-items: ${({ $top }) => ($top ? 'flex-start' : 'center')};
  justify-content: ${({ $spread }) => ($spread ? 'space-between' : 'flex-start')};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  column-gap: ${gapOf}px;
`;

/** Takes the room that is left in a row. */
export const Fill = styled.View`
  flex: 1;
  min-width: 0px;
`;

/** A cell in a wrapping row. It moves to a line of its own when the screen is narrow or the text large. */
export const Cell = styled.View<{ $least?: number }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $least = 120, theme }) => $least * theme.textScale}px;
`;

export const Cells = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${GAP.sm + GAP.xs}px;
`;

/** Keeps content readable on a wide screen. */
export const Column = styled.View<Spaced>`
  width: 100%;
  max-width: ${CONTENT_WIDTH}px;
  align-self: center;
  padding: 0px ${GAP.md}px;
  gap: ${({ $gap = 'md' }) => gapOf({ $gap })}px;
`;

export const Rule = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.border};
`;

const Surface = styled.View<Spaced>`
  padding: ${GAP.md}px;
  gap: ${({ $gap = 'md' }) => gapOf({ $gap })}px;
  border: 1px solid ${({ theme }) => theme.border};
  border-radius: ${CORNER.control}px;
  background-color: ${({ theme }) => theme.card};
`;

// Plain styles, since styled-components would turn these into the older shadow that only iOS draws.
const SOFT = { boxShadow: '0 1px 2px rgba(15, 23, 42, 0.06)' };
const RAISED = { boxShadow: '0 4px 12px rgba(15, 23, 42, 0.12)' };

export function Panel({ raised, style, ...rest }: ViewProps & Spaced & { raised?: boolean }) {
  return <Surface style={[raised ? RAISED : SOFT, style]} {...rest} />;
}
