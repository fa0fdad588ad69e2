import { useState } from 'react';
import { SelectField } from '../../../components/SelectField';
import { useFeedback } from '../../../hooks/useFeedback';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/projectTime';
import { createDayOptions, listPlanningDays } from '../options';
import { useBoardFilters } from '../useBoardFilters';
import { BulkChangeScreen } from './BulkChangeScreen';
import { countApplied, useBulkChange } from './useBulkChange';

/** Params: `day`; by default the board's day. */
export function FinalizeDayScreen({ route }) {
  const projectValue = useProject();
  const { filters, updateFilters } = useBoardFilters();
  const { showSnackbar } = useFeedback();
  const [day, setDay] = useState(route.params?.day ?? filters.day);
  const request = { path: { id: projectValue.projectId }, body: { day } };
  const change = useBulkChange('/projects/{id}/finalize-day', request, (result) => {
    updateFilters({ day });
    showSnackbar(t('planning.finalizeDay.done', { count: countApplied(result) }));
  });

  return (
    <BulkChangeScreen
      textKey="planning.finalizeDay"
      change={change}
      emptyMessage={t('planning.finalizeDay.empty', { day: formatDay(day, 'long') })}
    >
      <SelectField
        label={t('planning.day')}
        icon="calendar-outline"
        value={day}
        options={createDayOptions(listPlanningDays(projectValue.project, [day]), projectValue)}
        onChange={setDay}
      />
    </BulkChangeScreen>
  );
}
