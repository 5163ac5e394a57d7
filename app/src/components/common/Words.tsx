import type { TextProps } from 'react-native';
import styled from 'styled-components/native';
import { type Ink, LEADING, TYPE_SIZE, TYPEFACE } from '../../constants/look';

export interface WordsProps extends TextProps {
  size?: keyof typeof TYPE_SIZE;
  weight?: keyof typeof TYPEFACE;
  ink?: Ink;
  align?: 'left' | 'center' | 'right';
  /** Digits of equal width, which line up in columns and keep still while they change. */
  figures?: boolean;
}

type Styling = Required<Pick<WordsProps, 'size' | 'weight' | 'ink' | 'align' | 'figures'>> & {
  largest: number;
};

const Styled = styled.Text<{ $: Styling }>(({ theme, $ }) => {
  const size = TYPE_SIZE[$.size] * Math.min(theme.manualTextScale, $.largest);
  return `
    flex-shrink: 1;
    color: ${theme.ink[$.ink]};
    font-family: ${TYPEFACE[$.weight]};
    font-size: ${size}px;
    line-height: ${Math.round(size * LEADING)}px;
    text-align: ${$.align};
    ${$.figures ? 'font-variant: tabular-nums;' : ''}
  `;
});

export function Words({
  size = 'small',
  weight = 'regular',
  ink = 'main',
  align = 'left',
  figures = false,
  ...rest
}: WordsProps) {
  return (
    <Styled
      $={{ size, weight, ink, align, figures, largest: rest.maxFontSizeMultiplier ?? Infinity }}
      {...rest}
    />
  );
}

export const Caption = (props: WordsProps) => <Words size="caption" ink="soft" {...props} />;

export const Heading = ({ level = 2, ...props }: WordsProps & { level?: 1 | 2 }) => (
  <Words role="heading" aria-level={level} size="heading" weight="bold" {...props} />
);
