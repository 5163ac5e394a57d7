import type { FieldValues } from 'react-hook-form';
import { type FieldProps, TextField } from '../../components/common/TextField';
import { useWording } from '../../contexts/WordingProvider';

export function EmailField<Typed extends FieldValues, Output>(
  props: Omit<FieldProps<Typed, Output>, 'label'>,
) {
  const { t } = useWording();
  return (
    <TextField
      label={t('welcome.email')}
      glyph="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      {...props}
    />
  );
}
