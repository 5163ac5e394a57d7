import { resetConfirmSchema, resetRequestSchema } from '@consolidation/core';
import { ActionButton } from '../../components/common/ActionButton';
import { Callout, FailureNote } from '../../components/common/Callout';
import { Panel } from '../../components/common/layout';
import { Page, Scroller } from '../../components/common/Page';
import { PasswordField, TextField } from '../../components/common/TextField';
import { Words } from '../../components/common/Words';
import { useWording } from '../../contexts/WordingProvider';
import { useResetConfirmation, useResetRequest } from '../../hooks/useAccount';
import { bySchema, useCheckedForm } from '../../hooks/useCheckedForm';
import { EmailField } from './EmailField';

function CodeForm({ email }: { email: string }) {
  const { t } = useWording();
  const confirmation = useResetConfirmation();
  const { control, handleSubmit } = useCheckedForm(bySchema(resetConfirmSchema), {
    email,
    code: '',
    password: '',
  });
  const submit = handleSubmit((reset) => confirmation.mutate(reset));
  return (
    <Panel>
      <Callout glyph="mail" urgent text={t('reset.sent', { email })} />
      <TextField
        control={control}
        name="code"
        label={t('reset.code')}
        glyph="key-outline"
        autoCapitalize="none"
        autoComplete="one-time-code"
      />
      <PasswordField
        control={control}
        name="password"
        label={t('reset.newPassword')}
        hint={t('problem.password_too_short')}
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      <FailureNote error={confirmation.error} />
      <ActionButton label={t('reset.confirm')} onPress={submit} busy={confirmation.isPending} />
    </Panel>
  );
}

export function RecoveryScreen() {
  const { t, write } = useWording();
  const request = useResetRequest();
  const { control, handleSubmit } = useCheckedForm(bySchema(resetRequestSchema), { email: '' });
  const submit = handleSubmit(({ email }) => request.mutate({ email, locale: write.language }));
  return (
    <Page title={t('reset.title')}>
      <Scroller>
        <Panel>
          <Words ink="soft">{t('reset.intro')}</Words>
          <EmailField control={control} name="email" onSubmitEditing={() => submit()} />
          <FailureNote error={request.error} />
          <ActionButton
            emphasis={request.isSuccess ? 'outlined' : 'filled'}
            label={t(request.isSuccess ? 'reset.sendAgain' : 'reset.send')}
            onPress={submit}
            busy={request.isPending}
          />
        </Panel>
        {request.isSuccess && <CodeForm email={request.variables.email} />}
      </Scroller>
    </Page>
  );
}
