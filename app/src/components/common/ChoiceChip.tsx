import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { CORNER, GAP } from '../../constants/look';
import { Glyph } from './Glyph';
import { Row } from './layout';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

export interface Choice<Value> {
  value: Value;
  label: string;
}

const Pill = styled.View<{ $chosen: boolean }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 34px;
  margin: ${GAP.xs}px 0px;
  padding: ${GAP.xs}px 10px;
  border-radius: ${CORNER.control}px;
  border: 1px solid ${({ theme, $chosen }) => ($chosen ? theme.ink.brand : theme.border)};
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.tint.brand : theme.muted)};
`;

const Target = styled(Tappable)`
  max-width: 100%;
`;

interface ChoiceChipProps extends Pick<TappableProps, 'role' | 'disabled'> {
  label: string;
  /** Said instead of the label, where that alone would not tell what the chip is for. */
  spoken?: string;
  chosen: boolean;
  onPress(): void;
  lead?: ReactNode;
  opensList?: boolean;
}

export function ChoiceChip({
  label,
  spoken,
  chosen,
  onPress,
  lead,
  opensList,
  role = 'button',
  disabled,
}: ChoiceChipProps) {
  return (
    <Target
      label={spoken ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      onPress={() => onPress()}
      disabled={disabled}
    >
      <Pill $chosen={chosen}>
        {lead}
        <Words
          weight={chosen ? 'bold' : 'medium'}
          ink={chosen ? 'brand' : 'soft'}
          numberOfLines={opensList ? 1 : undefined}
        >
          {label}
        </Words>
        {opensList && <Glyph name="chevron-down" size={14} ink={chosen ? 'brand' : 'soft'} />}
      </Pill>
    </Target>
  );
}

/** Chips on one line, which scrolls sideways. */
export const ChipStrip = styled.ScrollView.attrs({
  horizontal: true,
  showsHorizontalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { gap: GAP.sm },
})`
  flex-grow: 0;
`;

export interface ChoiceGroupProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange(value: NoInfer<Value>): void;
}

export function ChipGroup<Value extends string | boolean>({
  label,
  choices,
  value,
  onChange,
}: ChoiceGroupProps<Value>) {
  return (
    <Row $wrap role="radiogroup" aria-label={label}>
      {choices.map((choice) => (
        <ChoiceChip
          key={choice.label}
          role="radio"
          label={choice.label}
          chosen={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}
