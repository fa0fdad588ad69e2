import { Fragment, useState } from 'react';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { RadioChips } from '../../components/RadioChips';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useFeedback } from '../../hooks/useFeedback';
import { useMutation } from '../../hooks/useMutation';
import { useQuery } from '../../hooks/useQuery';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { getRoleLabel, roleOptions } from './accountOptions';

const PERMISSIONS_BY_GROUP = {
  planning: [
    'schedule.view',
    'schedule.edit',
    'schedule.staff',
    'schedule.finalize',
    'shifts.claim',
  ],
  onSite: ['clock.self', 'clock.others', 'presence.view', 'people.contact'],
  hours: ['hours.view', 'hours.correct', 'hours.approve', 'hours.export'],
  organization: ['projects.manage', 'audit.view', 'users.manage'],
};

export function PermissionsScreen() {
  const [appRole, setAppRole] = useState('planner');
  const query = useQuery('/permissions');

  function renderGroups({ items }) {
    const findPair = (permission) =>
      items.find((pair) => pair.app_role === appRole && pair.permission === permission);
    return Object.entries(PERMISSIONS_BY_GROUP).map(([group, permissions]) => (
      <Fragment key={group}>
        <SectionHeader title={t(`users.permissions.groups.${group}`)} />
        <Card divided>
          {permissions.map((permission) => (
            <PermissionRow
              key={`${appRole}:${permission}`}
              pair={findPair(permission)}
              refetch={query.refetch}
            />
          ))}
        </Card>
      </Fragment>
    ));
  }

  return (
    <Screen header={<ScreenHeader title={t('users.permissions.title')} />}>
      <QueryState query={query}>
        {(matrix) => (
          <ScrollContent gap="sm" onRefresh={query.refetch}>
            <RadioChips
              label={t('users.fields.app_role')}
              options={roleOptions}
              value={appRole}
              onChange={setAppRole}
            />
            <Notice icon="lock-outline" message={t(`users.permissions.scopes.${appRole}`)} />
            {renderGroups(matrix)}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

function PermissionRow({ pair, refetch }) {
  const { session } = useRuntime();
  const { showSnackbar } = useFeedback();
  const [sentValue, setSentValue] = useState(null);
  const textKey = `users.permissions.items.${pair.permission.replace('.', '_')}`;
  const texts = { title: t(`${textKey}.title`), subtitle: t(`${textKey}.description`) };

  async function savePermission(api, allowed) {
    setSentValue(allowed);
    const items = [{ app_role: pair.app_role, permission: pair.permission, allowed }];
    await api.put('/permissions', { body: { items } });
    await Promise.all([refetch(), session.refreshUser()]);
  }

  const { mutate, isPending } = useMutation(savePermission, {
    onSuccess: (_result, allowed) =>
      showSnackbar(
        t(`users.permissions.${allowed ? 'granted' : 'revoked'}`, {
          role: getRoleLabel(pair.app_role),
          permission: texts.title,
        }),
        { actionLabel: t('common.undo'), onAction: () => mutate(!allowed) },
      ),
  });

  if (pair.is_locked) {
    const lock = pair.allowed
      ? { tone: 'success', label: t('users.permissions.always') }
      : { tone: 'neutral', label: t('users.permissions.never') };
    return <ListRow {...texts} trailing={<Badge icon="lock" {...lock} />} />;
  }
  return <SwitchRow {...texts} value={isPending ? sentValue : pair.allowed} onChange={mutate} />;
}
