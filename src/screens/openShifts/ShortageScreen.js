import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { RadioChips } from '../../components/RadioChips';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionList } from '../../components/SectionList';
import { SegmentedProgress } from '../../components/SegmentedProgress';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useProject } from '../../hooks/useProject';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { joinDetails } from '../../utils/joinDetails';
import { formatTimeRange } from '../../utils/projectTime';
import { CountCard } from '../onSite/CountCard';
import { countShortage } from '../onSite/presenceText';
import { ShortageCandidateRow } from './ShortageCandidateRow';

const CANDIDATE_KINDS = ['spare', 'free'];

function createSections(candidates) {
  return CANDIDATE_KINDS.map((kind) => ({
    title: t(`openShifts.shortage.sections.${kind}`),
    items: candidates.filter((candidate) => candidate.kind === kind),
  }));
}

export function ShortageScreen({ navigation, route }) {
  const { postId } = route.params;
  const postName = useProject().postById.get(postId)?.name;
  const [chosenShiftId, setChosenShiftId] = useState();
  const query = useQuery(
    '/posts/{id}/shortage',
    { path: { id: postId }, query: { shift_id: chosenShiftId } },
    { topics: ['presence', 'schedule'], keepsPreviousData: true },
  );

  function renderShortage(shortage) {
    const summary = <ShortageSummary shortage={shortage} onChooseShift={setChosenShiftId} />;
    if (shortage.candidates.length === 0) {
      return (
        <ScrollContent onRefresh={query.refetch}>
          {summary}
          <NoCandidates shiftId={shortage.shift_id} navigation={navigation} />
        </ScrollContent>
      );
    }
    return (
      <SectionList
        query={query}
        sections={createSections(shortage.candidates)}
        getItemId={(candidate) => candidate.user_id}
        renderItem={(candidate) => (
          <ShortageCandidateRow
            key={candidate.user_id}
            candidate={candidate}
            shiftId={shortage.shift_id}
            postName={postName}
          />
        )}
        ListHeaderComponent={summary}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('openShifts.shortage.title')} subtitle={postName} />}>
      <QueryState query={query}>{renderShortage}</QueryState>
    </Screen>
  );
}

function ShortageSummary({ shortage, onChooseShift }) {
  const { jobRoleById, timeZone } = useProject();
  const { required, shifts, present_count: presentCount, expected_count: expectedCount } = shortage;
  const shortCount = countShortage(shortage);
  const describeShift = (shift) =>
    joinDetails(
      jobRoleById.get(shift.job_role_id)?.name,
      formatTimeRange(shift.starts_at, shift.ends_at, timeZone),
    );
  const details = joinDetails(
    shifts.length === 1 && describeShift(shifts[0]),
    expectedCount > 0 && t('openShifts.shortage.expected', { count: expectedCount }),
  );
  if (required === 0) return null;

  return (
    <Column gap="md">
      <CountCard
        count={presentCount}
        label={t('onSite.ofPresent', { required })}
        chip={shortCount > expectedCount && <StatusChip status="short" count={shortCount} />}
      >
        <SegmentedProgress
          total={required}
          parts={[
            { count: presentCount, color: 'success' },
            { count: expectedCount, color: 'primary' },
          ]}
        />
        {details ? (
          <Text variant="small" color="onSurfaceVariant">
            {details}
          </Text>
        ) : null}
      </CountCard>
      {shifts.length > 1 && (
        <RadioChips
          label={t('openShifts.shortage.shift')}
          options={shifts.map((shift) => ({ value: shift.shift_id, label: describeShift(shift) }))}
          value={shortage.shift_id}
          onChange={onChooseShift}
        />
      )}
    </Column>
  );
}

function NoCandidates({ shiftId, navigation }) {
  if (!shiftId) {
    return (
      <EmptyState
        icon="account-check-outline"
        tone="success"
        title={t('openShifts.shortage.coveredTitle')}
        message={t('openShifts.shortage.coveredMessage')}
      >
        <Button mode="tonal" label={t('openShifts.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="account-search-outline"
      title={t('openShifts.shortage.emptyTitle')}
      message={t('openShifts.shortage.emptyMessage')}
    >
      <Button
        mode="tonal"
        label={t('openShifts.shortage.openStaffing')}
        onPress={() => navigation.navigate('Staffing', { shiftId })}
      />
    </EmptyState>
  );
}
