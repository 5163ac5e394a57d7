import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { GAP } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { ActionButton } from './ActionButton';
import { GlyphCircle, type GlyphName } from './Glyph';
import { Words } from './Words';

const Centred = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${GAP.sm}px;
  padding: ${GAP.lg}px ${GAP.sm}px;
`;

const Actions = styled.View`
  width: 100%;
  max-width: 320px;
  margin-top: ${GAP.sm}px;
  gap: ${GAP.sm}px;
`;

export function BlankSlate({
  glyph,
  title,
  text,
  children,
}: {
  glyph: GlyphName;
  title: string;
  text?: string;
  children?: ReactNode;
}) {
  return (
    <Centred>
      <GlyphCircle name={glyph} size={56} />
      <Words size="heading" weight="bold" align="center">
        {title}
      </Words>
      {text && (
        <Words ink="soft" align="center">
          {text}
        </Words>
      )}
      {children && <Actions>{children}</Actions>}
    </Centred>
  );
}

export function Waiting({ text }: { text?: string }) {
  const { t } = useWording();
  const theme = useTheme();
  return (
    <Centred>
      <ActivityIndicator size="large" color={theme.ink.brand} aria-label={text ?? t('state.loading')} />
      {text && <Words align="center">{text}</Words>}
    </Centred>
  );
}

/** What shows in place of a query that has no data yet: the wait, or why it failed and a retry. */
export function Unloaded({ query }: { query: Pick<UseQueryResult, 'error' | 'refetch'> }) {
  const { t, explain } = useWording();
  if (!query.error) return <Waiting />;
  return (
    <BlankSlate glyph="cloud-offline" title={t('state.failed')} text={explain(query.error)}>
      <ActionButton emphasis="outlined" glyph="refresh" label={t('action.retry')} onPress={query.refetch} />
    </BlankSlate>
  );
}
