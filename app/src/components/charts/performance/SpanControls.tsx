import { lastDayOf, type RangeName, type Span } from '@consolidation/core';
import { useState } from 'react';
import { useWording } from '../../../contexts/WordingProvider';
import { ActionButton, GlyphButton } from '../../common/ActionButton';
import { Callout } from '../../common/Callout';
import { RangePicker } from '../../common/Segments';
import { CustomSpanSheet } from './CustomSpanSheet';
import type { Performance } from './performance';

interface SpanControlsProps {
  /** Null while a custom span is shown. */
  range: RangeName | null;
  performance: Performance | null;
  selecting: boolean;
  onRange(range: RangeName): void;
  onSpan(span: Span): void;
  onSelecting(selecting: boolean): void;
}

export function SpanControls({
  range,
  performance,
  selecting,
  onRange,
  onSpan,
  onSelecting,
}: SpanControlsProps) {
  const { t } = useWording();
  const [editing, setEditing] = useState(false);
  if (selecting) {
    return (
      <Callout urgent glyph="code" text={t('range.selecting')}>
        <ActionButton emphasis="plain" label={t('action.cancel')} onPress={() => onSelecting(false)} />
      </Callout>
    );
  }
  return (
    <>
      <RangePicker value={range} onChange={onRange}>
        <GlyphButton
          glyph="calendar-outline"
          filled={range === null}
          label={t('range.custom')}
          disabled={!performance}
          onPress={() => setEditing(true)}
        />
      </RangePicker>
      {editing && performance && (
        <CustomSpanSheet
          current={performance.span}
          whole={{ from: performance.history.firstDay - 1, to: lastDayOf(performance.history) }}
          onClose={() => setEditing(false)}
          onSpan={(span) => {
            setEditing(false);
            onSpan(span);
          }}
          onSelectOnChart={() => {
            setEditing(false);
            onSelecting(true);
          }}
        />
      )}
    </>
  );
}
