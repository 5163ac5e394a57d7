import { type Day, dayOf, partsOf } from '@consolidation/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useWording } from '../../contexts/WordingProvider';
import { ActionButton, GlyphButton } from './ActionButton';
import { Sheet } from './Sheet';

export interface CalendarButtonProps {
  label: string;
  day: Day;
  latest: Day;
  onPick(day: Day): void;
}

// The pickers work in the device's zone, where noon is safely inside the date.
function localNoon(day: Day): Date {
  const { year, month, date } = partsOf(day);
  return new Date(year, month - 1, date, 12);
}

export function CalendarButton({ label, day, latest, onPick }: CalendarButtonProps) {
  const { t, write } = useWording();
  const [open, setOpen] = useState(false);
  const picker = {
    value: localNoon(day),
    maximumDate: localNoon(latest),
    onValueChange: (_: unknown, date: Date) =>
      onPick(dayOf(date.getFullYear(), date.getMonth() + 1, date.getDate())),
  };
  return (
    <>
      <GlyphButton
        glyph="calendar-outline"
        label={label}
        onPress={() => (Platform.OS === 'android' ? DateTimePickerAndroid.open(picker) : setOpen(true))}
      />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <DateTimePicker {...picker} display="inline" locale={write.language} />
          <ActionButton
            label={t('action.done')}
            onPress={() => {
              onPick(day);
              setOpen(false);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
