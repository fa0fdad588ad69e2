import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState, NoMatchState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { useNow } from '../../../hooks/useNow';
import { useProject } from '../../../hooks/useProject';
import { usePermission } from '../../../hooks/useUser';
import { t } from '../../../i18n';
import { joinDetails } from '../../../utils/joinDetails';
import { formatDay, getProjectDay } from '../../../utils/projectTime';
import { getPhaseName } from '../options';
import { formatStaffing } from '../shiftText';
import { createGridRows, sumCells } from './boardRows';
import { ShiftsStaleNotice } from './DayShiftList';
import { RoleHeading } from './RoleHeading';
import { ShiftTile } from './ShiftTile';
import { findTourShiftId, TourTarget } from './TourTarget';
import { useBoardShifts } from './useBoard';

const MIN_COLUMN_WIDTH = 100;
// A line holds a tile for every day, so FlashList's default would mount hundreds off screen.
const DRAW_DISTANCE = 150;

/** Returns how many day columns fit in the view that gets `onLayout`. */
export function useGridDayCount() {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  return {
    dayCount: Math.max(
      1,
      Math.floor((width - 2 * spacing.screen) / (MIN_COLUMN_WIDTH * fontScale)),
    ),
    // A hidden screen measures 0.
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  };
}

/** Every shift on `days`, by role. Each list row is one line of tiles, so a busy role virtualizes. */
export function ShiftGrid({ board, days, selectedShiftId, onOpenShift }) {
  const colors = useColors();
  const { roles } = board;
  const query = useBoardShifts(board, days, { keepsPreviousData: true });
  const { items: shifts, hasMore } = query;
  const cells = useMemo(
    () => board.cells.filter((cell) => days.includes(cell.day)),
    [board.cells, days],
  );
  const rows = useMemo(
    () => createGridRows({ roles, days, cells, shifts, hasMore }),
    [roles, days, cells, shifts, hasMore],
  );
  const tourShiftId = findTourShiftId(shifts, board.filters.day);
  const divider = { borderColor: colors.outlineVariant };

  function renderRow({ item: row }) {
    if (row.type === 'role') {
      return <RoleHeading role={row.role} total={row.total} style={[styles.heading, divider]} />;
    }
    return (
      <Row gap="none" align="stretch">
        {row.shifts.map((shift, index) => (
          <View key={days[index]} style={[styles.cell, index > 0 && styles.divided, divider]}>
            {shift ? (
              <TourTarget isActive={shift.id === tourShiftId}>
                <ShiftTile
                  shift={shift}
                  isSelected={shift.id === selectedShiftId}
                  onPress={() => onOpenShift(shift)}
                />
              </TourTarget>
            ) : (
              row.isFirst && <EmptyCell role={row.role} day={days[index]} />
            )}
          </View>
        ))}
      </Row>
    );
  }

  if (!query.data) return <QueryState query={query} />;
  if (board.isFiltered && board.cells.length === 0) {
    return <NoMatchState filterLabels={board.filterLabels} onClear={board.clearFilters} />;
  }
  return (
    <>
      <ShiftsStaleNotice board={board} query={query} />
      <Card style={styles.card}>
        <Row gap="none" align="stretch">
          {days.map((day) => (
            <DayHeader
              key={day}
              day={day}
              total={sumCells(cells.filter((cell) => cell.day === day))}
              isSelected={day === board.filters.day}
              onPress={() => board.updateFilters({ day })}
            />
          ))}
        </Row>
        <PagedList
          query={query}
          data={rows}
          renderItem={renderRow}
          getItemType={(row) => row.type}
          drawDistance={DRAW_DISTANCE}
          contentContainerStyle={styles.list}
          {...(board.cells.length === 0 && { ListFooterComponent: NoShifts })}
        />
      </Card>
    </>
  );
}

function NoShifts() {
  const canEdit = usePermission('schedule.edit');
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t('planning.board.unplannedTitle')}
      message={t(canEdit ? 'planning.board.firstShiftMessage' : 'planning.board.unplannedMessage')}
    />
  );
}

function DayHeader({ day, total, isSelected, onPress }) {
  const colors = useColors();
  const projectValue = useProject();
  const isToday = day === getProjectDay(useNow(), projectValue.project);
  const detailColor = isSelected ? 'onPrimary' : 'onSurfaceVariant';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDay(day, 'long')}, ${formatStaffing(total)}`}
      onPress={onPress}
      style={[styles.dayHeader, isSelected && { backgroundColor: colors.primary }]}
    >
      <Row gap="none" justify="space-between" align="baseline" wrap>
        <Text variant="caption" weight="bold" color={isSelected ? 'onPrimary' : 'onSurface'}>
          {formatDay(day, 'short')}
        </Text>
        {total.required > 0 && (
          <Text variant="grid" color={detailColor} tabular>
            {total.assigned_count}/{total.required}
          </Text>
        )}
      </Row>
      <Text variant="grid" color={detailColor} numberOfLines={1}>
        {joinDetails(getPhaseName(day, projectValue), isToday && t('planning.today'))}
      </Text>
    </Touchable>
  );
}

function EmptyCell({ role, day }) {
  const navigation = useNavigation();
  if (!usePermission('schedule.edit') || role.is_archived) return <View style={styles.emptyCell} />;
  return (
    <Touchable
      aria-label={t('planning.board.addShiftFor', { role: role.name, day: formatDay(day) })}
      onPress={() => navigation.navigate('ShiftEditor', { day, jobRoleId: role.id })}
      style={styles.emptyCell}
    >
      <Icon name="plus" size={16} color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: spacing.screen, marginBottom: spacing.screen },
  list: { paddingBottom: spacing.xs },
  dayHeader: { flex: 1, minHeight: 48, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
  heading: { borderTopWidth: 1, borderBottomWidth: 1, paddingHorizontal: spacing.sm },
  cell: { flex: 1, minWidth: 0, padding: 2 },
  divided: { borderLeftWidth: StyleSheet.hairlineWidth },
  emptyCell: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center' },
});
