import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/CredentialFields';
import { FormField } from '../../components/FormField';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { maxFontScales, spacing } from '../../constants/theme';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsShort } from '../../hooks/useIsShort';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { UnsentRecordsCard } from '../clock/UnsentRecordsCard';

const schema = object({
  email: string().trim().required(t('signIn.emailRequired')),
  password: string().required(t('signIn.passwordRequired')),
});

export function SignInScreen({ navigation }) {
  const { session, services } = useRuntime();
  const { SignInAccessory } = services;
  const endMessage = useStore(session.store, (state) => state.endMessage);
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { email: '', password: '' },
  });
  const { submit, isPending, errorMessage } = useFormSubmit(form, (_api, values) =>
    session.signIn(values),
  );
  const message = errorMessage ?? endMessage;

  function signInWith(credentials) {
    form.reset(credentials);
    submit();
  }

  return (
    <Screen background="surface">
      <ScrollContent gap="xl" style={styles.content}>
        <Column gap="lg" justify="center" style={styles.form}>
          <Brand />
          <EmailField
            form={form}
            icon="email-outline"
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormField
            form={form}
            name="password"
            label={t('signIn.password')}
            icon="lock-outline"
            isPassword
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={() => submit()}
          />
          {message ? <Notice tone="error" message={message} /> : null}
          <Button size="large" label={t('signIn.submit')} isLoading={isPending} onPress={submit} />
          <Button
            mode="text"
            size="compact"
            label={t('signIn.forgot.open')}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
          {SignInAccessory && <SignInAccessory onSignIn={signInWith} />}
        </Column>
        <UnsentRecordsCard />
        <Notice
          icon="badge-account-outline"
          title={t('signIn.noAccountTitle')}
          message={t('signIn.noAccountMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}

/** In a short window it shrinks, so that the form fits above the keyboard. */
function Brand() {
  const isShort = useIsShort();
  const name = (
    <Text role="heading" aria-level={1} variant="figure">
      {t('common.appName')}
    </Text>
  );

  if (isShort) {
    return (
      <Row gap="md" justify="center" style={styles.shortBrand}>
        <Logo size={48} />
        {name}
      </Row>
    );
  }
  return (
    <Column align="center" style={styles.brand}>
      <Column gap="lg" align="center">
        <Logo size={96} />
        {name}
      </Column>
      <Text
        variant="input"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={maxFontScales.control}
      >
        {t('signIn.tagline')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
  },
  form: { flexGrow: 1 },
  brand: { marginVertical: spacing.xl },
  shortBrand: { marginTop: spacing.lg },
});
