import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { TimeField } from '../../../components/DateTimeFields';
import { EmptyState } from '../../../components/EmptyState';
import { FieldMessage } from '../../../components/FieldFrame';
import { FieldRow } from '../../../components/FieldRow';
import { Row } from '../../../components/Layout';
import { RepeatedTimeChoice } from '../../../components/RepeatedTimeChoice';
import { Screen } from '../../../components/Screen';
import { SelectField } from '../../../components/SelectField';
import { useFeedback } from '../../../hooks/useFeedback';
import { useMutation } from '../../../hooks/useMutation';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { countMinutes, MINUTE_MS } from '../../../utils/duration';
import { formatDay, formatTime, resolveWallTime, splitInstant } from '../../../utils/projectTime';
import { createDayOptions, createShowOptions, listPlanningDays } from '../options';
import { useBoardFilters } from '../useBoardFilters';
import { BulkChangeScreen } from './BulkChangeScreen';
import { useBulkChange } from './useBulkChange';

const MOVE_PATH = '/shows/{id}/move';
const DELAY_PRESET_MINUTES = [15, 30, 60];

/** Params: `showId`; by default the first show from the board's day on. */
export function MoveShowScreen({ route, navigation }) {
  const { shows, showById } = useProject();
  const { filters } = useBoardFilters();
  const [showId, setShowId] = useState(
    route.params?.showId ?? shows.find(({ day }) => day >= filters.day)?.id,
  );
  const show = showById.get(showId) ?? shows.at(-1);
  if (show) return <MoveShowForm key={show.id} show={show} onSelectShow={setShowId} />;

  return (
    <Screen header={<ScreenHeader title={t('planning.moveShow.title')} />}>
      <EmptyState
        icon="microphone-variant"
        title={t('planning.moveShow.noShowsTitle')}
        message={t('planning.moveShow.noShowsMessage')}
      >
        <Button
          icon="plus"
          label={t('setup.show.add')}
          onPress={() => navigation.navigate('ShowEditor')}
        />
      </EmptyState>
    </Screen>
  );
}

function MoveShowForm({ show, onSelectShow }) {
  const projectValue = useProject();
  const { timeZone } = projectValue;
  const { showSnackbar } = useFeedback();
  const [editedStart, setEditedStart] = useState(null);
  const start = editedStart ?? splitInstant(show.starts_at, timeZone);
  const { instant, isRepeated } = resolveWallTime(start, timeZone);
  const delayMinutes = instant ? countMinutes(show.starts_at, instant) : 0;

  const createRequest = (startsAt) => ({ path: { id: show.id }, body: { starts_at: startsAt } });
  const undo = useMutation((api, startsAt) => api.post(MOVE_PATH, createRequest(startsAt)));
  const change = useBulkChange(MOVE_PATH, delayMinutes === 0 ? null : createRequest(instant), () =>
    showSnackbar(t('planning.moveShow.done', { name: show.name, time: start.time }), {
      actionLabel: t('common.undo'),
      onAction: () => undo.mutate(show.starts_at),
    }),
  );
  const days = listPlanningDays(projectValue.project, [start.day]);

  return (
    <BulkChangeScreen
      textKey="planning.moveShow"
      change={change}
      emptyMessage={t(change.preview ? 'planning.moveShow.empty' : 'planning.moveShow.chooseTime')}
      allowsNoShifts
    >
      <SelectField
        label={t('planning.show')}
        value={show.id}
        options={createShowOptions(projectValue)}
        onChange={onSelectShow}
        hint={t('planning.moveShow.planned', {
          day: formatDay(show.day),
          time: formatTime(show.starts_at, timeZone),
        })}
      />
      <FieldRow>
        <SelectField
          label={t('planning.moveShow.newDay')}
          value={start.day}
          options={createDayOptions(days, projectValue, 'dayMonth')}
          onChange={(day) => setEditedStart({ ...start, day })}
          grow
        />
        <TimeField
          label={t('planning.moveShow.newStart')}
          value={start.time}
          onChange={(time) => setEditedStart({ ...start, time })}
          grow
        />
      </FieldRow>
      {!instant && <FieldMessage error={t('common.nonexistentTime', { time: start.time })} />}
      {isRepeated && (
        <RepeatedTimeChoice
          time={start.time}
          value={start.occurrence}
          onChange={(occurrence) => setEditedStart({ ...start, occurrence })}
        />
      )}
      <Row wrap>
        {DELAY_PRESET_MINUTES.map((count) => (
          <Chip
            key={count}
            label={t('planning.moveShow.delay', { count })}
            isSelected={count === delayMinutes}
            onPress={() =>
              setEditedStart(splitInstant(Date.parse(show.starts_at) + count * MINUTE_MS, timeZone))
            }
          />
        ))}
      </Row>
    </BulkChangeScreen>
  );
}
