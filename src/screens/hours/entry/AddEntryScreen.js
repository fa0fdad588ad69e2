import { useNavigation } from '@react-navigation/native';
import { mixed } from 'yup';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/DateTimeFields';
import { FormField } from '../../../components/FormField';
import { SelectField } from '../../../components/SelectField';
import { SheetFrame } from '../../../components/Sheet';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFeedback } from '../../../hooks/useFeedback';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useNow } from '../../../hooks/useNow';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { getNearestProjectDay } from '../../../utils/projectTime';
import { ReasonField } from '../ReasonField';
import { EntryTimeFields } from './EntryTimeFields';
import { PendingSheet } from './PendingSheet';
import { PersonField } from './PersonField';
import { PersonHeading } from './PersonHeading';
import { createEditedBar, createPlannedBar, TimeBars } from './TimeBars';
import { useClockEvent, useUnclockedAssignment } from './useFormSources';
import { createEntrySchema, useEntryForm } from './useEntryForm';

const schema = createEntrySchema('add', { person: mixed().required(t('hours.choosePerson')) });

/** Params: a `day`, or the `assignmentId` or `eventId` that gives the person and times. */
export function AddEntryScreen({ route: { params: { day, assignmentId, eventId } = {} } }) {
  const eventQuery = useClockEvent(eventId);
  const assignmentQuery = useUnclockedAssignment(assignmentId);
  const sourceQuery = (eventId && eventQuery) || (assignmentId && assignmentQuery);

  if (sourceQuery && !sourceQuery.data) {
    return <PendingSheet title={t('hours.addTitle')} query={sourceQuery} />;
  }
  return (
    <AddEntryForm day={day} assignment={assignmentQuery.data} event={eventQuery.data?.event} />
  );
}

function AddEntryForm({ day, assignment, event }) {
  const navigation = useNavigation();
  const { project, posts } = useProject();
  const { showSnackbar } = useFeedback();
  const now = useNow();
  const source = assignment ?? event;
  const entryForm = useEntryForm({
    schema,
    defaultValues: {
      day: source?.day ?? day ?? getNearestProjectDay(now, project),
      person: source ? { id: source.user_id } : null,
      post_id: source?.post_id ?? null,
      reason: event ? t('hours.event.applyReason') : '',
    },
    initialTimes: event ?? { clock_in: assignment?.starts_at, clock_out: assignment?.ends_at },
    // A person whose clock-in was refused may still be working.
    isClockOutRequired: !event,
  });
  const { form, times } = entryForm;
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  const { submit, isPending, errorMessage } = useFormSubmit(
    form,
    (api, { person, post_id, reason }) =>
      api.post('/time-entries', {
        body: {
          project_id: project.id,
          user_id: person.id,
          shift_id: assignment?.shift_id,
          post_id: post_id ?? undefined,
          clock_in: times.clock_in.instant,
          clock_out: times.clock_out.instant,
          reason,
          clock_event_id: event?.id,
        },
      }),
    {
      onSuccess: (entry) => {
        allowLeaving();
        navigation.goBack();
        showSnackbar(t('hours.entryAdded', { name: entry.display_name }));
      },
    },
  );

  return (
    <SheetFrame
      title={t('hours.addTitle')}
      onClose={navigation.goBack}
      errorMessage={errorMessage}
      footer={<Button label={t('hours.saveEntry')} isLoading={isPending} onPress={submit} grow />}
    >
      {source ? (
        <PersonHeading record={source} />
      ) : (
        <>
          <FormField form={form} name="person" as={PersonField} label={t('hours.person')} />
          <FormField form={form} name="day" as={DateField} label={t('hours.day')} />
          <FormField
            form={form}
            name="post_id"
            as={SelectField}
            label={t('hours.post')}
            emptyLabel={t('hours.postAsPlanned')}
            options={posts.map(({ id, name }) => ({ value: id, label: name }))}
          />
        </>
      )}
      <EntryTimeFields entryForm={entryForm} />
      <TimeBars
        bars={[
          createPlannedBar(assignment?.starts_at, assignment?.ends_at),
          createEditedBar(t('hours.bars.added'), times),
        ]}
      />
      <ReasonField form={form} purpose="add" />
    </SheetFrame>
  );
}
