import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { PrintButton } from '../../../components/PrintButton';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { spacing } from '../../../constants/theme';
import { useDiscardConfirmation } from '../../../hooks/useDiscardGuard';
import { useProject } from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { ScreenHeader } from '../../../navigation/ScreenHeader';
import { StaffingPanel } from '../staffing/StaffingPanel';
import { AddRoleButton, AddShiftButton } from './AddButtons';
import { BoardFilters } from './BoardFilters';
import { BoardMenu } from './BoardMenu';
import { BoardTotals } from './BoardTotals';
import { DayPager } from './DayPager';
import { DayShiftList } from './DayShiftList';
import { ShiftGrid, useGridDayCount } from './ShiftGrid';
import { loadShiftListDocument } from './shiftListDocument';
import { useBoard } from './useBoard';
import { useDayWindow } from './useDayWindow';

/** The roles × days grid, with the staffing panel of the selected shift beside it. */
export function WideBoard() {
  const projectValue = useProject();
  const board = useBoard();
  const { filters, updateFilters } = board;
  const [selectedShiftId, setSelectedShiftId] = useState(null);
  const [isPanelDirty, setIsPanelDirty] = useState(false);
  const confirmDiscard = useDiscardConfirmation();
  const { dayCount, onLayout } = useGridDayCount();
  const dayWindow = useDayWindow(board.days, filters.day, dayCount);
  const filteredDay = filters.isSingleDay ? filters.day : undefined;

  async function openShift(shift) {
    const losesSelection = isPanelDirty && selectedShiftId !== null && selectedShiftId !== shift.id;
    if (losesSelection && !(await confirmDiscard())) return;
    setSelectedShiftId(shift.id);
    updateFilters({ day: shift.day });
  }

  async function closePanel() {
    if (!isPanelDirty || (await confirmDiscard())) setSelectedShiftId(null);
  }

  const listProps = { board, selectedShiftId, onOpenShift: openShift };

  return (
    <Screen isFullWidth>
      <Row gap="none" align="stretch" grow>
        <Column gap="none" grow onLayout={onLayout}>
          <ScreenHeader title={t('planning.title')}>
            <Row>
              <AddRoleButton mode="text" size="compact" />
              <PrintButton
                size="compact"
                isIconOnly={selectedShiftId !== null}
                loadDocument={(api) => loadShiftListDocument(api, projectValue, board, filteredDay)}
              />
              <AddShiftButton filters={filters} />
            </Row>
            <BoardMenu board={board} />
          </ScreenHeader>
          <Row gap="none" wrap style={styles.toolbar}>
            <SearchField
              label={t('planning.board.search')}
              value={filters.search}
              onChange={(search) => updateFilters({ search })}
              style={styles.search}
            />
            <View style={styles.filters}>
              <BoardFilters board={board} />
            </View>
            {!filteredDay && (
              <Row style={styles.totals}>
                <BoardTotals cells={board.cells} />
                <DayPager dayWindow={dayWindow} />
              </Row>
            )}
          </Row>
          <QueryState query={board.query}>
            {() =>
              filteredDay ? (
                <DayShiftList {...listProps} />
              ) : (
                <ShiftGrid {...listProps} days={dayWindow.days} />
              )
            }
          </QueryState>
        </Column>
        {selectedShiftId && (
          <StaffingPanel
            key={selectedShiftId}
            shiftId={selectedShiftId}
            onClose={closePanel}
            onDirtyChange={setIsPanelDirty}
            onDeleted={() => setSelectedShiftId(null)}
          />
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingBottom: spacing.xs },
  search: { width: 250, marginLeft: spacing.screen, marginBottom: 6 },
  filters: { flexGrow: 1, maxWidth: '100%' },
  totals: { marginHorizontal: spacing.screen, marginBottom: 6 },
});
