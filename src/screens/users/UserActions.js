import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActivityIndicator } from 'react-native-paper';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NewPasswordField } from '../../components/CredentialFields';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useMutation } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { passwordSchema } from '../../utils/passwordSchema';
import { useConfirmedAction } from './useConfirmedAction';

const passwordFormSchema = object({ password: passwordSchema });
const LINK_ACTIONS = { has_password: 'sendReset', not_invited: 'invite' };

function ActionRow({ name, isPending, ...rowProps }) {
  return (
    <ListRow
      title={t(`users.actions.${name}.label`)}
      subtitle={t(`users.actions.${name}.hint`)}
      trailing={isPending ? <ActivityIndicator aria-label={t('common.loading')} size={20} /> : null}
      {...rowProps}
    />
  );
}

export function SignInActions({ user }) {
  const { showSnackbar } = useFeedback();
  const [isSettingPassword, setIsSettingPassword] = useState(false);
  const path = { id: user.id };
  const sendLink = useMutation((api) => api.post('/users/{id}/password-link', { path }), {
    onSuccess: () => showSnackbar(t('users.actions.linkQueued', { email: user.email })),
  });
  const signOut = useConfirmedAction('signOut', {
    values: { name: user.display_name },
    send: (api) => api.delete('/users/{id}/sessions', { path }),
  });

  return (
    <>
      <SectionHeader title={t('users.detail.signIn')} />
      <Card divided>
        <ActionRow
          name={LINK_ACTIONS[user.sign_in_state] ?? 'inviteAgain'}
          icon="email-fast-outline"
          isPending={sendLink.isPending}
          onPress={sendLink.mutate}
        />
        <ActionRow
          name="setPassword"
          icon="lock-reset"
          onPress={() => setIsSettingPassword(true)}
        />
        {user.sign_in_state === 'has_password' && (
          <ActionRow
            name="signOut"
            icon="logout"
            isPending={signOut.isPending}
            onPress={signOut.run}
          />
        )}
      </Card>
      {isSettingPassword && (
        <PasswordSheet user={user} onClose={() => setIsSettingPassword(false)} />
      )}
    </>
  );
}

function PasswordSheet({ user, onClose }) {
  const { showSnackbar } = useFeedback();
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

  return (
    <Sheet
      title={t('users.actions.setPassword.label')}
      subtitle={user.display_name}
      errorMessage={errorMessage}
      footer={<Button label={t('common.save')} isLoading={isPending} onPress={submit} grow />}
      onClose={onClose}
    >
      <NewPasswordField form={form} autoComplete="off" onSubmitEditing={() => submit()} />
      <Text color="onSurfaceVariant">{t('users.actions.setPassword.message')}</Text>
    </Sheet>
  );
}

export function AccountActions({ user }) {
  const { files } = useServices();
  const path = { id: user.id };
  const count = user.memberships.reduce((sum, item) => sum + item.upcoming_shift_count, 0);
  const activationName = user.active ? 'deactivate' : 'reactivate';
  const activation = useConfirmedAction(activationName, {
    values: { name: user.display_name, count },
    send: (api) => api.patch('/users/{id}', { path, body: { active: !user.active } }),
    isDestructive: user.active,
  });
  const exportData = useMutation(async (api) =>
    files.shareFile(await api.download('/users/{id}/personal-data', { path })),
  );

  return (
    <>
      <SectionHeader title={t('users.detail.account')} />
      <Card divided>
        <ActionRow
          name="exportData"
          icon="tray-arrow-down"
          isPending={exportData.isPending}
          onPress={exportData.mutate}
        />
        <ActionRow
          name={activationName}
          icon={user.active ? 'account-off-outline' : 'account-check-outline'}
          titleColor={user.active ? 'error' : undefined}
          isPending={activation.isPending}
          onPress={activation.run}
        />
      </Card>
    </>
  );
}
