import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/CredentialFields';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';

const schema = object({ email: string().trim().required(t('signIn.emailRequired')) });

export function ForgotPasswordScreen({ navigation }) {
  const { publicApi } = useRuntime().session;
  const [sentEmail, setSentEmail] = useState(null);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '' } });
  const { submit, isPending, errorMessage } = useFormSubmit(
    form,
    (_api, body) => publicApi.post('/auth/forgot-password', { body }),
    { onSuccess: (_result, { email }) => setSentEmail(email) },
  );

  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t('signIn.forgot.title')} />}
      errorMessage={errorMessage}
      footer={
        !sentEmail && (
          <Button label={t('signIn.forgot.submit')} isLoading={isPending} onPress={submit} grow />
        )
      }
    >
      <ScrollContent gap="lg">
        {sentEmail ? (
          <EmptyState
            icon="email-fast-outline"
            tone="success"
            title={t('signIn.forgot.sentTitle')}
            message={t('signIn.forgot.sentMessage', { email: sentEmail })}
          >
            <Button label={t('signIn.forgot.back')} onPress={navigation.popToTop} />
          </EmptyState>
        ) : (
          <>
            <Text variant="input" color="onSurfaceVariant">
              {t('signIn.forgot.message')}
            </Text>
            <EmailField
              form={form}
              icon="email-outline"
              autoComplete="username"
              enterKeyHint="send"
              onSubmitEditing={() => submit()}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
