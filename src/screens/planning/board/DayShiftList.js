import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { QueryState, StaleDataNotice } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay } from '../../../utils/projectTime';
import { getPhaseName } from '../options';
import { formatStaffing } from '../shiftText';
import { countShifts, createDayRows, sumCells } from './boardRows';
import { RoleHeading } from './RoleHeading';
import { ShiftLine } from './ShiftLine';
import { findTourShiftId, TourTarget } from './TourTarget';
import { useBoardShifts } from './useBoard';

/** The selected day's shifts by role, below `matrix`. `action` stands beside the day's heading. */
export function DayShiftList({ board, matrix, action, selectedShiftId, onOpenShift }) {
  const { roles } = board;
  const { day } = board.filters;
  const query = useBoardShifts(board, [day]);
  const shifts = query.items;
  const cells = useMemo(() => board.cells.filter((cell) => cell.day === day), [board.cells, day]);
  const rows = useMemo(() => createDayRows({ roles, cells, shifts }), [roles, cells, shifts]);
  const tourShiftId = findTourShiftId(shifts, day);

  function renderRow({ item: row, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        {row.type === 'role' ? (
          <RoleHeading role={row.role} total={row.total} />
        ) : (
          <TourTarget isActive={row.id === tourShiftId}>
            <ShiftLine
              shift={row.shift}
              isSelected={row.id === selectedShiftId}
              onPress={() => onOpenShift(row.shift)}
            />
          </TourTarget>
        )}
      </CardSegment>
    );
  }

  return (
    <PagedList
      query={query}
      data={rows}
      renderItem={renderRow}
      getItemType={(row) => row.type}
      ListHeaderComponent={
        <>
          {matrix}
          <DayHeading
            day={day}
            total={sumCells(cells)}
            isFiltered={board.isFiltered}
            action={action}
          />
          <View style={styles.fullWidth}>
            <ShiftsStaleNotice board={board} query={query} />
          </View>
        </>
      }
      ListEmptyComponent={
        <View style={styles.fullWidth}>
          {query.data ? <EmptyDay board={board} /> : <QueryState query={query} />}
        </View>
      }
    />
  );
}

/** Reports a failed refetch of the shifts, unless the notice of the totals already covers it. */
export function ShiftsStaleNotice({ board, query }) {
  return useIsOnline() && !board.query.error ? <StaleDataNotice query={query} /> : null;
}

function DayHeading({ day, total, isFiltered, action }) {
  const phaseName = getPhaseName(day, useProject());
  const count = countShifts(total);
  const isLargeText = useIsLargeText();
  const Container = isLargeText ? Column : Row;
  return (
    <Container style={styles.heading}>
      <Column gap="none" grow={!isLargeText}>
        <Text role="heading" aria-level={2} variant="title">
          {formatDay(day, 'long')}
        </Text>
        <Text variant="small" color="onSurfaceVariant" tabular>
          {count > 0
            ? joinDetails(t('planning.shiftCount', { count }), formatStaffing(total))
            : joinDetails(
                phaseName,
                t(isFiltered ? 'planning.board.noMatches' : 'planning.board.noShifts'),
              )}
        </Text>
      </Column>
      {action}
    </Container>
  );
}

function EmptyDay({ board }) {
  const navigation = useNavigation();
  const canEdit = usePermission('schedule.edit');
  const { day } = board.filters;
  if (board.isFiltered) {
    const filterLabels = [formatDay(day), ...board.filterLabels];
    return <NoMatchState filterLabels={filterLabels} onClear={board.clearFilters} />;
  }
  const plannedDays = board.cells.map((cell) => cell.day);
  const sourceDay = plannedDays.filter((plannedDay) => plannedDay < day).at(-1) ?? plannedDays[0];
  const editorMessageKey = sourceDay
    ? 'planning.board.emptyDayMessage'
    : 'planning.board.firstShiftMessage';
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('planning.board.emptyDayTitle')}
      message={t(canEdit ? editorMessageKey : 'planning.board.unplannedMessage')}
    >
      {canEdit && sourceDay && (
        <Button
          mode="tonal"
          icon="content-copy"
          label={t('planning.board.copyAnotherDay')}
          onPress={() => navigation.navigate('CopyDay', { from: sourceDay, to: day })}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: 2, paddingVertical: spacing.md },
  // These states bring the screen's margins with them.
  fullWidth: { marginHorizontal: -spacing.screen },
});
