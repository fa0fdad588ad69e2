import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormField } from '../../components/FormField';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { countDaysBetween, formatZoneName } from '../../utils/projectTime';
import { ProjectDateFields, ProjectNameField, WorkingTimeFields } from './ProjectFields';
import { getLastDay, projectResolver, SCHEDULE_TIMEOUT_MS } from './projectForm';
import { TimeZoneField } from './TimeZoneField';

export function ProjectEditorScreen({ navigation }) {
  const { project } = useProject();
  const { showSnackbar } = useFeedback();
  const form = useForm({
    resolver: projectResolver,
    defaultValues: { ...project, moves_schedule: false },
  });
  const values = useWatch({ control: form.control });
  const { isDirty, defaultValues: original } = form.formState;
  const allowLeaving = useDiscardGuard(isDirty);

  function saveProject(api, submitted) {
    return api.patch('/projects/{id}', {
      path: { id: project.id },
      body: pickChangedFields(original, submitted),
      timeoutMs: SCHEDULE_TIMEOUT_MS,
    });
  }

  const { submit, isPending, errorMessage } = useFormSubmit(form, saveProject, {
    onSuccess: () => {
      allowLeaving();
      showSnackbar(t('projects.saved'));
      navigation.goBack();
    },
  });

  function changeMovesSchedule(movesSchedule) {
    form.setValue('moves_schedule', movesSchedule);
    if (!movesSchedule) return;
    form.setValue('end_date', getLastDay(values.start_date, original));
    form.clearErrors(['start_date', 'end_date']);
  }

  const dayOffset = countDaysBetween(original.start_date, values.start_date);
  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t('projects.settings')} isForm />}
      footer={<Button label={t('projects.save')} isLoading={isPending} onPress={submit} grow />}
      errorMessage={errorMessage}
    >
      <ScrollContent>
        <ProjectNameField form={form} />
        <ProjectDateFields form={form} keepsLength={values.moves_schedule} />
        {dayOffset !== 0 && (
          <Card>
            <SwitchRow
              title={t('projects.moveSchedule')}
              subtitle={describeMove(values.moves_schedule, dayOffset)}
              value={values.moves_schedule}
              onChange={changeMovesSchedule}
            />
          </Card>
        )}
        <FormField form={form} name="time_zone" as={TimeZoneField} />
        {values.time_zone !== original.time_zone && (
          <Notice
            tone="warning"
            icon="clock-alert-outline"
            message={t('projects.zoneChange', { zone: formatZoneName(values.time_zone) })}
          />
        )}
        <WorkingTimeFields form={form} />
      </ScrollContent>
    </Screen>
  );
}

function describeMove(movesSchedule, dayOffset) {
  if (!movesSchedule) return t('projects.scheduleStays');
  const key = dayOffset > 0 ? 'projects.movesLater' : 'projects.movesEarlier';
  return t(key, { count: Math.abs(dayOffset) });
}
