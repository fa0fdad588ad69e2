import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { object, string } from 'yup';
import { Card } from '../../components/Card';
import { DateField, TimeField } from '../../components/DateTimeFields';
import { FormField } from '../../components/FormField';
import { ListRow } from '../../components/ListRow';
import { RepeatedTimeChoice } from '../../components/RepeatedTimeChoice';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProject';
import { t } from '../../i18n';
import { nameSchema } from '../../utils/fieldSchemas';
import { joinDetails } from '../../utils/joinDetails';
import {
  findInstants,
  formatZoneName,
  getNearestProjectDay,
  resolveWallTime,
  splitInstant,
} from '../../utils/projectTime';
import { RecordEditor, RecordLoader } from './RecordEditor';
import { recordKinds } from './recordKinds';

const DEFAULT_START_TIME = '20:00';

const resolver = yupResolver(
  object({
    name: nameSchema,
    time: string().test(
      'exists',
      ({ value }) => t('common.nonexistentTime', { time: value }),
      (time, { parent, options }) =>
        findInstants(parent.day, time, options.context.timeZone).length > 0,
    ),
  }),
);

export function ShowEditorScreen({ route }) {
  const { showById } = useProject();
  return (
    <RecordLoader kind={recordKinds.show} id={route.params?.showId} recordById={showById}>
      {(show) => <ShowForm show={show} />}
    </RecordLoader>
  );
}

function ShowForm({ show }) {
  const navigation = useNavigation();
  const { project, timeZone } = useProject();
  const defaultDay = getNearestProjectDay(useNow(), project);
  const form = useForm({
    resolver,
    context: { timeZone },
    defaultValues: show
      ? { name: show.name, ...splitInstant(show.starts_at, timeZone) }
      : { name: '', day: defaultDay, time: DEFAULT_START_TIME, occurrence: 0 },
  });
  const [day, time] = useWatch({ control: form.control, name: ['day', 'time'] });
  const { isRepeated } = resolveWallTime({ day, time }, timeZone);
  const toBody = ({ name, ...start }) => ({
    name,
    starts_at: resolveWallTime(start, timeZone).instant,
  });

  function changeDay(newDay) {
    form.setValue('day', newDay, { shouldDirty: true });
    form.trigger('time');
  }

  return (
    <RecordEditor kind={recordKinds.show} record={show} form={form} toBody={toBody}>
      <FormField
        form={form}
        name="day"
        as={DateField}
        label={t('setup.show.day')}
        dayStyle="long"
        minimum={project.start_date}
        maximum={project.end_date}
        onChange={changeDay}
      />
      <FormField
        form={form}
        name="time"
        as={TimeField}
        label={t('setup.show.start')}
        hint={joinDetails(formatZoneName(timeZone), show && t('setup.show.shiftsStay'))}
      />
      {isRepeated && (
        <FormField form={form} name="occurrence" as={RepeatedTimeChoice} time={time} />
      )}
      {show && (
        <Card>
          <ListRow
            icon="clock-fast"
            title={t('setup.show.move')}
            subtitle={t('setup.show.moveSummary')}
            // Replacing closes this form, whose start time the move makes stale.
            onPress={() => navigation.replace('MoveShow', { showId: show.id })}
          />
        </Card>
      )}
    </RecordEditor>
  );
}
