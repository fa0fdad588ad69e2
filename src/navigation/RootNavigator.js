import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { QueryState } from '../components/QueryState';
import { Screen } from '../components/Screen';
import { sizes } from '../constants/theme';
import { useIsKioskMode } from '../hooks/useIsKioskMode';
import { usePreference } from '../hooks/usePreference';
import { createProjectValue, ProjectContext, ProjectSelectionContext } from '../hooks/useProject';
import { useQuery } from '../hooks/useQuery';
import { useRuntime } from '../hooks/useRuntime';
import { UserContext, useUser } from '../hooks/useUser';
import { t } from '../i18n';
import { ProjectPickerScreen } from '../screens/projects/ProjectPickerScreen';
import { listFeatureEntries } from './features';
import { HomeTabs } from './HomeTabs';
import { createLinking, listStackScreens } from './routes';
import { StackContainer } from './StackContainer';

/** Shows one of four stacks: signed out, project picker, kiosk, or the open project. */
export function RootNavigator() {
  const user = useStore(useRuntime().session.store, (state) => state.user);
  if (!user) {
    return (
      <StackContainer
        screens={listFeatureEntries('signedOutScreens')}
        linking={createLinking(null)}
      />
    );
  }
  return (
    <UserContext key={user.id} value={user}>
      <SignedInNavigator />
    </UserContext>
  );
}

function SignedInNavigator() {
  const user = useUser();
  const isKioskMode = useIsKioskMode();
  const [projectId, selectProject] = usePreference('projectId', null);
  const selection = useMemo(() => ({ projectId, selectProject }), [projectId, selectProject]);
  const projectQuery = useQuery(
    '/projects/{id}',
    { path: { id: projectId } },
    { isEnabled: projectId !== null, topics: ['project'] },
  );
  const detail = projectQuery.data;
  const projectValue = useMemo(() => (detail ? createProjectValue(detail) : null), [detail]);

  // The address that opened the app applies to the first stack only.
  const stackKey = `${projectId}:${isKioskMode}`;
  const [firstStackKey, setFirstStackKey] = useState(stackKey);
  if (firstStackKey !== null && stackKey !== firstStackKey) setFirstStackKey(null);

  if (projectId && !detail && projectQuery.error?.code !== 'not_found') {
    return <ProjectLoadingScreen query={projectQuery} onLeave={() => selectProject(null)} />;
  }

  return (
    <ProjectSelectionContext value={selection}>
      <ProjectContext value={projectValue}>
        <StackContainer
          key={`${stackKey}:${projectValue !== null}`}
          ignoresAddress={firstStackKey === null}
          screens={listSignedInScreens(user, projectValue !== null, isKioskMode)}
          linking={createLinking(user)}
        >
          {listFeatureEntries('Overlay').map((Overlay, index) => (
            <Overlay key={index} />
          ))}
        </StackContainer>
      </ProjectContext>
    </ProjectSelectionContext>
  );
}

function listSignedInScreens(user, hasProject, isKioskMode) {
  const picker = { name: 'Home', getComponent: () => ProjectPickerScreen };
  if (isKioskMode) return hasProject ? listFeatureEntries('kioskScreens') : [picker];
  const stackScreens = listStackScreens(user);
  return hasProject
    ? [{ name: 'Home', getComponent: () => HomeTabs }, ...stackScreens]
    : [picker, ...stackScreens.filter((screen) => screen.worksWithoutProject)];
}

function ProjectLoadingScreen({ query, onLeave }) {
  const footer = query.error && (
    <Button mode="outlined" label={t('projects.chooseAnother')} onPress={onLeave} grow />
  );
  return (
    <Screen header={<View style={{ height: sizes.header }} />} footer={footer}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
