import { isIsoDate, toDay, toIso } from '@consolidation/core';
import { useRef } from 'react';
import { View } from 'react-native';
import { GlyphButton } from './ActionButton';
import type { CalendarButtonProps } from './CalendarButton';

const UNSEEN = {
  position: 'absolute',
  right: 0,
  bottom: 0,
  width: 1,
  height: 1,
  opacity: 0,
  pointerEvents: 'none',
} as const;

export function CalendarButton({ label, day, latest, onPick }: CalendarButtonProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <GlyphButton glyph="calendar-outline" label={label} onPress={() => input.current?.showPicker()} />
      <input
        ref={input}
        type="date"
        aria-hidden
        tabIndex={-1}
        style={UNSEEN}
        value={toIso(day)}
        max={toIso(latest)}
        onChange={({ target }) => isIsoDate(target.value) && onPick(toDay(target.value))}
      />
    </View>
  );
}
