import type { TradeType, Transaction } from '@consolidation/core';
import { useWording } from '../../contexts/WordingProvider';
import type { Ink } from '../../constants/look';
import { tradeTitle } from '../../utils/statementCsv';
import type { GlyphName } from '../common/Glyph';
import { ItemRow } from '../common/rows';
import { Caption, Words } from '../common/Words';
import { shortName } from './PriceSheet';

export const TRADE_STYLE: Record<TradeType, { glyph: GlyphName; ink: Ink }> = {
  buy: { glyph: 'add', ink: 'brand' },
  deposit: { glyph: 'add', ink: 'brand' },
  sell: { glyph: 'remove', ink: 'warning' },
  withdrawal: { glyph: 'remove', ink: 'warning' },
  dividend: { glyph: 'cash', ink: 'gain' },
  jcp: { glyph: 'cash', ink: 'gain' },
  split: { glyph: 'git-branch', ink: 'soft' },
};

/** `named` adds the asset and its institution, for a list that mixes holdings. */
export function TradeRow({ trade, named }: { trade: Transaction; named?: boolean }) {
  const { t, write } = useWording();
  const { quantity, priceCents } = trade;
  const title = tradeTitle(trade, t);
  return (
    <ItemRow
      {...TRADE_STYLE[trade.type]}
      title={named ? `${shortName(trade)} · ${title}` : title}
      detail={write.date(trade.date) + (named ? ` · ${trade.institution}` : '')}
      figures={
        trade.type !== 'split' && (
          <>
            <Words figures weight="bold">
              {write.reais(trade.amountCents)}
            </Words>
            {quantity !== null && priceCents !== null && (
              <Caption figures>{`${write.quantity(quantity)} × ${write.price(priceCents)}`}</Caption>
            )}
          </>
        )
      }
    />
  );
}
