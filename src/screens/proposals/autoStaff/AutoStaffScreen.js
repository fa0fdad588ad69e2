import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SelectField } from '../../../components/SelectField';
import { useMutation } from '../../../hooks/useMutation';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { formatDuration } from '../../../utils/duration';
import { createDayOptions, listPlanningDays } from '../../planning/options';
import { useBoardFilters } from '../../planning/useBoardFilters';
import { PROPOSAL_TIMEOUT_MS } from './requestTimeout';

const SCOPES = ['day', 'project'];
const ICON_BY_RULE = {
  kept: 'account-check-outline',
  rest: 'sleep',
  skills: 'account-star-outline',
  fairness: 'scale-balance',
};

/** Chooses what to staff, starting from the board's day. */
export function AutoStaffScreen({ navigation }) {
  const projectValue = useProject();
  const { project, projectId } = projectValue;
  const { filters } = useBoardFilters();
  const [scope, setScope] = useState('day');
  const [day, setDay] = useState(filters.day);

  const body = { project_id: projectId, day: scope === 'day' ? day : undefined };
  const { mutate, isPending, errorMessage } = useMutation(
    (api) => api.post('/staffing-proposals', { body, timeoutMs: PROPOSAL_TIMEOUT_MS }),
    {
      showsErrorSnackbar: false,
      onSuccess({ id }) {
        if (navigation.isFocused()) navigation.navigate('StaffingProposal', { proposalId: id });
      },
    },
  );

  return (
    <Screen
      background="surface"
      header={
        <ScreenHeader
          title={t('proposals.autoStaff.title')}
          subtitle={t('proposals.autoStaff.subtitle')}
          isForm
        />
      }
      footer={
        <Button
          icon="auto-fix"
          label={t('proposals.autoStaff.propose')}
          isLoading={isPending}
          onPress={mutate}
          grow
        />
      }
      errorMessage={errorMessage}
    >
      <ScrollContent>
        <SegmentedControl
          label={t('proposals.autoStaff.scope')}
          options={SCOPES.map((value) => ({ value, label: t(`proposals.scopes.${value}`) }))}
          value={scope}
          onChange={setScope}
        />
        {scope === 'day' && (
          <SelectField
            label={t('proposals.autoStaff.day')}
            icon="calendar-outline"
            value={day}
            options={createDayOptions(listPlanningDays(project, [day]), projectValue)}
            onChange={setDay}
          />
        )}
        <SectionHeader title={t('proposals.autoStaff.rulesHeading')} />
        <Card divided>
          {Object.entries(ICON_BY_RULE).map(([rule, icon]) => (
            <ListRow
              key={rule}
              icon={icon}
              title={t(`proposals.autoStaff.rules.${rule}`)}
              subtitle={t(`proposals.autoStaff.rules.${rule}Detail`, {
                rest: formatDuration(project.minimum_rest_minutes),
              })}
            />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
