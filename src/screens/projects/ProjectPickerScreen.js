import { useNavigation, useNavigationState } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionList } from '../../components/SectionList';
import { useIsKioskMode } from '../../hooks/useIsKioskMode';
import { useNow } from '../../hooks/useNow';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useProject, useProjectSelection } from '../../hooks/useProject';
import { useRuntime } from '../../hooks/useRuntime';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { ProjectRow } from './ProjectRow';
import { createProjectSections } from './projectSections';

/** Returns the screens that the user's permissions and the device's mode allow. */
function useRouteNames() {
  return useNavigationState((state) => state.routeNames);
}

export function ProjectPickerScreen({ navigation }) {
  const query = usePagedQuery('/projects');
  const now = useNow();
  const organizationName = useUser().organization_name;
  const openProjectId = useProject()?.projectId;
  const { selectProject } = useProjectSelection();
  const canCreate = useRouteNames().includes('NewProject');
  const isEmpty = query.data?.items.length === 0;

  function renderProject(project) {
    const isOpen = project.id === openProjectId;
    const openProject = () => (isOpen ? navigation.goBack() : selectProject(project.id));
    return <ProjectRow project={project} now={now} isOpen={isOpen} onPress={openProject} />;
  }

  const header = (
    <ScreenHeader title={t('projects.title')} subtitle={organizationName}>
      {!openProjectId && <HeaderActions />}
    </ScreenHeader>
  );
  const footer = canCreate && (
    <Button
      mode={isEmpty ? 'filled' : 'tonal'}
      icon="plus"
      label={t('projects.new')}
      onPress={() => navigation.navigate('NewProject')}
      grow
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryState query={query}>
        {() =>
          isEmpty ? (
            <ScrollContent onRefresh={query.refetch}>
              <NoProjects canCreate={canCreate} />
            </ScrollContent>
          ) : (
            <SectionList
              query={query}
              sections={createProjectSections(query.items, now)}
              renderItem={renderProject}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

/** What More offers once a project is open, as far as the user may open it. */
function HeaderActions() {
  const navigation = useNavigation();
  const routeNames = useRouteNames();
  const { session } = useRuntime();
  // A kiosk has no Settings.
  if (useIsKioskMode()) {
    return (
      <Button mode="text" size="compact" label={t('projects.signOut')} onPress={session.signOut} />
    );
  }
  return [
    { route: 'PracticeTour', icon: 'school-outline', label: t('practice.title') },
    { route: 'Users', icon: 'account-group-outline', label: t('projects.users') },
    { route: 'Settings', icon: 'cog-outline', label: t('projects.appSettings') },
  ]
    .filter(({ route }) => routeNames.includes(route))
    .map(({ route, ...buttonProps }) => (
      <IconButton key={route} {...buttonProps} onPress={() => navigation.navigate(route)} />
    ));
}

function NoProjects({ canCreate }) {
  const navigation = useNavigation();
  const canTakeTour = useRouteNames().includes('PracticeTour');
  return (
    <EmptyState
      icon="tent"
      title={t(canCreate ? 'projects.firstTitle' : 'projects.empty')}
      message={canCreate && t('projects.firstMessage')}
    >
      {canTakeTour && (
        <Button
          mode="text"
          icon="school-outline"
          label={t('projects.takeTour')}
          onPress={() => navigation.navigate('PracticeTour')}
        />
      )}
    </EmptyState>
  );
}
