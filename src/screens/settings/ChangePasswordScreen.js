import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { Button } from '../../components/Button';
import { NewPasswordField } from '../../components/CredentialFields';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { passwordSchema } from '../../utils/passwordSchema';

const schema = object({
  current_password: string().required(t('signIn.passwordRequired')),
  password: passwordSchema,
});

export function ChangePasswordScreen({ navigation }) {
  const { showSnackbar } = useFeedback();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { current_password: '', password: '' },
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { submit, isPending, errorMessage } = useFormSubmit(
    form,
    (api, body) => api.put('/me/password', { body }),
    {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
        showSnackbar(t('settings.password.changed'));
      },
    },
  );

  return (
    <Screen
      background="surface"
      header={<ScreenHeader isAccountWide title={t('settings.password.title')} isForm />}
      errorMessage={errorMessage}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={submit} grow />}
    >
      <ScrollContent>
        <FormField
          form={form}
          name="current_password"
          label={t('settings.password.current')}
          isPassword
          autoComplete="current-password"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <NewPasswordField form={form} enterKeyHint="done" onSubmitEditing={() => submit()} />
        <Notice icon="cellphone-lock" message={t('settings.password.otherDevices')} />
      </ScrollContent>
    </Screen>
  );
}
