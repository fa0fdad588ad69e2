import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { QueryState } from '../../components/QueryState';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { spacing } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { useProject } from '../../hooks/useProject';
import { useUser } from '../../hooks/useUser';
import { t } from '../../i18n';
import { ScreenHeader } from '../../navigation/ScreenHeader';
import { formatZoneName } from '../../utils/projectTime';
import { OpenShiftsLink } from '../openShifts/OpenShiftsLink';
import { useOwnOfferStatuses } from '../openShifts/useOpenShifts';
import { ReminderOffer } from './ReminderOffer';
import { RemovalNotice } from './RemovalNotice';
import { createScheduleRows } from './scheduleRows';
import { ShiftRow } from './ShiftRow';
import { ShiftSheet } from './ShiftSheet';
import { useConfirmation } from './useConfirmation';
import { useOwnSchedule } from './useOwnSchedule';
import { useShiftChanges } from './useShiftChanges';
import { WeekCard } from './WeekCard';
import { WorkedRow } from './WorkedRow';

export function MyShiftsScreen({ navigation }) {
  const query = useOwnSchedule();
  const hasBadge = Boolean(useUser().badge_code);
  const header = (
    <ScreenHeader title={t('myShifts.title')}>
      {hasBadge && (
        <IconButton
          icon="qrcode"
          label={t('myShifts.badge.title')}
          onPress={() => navigation.navigate('MyBadge')}
          isTonal
        />
      )}
    </ScreenHeader>
  );

  return (
    <Screen header={header}>
      <QueryState query={query}>
        {(schedule) => (
          <ScheduleList
            query={query}
            schedule={schedule}
            onClock={() => navigation.navigate('Clock')}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function ScheduleList({ query, schedule, onClock }) {
  const { timeZone } = useProject();
  const now = useNow();
  const changes = useShiftChanges(schedule.shifts, now);
  const offerStatuses = useOwnOfferStatuses();
  const [openShiftId, setOpenShiftId] = useState(null);
  const confirmation = useConfirmation(acknowledgeShift);
  const openShift = schedule.shifts.find((shift) => shift.shift_id === openShiftId);
  const rows = createScheduleRows(schedule, now);

  function acknowledgeShift(shift) {
    changes.markSeen(shift);
    setOpenShiftId(null);
  }

  function renderRow({ item, index }) {
    if (item.type === 'header') {
      const detail = index === 0 ? formatZoneName(timeZone) : undefined;
      return (
        <SectionHeader
          title={t(`myShifts.sections.${item.id}`)}
          detail={detail}
          style={styles.section}
        />
      );
    }
    const { shift, entry, isFirst, isLast } = item;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {item.type === 'shift' ? (
          <ShiftRow
            shift={shift}
            now={now}
            confirmation={confirmation}
            change={changes.getChange(shift)}
            offerStatus={offerStatuses?.get(shift.assignment_id)}
            isNext={isFirst}
            onOpen={() => setOpenShiftId(shift.shift_id)}
          />
        ) : (
          <WorkedRow entry={entry} shift={shift} now={now} />
        )}
      </CardSegment>
    );
  }

  if (rows.length === 0) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <RemovalNotice changes={changes} />
        <OpenShiftsLink />
        <EmptyState
          icon="calendar-account-outline"
          title={t('myShifts.emptyTitle')}
          message={t('myShifts.emptyMessage')}
        >
          <Button
            mode="tonal"
            icon="clock-outline"
            label={t('myShifts.openClock')}
            onPress={onClock}
          />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        data={rows}
        getItemType={(item) => item.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <Column>
            <RemovalNotice changes={changes} />
            <WeekCard schedule={schedule} now={now} />
            <OpenShiftsLink />
            {rows.some((row) => row.type === 'shift') && <ReminderOffer />}
          </Column>
        }
      />
      {openShift && (
        <ShiftSheet
          now={now}
          confirmation={confirmation}
          shift={openShift}
          change={changes.getChange(openShift)}
          onClose={() => acknowledgeShift(openShift)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
