import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NewPasswordField } from '../../components/CredentialFields';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { passwordSchema } from '../../utils/passwordSchema';
import { markLinkUsed, usePasswordLink } from './usePasswordLink';

const schema = object({ password: passwordSchema });
const header = <ScreenHeader title={t('signIn.link.title')} />;

/** The target of an invitation or password reset mail. */
export function SetPasswordScreen({ navigation }) {
  const link = usePasswordLink();

  useEffect(() => {
    if (link.wasJustUsed) navigation.popToTop();
  }, [link.wasJustUsed, navigation]);

  if (link.data) return <PasswordForm link={link.data} navigation={navigation} />;
  return (
    <Screen background="surface" header={header}>
      {link.error?.code === 'link_expired' ? (
        <ExpiredLink navigation={navigation} />
      ) : (
        <QueryState query={link}>{() => null}</QueryState>
      )}
    </Screen>
  );
}

function ExpiredLink({ navigation }) {
  const isSignedIn = Boolean(useUser());
  return (
    <EmptyState
      icon="link-variant-off"
      tone="warning"
      title={t('signIn.link.expiredTitle')}
      message={t('signIn.link.expiredMessage')}
    >
      {!isSignedIn && (
        <Button
          label={t('signIn.link.requestAnother')}
          onPress={() => navigation.replace('ForgotPassword')}
        />
      )}
      <Button mode="outlined" label={t('signIn.link.leave')} onPress={navigation.popToTop} />
    </EmptyState>
  );
}

function PasswordForm({ link: { token, email, ...account }, navigation }) {
  const { session } = useRuntime();
  const { showSnackbar } = useFeedback();
  const user = useUser();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { password: '' } });

  // The link is used up by now, so a failed sign-in continues on the sign-in screen.
  async function startSession(_result, { password }) {
    markLinkUsed(token);
    navigation.popToTop();
    if (user) await session.signOut();
    await session.signIn({ email, password }).catch(() => showSnackbar(t('signIn.link.saved')));
  }

  const { submit, isPending, errorMessage } = useFormSubmit(
    form,
    (_api, { password }) =>
      session.publicApi.post('/auth/set-password', { body: { token, password } }),
    { onSuccess: startSession },
  );

  return (
    <Screen
      background="surface"
      header={header}
      errorMessage={errorMessage}
      footer={
        <Button label={t('signIn.link.submit')} isLoading={isPending} onPress={submit} grow />
      }
    >
      <ScrollContent gap="lg">
        <Card>
          <ListRow
            leading={<Avatar name={account.display_name} size={48} tone="primary" />}
            title={account.display_name}
            subtitle={t('signIn.link.account', { email, organization: account.organization_name })}
          />
        </Card>
        <NewPasswordField
          form={form}
          icon="lock-outline"
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        {user && user.email !== email && (
          <Notice message={t('signIn.link.replacesSession', { name: user.display_name })} />
        )}
      </ScrollContent>
    </Screen>
  );
}
