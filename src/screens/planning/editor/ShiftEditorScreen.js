import { useState } from 'react';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { useProject } from '../../../hooks/useProject';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { useBoardFilters } from '../useBoardFilters';
import { ShiftEditor } from './ShiftEditor';
import { createNewShiftValues, createShiftValues } from './shiftForm';

/** Params: `shiftId` to edit a shift, or an optional `day` and `jobRoleId` for a new one. */
export function ShiftEditorScreen({ route }) {
  const { shiftId, day, jobRoleId } = route.params ?? {};
  return shiftId ? <StoredShift shiftId={shiftId} /> : <NewShift day={day} jobRoleId={jobRoleId} />;
}

function NewShift({ day, jobRoleId }) {
  const { jobRoles } = useProject();
  const { filters } = useBoardFilters();
  const role = jobRoles.length === 1 ? jobRoles[0] : jobRoles.find(({ id }) => id === jobRoleId);
  return <ShiftEditor defaultValues={createNewShiftValues(day ?? filters.day, role?.id)} />;
}

function StoredShift({ shiftId }) {
  const { timeZone } = useProject();
  const query = useQuery('/shifts/{id}', { path: { id: shiftId } }, { topics: ['schedule'] });
  const [baseShift, setBaseShift] = useState(query.data);
  if (!baseShift && query.data) setBaseShift(query.data);

  if (!baseShift) {
    return (
      <Screen background="surface" header={<ScreenHeader title={t('planning.editShift')} isForm />}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  return (
    <ShiftEditor
      key={baseShift.version}
      defaultValues={createShiftValues(baseShift, timeZone)}
      baseShift={baseShift}
      latestShift={query.data ?? baseShift}
      onRebase={setBaseShift}
    />
  );
}
