import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useProjectSelection } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { joinDetails } from '../../utils/joinDetails';
import { formatDayRange } from '../../utils/projectTime';

export function ProjectPickerScreen({ navigation }) {
  const query = usePagedQuery('/projects');
  const { projectId, selectProject } = useProjectSelection();

  function renderProject({ item: project, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === query.items.length - 1}>
        <ListRow
          icon={project.is_practice ? 'school-outline' : 'tent'}
          title={project.name}
          subtitle={joinDetails(
            formatDayRange(project.start_date, project.end_date),
            project.time_zone,
          )}
          isSelected={project.id === projectId}
          onPress={() =>
            project.id === projectId ? navigation.goBack() : selectProject(project.id)
          }
        />
      </CardSegment>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('projects.title')} />}>
      <QueryState query={query}>
        {() => (
          <PagedList
            query={query}
            renderItem={renderProject}
            ListEmptyComponent={<EmptyState icon="tent" title={t('projects.empty')} />}
          />
        )}
      </QueryState>
    </Screen>
  );
}
