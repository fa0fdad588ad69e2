import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { SelectField } from '../../components/SelectField';
import { limits } from '../../constants/limits';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useProjectSelection } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { addDays, countDaysBetween, formatDay, getDay } from '../../utils/projectTime';
import { getDeviceTimeZone } from '../../utils/timeZones';
import { formatProjectDates } from './formatProjectDates';
import { ProjectDateFields, ProjectNameField, WorkingTimeFields } from './ProjectFields';
import { getLastDay, projectResolver, SCHEDULE_TIMEOUT_MS } from './projectForm';
import { TimeZoneField } from './TimeZoneField';

function createDefaultValues() {
  const timeZone = getDeviceTimeZone();
  const today = getDay(Date.now(), timeZone);
  return {
    name: '',
    source_project_id: null,
    time_zone: timeZone,
    start_date: today,
    end_date: addDays(today, 2),
    day_end_time: '06:00',
    minimum_rest_minutes: 11 * 60,
  };
}

function createProject(api, { source_project_id: sourceId, ...fields }) {
  return sourceId
    ? api.post('/projects', {
        body: { ...fields, source_project_id: sourceId },
        timeoutMs: SCHEDULE_TIMEOUT_MS,
      })
    : api.post('/projects', { body: fields });
}

export function NewProjectScreen() {
  const { selectProject } = useProjectSelection();
  const { showSnackbar } = useFeedback();
  const form = useForm({ resolver: projectResolver, defaultValues: createDefaultValues() });
  const values = useWatch({ control: form.control });
  const projects = useSourceProjects();
  const source = projects.find(({ id }) => id === values.source_project_id);
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const { submit, isPending, errorMessage } = useFormSubmit(form, createProject, {
    onSuccess: ({ id, name }) => {
      allowLeaving();
      showSnackbar(t('projects.created', { name }));
      selectProject(id);
    },
  });

  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t('projects.new')} isForm isAccountWide />}
      footer={<Button label={t('projects.create')} isLoading={isPending} onPress={submit} grow />}
      errorMessage={errorMessage}
    >
      <ScrollContent>
        <ProjectNameField form={form} autoFocus />
        {projects.length > 0 && <SourceProjectField form={form} projects={projects} />}
        {source && <CopyNotice source={source} values={values} />}
        <ProjectDateFields form={form} keepsLength />
        {source && <OmittedDaysNotice source={source} values={values} />}
        <FormField form={form} name="time_zone" as={TimeZoneField} />
        <WorkingTimeFields form={form} />
      </ScrollContent>
    </Screen>
  );
}

function useSourceProjects() {
  const query = useQuery('/projects', { query: { limit: limits.pageSize } });
  return query.data?.items.filter((project) => !project.is_practice) ?? [];
}

/** Picks the earlier project to start from, and takes over its length and settings. */
function SourceProjectField({ form, projects }) {
  function changeSource(sourceId) {
    form.setValue('source_project_id', sourceId, { shouldDirty: true });
    const project = projects.find(({ id }) => id === sourceId);
    if (!project) return;
    form.setValue('end_date', getLastDay(form.getValues('start_date'), project));
    for (const name of ['time_zone', 'day_end_time', 'minimum_rest_minutes']) {
      form.setValue(name, project[name]);
    }
  }

  return (
    <FormField
      form={form}
      name="source_project_id"
      as={SelectField}
      label={t('projects.source')}
      emptyLabel={t('projects.noSource')}
      options={projects.map((project) => ({
        value: project.id,
        label: project.name,
        description: formatProjectDates(project),
      }))}
      onChange={changeSource}
    />
  );
}

function CopyNotice({ source, values }) {
  const days = { from: formatDay(source.start_date), to: formatDay(values.start_date) };
  return (
    <Notice tone="primary" icon="content-copy" message={t('projects.copyExplanation', days)} />
  );
}

function OmittedDaysNotice({ source, values }) {
  const count = countDaysBetween(values.end_date, getLastDay(values.start_date, source));
  if (count <= 0) return null;
  return (
    <Notice tone="warning" message={t('projects.omittedDays', { count, name: source.name })} />
  );
}
