import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../constants/theme';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { PersonRow } from './PersonRow';
import { StaffingSummary } from './StaffingSummary';

const STATUS_BY_STATE = { coming: 'coming', checked_in: 'checkedIn', no_show: 'noShow' };

export function AssigneeList({ staffing, selection, actions, onRefresh }) {
  const canStaff = usePermission('schedule.staff');
  const { shift, assignees } = staffing;
  const hiddenCount = shift.assigned_count - assignees.length;

  function renderAssignee({ item: { assignment, workload } }) {
    const status = STATUS_BY_STATE[assignment.state];
    const name = assignment.display_name;
    return (
      <PersonRow
        person={assignment}
        workload={workload}
        detail={status && t(`common.statuses.${status}`)}
      >
        {canStaff && (
          <Row gap="none" style={styles.actions}>
            <IconButton
              icon="account-switch-outline"
              label={t('planning.staffing.replacePerson', { name })}
              color="primaryText"
              onPress={() => selection.startReplacing(assignment)}
            />
            <IconButton
              icon="account-remove-outline"
              label={t('planning.staffing.removePerson', { name })}
              color="error"
              isDisabled={actions.isPending}
              onPress={() => actions.removePerson(assignment)}
            />
          </Row>
        )}
      </PersonRow>
    );
  }

  return (
    <VirtualList
      data={assignees}
      keyExtractor={({ assignment }) => assignment.id}
      renderItem={renderAssignee}
      refreshControl={useRefreshControl(onRefresh)}
      ListHeaderComponent={<StaffingSummary staffing={staffing} selection={selection} />}
      ListEmptyComponent={
        shift.assigned_count === 0 ? (
          <EmptyState icon="account-group-outline" title={t('planning.staffing.nobodyTitle')} />
        ) : null
      }
      ListFooterComponent={
        hiddenCount > 0 ? (
          <Notice
            message={t('planning.staffing.hiddenAssignees', { count: hiddenCount })}
            style={styles.notice}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { marginRight: -spacing.sm },
  notice: { marginHorizontal: spacing.screen, marginVertical: spacing.sm },
});
