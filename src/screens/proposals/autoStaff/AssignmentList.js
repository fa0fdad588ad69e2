import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { CardSegment } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useMutation } from '../../../hooks/useMutation';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatDuration } from '../../../utils/duration';
import { joinDetails } from '../../../utils/joinDetails';
import { getCompanyName } from '../../planning/shiftText';
import { WarningLine } from '../../planning/WarningLine';
import { ProposalList } from './ProposalList';
import { ShiftHeading } from './ShiftHeading';

/** The proposed people under their shifts; for an applied proposal, those who were skipped. */
export function AssignmentList({ proposal, header }) {
  const query = usePagedQuery('/staffing-proposals/{id}/assignments', {
    path: { id: proposal.id },
  });

  function renderAssignment({ item, index }) {
    const isFirst = query.items[index - 1]?.shift.id !== item.shift.id;
    const isLast = query.items[index + 1]?.shift.id !== item.shift.id;
    return (
      <>
        {isFirst && <ShiftHeading shift={item.shift} style={styles.heading} />}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <AssignmentRow assignment={item} />
        </CardSegment>
      </>
    );
  }

  return (
    <ProposalList
      query={query}
      header={header}
      renderItem={renderAssignment}
      emptyMessage={t(`proposals.preview.${proposal.applied_at ? 'noneSkipped' : 'noneProposed'}`)}
    />
  );
}

function AssignmentRow({ assignment }) {
  const projectValue = useProject();
  const { display_name: name, is_removed: isRemoved, obstacle } = assignment;
  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="md">
        <Avatar name={name} tone={isRemoved || obstacle ? 'neutral' : 'primary'} />
        <Column gap="none" grow>
          <Text
            variant="denseTitle"
            color={isRemoved ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={2}
            style={isRemoved && styles.removed}
          >
            {name}
          </Text>
          <Text variant="small" color="onSurfaceVariant" tabular>
            {joinDetails(
              getCompanyName(assignment.company_id, projectValue),
              isRemoved && t('proposals.preview.removed'),
            )}
          </Text>
          {!isRemoved && !obstacle && (
            <>
              <Text variant="caption" color="onSurfaceVariant" tabular>
                {formatHours(assignment)}
              </Text>
              <Text variant="caption" color="onSuccessContainer">
                {formatReasons(assignment)}
              </Text>
            </>
          )}
        </Column>
        {!obstacle && <RemovalToggle key={assignment.id} assignment={assignment} />}
      </Row>
      {obstacle && <WarningLine message={t(`proposals.skipReasons.${obstacle}`)} />}
    </Column>
  );
}

function RemovalToggle({ assignment: { id, display_name: name, is_removed: isRemoved } }) {
  const { mutate, isPending } = useMutation((api) =>
    api.patch('/proposed-assignments/{id}', { path: { id }, body: { is_removed: !isRemoved } }),
  );
  return (
    <IconButton
      icon={isRemoved ? 'undo-variant' : 'close'}
      label={t(isRemoved ? 'proposals.preview.restore' : 'proposals.preview.remove', { name })}
      color={isRemoved ? 'primaryText' : 'onSurfaceVariant'}
      isDisabled={isPending}
      onPress={mutate}
    />
  );
}

function formatHours({ existing_minutes: existingMinutes, proposed_minutes: proposedMinutes }) {
  return t('proposals.reasons.hours', {
    before: formatDuration(existingMinutes),
    total: formatDuration(existingMinutes + proposedMinutes),
  });
}

function formatReasons(assignment) {
  return joinDetails(
    t('proposals.reasons.free'),
    t(assignment.has_marked_skill ? 'proposals.reasons.skill' : 'proposals.reasons.everyRole'),
    assignment.fills_quota && t('proposals.reasons.quota'),
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2, paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { paddingLeft: spacing.row, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  removed: { textDecorationLine: 'line-through' },
});
