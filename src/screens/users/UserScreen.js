import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { joinDetails } from '../../utils/joinDetails';
import { getAccountAppearance, getRoleLabel } from './accountOptions';
import { AccountActions, SignInActions } from './UserActions';
import { UserBadgeCard } from './UserBadgeCard';
import { useConfirmedAction } from './useConfirmedAction';
import { useRealProject } from './useRealProject';

const CONTACT_ICONS = {
  email: 'email-outline',
  phone: 'phone-outline',
  employee_number: 'card-account-details-outline',
};

export function UserScreen({ navigation, route }) {
  const { userId } = route.params;
  const query = useQuery('/users/{id}', { path: { id: userId } }, { topics: ['project'] });
  const openEditor = () => navigation.navigate('UserEditor', { userId });

  return (
    <Screen
      header={
        <ScreenHeader title={t('users.detail.title')}>
          {query.data && (
            <Button
              mode="tonal"
              size="compact"
              icon="pencil-outline"
              label={t('users.detail.edit')}
              onPress={openEditor}
            />
          )}
        </ScreenHeader>
      }
    >
      <QueryState query={query}>
        {(user) => (
          <ScrollContent gap="sm" onRefresh={query.refetch}>
            <ProfileCard user={user} />
            {user.mail_error && (
              <Notice
                tone="warning"
                title={t('users.detail.mailError')}
                message={user.mail_error}
              />
            )}
            <Memberships user={user} onJoin={openEditor} />
            {user.active && user.app_role !== 'kiosk' && <UserBadgeCard user={user} />}
            {user.active && user.email && <SignInActions user={user} />}
            <AccountActions user={user} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

function ProfileCard({ user }) {
  return (
    <Card divided>
      <Row gap="md" style={styles.profile}>
        <Avatar name={user.display_name} size={56} tone="primary" />
        <Column gap="xs" grow>
          <Text role="heading" aria-level={2} variant="headline">
            {user.display_name}
          </Text>
          <Row wrap>
            <Text color="onSurfaceVariant">{getRoleLabel(user.app_role)}</Text>
            <Badge {...getAccountAppearance(user)} />
          </Row>
        </Column>
      </Row>
      {Object.entries(CONTACT_ICONS).map(
        ([field, icon]) =>
          user[field] && (
            <ListRow
              key={field}
              icon={icon}
              title={user[field]}
              subtitle={t(`users.fields.${field}`)}
            />
          ),
      )}
    </Card>
  );
}

function Memberships({ user, onJoin }) {
  const project = useRealProject()?.project;
  const canJoin = project && !user.memberships.some(({ project_id: id }) => id === project.id);
  const isAdmin = user.app_role === 'admin';
  return (
    <>
      <SectionHeader title={t('users.detail.projects')} />
      <Card divided>
        {user.memberships.map((membership) => (
          <MembershipRow key={membership.project_id} user={user} membership={membership} />
        ))}
        {user.memberships.length === 0 && (
          <ListRow
            icon="tent"
            title={t(isAdmin ? 'users.detail.everyProject' : 'users.detail.noProject')}
          />
        )}
        {canJoin && (
          <ListRow
            icon="plus"
            title={t('users.detail.addToProject', { name: project.name })}
            titleColor="primaryText"
            onPress={onJoin}
          />
        )}
      </Card>
    </>
  );
}

function MembershipRow({ user, membership }) {
  const { project_name: project, upcoming_shift_count: count } = membership;
  const postById = useRealProject()?.postById;
  const remove = useConfirmedAction('leaveProject', {
    values: { name: user.display_name, project, count },
    send: (api) =>
      api.delete('/users/{id}/memberships/{project_id}', {
        path: { id: user.id, project_id: membership.project_id },
      }),
  });

  return (
    <ListRow
      icon="tent"
      title={project}
      subtitle={joinDetails(
        membership.company_name ?? t('common.noCompany'),
        membership.can_clock_all_companies && t('users.detail.servesAll'),
        ...membership.post_ids.map((postId) => postById?.get(postId)?.name),
        count > 0 && t('users.detail.upcomingShifts', { count }),
      )}
      trailing={
        <IconButton
          icon="account-minus-outline"
          color="onSurfaceVariant"
          label={t('users.actions.leaveProject.label', { project })}
          onPress={remove.run}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ profile: { padding: spacing.row } });
