import { useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { getProjectDay } from '../../utils/projectTime';
import { ClockMethodQuestion } from './ClockMethodQuestion';
import { StepList } from './StepList';
import { usePracticeProjectActions } from './usePracticeProjectActions';
import { usePracticeTourQuery, useSkipStep } from './usePracticeTour';

function getStartLabel({ project, steps }) {
  if (!project) return t('practice.start');
  return t(steps.some((step) => step.state === 'pending') ? 'practice.resume' : 'practice.open');
}

export function PracticeTourScreen() {
  const query = usePracticeTourQuery();
  const tour = query.data;
  const [chosenMethod, setChosenMethod] = useState(null);
  const clockMethod = chosenMethod ?? tour?.clock_method;
  const actions = usePracticeProjectActions(tour?.project, clockMethod);
  const footer = tour && (
    <Button
      icon="play"
      label={getStartLabel(tour)}
      isLoading={actions.isPending}
      onPress={actions.startTour}
      grow
    />
  );

  return (
    <Screen
      header={<ScreenHeader title={t('practice.title')} />}
      footer={footer}
      errorMessage={actions.errorMessage}
    >
      <QueryState query={query}>
        {() => (
          <ScrollContent gap="sm" onRefresh={query.refetch}>
            <Introduction project={tour.project} onRestart={actions.restartTour} />
            {tour.clock_methods.length > 1 && (
              <ClockMethodQuestion
                methods={tour.clock_methods}
                value={clockMethod}
                onChange={setChosenMethod}
              />
            )}
            <Progress tour={tour} clockMethod={clockMethod} />
            {tour.project && <ProjectActions actions={actions} />}
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}

function Introduction({ project, onRestart }) {
  const now = useNow();
  if (project && getProjectDay(now, project) > project.end_date) {
    return (
      <Notice
        tone="warning"
        title={t('practice.endedTitle')}
        message={t('practice.endedMessage')}
        actionLabel={t('practice.restart.confirm')}
        onAction={onRestart}
      />
    );
  }
  return (
    <Notice
      tone="primary"
      icon="school"
      title={t('practice.introTitle')}
      message={t('practice.intro')}
    />
  );
}

function Progress({ tour: { project, steps }, clockMethod }) {
  const { mutate: setSkipped } = useSkipStep();
  const doneCount = steps.filter((step) => step.state === 'done').length;
  return (
    <>
      <SectionHeader
        title={t('practice.yourSteps')}
        detail={project && t('practice.doneCount', { done: doneCount, total: steps.length })}
      />
      <StepList
        steps={steps}
        clockMethod={clockMethod}
        onRetry={(step) => setSkipped(step.name, false)}
      />
    </>
  );
}

function ProjectActions({ actions }) {
  return (
    <>
      <SectionHeader title={t('practice.yourFestival')} />
      <Card divided>
        <ListRow
          icon="restart"
          title={t('practice.restart.action')}
          onPress={actions.restartTour}
        />
        <ListRow
          icon="trash-can-outline"
          title={t('practice.delete.action')}
          titleColor="error"
          trailing={null}
          onPress={actions.deleteProject}
        />
      </Card>
    </>
  );
}
