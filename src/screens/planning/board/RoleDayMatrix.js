import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { StatusChip } from '../../../components/StatusChip';
import { Swatch } from '../../../components/Swatch';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { statuses } from '../../../constants/statuses';
import { radii, sizes, spacing, tones } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';
import { t } from '../../../i18n';
import { formatDay } from '../../../utils/projectTime';
import { SHIFT_STATUSES } from '../shiftText';
import { AddRoleButton } from './AddButtons';
import { getCellStatus, groupByField, sumCells } from './boardRows';
import { DayPager } from './DayPager';
import { useDayWindow } from './useDayWindow';

const LABEL_WIDTH = 92;
const CARD_INSET = 8;
const COLUMN_WIDTH = 35;
const WIDTH_PER_EXTRA_DIGIT = 7;
const COLLAPSED_ROLE_COUNT = 6;
// Rows have a fixed height so that labels and columns line up; each column has a full spoken label.
const MAX_FONT_SCALE = 1.3;

/** Returns how many day columns fit, given the longest number that a cell shows. */
function useDayCount(cells) {
  const { width, fontScale } = useWindowDimensions();
  const largestCount = cells.reduce((largest, cell) => Math.max(largest, cell.unfilled_count), 0);
  const extraDigitCount = Math.max(0, String(largestCount).length - 2);
  const columnWidth = COLUMN_WIDTH + extraDigitCount * WIDTH_PER_EXTRA_DIGIT;
  const cardWidth = Math.min(width, sizes.contentWidth) - 2 * (spacing.screen + CARD_INSET);
  const scaledColumnWidth = columnWidth * Math.min(fontScale, MAX_FONT_SCALE);
  return Math.max(1, Math.floor((cardWidth - LABEL_WIDTH) / scaledColumnWidth));
}

/** Roles by days, with the number still to fill. A whole column is the button that selects a day. */
export function RoleDayMatrix({ board: { roles, days, cells, filters, updateFilters } }) {
  const dayWindow = useDayWindow(days, filters.day, useDayCount(cells));
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRoles = isExpanded ? roles : roles.slice(0, COLLAPSED_ROLE_COUNT);
  const cellsByDay = groupByField(cells, 'day');

  return (
    <Card style={styles.card}>
      <Row gap="none" align="flex-start">
        <View style={styles.labels}>
          <View style={styles.corner}>
            <DayPager dayWindow={dayWindow}>
              <MatrixText color="onSurfaceVariant">{formatDay(days[0], 'month')}</MatrixText>
            </DayPager>
          </View>
          {visibleRoles.map((role) => (
            <Row key={role.id} style={styles.label}>
              <Swatch color={role.color} />
              <MatrixText weight="semibold">{role.name}</MatrixText>
            </Row>
          ))}
        </View>
        {dayWindow.days.map((day) => (
          <DayColumn
            key={day}
            day={day}
            roles={visibleRoles}
            cells={cellsByDay.get(day) ?? []}
            isSelected={day === filters.day}
            onPress={() => updateFilters({ day })}
          />
        ))}
      </Row>
      <Row justify="space-between" style={styles.actions}>
        <AddRoleButton mode="text" size="compact" />
        {roles.length > COLLAPSED_ROLE_COUNT && (
          <Button
            mode="text"
            size="compact"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={t(isExpanded ? 'planning.board.fewerRoles' : 'planning.board.allRoles', {
              count: roles.length,
            })}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      <Legend />
    </Card>
  );
}

function MatrixText(props) {
  return (
    <Text variant="grid" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />
  );
}

export function DayLabel({ day, isSelected }) {
  const colors = useColors();
  return (
    <View style={[styles.dayLabel, isSelected && { backgroundColor: colors.primary }]}>
      <MatrixText color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}>
        {formatDay(day, 'weekday')}
      </MatrixText>
      <MatrixText variant="body" weight="bold" color={isSelected ? 'onPrimary' : 'onSurface'}>
        {formatDay(day, 'dayOfMonth')}
      </MatrixText>
    </View>
  );
}

function describeDay(day, cells) {
  const total = sumCells(cells);
  const details =
    cells.length === 0
      ? [t('planning.board.noShifts')]
      : [
          t(`common.statuses.${getCellStatus(total)}`),
          t('planning.board.unfilled', { count: total.unfilled_count }),
        ];
  return [formatDay(day, 'long'), ...details].join(', ');
}

function DayColumn({ day, roles, cells, isSelected, onPress }) {
  const colors = useColors();
  const cellByRole = new Map(cells.map((cell) => [cell.job_role_id, cell]));
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeDay(day, cells)}
      onPress={onPress}
      style={styles.column}
    >
      <DayLabel day={day} isSelected={isSelected} />
      {roles.map((role) => (
        <MatrixCell key={role.id} cell={cellByRole.get(role.id)} />
      ))}
      {isSelected && <View style={[styles.selection, { borderColor: colors.primary }]} />}
    </Touchable>
  );
}

function MatrixCell({ cell }) {
  const colors = useColors();
  if (!cell) return <View style={[styles.cell, { backgroundColor: colors.background }]} />;
  const { icon, tone } = statuses[getCellStatus(cell)];
  const { fill, text } = tones[tone];
  return (
    <View style={[styles.cell, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={cell.unfilled_count > 0 ? 11 : 14} color={text} />
      {cell.unfilled_count > 0 && (
        <MatrixText weight="bold" color={text} tabular>
          {cell.unfilled_count}
        </MatrixText>
      )}
    </View>
  );
}

function Legend() {
  return (
    <Row justify="space-between" wrap gap="xs" style={styles.legend}>
      <Row wrap>
        {SHIFT_STATUSES.map((status) => (
          <StatusChip key={status} status={status} isPlain />
        ))}
      </Row>
      <MatrixText color="onSurfaceVariant">{t('planning.board.numberLegend')}</MatrixText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_INSET - 1 },
  labels: { width: LABEL_WIDTH, gap: 3 },
  corner: { height: 44, justifyContent: 'center', paddingLeft: 3 },
  label: { height: 25, gap: 6, paddingLeft: 3 },
  column: { flex: 1, gap: 3, paddingBottom: 3, borderRadius: radii.chip, overflow: 'hidden' },
  selection: { ...StyleSheet.absoluteFill, borderWidth: 2, borderRadius: radii.chip },
  dayLabel: { height: 44, alignItems: 'center', justifyContent: 'center' },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    height: 25,
    marginHorizontal: 1.5,
    borderRadius: radii.cell,
  },
  // Without buttons, minHeight cancels the negative margins, so the legend keeps its gap.
  actions: {
    minHeight: 2 * spacing.xs,
    marginHorizontal: -CARD_INSET + 1,
    marginVertical: -spacing.xs,
  },
  legend: { paddingHorizontal: 3, paddingTop: spacing.sm, paddingBottom: 2 },
});
