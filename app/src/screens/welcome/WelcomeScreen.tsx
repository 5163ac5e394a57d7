import { checked, signInSchema, signUpSchema } from '@consolidation/core';
import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { ActionButton } from '../../components/common/ActionButton';
import { Callout, FailureNote } from '../../components/common/Callout';
import { Glyph } from '../../components/common/Glyph';
import { Column, Panel, Row, Stack } from '../../components/common/layout';
import { PasswordField } from '../../components/common/TextField';
import { Heading, Words } from '../../components/common/Words';
import { GAP } from '../../constants/look';
import { useWording } from '../../contexts/WordingProvider';
import { useDemoAccount, useSignIn, useSignUp } from '../../hooks/useAccount';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import type { ScreenProps } from '../../navigation/routeParams';
import { EmailField } from './EmailField';

const Emblem = styled.View`
  width: 80px;
  height: 80px;
  border-radius: 40px;
  align-self: center;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.ink.brand};
`;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const [isNew, setIsNew] = useState(false);
  const demo = useDemoAccount();
  const signIn = useSignIn();
  const signUp = useSignUp();
  const entering = isNew ? signUp : signIn;
  const { control, handleSubmit, clearErrors } = useCheckedForm(
    (typed: { email: string; password: string }) => checked(isNew ? signUpSchema : signInSchema, typed),
    { email: '', password: '' },
  );
  const submit = handleSubmit((credentials) => entering.mutate(credentials));

  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={{ flex: 1 }}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: 'center',
          paddingTop: top + GAP.lg,
          paddingBottom: bottom + GAP.sm,
        }}
      >
        <Column style={{ maxWidth: 460 }}>
          <Emblem>
            <Glyph name="analytics" size={44} ink="onFill" />
          </Emblem>
          <Stack $gap="xs">
            <Heading level={1} size="title" align="center">
              {t('appName')}
            </Heading>
            <Words size="body" ink="soft" align="center">
              {t('welcome.tagline')}
            </Words>
          </Stack>
          {demo && (
            <Callout glyph="flask" text={t('welcome.demo')}>
              <ActionButton
                emphasis="plain"
                label={t('welcome.openDemo')}
                onPress={() => signIn.mutate(demo)}
              />
            </Callout>
          )}
          <Panel raised>
            <Heading align="center">{t(isNew ? 'welcome.signUpTitle' : 'welcome.signInTitle')}</Heading>
            <EmailField control={control} name="email" />
            <PasswordField
              control={control}
              name="password"
              label={t('welcome.password')}
              hint={isNew ? t('problem.password_too_short') : undefined}
              autoComplete={isNew ? 'new-password' : 'current-password'}
              onSubmitEditing={() => submit()}
            />
            <FailureNote error={entering.error} />
            <Stack $gap="xs">
              <ActionButton
                label={t(isNew ? 'welcome.createAccount' : 'welcome.signIn')}
                onPress={submit}
                busy={entering.isPending}
              />
              {!isNew && (
                <ActionButton
                  emphasis="plain"
                  label={t('welcome.forgot')}
                  onPress={() => navigation.navigate('PasswordReset')}
                />
              )}
            </Stack>
          </Panel>
          <Stack $gap="none">
            <Row $wrap style={{ justifyContent: 'center' }}>
              <Words ink="soft">{t(isNew ? 'welcome.haveAccount' : 'welcome.noAccount')}</Words>
              <ActionButton
                emphasis="plain"
                label={t(isNew ? 'welcome.signIn' : 'welcome.signUp')}
                onPress={() => {
                  clearErrors();
                  entering.reset();
                  setIsNew(!isNew);
                }}
              />
            </Row>
            <ActionButton
              emphasis="plain"
              label={t('screen.privacy')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </Stack>
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
