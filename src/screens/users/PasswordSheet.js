import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { NewPasswordField } from '../../components/CredentialFields';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { t } from '../../i18n';
import { passwordSchema } from '../../utils/passwordSchema';

const passwordFormSchema = object({ password: passwordSchema });

/** Lets an admin set the password of `user`. */
export function PasswordSheet({ user, onClose }) {
  const { showSnackbar } = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm({
    resolver: yupResolver(passwordFormSchema),
    defaultValues: { password: '' },
  });
  const { submit, isPending, errorMessage } = useFormSubmit(
    form,
    (api, body) => api.patch('/users/{id}', { path: { id: user.id }, body }),
    {
      onSuccess() {
        onClose();
        showSnackbar(t('users.actions.setPassword.done'));
      },
    },
  );

  async function requestClose() {
    if (!form.getValues('password') || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('users.actions.setPassword.label')}
      subtitle={user.display_name}
      errorMessage={errorMessage}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={submit} grow />}
      onClose={requestClose}
    >
      <NewPasswordField form={form} autoComplete="off" onSubmitEditing={() => submit()} />
      <Text color="onSurfaceVariant">{t('users.actions.setPassword.message')}</Text>
    </Sheet>
  );
}
