import type { Position } from '@consolidation/core';

type Figures = Pick<Position, 'valueCents' | 'costCents' | 'gainCents'>;

export function totalsOf(positions: Position[]): Figures {
  const sum = (field: keyof Figures) => positions.reduce((total, position) => total + position[field], 0);
  return { valueCents: sum('valueCents'), costCents: sum('costCents'), gainCents: sum('gainCents') };
}

/** Undefined with no cost to divide by. */
export const gainRate = ({ gainCents, costCents }: Figures) =>
  costCents > 0 ? gainCents / costCents : undefined;
