import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRuntime } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';

const schema = object({ password: string().required(t('common.required')) });

/** Accepts the account's password in place of the PIN. The user and the outbox stay as they are. */
export function PinRecovery({ onAccepted }) {
  const { session } = useRuntime();
  const { email, display_name: name } = useUser();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { password: '' } });
  const { submit, isPending, errorMessage } = useFormSubmit(
    form,
    (_api, { password }) => session.signIn({ email, password }),
    { onSuccess: onAccepted },
  );

  return (
    <>
      <Text variant="input" color="onSurfaceVariant">
        {t('kiosk.recovery.message', { name })}
      </Text>
      <FormField
        form={form}
        name="password"
        label={t('kiosk.recovery.password')}
        icon="lock-outline"
        isPassword
        autoFocus
        // A saved password would let anyone at the kiosk pass.
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button label={t('kiosk.recovery.submit')} isLoading={isPending} onPress={submit} />
    </>
  );
}
