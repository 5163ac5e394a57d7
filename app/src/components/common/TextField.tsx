import { isProblemCode } from '@consolidation/core';
import { type ReactNode, type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { CORNER, TYPE_SIZE, TYPEFACE } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { GlyphButton } from './ActionButton';
import { Glyph, type GlyphName } from './Glyph';
import { Row, Stack } from './layout';
import { Caption, Words } from './Words';

const Box = styled(Row)<{ $border: string; $focused: boolean }>`
  min-height: 48px;
  padding-left: ${({ $focused }) => ($focused ? 11 : 12)}px;
  border: ${({ $focused }) => ($focused ? 2 : 1)}px solid ${({ $border }) => $border};
  border-radius: ${CORNER.control}px;
  background-color: ${({ theme }) => theme.card};
`;

// The box around it shows the focus.
const NO_OUTLINE = { outlineWidth: 0, outlineStyle: 'solid' } as const;

const Entry = styled.TextInput`
  flex: 1;
  min-width: 0px;
  min-height: 44px;
  padding: 0px 4px 0px 0px;
  color: ${({ theme }) => theme.ink.main};
  font-family: ${TYPEFACE.regular};
  font-size: ${({ theme }) => TYPE_SIZE.body * theme.manualTextScale}px;
`;

export function ProblemText({ code }: { code: string | undefined }) {
  const { t } = useWording();
  return isProblemCode(code) ? (
    <Caption role="alert" ink="loss" weight="medium">
      {t(`problem.${code}`)}
    </Caption>
  ) : null;
}

export interface TextBoxProps extends TextInputProps {
  label: string;
  glyph?: GlyphName;
  prefix?: string;
  hint?: string;
  problem?: string;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  glyph,
  prefix,
  hint,
  problem,
  trailing,
  onBlur,
  onFocus,
  ...input
}: TextBoxProps) {
  const theme = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Stack $gap="xs">
      <Words aria-hidden weight="medium" ink="soft">
        {label}
      </Words>
      <Box
        $focused={focused}
        $border={problem ? theme.ink.loss : focused ? theme.ink.brand : theme.inputBorder}
      >
        {glyph && <Glyph name={glyph} />}
        {prefix && (
          <Words aria-hidden size="body" ink="soft" style={{ flexShrink: 0 }}>
            {prefix}
          </Words>
        )}
        <Entry
          aria-label={label}
          aria-invalid={Boolean(problem)}
          autoCorrect={false}
          style={NO_OUTLINE}
          placeholderTextColor={theme.placeholder}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </Box>
      {problem ? <ProblemText code={problem} /> : hint ? <Caption>{hint}</Caption> : null}
    </Stack>
  );
}

export interface FieldProps<Typed extends FieldValues, Output> extends TextBoxProps {
  control: Control<Typed, unknown, Output>;
  name: Path<Typed>;
}

export function TextField<Typed extends FieldValues, Output>({
  control,
  name,
  ...box
}: FieldProps<Typed, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      problem={fieldState.error?.message}
      {...box}
    />
  );
}

export function MoneyField<Typed extends FieldValues, Output>(props: FieldProps<Typed, Output>) {
  const { write } = useWording();
  return <TextField inputMode="decimal" prefix={write.currency} {...props} />;
}

export function PasswordField<Typed extends FieldValues, Output>(props: FieldProps<Typed, Output>) {
  const { t } = useWording();
  const [shown, setShown] = useState(false);
  const eye = (
    <GlyphButton
      glyph={shown ? 'eye-off-outline' : 'eye-outline'}
      label={t(shown ? 'welcome.hidePassword' : 'welcome.showPassword')}
      onPress={() => setShown(!shown)}
    />
  );
  return (
    <TextField
      glyph="lock-closed-outline"
      autoCapitalize="none"
      secureTextEntry={!shown}
      trailing={eye}
      {...props}
    />
  );
}
