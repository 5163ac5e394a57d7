import { tidyTicker } from '@consolidation/core';
import { useState } from 'react';
import { GlyphButton } from '../../components/common/ActionButton';
import { AreYouSure } from '../../components/common/AreYouSure';
import { Unloaded } from '../../components/common/BlankSlate';
import { Callout } from '../../components/common/Callout';
import { Panel } from '../../components/common/layout';
import { LongList } from '../../components/common/Page';
import { ItemRow } from '../../components/common/rows';
import { TextBox } from '../../components/common/TextField';
import { Caption, Heading } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';
import { useMarketDeletion, useMarketFiles, useTickerSpans } from '../../hooks/useOperator';
import { useBenchmarks } from '../../hooks/useOverlays';
import { OperatorPage } from './OperatorPage';
import { UploadPanel } from './UploadPanel';

interface SpanRowProps {
  target: { seriesId: string } | { ticker: string };
  title: string;
  span: { firstDate: string; lastDate: string; points: number };
  note?: string;
}

function SpanRow({ target, title, span, note }: SpanRowProps) {
  const { t, write } = useWording();
  const deletion = useMarketDeletion();
  const [confirming, setConfirming] = useState(false);
  const extent = t('operator.span', {
    from: write.date(span.firstDate),
    to: write.date(span.lastDate),
    points: write.decimal(span.points, 0),
  });
  const question = t('holding.deleteTitle', { name: title });
  return (
    <>
      <ItemRow
        glyph="pulse"
        title={title}
        detail={note ? `${extent}\n${note}` : extent}
        control={
          <GlyphButton
            glyph="trash-outline"
            ink="loss"
            label={`${t('action.delete')} ${title}`}
            onPress={() => setConfirming(true)}
          />
        }
      />
      {confirming && (
        <AreYouSure
          title={question}
          consequence={t('operator.deleteText')}
          actionLabel={t('action.delete')}
          progress={deletion}
          onProceed={() => deletion.mutate(target)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

function MarketData() {
  const { t } = useWording();
  const benchmarks = useBenchmarks();
  const tickers = useTickerSpans();
  const refused = useMarketFiles().data?.filter(({ error }) => error) ?? [];
  const [search, setSearch] = useState('');
  return (
    <LongList
      items={tickers.data?.filter(({ ticker }) => ticker.includes(tidyTicker(search))) ?? []}
      keyExtractor={({ ticker }) => ticker}
      row={(span) => <SpanRow target={{ ticker: span.ticker }} title={span.ticker} span={span} />}
      footer={!tickers.data && <Unloaded query={tickers} />}
      header={
        <>
          <UploadPanel />
          {refused.map(({ path, error }) => (
            <Callout
              key={path}
              tint="loss"
              glyph="document"
              text={t('operator.folderRefused', { path, error })}
            />
          ))}
          <Panel $gap="none">
            <Heading>{t('screen.benchmarks')}</Heading>
            {!benchmarks.data && <Unloaded query={benchmarks} />}
            {benchmarks.data?.length === 0 && <Caption>{t('operator.nothingLoaded')}</Caption>}
            {benchmarks.data?.map((series) => (
              <SpanRow
                key={series.id}
                target={{ seriesId: series.id }}
                title={series.code}
                span={series}
                note={[
                  series.name,
                  t(`operator.contents.${series.kind}`),
                  t(`operator.source.${series.source}`),
                ].join(' · ')}
              />
            ))}
          </Panel>
          <Heading>{t('operator.contents.prices')}</Heading>
          {tickers.data?.length === 0 ? (
            <Caption>{t('operator.nothingLoaded')}</Caption>
          ) : (
            <TextBox
              label={t('column.ticker')}
              glyph="search"
              value={search}
              onChangeText={setSearch}
              autoCapitalize="characters"
            />
          )}
        </>
      }
    />
  );
}

export function MarketDataScreen() {
  const { t } = useWording();
  return (
    <OperatorPage title={t('operator.marketData')}>
      <MarketData />
    </OperatorPage>
  );
}
