import { isListedClass, type Transaction } from '@consolidation/core';
import { useMemo, useState } from 'react';
import { ActionButton } from '../../components/common/ActionButton';
import { BlankSlate, Unloaded } from '../../components/common/BlankSlate';
import { ListChip } from '../../components/common/ChoiceSheet';
import { Row } from '../../components/common/layout';
import { LongList, Page } from '../../components/common/Page';
import { Caption } from '../../components/common/Words';
import { TradeRow } from '../../components/holdings/TradeRow';
import { WhenInvested } from '../../components/holdings/WhenInvested';
import { useWording } from '../../contexts/WordingProvider';
import { useStatement } from '../../hooks/usePortfolio';
import { useStatementExport } from '../../hooks/useStatementExport';

const ANY = '';

function Statement({ transactions }: { transactions: Transaction[] }) {
  const { t, write } = useWording();
  const exporting = useStatementExport();
  const [month, setMonth] = useState(ANY);
  const [ticker, setTicker] = useState(ANY);

  const { trades, months, tickers } = useMemo(() => {
    const listed = transactions.filter(({ assetClass }) => isListedClass(assetClass));
    const distinct = (valueOf: (trade: Transaction) => string | null) =>
      [...new Set(listed.map(valueOf))].filter((value) => value !== null);
    return {
      trades: listed,
      months: distinct(({ date }) => date.slice(0, 7)).map((value) => ({
        value,
        label: write.month(`${value}-01`),
      })),
      tickers: distinct((trade) => trade.ticker)
        .sort()
        .map((value) => ({ value, label: value })),
    };
  }, [transactions, write]);
  const rows = useMemo(
    () =>
      trades.filter((trade) => trade.date.startsWith(month) && (ticker === ANY || trade.ticker === ticker)),
    [trades, month, ticker],
  );

  if (trades.length === 0)
    return <BlankSlate glyph="receipt" title={t('state.empty')} text={t('statement.onlyListed')} />;
  return (
    <LongList
      items={rows}
      keyExtractor={({ id }) => id}
      row={(trade) => <TradeRow named trade={trade} />}
      header={
        <>
          <Row $wrap>
            <ListChip
              label={t('statement.month')}
              choices={[{ value: ANY, label: t('statement.allMonths') }, ...months]}
              value={month}
              onChange={setMonth}
            />
            <ListChip
              label={t('column.ticker')}
              choices={[{ value: ANY, label: t('statement.allTickers') }, ...tickers]}
              value={ticker}
              onChange={setTicker}
            />
          </Row>
          <Row $spread $wrap style={{ marginTop: -16 }}>
            <Caption>{t('statement.rows', { number: write.decimal(rows.length, 0) })}</Caption>
            <ActionButton
              emphasis="plain"
              glyph="share-outline"
              label={t('statement.export')}
              disabled={rows.length === 0}
              onPress={() => exporting.mutate(rows)}
            />
          </Row>
        </>
      }
      footer={rows.length === 0 && <BlankSlate glyph="funnel" title={t('state.noMatch')} />}
    />
  );
}

export function StatementScreen() {
  const { t } = useWording();
  const statement = useStatement();
  return (
    <Page title={t('screen.statement')}>
      <WhenInvested>
        {() =>
          statement.data ? <Statement transactions={statement.data} /> : <Unloaded query={statement} />
        }
      </WhenInvested>
    </Page>
  );
}
