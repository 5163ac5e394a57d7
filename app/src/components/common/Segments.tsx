import { RANGE_NAMES, type RangeName } from '@consolidation/core';
import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { CORNER, GAP } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import type { ChoiceGroupProps } from './ChoiceChip';
import { Tappable } from './Tappable';
import { Words } from './Words';

const Strip = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  flex-shrink: 1;
`;

const Segment = styled(Tappable)`
  flex-grow: 1;
`;

const Face = styled.View<{ $chosen: boolean }>`
  min-height: 32px;
  margin: 0px 1px;
  padding: ${GAP.xs}px 5px;
  justify-content: center;
  border-radius: ${CORNER.control}px;
  background-color: ${({ theme, $chosen }) => ($chosen ? theme.ink.brand : theme.muted)};
`;

export function Segments<Value extends string>({
  label,
  choices,
  value,
  onChange,
  children,
}: ChoiceGroupProps<Value> & { children?: ReactNode }) {
  return (
    <Strip role="radiogroup" aria-label={label}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Segment
            key={choice.value}
            label={choice.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
          >
            <Face $chosen={chosen}>
              <Words size="caption" weight="medium" align="center" ink={chosen ? 'onFill' : 'soft'}>
                {choice.label}
              </Words>
            </Face>
          </Segment>
        );
      })}
      {children}
    </Strip>
  );
}

export function RangePicker(
  props: Pick<ChoiceGroupProps<RangeName>, 'value' | 'onChange'> & { children?: ReactNode },
) {
  const { t } = useWording();
  const choices = RANGE_NAMES.map((value) => ({ value, label: t(`range.${value}`) }));
  return <Segments label={t('range.label')} choices={choices} {...props} />;
}
