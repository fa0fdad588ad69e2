import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { countUpcomingShifts } from './accountOptions';
import { PasswordSheet } from './PasswordSheet';
import { useConfirmedAction } from './useConfirmedAction';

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

export function AccountActions({ user }) {
  const { files } = useServices();
  const path = { id: user.id };
  const activationName = user.active ? 'deactivate' : 'reactivate';
  const activation = useConfirmedAction(activationName, {
    values: { name: user.display_name, count: countUpcomingShifts(user) },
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
