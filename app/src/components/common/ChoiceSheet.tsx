import { useState } from 'react';
import { FlatList } from 'react-native';
import { useWording } from '../../contexts/WordingProvider';
import { type Choice, ChoiceChip, type ChoiceGroupProps } from './ChoiceChip';
import { Glyph } from './Glyph';
import { Fill, Row } from './layout';
import { Sheet, SHEET_CONTENT } from './Sheet';
import { Tappable } from './Tappable';
import { Caption, Words } from './Words';

export interface GroupedChoice<Value> extends Choice<Value> {
  group?: string;
}

type ListProps<Value> = Omit<ChoiceGroupProps<Value>, 'choices'> & {
  choices: readonly GroupedChoice<Value>[];
};

export function ChoiceSheet<Value extends string>({
  label,
  choices,
  value,
  onChange,
  onClose,
}: ListProps<Value> & { onClose(): void }) {
  return (
    <Sheet title={label} onClose={onClose} holdsList>
      <FlatList
        data={choices}
        initialNumToRender={20}
        keyExtractor={(choice) => choice.value}
        contentContainerStyle={{ ...SHEET_CONTENT, gap: 0 }}
        renderItem={({ item, index }) => (
          <>
            {item.group && item.group !== choices[index - 1]?.group && (
              <Caption weight="bold" style={{ marginTop: SHEET_CONTENT.gap }}>
                {item.group}
              </Caption>
            )}
            <Tappable
              label={item.label}
              role="radio"
              aria-checked={item.value === value}
              onPress={() => {
                onClose();
                onChange(item.value);
              }}
            >
              <Row>
                <Fill>
                  <Words size="body">{item.label}</Words>
                </Fill>
                {item.value === value && <Glyph name="checkmark" ink="brand" />}
              </Row>
            </Tappable>
          </>
        )}
      />
    </Sheet>
  );
}

/** A chip that opens a list. Its first choice is the neutral one, and any other lights the chip. */
export function ListChip<Value extends string>({
  idleText,
  ...list
}: ListProps<Value> & { idleText?: string }) {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const current = list.choices.find((choice) => choice.value === list.value) ?? list.choices[0];
  const chosen = current !== list.choices[0];
  return (
    <>
      <ChoiceChip
        opensList
        label={chosen ? current.label : (idleText ?? current.label)}
        spoken={t('labelled', { label: list.label, value: current.label })}
        chosen={chosen}
        onPress={() => setOpen(true)}
      />
      {open && <ChoiceSheet {...list} onClose={() => setOpen(false)} />}
    </>
  );
}
