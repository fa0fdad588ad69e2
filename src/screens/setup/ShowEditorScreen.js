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
  getWallTime,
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

function getShowValues({ name, starts_at: startsAt }, timeZone) {
  const { day, time } = getWallTime(startsAt, timeZone);
  const secondInstant = findInstants(day, time, timeZone)[1];
  const isSecond = secondInstant && Date.parse(startsAt) >= Date.parse(secondInstant);
  return { name, day, time, occurrence: isSecond ? 1 : 0 };
}

function ShowForm({ show }) {
  const navigation = useNavigation();
  const { project, timeZone } = useProject();
  const today = getNearestProjectDay(useNow(), project);
  const form = useForm({
    resolver,
    context: { timeZone },
    defaultValues: show
      ? getShowValues(show, timeZone)
      : { name: '', day: today, time: DEFAULT_START_TIME, occurrence: 0 },
  });
  const [day, time] = useWatch({ control: form.control, name: ['day', 'time'] });
  const instants = findInstants(day, time, timeZone);
  const toBody = ({ name, occurrence }) => ({
    name,
    starts_at: instants[occurrence] ?? instants[0],
  });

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
      />
      <FormField
        form={form}
        name="time"
        as={TimeField}
        label={t('setup.show.start')}
        hint={joinDetails(formatZoneName(timeZone), show && t('setup.show.shiftsStay'))}
      />
      {instants.length > 1 && (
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
