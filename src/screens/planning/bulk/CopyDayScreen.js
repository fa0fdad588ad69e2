import { useState } from 'react';
import { Card } from '../../../components/Card';
import { SelectField } from '../../../components/SelectField';
import { SwitchRow } from '../../../components/SwitchRow';
import { useFeedback } from '../../../hooks/useFeedback';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/projectTime';
import { createDayOptions, listPlanningDays } from '../options';
import { useBoardFilters } from '../useBoardFilters';
import { BulkChangeScreen } from './BulkChangeScreen';
import { countApplied, useBulkChange } from './useBulkChange';

/** Params: the days `from` and `to`; by default the board's day and the one after it. */
export function CopyDayScreen({ route }) {
  const projectValue = useProject();
  const { filters, updateFilters } = useBoardFilters();
  const { showSnackbar } = useFeedback();
  const canStaff = usePermission('schedule.staff');
  const [sourceDay, setSourceDay] = useState(route.params?.from ?? filters.day);
  const days = listPlanningDays(projectValue.project, [sourceDay]);
  const [targetDay, setTargetDay] = useState(
    route.params?.to ?? days.find((day) => day > sourceDay),
  );
  const [withPeople, setWithPeople] = useState(false);
  const dayOptions = createDayOptions(days, projectValue);

  const hasTwoDays = targetDay !== undefined && targetDay !== sourceDay;
  const request = {
    path: { id: projectValue.projectId },
    body: { source_day: sourceDay, target_day: targetDay, with_people: withPeople },
  };
  const change = useBulkChange('/projects/{id}/copy-day', hasTwoDays ? request : null, (result) => {
    updateFilters({ day: targetDay });
    const count = countApplied(result);
    showSnackbar(t('planning.copyDay.done', { count, day: formatDay(targetDay) }));
  });

  return (
    <BulkChangeScreen
      textKey="planning.copyDay"
      change={change}
      emptyMessage={t(hasTwoDays ? 'planning.copyDay.empty' : 'planning.copyDay.chooseDays', {
        day: formatDay(sourceDay, 'long'),
      })}
    >
      <SelectField
        label={t('planning.copyDay.from')}
        icon="calendar-outline"
        value={sourceDay}
        options={dayOptions}
        onChange={setSourceDay}
      />
      <SelectField
        label={t('planning.copyDay.to')}
        icon="calendar-outline"
        value={targetDay}
        options={dayOptions}
        onChange={setTargetDay}
      />
      {canStaff && (
        <Card>
          <SwitchRow
            title={t('planning.copyDay.withPeople')}
            subtitle={t('planning.copyDay.withPeopleHint')}
            value={withPeople}
            onChange={setWithPeople}
          />
        </Card>
      )}
    </BulkChangeScreen>
  );
}
