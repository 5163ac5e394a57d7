import type { AssetClass, InstitutionKind } from '@consolidation/core';
import type { GlyphName } from '../components/common/Glyph';

/** `color` indexes the theme's series, so that a class looks the same on every screen. */
export const CLASS_STYLE: Record<AssetClass, { glyph: GlyphName; color: number }> = {
  stocks: { glyph: 'trending-up', color: 0 },
  fixed_income: { glyph: 'shield-checkmark', color: 2 },
  treasury: { glyph: 'flag', color: 1 },
  funds: { glyph: 'layers', color: 3 },
  etf: { glyph: 'globe', color: 4 },
  reit: { glyph: 'business', color: 5 },
  pension: { glyph: 'umbrella', color: 6 },
  crypto: { glyph: 'logo-bitcoin', color: 7 },
  other: { glyph: 'cube', color: 8 },
};

export const KIND_GLYPH: Record<InstitutionKind, GlyphName> = {
  bank: 'business',
  broker: 'trending-up',
  insurer_pension: 'umbrella',
};
